"""What needs an editor's attention."""

from datetime import date, timedelta

from apps.content.models import ContentItem, FormFile
from apps.content.snapshots import JsonObject, Section

SHEET_REVIEW_INTERVAL = timedelta(days=365)


def is_awaiting_revaluation(parameter: JsonObject, today: date) -> bool:
    due_date = parameter.get("nextRevaluationDate")
    return (
        due_date is not None
        and due_date <= today.isoformat()
        and all(entry["from"] < due_date for entry in parameter["values"])
    )


def is_due_for_review(sheet: JsonObject, today: date) -> bool:
    reviewed_at = sheet.get("reviewedAt")
    return reviewed_at is None or date.fromisoformat(reviewed_at) + SHEET_REVIEW_INTERVAL <= today


def list_overdue_parameters(snapshot: JsonObject, today: date) -> list[ContentItem]:
    """A parameter stays overdue until its new value is published, not merely drafted."""
    parameters = snapshot[Section.PARAMETERS]
    slugs = [slug for slug, data in parameters.items() if is_awaiting_revaluation(data, today)]
    items = ContentItem.objects.filter(section=Section.PARAMETERS, slug__in=slugs)
    return sorted(items, key=lambda item: parameters[item.slug]["nextRevaluationDate"])


def list_sheets_due_for_review(today: date) -> list[ContentItem]:
    items = ContentItem.objects.filter(section=Section.SHEETS, is_withdrawn=False)
    return [item for item in items if is_due_for_review(item.data, today)]


def list_templates_without_file(snapshot: JsonObject) -> list[ContentItem]:
    """Return the published templates whose PDF is absent or held back."""
    stored_files = set(FormFile.objects.values_list("template_slug", "sha256"))
    slugs = [
        slug
        for slug, template in snapshot[Section.FORMS].items()
        if (slug, template["sha256"]) not in stored_files
    ]
    return list(ContentItem.objects.filter(section=Section.FORMS, slug__in=slugs))
