import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from apps.assistant.errors import OcrUnavailableError
from apps.assistant.evaluation import build_directory_index, format_rate
from apps.assistant.letters.analysis import SCAM_SHEET_ID, LetterDetails, analyze_letter
from apps.assistant.letters.ocr import recognize_text
from apps.assistant.letters.photo import decode_photo
from apps.assistant.retrieval.index import SheetIndex
from apps.assistant.retrieval.ranking import Outcome
from apps.assistant.serializers import LetterSerializer
from apps.content.directory import ContentFileError, read_json_object
from apps.core.errors import ApiError

LABELS_FILE_NAME = "expected.json"
# decode_photo refuses every format but JPEG, so that such a file is reported and not skipped.
IMAGE_SUFFIXES = {".jpg", ".jpeg", ".png", ".heic", ".webp"}
DETAIL_KEYS = ("sender", "amount", "deadline")


class Command(BaseCommand):
    help = f"Read each JPEG of a directory, and score the results against its {LABELS_FILE_NAME}."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path)

    def handle(self, *args: Any, directory: Path, **options: Any) -> None:
        paths = sorted(
            path for path in directory.glob("*") if path.suffix.lower() in IMAGE_SUFFIXES
        )
        if not paths:
            raise CommandError(f"{directory} is not a directory with .jpg files")
        labels = _read_labels(directory / LABELS_FILE_NAME)

        index = build_directory_index()
        scores = []
        for path in paths:
            sheet_ids, letter = self._read_letter(index, path)
            result = {"file": path.name, "slugs": sheet_ids, **LetterSerializer(letter).data}
            self.stdout.write(json.dumps(result, ensure_ascii=False))
            if path.name in labels:
                scores.append(_matches_label(result, labels[path.name]))
        if scores:
            self.stderr.write(format_rate("every field right", scores), style_func=str)

    def _read_letter(self, index: SheetIndex, path: Path) -> tuple[tuple[str, ...], LetterDetails]:
        try:
            with path.open("rb") as photo_file:
                text = recognize_text(decode_photo(photo_file, path.stat().st_size))
        except OcrUnavailableError as error:
            raise CommandError(f"{error}: install Tesseract and its French data") from error
        except (ApiError, OSError) as error:
            self.stderr.write(f"{path.name}: {error}")
            return (), LetterDetails()
        query, letter = analyze_letter(index, text, "", timezone.localdate())
        is_refused = query.ranking.outcome is Outcome.NO_SHEET
        return () if is_refused else query.ranking.best_sheet_ids, letter


def _read_labels(path: Path) -> dict[str, Any]:
    try:
        labels = read_json_object(path) if path.exists() else {}
    except ContentFileError as error:
        raise CommandError(str(error)) from error
    for file_name, label in labels.items():
        if not isinstance(label, dict) or not isinstance(label.get("acceptableSlugs"), list):
            raise CommandError(f'{path}, {file_name}: expected an "acceptableSlugs" list')
    return labels


def _matches_label(result: dict[str, Any], label: dict[str, Any]) -> bool:
    acceptable_ids, sheet_ids = label["acceptableSlugs"], result["slugs"]
    return (
        (sheet_ids[0] in acceptable_ids if sheet_ids else not acceptable_ids)
        and result["isSuspectedScam"] == (SCAM_SHEET_ID in acceptable_ids)
        and all(result[key] == label.get(key) for key in DETAIL_KEYS)
    )
