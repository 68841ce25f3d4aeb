import json
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError

from apps.content.content_tool import ContentToolError
from apps.content.directory import ContentFileError, read_content_directory
from apps.content.exceptions import InvalidReleaseError
from apps.content.models import ContentRelease
from apps.content.services.imports import ImportPlan, import_snapshot, plan_import


class Command(BaseCommand):
    help = "Validate the content directory and publish what changed in it."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--directory", type=Path, default=settings.CONTENT_DIRECTORY)
        parser.add_argument(
            "--if-empty", action="store_true", help="Do nothing if a release already exists."
        )
        parser.add_argument(
            "--overwrite",
            action="store_true",
            help="Make every item equal to its file, discarding the editors' changes and drafts.",
        )
        parser.add_argument("--dry-run", action="store_true", help="Only list the changes.")

    def handle(self, *args: Any, **options: Any) -> None:
        has_release = ContentRelease.objects.exists()
        if has_release and options["if_empty"]:
            self.stdout.write("A release already exists: nothing imported.")
            return

        try:
            snapshot = read_content_directory(options["directory"])
            plan = plan_import(snapshot=snapshot, overwrite=options["overwrite"])
            if has_release:
                self.write_plan(plan)
            self.stdout.write(f"Items to import: {len(plan.changes)}.")
            if options["dry_run"]:
                return
            release = import_snapshot(snapshot=snapshot, overwrite=options["overwrite"])
        except InvalidReleaseError as error:
            lines = "\n".join(json.dumps(entry, ensure_ascii=False) for entry in error.errors)
            raise CommandError(f"nothing imported: {error}\n{lines}") from error
        except (ContentFileError, ContentToolError) as error:
            raise CommandError(f"nothing imported: {error}") from error
        self.stdout.write(f"Published {release.version}." if release else "Nothing to publish.")

    def write_plan(self, plan: ImportPlan) -> None:
        for (section, slug), value in plan.changes.items():
            self.stdout.write(f"{'remove' if value is None else 'update'} {section}/{slug}")
        for section, slug in plan.conflicts:
            self.stdout.write(
                f"keep {section}/{slug}: an editor changed it (--overwrite takes the file)"
            )
