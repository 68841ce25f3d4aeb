import threading

import pytesseract
import pytest
from django.core.files.storage import storages

from apps.assistant.letters import ocr
from apps.assistant.letters.photo import MAX_PHOTO_BYTES
from tests.assistant.factories import DATA_DIRECTORY, RSA_QUESTION, build_upload, encode_image

pytestmark = pytest.mark.usefixtures("clock")

LETTER = (DATA_DIRECTORY / "caf_overpayment.jpg").read_bytes()
EMPTY_DETAILS = {"sender": None, "amount": None, "deadline": None, "isSuspectedScam": False}


def list_stored_photos():
    return storages["photos"].listdir("")[1]


def test_letter_gets_its_sheet_and_details_and_is_not_kept(post_topic):
    body = post_topic(photo=build_upload(LETTER)).json()

    assert body["sourceIds"] == ["benefit_overpayment"]
    assert body["letter"] == {
        "sender": "caf",
        "amount": 1248.6,
        "deadline": "2027-02-04",
        "isSuspectedScam": False,
    }
    assert list_stored_photos() == []


def test_scam_is_flagged_without_its_claims_in_any_topic(api_client, messages_path):
    photo = build_upload((DATA_DIRECTORY / "scam_email.jpg").read_bytes())

    body = api_client.post(messages_path, {"photo": photo}, format="multipart").json()

    assert body["sourceIds"] == ["scam_messages"]
    assert body["letter"] == {**EMPTY_DETAILS, "isSuspectedScam": True}


def test_unrelated_letter_has_no_sheet_and_no_details(post_topic):
    photo = build_upload((DATA_DIRECTORY / "unrelated_letter.jpg").read_bytes())

    assert post_topic(photo=photo).json() == {"noSheet": True, "letter": EMPTY_DETAILS}


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [(encode_image(image_format="PNG"), "not_jpeg"), (b"%PDF-1.7", "not_jpeg"), (b"", "empty")],
    ids=["png", "pdf", "empty"],
)
def test_file_that_is_no_jpeg_is_refused(post_topic, content, expected_code):
    response = post_topic(photo=build_upload(content))

    assert (response.status_code, response.json()["fields"]) == (400, {"photo": [expected_code]})


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        (encode_image().ljust(MAX_PHOTO_BYTES + 1, b"\0"), 413, "photo_too_large"),
        (encode_image().ljust(MAX_PHOTO_BYTES, b"\0"), 422, "photo_unreadable"),
        (encode_image((4000, 3001)), 413, "photo_too_large"),
        (encode_image((4000, 3000)), 422, "photo_unreadable"),
        (encode_image((1, 5000)), 422, "photo_unreadable"),
        (encode_image((100, 60_000)), 422, "photo_unreadable"),
        (LETTER[:20_000], 422, "photo_unreadable"),
    ],
    ids=["over 3 MiB", "3 MiB", "over 12 MP", "12 MP", "tiny", "strip", "truncated"],
)
def test_unusable_photo_consumes_nothing(
    post_topic, get_topics_used, content, expected_status, expected_code
):
    response = post_topic(photo=build_upload(content))

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert (get_topics_used(), list_stored_photos()) == (0, [])


@pytest.fixture
def _remove_tesseract(monkeypatch):
    monkeypatch.setattr(pytesseract.pytesseract, "tesseract_cmd", "missing-tesseract")


@pytest.mark.usefixtures("_remove_tesseract")
def test_photo_without_tesseract_is_unavailable(post_topic):
    response = post_topic(photo=build_upload(LETTER))

    assert (response.status_code, response.json()["code"]) == (503, "ocr_unavailable")


@pytest.mark.usefixtures("_remove_tesseract")
def test_typed_question_works_without_tesseract(post_topic):
    assert post_topic(text=RSA_QUESTION).status_code == 201


def test_photo_is_refused_while_the_ocr_is_saturated(post_topic, monkeypatch):
    monkeypatch.setattr(ocr, "ocr_semaphore", threading.Semaphore(0))

    assert post_topic(photo=build_upload(LETTER)).json()["code"] == "ocr_unavailable"


def test_ocr_timeout_is_unavailable(post_topic, monkeypatch):
    monkeypatch.setattr(ocr, "OCR_TIMEOUT_SECONDS", 0)

    assert post_topic(photo=build_upload(LETTER)).json()["code"] == "ocr_unavailable"
