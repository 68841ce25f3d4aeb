import json
import re
import shutil

import pytest
from django.core.management import CommandError, call_command

from apps.assistant.management.commands import evaluate_letters, evaluate_questions
from tests.assistant.factories import DATA_DIRECTORY, encode_image


@pytest.fixture(autouse=True)
def _reuse_directory_index(monkeypatch, directory_index):
    for module in (evaluate_letters, evaluate_questions):
        monkeypatch.setattr(module, "build_directory_index", lambda: directory_index)


def test_unlabelled_question_prints_one_line_and_no_score(tmp_path, capsys):
    path = tmp_path / "questions.jsonl"
    path.write_text('\ufeff{"question": "prime de Noël"}\r\n\r\n', encoding="utf-8")

    call_command("evaluate_questions", path)

    output = capsys.readouterr()
    result = json.loads(output.out)
    assert list(result) == ["question", "outcome", "slugs"]
    assert (result["outcome"], len(result["slugs"]), output.err) == ("answer", 3, "")


def test_invalid_line_is_named(tmp_path):
    path = tmp_path / "questions.jsonl"
    path.write_text('{"question": "RSA"}\n{"text": "RSA"}\n')

    with pytest.raises(CommandError, match="line 2"):
        call_command("evaluate_questions", path)


def test_tuning_questions_keep_their_accuracy(capsys):
    call_command("evaluate_questions", DATA_DIRECTORY / "questions.jsonl")

    rates = dict(re.findall(r"(.+): ([\d.]+)%", capsys.readouterr().err))
    assert float(rates["first sheet right"]) >= 90
    assert float(rates["in scope refused"]) <= 5
    assert float(rates["out of scope refused"]) >= 85


def test_letter_is_printed_and_scored(tmp_path, capsys):
    shutil.copy(DATA_DIRECTORY / "caf_overpayment.jpg", tmp_path / "letter.jpg")
    details = {"sender": "caf", "amount": 1248.6, "deadline": "2027-02-04"}
    labels = {"letter.jpg": {"acceptableSlugs": ["benefit_overpayment"], **details}}
    (tmp_path / "expected.json").write_text(json.dumps(labels))

    call_command("evaluate_letters", tmp_path)

    output = capsys.readouterr()
    assert list(json.loads(output.out)) == ["file", "slugs", *details, "isSuspectedScam"]
    assert output.err == "every field right: 100.0% (1/1)\n"


def test_unreadable_file_does_not_stop_the_evaluation(tmp_path, capsys):
    (tmp_path / "broken.jpg").write_text("not a photo")

    call_command("evaluate_letters", tmp_path)

    output = capsys.readouterr()
    assert json.loads(output.out)["slugs"] == []
    assert output.err == "broken.jpg: photo is not a JPEG file.\n"


def test_png_file_is_reported(tmp_path, capsys):
    (tmp_path / "letter.png").write_bytes(encode_image(image_format="PNG"))

    call_command("evaluate_letters", tmp_path)

    assert capsys.readouterr().err == "letter.png: photo is not a JPEG file.\n"


@pytest.mark.parametrize(
    ("labels", "expected_message"),
    [("{", "not readable as JSON"), ('{"letter.jpg": {}}', "letter.jpg: expected")],
)
def test_invalid_letter_labels_are_refused(tmp_path, labels, expected_message):
    (tmp_path / "letter.jpg").write_bytes(encode_image())
    (tmp_path / "expected.json").write_text(labels)

    with pytest.raises(CommandError, match=expected_message):
        call_command("evaluate_letters", tmp_path)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("\n", "contains no question"),
        ('{"question": "RSA", "acceptableSlugs": "rsa"}', "line 1: .* must be a list"),
    ],
)
def test_invalid_question_file_is_refused(tmp_path, text, expected_message):
    path = tmp_path / "questions.jsonl"
    path.write_text(text)

    with pytest.raises(CommandError, match=expected_message):
        call_command("evaluate_questions", path)


def test_missing_question_file_is_named(tmp_path):
    with pytest.raises(CommandError, match=r"absent\.jsonl cannot be opened"):
        call_command("evaluate_questions", tmp_path / "absent.jsonl")
