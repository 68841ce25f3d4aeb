from uuid import uuid4

import pytest

from apps.assistant.evaluation import build_directory_index
from apps.assistant.retrieval import cache
from tests.assistant.factories import RSA_QUESTION, build_sheets
from tests.content.factories import create_active_release


@pytest.fixture(autouse=True)
def _use_empty_classifier_cache(monkeypatch):
    monkeypatch.setattr(cache, "classifier_cache", cache.ClassifierCache())


@pytest.fixture
def release(db):
    exclusions = ["recette de gâteau", "météo de demain", "contrôle technique du véhicule"]
    return create_active_release(
        sheets=build_sheets(), searchLists={"other": {"title": "Autre", "exclusions": exclusions}}
    )


@pytest.fixture
def post_topic(api_client, release):
    def post(**fields):
        return api_client.post(
            "/assistant/topics",
            {"id": str(uuid4()), **fields},
            format="multipart" if "photo" in fields else "json",
        )

    return post


@pytest.fixture
def messages_path(post_topic):
    """The follow-up route of a topic about the RSA."""
    topic_id = uuid4()
    post_topic(id=str(topic_id), text=RSA_QUESTION)
    return f"/assistant/topics/{topic_id}/messages"


@pytest.fixture
def get_topics_used(api_client):
    return lambda: api_client.get("/entitlement").json()["topicsUsed"]


@pytest.fixture(scope="session")
def directory_index():
    """The index of the real content directory."""
    return build_directory_index()
