from uuid import uuid4

from apps.entitlements.models import Entitlement
from tests.assistant.factories import DEPOSIT_QUESTION, RSA_AMOUNT, build_sheets
from tests.clients import create_api_client
from tests.content.factories import create_active_release


def test_follow_up_is_answered_from_the_topics_sheet(api_client, messages_path):
    response = api_client.post(messages_path, {"text": "et pour un couple ?"})

    assert response.json() == {"text": RSA_AMOUNT, "sourceIds": ["rsa"]}


def test_follow_up_is_free_at_the_cap(api_client, messages_path, get_topics_used):
    Entitlement.objects.update(topics_used=5)

    response = api_client.post(messages_path, {"text": "c’est combien ?"})

    assert (response.status_code, get_topics_used()) == (200, 5)


def test_linked_sheet_becomes_the_context(api_client, messages_path):
    api_client.post(messages_path, {"text": "et la prime de Noël ?"})

    response = api_client.post(messages_path, {"text": "Il y a une démarche ?"})

    assert response.json()["sourceIds"] == ["christmas_bonus"]


def test_unrelated_sheet_requires_a_new_topic(api_client, messages_path, get_topics_used):
    response = api_client.post(messages_path, {"text": DEPOSIT_QUESTION})

    assert (response.status_code, response.json()["code"]) == (409, "new_topic_required")
    assert get_topics_used() == 1


def test_unrelated_sheet_cannot_be_chosen(api_client, messages_path):
    assert api_client.post(messages_path, {"sourceId": "rental_deposit"}).status_code == 409


def test_uncovered_follow_up_has_no_sheet(api_client, messages_path):
    response = api_client.post(messages_path, {"text": "Une recette de gâteau ?"})

    assert response.json() == {"noSheet": True}


def test_unknown_topic_is_not_found(api_client, release):
    response = api_client.post(f"/assistant/topics/{uuid4()}/messages", {"text": "RSA"})

    assert (response.status_code, response.json()["code"]) == (404, "topic_not_found")


def test_topic_of_another_installation_is_not_found(messages_path):
    assert create_api_client().post(messages_path, {"text": "RSA"}).status_code == 404


def test_withdrawn_sheet_is_no_longer_quoted(api_client, messages_path):
    sheets = build_sheets()
    del sheets["rsa"]
    create_active_release(sheets=sheets)

    response = api_client.post(messages_path, {"text": "Qui a droit au RSA ?"})

    assert response.json() == {"noSheet": True}


def test_corrected_sheet_is_quoted_at_once(api_client, messages_path):
    sheets = build_sheets()
    sheets["rsa"]["body"] = "Résumé.\n\n## Quel est le montant ?\n\nTexte corrigé."
    create_active_release(sheets=sheets)

    response = api_client.post(messages_path, {"text": "c’est combien ?"})

    assert response.json()["text"] == "## Quel est le montant ?\n\nTexte corrigé."
