from io import BytesIO

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageDraw, ImageFont, ImageOps

from apps.assistant.errors import PhotoTooLargeError, PhotoUnreadableError
from apps.assistant.letters.ocr import recognize_text
from apps.assistant.letters.photo import decode_photo
from tests.assistant.factories import encode_image

TEXT = (
    "Vous devez rembourser cette somme\navant la date limite du courrier.\nMontant total : 412,50"
)


def draw_page():
    page = Image.new("L", (1000, 500), 235)
    ImageDraw.Draw(page).text((100, 150), TEXT, 30, ImageFont.load_default(30), spacing=20)
    return page


def cast_shadow(page):
    return Image.fromarray((np.asarray(page) * np.where(np.arange(1000) < 400, 1, 0.4)).astype("B"))


@pytest.mark.parametrize(
    "distort",
    [
        lambda page: page.rotate(9, Image.Resampling.BICUBIC, fillcolor=90),
        lambda page: page.rotate(90, expand=True),
        lambda page: page.rotate(180),
        cast_shadow,
        ImageOps.invert,
    ],
    ids=["skewed", "sideways", "upside down", "shadow", "dark mode"],
)
def test_text_survives_a_distortion(distort):
    text = recognize_text(distort(draw_page()))

    assert "rembourser cette somme" in text
    assert "412,50" in text


def test_noise_is_unreadable():
    noise = np.random.default_rng(0).integers(0, 256, (600, 600), dtype=np.uint8)

    with pytest.raises(PhotoUnreadableError):
        recognize_text(Image.fromarray(noise))


def test_decoding_applies_then_removes_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    stream = BytesIO()
    draw_page().save(stream, "JPEG", exif=exif)

    photo = decode_photo(BytesIO(stream.getvalue()), stream.tell())

    assert (photo.size, photo.info) == ((500, 1000), {})


def test_header_that_announces_a_huge_image_is_refused():
    content = bytearray(encode_image())
    size_offset = content.index(b"\xff\xc0") + 5
    content[size_offset : size_offset + 4] = (60_000).to_bytes(2) * 2

    with pytest.raises(PhotoTooLargeError):
        decode_photo(BytesIO(content), len(content))
