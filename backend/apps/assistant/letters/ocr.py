import logging
import os
import threading
import time
from dataclasses import dataclass
from itertools import groupby
from statistics import fmean

import pytesseract
from PIL import Image

from apps.assistant.errors import OcrUnavailableError, PhotoUnreadableError
from apps.assistant.letters.preprocessing import prepare_page

logger = logging.getLogger(__name__)

OCR_TIMEOUT_SECONDS = 20
MAX_CONCURRENT_OCR_RUNS = 2
MIN_MEAN_CONFIDENCE = 70
MIN_WORD_COUNT = 5
MIN_WORD_LENGTH = 4

# Tesseract's OpenMP threads slow it down when requests share the cores. pytesseract has no
# parameter for the environment of its subprocess.
os.environ["OMP_THREAD_LIMIT"] = "1"

ocr_semaphore = threading.BoundedSemaphore(MAX_CONCURRENT_OCR_RUNS)


@dataclass(frozen=True)
class _Word:
    text: str
    confidence: float
    line_key: tuple[int, int]


def recognize_text(photo: Image.Image) -> str:
    """Return the text of the greyscale `photo`, one printed line per line, in any orientation."""
    if not ocr_semaphore.acquire(blocking=False):
        raise OcrUnavailableError(f"{MAX_CONCURRENT_OCR_RUNS} OCR runs are already in progress")
    try:
        return _recognize_page(photo)
    finally:
        ocr_semaphore.release()


def _recognize_page(photo: Image.Image) -> str:
    expires_at = time.monotonic() + OCR_TIMEOUT_SECONDS
    page = prepare_page(photo)
    if page is None:
        raise PhotoUnreadableError("photo has no lines of text")
    # prepare_page can misjudge a short text, and Tesseract's own detection a blurred one.
    for angle in (0, 180):
        words = _run_tesseract(page.rotate(angle), max(expires_at - time.monotonic(), 0.001))
        if _is_legible(words):
            lines = groupby(words, key=lambda word: word.line_key)
            return "\n".join(" ".join(word.text for word in line) for _, line in lines)
    raise PhotoUnreadableError(f"mean OCR confidence is under {MIN_MEAN_CONFIDENCE}")


def _run_tesseract(page: Image.Image, timeout_seconds: float) -> list[_Word]:
    page.format = "BMP"  # pytesseract would otherwise spend 0.3 s on PNG compression.
    try:
        table = pytesseract.image_to_data(
            page,
            lang="fra",
            config="--psm 6 -c tessedit_do_invert=0",
            output_type=pytesseract.Output.DICT,
            timeout=timeout_seconds,
        )
    except (pytesseract.TesseractNotFoundError, RuntimeError) as error:
        # pytesseract raises RuntimeError for a timeout and for missing language data.
        logger.error("Tesseract failed: %s", error)
        raise OcrUnavailableError("Tesseract failed or timed out") from error
    rows = zip(table["text"], table["conf"], table["par_num"], table["line_num"], strict=False)
    return [
        _Word(text, confidence, (paragraph_number, line_number))
        for text, confidence, paragraph_number, line_number in rows
        if text.strip()
    ]


def _is_legible(words: list[_Word]) -> bool:
    confidences = [word.confidence for word in words if len(word.text) >= MIN_WORD_LENGTH]
    return len(confidences) >= MIN_WORD_COUNT and fmean(confidences) >= MIN_MEAN_CONFIDENCE
