"""Numbers as French editors read and type them."""

import re
from decimal import Decimal

from django.core.exceptions import ValidationError

ParameterValue = float | list[float] | list[list[float]]

NUMBER_PATTERN = re.compile(
    r"(?P<number>-?(?:\d{1,3}(?: \d{3}){1,4}|\d{1,15})(?:[.,]\d{1,20})?) ?(?:€|euros?)?"
)
AMBIGUOUS_PATTERN = re.compile(r"-?[1-9]\d{0,2}\.\d{3}")
CELL_SEPARATOR = ";"


def format_number(value: float, *, is_ratio: bool = False) -> str:
    number = Decimal(str(value)).scaleb(2 if is_ratio else 0).normalize()
    text = f"{number:,f}".replace(",", "\u00a0").replace(".", ",")
    return f"{text}\u00a0%" if is_ratio else text


def format_euros(amount: float) -> str:
    return re.sub(r"(,\d)$", r"\g<1>0", format_number(amount)) + " €"


def parse_number(text: str, *, is_ratio: bool = False) -> float:
    """Read `1 250,50 €`. A ratio needs its `%` sign, since `0,5` could mean 0.5 % or 50 %."""
    spelling = " ".join(text.lower().split())
    if is_ratio and not spelling.endswith("%"):
        raise ValidationError(f"Écrivez « {spelling} » en pourcentage, par exemple 10,5 %.")
    match = NUMBER_PATTERN.fullmatch(spelling.removesuffix("%") if is_ratio else spelling)
    if match is None:
        raise ValidationError(f"« {spelling} » n’est pas un nombre. Écrivez par exemple 651,69.")
    if AMBIGUOUS_PATTERN.fullmatch(match["number"]):
        raise ValidationError(
            f"« {spelling} » est ambigu. Utilisez une virgule pour les décimales, sans point."
        )
    number = Decimal(match["number"].replace(" ", "").replace(",", "."))
    number = number.scaleb(-2 if is_ratio else 0)
    return int(number) if number == number.to_integral_value() else float(number)


def format_parameter_value(value: ParameterValue, *, is_ratio: bool) -> str:
    """Write a list on one line and a table on one line per row."""
    if not isinstance(value, list):
        return format_number(value, is_ratio=is_ratio)
    rows = [format_parameter_value(entry, is_ratio=is_ratio) for entry in value]
    if any(isinstance(entry, list) for entry in value):
        return "\n".join(rows)
    return f" {CELL_SEPARATOR} ".join(rows) + (f" {CELL_SEPARATOR}" if len(rows) == 1 else "")


def parse_number_list(text: str, *, is_ratio: bool) -> list[float]:
    cells = text.strip().removesuffix(CELL_SEPARATOR).split(CELL_SEPARATOR)
    return [parse_number(cell, is_ratio=is_ratio) for cell in cells]


def parse_parameter_value(text: str, *, is_ratio: bool) -> ParameterValue:
    rows = [
        parse_number_list(line, is_ratio=is_ratio) for line in text.splitlines() if line.strip()
    ]
    if len(rows) > 1:
        return rows
    return rows[0] if CELL_SEPARATOR in text else rows[0][0]
