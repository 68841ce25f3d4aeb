"""Forms that edit part of a JSON object and leave its other keys as they are."""

import re
from copy import deepcopy
from dataclasses import dataclass
from datetime import date
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.forms.formsets import BaseFormSet
from django.http import QueryDict
from django.utils.formats import date_format

from apps.content.admin.forms.fields import IsoDateField
from apps.content.snapshots import JsonObject


def get_key_path(field_name: str) -> list[str]:
    """`source__updated_at` edits `source.updatedAt`, and `from_` edits `from`."""
    return [
        re.sub(r"_(.)", lambda match: match[1].upper(), part)
        for part in field_name.removesuffix("_").split("__")
    ]


def read_path(data: JsonObject, path: list[str]) -> Any:
    *parent_keys, key = path
    for parent_key in parent_keys:
        data = data.get(parent_key, {})
    return data.get(key)


def write_path(data: JsonObject, path: list[str], value: Any, *, is_nullable: bool) -> None:
    *parent_keys, key = path
    for parent_key in parent_keys:
        data = data.get(parent_key, {}) if value is None else data.setdefault(parent_key, {})
    if value is None and not is_nullable:
        data.pop(key, None)
    else:
        data[key] = value


class JsonForm(forms.Form):
    nullable_field_names: tuple[str, ...] = ()

    def __init__(self, *args: Any, source: JsonObject, **options: Any) -> None:
        self.source = source
        options["initial"] = {
            name: read_path(source, get_key_path(name)) for name in self.base_fields
        }
        options["label_suffix"] = ""
        super().__init__(*args, **options)
        for name, field in self.fields.items():
            if isinstance(field, forms.ChoiceField):
                self.allow_current_choices(field, self.initial[name])

    @staticmethod
    def allow_current_choices(field: forms.ChoiceField, current: Any) -> None:
        """Keep a value selectable that the schema gained after this form was written."""
        choices: list[tuple[Any, Any]] = list(field.choices)  # type: ignore[arg-type]
        known_values = {value for value, _ in choices} | {None}
        values = current if isinstance(current, list) else [current]
        choices += [(value, value) for value in values if value not in known_values]
        if isinstance(current, list):
            # Checked options come first and keep their stored order.
            positions = {value: index for index, value in enumerate(current)}
            choices.sort(key=lambda choice: positions.get(choice[0], len(positions)))
        field.choices = choices

    def build_value(self) -> JsonObject:
        """Return `source` with the changed fields written over it."""
        data = deepcopy(self.source)
        for name in self.base_fields:
            if name in self.changed_data or not self.source:
                value = self.cleaned_data[name]
                write_path(
                    data,
                    get_key_path(name),
                    None if value == "" else value,
                    is_nullable=name in self.nullable_field_names,
                )
        return data

    def describe_field(self, name: str) -> str:
        field, value = self.fields[name], self.initial[name]
        if isinstance(field, forms.ChoiceField):
            labels = dict(field.choices)  # type: ignore[arg-type]
            return "\n".join(labels[key] for key in (value if isinstance(value, list) else [value]))
        if isinstance(field, IsoDateField):
            return date_format(date.fromisoformat(value))
        if isinstance(field, forms.BooleanField):
            return "Oui" if field.prepare_value(value) else "Non"
        return str(field.prepare_value(value))

    def describe_source(self) -> dict[str, str]:
        """Return the French label and text of each field that `source` fills."""
        return {
            str(field.label): self.describe_field(name)
            for name, field in self.fields.items()
            if self.initial.get(name) is not None
        }


class RowForm(JsonForm):
    """One object of a list. `parent` is the form of the object that holds the list."""

    def __init__(self, *args: Any, parent: JsonForm, **options: Any) -> None:
        self.parent = parent
        super().__init__(*args, **options)


class UnionRowForm(RowForm):
    """A row whose field `kind_field_name` decides which of the other fields apply."""

    kind_field_name: str
    field_names_by_kind: dict[str, tuple[str, ...]]

    def __init__(self, *args: Any, **options: Any) -> None:
        super().__init__(*args, **options)
        self.fields[self.kind_field_name].widget.attrs["data-selects-kind"] = True
        for name, field in self.fields.items():
            if kinds := self.list_kinds(name):
                field.widget.attrs["data-kinds"] = " ".join(kinds)

    def list_kinds(self, field_name: str) -> list[str]:
        return [kind for kind, names in self.field_names_by_kind.items() if field_name in names]

    def list_unused_field_names(self) -> list[str]:
        kind = self.cleaned_data.get(self.kind_field_name)
        return [
            name for name in self.fields if (kinds := self.list_kinds(name)) and kind not in kinds
        ]

    def clean(self) -> dict[str, Any]:
        for name in self.list_unused_field_names():
            self.errors.pop(name, None)
            self.cleaned_data[name] = None
        return self.cleaned_data

    def build_value(self) -> JsonObject:
        if not self.has_changed():
            return self.source
        unused_keys = {get_key_path(name)[0] for name in self.list_unused_field_names()}
        return {
            key: value for key, value in super().build_value().items() if key not in unused_keys
        }


@dataclass(frozen=True)
class RowList:
    """A list of objects under `key`, edited with one form per row."""

    key: str
    title: str
    add_label: str
    form_class: type[RowForm]
    help_text: str = ""
    is_ordered: bool = False
    unique_field_name: str | None = None

    def build_formset(self, parent: JsonForm, data: QueryDict | None) -> "RowFormSet":
        formset_class = forms.formset_factory(
            self.form_class, RowFormSet, extra=0, can_delete=True, can_order=self.is_ordered
        )
        formset = formset_class(data, prefix=self.key, initial=parent.source.get(self.key, []))
        assert isinstance(formset, RowFormSet)
        formset.row_list, formset.parent = self, parent
        return formset

    def describe_rows(self, parent: JsonForm) -> str:
        rows = (
            self.form_class(source=row, parent=parent).describe_source()
            for row in parent.source.get(self.key, [])
        )
        return "\n".join(
            " · ".join(f"{label} : {text}" for label, text in row.items()) for row in rows
        )


class RowFormSet(BaseFormSet):  # type: ignore[type-arg]
    row_list: RowList
    parent: JsonForm

    def get_form_kwargs(self, index: int | None) -> dict[str, Any]:
        rows = self.parent.source.get(self.row_list.key, [])
        source = rows[index] if index is not None and index < len(rows) else {}
        return {"source": source, "parent": self.parent}

    def list_kept_forms(self) -> list[RowForm]:
        if self.can_order:
            return list(self.ordered_forms)
        return [
            form
            for form in self.forms
            if (form.source or form.has_changed()) and not form.cleaned_data.get("DELETE")
        ]

    def clean(self) -> None:
        name = self.row_list.unique_field_name
        if name is None or any(self.errors):
            return
        values = [form.cleaned_data[name] for form in self.list_kept_forms()]
        if len(set(values)) < len(values):
            label = self.row_list.form_class.base_fields[name].label
            raise ValidationError(f"Deux lignes ont la même valeur pour « {label} ».")

    def build_value(self) -> list[JsonObject]:
        return [form.build_value() for form in self.list_kept_forms()]
