from typing import IO

from PIL import Image, ImageOps

from apps.assistant.errors import PhotoNotJpegError, PhotoTooLargeError, PhotoUnreadableError

MAX_PHOTO_BYTES = 3 * 1024 * 1024
MAX_PHOTO_PIXELS = 12_000_000
MIN_PHOTO_SIDE_PIXELS = 100


def decode_photo(photo_file: IO[bytes], byte_count: int) -> Image.Image:
    """Return the JPEG in greyscale, with its EXIF orientation applied and no metadata."""
    if byte_count > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"photo has {byte_count} bytes; the limit is {MAX_PHOTO_BYTES}")
    try:
        image = Image.open(photo_file, formats=["JPEG"])  # Reads the header only.
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(f"photo exceeds {MAX_PHOTO_PIXELS} pixels") from error
    except OSError as error:
        raise PhotoNotJpegError from error

    dimensions = f"photo is {image.width} x {image.height} pixels"
    if image.width * image.height > MAX_PHOTO_PIXELS:
        raise PhotoTooLargeError(f"{dimensions}; the limit is {MAX_PHOTO_PIXELS} pixels")
    if min(image.size) < MIN_PHOTO_SIDE_PIXELS:
        raise PhotoUnreadableError(f"{dimensions}; the minimum side is {MIN_PHOTO_SIDE_PIXELS}")
    try:
        photo = ImageOps.exif_transpose(image).convert("L")
    except Exception as error:
        # Pillow has no common exception class for corrupt pixel data and corrupt EXIF tags.
        raise PhotoUnreadableError("photo is a truncated or corrupt JPEG file") from error
    photo.info.clear()
    return photo
