"""Form fields whose initial and cleaned values are JSON."""

import json
from collections.abc import Iterator
from datetime import date
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator

from apps.content.admin.formulas import format_formula, parse_formula
from apps.content.admin.numbers import (
    format_number,
    format_parameter_value,
    parse_number,
    parse_number_list,
    parse_parameter_value,
)
from apps.content.models import ContentItem

EMPTY_CHOICE = ("", "—")


class TextField(forms.CharField):
    """A JSON value edited as text. Subclasses define how it is written and read."""

    def __init__(self, label: str, *, rows: int = 0, **options: Any) -> None:
        if rows:
            options["widget"] = forms.Textarea({"rows": rows})
        super().__init__(label=label, **options)

    def format_value(self, value: Any) -> str:
        return str(value)

    def parse_text(self, text: str) -> Any:
        return text

    def prepare_value(self, value: Any) -> Any:
        return value if value is None or isinstance(value, str) else self.format_value(value)

    def to_python(self, value: Any) -> str:
        return (super().to_python(value) or "").replace("\r\n", "\n")

    def clean(self, value: Any) -> Any:
        text = super().clean(value)
        return self.parse_text(text) if text else self.get_empty_value()

    def get_empty_value(self) -> Any:
        return None

    def has_changed(self, initial: Any, data: Any) -> bool:
        return self.to_python(self.prepare_value(initial)) != self.to_python(data)


class IdentifierField(TextField):
    default_validators = [
        RegexValidator(
            r"^[a-z][a-z0-9_]*\Z",
            "Utilisez des minuscules sans accent, des chiffres et « _ », en commençant par une "
            "lettre.",
        )
    ]


class HttpsUrlField(TextField):
    default_validators = [
        RegexValidator(r"^https://\S+\Z", "Indiquez une adresse qui commence par https://.")
    ]


class NumberField(TextField):
    def format_value(self, value: Any) -> str:
        return format_number(value)

    def parse_text(self, text: str) -> Any:
        return parse_number(text)


class ParameterValueField(TextField):
    is_ratio = False

    def format_value(self, value: Any) -> str:
        return format_parameter_value(value, is_ratio=self.is_ratio)

    def parse_text(self, text: str) -> Any:
        return parse_parameter_value(text, is_ratio=self.is_ratio)


class FormulaField(TextField):
    def format_value(self, value: Any) -> str:
        return format_formula(value)

    def parse_text(self, text: str) -> Any:
        return parse_formula(text)


class LinesField(TextField):
    def format_value(self, value: Any) -> str:
        return "\n".join(value)

    def parse_text(self, text: str) -> Any:
        return [line.strip() for line in text.split("\n") if line.strip()]

    def get_empty_value(self) -> Any:
        return []


class OptionalLinesField(LinesField):
    """A list whose key is removed when it is empty."""

    def __init__(self, label: str, **options: Any) -> None:
        super().__init__(label, required=False, **options)

    def get_empty_value(self) -> Any:
        return None


class NumberListField(TextField):
    def format_value(self, value: Any) -> str:
        return format_parameter_value(value, is_ratio=False)

    def parse_text(self, text: str) -> Any:
        return parse_number_list(text, is_ratio=False)


def split_pairs(text: str) -> Iterator[tuple[str, str]]:
    for line in filter(str.strip, text.split("\n")):
        key, _, entry = (part.strip() for part in line.partition("="))
        if not key or not entry:
            raise ValidationError(f"Écrivez la ligne « {line} » sous la forme nom = valeur.")
        yield key, entry


class PairsField(TextField):
    """An object of strings, edited as one `key = value` line per entry."""

    def format_entry(self, value: Any) -> str:
        return str(value)

    def parse_entry(self, text: str) -> Any:
        return text

    def format_value(self, value: Any) -> str:
        return "\n".join(f"{key} = {self.format_entry(entry)}" for key, entry in value.items())

    def parse_text(self, text: str) -> Any:
        entries = {}
        for key, entry in split_pairs(text):
            if key in entries:
                raise ValidationError(f"« {key} » figure deux fois.")
            entries[key] = self.parse_entry(entry)
        return entries

    def get_empty_value(self) -> Any:
        return {}


class GroupedPairsField(PairsField):
    """An object of string lists, edited as one `key = value` line per list entry."""

    def format_value(self, value: Any) -> str:
        return "\n".join(f"{key} = {entry}" for key, entries in value.items() for entry in entries)

    def parse_text(self, text: str) -> Any:
        groups: dict[str, list[str]] = {}
        for key, entry in split_pairs(text):
            groups.setdefault(key, []).append(entry)
        return groups


class JsonPairsField(PairsField):
    """An object of any JSON values; numbers may be typed the French way."""

    def format_entry(self, value: Any) -> str:
        return json.dumps(value, ensure_ascii=False)

    def parse_entry(self, text: str) -> Any:
        if text[0].isdigit():
            return parse_number(text)
        try:
            value = json.loads(text)
            json.dumps(value, allow_nan=False)
        except (ValueError, RecursionError) as error:
            raise ValidationError(
                f"La valeur {text} est illisible. Mettez un texte entre guillemets droits, "
                "et écrivez true ou false pour oui ou non."
            ) from error
        return value


class ObjectPresenceField(forms.BooleanField):
    """A checkbox for an optional object, whose own keys are edited by other fields."""

    def prepare_value(self, value: Any) -> bool:
        return value is True or isinstance(value, dict)

    def has_changed(self, initial: Any, data: Any) -> bool:
        return super().has_changed(self.prepare_value(initial), data)

    def clean(self, value: Any) -> Any:
        return {} if super().clean(value) else None


class IsoDateField(forms.DateField):
    def __init__(self, label: str, **options: Any) -> None:
        super().__init__(label=label, widget=forms.DateInput({"type": "date"}), **options)

    def to_python(self, value: Any) -> Any:
        parsed_date: date | None = super().to_python(value)
        return parsed_date and parsed_date.isoformat()


class OptionField(forms.ChoiceField):
    def __init__(self, label: str, labels: dict[str, str], **options: Any) -> None:
        super().__init__(label=label, choices=[EMPTY_CHOICE, *labels.items()], **options)


def list_item_choices(section: str) -> list[tuple[str, str]]:
    items = ContentItem.objects.filter(section=section, is_withdrawn=False)
    return sorted(((item.slug, str(item)) for item in items), key=lambda choice: choice[1])


class ItemField(forms.ChoiceField):
    """The id of an item of `section`."""

    def __init__(self, label: str, section: str, **options: Any) -> None:
        super().__init__(
            label=label, choices=lambda: [EMPTY_CHOICE, *list_item_choices(section)], **options
        )


class ItemListField(forms.MultipleChoiceField):
    """The ids of several items of `section`."""

    def __init__(self, label: str, section: str, **options: Any) -> None:
        super().__init__(
            label=label,
            choices=lambda: list_item_choices(section),
            widget=forms.CheckboxSelectMultiple,
            required=False,
            **options,
        )
