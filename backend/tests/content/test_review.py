import pytest
import time_machine

from apps.content.exceptions import DuplicateSlugError, SelfReviewError, StaleRevisionError
from apps.content.services import items
from tests.content.helpers import approve_item, edit_item, get_item, load_active_snapshot


def test_saving_makes_a_draft_that_phones_do_not_see(parameter, editor):
    draft = edit_item(parameter, editor, label="Nouveau nom")

    assert draft.status == "draft"
    assert load_active_snapshot()["parameters"]["base_amount"]["label"] == "Montant de base"


def test_saving_an_unchanged_draft_keeps_its_editor(parameter, editor, reviewer):
    edit_item(parameter, editor, label="Nouveau nom")

    draft = edit_item(parameter, reviewer)

    assert draft.edited_by == editor


def test_typing_the_published_value_again_ends_the_draft(parameter, editor):
    edit_item(parameter, editor, label="Nouveau nom")

    assert edit_item(parameter, editor, label="Montant de base").status == "published"


def test_editor_cannot_review_their_own_draft(parameter, editor):
    edit_item(parameter, editor, label="Nouveau nom")

    with pytest.raises(SelfReviewError):
        approve_item(parameter, editor)


def test_editing_a_reviewed_item_requires_a_new_review(parameter, editor, reviewer):
    edit_item(parameter, editor, label="Nouveau nom")
    approve_item(parameter, reviewer)

    draft = edit_item(parameter, editor, label="Autre nom")

    assert (draft.status, draft.reviewed_by) == ("draft", None)


def test_reviewer_cannot_approve_a_revision_that_they_did_not_see(parameter, editor, reviewer):
    seen = edit_item(parameter, editor, label="Nouveau nom")
    edit_item(parameter, editor, label="Autre nom")

    with pytest.raises(StaleRevisionError):
        items.approve_item(item_id=seen.pk, revision=seen.revision, reviewer=reviewer)


@time_machine.travel("2027-01-31 23:30Z")
def test_reviewing_a_sheet_records_the_date_in_paris(sheet, reviewer):
    approve_item(sheet, reviewer)

    sheet.refresh_from_db()
    assert (sheet.status, sheet.data["reviewedAt"]) == ("reviewed", "2027-02-01")


def test_discarding_restores_the_published_value(parameter, editor):
    draft = edit_item(parameter, editor, label="Nouveau nom")

    items.discard_changes(item_id=draft.pk, revision=draft.revision, editor=editor)

    draft.refresh_from_db()
    assert (draft.status, draft.data["label"]) == ("published", "Montant de base")


def test_discarding_a_new_item_keeps_it_as_withdrawn(first_release, editor):
    item = items.create_item(section="searchLists", slug="new", data={"title": "N"}, editor=editor)

    items.discard_changes(item_id=item.pk, revision=item.revision, editor=editor)

    assert get_item("searchLists", "new").status_label == "Retiré"


def test_slug_is_unique_in_its_section(first_release, editor):
    with pytest.raises(DuplicateSlugError):
        items.create_item(section="sheets", slug="basic_aid", data={}, editor=editor)
