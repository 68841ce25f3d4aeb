import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from apps.assistant.evaluation import build_directory_index, score_rankings


class Command(BaseCommand):
    help = "Rank the sheets for each {question, acceptableSlugs?} line of a JSON Lines file."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        cases = read_question_cases(file)
        index = build_directory_index()
        labelled_rankings = []
        for case in cases:
            ranking = index.rank_question(case["question"])
            result = {
                "question": case["question"],
                "outcome": ranking.outcome,
                "slugs": ranking.best_sheet_ids,
            }
            self.stdout.write(json.dumps(result, ensure_ascii=False))
            if "acceptableSlugs" in case:
                labelled_rankings.append((ranking, case["acceptableSlugs"]))
        if labelled_rankings:
            self.stderr.write(score_rankings(labelled_rankings), style_func=str)


def read_question_cases(path: Path) -> list[dict[str, Any]]:
    try:
        lines = path.read_text(encoding="utf-8-sig").split("\n")
    except OSError as error:
        raise CommandError(f"{path} cannot be opened: {error.strerror}") from error
    except UnicodeDecodeError as error:
        raise CommandError(f"{path} is not readable as UTF-8 text: {error}") from error

    cases = []
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            case = json.loads(line)
        except ValueError as error:
            raise CommandError(f"{path}, line {line_number}: invalid JSON: {error}") from error
        if not isinstance(case, dict) or not isinstance(case.get("question"), str):
            raise CommandError(f'{path}, line {line_number}: expected a "question" string')
        if not isinstance(case.get("acceptableSlugs") or [], list):
            raise CommandError(f'{path}, line {line_number}: "acceptableSlugs" must be a list')
        cases.append(case)
    if not cases:
        raise CommandError(f"{path} contains no question")
    return cases
