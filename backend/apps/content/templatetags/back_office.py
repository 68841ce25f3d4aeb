from typing import Any

from django import template
from django.utils import timezone

from apps.content.admin import alerts
from apps.content.admin.links import get_item_url
from apps.content.models import ContentItem, ContentRelease, ItemStatus
from apps.content.selectors import get_active_release

register = template.Library()
register.filter("item_url", get_item_url)


@register.inclusion_tag("content/parts/dashboard.html")
def render_dashboard() -> dict[str, Any]:
    release = get_active_release()
    if release is None:
        return {}
    snapshot, today = release.load_snapshot(), timezone.localdate()
    return {
        "release": release,
        "pending_releases": ContentRelease.objects.filter(activated_at=None).defer(
            "compressed_body"
        ),
        "drafts": list(ContentItem.objects.filter(status=ItemStatus.DRAFT)),
        "reviewed_items": list(ContentItem.objects.filter(status=ItemStatus.REVIEWED)),
        "overdue_parameters": alerts.list_overdue_parameters(snapshot, today),
        "due_sheets": alerts.list_sheets_due_for_review(today),
        "templates_without_file": alerts.list_templates_without_file(snapshot),
    }
