import json

import pytest
from django.core.management import CommandError

from apps.content.directory import read_content_directory, write_content_directory
from apps.content.models import ContentItem, ContentRelease
from apps.content.services.items import create_item
from tests.content.factories import build_snapshot
from tests.content.helpers import (
    approve_item,
    edit_item,
    get_item,
    load_active_snapshot,
    publish_items,
    run_command,
)
from tests.content.samples import copy_sample_sections

PARAMETER_PATH = "parameters/base_amount.json"


@pytest.fixture
def directory(db, tmp_path, settings):
    write_content_directory(build_snapshot(**copy_sample_sections()), tmp_path)
    settings.CONTENT_DIRECTORY = tmp_path
    return tmp_path


@pytest.fixture
def imported_parameter(directory, without_validator):
    run_command("import_content")
    return get_item("parameters", "base_amount")


def edit_file(path, **changes):
    path.write_text(json.dumps(json.loads(path.read_bytes()) | changes))


def get_published_label():
    return load_active_snapshot()["parameters"]["base_amount"]["label"]


def test_repository_content_round_trips(db, settings, tmp_path):
    run_command("import_content")

    run_command("export_content", "--directory", tmp_path)

    expected = read_content_directory(settings.CONTENT_DIRECTORY)
    assert json.dumps(read_content_directory(tmp_path)) == json.dumps(expected)


def test_fresh_app_gets_a_304_after_the_first_import(imported_parameter, api_client):
    assert api_client.get("/content?since=2027-01-02.1").status_code == 304


def test_invalid_content_imports_nothing(directory):
    edit_file(directory / "benefits/basic_aid.json", amount="misspelled")

    with pytest.raises(CommandError, match="misspelled"):
        run_command("import_content")

    assert not ContentItem.objects.exists()


@pytest.mark.parametrize("text", ["{", "[]", ""])
def test_malformed_file_is_named(directory, text):
    (directory / PARAMETER_PATH).write_text(text)

    with pytest.raises(CommandError, match=r"base_amount\.json"):
        run_command("import_content")


def test_missing_content_tool_is_reported(directory, settings):
    settings.CONTENT_TOOL_PATH = directory / "absent.cjs"

    with pytest.raises(CommandError, match="build:content-tool"):
        run_command("import_content")


def test_unchanged_directory_publishes_nothing(imported_parameter):
    run_command("import_content")

    assert ContentRelease.objects.count() == 1


def test_changed_file_is_published(imported_parameter, directory):
    edit_file(directory / PARAMETER_PATH, label="Du fichier")

    output = run_command("import_content")

    assert "update parameters/base_amount" in output
    assert get_published_label() == "Du fichier"


def test_deleted_file_is_withdrawn(imported_parameter, directory):
    (directory / "search/synonyms.json").unlink()

    run_command("import_content")

    assert load_active_snapshot()["searchLists"] == {}


@pytest.mark.parametrize("option", ["--if-empty", "--dry-run"])
def test_option_publishes_nothing(imported_parameter, directory, option):
    edit_file(directory / PARAMETER_PATH, label="Du fichier")

    run_command("import_content", option)

    assert get_published_label() == "Montant de base"


def test_draft_survives_a_changed_file(imported_parameter, directory, editor):
    edit_item(imported_parameter, editor, label="Du brouillon")
    edit_file(directory / PARAMETER_PATH, label="Du fichier")

    output = run_command("import_content")

    assert "keep parameters/base_amount" in output
    assert get_item("parameters", "base_amount").data["label"] == "Du brouillon"


@pytest.mark.parametrize("file_label", ["Montant de base", "Du fichier"])
def test_published_edit_survives_repeated_imports(
    imported_parameter, directory, editor, reviewer, file_label
):
    edit_item(imported_parameter, editor, label="De la rédaction")
    approve_item(imported_parameter, reviewer)
    publish_items(reviewer)
    edit_file(directory / PARAMETER_PATH, label=file_label)

    run_command("import_content")
    run_command("import_content")

    assert get_published_label() == "De la rédaction"


def test_item_created_by_an_editor_survives(imported_parameter, editor, reviewer):
    item = create_item(section="searchLists", slug="new", data={"title": "N"}, editor=editor)
    approve_item(item, reviewer)
    publish_items(reviewer)

    run_command("import_content")

    assert load_active_snapshot()["searchLists"]["new"] == {"title": "N"}


def test_overwrite_takes_the_file(imported_parameter, directory, editor):
    edit_item(imported_parameter, editor, label="Du brouillon")
    edit_file(directory / PARAMETER_PATH, label="Du fichier")

    run_command("import_content", "--overwrite")

    assert get_item("parameters", "base_amount").data["label"] == "Du fichier"


def test_file_changed_after_an_export_is_imported(imported_parameter, directory, editor, reviewer):
    edit_item(imported_parameter, editor, label="De la rédaction")
    approve_item(imported_parameter, reviewer)
    publish_items(reviewer)
    run_command("export_content")
    run_command("import_content")
    edit_file(directory / PARAMETER_PATH, label="Du fichier")

    run_command("import_content")

    assert get_published_label() == "Du fichier"


def test_export_keeps_the_formatting_of_unchanged_files(imported_parameter, directory):
    edit_file(directory / PARAMETER_PATH)
    compact_text = (directory / PARAMETER_PATH).read_text()

    run_command("export_content")

    assert (directory / PARAMETER_PATH).read_text() == compact_text


def test_export_deletes_the_files_of_absent_items(imported_parameter, directory):
    (directory / "search/obsolete.json").write_text("{}")

    run_command("export_content")

    assert not (directory / "search/obsolete.json").exists()
