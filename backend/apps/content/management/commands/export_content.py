from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError

from apps.content.directory import ContentFileError, write_content_directory
from apps.content.selectors import get_active_release


class Command(BaseCommand):
    help = "Write the active release to the content directory."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--directory", type=Path, default=settings.CONTENT_DIRECTORY)

    def handle(self, *args: Any, **options: Any) -> None:
        release = get_active_release()
        if release is None:
            raise CommandError("no release is active: run import_content first")
        try:
            paths = write_content_directory(release.load_snapshot(), options["directory"])
        except ContentFileError as error:
            raise CommandError(f"nothing exported: {error}") from error
        for path in paths:
            self.stdout.write(f"{'wrote' if path.exists() else 'deleted'} {path}")
        self.stdout.write(f"Exported {release.version}. Files changed: {len(paths)}.")
