import pytest
from django.conf import settings

from apps.content.admin.links import get_item_url, get_section_url
from apps.content.admin.pages import PAGES, PageForms
from apps.content.directory import read_content_directory
from apps.content.snapshots import index_items
from tests.content.helpers import edit_item, get_item, read_page_data, read_text, submit_page

NEW_VALUE = {"values-TOTAL_FORMS": 2, "values-1-from_": "2021-04-01", "values-1-value": "651,69"}


def reload_data(item):
    item.refresh_from_db()
    return item.data


def test_untouched_pages_change_no_item_of_the_repository(db):
    snapshot = read_content_directory(settings.CONTENT_DIRECTORY)

    for (section, slug), data in index_items(snapshot).items():
        for page in PAGES[section]:
            page_forms = PageForms(page, data, read_page_data(PageForms(page, data, None)))

            assert page_forms.is_valid(), (section, slug, page.name)
            assert page_forms.build_value() == data


def test_dated_value_is_typed_the_french_way(parameter, editor_client):
    submit_page(editor_client, get_item_url(parameter), NEW_VALUE)

    assert reload_data(parameter)["values"] == [
        {"from": "2020-04-01", "value": 600.5},
        {"from": "2021-04-01", "value": 651.69},
    ]


def test_invalid_value_is_shown_again_with_its_error(parameter, editor_client):
    changes = NEW_VALUE | {"values-1-value": "six cents"}

    text = read_text(submit_page(editor_client, get_item_url(parameter), changes))

    assert "« six cents » n’est pas un nombre" in text
    assert "six cents</textarea>" in text


def test_two_values_cannot_start_on_one_date(parameter, editor_client):
    changes = NEW_VALUE | {"values-1-from_": "01/04/2020"}

    response = submit_page(editor_client, get_item_url(parameter), changes)

    assert "Deux lignes ont la même valeur" in read_text(response)


def test_empty_added_row_is_ignored(parameter, editor_client):
    submit_page(editor_client, get_item_url(parameter), {"values-TOTAL_FORMS": 2, "label": "Nom"})

    assert (reload_data(parameter)["label"], len(parameter.data["values"])) == ("Nom", 1)


def test_emptied_optional_field_is_removed(parameter, editor_client):
    submit_page(editor_client, get_item_url(parameter), {"next_revaluation_date": ""})

    assert "nextRevaluationDate" not in reload_data(parameter)


def test_unknown_keys_and_options_are_kept(parameter, editor, editor_client):
    values = [{"from": "2020-04-01", "value": 1, "decree": "2020-1"}]
    edit_item(parameter, editor, futureKey=[1], unit="eur_week", values=values)

    submit_page(editor_client, get_item_url(parameter), {"values-0-value": "2"})

    data = reload_data(parameter)
    assert (data["futureKey"], data["unit"]) == ([1], "eur_week")
    assert data["values"] == [{"from": "2020-04-01", "value": 2, "decree": "2020-1"}]


def test_stale_page_overwrites_nothing_and_keeps_the_input(parameter, reviewer, editor_client):
    edit_item(parameter, reviewer, label="Du collègue")

    response = submit_page(editor_client, get_item_url(parameter), {"revision": 1, "label": "Mien"})

    assert reload_data(parameter)["label"] == "Du collègue"
    assert 'value="Mien"' in read_text(response)


def test_list_is_typed_one_entry_per_line(benefit, editor_client):
    submit_page(editor_client, get_item_url(benefit), {"documents": "RIB\r\n\r\n Bail \r\n"})

    assert reload_data(benefit)["documents"] == ["RIB", "Bail"]


@pytest.mark.parametrize(
    ("changes", "expected_titles"),
    [
        ({"procedureSteps-0-ORDER": 3}, ["Attendre", "Demander"]),
        ({"procedureSteps-0-DELETE": "on"}, ["Attendre"]),
    ],
)
def test_steps_are_reordered_or_deleted(benefit, editor_client, changes, expected_titles):
    submit_page(editor_client, get_item_url(benefit), changes)

    assert [step["title"] for step in reload_data(benefit)["procedureSteps"]] == expected_titles


def test_deadline_keeps_only_the_keys_of_its_kind(benefit, editor_client):
    changes = {"deadlines-0-kind": "fixed", "deadlines-0-date": "2027-03-31"}

    submit_page(editor_client, get_item_url(benefit), changes)

    assert reload_data(benefit)["deadlines"] == [
        {"id": "renewal", "label": "Renouveler", "kind": "fixed", "date": "2027-03-31"}
    ]


def test_deadline_requires_the_fields_of_its_kind(benefit, editor_client):
    response = submit_page(editor_client, get_item_url(benefit), {"deadlines-0-kind": "fixed"})

    assert "Ce champ est obligatoire." in read_text(response)


def test_scenario_profile_is_typed_one_answer_per_line(benefit, editor_client):
    changes = {"scenarios-0-profile": 'monthlyRent = 550,50\nemployment = "student"'}

    submit_page(editor_client, get_item_url(benefit, "scenarios"), changes)

    profile = reload_data(benefit)["scenarios"][0]["profile"]
    assert profile == {"monthlyRent": 550.5, "employment": "student"}


def test_rules_are_shown_with_french_headings_and_labels(benefit, editor_client):
    text = read_text(editor_client.get(get_item_url(benefit, "calculation")))

    assert "Toutes ces conditions :" in text
    assert "Montant de base</span> × 2\n" in text


def test_rule_is_edited_as_an_outline(benefit, editor_client):
    changes = {"formula": "Si : base_amount > 1\r\nAlors : base_amount\r\nSinon : 0.0"}

    submit_page(editor_client, get_item_url(benefit, "rule", "basic_aid_gross"), changes)

    assert reload_data(benefit)["rules"]["basic_aid_gross"]["formula"] == {
        "cases": [{"when": "base_amount > 1", "then": "base_amount"}],
        "otherwise": "0.0",
    }


@pytest.mark.parametrize(("slug", "rule_count"), [("new_rule", 3), ("basic_aid_gross", 2)])
def test_rule_is_added_only_under_a_free_name(benefit, editor_client, slug, rule_count):
    changes = {"slug": slug, "label": "Nouvelle", "type": "bool", "formula": "true"}

    submit_page(editor_client, get_item_url(benefit, "add_rule"), changes)

    rules = reload_data(benefit)["rules"]
    assert (len(rules), rules["basic_aid_gross"]["label"]) == (rule_count, "Montant brut")


def test_rule_is_deleted(benefit, editor_client):
    submit_page(editor_client, get_item_url(benefit, "rule", "basic_aid_gross"), {"delete": ""})

    assert list(reload_data(benefit)["rules"]) == ["has_base_amount"]


def test_sheet_preview_renders_markdown_and_values_without_saving(sheet, editor_client):
    changes = {"body": "## Combien\n\n**{base_amount}**", "preview": ""}

    text = read_text(submit_page(editor_client, get_item_url(sheet), changes))

    assert "<h2>Combien</h2>\n<p><strong>600,50 €</strong></p>" in text
    assert get_item("sheets", "basic_aid").status == "published"


def test_markup_in_a_sheet_stays_text(sheet, editor, editor_client):
    body = "<script>alert(1)</script> [lien](javascript:alert(1))"
    edit_item(sheet, editor, title=body, body=body)

    text = read_text(editor_client.get(get_item_url(sheet, "review")))

    assert "<script>alert" not in text
    assert 'href="javascript' not in text


NEW_QUESTION = {
    "slug": "new_question",
    "prompt": "Qui verse l’aide",
    "choices": "La Caf\nLa mairie",
    "correct_index": 0,
    "explanation": "C’est la Caf.",
    "sheet_id": "basic_aid",
}


def test_daily_question_is_created_as_a_draft(first_release, editor_client):
    editor_client.post(get_section_url("dailyQuestions", "add"), NEW_QUESTION)

    question = get_item("dailyQuestions", "new_question")
    assert question.status == "draft"
    assert question.data == {
        "prompt": "Qui verse l’aide",
        "choices": ["La Caf", "La mairie"],
        "correctIndex": 0,
        "explanation": "C’est la Caf.",
        "sheetId": "basic_aid",
        "date": None,
    }


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        ({"correct_index": 2}, "Il n’y a que 2 réponses."),
        ({"choices": "Seule"}, "Proposez de 2 à 4 réponses."),
        ({"slug": "../Été"}, "Utilisez des minuscules"),
    ],
)
def test_invalid_daily_question_is_refused(first_release, editor_client, changes, message):
    response = editor_client.post(get_section_url("dailyQuestions", "add"), NEW_QUESTION | changes)

    assert message in read_text(response)


def test_synonyms_are_typed_one_pair_per_line(first_release, editor_client):
    item = get_item("searchLists", "synonyms")

    submit_page(editor_client, get_item_url(item), {"synonyms": "taf=travail\nsécu = cpam"})

    assert reload_data(item)["synonyms"] == {"taf": "travail", "sécu": "cpam"}


def test_questions_are_grouped_by_sheet(first_release, editor_client):
    item = get_item("searchLists", "synonyms")

    submit_page(editor_client, get_item_url(item), {"questions": "rsa = Qui\nrsa = Combien"})

    assert reload_data(item)["questions"] == {"rsa": ["Qui", "Combien"]}
