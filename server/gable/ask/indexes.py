"""Two ways to score documents, each given as a list of terms."""

from collections import defaultdict
from math import hypot, log

import bm25s
import numpy as np
from numpy.typing import NDArray

Scores = NDArray[np.float64]


class Bm25Index:
    def __init__(
        self, documents: list[list[str]], *, term_saturation: float, length_normalization: float
    ) -> None:
        self._document_count = len(documents)
        self._model = bm25s.BM25(k1=term_saturation, b=length_normalization)
        self._model.index(documents, show_progress=False)

    def score_terms(self, terms: list[str]) -> Scores:
        """Return a matrix with a row per term and a column per document."""
        scores = np.zeros((len(terms), self._document_count))
        for row_index, term in enumerate(terms):
            if term in self._model.vocab_dict:
                scores[row_index] = self._model.get_scores([term])
        return scores


class CosineIndex:
    """Cosine similarity of IDF vectors. Unlike BM25, it is lowered by terms that only one has."""

    def __init__(self, documents: list[list[str]]) -> None:
        self._document_count = len(documents)
        self._postings: dict[str, list[int]] = defaultdict(list)
        for document_index, terms in enumerate(documents):
            for term in set(terms):
                self._postings[term].append(document_index)
        self._norms = np.array([self._calculate_norm(terms) for terms in documents])

    def score_documents(self, terms: list[str]) -> Scores:
        """Return each document's similarity to the non-empty `terms`, from 0 to 1."""
        products = np.zeros(self._document_count)
        for term in sorted(set(terms)):
            products[self._postings.get(term, [])] += self._calculate_idf(term) ** 2
        similarities: Scores = products / (self._norms * self._calculate_norm(terms))
        return similarities

    def _calculate_idf(self, term: str) -> float:
        return 1 + log(self._document_count / (1 + len(self._postings.get(term, []))))

    def _calculate_norm(self, terms: list[str]) -> float:
        return hypot(*map(self._calculate_idf, sorted(set(terms))))
