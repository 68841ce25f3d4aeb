"""Turns a greyscale photo into dark, level text lines on a white background."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter, ImageOps
from scipy import ndimage

OCR_LONG_SIDE_PIXELS = 2000
MAX_STROKE_WIDTH_PIXELS = 21
WORD_LENGTH_RANGE_PIXELS = range(6, 250)
DENOISE_RADIUS_PIXELS = 0.8
BACKGROUND_FLOOR_RATIO = 0.5
STROKE_PERCENTILE = 99.9
INK_RATIO = 0.4
MIN_INK_DARKNESS = 0.08
INK_MARGIN_PIXELS = 14
MIN_INK_PIXEL_COUNT = 500
MAX_INK_SAMPLE_SIZE = 40_000
MIN_LINE_SHARPNESS_RATIO = 2.5
ORIENTATION_STRIP_COUNT = 8
SKEW_ANGLES_DEGREES = np.arange(-15, 15.01, 0.25)


def prepare_page(photo: Image.Image) -> Image.Image | None:
    """Return the text area, most often upright, or None when `photo` has no text lines."""
    page = ImageOps.contain(photo, (OCR_LONG_SIDE_PIXELS, OCR_LONG_SIDE_PIXELS))
    if _has_light_text(page):
        page = ImageOps.invert(page)
    darkness = _measure_darkness(page.filter(ImageFilter.GaussianBlur(DENOISE_RADIUS_PIXELS)))
    ink = _find_ink(darkness)
    angle = _find_line_angle(ink)
    if angle is None:
        return None

    # Tesseract reads any texture as words, so everything away from the ink becomes white.
    is_near_ink = ndimage.maximum_filter(ink, size=2 * INK_MARGIN_PIXELS + 1)
    strokes = Image.fromarray((255 * darkness * is_near_ink).astype(np.uint8))
    strokes = strokes.filter(ImageFilter.UnsharpMask(radius=2, percent=200, threshold=0))
    level = strokes.rotate(angle, Image.Resampling.BICUBIC, expand=True)
    text_area = ImageOps.expand(level.crop(level.getbbox()), MAX_STROKE_WIDTH_PIXELS)
    return ImageOps.invert(text_area.rotate(180) if _is_upside_down(text_area) else text_area)


def _is_upside_down(strokes: Image.Image) -> bool:
    """Ink ends more abruptly at a line's baseline than it starts at the top of its letters."""
    strips = np.array_split(np.asarray(strokes, np.float32), ORIENTATION_STRIP_COUNT, axis=1)
    profiles = np.stack([strip.sum(axis=1) for strip in strips], axis=1)
    return bool(np.sum((profiles[3:] - profiles[:-3]) ** 3) > 0)


def _has_light_text(page: Image.Image) -> bool:
    """Detect a dark-mode screen: its strokes are brighter than the local median."""
    reduced = page.reduce(5)
    background = reduced.filter(ImageFilter.MedianFilter(5))
    contrast = np.asarray(reduced, np.float32) - np.asarray(background, np.float32)
    return bool(np.mean(contrast * np.square(contrast)) > 0)


def _measure_darkness(page: Image.Image) -> NDArray[np.float32]:
    """Return each pixel's darkness relative to its background, from 0 to 1: shadows cancel out."""
    pixels = np.asarray(page)
    background = ndimage.grey_closing(pixels, size=MAX_STROKE_WIDTH_PIXELS).astype(np.float32)
    # The floor keeps the division from amplifying sensor noise on a dark table.
    floor = max(BACKGROUND_FLOOR_RATIO * float(background.mean()), 1)
    darkness: NDArray[np.float32] = (background - pixels) / np.maximum(background, floor)
    # The median is the darkness that noise and screen moiré give to blank paper.
    darkness -= np.median(darkness[::4, ::4])
    return darkness.clip(min=0)


def _find_ink(darkness: NDArray[np.float32]) -> NDArray[np.bool_]:
    """Return the pixels of characters: dark strokes, without specks, rules and page edges."""
    stroke_darkness = float(np.percentile(darkness[::2, ::2], STROKE_PERCENTILE))
    labels, _ = ndimage.label(darkness > max(INK_RATIO * stroke_darkness, MIN_INK_DARKNESS))
    is_character = [
        max(rows.stop - rows.start, columns.stop - columns.start) in WORD_LENGTH_RANGE_PIXELS
        for rows, columns in ndimage.find_objects(labels)
    ]
    ink: NDArray[np.bool_] = np.array([False, *is_character])[labels]
    return ink


def _find_line_angle(ink: NDArray[np.bool_]) -> float | None:
    """Return the counter-clockwise rotation in degrees that gives the sharpest row profile.

    None means that `ink` forms no lines. Tesseract would spend many seconds on such a texture.
    """
    rows, columns = np.nonzero(ink)
    if rows.size < MIN_INK_PIXEL_COUNT:
        return None
    sample = np.random.default_rng(0).permutation(rows.size)[:MAX_INK_SAMPLE_SIZE]
    rows, columns = rows[sample], columns[sample]

    def measure_sharpness(angle: float) -> float:
        radians = np.radians(angle)
        offsets = rows * np.cos(radians) - columns * np.sin(radians)
        profile = np.bincount(((offsets - offsets.min()) / 4).astype(int))
        return float(np.sum(np.square(profile[2:] - profile[:-2])))

    angles = [*SKEW_ANGLES_DEGREES, *(SKEW_ANGLES_DEGREES + 90)]
    sharpness = np.array([measure_sharpness(angle) for angle in angles])
    has_lines = sharpness.max() >= MIN_LINE_SHARPNESS_RATIO * np.median(sharpness)
    return float(angles[sharpness.argmax()]) if has_lines else None
