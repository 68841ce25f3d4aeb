from collections import Counter
from unittest.mock import Mock
from uuid import uuid4

import pytest

from apps.assistant.models import Topic
from apps.content.content_tool import ContentToolError
from tests.accounts.factories import UserFactory
from tests.assistant.factories import (
    DEPOSIT_QUESTION,
    RSA_ELIGIBILITY,
    RSA_QUESTION,
    RSA_SUMMARY,
    build_sheets,
)
from tests.clients import create_api_client
from tests.concurrency import run_concurrently
from tests.content.factories import create_active_release
from tests.entitlements.factories import EntitlementFactory, PurchaseFactory

pytestmark = pytest.mark.usefixtures("clock")


def test_answer_quotes_the_summary_and_the_matching_section(post_topic):
    response = post_topic(text=RSA_QUESTION)

    assert response.status_code == 201
    assert response.json() == {"text": f"{RSA_SUMMARY}\n\n{RSA_ELIGIBILITY}", "sourceIds": ["rsa"]}


def test_answer_consumes_one_topic(post_topic, get_topics_used):
    post_topic(text=RSA_QUESTION)

    assert get_topics_used() == 1


def test_topic_does_not_store_the_question(post_topic):
    post_topic(text=f"{RSA_QUESTION} Dupont")

    assert "Dupont" not in str(Topic.objects.values().get())


@pytest.mark.parametrize("text", ["Une recette de gâteau ?", "???", "🙂"])
def test_uncovered_question_consumes_nothing(post_topic, get_topics_used, text):
    response = post_topic(text=text)

    assert (response.status_code, response.json()) == (200, {"noSheet": True})
    assert get_topics_used() == 0


def test_ambiguous_question_offers_free_candidates(post_topic, get_topics_used):
    response = post_topic(text="une prime")

    assert set(response.json()["candidateSourceIds"][:2]) == {"birth_bonus", "christmas_bonus"}
    assert get_topics_used() == 0


def test_chosen_candidate_opens_the_topic(post_topic):
    response = post_topic(text="une prime", sourceId="birth_bonus")

    assert (response.status_code, response.json()["sourceIds"]) == (201, ["birth_bonus"])


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({}, {"text": ["blank"]}),
        ({"text": " \n "}, {"text": ["blank"]}),
        ({"text": "a" * 2001}, {"text": ["max_length"]}),
        ({"text": RSA_QUESTION, "id": "1"}, {"id": ["invalid"]}),
        ({"sourceId": "unpublished"}, {"sourceId": ["not_found"]}),
    ],
)
def test_invalid_field_is_named(post_topic, fields, expected_errors):
    response = post_topic(**fields)

    assert (response.status_code, response.json()["fields"]) == (400, expected_errors)


def test_text_of_2000_characters_is_accepted(post_topic):
    assert post_topic(text="RSA " * 499 + "RSA?").status_code == 201


def test_question_before_the_first_release_is_unavailable(api_client):
    response = api_client.post("/assistant/topics", {"id": uuid4(), "text": RSA_QUESTION})

    assert (response.status_code, response.json()["code"]) == (503, "content_unavailable")


def test_sixth_topic_is_refused(post_topic):
    status_codes = [post_topic(text=RSA_QUESTION).status_code for _ in range(6)]

    assert status_codes == [201, 201, 201, 201, 201, 402]


def test_paid_plan_removes_the_cap(post_topic, installation):
    EntitlementFactory(installation=installation, topics_used=5)
    PurchaseFactory(installation=installation)

    assert post_topic(text=RSA_QUESTION).status_code == 201


def test_retry_returns_the_stored_answer_at_the_cap(post_topic, installation, get_topics_used):
    EntitlementFactory(installation=installation, topics_used=4)
    topic_id = uuid4()
    first_response = post_topic(id=topic_id, text=RSA_QUESTION)

    response = post_topic(id=topic_id, text=DEPOSIT_QUESTION)

    assert (response.status_code, response.json()) == (200, first_response.json())
    assert get_topics_used() == 5


def test_topic_id_is_unique_per_installation(post_topic):
    body = {"id": uuid4(), "text": RSA_QUESTION}
    post_topic(**body)

    assert create_api_client().post("/assistant/topics", body).status_code == 201


def test_request_limit_counts_uncovered_questions(post_topic, settings):
    settings.RATE_LIMITS = {
        **settings.RATE_LIMITS,
        "assistant_request_per_installation": {settings.DAY: 1},
    }
    post_topic(text="météo")

    assert post_topic(text=RSA_QUESTION).status_code == 429


def test_deletion_removes_only_the_callers_topics(api_client, post_topic):
    post_topic(text=RSA_QUESTION)
    other_id = uuid4()
    create_api_client().post("/assistant/topics", {"id": other_id, "text": RSA_QUESTION})

    response = api_client.delete("/assistant/topics")

    assert response.status_code == 204
    assert [topic.client_id for topic in Topic.objects.all()] == [other_id]


def test_deletion_keeps_the_monthly_count(api_client, post_topic, get_topics_used):
    post_topic(text=RSA_QUESTION)

    api_client.delete("/assistant/topics")

    assert get_topics_used() == 1


def post_concurrently(clients, topic_ids):
    def post(arguments):
        client, topic_id = arguments
        return client.post("/assistant/topics", {"id": topic_id, "text": RSA_QUESTION}).status_code

    return Counter(run_concurrently(post, zip(clients, topic_ids, strict=True)))


@pytest.mark.django_db(transaction=True)
def test_40_simultaneous_topics_create_exactly_5(release, installation_id):
    clients = [create_api_client(installation_id=installation_id) for _ in range(40)]

    status_counts = post_concurrently(clients, [uuid4() for _ in clients])

    assert status_counts == {201: 5, 402: 35}
    assert Topic.objects.count() == 5


@pytest.mark.django_db(transaction=True)
def test_phones_of_one_user_share_the_cap(release):
    user = UserFactory()
    clients = [create_api_client(user=user) for _ in range(10)]

    assert post_concurrently(clients, [uuid4() for _ in clients]) == {201: 5, 402: 5}


@pytest.mark.django_db(transaction=True)
def test_simultaneous_retries_of_the_last_topic_all_succeed(release, installation, installation_id):
    EntitlementFactory(installation=installation, topics_used=4)
    clients = [create_api_client(installation_id=installation_id) for _ in range(10)]

    assert post_concurrently(clients, [uuid4()] * 10) == {201: 1, 200: 9}


def test_retry_returns_the_stored_answer_after_its_sheet_is_withdrawn(post_topic):
    body = {"id": str(uuid4()), "text": RSA_QUESTION, "sourceId": "rsa"}
    first_response = post_topic(**body)
    create_active_release(sheets={"birth_bonus": build_sheets()["birth_bonus"]})

    response = post_topic(**body)

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_failing_content_tool_gives_content_unavailable(post_topic, monkeypatch):
    build_content = Mock(side_effect=ContentToolError("node is not installed"))
    monkeypatch.setattr("apps.content.selectors.build_assistant_content", build_content)

    response = post_topic(text=RSA_QUESTION)

    assert (response.status_code, response.json()["code"]) == (503, "content_unavailable")
