from django.utils import timezone

from apps.content.models import ContentRelease
from apps.content.services.imports import plan_import, store_imported_items
from apps.content.services.releases import store_release
from apps.content.snapshots import Section


def build_snapshot(**overrides):
    """An empty release; `overrides` are sections or header keys, under their JSON names."""
    return {
        "schemaVersion": 1,
        "rulesetVersion": f"2027-01-02.{ContentRelease.objects.count() + 1}",
        "rulesetDate": "2027-01-02",
        "publishedAt": "2027-01-02T08:00:00Z",
        **{section: {} for section in Section.values},
        **overrides,
    }


def create_active_release(**overrides):
    """Publish `build_snapshot(**overrides)` and its items without running the validator."""
    snapshot = build_snapshot(**overrides)
    store_imported_items(snapshot, plan_import(snapshot=snapshot, overwrite=True))
    release = store_release(snapshot=snapshot, author=None, reason="Test")
    release.activated_at = timezone.now()
    release.save()
    return release
