from dataclasses import dataclass

from apps.assistant.retrieval.classifier import SheetClassifier
from apps.assistant.retrieval.passages import (
    PassageMatch,
    count_subject_stems,
    match_passage,
    split_passages,
)
from apps.assistant.retrieval.ranking import Ranking
from apps.content.snapshots import JsonObject


@dataclass(frozen=True)
class Query:
    """The sheets ranked for a message, and the text that selects a passage within a sheet."""

    text: str
    ranking: Ranking
    # False for a letter or a chosen sheet, whose meaning does not depend on earlier messages.
    is_typed: bool = False


@dataclass(frozen=True)
class SheetIndex:
    """The published sheets. `classifier` may still be that of the previous release."""

    sheets: dict[str, JsonObject]
    classifier: SheetClassifier

    def rank_question(self, question: str) -> Ranking:
        return self.classifier.rank_question(question).restrict_to(self.sheets)

    def get_summary(self, sheet_id: str) -> str:
        return split_passages(self.sheets[sheet_id]["body"])[0].markdown

    def extract_subject_stems(self, text: str) -> set[str]:
        return set(count_subject_stems(text, self.classifier.tokenizer))

    def match_passage(self, sheet_id: str, question: str) -> PassageMatch:
        return match_passage(self.sheets[sheet_id]["body"], question, self.classifier.tokenizer)
