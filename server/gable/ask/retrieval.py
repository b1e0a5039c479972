"""Ranks the guide's topics for a question with BM25, and rejects weak matches."""

from dataclasses import dataclass
from itertools import chain, pairwise

import bm25s
import numpy as np
from numpy.typing import NDArray
from wordfreq import zipf_frequency

from gable.ask.text_analysis import AMOUNT_WORD, VOCABULARY, TextAnalyzer, split_words
from gable.ask.topics import Topic
from gable.regions.types import Region

Scores = NDArray[np.float64]

# The weight of each index, relative to the terms of a topic's phrasings and keywords.
BIGRAM_WEIGHT = 0.7
ANSWER_WEIGHT = 0.6
STAGE_BOOST = 1.12
OTHER_REGION_PENALTY = 0.8

# Words at these Zipf frequencies get these term weights, with linear interpolation between.
ZIPF_FREQUENCIES, TERM_WEIGHTS = (3.0, 6.5), (3.0, 1.0)
# A term this rare that the topic's phrasings contain is jargon, which identifies the subject.
MIN_JARGON_WEIGHT = 2.7
ANSWER_ONLY_COVERAGE = 0.6
# Without a cap, the background in a long question would outweigh the words of its topic.
MAX_WEIGHT_TO_COVER = 16
MIN_DOMAIN_COVERAGE, MIN_AMBIGUOUS_COVERAGE, MIN_OTHER_COVERAGE = 0.25, 0.45, 0.7
MAX_RELATED_COUNT, MIN_RELATED_SCORE_RATIO = 2, 0.6


@dataclass(frozen=True)
class Match:
    topic: Topic
    related_topics: list[Topic]


class Bm25Index:
    def __init__(self, documents: list[list[str]], *, length_normalization: float) -> None:
        self._document_count = len(documents)
        self._model = bm25s.BM25(b=length_normalization)
        self._model.index(documents, show_progress=False)

    def score_terms(self, terms: list[str]) -> Scores:
        """Return a matrix with a row per term and a column per document."""
        scores = np.zeros((len(terms), self._document_count))
        for row_index, term in enumerate(terms):
            if term in self._model.vocab_dict:
                scores[row_index] = self._model.get_scores([term])
        return scores


def build_bigrams(terms: list[str]) -> list[str]:
    return [" ".join(sorted(pair)) for pair in pairwise(terms)]


def calculate_term_weight(source_words: str) -> float:
    """Words that are rare in everyday English say more about a question's subject."""
    if source_words[0].isdigit() or source_words == AMOUNT_WORD:
        return min(TERM_WEIGHTS)
    return float(np.interp(zipf_frequency(source_words, "en"), ZIPF_FREQUENCIES, TERM_WEIGHTS))


class TopicRetriever:
    def __init__(self, topics: list[Topic]) -> None:
        self._topics = topics
        # An off-topic subject is a document without a topic. These follow the topics in each index.
        subjects: list[str] = VOCABULARY["off_topic_subjects"]
        answers = [" ".join([t.answer, *t.regional.values()]) for t in topics] + subjects
        phrasings = [[t.question, *t.phrasings] for t in topics] + [[s] for s in subjects]
        keywords = [t.keywords for t in topics] + [""] * len(subjects)
        self.analyzer = TextAnalyzer(chain(answers, keywords, *phrasings))
        self._domain_terms = set(self._extract_terms(VOCABULARY["domain_words"]))
        self._ambiguous_terms = set(self._extract_terms(VOCABULARY["ambiguous_words"]))

        documents = [[self._extract_terms(text) for text in texts] for texts in phrasings]
        self._phrasing_index = Bm25Index(
            [
                list(chain(*document, self._extract_terms(text)))
                for document, text in zip(documents, keywords, strict=True)
            ],
            length_normalization=0.3,
        )
        self._bigram_index = Bm25Index(
            [list(chain(*map(build_bigrams, document))) for document in documents],
            length_normalization=0.3,
        )
        self._answer_index = Bm25Index(
            [self._extract_terms(text) for text in answers], length_normalization=0.5
        )

    def find_match(self, words: list[str], *, stage_index: int, region: Region) -> Match | None:
        """Return the best topic for the spell-checked `words`, or None when none fits."""
        term_sources = self.analyzer.extract_terms(words)
        weight_by_term = {term: calculate_term_weight(source) for term, source in term_sources}
        if not weight_by_term:
            return None
        scores, coverages = self._score_documents(weight_by_term, [t for t, _ in term_sources])
        topic_count = len(self._topics)
        scores = scores[:topic_count] * self._get_context_factors(stage_index, region)
        best, *runners_up = np.argsort(-scores, kind="stable")[: MAX_RELATED_COUNT + 1]
        is_off_topic = coverages[topic_count:].max() > coverages[best]
        if is_off_topic or coverages[best] < self._get_min_coverage(best, weight_by_term):
            return None
        related_topics = [
            self._topics[index]
            for index in runners_up
            if scores[index] >= MIN_RELATED_SCORE_RATIO * scores[best]
        ]
        return Match(self._topics[best], related_topics)

    def _score_documents(
        self, weight_by_term: dict[str, float], term_sequence: list[str]
    ) -> tuple[Scores, Scores]:
        """Return each document's score, and its coverage: its share of the term weights."""
        terms, weights = list(weight_by_term), np.array(list(weight_by_term.values()))
        phrasing_scores = self._phrasing_index.score_terms(terms)
        answer_scores = self._answer_index.score_terms(terms)
        bigram_scores = self._bigram_index.score_terms(sorted(set(build_bigrams(term_sequence))))
        term_coverages = np.maximum(phrasing_scores > 0, ANSWER_ONLY_COVERAGE * (answer_scores > 0))
        coverages = weights @ term_coverages / min(weights.sum(), MAX_WEIGHT_TO_COVER)
        scores = weights @ (phrasing_scores + ANSWER_WEIGHT * answer_scores)
        scores += BIGRAM_WEIGHT * bigram_scores.sum(axis=0)
        return scores * (1 + coverages), coverages

    def _get_min_coverage(self, topic_index: int, weight_by_term: dict[str, float]) -> float:
        """The less a question's words suggest home buying, the more of them must match."""
        rare_terms = [
            term for term, weight in weight_by_term.items() if weight >= MIN_JARGON_WEIGHT
        ]
        has_jargon = self._phrasing_index.score_terms(rare_terms)[:, topic_index].any()
        if has_jargon or not self._domain_terms.isdisjoint(weight_by_term):
            return MIN_DOMAIN_COVERAGE
        if not self._ambiguous_terms.isdisjoint(weight_by_term):
            return MIN_AMBIGUOUS_COVERAGE
        return MIN_OTHER_COVERAGE

    def _get_context_factors(self, stage_index: int, region: Region) -> list[float]:
        return [
            (STAGE_BOOST if stage_index in topic.stages else 1)
            * (1 if region in topic.regions else OTHER_REGION_PENALTY)
            for topic in self._topics
        ]

    def _extract_terms(self, text: str) -> list[str]:
        return [term for term, _ in self.analyzer.extract_terms(split_words(text))]
