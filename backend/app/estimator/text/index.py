"""An inverted index that finds the food that best explains a set of weighted terms."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass

import numpy as np

from app.estimator.text.documents import Document

OPTIONAL_TERM_CREDIT = 0.7

Query = Mapping[str, float]
"""Search terms and their weights."""


@dataclass(frozen=True, slots=True)
class Match:
    document: Document
    score: float
    """The weight of the matched query terms, less the penalties and plus the prior."""

    def get_penalty(self, query: Query) -> float:
        return sum(cost for term, cost in self.document.penalties.items() if term not in query)

    def has_term(self, term: str) -> bool:
        return term in self.document.penalties or term in self.document.optional_terms


class SearchIndex:
    def __init__(self, documents: Iterable[Document]) -> None:
        self._documents = list(documents)
        self._base_scores = np.array(
            [document.prior - sum(document.penalties.values()) for document in self._documents],
            dtype=np.float32,
        )
        postings: defaultdict[str, list[float]] = defaultdict(list)
        for index, document in enumerate(self._documents):
            for term, penalty in document.penalties.items():
                postings[term] += (index, 1, penalty)
            for term in document.order_terms:
                postings[term] += (index, 1, 0)
            for term in document.optional_terms.difference(document.penalties):
                postings[term] += (index, OPTIONAL_TERM_CREDIT, 0)
        # Three values per posting: document index, credit and the penalty that a match refunds.
        self._postings = {
            term: np.array(values, dtype=np.float32) for term, values in postings.items()
        }

    def __contains__(self, term: str) -> bool:
        return term in self._postings

    def get_words(self) -> list[str]:
        return [term for term in self._postings if term.isalpha()]

    def find_best(self, query: Query, nouns: Collection[str]) -> Match | None:
        """Return the best document among those that have at least one of `nouns`."""
        scores = self._base_scores.copy()
        has_noun = np.zeros(len(scores), dtype=np.bool_)
        for term, weight in query.items():
            if term in self._postings:
                indexes, credits, penalties = self._postings[term].reshape(-1, 3).T
                positions = indexes.astype(np.intp)
                scores[positions] += weight * credits + penalties
                if term in nouns:
                    has_noun[positions[credits == 1]] = True
        candidates = np.flatnonzero(has_noun)
        if not len(candidates):
            return None
        best = candidates[scores[candidates].argmax()]
        return Match(self._documents[best], float(scores[best]))
