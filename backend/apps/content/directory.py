"""Reads and writes the content directory: release.json and one JSON file per item."""

import json
from pathlib import Path

from apps.content.snapshots import JsonObject, Section, get_header

HEADER_FILE_NAME = "release.json"
SECTION_DIRECTORIES = {
    Section.PARAMETERS.value: "parameters",
    Section.RULE_GROUPS.value: "rules",
    Section.BENEFITS.value: "benefits",
    Section.SHEETS.value: "sheets",
    Section.DAILY_QUESTIONS.value: "daily_questions",
    Section.FORMS.value: "forms",
    Section.SEARCH_LISTS.value: "search",
}


class ContentFileError(Exception):
    """A file of the content directory is missing or is not a JSON object."""


def read_json_object(path: Path) -> JsonObject:
    try:
        value = json.loads(path.read_bytes())
    except (OSError, ValueError) as error:
        raise ContentFileError(f"{path} is not readable as JSON: {error}") from error
    if not isinstance(value, dict):
        raise ContentFileError(f"{path} holds a {type(value).__name__}, expected a JSON object")
    return value


def read_content_directory(directory: Path) -> JsonObject:
    """Assemble the files of `directory` into a release, without validating it."""
    return read_json_object(directory / HEADER_FILE_NAME) | {
        section: {
            path.stem: read_json_object(path) for path in sorted((directory / name).glob("*.json"))
        }
        for section, name in SECTION_DIRECTORIES.items()
    }


def write_content_directory(snapshot: JsonObject, directory: Path) -> list[Path]:
    """Make `directory` hold `snapshot`, and return the files written or deleted.

    A file whose value is unchanged keeps its formatting.
    """
    values_by_path = {directory / HEADER_FILE_NAME: get_header(snapshot)} | {
        directory / name / f"{slug}.json": data
        for section, name in SECTION_DIRECTORIES.items()
        for slug, data in snapshot[section].items()
    }
    outdated_paths = [
        path
        for path, value in values_by_path.items()
        if not path.exists() or read_json_object(path) != value
    ]
    obsolete_paths = [
        path
        for name in SECTION_DIRECTORIES.values()
        for path in (directory / name).glob("*.json")
        if path not in values_by_path
    ]
    for path in outdated_paths:
        path.parent.mkdir(parents=True, exist_ok=True)
        text = json.dumps(values_by_path[path], ensure_ascii=False, indent=2)
        path.write_text(f"{text}\n", encoding="utf-8")
    for path in obsolete_paths:
        path.unlink()
    return sorted(outdated_paths + obsolete_paths)
