from datetime import datetime, timedelta
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.content import content_tool
from apps.content.exceptions import (
    InvalidReleaseError,
    NoReleaseError,
    NothingToPublishError,
    StaleRevisionError,
)
from apps.content.models import ContentItem, ContentRelease, FormFile, ItemStatus
from apps.content.services.locking import lock_content
from apps.content.snapshots import (
    JsonObject,
    Section,
    apply_changes,
    compress_snapshot,
    compute_json_digest,
    encode_json,
    has_same_ruleset,
    index_items,
)
from apps.updates.notifications import notify_content_published

# The app stores each section under one AsyncStorage key, and Android fails to read 2 MB.
MAX_SECTION_BYTES = 1_500_000


def get_latest_release() -> ContentRelease:
    """Return the release that the next one builds on, whether or not it is activated yet."""
    release = ContentRelease.objects.first()
    if release is None:
        raise NoReleaseError("no release exists: run import_content first")
    return release


def build_candidate(base: JsonObject, items: list[ContentItem]) -> JsonObject:
    return apply_changes(base, {item.key: item.value for item in items})


def compute_changes_digest(items: list[ContentItem]) -> str:
    return compute_json_digest(sorted((item.pk, item.revision) for item in items))


def find_field_map_errors(templates: dict[str, JsonObject]) -> list[JsonObject]:
    errors = []
    for form_file in FormFile.objects.filter(template_slug__in=templates):
        template = templates[form_file.template_slug]
        missing_names = form_file.find_missing_field_names(template)
        if missing_names and template.get("sha256") == form_file.sha256:
            errors.append(
                {
                    "code": "missing_pdf_fields",
                    "section": Section.FORMS.value,
                    "itemId": form_file.template_slug,
                    "details": {"names": ", ".join(missing_names)},
                }
            )
    return errors


def find_release_errors(snapshot: JsonObject) -> list[JsonObject]:
    size_errors = [
        {"code": "section_too_large", "section": section, "details": {}}
        for section in Section.values
        if len(encode_json(snapshot[section])) > MAX_SECTION_BYTES
    ]
    return [
        *size_errors,
        *content_tool.validate_release(snapshot, timezone.localdate()),
        *find_field_map_errors(snapshot[Section.FORMS]),
    ]


def check_release(snapshot: JsonObject) -> None:
    if errors := find_release_errors(snapshot):
        raise InvalidReleaseError(errors)


def store_release(*, snapshot: JsonObject, author: User | None, reason: str) -> ContentRelease:
    """Store `snapshot` as a pending release, under the version and date that it carries."""
    return ContentRelease.objects.create(
        sequence_number=ContentRelease.objects.count() + 1,
        version=snapshot["rulesetVersion"],
        published_at=datetime.fromisoformat(snapshot["publishedAt"]),
        compressed_body=compress_snapshot(snapshot),
        author=author,
        reason=reason,
    )


def generate_version() -> str:
    prefix = f"{timezone.localdate().isoformat()}."
    versions = ContentRelease.objects.filter(version__regex=rf"^{prefix}\d+$").values_list(
        "version", flat=True
    )
    numbers = [int(version.removeprefix(prefix)) for version in versions]
    return f"{prefix}{max(numbers, default=0) + 1}"


def assign_next_version(snapshot: JsonObject, previous: ContentRelease) -> JsonObject:
    # The app keeps the release with the latest publishedAt, so it must increase strictly.
    published_at = max(timezone.now(), previous.published_at + timedelta(seconds=1))
    return snapshot | {
        "rulesetVersion": generate_version(),
        "publishedAt": published_at.strftime("%Y-%m-%dT%H:%M:%SZ"),
    }


def update_ruleset_date(snapshot: JsonObject, base: JsonObject) -> JsonObject:
    """Set rulesetDate to today if the ruleset of `snapshot` differs from that of `base`."""
    if has_same_ruleset(snapshot, base):
        return snapshot
    return snapshot | {"rulesetDate": timezone.localdate().isoformat()}


@transaction.atomic
def publish_reviewed_items(*, author: User, reason: str, changes_digest: str) -> ContentRelease:
    """Create a pending release from the reviewed items; drafts keep their published value.

    `changes_digest` is the `compute_changes_digest` of the items that `author` was shown.
    """
    lock_content()
    reviewed_items = ContentItem.objects.filter(status=ItemStatus.REVIEWED)
    items = list(reviewed_items)
    if not items:
        raise NothingToPublishError("no item is reviewed")
    if compute_changes_digest(items) != changes_digest:
        raise StaleRevisionError("the reviewed items do not match changes_digest")

    previous = get_latest_release()
    base = previous.load_snapshot()
    snapshot = assign_next_version(
        update_ruleset_date(build_candidate(base, items), base), previous
    )
    check_release(snapshot)
    release = store_release(snapshot=snapshot, author=author, reason=reason)
    reviewed_items.update(status=ItemStatus.PUBLISHED)
    return release


@transaction.atomic
def restore_release(*, release: ContentRelease, author: User, reason: str) -> ContentRelease:
    """Republish `release` under a new version; items that differ from it become drafts."""
    lock_content()
    previous = get_latest_release()
    snapshot = assign_next_version(release.load_snapshot(), previous)
    restored_values = index_items(snapshot)
    if restored_values == index_items(previous.load_snapshot()):
        raise NothingToPublishError(f"release {release.version} equals the latest release")

    check_release(snapshot)
    restored = store_release(snapshot=snapshot, author=author, reason=reason)
    differing_ids = [
        item.pk for item in ContentItem.objects.all() if item.value != restored_values.get(item.key)
    ]
    ContentItem.objects.filter(pk__in=differing_ids).update(
        status=ItemStatus.DRAFT, reviewed_by=None
    )
    ContentItem.objects.exclude(pk__in=differing_ids).update(status=ItemStatus.PUBLISHED)
    return restored


@transaction.atomic
def activate_release(release_id: UUID) -> None:
    """Write the release file to storage, then serve the release. Idempotent."""
    release = ContentRelease.objects.select_for_update().get(id=release_id)
    if release.activated_at is not None:
        return

    file_name = f"releases/{release.version}-{release.id}.json.gz"
    if not default_storage.exists(file_name):
        default_storage.save(file_name, ContentFile(bytes(release.compressed_body)))
    release.activated_at = timezone.now()
    release.save(update_fields=["activated_at"])
    notify_content_published()


def activate_pending_releases() -> list[str]:
    """Activate the releases that the worker has not, and return their versions."""
    releases = list(
        ContentRelease.objects.filter(activated_at=None).defer("compressed_body").reverse()
    )
    for release in releases:
        activate_release(release.id)
    return [release.version for release in releases]
