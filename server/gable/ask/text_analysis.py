"""Turns text into index terms: spelling correction, stemming, synonyms and stop words."""

import re
import unicodedata
from collections import Counter
from collections.abc import Iterable, Iterator

import Stemmer
from rapidfuzz import process
from rapidfuzz.distance import OSA
from wordfreq import zipf_frequency

from gable.ask.data_files import ASK_DIRECTORY, read_toml

VOCABULARY = read_toml(ASK_DIRECTORY / "vocabulary.toml")
UNSTEMMED_WORDS = frozenset(VOCABULARY["unstemmed_words"])
WORD_PATTERN = re.compile(r"[^\W_]+")
# "£1,500", "350k", "20 grand" and "280000" all become `AMOUNT_WORD`.
AMOUNT_PATTERN = re.compile(r"[£€][\d,.]+k?|\b\d[\d.]* ?(?:k|grand)\b|\b\d+(?:,\d{3})+|\d{5,}")
AMOUNT_WORD = "pounds"
# A word at least this frequent in English (Zipf scale) is taken as typed.
MIN_CORRECT_WORD_FREQUENCY = 2.9
MIN_CORRECTABLE_LENGTH = 3
MIN_TWO_EDIT_LENGTH = 7


def split_words(text: str) -> list[str]:
    normalized = unicodedata.normalize("NFKC", text).lower().replace("%", " percent ")
    normalized = AMOUNT_PATTERN.sub(f" {AMOUNT_WORD} ", normalized)
    return WORD_PATTERN.findall(re.sub("['’]", "", normalized))


class TextAnalyzer:
    def __init__(self, corpus: Iterable[str]) -> None:
        """Misspelt words are corrected to words of `corpus` and of the vocabulary file."""
        self._stemmer = Stemmer.Stemmer("english")
        stop_words = VOCABULARY["stop_words"].split()
        self._stop_words = set(stop_words)
        phrases = {
            phrase: term
            for term, alternatives in VOCABULARY["synonyms"].items()
            for phrase in [term, *alternatives]
        }
        self._synonyms = {
            tuple(self._stem_words(phrase.split())): self._stem_word(term)
            for phrase, term in phrases.items()
        }
        self._max_phrase_length = max(map(len, self._synonyms))
        word_counts = Counter(split_words(" ".join([*corpus, *phrases, *stop_words])))
        # Most frequent first, because `extractOne` returns the first of equally close words.
        self._known_words = [word for word, _ in word_counts.most_common()]
        self._known_stems = set(self._stem_words(self._known_words))
        # wordfreq reads its table on first use, which would otherwise delay the first question.
        zipf_frequency(AMOUNT_WORD, "en")

    def correct_spelling(self, text: str) -> list[str]:
        return [self._correct_word(word) for word in split_words(text)]

    def extract_terms(self, words: list[str]) -> list[tuple[str, str]]:
        """Return `(term, the words it came from)` in order, without stop words."""
        return [pair for pair in self._map_synonyms(words) if pair[1] not in self._stop_words]

    def extract_all_terms(self, words: list[str]) -> list[str]:
        return [term for term, _ in self._map_synonyms(words)]

    def _map_synonyms(self, words: list[str]) -> Iterator[tuple[str, str]]:
        stems = self._stem_words(words)
        start = 0
        while start < len(stems):
            ends = range(min(start + self._max_phrase_length, len(stems)), start, -1)
            end = next((i for i in ends if tuple(stems[start:i]) in self._synonyms), start + 1)
            term = self._synonyms.get(tuple(stems[start:end]), stems[start])
            yield term, " ".join(words[start:end])
            start = end

    def _stem_word(self, word: str) -> str:
        return word if word in UNSTEMMED_WORDS else str(self._stemmer.stemWord(word))

    def _stem_words(self, words: list[str]) -> list[str]:
        return [self._stem_word(word) for word in words]

    def _correct_word(self, word: str) -> str:
        if (
            len(word) < MIN_CORRECTABLE_LENGTH
            or not word.isalpha()
            or self._stem_word(word) in self._known_stems
            or zipf_frequency(word, "en") >= MIN_CORRECT_WORD_FREQUENCY
        ):
            return word
        max_distance = 2 if len(word) >= MIN_TWO_EDIT_LENGTH else 1
        match = process.extractOne(
            word, self._known_words, scorer=OSA.distance, score_cutoff=max_distance
        )
        return match[0] if match else word
