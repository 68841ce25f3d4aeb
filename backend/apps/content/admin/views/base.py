import logging
from functools import cached_property
from typing import Any

from django.contrib import messages
from django.contrib.admin import ModelAdmin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404, render
from django.views import View

from apps.accounts.models import User
from apps.content import exceptions
from apps.content.admin.links import get_item_url
from apps.content.admin.pages import PAGES
from apps.content.content_tool import ContentToolError
from apps.content.models import ContentItem
from apps.content.snapshots import Section

logger = logging.getLogger(__name__)

REFUSAL_MESSAGES: dict[type[Exception], str] = {
    exceptions.StaleRevisionError: "Le contenu a changé depuis l’ouverture de cette page. "
    "Rien n’a été enregistré. Vérifiez la nouvelle version, puis recommencez.",
    exceptions.SelfReviewError: "Une autre personne doit relire vos modifications.",
    exceptions.DuplicateSlugError: "Cet identifiant est déjà utilisé.",
    exceptions.NothingToPublishError: "Il n’y a aucun changement à publier.",
    exceptions.InvalidReleaseError: "Rien n’a été publié. Corrigez d’abord les erreurs ci-dessous.",
    exceptions.MissingFormFieldsError: "Il manque des champs dans ce fichier. "
    "Corrigez d’abord les cases à remplir.",
    exceptions.NoReleaseError: "Le contenu initial n’est pas encore importé. "
    "Prévenez l’équipe technique.",
    ContentToolError: "Le moteur de calcul ne répond pas, donc rien ne peut être vérifié ni "
    "publié. Vos brouillons sont conservés. Réessayez, puis prévenez l’équipe technique.",
}


class BackOfficeView(View):
    """A page of the admin site that checks the permission of `model_admin`."""

    model_admin: ModelAdmin[Any] = None  # type: ignore[assignment]

    @property
    def editor(self) -> User:
        assert isinstance(self.request.user, User)
        return self.request.user

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        if not self.model_admin.has_change_permission(request):
            raise PermissionDenied
        request.current_app = self.model_admin.admin_site.name
        try:
            return super().dispatch(request, *args, **kwargs)
        except (ContentToolError, exceptions.NoReleaseError) as error:
            logger.error("back office page unavailable: %s", error)
            self.report_refusal(error)
            response = self.render_page("content/page.html", {"title": "Page indisponible"})
            response.status_code = 503
            return response

    def report_refusal(self, error: Exception) -> None:
        messages.error(self.request, REFUSAL_MESSAGES[type(error)])

    def render_page(self, template_name: str, context: dict[str, Any]) -> HttpResponse:
        site_context = self.model_admin.admin_site.each_context(self.request)
        return render(
            self.request, template_name, site_context | {"opts": self.model_admin.opts} | context
        )


class ItemView(BackOfficeView):
    """One tab of an existing item."""

    @cached_property
    def item(self) -> ContentItem:
        items = self.model_admin.get_queryset(self.request)
        item: ContentItem = get_object_or_404(items, pk=self.kwargs["item_id"])
        return item

    @property
    def revision(self) -> int:
        """The revision that the page showed when its form was first displayed."""
        if self.request.method != "POST":
            return self.item.revision
        text = self.request.POST.get("revision", "")
        return int(text) if text.isdecimal() and len(text) < 10 else 0

    def log_change(self, message: str) -> None:
        self.model_admin.log_change(self.request, self.item, message)

    def render_tab(
        self, tab_name: str, template_name: str, context: dict[str, Any]
    ) -> HttpResponse:
        titles = {page.name: page.title for page in PAGES[self.item.section]}
        if self.item.section == Section.FORMS:
            titles["files"] = "Fichier PDF"
        titles |= {"review": "Relecture", "history": "Historique"}
        tabs = [
            {"title": title, "url": get_item_url(self.item, name), "is_current": name == tab_name}
            for name, title in titles.items()
        ]
        item_context = {
            "title": str(self.item),
            "item": self.item,
            "revision": self.revision,
            "tabs": tabs,
        }
        return self.render_page(template_name, item_context | context)
