import re
from datetime import date

import pytest
from django.urls import reverse

from apps.content import tasks
from apps.content.admin import alerts
from apps.content.admin.changes import compare_item
from apps.content.admin.error_messages import CAUSES
from apps.content.admin.links import get_item_url, get_section_url
from apps.content.models import ContentRelease
from apps.content.snapshots import Section
from tests.accounts.factories import UserFactory
from tests.clients import create_admin_client
from tests.content.helpers import (
    approve_item,
    compute_reviewed_digest,
    edit_item,
    load_active_snapshot,
    publish_items,
    read_text,
)

PUBLISH_URL = "/admin/content/contentrelease/publish/"


def add_value(parameter, editor, start_date):
    values = [*parameter.data["values"], {"from": start_date, "value": 700}]
    return edit_item(parameter, editor, values=values)


def edit_formula(benefit, editor, formula):
    rules = benefit.data["rules"]
    rule = rules["basic_aid_gross"] | {"formula": formula}
    return edit_item(benefit, editor, rules=rules | {"basic_aid_gross": rule})


def post_publication(client):
    data = {"reason": "Revalorisation", "changes_digest": compute_reviewed_digest()}
    return client.post(PUBLISH_URL, data, follow=True)


@pytest.fixture
def reviewed_sheet(sheet, reviewer, without_validator):
    approve_item(sheet, reviewer)
    return sheet


@pytest.mark.parametrize("section", Section.values)
@pytest.mark.parametrize("page_name", ["changelist", "add"])
def test_editor_opens_each_section(first_release, editor_client, section, page_name):
    assert editor_client.get(get_section_url(section, page_name)).status_code == 200


def test_search_finds_words_of_the_text(sheet, editor_client):
    response = editor_client.get(get_section_url("sheets"), {"q": "tout le monde"})

    assert "L’aide de base" in read_text(response)


def test_item_is_not_reachable_from_another_section(sheet, editor_client):
    assert editor_client.get(get_section_url("parameters", "change", sheet.pk)).status_code == 404


def test_user_cannot_publish(reviewed_sheet):
    post_publication(create_admin_client(UserFactory()))

    assert ContentRelease.objects.count() == 1


def test_first_page_lists_overdue_parameters_and_unreviewed_sheets(first_release, editor_client):
    text = read_text(editor_client.get("/admin/"))

    assert re.search(
        "Barèmes à revaloriser.*Montant de base.*Fiches à vérifier.*L’aide", text, re.S
    )


def test_first_page_offers_an_editor_no_account(first_release, editor_client):
    assert "/admin/accounts/" not in read_text(editor_client.get("/admin/"))


def test_first_page_opens_before_the_first_release(editor_client):
    assert "pas encore importé" in read_text(editor_client.get("/admin/"))


@pytest.mark.parametrize(
    ("today", "start_date", "expected"),
    [
        (date(2027, 3, 31), "2026-04-01", False),
        (date(2027, 4, 1), "2026-04-01", True),
        (date(2027, 4, 1), "2027-04-01", False),
    ],
)
def test_parameter_is_overdue_from_its_revaluation_date(today, start_date, expected):
    parameter = {"nextRevaluationDate": "2027-04-01", "values": [{"from": start_date}]}

    assert alerts.is_awaiting_revaluation(parameter, today) is expected


@pytest.mark.parametrize(
    ("reviewed_at", "expected"), [(None, True), ("2026-01-10", True), ("2026-01-11", False)]
)
def test_sheet_is_due_a_year_after_its_review(reviewed_at, expected):
    assert alerts.is_due_for_review({"reviewedAt": reviewed_at}, date(2027, 1, 10)) is expected


def test_comparison_highlights_the_changed_words(db):
    change = compare_item(("sheets", "a"), {"title": "Le vieux titre"}, {"title": "Le bon titre"})

    assert [(field.label, field.after) for field in change.fields] == [
        ("Titre", [("Le", False), (" bon", True), (" titre", False)])
    ]


def test_comparison_shows_a_key_that_no_form_edits(db):
    change = compare_item(("searchLists", "a"), {"title": "T"}, {"title": "T", "futureKey": [1]})

    assert [field.label for field in change.fields] == ["futureKey"]


def test_review_shows_amounts_on_the_date_a_value_starts(parameter, editor, reviewer_client):
    add_value(parameter, editor, "2099-04-01")

    text = read_text(reviewer_client.get(get_item_url(parameter, "review")))

    assert re.search(
        "au 1 avril 2099.*Aide de base.*1 201 € par mois.*1 400 € par mois", text, re.S
    )


@pytest.mark.parametrize(
    ("formula", "cause"),
    [
        ("base_amont * 2.0", "« base_amont » n’est ni une réponse, ni un barème, ni une règle."),
        ("base_amount * 2", "Écrivez 2.0 au lieu de 2."),
        ("base_amount * (2.0", "Le calcul « base_amount * (2.0 » est mal écrit."),
        ("basic_aid_gross", "en boucle : basic_aid_gross → basic_aid_gross."),
    ],
)
def test_error_names_the_rule_and_the_cause(benefit, editor, editor_client, formula, cause):
    edit_formula(benefit, editor, formula)

    text = read_text(editor_client.get(get_item_url(benefit, "review")))

    assert "Aide « Aide de base », règle « Montant brut »" in text
    assert cause in text


def test_every_validator_code_has_a_french_message(settings):
    path = settings.REPOSITORY_DIRECTORY / "frontend/src/domain/rules/validation/errorCodes.ts"
    declaration = path.read_text().split("interface ErrorDetails")[1].split("\n}")[0]

    codes = set(re.findall(r"^  (\w+):", declaration, re.MULTILINE))

    assert codes & CAUSES.keys() == codes != set()


def test_broken_ruleset_cannot_be_published(benefit, editor, reviewer, reviewer_client):
    approve_item(edit_formula(benefit, editor, "base_amount * 24.0"), reviewer)

    text = read_text(post_publication(reviewer_client))

    assert "Le cas « Personne seule » échoue. Attendu : 1 201. Obtenu : 14 412." in text
    assert ContentRelease.objects.count() == 1


def test_nothing_is_published_when_the_validator_is_down(sheet, reviewer, editor_client, settings):
    approve_item(sheet, reviewer)
    settings.CONTENT_TOOL_PATH = settings.CONTENT_TOOL_PATH.with_name("absent.cjs")

    response = post_publication(editor_client)

    assert (response.status_code, ContentRelease.objects.count()) == (503, 1)


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("editor_client", "draft"), ("reviewer_client", "reviewed")],
)
def test_only_another_editor_approves(request, parameter, editor, client_name, expected_status):
    draft = add_value(parameter, editor, "2021-04-01")
    data = {"action": "approve", "revision": draft.revision}

    request.getfixturevalue(client_name).post(get_item_url(draft, "review"), data)

    draft.refresh_from_db()
    assert draft.status == expected_status


def test_history_records_a_withdrawal(sheet, editor_client):
    editor_client.post(get_item_url(sheet, "review"), {"action": "withdraw", "revision": 1})

    assert "Retrait demandé." in read_text(editor_client.get(get_item_url(sheet, "history")))


def test_publication_records_its_author_and_reason(reviewed_sheet, editor, editor_client):
    response = post_publication(editor_client)

    release = ContentRelease.objects.first()
    assert (release.author, release.reason) == (editor, "Revalorisation")
    assert "Cette version est en ligne." in read_text(response)


def test_editor_activates_a_release_without_the_worker(reviewed_sheet, editor_client, monkeypatch):
    monkeypatch.setattr(tasks.publish_release, "delay", lambda release_id: None)
    pending_page = post_publication(editor_client)
    assert "attend sa mise en ligne" in read_text(pending_page)

    editor_client.post(pending_page.request["PATH_INFO"])

    assert load_active_snapshot()["sheets"]["basic_aid"]["reviewedAt"] is not None


def test_editor_rolls_back(first_release, reviewed_sheet, editor, editor_client):
    publish_items(editor)
    url = reverse("admin:content_contentrelease_restore", args=[first_release.id])

    editor_client.post(url, {"reason": "Erreur"})

    assert load_active_snapshot()["sheets"]["basic_aid"]["reviewedAt"] is None
