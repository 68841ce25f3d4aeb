from typing import Any

from django import forms
from django.core.exceptions import ValidationError

from apps.content.admin.forms.base import JsonForm, RowForm, RowList
from apps.content.admin.forms.fields import HttpsUrlField, JsonPairsField, LinesField, TextField
from apps.content.exceptions import FormFileTooLargeError, InvalidFormFileError
from apps.content.services.form_files import MAX_FORM_FILE_BYTES, PdfDocument, read_pdf
from apps.content.snapshots import JsonObject

NAMED_ENTRY_KEYS = ("label", "fieldNames")


class FormTemplateForm(JsonForm):
    title = TextField("Titre")
    cerfa_number = TextField("Numéro Cerfa", help_text="Par exemple 12504*14.")
    official_url = HttpsUrlField("Adresse du formulaire vierge")


class FieldMapEntryForm(RowForm):
    """The app defines the other keys of an entry, so they are edited together as `settings`."""

    label = TextField("Libellé")
    field_names = LinesField("Champs du PDF", rows=2, required=False)
    settings = JsonPairsField("Réglages", rows=2, required=False)

    def __init__(self, *args: Any, source: JsonObject, **options: Any) -> None:
        named = {key: value for key, value in source.items() if key in NAMED_ENTRY_KEYS}
        settings = {key: value for key, value in source.items() if key not in NAMED_ENTRY_KEYS}
        super().__init__(*args, source=source and named | {"settings": settings}, **options)
        self.entry = source

    def build_value(self) -> JsonObject:
        if not self.has_changed():
            return self.entry
        data = super().build_value()
        settings = data.pop("settings")
        return {key: value for key, value in data.items() if value} | dict(settings)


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
    "Les réglages s’écrivent nom = valeur : prenez modèle sur une case existante.",
)
