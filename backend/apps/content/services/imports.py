"""Merges the content directory into the database without losing the editors' work."""

from dataclasses import dataclass, field

from django.db import transaction

from apps.content.models import ContentItem, ContentRelease, ItemStatus
from apps.content.services.locking import lock_content
from apps.content.services.releases import (
    activate_release,
    assign_next_version,
    check_release,
    store_release,
    update_ruleset_date,
)
from apps.content.snapshots import (
    ItemKey,
    JsonObject,
    apply_changes,
    compute_json_digest,
    index_items,
)

IMPORT_REASON = "Import des fichiers du dépôt"


@dataclass
class ImportPlan:
    changes: dict[ItemKey, JsonObject | None] = field(default_factory=dict)
    """The items that take the value of their file; None where the file is gone."""
    conflicts: list[ItemKey] = field(default_factory=list)
    """The items that both an editor and the directory changed; the editor's value stays."""


def compute_file_digest(value: JsonObject | None) -> str:
    return "" if value is None else compute_json_digest(value)


def plan_import(*, snapshot: JsonObject, overwrite: bool) -> ImportPlan:
    file_values = index_items(snapshot)
    release = ContentRelease.objects.first()
    published_values = index_items(release.load_snapshot()) if release else {}
    items = {item.key: item for item in ContentItem.objects.all()}

    plan = ImportPlan()
    for key in sorted(file_values.keys() | items.keys()):
        file_value, published_value = file_values.get(key), published_values.get(key)
        item = items.get(key)
        working_value = item.value if item else None
        if file_value == working_value == published_value:
            continue
        is_edited = item is not None and (
            item.status != ItemStatus.PUBLISHED
            or compute_file_digest(working_value) != item.imported_digest
        )
        if item is None or overwrite or not is_edited:
            plan.changes[key] = file_value
        elif (
            file_value != published_value
            and compute_file_digest(file_value) != item.imported_digest
        ):
            plan.conflicts.append(key)
    return plan


def store_imported_items(snapshot: JsonObject, plan: ImportPlan) -> None:
    file_values = index_items(snapshot)
    items = {item.key: item for item in ContentItem.objects.all()}
    ContentItem.objects.bulk_create(
        ContentItem(
            section=section,
            slug=slug,
            data=data,
            status=ItemStatus.PUBLISHED,
            imported_digest=compute_file_digest(data),
        )
        for (section, slug), data in file_values.items()
        if (section, slug) not in items
    )
    for key, item in items.items():
        file_value = file_values.get(key)
        file_digest = compute_file_digest(file_value)
        if key in plan.changes:
            item.data = file_value or item.data
            item.is_withdrawn = file_value is None
            item.status = ItemStatus.PUBLISHED
            item.revision += 1
            item.edited_by = item.reviewed_by = None
            item.imported_digest = file_digest
            item.save()
        elif key not in plan.conflicts and item.imported_digest != file_digest:
            item.imported_digest = file_digest
            item.save(update_fields=["imported_digest"])


@transaction.atomic
def import_snapshot(*, snapshot: JsonObject, overwrite: bool) -> ContentRelease | None:
    """Apply `plan_import` and publish the result; return None if the release is unchanged.

    The first release keeps the version of `snapshot`, which is that of the app's bundled copy.
    """
    lock_content()
    plan = plan_import(snapshot=snapshot, overwrite=overwrite)
    store_imported_items(snapshot, plan)

    candidate = snapshot
    if previous := ContentRelease.objects.first():
        base = previous.load_snapshot()
        candidate = apply_changes(base, plan.changes)
        if candidate == base:
            return None
        candidate = assign_next_version(update_ruleset_date(candidate, base), previous)
    check_release(candidate)
    release = store_release(snapshot=candidate, author=None, reason=IMPORT_REASON)
    activate_release(release.id)
    return release
