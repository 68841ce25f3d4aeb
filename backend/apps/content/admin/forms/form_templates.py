from django import forms
from django.core.exceptions import ValidationError

from apps.content.admin.forms import choices
from apps.content.admin.forms.base import JsonForm, RowList, UnionRowForm
from apps.content.admin.forms.fields import (
    HttpsUrlField,
    LinesField,
    NumberField,
    NumberListField,
    OptionalLinesField,
    OptionField,
    TextField,
)
from apps.content.exceptions import FormFileTooLargeError, InvalidFormFileError
from apps.content.services.form_files import MAX_FORM_FILE_BYTES, PdfDocument, read_pdf


class FormTemplateForm(JsonForm):
    title = TextField("Titre")
    cerfa_number = TextField("Numéro Cerfa", help_text="Par exemple 12504*14.")
    official_url = HttpsUrlField("Adresse du formulaire vierge")
    description = TextField(
        "Description", rows=2, required=False, help_text="Quand il sert, ou qui le signe."
    )
    related_form_ids = OptionalLinesField(
        "Formulaires proposés ensuite", rows=2, help_text="Un identifiant par ligne."
    )
    is_uppercase = forms.BooleanField(label="À remplir en majuscules", required=False)


class FieldMapEntryForm(UnionRowForm):
    kind_field_name = "layout"
    field_names_by_kind = {
        "field": ("value", "field_names"),
        "cells": ("value", "field_names", "cell_lengths"),
        "position": ("value", "page", "x", "y", "width", "cell_count"),
    }

    label = TextField("Libellé")
    layout = OptionField("Remplissage", choices.FORM_LAYOUTS)
    value = OptionField("Réponse du dossier", choices.FORM_VALUES)
    field_names = LinesField("Champs du PDF", rows=2)
    cell_lengths = NumberListField("Caractères par champ (2 ; 2 ; 4)", required=False)
    page = forms.IntegerField(label="Page", min_value=1)
    x = NumberField("Depuis la gauche")
    y = NumberField("Depuis le bas")
    width = NumberField("Largeur")
    cell_count = forms.IntegerField(label="Cases imprimées", min_value=1, required=False)
    benefit_codes = OptionalLinesField("Seulement pour ces aides", rows=1)


class PdfUploadForm(forms.Form):
    file = forms.FileField(
        label="Formulaire vierge (PDF)",
        label_suffix="",
        widget=forms.FileInput({"accept": "application/pdf"}),
    )

    def clean_file(self) -> PdfDocument:
        try:
            return read_pdf(self.cleaned_data["file"])
        except FormFileTooLargeError as error:
            megabytes = MAX_FORM_FILE_BYTES // 1024**2
            raise ValidationError(f"Ce fichier dépasse {megabytes} Mo.") from error
        except InvalidFormFileError as error:
            raise ValidationError(
                "Ce fichier n’est pas un PDF lisible, ou il est protégé. Téléchargez-le à nouveau."
            ) from error


FIELD_MAP = RowList(
    "fields",
    "Cases à remplir",
    "Ajouter une case",
    FieldMapEntryForm,
    help_text="Copiez les noms des champs depuis l’onglet « Fichier PDF », un par ligne. "
    "Les positions et les largeurs sont en points.",
)
