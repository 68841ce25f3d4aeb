"""A rule's formula as an indented outline with French headings, and back."""

import re
from collections import deque
from collections.abc import Iterator
from dataclasses import dataclass

from django.core.exceptions import ValidationError

from apps.content.snapshots import JsonObject

Formula = str | JsonObject

HEADINGS = {
    "all": "Toutes ces conditions",
    "any": "Une de ces conditions",
    "when": "Si",
    "then": "Alors",
    "otherwise": "Sinon",
    "value": "Valeur",
    "ifUnknown": "Si inconnu",
    "unavailable": "Cas non calculé",
    "undecided": "Décidé par l’organisme",
}
MESSAGE_KEYS = ("unavailable", "undecided")
"""These headings are followed by a French sentence, not by an expression."""
KEYS_BY_HEADING = {heading.lower(): key for key, heading in HEADINGS.items()}
INDENT = "    "
MAX_DEPTH = 20

TOKEN_PATTERN = re.compile(r"""('[^']*'|"[^"]*"|\w+(?:\.\d+)?|[<>=!]=|&&|\|\||\S)""")
TOKEN_TRANSLATIONS = {
    "<=": "≤",
    ">=": "≥",
    "==": "=",
    "!=": "≠",
    "*": "×",
    "/": "÷",
    ",": " ;",
    "!": "non ",
    "&&": "et",
    "||": "ou",
    "in": "parmi",
    "true": "oui",
    "false": "non",
    "min": "le plus petit de ",
    "max": "le plus grand de ",
    "count": "nombre de ",
    "floor": "arrondi inférieur de ",
    "round": "arrondi de ",
    "ceil_to_multiple": "arrondi au multiple supérieur ",
    "filter": "tels que ",
    "exists": "au moins un tel que ",
}


@dataclass(frozen=True)
class OutlineLine:
    depth: int
    key: str | None
    expression: str

    @property
    def heading(self) -> str:
        return f"{HEADINGS[self.key]} :" if self.key else ""


def build_branch(key: str, formula: Formula, depth: int) -> Iterator[OutlineLine]:
    if isinstance(formula, str):
        yield OutlineLine(depth, key, " ".join(formula.splitlines()))
    else:
        yield OutlineLine(depth, key, "")
        yield from build_outline(formula, depth + 1)


def build_outline(formula: Formula, depth: int = 0) -> Iterator[OutlineLine]:
    if isinstance(formula, str):
        yield OutlineLine(depth, None, " ".join(formula.splitlines()))
    elif "cases" in formula:
        for case in formula["cases"]:
            yield from build_branch("when", case["when"], depth)
            yield from build_branch("then", case["then"], depth)
        yield from build_branch("otherwise", formula["otherwise"], depth)
    elif "ifUnknown" in formula:
        yield from build_branch("value", formula["value"], depth)
        yield from build_branch("ifUnknown", formula["ifUnknown"], depth)
    elif (key := next(iter(formula))) in MESSAGE_KEYS:
        yield OutlineLine(depth, key, formula[key])
    else:
        yield OutlineLine(depth, key, "")
        for part in formula[key]:
            yield from build_outline(part, depth + 1)


def format_formula(formula: Formula) -> str:
    return "\n".join(
        INDENT * line.depth + f"{line.heading} {line.expression}".strip()
        for line in build_outline(formula)
    )


def read_line(text: str) -> OutlineLine:
    indentation = len(text.expandtabs(len(INDENT))) - len(text.lstrip().expandtabs(len(INDENT)))
    heading, separator, rest = text.partition(":")
    key = (
        KEYS_BY_HEADING.get(" ".join(heading.lower().replace("'", "’").split()))
        if separator
        else None
    )
    return OutlineLine(indentation, key, (rest if key else text).strip())


def consume_parts(lines: deque[OutlineLine], parent: OutlineLine) -> list[Formula]:
    """Consume what follows the heading `parent`: its own line, then the lines indented under it."""
    parts: list[Formula] = [parent.expression] if parent.expression else []
    while lines and lines[0].depth > parent.depth:
        parts.append(consume_formula(lines))
    if not parts:
        raise ValidationError(f"Il manque un calcul après « {parent.heading} ».")
    return parts


def consume_branch(lines: deque[OutlineLine], key: str) -> Formula:
    if not lines or lines[0].key != key:
        raise ValidationError(f"Il manque une ligne « {HEADINGS[key]} : ».")
    parts = consume_parts(lines, lines.popleft())
    if len(parts) > 1:
        raise ValidationError(f"« {HEADINGS[key]} : » doit être suivi d’un seul calcul.")
    return parts[0]


def consume_formula(lines: deque[OutlineLine]) -> Formula:
    key = lines[0].key
    if key is None:
        return lines.popleft().expression
    if key in MESSAGE_KEYS:
        return {key: lines.popleft().expression}
    if key in ("all", "any"):
        return {key: consume_parts(lines, lines.popleft())}
    if key in ("value", "ifUnknown"):
        return {
            "value": consume_branch(lines, "value"),
            "ifUnknown": consume_branch(lines, "ifUnknown"),
        }
    cases: list[JsonObject] = []
    while not cases or (lines and lines[0].key == "when"):
        cases.append({"when": consume_branch(lines, "when"), "then": consume_branch(lines, "then")})
    return {"cases": cases, "otherwise": consume_branch(lines, "otherwise")}


def parse_formula(text: str) -> Formula:
    lines = deque(read_line(line) for line in text.splitlines() if line.strip())
    if len({line.depth for line in lines}) > MAX_DEPTH:
        raise ValidationError(f"Une formule a au plus {MAX_DEPTH} niveaux. Créez une autre règle.")
    formula = consume_formula(lines)
    if lines:
        raise ValidationError(
            f"La ligne « {lines[0].expression or lines[0].heading} » est en trop. "
            "Écrivez un calcul sur une seule ligne, décalée sous son titre."
        )
    return formula


def translate_token(token: str) -> str:
    if re.fullmatch(r"\d+\.\d+", token):
        return token.removesuffix(".0").replace(".", ",")
    return TOKEN_TRANSLATIONS.get(token, token)


def label_line(line: OutlineLine, labels: dict[str, str]) -> list[tuple[str, str | None]]:
    """Split `line` for display into (text, name) pairs; name is None outside a label."""
    if line.key in MESSAGE_KEYS:
        return [(line.expression, None)]
    return [
        (labels[token], token) if token in labels else (translate_token(token), None)
        for token in TOKEN_PATTERN.split(line.expression)
        if token
    ]
