import numpy as np
from sklearn.feature_extraction.text import TfidfVectorizer

from apps.assistant.retrieval.ranking import Ranking
from apps.assistant.retrieval.tokenizer import Tokenizer
from apps.content.selectors import AssistantContent

SOFTMAX_SCALE = 25
FULL_COVERAGE_SIMILARITY = 0.3


class SheetClassifier:
    """Ranks the sheets by the character n-grams that they share with a question."""

    def __init__(self, content: AssistantContent) -> None:
        self.tokenizer = Tokenizer({})
        self._sheet_ids = list(content.sheets)
        self._vectorizer = TfidfVectorizer(
            analyzer="char_wb",
            ngram_range=(3, 5),
            sublinear_tf=True,
            preprocessor=lambda text: " ".join(self.tokenizer.extract_terms(text)),
        )
        self._vectors = self._vectorizer.fit_transform(
            " ".join([sheet["title"], *sheet["keywords"], *sheet["sampleQuestions"]])
            for sheet in content.sheets.values()
        )

    def rank_question(self, question: str) -> Ranking:
        scores = (self._vectors @ self._vectorizer.transform([question]).T).toarray()[:, 0]
        odds = np.exp(SOFTMAX_SCALE * scores)
        probabilities = dict(zip(self._sheet_ids, odds / odds.sum(), strict=True))
        return Ranking(probabilities, min(scores.max() / FULL_COVERAGE_SIMILARITY, 1))
