from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import URLPattern, path
from django.utils.html import format_html

from apps.content.admin.views.releases import PublishView, ReleaseView, RestoreView
from apps.content.models import ContentRelease
from apps.content.selectors import get_active_version


class ReleaseAdmin(admin.ModelAdmin[ContentRelease]):
    """Releases are immutable: the admin lists them, and its views only create new ones."""

    actions = None
    list_display = ("version", "published_at", "author", "reason", "show_status")
    list_per_page = 25
    list_select_related = ("author",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[ContentRelease]:
        return super().get_queryset(request).defer("compressed_body")

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def get_urls(self) -> list[URLPattern]:
        routes = (
            ("publish/", "publish", PublishView),
            ("<uuid:release_id>/change/", "change", ReleaseView),
            ("<uuid:release_id>/restore/", "restore", RestoreView),
        )
        return [
            *(url for url in super().get_urls() if url.name and url.name.endswith("_changelist")),
            *(
                path(
                    route,
                    self.admin_site.admin_view(view_class.as_view(model_admin=self)),
                    name=f"content_contentrelease_{name}",
                )
                for route, name, view_class in routes
            ),
        ]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return super().changelist_view(request, {"title": "Publications"})

    @admin.display(description="état")
    def show_status(self, release: ContentRelease) -> str:
        if release.activated_at is None:
            style, label = "draft", "En attente"
        elif release.version == get_active_version():
            style, label = "published", "En ligne"
        else:
            style, label = "", "Remplacée"
        return format_html('<span class="badge {}">{}</span>', style, label)
