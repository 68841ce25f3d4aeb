from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.content.exceptions import DuplicateSlugError, SelfReviewError, StaleRevisionError
from apps.content.models import ContentItem, ItemStatus
from apps.content.services.locking import lock_content
from apps.content.services.releases import get_latest_release
from apps.content.snapshots import JsonObject, Section


def get_published_value(item: ContentItem) -> JsonObject | None:
    value: JsonObject | None = get_latest_release().load_snapshot()[item.section].get(item.slug)
    return value


def lock_item(item_id: int, revision: int) -> ContentItem:
    lock_content()
    item = ContentItem.objects.filter(pk=item_id, revision=revision).first()
    if item is None:
        raise StaleRevisionError(f"item {item_id} is no longer at revision {revision}")
    return item


def record_edit(item: ContentItem, editor: User) -> None:
    is_published = item.value == get_published_value(item)
    item.status = ItemStatus.PUBLISHED if is_published else ItemStatus.DRAFT
    item.revision += 1
    item.edited_by = editor
    item.reviewed_by = None
    item.save()


@transaction.atomic
def create_item(*, section: str, slug: str, data: JsonObject, editor: User) -> ContentItem:
    lock_content()
    if ContentItem.objects.filter(section=section, slug=slug).exists():
        raise DuplicateSlugError(f"section {section} already has an item {slug}")
    return ContentItem.objects.create(
        section=section, slug=slug, data=data, status=ItemStatus.DRAFT, edited_by=editor
    )


@transaction.atomic
def save_draft(*, item_id: int, revision: int, data: JsonObject, editor: User) -> ContentItem:
    """Store `data` as a draft. Saving an unchanged item keeps its status and its editor."""
    item = lock_item(item_id, revision)
    if data != item.value:
        item.data = data
        item.is_withdrawn = False
        record_edit(item, editor)
    return item


@transaction.atomic
def withdraw_item(*, item_id: int, revision: int, editor: User) -> None:
    """Draft the removal of the item; like any change, it is reviewed and then published."""
    item = lock_item(item_id, revision)
    item.is_withdrawn = True
    record_edit(item, editor)


@transaction.atomic
def discard_changes(*, item_id: int, revision: int, editor: User) -> None:
    """Return to the published value. An item that has none is kept as withdrawn."""
    item = lock_item(item_id, revision)
    published_value = get_published_value(item)
    item.data = published_value or item.data
    item.is_withdrawn = published_value is None
    record_edit(item, editor)


@transaction.atomic
def approve_item(*, item_id: int, revision: int, reviewer: User) -> None:
    """Mark the item as reviewed, which includes it in the next release.

    A sheet also records the date, so an unchanged sheet can be approved again.
    """
    item = lock_item(item_id, revision)
    if item.status == ItemStatus.DRAFT and item.edited_by == reviewer:
        raise SelfReviewError(f"reviewer {reviewer.pk} is the last editor of item {item_id}")

    if item.section == Section.SHEETS:
        item.data = item.data | {"reviewedAt": timezone.localdate().isoformat()}
        item.revision += 1
    is_published = item.value == get_published_value(item)
    item.status = ItemStatus.PUBLISHED if is_published else ItemStatus.REVIEWED
    item.reviewed_by = reviewer
    item.save()


@transaction.atomic
def revoke_approval(*, item_id: int, revision: int) -> None:
    """Leave a reviewed item out of the next release."""
    item = lock_item(item_id, revision)
    if item.status == ItemStatus.REVIEWED:
        item.status = ItemStatus.DRAFT
        item.reviewed_by = None
        item.save()
