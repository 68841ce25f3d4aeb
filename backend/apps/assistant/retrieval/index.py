from dataclasses import dataclass

from apps.assistant.retrieval.classifier import SheetClassifier
from apps.assistant.retrieval.passages import select_passage, split_passages
from apps.assistant.retrieval.ranking import Ranking
from apps.content.snapshots import JsonObject


@dataclass(frozen=True)
class Query:
    """The sheets ranked for a message, and the text that selects a passage within a sheet."""

    text: str
    ranking: Ranking


@dataclass(frozen=True)
class SheetIndex:
    """The published sheets. `classifier` may still be that of the previous release."""

    sheets: dict[str, JsonObject]
    classifier: SheetClassifier

    def rank_question(self, question: str) -> Ranking:
        return self.classifier.rank_question(question).restrict_to(self.sheets)

    def get_summary(self, sheet_id: str) -> str:
        return split_passages(self.sheets[sheet_id]["body"])[0].markdown

    def find_passage(self, sheet_id: str, question: str) -> str | None:
        """Return None when no passage matches, or when the sheet is no longer published."""
        if sheet_id not in self.sheets:
            return None
        passages = split_passages(self.sheets[sheet_id]["body"])
        passage = select_passage(passages, question, self.classifier.tokenizer)
        return passage.markdown if passage else None
