"""Decides whether a question is about buying a home, and about the topic that ranked first."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from math import log1p, log10

from wordfreq import zipf_frequency

from gable.ask.text_analysis import AMOUNT_WORD

# A Zipf frequency is the log10 of a word's occurrences per billion words.
ZIPF_SCALE = 1e9
COMMON_ZIPF, RARE_ZIPF = 6.5, 3.0
MIN_TERM_WEIGHT, MAX_TERM_WEIGHT = 1.0, 3.0
# A term is specific once the guide uses it 10 ** this many times as often as everyday English.
MIN_LOG_LIFT = 0.7
MAX_TERM_SPECIFICITY, MAX_TOTAL_SPECIFICITY = 2.0, 4.0
MAX_MARGIN = 0.8
# Weights relative to the question's total specificity.
MARGIN_WEIGHT, MATCH_COUNT_WEIGHT, UNKNOWN_WEIGHT, OFF_TOPIC_WEIGHT = 3.5, 0.7, 6.0, 5.0
MIN_RELEVANCE = 1.8


@dataclass(frozen=True)
class QuestionTerm:
    term: str
    # From `MIN_TERM_WEIGHT` for the commonest English words to `MAX_TERM_WEIGHT` for rare ones.
    weight: float
    # Above 0 for a term such as "mortgage", which is typical of the guide.
    specificity: float
    is_in_guide: bool


def clamp(value: float, minimum: float, maximum: float) -> float:
    return min(max(value, minimum), maximum)


class RelevanceModel:
    def __init__(self, guide_terms: Iterable[str], off_topic_subjects: list[list[str]]) -> None:
        self._term_counts = Counter(guide_terms)
        self._total_count = self._term_counts.total()
        self._off_topic_subjects = [set(terms) for terms in off_topic_subjects]

    def describe_term(self, term: str, source_words: str) -> QuestionTerm:
        count = self._term_counts[term]
        if source_words[0].isdigit() or source_words == AMOUNT_WORD:
            return QuestionTerm(term, MIN_TERM_WEIGHT, specificity=0, is_in_guide=True)
        english_zipf = max(zipf_frequency(source_words, "en"), RARE_ZIPF)
        rarity = clamp((COMMON_ZIPF - english_zipf) / (COMMON_ZIPF - RARE_ZIPF), 0, 1)
        weight = MIN_TERM_WEIGHT + rarity * (MAX_TERM_WEIGHT - MIN_TERM_WEIGHT)
        if count == 0:
            return QuestionTerm(term, weight, specificity=0, is_in_guide=False)
        log_lift = log10(count / self._total_count * ZIPF_SCALE) - english_zipf
        specificity = clamp(log_lift - MIN_LOG_LIFT, 0, MAX_TERM_SPECIFICITY)
        return QuestionTerm(term, weight, specificity, is_in_guide=True)

    def is_relevant(
        self, terms: list[QuestionTerm], *, matched_terms: list[QuestionTerm], margin: float
    ) -> bool:
        """`matched_terms` are in the topic's phrasings; `margin` is its score minus the next."""
        evidence = (
            min(sum(term.specificity for term in terms), MAX_TOTAL_SPECIFICITY)
            + MARGIN_WEIGHT * min(margin, MAX_MARGIN)
            + MATCH_COUNT_WEIGHT * log1p(len(matched_terms))
        )
        penalty = (
            UNKNOWN_WEIGHT * sum(term.weight for term in terms if not term.is_in_guide)
            + OFF_TOPIC_WEIGHT * self._get_off_topic_weight(terms, matched_terms)
        ) / sum(term.weight for term in terms)
        return evidence - penalty >= MIN_RELEVANCE

    def _get_off_topic_weight(
        self, terms: list[QuestionTerm], matched_terms: list[QuestionTerm]
    ) -> float:
        """One word that the topic has too, as "survey" in "paid surveys", is no evidence."""
        overlaps = ([t for t in terms if t.term in subject] for subject in self._off_topic_subjects)
        return max(
            (
                sum(term.weight for term in overlap)
                for overlap in overlaps
                if len(overlap) > 1 or (overlap and overlap[0] not in matched_terms)
            ),
            default=0,
        )
