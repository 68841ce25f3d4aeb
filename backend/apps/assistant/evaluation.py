"""Shared by the evaluation commands, which run on the content directory, without a database."""

from collections.abc import Sequence

from django.conf import settings
from django.core.management.base import CommandError
from django.utils import timezone

from apps.assistant.retrieval.classifier import SheetClassifier
from apps.assistant.retrieval.index import SheetIndex
from apps.assistant.retrieval.ranking import Outcome, Ranking
from apps.content.content_tool import ContentToolError
from apps.content.directory import ContentFileError, read_content_directory
from apps.content.selectors import AssistantContent, build_assistant_content


def read_directory_content() -> AssistantContent:
    try:
        snapshot = read_content_directory(settings.CONTENT_DIRECTORY)
        return build_assistant_content(snapshot, timezone.localdate())
    except (ContentFileError, ContentToolError) as error:
        raise CommandError(str(error)) from error


def build_directory_index() -> SheetIndex:
    content = read_directory_content()
    return SheetIndex(content.sheets, SheetClassifier(content))


def format_rate(label: str, results: Sequence[bool]) -> str:
    rate = f"{sum(results) / len(results):.1%}" if results else "n/a"
    return f"{label}: {rate} ({sum(results)}/{len(results)})"


def score_rankings(cases: Sequence[tuple[Ranking, Sequence[str]]]) -> str:
    """Score each ranking against its acceptable sheet IDs. No ID means out of scope."""
    in_scope = [(ranking, set(sheet_ids)) for ranking, sheet_ids in cases if sheet_ids]
    answered = [case for case in in_scope if case[0].outcome is Outcome.ANSWER]
    results_by_label = {
        "first sheet right": [ranking.best_sheet_ids[0] in ids for ranking, ids in in_scope],
        "one of three right": [bool(ids & {*ranking.best_sheet_ids}) for ranking, ids in in_scope],
        "direct answers": [ranking.outcome is Outcome.ANSWER for ranking, _ in in_scope],
        "direct answers right": [ranking.best_sheet_ids[0] in ids for ranking, ids in answered],
        "in scope refused": [ranking.outcome is Outcome.NO_SHEET for ranking, _ in in_scope],
        "out of scope refused": [
            ranking.outcome is Outcome.NO_SHEET for ranking, ids in cases if not ids
        ],
    }
    return "\n".join(format_rate(label, results) for label, results in results_by_label.items())
