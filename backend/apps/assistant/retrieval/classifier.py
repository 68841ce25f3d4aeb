from dataclasses import dataclass

import numpy as np
from scipy.special import expit, softmax

from apps.assistant.retrieval.ranking import Ranking
from apps.assistant.retrieval.scorers import Bm25Scorer, Scores, TfidfScorer
from apps.assistant.retrieval.tokenizer import Tokenizer, stem_word
from apps.assistant.retrieval.training_set import collect_examples, collect_synonyms
from apps.content.selectors import AssistantContent

# Fitted by `python -m dev.calibrate_assistant`, in the order of the fields of Signals.
SHEET_WEIGHTS = np.array([3.9, 0.6])
COVERAGE_WEIGHTS = np.array([11.6, 0.98, -3.57, -2.26])


@dataclass(frozen=True)
class Signals:
    # One row per sheet: its support vector margin and its BM25 score.
    by_sheet: Scores
    # The best similarity, the scope log-odds, the share of unknown terms, and 1 for the intercept.
    coverage: Scores


class SheetClassifier:
    """Ranks the sheets of one release for a question. Training takes a few seconds."""

    def __init__(self, content: AssistantContent) -> None:
        self.tokenizer = Tokenizer(collect_synonyms(content))
        self._sheet_ids = list(content.sheets)
        examples = collect_examples(content)
        term_lists = [self.tokenizer.extract_terms(example.text) for example in examples]
        labels = [example.label for example in examples]

        self._bm25 = Bm25Scorer(term_lists, labels, [example.weight for example in examples])
        self._tfidf = TfidfScorer(term_lists, labels, len(self._sheet_ids))
        self._sheet_stems = {
            stem_word(term)
            for terms, label in zip(term_lists, labels, strict=True)
            if label < len(self._sheet_ids)
            for term in terms
        }

    def measure_signals(self, question: str) -> Signals:
        terms = self.tokenizer.extract_terms(question)
        tfidf = self._tfidf.score_terms(terms)
        bm25_scores = self._bm25.score_terms(terms)[: len(self._sheet_ids)]
        known_count = sum(stem_word(term) in self._sheet_stems for term in terms)
        unknown_share = 1 - known_count / max(len(terms), 1)
        return Signals(
            by_sheet=np.column_stack([tfidf.margins, bm25_scores]),
            coverage=np.array([tfidf.best_similarity, tfidf.scope_logit, unknown_share, 1]),
        )

    def rank_question(self, question: str) -> Ranking:
        signals = self.measure_signals(question)
        probabilities = softmax(signals.by_sheet @ SHEET_WEIGHTS).tolist()
        return Ranking(
            probabilities=dict(zip(self._sheet_ids, probabilities, strict=True)),
            coverage=float(expit(signals.coverage @ COVERAGE_WEIGHTS)),
        )
