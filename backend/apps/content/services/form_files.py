import hashlib
import re
from dataclasses import dataclass
from io import BytesIO
from typing import IO
from urllib.request import urlopen

from django.core.files.base import ContentFile
from pypdf import PdfReader

from apps.accounts.models import User
from apps.content.exceptions import (
    FormFileTooLargeError,
    InvalidFormFileError,
    MissingFormFieldsError,
)
from apps.content.models import ContentItem, FormFile
from apps.content.services.items import save_draft
from apps.content.snapshots import JsonObject

MAX_FORM_FILE_BYTES = 15 * 1024 * 1024
DOWNLOAD_TIMEOUT_SECONDS = 30
CERFA_NUMBER_PATTERN = re.compile(r"(?<!\d)\d{5}(?!\d)")


@dataclass(frozen=True)
class PdfDocument:
    content: bytes
    sha256: str
    field_names: list[str]
    page_count: int


def read_pdf(stream: IO[bytes]) -> PdfDocument:
    content = stream.read(MAX_FORM_FILE_BYTES + 1)
    if len(content) > MAX_FORM_FILE_BYTES:
        raise FormFileTooLargeError(f"the file exceeds {MAX_FORM_FILE_BYTES} bytes")
    try:
        reader = PdfReader(BytesIO(content))
        node_names, page_count = set(reader.get_fields() or {}), len(reader.pages)
    except Exception as error:  # pypdf also raises built-in errors on a damaged file.
        raise InvalidFormFileError(f"the file is not a readable PDF: {error}") from error
    if reader.is_encrypted:
        raise InvalidFormFileError("the PDF is encrypted, so the app cannot fill it")
    # Only the leaves of the field tree can be filled.
    field_names = sorted(node_names - {name.rpartition(".")[0] for name in node_names})
    return PdfDocument(content, hashlib.sha256(content).hexdigest(), field_names, page_count)


def download_pdf(url: str) -> PdfDocument:
    """`url` comes from a published template, so the validator has checked its domain."""
    with urlopen(url, timeout=DOWNLOAD_TIMEOUT_SECONDS) as response:
        return read_pdf(response)


def match_template(templates: dict[str, JsonObject], file_name: str, sha256: str) -> str | None:
    """Return the slug of the template with this hash, else with a Cerfa number in `file_name`."""
    slugs_by_hash = {template["sha256"]: slug for slug, template in templates.items()}
    slugs_by_number = {
        number: slug
        for slug, template in templates.items()
        for number in CERFA_NUMBER_PATTERN.findall(template["cerfaNumber"])
    }
    numbers = [name for name in CERFA_NUMBER_PATTERN.findall(file_name) if name in slugs_by_number]
    return slugs_by_hash.get(sha256) or (slugs_by_number[numbers[0]] if numbers else None)


def store_form_file(*, template_slug: str, document: PdfDocument) -> FormFile:
    """Store the file once. It is held back unless the published template pins its hash."""
    form_file, _ = FormFile.objects.get_or_create(
        template_slug=template_slug,
        sha256=document.sha256,
        defaults={"field_names": document.field_names, "page_count": document.page_count},
    )
    if not form_file.file.name or not form_file.file.storage.exists(form_file.file.name):
        form_file.file.save(f"{document.sha256}.pdf", ContentFile(document.content))
    return form_file


def pin_form_file(*, item: ContentItem, revision: int, form_file: FormFile, editor: User) -> None:
    """Draft the template with the hash of `form_file`, provided that its mapped fields exist."""
    if missing_names := form_file.find_missing_field_names(item.data):
        raise MissingFormFieldsError(missing_names)
    data = item.data | {"sha256": form_file.sha256}
    save_draft(item_id=item.pk, revision=revision, data=data, editor=editor)
