"""A release as plain JSON. The app's zod schemas define the shape of each item."""

import gzip
import hashlib
import json
from typing import Any

from django.db import models

JsonObject = dict[str, Any]
ItemKey = tuple[str, str]
"""A section name and an item id."""


class Section(models.TextChoices):
    PARAMETERS = "parameters", "Barème"
    RULE_GROUPS = "ruleGroups", "Règles partagées"
    BENEFITS = "benefits", "Aide"
    SHEETS = "sheets", "Fiche"
    DAILY_QUESTIONS = "dailyQuestions", "Question du jour"
    FORMS = "forms", "Formulaire"
    SEARCH_LISTS = "searchLists", "Liste de recherche"


RULESET_SECTIONS = (Section.PARAMETERS, Section.RULE_GROUPS, Section.BENEFITS)


def encode_json(value: object) -> bytes:
    return json.dumps(value, ensure_ascii=False, separators=(",", ":"), allow_nan=False).encode()


def compute_json_digest(value: object) -> str:
    return hashlib.sha256(json.dumps(value, sort_keys=True).encode()).hexdigest()


def compress_snapshot(snapshot: JsonObject) -> bytes:
    return gzip.compress(encode_json(snapshot))


def decompress_snapshot(compressed_body: bytes) -> JsonObject:
    snapshot: JsonObject = json.loads(gzip.decompress(compressed_body))
    return snapshot


def get_header(snapshot: JsonObject) -> JsonObject:
    """Return the keys of `snapshot` that are not sections: the content of release.json."""
    return {key: value for key, value in snapshot.items() if key not in Section.values}


def index_items(snapshot: JsonObject) -> dict[ItemKey, JsonObject]:
    return {
        (section, slug): data
        for section in Section.values
        for slug, data in snapshot[section].items()
    }


def apply_changes(snapshot: JsonObject, changes: dict[ItemKey, JsonObject | None]) -> JsonObject:
    """Return a copy of `snapshot` with `changes` applied; a value of None removes the item."""
    sections: JsonObject = {section: {} for section in Section.values}
    for (section, slug), data in sorted((index_items(snapshot) | changes).items()):
        if data is not None:
            sections[section][slug] = data
    return get_header(snapshot) | sections


def has_same_ruleset(first: JsonObject, second: JsonObject) -> bool:
    return all(first[section] == second[section] for section in RULESET_SECTIONS)
