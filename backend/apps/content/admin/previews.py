"""What editors see of a change before it is published; the app's own code computes it."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from uuid import UUID

from django.utils import timezone
from django.utils.safestring import SafeString
from markdown_it import MarkdownIt

from apps.content import content_tool
from apps.content.admin.error_messages import ErrorMessage, describe_errors
from apps.content.admin.forms.choices import PERIODS, STATUSES
from apps.content.admin.numbers import format_euros
from apps.content.models import ContentItem, ContentRelease, ItemStatus
from apps.content.services.releases import find_release_errors, get_latest_release
from apps.content.snapshots import JsonObject, Section, has_same_ruleset

# This preset escapes HTML and refuses javascript: links.
MARKDOWN = MarkdownIt("js-default").disable("image")


@dataclass(frozen=True)
class ResultChange:
    household: str
    benefit: str
    before: str
    after: str


@dataclass(frozen=True)
class ReleasePreview:
    errors: list[ErrorMessage]
    result_changes: dict[date, list[ResultChange]]


def describe_result(result: JsonObject, period: str) -> str:
    if result["status"] == "eligible" and result["amount"] is not None:
        return f"{format_euros(result['amount'])} {PERIODS.get(period, '').lower()}"
    return STATUSES[result["status"]]


def list_result_changes(before: JsonObject, after: JsonObject, on_date: date) -> list[ResultChange]:
    benefits = before[Section.BENEFITS] | after[Section.BENEFITS]
    return [
        ResultChange(
            household["label"],
            change["title"],
            describe_result(change["before"], benefits[change["benefitCode"]]["period"]),
            describe_result(change["after"], benefits[change["benefitCode"]]["period"]),
        )
        for household in content_tool.compare_releases(before, after, on_date)
        for change in household["changes"]
    ]


def list_comparison_dates(before: JsonObject, after: JsonObject) -> list[date]:
    """Return today and, if a changed value starts later, the last such start date."""
    today = timezone.localdate()
    start_dates = [
        date.fromisoformat(entry["from"])
        for first, second in ((before, after), (after, before))
        for slug, parameter in first[Section.PARAMETERS].items()
        for entry in parameter["values"]
        if entry not in second[Section.PARAMETERS].get(slug, {}).get("values", [])
    ]
    return sorted({today, max([today, *start_dates])})


def preview_release(before: JsonObject, after: JsonObject) -> ReleasePreview:
    if errors := find_release_errors(after):
        return ReleasePreview(describe_errors(errors), {})
    if has_same_ruleset(before, after):
        return ReleasePreview([], {})
    dates = list_comparison_dates(before, after)
    return ReleasePreview([], {day: list_result_changes(before, after, day) for day in dates})


@lru_cache(maxsize=1)
def load_published_labels(release_id: UUID) -> dict[str, str]:
    return content_tool.describe_names(ContentRelease.objects.get(id=release_id).load_snapshot())


def get_labels() -> dict[str, str]:
    """Return the label of every name that a formula can use, unpublished ones included."""
    labels = dict(load_published_labels(get_latest_release().id))
    for item in ContentItem.objects.exclude(status=ItemStatus.PUBLISHED):
        if item.section == Section.PARAMETERS:
            labels[item.slug] = item.data["label"]
        labels |= {name: rule["label"] for name, rule in item.data.get("rules", {}).items()}
    return labels


def render_sheet_preview(body: str) -> SafeString:
    """Render `body` with today's published values, or its placeholders if the tool is down."""
    if "{" in body:
        snapshot = get_latest_release().load_snapshot()
        # The tool takes only valid sheets, so a published one carries the text being edited.
        sheet: JsonObject = next(iter(snapshot[Section.SHEETS].values()), {})
        snapshot[Section.SHEETS] = {"preview": sheet | {"body": body}}
        with suppress(content_tool.ContentToolError):
            body = content_tool.render_sheets(snapshot, timezone.localdate())["preview"]
    return SafeString(MARKDOWN.render(body))
