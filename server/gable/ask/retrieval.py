"""Ranks the guide's topics for a question."""

from dataclasses import dataclass
from itertools import accumulate, chain, compress, pairwise

import numpy as np

from gable.ask.indexes import Bm25Index, CosineIndex, Scores
from gable.ask.relevance import QuestionTerm, RelevanceModel
from gable.ask.text_analysis import VOCABULARY, TextAnalyzer, split_words
from gable.ask.topics import Topic
from gable.regions.types import Region

# BM25 weights, relative to the terms of a topic's phrasings and keywords.
ANSWER_WEIGHT, BIGRAM_WEIGHT = 0.5, 0.6
# Weights relative to the best BM25 score, which is scaled to 1.
COVERAGE_WEIGHT, SIMILARITY_WEIGHT, STAGE_WEIGHT, REGION_WEIGHT = 0.9, 0.8, 0.35, 0.45
ANSWER_ONLY_COVERAGE = 0.6
# A question this similar to one of the best topic's phrasings is never declined.
MIN_PARAPHRASE_SIMILARITY = 0.9
MAX_RELATED_COUNT, MIN_RELATED_SCORE_RATIO = 2, 0.7


@dataclass(frozen=True)
class Match:
    topic: Topic
    related_topics: list[Topic]


def build_bigrams(terms: list[str]) -> list[str]:
    return [" ".join(pair) for pair in pairwise(terms)]


class TopicRetriever:
    def __init__(self, topics: list[Topic]) -> None:
        self._topics = topics
        subjects: list[str] = VOCABULARY["off_topic_subjects"]
        answers = [" ".join([topic.answer, *topic.regional.values()]) for topic in topics]
        phrasings = [[topic.question, *topic.phrasings] for topic in topics]
        keywords = [topic.keywords for topic in topics]
        guide_text = " ".join(chain(answers, keywords, *phrasings))
        self.analyzer = TextAnalyzer([guide_text, *subjects])
        self._relevance_model = RelevanceModel(
            self.analyzer.extract_all_terms(split_words(guide_text)),
            list(map(self._extract_terms, subjects)),
        )

        self._phrasing_index = Bm25Index(
            [
                list(chain(*map(self._extract_terms, [*texts, topic.keywords])))
                for texts, topic in zip(phrasings, topics, strict=True)
            ],
            # High, so that a term in many of a topic's phrasings outscores an incidental one.
            term_saturation=4,
            length_normalization=0.75,
        )
        self._answer_index = Bm25Index(
            list(map(self._extract_terms, answers)), term_saturation=1.5, length_normalization=0.5
        )
        # These two indexes keep stop words, which distinguish "which survey" from "why a survey".
        wordings = [
            [self.analyzer.extract_all_terms(split_words(text)) for text in texts]
            for texts in phrasings
        ]
        self._bigram_index = Bm25Index(
            [list(chain(*map(build_bigrams, term_lists))) for term_lists in wordings],
            term_saturation=1.5,
            length_normalization=0.5,
        )
        self._wording_index = CosineIndex(list(chain(*wordings)))
        self._wording_offsets = [0, *accumulate(map(len, phrasings))][:-1]

    def find_match(self, words: list[str], *, stage_index: int, region: Region) -> Match | None:
        """Return the best topic for the spell-checked `words`, or None when none fits."""
        source_by_term = dict(self.analyzer.extract_terms(words))
        terms = [self._relevance_model.describe_term(*item) for item in source_by_term.items()]
        phrasing_scores = self._phrasing_index.score_terms(list(source_by_term))
        if not phrasing_scores.any():
            return None
        wording = self.analyzer.extract_all_terms(words)
        similarities = self._score_wording(wording)
        scores = (
            self._score_terms(terms, phrasing_scores, build_bigrams(wording))
            + SIMILARITY_WEIGHT * similarities
            + STAGE_WEIGHT * np.array([stage_index in topic.stages for topic in self._topics])
            + REGION_WEIGHT * np.array([region in topic.regions for topic in self._topics])
        )
        best, *runners_up = np.argsort(-scores, kind="stable")[: MAX_RELATED_COUNT + 1]
        matched_terms = list(compress(terms, phrasing_scores[:, best]))
        margin = float(scores[best] - scores[runners_up[0]])
        if similarities[best] < MIN_PARAPHRASE_SIMILARITY and not self._relevance_model.is_relevant(
            terms, matched_terms=matched_terms, margin=margin
        ):
            return None
        min_related_score = MIN_RELATED_SCORE_RATIO * scores[best]
        related_topics = [self._topics[i] for i in runners_up if scores[i] >= min_related_score]
        return Match(self._topics[best], related_topics)

    def _score_terms(
        self, question_terms: list[QuestionTerm], phrasing_scores: Scores, bigrams: list[str]
    ) -> Scores:
        """Return each topic's BM25 score, plus its coverage: its share of the term weights."""
        terms = [term.term for term in question_terms]
        weights = np.array([term.weight for term in question_terms])
        answer_scores = self._answer_index.score_terms(terms)
        bm25_scores = weights @ (phrasing_scores + ANSWER_WEIGHT * answer_scores)
        bm25_scores += BIGRAM_WEIGHT * self._bigram_index.score_terms(bigrams).sum(0)
        term_coverages = np.maximum(phrasing_scores > 0, ANSWER_ONLY_COVERAGE * (answer_scores > 0))
        coverages = np.average(term_coverages, axis=0, weights=weights)
        scores: Scores = bm25_scores / bm25_scores.max() + COVERAGE_WEIGHT * coverages
        return scores

    def _score_wording(self, wording: list[str]) -> Scores:
        """Return the similarity of each topic's closest phrasing."""
        similarities = self._wording_index.score_documents(wording)
        return np.maximum.reduceat(similarities, self._wording_offsets)

    def _extract_terms(self, text: str) -> list[str]:
        return [term for term, _ in self.analyzer.extract_terms(split_words(text))]
