from typing import Any

from apps.content.admin.forms import choices
from apps.content.admin.forms.base import JsonForm, RowForm, RowList
from apps.content.admin.forms.fields import (
    HttpsUrlField,
    IsoDateField,
    OptionField,
    ParameterValueField,
    TextField,
)


class ParameterForm(JsonForm):
    label = TextField("Nom")
    unit = OptionField("Unité", choices.UNITS)
    next_revaluation_date = IsoDateField(
        "Prochaine revalorisation",
        required=False,
        help_text="Passé cette date, le barème est signalé sur la page d’accueil.",
    )
    source__label = TextField("Source")
    source__url = HttpsUrlField("Adresse de la source", required=False)
    source__updated_at = IsoDateField("Source mise à jour le", required=False)


class DatedValueForm(RowForm):
    from_ = IsoDateField("À partir du")
    value = ParameterValueField("Valeur", rows=1)

    def __init__(self, *args: Any, **options: Any) -> None:
        super().__init__(*args, **options)
        field = self.fields["value"]
        assert isinstance(field, ParameterValueField)
        field.is_ratio = self.parent["unit"].value() == "ratio"


DATED_VALUES = RowList(
    key="values",
    title="Valeurs",
    add_label="Ajouter une valeur",
    form_class=DatedValueForm,
    unique_field_name="from_",
    help_text="Pour une revalorisation, ajoutez une valeur datée et gardez les anciennes. "
    "Écrivez 651,69 ou 10 %. Pour une liste, séparez les nombres par « ; ». "
    "Pour un tableau, allez à la ligne après chaque rangée.",
)
