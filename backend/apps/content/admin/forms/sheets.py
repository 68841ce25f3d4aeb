from typing import Any

from django import forms

from apps.content.admin.forms import choices
from apps.content.admin.forms.base import JsonForm, RowForm, RowList
from apps.content.admin.forms.fields import (
    EMPTY_CHOICE,
    GroupedPairsField,
    HttpsUrlField,
    IsoDateField,
    ItemField,
    ItemListField,
    LinesField,
    OptionField,
    PairsField,
    TextField,
)
from apps.content.snapshots import Section

MIN_CHOICE_COUNT = 2
MAX_CHOICE_COUNT = 4


class FactSheetForm(JsonForm):
    title = TextField("Titre")
    category = OptionField("Thème", choices.CATEGORIES)
    body = TextField(
        "Texte",
        rows=22,
        help_text="Commencez par la réponse courte. « ## » ouvre une question, « - » une liste, "
        "**…** met en gras. {nom} insère la valeur d’un barème.",
    )
    sources_date = IsoDateField("Sources officielles consultées le")
    keywords = LinesField("Mots-clés", rows=5, required=False, help_text="Un par ligne.")
    sample_questions = LinesField(
        "Exemples de questions",
        rows=5,
        required=False,
        help_text="Une par ligne, avec les mots des usagers. L’assistant s’en sert.",
    )
    related_sheet_ids = ItemListField("Fiches liées", Section.SHEETS)
    benefit_codes = ItemListField("Aides concernées", Section.BENEFITS)
    claim_type = OptionField("Argent à récupérer", choices.CLAIM_TYPES, required=False)


class SourceForm(RowForm):
    label = TextField("Nom de la source")
    url = HttpsUrlField("Adresse", required=False)
    updated_at = IsoDateField("Mise à jour le", required=False)


class DailyQuestionForm(JsonForm):
    nullable_field_names = ("date",)

    prompt = TextField("Question", rows=2)
    choices = LinesField(
        "Réponses proposées",
        rows=MAX_CHOICE_COUNT,
        help_text=f"Une par ligne, de {MIN_CHOICE_COUNT} à {MAX_CHOICE_COUNT}.",
    )
    correct_index = forms.TypedChoiceField(
        label="Bonne réponse",
        coerce=int,
        empty_value=None,
        choices=[
            EMPTY_CHOICE,
            *((index, f"Ligne {index + 1}") for index in range(MAX_CHOICE_COUNT)),
        ],
    )
    explanation = TextField("Explication", rows=3)
    sheet_id = ItemField("Fiche à lire", Section.SHEETS)
    date = IsoDateField(
        "Date de parution", required=False, help_text="Sans date, la question revient à son tour."
    )

    def clean(self) -> dict[str, Any]:
        if "choices" in self.cleaned_data:
            choice_count = len(self.cleaned_data["choices"])
            if not MIN_CHOICE_COUNT <= choice_count <= MAX_CHOICE_COUNT:
                self.add_error(
                    "choices", f"Proposez de {MIN_CHOICE_COUNT} à {MAX_CHOICE_COUNT} réponses."
                )
            elif self.cleaned_data.get("correct_index", 0) >= choice_count:
                self.add_error("correct_index", f"Il n’y a que {choice_count} réponses.")
        return self.cleaned_data


class SearchListForm(JsonForm):
    title = TextField("Titre")
    synonyms = PairsField(
        "Synonymes",
        rows=12,
        required=False,
        help_text="Un par ligne : le mot des usagers = les mots des fiches.",
    )
    exclusions = LinesField(
        "Sujets non traités",
        rows=12,
        required=False,
        help_text="Un par ligne. L’assistant répond qu’aucune fiche ne traite ces sujets.",
    )
    questions = GroupedPairsField(
        "Questions des usagers",
        rows=12,
        required=False,
        help_text="Une par ligne : identifiant de la fiche = question.",
    )


SOURCES = RowList("sources", "Sources", "Ajouter une source", SourceForm)
