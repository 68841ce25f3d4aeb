from datetime import date
from typing import Any, ClassVar

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import URLPattern, path
from django.utils import timezone
from django.utils.html import format_html

from apps.content.admin import alerts
from apps.content.admin.forms import choices
from apps.content.admin.numbers import format_euros, format_number
from apps.content.admin.pages import PAGES
from apps.content.admin.views.base import BackOfficeView
from apps.content.admin.views.editing import AddItemView, EditItemView, EditRuleView
from apps.content.admin.views.form_files import FormFileDownloadView, FormFilesView
from apps.content.admin.views.review import ReviewView
from apps.content.models import ContentItem


def read_date(item: ContentItem, key: str) -> date | None:
    return date.fromisoformat(item.data[key]) if item.data.get(key) else None


class ItemAdmin(admin.ModelAdmin[ContentItem]):
    """Keeps the admin's list and history, and replaces its forms with the views of `views/`."""

    actions = None
    list_display = ["show_title", "slug", "show_status"]
    list_filter: ClassVar[list[Any]] = ["status"]
    search_fields = ("slug", "data")
    show_facets = admin.ShowFacets.NEVER

    def get_queryset(self, request: HttpRequest) -> QuerySet[ContentItem]:
        return super().get_queryset(request).filter(section=self.model.SECTION)

    def has_delete_permission(self, request: HttpRequest, obj: ContentItem | None = None) -> bool:
        return False

    def build_route(
        self, route: str, name: str, view_class: type[BackOfficeView], **options: Any
    ) -> URLPattern:
        view = self.admin_site.admin_view(view_class.as_view(model_admin=self, **options))
        return path(route, view, name=f"content_{self.opts.model_name}_{name}")

    def get_urls(self) -> list[URLPattern]:
        kept_urls = [
            url
            for url in super().get_urls()
            if url.name and url.name.endswith(("_changelist", "_history"))
        ]
        page_urls = [
            self.build_route(f"<int:item_id>/{page.name}/", page.name, EditItemView, page=page)
            for page in PAGES[self.model.SECTION]
        ]
        return [
            *kept_urls,
            *page_urls,
            self.build_route("add/", "add", AddItemView, page=PAGES[self.model.SECTION][0]),
            self.build_route("<int:item_id>/review/", "review", ReviewView),
        ]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        title = str(self.opts.verbose_name_plural).capitalize()
        return super().changelist_view(request, {"title": title})

    @admin.display(description="titre")
    def show_title(self, item: ContentItem) -> str:
        return str(item)

    @admin.display(description="état", ordering="status")
    def show_status(self, item: ContentItem) -> str:
        return format_html('<span class="badge {}">{}</span>', item.status, item.status_label)


class ParameterAdmin(ItemAdmin):
    list_display = ["show_title", "slug", "show_value", "show_revaluation_date", "show_status"]

    @admin.display(description="dernière valeur")
    def show_value(self, item: ContentItem) -> str:
        if not item.data["values"]:
            return ""
        value = max(item.data["values"], key=lambda entry: entry["from"])["value"]
        if isinstance(value, list):
            return "Tableau"
        unit = item.data["unit"]
        if unit.startswith("eur"):
            return format_euros(value)
        return format_number(value, is_ratio=unit == "ratio")

    @admin.display(description="revalorisation")
    def show_revaluation_date(self, item: ContentItem) -> date | None:
        return read_date(item, "nextRevaluationDate")


class RuleHolderAdmin(ItemAdmin):
    def get_urls(self) -> list[URLPattern]:
        return [
            *super().get_urls(),
            self.build_route("<int:item_id>/rules/", "add_rule", EditRuleView),
            self.build_route("<int:item_id>/rules/<slug:rule_name>/", "rule", EditRuleView),
        ]


class BenefitAdmin(RuleHolderAdmin):
    list_display = ["show_title", "slug", "show_category", "show_status"]

    @admin.display(description="thème")
    def show_category(self, item: ContentItem) -> str | None:
        return choices.CATEGORIES.get(item.data["category"])


class ReviewDueFilter(admin.SimpleListFilter):
    title = "vérification"
    parameter_name = "review"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("due", "À vérifier")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if self.value() != "due":
            return queryset
        items = alerts.list_sheets_due_for_review(timezone.localdate())
        return queryset.filter(pk__in=[item.pk for item in items])


class FactSheetAdmin(ItemAdmin):
    list_display = ["show_title", "slug", "show_review_date", "show_status"]
    list_filter = ["status", ReviewDueFilter]

    @admin.display(description="vérifiée le", empty_value="Jamais")
    def show_review_date(self, item: ContentItem) -> date | None:
        return read_date(item, "reviewedAt")


class DailyQuestionAdmin(ItemAdmin):
    list_display = ["show_title", "show_date", "show_status"]

    @admin.display(description="parution", empty_value="À son tour")
    def show_date(self, item: ContentItem) -> date | None:
        return read_date(item, "date")


class FormTemplateAdmin(ItemAdmin):
    def get_urls(self) -> list[URLPattern]:
        return [
            *super().get_urls(),
            self.build_route("<int:item_id>/files/", "files", FormFilesView),
            self.build_route("<int:item_id>/files/<slug:sha256>/", "file", FormFileDownloadView),
        ]
