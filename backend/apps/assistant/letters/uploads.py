from io import BytesIO
from typing import Any
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import storages
from django.core.files.uploadedfile import UploadedFile
from PIL import Image

from apps.assistant.letters.ocr import recognize_text
from apps.assistant.letters.photo import decode_photo

STORED_JPEG_QUALITY = 95


def read_uploaded_photo(upload: "UploadedFile[Any]") -> str:
    """Return the text of `upload`. A copy without metadata is stored only during the OCR."""
    encoded_copy = BytesIO()
    decode_photo(upload, upload.size or 0).save(encoded_copy, "JPEG", quality=STORED_JPEG_QUALITY)

    storage = storages["photos"]
    name = storage.save(f"{uuid4().hex}.jpg", ContentFile(encoded_copy.getvalue()))
    try:
        with storage.open(name) as stored_copy, Image.open(stored_copy) as photo:
            return recognize_text(photo)
    finally:
        storage.delete(name)
