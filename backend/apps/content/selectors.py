import threading
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from apps.content import content_tool
from apps.content.models import ContentRelease, FormFile
from apps.content.snapshots import JsonObject, Section

# lru_cache lets simultaneous misses each build an object, and each object trains a classifier.
_assistant_content_lock = threading.Lock()


@dataclass(frozen=True, eq=False)
class AssistantContent:
    """Compared by identity: a new object makes the assistant train a new classifier."""

    version: str
    sheets: dict[str, JsonObject]
    search_lists: dict[str, JsonObject]


def select_activated_releases() -> QuerySet[ContentRelease]:
    """Return the activated releases, the active one first, without loading their bodies."""
    return ContentRelease.objects.filter(activated_at__isnull=False).defer("compressed_body")


def get_active_release() -> ContentRelease | None:
    return select_activated_releases().first()


def get_active_version() -> str | None:
    return select_activated_releases().values_list("version", flat=True).first()


@lru_cache(maxsize=2)
def load_compressed_body(release_id: UUID) -> bytes:
    return bytes(ContentRelease.objects.get(id=release_id).compressed_body)


def build_assistant_content(snapshot: JsonObject, on_date: date) -> AssistantContent:
    sheets = snapshot[Section.SHEETS]
    if any("{" in sheet["body"] for sheet in sheets.values()):
        bodies = content_tool.render_sheets(snapshot, on_date)
        sheets = {slug: sheet | {"body": bodies[slug]} for slug, sheet in sheets.items()}
    return AssistantContent(snapshot["rulesetVersion"], sheets, snapshot[Section.SEARCH_LISTS])


@lru_cache(maxsize=1)
def load_assistant_content(release_id: UUID, on_date: date) -> AssistantContent:
    snapshot = ContentRelease.objects.get(id=release_id).load_snapshot()
    return build_assistant_content(snapshot, on_date)


def get_assistant_content() -> AssistantContent | None:
    """Return the active sheets rendered for today: one object per release and date."""
    release = get_active_release()
    if release is None:
        return None
    with _assistant_content_lock:
        return load_assistant_content(release.id, timezone.localdate())


@lru_cache(maxsize=2)
def load_pinned_hashes(release_id: UUID) -> dict[str, str]:
    templates = ContentRelease.objects.get(id=release_id).load_snapshot()[Section.FORMS]
    return {slug: template["sha256"] for slug, template in templates.items()}


def get_published_form_file(template_slug: str) -> FormFile | None:
    """Return the file whose hash the active release pins for `template_slug`."""
    release = get_active_release()
    sha256 = load_pinned_hashes(release.id).get(template_slug) if release else None
    if sha256 is None:
        return None
    return FormFile.objects.filter(template_slug=template_slug, sha256=sha256).first()
