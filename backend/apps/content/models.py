import uuid
from typing import ClassVar

from django.conf import settings
from django.db import models

from apps.content.fields import OrderedJSONField
from apps.content.snapshots import ItemKey, JsonObject, Section, decompress_snapshot

TITLE_KEYS = ("title", "label", "prompt")


def get_item_title(data: JsonObject) -> str | None:
    return next((data[key] for key in TITLE_KEYS if key in data), None)


class ItemStatus(models.TextChoices):
    DRAFT = "draft", "Brouillon"
    REVIEWED = "reviewed", "Relu, à publier"
    PUBLISHED = "published", "Publié"


class ContentItem(models.Model):
    """The working copy of one item. Its published value is in the latest release."""

    SECTION: ClassVar[Section]

    section = models.CharField(max_length=20, choices=Section.choices)
    slug = models.CharField("identifiant", max_length=120)
    data = OrderedJSONField()
    is_withdrawn = models.BooleanField("retiré", default=False)
    status = models.CharField("état", max_length=10, choices=ItemStatus.choices)
    # Incremented when `data` changes, so that a stale page cannot save or approve.
    revision = models.PositiveIntegerField(default=1)
    # Digest of the file last imported; empty for an item created in the back office.
    imported_digest = models.CharField(max_length=64, blank=True)
    edited_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, blank=True, related_name="+"
    )
    reviewed_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, blank=True, related_name="+"
    )
    updated_at = models.DateTimeField("modifié le", auto_now=True)

    class Meta:
        ordering = ("section", "slug")
        constraints = (
            models.UniqueConstraint(fields=("section", "slug"), name="unique_item_per_section"),
        )

    def __str__(self) -> str:
        return get_item_title(self.data) or self.slug

    @property
    def key(self) -> ItemKey:
        return (self.section, self.slug)

    @property
    def status_label(self) -> str:
        if not self.is_withdrawn:
            return self.get_status_display()
        is_published = self.status == ItemStatus.PUBLISHED
        return "Retiré" if is_published else f"{self.get_status_display()} (retrait)"

    @property
    def value(self) -> JsonObject | None:
        """What a release would hold for this item: None once it is withdrawn."""
        return None if self.is_withdrawn else self.data


class Parameter(ContentItem):
    SECTION = Section.PARAMETERS

    class Meta:
        proxy = True
        verbose_name = "barème"


class RuleGroup(ContentItem):
    SECTION = Section.RULE_GROUPS

    class Meta:
        proxy = True
        verbose_name = "groupe de règles"
        verbose_name_plural = "règles partagées"


class Benefit(ContentItem):
    SECTION = Section.BENEFITS

    class Meta:
        proxy = True
        verbose_name = "aide"


class FactSheet(ContentItem):
    SECTION = Section.SHEETS

    class Meta:
        proxy = True
        verbose_name = "fiche"


class DailyQuestion(ContentItem):
    SECTION = Section.DAILY_QUESTIONS

    class Meta:
        proxy = True
        verbose_name = "question du jour"
        verbose_name_plural = "questions du jour"


class FormTemplate(ContentItem):
    SECTION = Section.FORMS

    class Meta:
        proxy = True
        verbose_name = "formulaire"


class SearchList(ContentItem):
    SECTION = Section.SEARCH_LISTS

    class Meta:
        proxy = True
        verbose_name = "liste de recherche"
        verbose_name_plural = "listes de recherche"


class ContentRelease(models.Model):
    """An immutable snapshot. The activated one with the greatest number is served."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    sequence_number = models.PositiveIntegerField(unique=True)
    version = models.CharField(max_length=40, unique=True)
    published_at = models.DateTimeField("publiée le")
    compressed_body = models.BinaryField()
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        models.SET_NULL,
        verbose_name="auteur",
        null=True,
        blank=True,
        related_name="+",
    )
    reason = models.TextField("motif")
    activated_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        ordering = ("-sequence_number",)
        verbose_name = "publication"

    def __str__(self) -> str:
        return self.version

    def load_snapshot(self) -> JsonObject:
        return decompress_snapshot(bytes(self.compressed_body))


class FormFile(models.Model):
    """A blank official form. It is served only while the active release pins its hash."""

    template_slug = models.CharField(max_length=120)
    sha256 = models.CharField(max_length=64)
    file = models.FileField(upload_to="forms")
    field_names = models.JSONField()
    page_count = models.PositiveIntegerField()
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ("-created_at",)
        constraints = (
            models.UniqueConstraint(
                fields=("template_slug", "sha256"), name="unique_file_per_template"
            ),
        )

    def __str__(self) -> str:
        return f"{self.template_slug} ({self.sha256})"

    def find_missing_field_names(self, template: JsonObject) -> list[str]:
        """Return the fields that the map of `template` writes and that this PDF lacks."""
        entries = template.get("fields", [])
        mapped_names = {name for entry in entries for name in entry.get("fieldNames", [])}
        return sorted(mapped_names - set(self.field_names))
