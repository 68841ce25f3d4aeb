"""An item created only through the pages must pass the app's validator."""

import pytest

from apps.content.admin.links import get_item_url, get_section_url
from tests.content.helpers import approve_item, get_item, publish_items, read_text, submit_page

SOURCE_ROW = {"sources-TOTAL_FORMS": 1, "sources-0-label": "Décret"}
NEW_BENEFIT = {
    "slug": "new_item",
    "title": "Nouvelle aide",
    "summary": "Elle aide.",
    "payer": "Caf",
    "category": "family",
    "payment_timing": "Chaque mois.",
    "official_url": "https://www.caf.fr/",
    "procedureSteps-TOTAL_FORMS": 1,
    "procedureSteps-0-title": "Demander",
    "procedureSteps-0-description": "En ligne.",
    "deadlines-TOTAL_FORMS": 1,
    "deadlines-0-id": "claim",
    "deadlines-0-label": "Faire la demande",
    "deadlines-0-kind": "after_event",
    "deadlines-0-event_label": "Date de naissance",
    "deadlines-0-offset__months": 6,
    **SOURCE_ROW,
}
NEW_ITEMS = {
    "parameters": {
        "label": "Taux",
        "unit": "ratio",
        "source__label": "Décret",
        "values-TOTAL_FORMS": 1,
        "values-0-from_": "2020-01-01",
        "values-0-value": "10 %",
    },
    "sheets": {
        "title": "Fiche",
        "category": "bank",
        "body": "Texte.",
        "sources_date": "2020-01-01",
        **SOURCE_ROW,
    },
    "ruleGroups": {"title": "Groupe"},
    "searchLists": {"title": "Liste"},
}


def create_item(client, section, data):
    submit_page(client, get_section_url(section, "add"), {"slug": "new_item", **data})
    return get_item(section, "new_item")


@pytest.mark.parametrize("section", NEW_ITEMS)
def test_new_item_is_publishable(first_release, editor_client, reviewer, section):
    approve_item(create_item(editor_client, section, NEW_ITEMS[section]), reviewer)

    assert "new_item" in publish_items(reviewer).load_snapshot()[section]


def test_review_lists_what_a_new_benefit_lacks(first_release, editor_client):
    benefit = create_item(editor_client, "benefits", NEW_BENEFIT)

    text = read_text(editor_client.get(get_item_url(benefit, "review")))

    assert "Aide « Nouvelle aide », Conditions à remplir" in text


def test_completed_benefit_is_publishable(first_release, editor_client, reviewer):
    benefit = create_item(editor_client, "benefits", NEW_BENEFIT)
    rule = {
        "slug": "is_young",
        "label": "Jeune",
        "type": "bool",
        "formula": "age < 30",
        "failed_message": "Il faut être jeune.",
    }
    calculation = {"period": "in_kind", "estimate": "none", "conditions": "is_young"}
    submit_page(editor_client, get_item_url(benefit, "add_rule"), rule)
    submit_page(editor_client, get_item_url(benefit, "calculation"), calculation)
    approve_item(benefit, reviewer)

    assert "new_item" in publish_items(reviewer).load_snapshot()["benefits"]


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"replaces_pay": "on"}, {}),
        ({"replaces_pay": "on", "replaces_pay__lost_when": "is_sick"}, {"lostWhen": "is_sick"}),
    ],
)
def test_optional_object_is_created_by_its_checkbox(benefit, editor_client, changes, expected):
    submit_page(editor_client, get_item_url(benefit, "calculation"), changes)

    assert get_item("benefits", "basic_aid").data["replacesPay"] == expected
