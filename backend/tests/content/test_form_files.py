import hashlib
import threading
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import CommandError

from apps.content.admin.links import get_item_url
from apps.content.exceptions import FormFileTooLargeError, InvalidFormFileError, InvalidReleaseError
from apps.content.models import FormFile
from apps.content.services import form_files
from tests.content.factories import create_active_release
from tests.content.helpers import (
    approve_item,
    edit_item,
    generate_pdf,
    get_item,
    publish_items,
    read_text,
    run_command,
    submit_page,
)

NAME_ENTRY = {"label": "Nom", "layout": "field", "value": "birthName"}
PINNED_PDF = generate_pdf("Nom", "Prénoms")
OTHER_EDITION_PDF = generate_pdf("Nom", "Prénoms", "Commune")
PINNED_SHA256 = hashlib.sha256(PINNED_PDF).hexdigest()


def create_template(official_url="https://www.formulaires.service-public.gouv.fr/test"):
    template = {
        "title": "Demande de test",
        "cerfaNumber": "12345*02",
        "officialUrl": official_url,
        "sha256": PINNED_SHA256,
        "fields": [NAME_ENTRY | {"fieldNames": ["Nom", "Prénoms"]}],
    }
    create_active_release(forms={"claim": template})
    return get_item("forms", "claim")


def download_template(client, query=""):
    response = client.get(f"/content/forms/claim{query}")
    return b"".join(response.streaming_content) if response.status_code == 200 else None


def upload_and_pin(client, template, content):
    url = get_item_url(template, "files")
    client.post(url, {"file": SimpleUploadedFile("form.pdf", content)})
    data = {"pin": hashlib.sha256(content).hexdigest(), "revision": template.revision}
    return client.post(url, data, follow=True)


@pytest.fixture
def template(db):
    return create_template()


@pytest.fixture
def served_template(template):
    form_files.store_form_file(
        template_slug="claim", document=form_files.read_pdf(BytesIO(PINNED_PDF))
    )
    return template


@pytest.fixture
def mock_site_url(tmp_path):
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
        thread.start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()
        thread.join()


@pytest.mark.parametrize("template_id", ["claim", "unknown", "%00"])
def test_template_without_a_file_is_not_found(template, api_client, template_id):
    response = api_client.get(f"/content/forms/{template_id}")

    assert (response.status_code, response.json()["code"]) == (404, "template_not_found")


def test_template_stays_out_of_http_caches(served_template, api_client):
    response = api_client.get(f"/content/forms/claim?sha256={PINNED_SHA256}")

    assert response["Content-Type"] == "application/pdf"
    assert response["Cache-Control"] == "no-store"


def test_url_with_another_hash_is_not_found(served_template, api_client):
    assert download_template(api_client, f"?sha256={'0' * 64}") is None


def test_file_is_matched_by_its_hash(template, tmp_path, api_client):
    (tmp_path / "document.PDF").write_bytes(PINNED_PDF)

    run_command("import_form_templates", "--directory", tmp_path)

    assert download_template(api_client) == PINNED_PDF


def test_importing_twice_stores_one_file(served_template, tmp_path):
    (tmp_path / "document.pdf").write_bytes(PINNED_PDF)

    run_command("import_form_templates", "--directory", tmp_path)

    assert FormFile.objects.count() == 1


def test_file_with_another_hash_is_held_back(template, tmp_path, api_client):
    (tmp_path / "cerfa_12345-03.pdf").write_bytes(OTHER_EDITION_PDF)

    output = run_command("import_form_templates", "--directory", tmp_path)

    assert "claim: held back" in output
    assert download_template(api_client) is None


def test_unrelated_file_is_skipped(template, tmp_path):
    (tmp_path / "cerfa_123456.pdf").write_bytes(OTHER_EDITION_PDF)

    run_command("import_form_templates", "--directory", tmp_path)

    assert not FormFile.objects.exists()


def test_corrupt_file_does_not_stop_the_others(template, tmp_path, api_client):
    (tmp_path / "a.pdf").write_bytes(PINNED_PDF[:200])
    (tmp_path / "b.pdf").write_bytes(PINNED_PDF)

    with pytest.raises(CommandError, match=r"a\.pdf"):
        run_command("import_form_templates", "--directory", tmp_path)

    assert download_template(api_client) == PINNED_PDF


def test_file_is_downloaded_from_its_official_url(db, mock_site_url, tmp_path, api_client):
    (tmp_path / "cerfa_12345.do").write_bytes(PINNED_PDF)
    create_template(f"{mock_site_url}/cerfa_12345.do")

    run_command("import_form_templates", "--download")

    assert download_template(api_client) == PINNED_PDF


@pytest.mark.parametrize(("path", "cause"), [("absent.do", "404"), ("", "not a readable PDF")])
def test_failed_download_names_its_cause(db, mock_site_url, path, cause):
    create_template(f"{mock_site_url}/{path}")

    with pytest.raises(CommandError, match=cause):
        run_command("import_form_templates", "--download")


@pytest.mark.parametrize("password", ["", "secret"])
def test_encrypted_pdf_is_refused(password):
    with pytest.raises(InvalidFormFileError):
        form_files.read_pdf(BytesIO(generate_pdf("Nom", password=password)))


def test_file_size_limit(monkeypatch):
    monkeypatch.setattr(form_files, "MAX_FORM_FILE_BYTES", len(PINNED_PDF))

    assert form_files.read_pdf(BytesIO(PINNED_PDF)).sha256 == PINNED_SHA256
    with pytest.raises(FormFileTooLargeError):
        form_files.read_pdf(BytesIO(PINNED_PDF + b"\n"))


def test_upload_that_is_not_a_pdf_is_refused(template, editor_client):
    upload = SimpleUploadedFile("form.pdf", b"<html></html>")

    response = editor_client.post(get_item_url(template, "files"), {"file": upload})

    assert "Ce fichier n’est pas un PDF lisible" in read_text(response)


def test_editor_can_download_a_stored_file(served_template, editor_client):
    response = editor_client.get(get_item_url(served_template, "file", PINNED_SHA256))

    assert b"".join(response.streaming_content) == PINNED_PDF


def test_pinned_file_is_served_only_once_published(
    served_template, editor_client, reviewer, api_client, without_validator
):
    upload_and_pin(editor_client, served_template, OTHER_EDITION_PDF)
    assert download_template(api_client) == PINNED_PDF

    approve_item(served_template, reviewer)
    publish_items(reviewer)

    assert download_template(api_client) == OTHER_EDITION_PDF


def test_file_that_lacks_a_mapped_field_cannot_be_pinned(template, editor_client):
    response = upload_and_pin(editor_client, template, generate_pdf("Nom"))

    assert "Champs absents de ce fichier : Prénoms." in read_text(response)
    assert get_item("forms", "claim").data["sha256"] == PINNED_SHA256


def test_map_with_an_absent_field_cannot_be_published(
    served_template, editor, reviewer, without_validator
):
    edit_item(served_template, editor, fields=[{"label": "Nom", "fieldNames": ["Nome"]}])
    approve_item(served_template, reviewer)

    with pytest.raises(InvalidReleaseError) as raised:
        publish_items(reviewer)

    assert raised.value.errors[0]["details"] == {"names": "Nome"}


def test_map_entry_keeps_only_the_keys_of_its_layout(template, editor_client):
    position = {"layout": "position", "page": 1, "x": 30, "y": "650,5", "width": 90}

    submit_page(
        editor_client,
        get_item_url(template),
        {f"fields-0-{name}": value for name, value in position.items()},
    )

    assert get_item("forms", "claim").data["fields"] == [NAME_ENTRY | position | {"y": 650.5}]


def test_new_map_entry_applies_to_every_benefit(template, editor_client):
    changes = {"fields-TOTAL_FORMS": 2, "fields-1-label": "Signature", "fields-1-layout": "manual"}

    submit_page(editor_client, get_item_url(template), changes)

    assert get_item("forms", "claim").data["fields"][1] == {
        "label": "Signature",
        "layout": "manual",
    }


def test_editor_is_told_when_a_stored_file_is_missing(editor_client):
    template = create_template()
    document = form_files.read_pdf(BytesIO(PINNED_PDF))
    stored_file = form_files.store_form_file(template_slug="claim", document=document).file
    stored_file.storage.delete(stored_file.name)

    response = editor_client.get(get_item_url(template, "file", PINNED_SHA256), follow=True)

    assert "Ce fichier a disparu du serveur." in read_text(response)
