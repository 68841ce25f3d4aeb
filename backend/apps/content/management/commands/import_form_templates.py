from argparse import ArgumentParser
from http.client import HTTPException
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from apps.content.exceptions import ContentError
from apps.content.selectors import get_active_release
from apps.content.services.form_files import (
    PdfDocument,
    download_pdf,
    match_template,
    read_pdf,
    store_form_file,
)
from apps.content.snapshots import JsonObject, Section


class Command(BaseCommand):
    help = "Store the blank PDF of each published form template and check its SHA-256."

    def add_arguments(self, parser: ArgumentParser) -> None:
        source = parser.add_mutually_exclusive_group(required=True)
        source.add_argument(
            "--directory",
            type=Path,
            help="Read PDFs, matched by SHA-256 or by the Cerfa number in the file name.",
        )
        source.add_argument("--download", action="store_true", help="Fetch each official URL.")

    def handle(self, *args: Any, **options: Any) -> None:
        release = get_active_release()
        if release is None:
            raise CommandError("no release is active: run import_content first")
        templates = release.load_snapshot()[Section.FORMS]

        if options["download"]:
            failures = self.download_files(templates)
        else:
            failures = self.read_files(templates, options["directory"])
        if failures:
            raise CommandError("\n".join(["some files were not imported:", *failures]))

    def download_files(self, templates: dict[str, JsonObject]) -> list[str]:
        failures = []
        for slug, template in templates.items():
            try:
                self.store_file(slug, template, download_pdf(template["officialUrl"]))
            except (ContentError, OSError, HTTPException) as error:
                failures.append(f"{template['officialUrl']}: {error}")
        return failures

    def read_files(self, templates: dict[str, JsonObject], directory: Path) -> list[str]:
        if not directory.is_dir():
            raise CommandError(f"--directory {directory} is not a directory")
        failures = []
        for path in sorted(path for path in directory.iterdir() if path.suffix.lower() == ".pdf"):
            try:
                with path.open("rb") as stream:
                    document = read_pdf(stream)
            except (ContentError, OSError) as error:
                failures.append(f"{path}: {error}")
                continue
            if slug := match_template(templates, path.name, document.sha256):
                self.store_file(slug, templates[slug], document)
            else:
                self.stdout.write(f"{path.name}: skipped, it matches no template")
        return failures

    def store_file(self, slug: str, template: JsonObject, document: PdfDocument) -> None:
        store_form_file(template_slug=slug, document=document)
        if document.sha256 == template["sha256"]:
            self.stdout.write(f"{slug}: imported")
        else:
            self.stdout.write(
                f"{slug}: held back until an editor pins it; its SHA-256 is {document.sha256}, "
                f"expected {template['sha256']}"
            )
