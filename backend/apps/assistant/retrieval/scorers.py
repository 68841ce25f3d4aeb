"""Linear models that score a list of terms against every label of a training set."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial

import numpy as np
from numpy.typing import NDArray
from scipy import sparse
from sklearn.feature_extraction.text import CountVectorizer, TfidfVectorizer
from sklearn.linear_model import LogisticRegression
from sklearn.pipeline import FeatureUnion
from sklearn.preprocessing import normalize
from sklearn.svm import LinearSVC

from apps.assistant.retrieval.tokenizer import encode_phonetically, stem_word

NGRAM_LENGTH = 4
PREFIX_LENGTH = 5
PAIR_WINDOW = 3
MAX_PAIR_COUNT = 15_000
FEATURE_WEIGHTS = {"ngrams": 1, "words": 0.7, "pairs": 0.6}
SCOPE_INVERSE_REGULARIZATION = 10
SVM_INVERSE_REGULARIZATION = 0.5
SVM_TOLERANCE = 0.1
BM25_SATURATION = 4
BM25_LENGTH_NORMALIZATION = 0.75

Terms = list[str]
Scores = NDArray[np.float64]


@dataclass(frozen=True)
class TfidfScores:
    # The support vector machine's margin for each sheet.
    margins: Scores
    # The cosine with the nearest sheet's centroid.
    best_similarity: float
    # The log-odds that the terms belong to a sheet rather than to an exclusion list.
    scope_logit: float


def extract_ngrams(terms: Terms) -> list[str]:
    return [
        word[start : start + NGRAM_LENGTH]
        for word in (f" {term} " for term in terms)
        for start in range(len(word) - NGRAM_LENGTH + 1)
    ]


def extract_word_forms(terms: Terms) -> list[str]:
    """Return the stem, the sound and the prefix of each term: any of them survives a typo."""
    return [
        form
        for term in terms
        for form in (stem_word(term), f"/{encode_phonetically(term)}/", f"{term[:PREFIX_LENGTH]}-")
    ]


def extract_pairs(terms: Terms) -> list[str]:
    """Return the unordered pairs of nearby stems."""
    stems = [stem_word(term) for term in terms]
    return [
        " ".join(sorted((stem, neighbor)))
        for index, stem in enumerate(stems)
        for neighbor in stems[index + 1 : index + 1 + PAIR_WINDOW]
    ]


def _sum_by_label(
    rows: sparse.csr_matrix, labels: Sequence[int], weights: Sequence[int]
) -> sparse.csr_matrix:
    return sparse.csr_matrix((weights, (labels, range(len(labels))))) @ rows


class Bm25Scorer:
    """BM25, with the examples of each label as one document."""

    def __init__(self, examples: list[Terms], labels: list[int], weights: list[int]) -> None:
        self._vectorizer = CountVectorizer(analyzer=extract_word_forms, binary=True)
        counts = _sum_by_label(self._vectorizer.fit_transform(examples), labels, weights).toarray()
        lengths = counts.sum(axis=1, keepdims=True)
        length_factors = 1 + BM25_LENGTH_NORMALIZATION * (lengths / lengths.mean() - 1)
        label_counts = np.count_nonzero(counts, axis=0)
        idf_weights = np.log1p((len(counts) - label_counts + 0.5) / (label_counts + 0.5))
        saturated = counts * (BM25_SATURATION + 1) / (counts + BM25_SATURATION * length_factors)
        self._weights = sparse.csr_matrix((idf_weights * saturated).T)

    def score_terms(self, terms: Terms) -> Scores:
        """The square root of the length keeps long and short questions on one scale."""
        vector = self._vectorizer.transform([terms])
        scores: Scores = (vector @ self._weights).toarray()[0] / np.sqrt(max(vector.nnz, 1))
        return scores


class TfidfScorer:
    """Three models on shared TF-IDF features. Labels under `sheet_count` are sheets."""

    def __init__(self, examples: list[Terms], labels: list[int], sheet_count: int) -> None:
        create_vectorizer = partial(TfidfVectorizer, sublinear_tf=True, dtype=np.float32)
        self._vectorizer = FeatureUnion(
            [
                ("ngrams", create_vectorizer(analyzer=extract_ngrams)),
                ("words", create_vectorizer(analyzer=extract_word_forms)),
                ("pairs", create_vectorizer(analyzer=extract_pairs, max_features=MAX_PAIR_COUNT)),
            ],
            transformer_weights=FEATURE_WEIGHTS,
        )
        vectors = normalize(self._vectorizer.fit_transform(examples))

        svm = LinearSVC(C=SVM_INVERSE_REGULARIZATION, tol=SVM_TOLERANCE, dual=True, random_state=0)
        svm.fit(vectors, labels)
        self._svm_weights = np.ascontiguousarray(svm.coef_[:sheet_count].T, dtype=np.float32)
        self._svm_intercepts = svm.intercept_[:sheet_count]

        sums = _sum_by_label(vectors, labels, [1] * len(labels))[:sheet_count]
        self._centroids = normalize(sums.sqrt()).T.tocsr()

        self._scope_model = LogisticRegression(
            C=SCOPE_INVERSE_REGULARIZATION, class_weight="balanced", solver="liblinear"
        ).fit(vectors, np.array(labels) < sheet_count)

    def score_terms(self, terms: Terms) -> TfidfScores:
        indices, values = self._vectorize_terms(terms)
        # Unlike @, einsum does not wake BLAS threads, which would compete with other requests.
        margins = np.einsum("i,ij->j", values, self._svm_weights[indices])
        return TfidfScores(
            margins=margins + self._svm_intercepts,
            best_similarity=float((values @ self._centroids[indices]).max()),
            scope_logit=float(
                values @ self._scope_model.coef_[0, indices] + self._scope_model.intercept_[0]
            ),
        )

    def _vectorize_terms(self, terms: Terms) -> tuple[list[int], Scores]:
        """Return the non-zero features. transform() would spend 5 ms validating its input."""
        indices: list[int] = []
        blocks = []
        offset = 0
        for name, vectorizer in self._vectorizer.transformer_list:
            vocabulary = vectorizer.vocabulary_
            features = vectorizer.analyzer(terms)
            counts = Counter(vocabulary[feature] for feature in features if feature in vocabulary)
            values = (1 + np.log(list(counts.values()))) * vectorizer.idf_[list(counts)]
            blocks.append(FEATURE_WEIGHTS[name] * _scale_to_unit_length(values))
            indices += [offset + index for index in counts]
            offset += len(vocabulary)
        return indices, _scale_to_unit_length(np.concatenate(blocks))


def _scale_to_unit_length(values: Scores) -> Scores:
    return values / (float(np.linalg.norm(values)) or 1)
