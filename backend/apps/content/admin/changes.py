"""What differs between two values of an item, in the words of its editing pages."""

import json
import re
from dataclasses import dataclass
from difflib import SequenceMatcher

from apps.content.admin.forms.base import get_key_path
from apps.content.admin.forms.benefits import RuleForm
from apps.content.admin.pages import PAGES
from apps.content.models import get_item_title
from apps.content.snapshots import ItemKey, JsonObject, Section, index_items

CONTEXT_LINE_COUNT = 1
MAX_HIGHLIGHTED_WORD_COUNT = 2000
UNEDITED_KEY_LABELS = {
    "reviewedAt": "Vérifiée le",
    "sha256": "Empreinte du fichier PDF",
    "minEngineVersion": "Version minimale de l’application",
}

Segment = tuple[str, bool]
"""A run of text, and whether it differs from the other side."""


@dataclass(frozen=True)
class FieldChange:
    label: str
    before: list[Segment]
    after: list[Segment]


@dataclass(frozen=True)
class ItemChange:
    section: Section
    slug: str
    title: str
    is_added: bool
    is_removed: bool
    fields: list[FieldChange]


def describe_item(section: str, data: JsonObject) -> dict[str, str]:
    """Return every part of `data` as French text, by label."""
    texts: dict[str, str] = {}
    described_keys = {"rules"}
    for page in PAGES[section]:
        form = page.form_class(source=data)
        texts |= form.describe_source()
        texts |= {row_list.title: row_list.describe_rows(form) for row_list in page.row_lists}
        described_keys |= {get_key_path(name)[0] for name in form.fields}
        described_keys |= {row_list.key for row_list in page.row_lists}
    for name, rule in data.get("rules", {}).items():
        parts = RuleForm(source=rule).describe_source()
        rule_label = f"Règle « {rule['label']} » ({name})"
        texts[rule_label] = "\n".join(f"{label} : {text}" for label, text in parts.items())
    for key, value in data.items():
        if key not in described_keys and value is not None:
            text = value if isinstance(value, str) else json.dumps(value, ensure_ascii=False)
            texts[UNEDITED_KEY_LABELS.get(key, key)] = text
    return texts


def highlight_words(before: str, after: str) -> tuple[list[Segment], list[Segment]]:
    before_words, after_words = (re.findall(r"\s*\S+", text) for text in (before, after))
    if len(before_words) + len(after_words) > MAX_HIGHLIGHTED_WORD_COUNT:
        return [(before, True)], [(after, True)]
    opcodes = SequenceMatcher(a=before_words, b=after_words, autojunk=False).get_opcodes()
    return (
        [("".join(before_words[start:end]), tag != "equal") for tag, start, end, _, _ in opcodes],
        [("".join(after_words[start:end]), tag != "equal") for tag, _, _, start, end in opcodes],
    )


def compare_texts(label: str, before: str, after: str) -> list[FieldChange]:
    """Return one change per group of differing lines."""
    before_lines, after_lines = before.splitlines(), after.splitlines()
    matcher = SequenceMatcher(a=before_lines, b=after_lines, autojunk=False)
    return [
        FieldChange(
            label,
            *highlight_words(
                "\n".join(before_lines[group[0][1] : group[-1][2]]),
                "\n".join(after_lines[group[0][3] : group[-1][4]]),
            ),
        )
        for group in matcher.get_grouped_opcodes(CONTEXT_LINE_COUNT)
    ]


def compare_item(key: ItemKey, before: JsonObject | None, after: JsonObject | None) -> ItemChange:
    section, slug = key
    fields = []
    if after is not None:
        before_texts = describe_item(section, before or {})
        after_texts = describe_item(section, after)
        fields = [
            change
            for label in after_texts | before_texts
            for change in compare_texts(
                label, before_texts.get(label, ""), after_texts.get(label, "")
            )
        ]
    return ItemChange(
        section=Section(section),
        slug=slug,
        title=get_item_title(after or before or {}) or slug,
        is_added=before is None,
        is_removed=after is None,
        fields=fields,
    )


def compare_snapshots(before: JsonObject, after: JsonObject) -> list[ItemChange]:
    before_values, after_values = index_items(before), index_items(after)
    return [
        compare_item(key, before_values.get(key), after_values.get(key))
        for key in after_values | before_values
        if before_values.get(key) != after_values.get(key)
    ]
