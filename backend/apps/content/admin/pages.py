"""The editing pages of each section. Together they cover the keys that editors change."""

from dataclasses import dataclass

from django.http import QueryDict

from apps.content.admin.forms import benefits, form_templates, parameters, sheets
from apps.content.admin.forms.base import JsonForm, RowList
from apps.content.snapshots import JsonObject, Section

RULES_TEMPLATE_NAME = "content/edit_rules.html"


@dataclass(frozen=True)
class Page:
    name: str
    title: str
    form_class: type[JsonForm]
    row_lists: tuple[RowList, ...] = ()
    template_name: str = "content/edit.html"

    @property
    def has_rules(self) -> bool:
        return self.template_name == RULES_TEMPLATE_NAME


PAGES: dict[str, tuple[Page, ...]] = {
    Section.PARAMETERS: (
        Page(
            "change",
            "Barème",
            parameters.ParameterForm,
            (parameters.DATED_VALUES,),
            "content/edit_parameter.html",
        ),
    ),
    Section.RULE_GROUPS: (
        Page("change", "Règles", benefits.RuleGroupForm, (), RULES_TEMPLATE_NAME),
    ),
    Section.BENEFITS: (
        Page(
            "change",
            "Présentation",
            benefits.BenefitForm,
            (benefits.PROCEDURE_STEPS, benefits.COPY_ANSWERS, benefits.DEADLINES, sheets.SOURCES),
        ),
        Page("calculation", "Calcul", benefits.CalculationForm, (), RULES_TEMPLATE_NAME),
        Page("scenarios", "Cas de test", JsonForm, (benefits.SCENARIOS,)),
    ),
    Section.SHEETS: (
        Page("change", "Fiche", sheets.FactSheetForm, (sheets.SOURCES,), "content/edit_sheet.html"),
    ),
    Section.DAILY_QUESTIONS: (Page("change", "Question", sheets.DailyQuestionForm),),
    Section.FORMS: (
        Page("change", "Formulaire", form_templates.FormTemplateForm, (form_templates.FIELD_MAP,)),
    ),
    Section.SEARCH_LISTS: (Page("change", "Liste", sheets.SearchListForm),),
}

# The required keys that the first page of a new item does not ask for.
NEW_ITEM_DEFAULTS: dict[str, JsonObject] = {
    Section.RULE_GROUPS: {"rules": {}},
    Section.BENEFITS: {
        "minEngineVersion": 1,
        "rules": {},
        "conditions": [],
        "steps": [],
        "scenarios": [],
    },
    Section.SHEETS: {"reviewedAt": None},
}


class PageForms:
    """The form and row formsets of one page, validated and read together."""

    def __init__(self, page: Page, source: JsonObject, data: QueryDict | None) -> None:
        self.form = page.form_class(data, source=source)
        self.formsets = [row_list.build_formset(self.form, data) for row_list in page.row_lists]

    def is_valid(self) -> bool:
        return self.form.is_valid() and all(formset.is_valid() for formset in self.formsets)

    def build_value(self) -> JsonObject:
        rows = {formset.row_list.key: formset.build_value() for formset in self.formsets}
        return self.form.build_value() | rows
