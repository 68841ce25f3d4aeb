from typing import Any

from django import forms
from django.contrib import messages
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect

from apps.content.admin.forms.benefits import RuleForm
from apps.content.admin.forms.fields import IdentifierField
from apps.content.admin.formulas import build_outline, label_line
from apps.content.admin.links import get_item_url
from apps.content.admin.pages import NEW_ITEM_DEFAULTS, PAGES, Page, PageForms
from apps.content.admin.previews import get_labels, render_sheet_preview
from apps.content.admin.views.base import REFUSAL_MESSAGES, BackOfficeView, ItemView
from apps.content.exceptions import DuplicateSlugError, StaleRevisionError
from apps.content.models import ItemStatus
from apps.content.services.items import create_item, save_draft
from apps.content.snapshots import JsonObject, Section

DRAFT_SAVED_MESSAGE = "Brouillon enregistré. Une autre personne doit maintenant le relire."
INVALID_FORM_MESSAGE = "Rien n’a été enregistré. Corrigez les champs signalés."
EDIT_CONFLICT_MESSAGE = (
    "Quelqu’un a modifié ce contenu entre-temps. Rien n’a été enregistré. "
    "Copiez vos changements, puis rouvrez la page."
)


class SlugForm(forms.Form):
    slug = IdentifierField(
        "Identifiant",
        label_suffix="",
        max_length=120,
        help_text="En anglais, par exemple energy_voucher. Il ne pourra plus changer.",
    )


def build_sheet_context(page_forms: PageForms) -> dict[str, Any]:
    body = page_forms.form["body"].value() or ""
    return {"preview": render_sheet_preview(body)}


def describe_rules(view: ItemView) -> list[JsonObject]:
    labels = get_labels()
    return [
        rule
        | {
            "name": name,
            "url": get_item_url(view.item, "rule", name),
            "lines": [(line, label_line(line, labels)) for line in build_outline(rule["formula"])],
        }
        for name, rule in view.item.data["rules"].items()
    ]


class AddItemView(BackOfficeView):
    page: Page = None  # type: ignore[assignment]

    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_forms(SlugForm(), PageForms(self.page, {}, None))

    def post(self, request: HttpRequest) -> HttpResponse:
        section = self.model_admin.model.SECTION
        slug_form, page_forms = SlugForm(request.POST), PageForms(self.page, {}, request.POST)
        if "preview" in request.POST:
            return self.render_forms(slug_form, page_forms)
        if slug_form.is_valid() and page_forms.is_valid():
            try:
                item = create_item(
                    section=section,
                    slug=slug_form.cleaned_data["slug"],
                    data=page_forms.build_value() | NEW_ITEM_DEFAULTS.get(section, {}),
                    editor=self.editor,
                )
            except DuplicateSlugError:
                slug_form.add_error("slug", REFUSAL_MESSAGES[DuplicateSlugError])
            else:
                item = self.model_admin.model.objects.get(pk=item.pk)
                self.model_admin.log_addition(request, item, "Brouillon créé.")
                messages.success(request, DRAFT_SAVED_MESSAGE)
                return redirect(get_item_url(item, "review"))
        messages.error(request, INVALID_FORM_MESSAGE)
        return self.render_forms(slug_form, page_forms)

    def render_forms(self, slug_form: SlugForm, page_forms: PageForms) -> HttpResponse:
        context = {
            "title": f"Ajouter : {self.model_admin.opts.verbose_name}",
            "slug_form": slug_form,
            "page_forms": page_forms,
        }
        if self.model_admin.model.SECTION == Section.SHEETS:
            context |= build_sheet_context(page_forms)
        return self.render_page(self.page.template_name, context)


class DraftView(ItemView):
    def try_save_draft(self, data: JsonObject, log_message: str) -> bool:
        try:
            saved_item = save_draft(
                item_id=self.item.pk, revision=self.revision, data=data, editor=self.editor
            )
        except StaleRevisionError:
            messages.error(self.request, EDIT_CONFLICT_MESSAGE)
            return False
        if saved_item.revision != self.revision:
            self.log_change(log_message)
            if saved_item.status == ItemStatus.DRAFT:
                messages.success(self.request, DRAFT_SAVED_MESSAGE)
        return True


class EditItemView(DraftView):
    page: Page = None  # type: ignore[assignment]

    def get(self, request: HttpRequest, item_id: int) -> HttpResponse:
        return self.render_forms(PageForms(self.page, self.item.data, None))

    def post(self, request: HttpRequest, item_id: int) -> HttpResponse:
        page_forms = PageForms(self.page, self.item.data, request.POST)
        if "preview" in request.POST:
            return self.render_forms(page_forms)
        if not page_forms.is_valid():
            messages.error(request, INVALID_FORM_MESSAGE)
        elif self.try_save_draft(page_forms.build_value(), f"Modification : {self.page.title}."):
            return redirect(get_item_url(self.item, "review"))
        return self.render_forms(page_forms)

    def render_forms(self, page_forms: PageForms) -> HttpResponse:
        context: dict[str, Any] = {"page_forms": page_forms}
        if self.item.section == Section.SHEETS:
            context |= build_sheet_context(page_forms)
        if self.page.has_rules:
            context["rules"] = describe_rules(self)
            context["add_rule_url"] = get_item_url(self.item, "add_rule")
        return self.render_tab(self.page.name, self.page.template_name, context)


class EditRuleView(DraftView):
    """Edits, deletes or, without `rule_name`, adds one rule of a benefit or rule group."""

    @property
    def tab_name(self) -> str:
        return next(page.name for page in PAGES[self.item.section] if page.has_rules)

    def get_rule(self, rule_name: str | None) -> JsonObject:
        rule: JsonObject | None = self.item.data["rules"].get(rule_name) if rule_name else {}
        if rule is None:
            raise Http404
        return rule

    def get(self, request: HttpRequest, item_id: int, rule_name: str = "") -> HttpResponse:
        return self.render_forms(rule_name, SlugForm(), RuleForm(source=self.get_rule(rule_name)))

    def post(self, request: HttpRequest, item_id: int, rule_name: str = "") -> HttpResponse:
        rules = dict(self.item.data["rules"])
        form = RuleForm(request.POST, source=self.get_rule(rule_name))
        slug_form = SlugForm(request.POST)
        name = rule_name or self.read_new_name(slug_form)
        if rule_name and "delete" in request.POST:
            del rules[rule_name]
        elif name and form.is_valid():
            rules[name] = form.build_value()
        else:
            messages.error(request, INVALID_FORM_MESSAGE)
            return self.render_forms(rule_name, slug_form, form)

        if self.try_save_draft(self.item.data | {"rules": rules}, f"Modification : règle {name}."):
            return redirect(get_item_url(self.item, "review"))
        return self.render_forms(rule_name, slug_form, form)

    def read_new_name(self, slug_form: SlugForm) -> str | None:
        if slug_form.is_valid() and slug_form.cleaned_data["slug"] in self.item.data["rules"]:
            slug_form.add_error("slug", REFUSAL_MESSAGES[DuplicateSlugError])
        return slug_form.cleaned_data.get("slug")

    def render_forms(self, rule_name: str, slug_form: SlugForm, form: RuleForm) -> HttpResponse:
        context = {
            "rule_name": rule_name,
            "slug_form": None if rule_name else slug_form,
            "form": form,
            "labels": sorted(get_labels().items(), key=lambda entry: entry[1]),
        }
        return self.render_tab(self.tab_name, "content/edit_rule.html", context)
