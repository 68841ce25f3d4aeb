from datetime import date

import pytest
import time_machine
from django.core.files.storage import default_storage
from kombu.exceptions import OperationalError

from apps.content import selectors, tasks
from apps.content.exceptions import InvalidReleaseError, NothingToPublishError, StaleRevisionError
from apps.content.models import ContentRelease
from apps.content.services import items, releases
from apps.content.snapshots import encode_json
from tests.concurrency import run_concurrently
from tests.content.factories import build_snapshot
from tests.content.helpers import (
    approve_item,
    compute_reviewed_digest,
    edit_item,
    get_item,
    load_active_snapshot,
    publish_items,
    run_command,
)

OLD_VALUE = {"from": "2020-04-01", "value": 600.5}


@pytest.fixture
def reviewed_parameter(parameter, editor, reviewer, without_validator):
    edit_item(parameter, editor, label="Nouveau nom")
    approve_item(parameter, reviewer)
    return parameter


@pytest.fixture
def pending_release(reviewed_parameter, reviewer):
    return releases.publish_reviewed_items(
        author=reviewer, reason="Test", changes_digest=compute_reviewed_digest()
    )


def test_release_takes_reviewed_items_and_leaves_drafts(reviewed_parameter, sheet, editor):
    edit_item(sheet, editor, title="Brouillon")

    publish_items(editor)

    snapshot = load_active_snapshot()
    assert snapshot["parameters"]["base_amount"]["label"] == "Nouveau nom"
    assert snapshot["sheets"]["basic_aid"]["title"] == "L’aide de base"


@time_machine.travel("2027-01-10 12:00Z", tick=False)
def test_each_release_has_a_later_version_and_time(reviewed_parameter, sheet, reviewer):
    first = publish_items(reviewer)
    approve_item(sheet, reviewer)

    second = publish_items(reviewer)

    assert (first.version, second.version) == ("2027-01-10.1", "2027-01-10.2")
    assert second.published_at > first.published_at


@time_machine.travel("2027-02-03 12:00Z")
def test_ruleset_change_moves_the_ruleset_date(reviewed_parameter, reviewer):
    assert publish_items(reviewer).load_snapshot()["rulesetDate"] == "2027-02-03"


@time_machine.travel("2027-02-03 12:00Z")
def test_sheet_change_keeps_the_ruleset_date(sheet, reviewer, without_validator):
    approve_item(sheet, reviewer)

    assert publish_items(reviewer).load_snapshot()["rulesetDate"] == "2027-01-02"


def test_withdrawn_item_leaves_the_release(sheet, editor, reviewer, without_validator):
    items.withdraw_item(item_id=sheet.pk, revision=sheet.revision, editor=editor)
    approve_item(sheet, reviewer)

    assert publish_items(reviewer).load_snapshot()["sheets"] == {}


def test_nothing_is_published_without_a_reviewed_item(first_release, editor):
    with pytest.raises(NothingToPublishError):
        publish_items(editor)


def test_item_reviewed_after_the_preview_blocks_the_release(reviewed_parameter, sheet, reviewer):
    previewed_digest = compute_reviewed_digest()
    approve_item(sheet, reviewer)

    with pytest.raises(StaleRevisionError):
        releases.publish_reviewed_items(
            author=reviewer, reason="Test", changes_digest=previewed_digest
        )


def test_new_dated_value_passes_scenarios_of_earlier_dates(parameter, editor, reviewer):
    edit_item(parameter, editor, values=[OLD_VALUE, {"from": "2021-04-01", "value": 700}])
    approve_item(parameter, reviewer)

    publish_items(reviewer)

    assert load_active_snapshot()["parameters"]["base_amount"]["values"][1]["value"] == 700


def test_failing_scenario_blocks_the_release(parameter, editor, reviewer):
    edit_item(parameter, editor, values=[OLD_VALUE | {"value": 60.05}])
    approve_item(parameter, reviewer)

    with pytest.raises(InvalidReleaseError) as raised:
        publish_items(reviewer)

    assert [error["code"] for error in raised.value.errors] == ["scenario_failed"]
    assert ContentRelease.objects.count() == 1


@pytest.mark.parametrize(("extra_bytes", "codes"), [(0, []), (1, ["section_too_large"])])
def test_section_size_limit(db, without_validator, extra_bytes, codes):
    length = releases.MAX_SECTION_BYTES - len(encode_json({"a": {"title": ""}})) + extra_bytes
    snapshot = build_snapshot(searchLists={"a": {"title": "x" * length}})

    assert [error["code"] for error in releases.find_release_errors(snapshot)] == codes


@pytest.mark.django_db(transaction=True)
def test_simultaneous_publications_create_one_release(reviewed_parameter, reviewer):
    def try_publishing(changes_digest):
        try:
            releases.publish_reviewed_items(
                author=reviewer, reason="Test", changes_digest=changes_digest
            )
        except NothingToPublishError:
            return False
        return True

    results = run_concurrently(try_publishing, [compute_reviewed_digest()] * 4)

    assert sorted(results) == [False, False, False, True]


def test_task_stores_the_release_file_and_activates_the_release(pending_release):
    tasks.queue_activation(pending_release.id)

    assert selectors.get_active_version() == pending_release.version
    assert len(default_storage.listdir("releases")[1]) == 1


def test_task_notifies_phones_once(pending_release, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks() as notifications:
        tasks.publish_release(str(pending_release.id))
        tasks.publish_release(str(pending_release.id))

    assert len(notifications) == 1


def test_release_is_activated_when_the_broker_is_down(pending_release, monkeypatch):
    def refuse_connection(release_id):
        raise OperationalError

    monkeypatch.setattr(tasks.publish_release, "delay", refuse_connection)

    tasks.queue_activation(pending_release.id)

    assert selectors.get_active_version() == pending_release.version


def test_command_activates_a_release_without_the_worker(pending_release):
    run_command("activate_releases")

    assert selectors.get_active_version() == pending_release.version


def test_late_task_does_not_replace_a_newer_release(pending_release, sheet, reviewer):
    approve_item(sheet, reviewer)
    newer_release = publish_items(reviewer)

    tasks.publish_release(str(pending_release.id))

    assert selectors.get_active_version() == newer_release.version


def test_rollback_republishes_under_a_new_version(first_release, pending_release, editor):
    restored = releases.restore_release(release=first_release, author=editor, reason="Erreur")

    assert restored.version not in (first_release.version, pending_release.version)
    assert restored.load_snapshot()["parameters"] == first_release.load_snapshot()["parameters"]


def test_rollback_keeps_the_undone_change_as_a_draft(first_release, pending_release, editor):
    releases.restore_release(release=first_release, author=editor, reason="Erreur")

    parameter = get_item("parameters", "base_amount")
    assert (parameter.status, parameter.data["label"]) == ("draft", "Nouveau nom")
    assert get_item("sheets", "basic_aid").status == "published"


def test_rollback_to_identical_content_is_refused(first_release, editor):
    with pytest.raises(NothingToPublishError):
        releases.restore_release(release=first_release, author=editor, reason="Erreur")


def test_assistant_gets_sheets_with_the_values_in_force(first_release):
    content = selectors.build_assistant_content(first_release.load_snapshot(), date(2020, 5, 1))

    assert content.sheets["basic_aid"]["body"].startswith("Elle part de 600,50\u00a0€.")


def test_assistant_content_is_rendered_once_per_release(first_release, django_assert_num_queries):
    content = selectors.get_assistant_content()

    with django_assert_num_queries(1):
        assert selectors.get_assistant_content() is content
