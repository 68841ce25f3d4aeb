import gzip
import json

import pytest

from apps.content.services.releases import store_release
from tests.content.factories import build_snapshot, create_active_release

pytestmark = pytest.mark.django_db


def test_content_is_unavailable_before_the_first_release(api_client):
    response = api_client.get("/content")

    assert (response.status_code, response.json()["code"]) == (503, "content_unavailable")


@pytest.mark.parametrize("query", ["", "?since=2026-12-01.1", "?since=2030-01-01.1", "?since=%00"])
def test_any_other_version_gets_the_whole_release(api_client, query):
    create_active_release(searchLists={"words": {"title": "Synonymes"}})

    response = api_client.get(f"/content{query}")

    assert response.json()["searchLists"] == {"words": {"title": "Synonymes"}}
    assert response["Cache-Control"] == "no-store"


def test_active_version_gets_an_empty_304_from_one_query(api_client, django_assert_num_queries):
    create_active_release(rulesetVersion="2027-01-10.1")

    with django_assert_num_queries(1) as queries:
        response = api_client.get("/content?since=2027-01-10.1")

    assert (response.status_code, response.content) == (304, b"")
    assert "compressed_body" not in queries[0]["sql"]


def test_gzip_response_is_the_stored_body(api_client):
    release = create_active_release()

    response = api_client.get("/content", headers={"Accept-Encoding": "br, gzip;q=0.8"})

    assert response["Content-Encoding"] == "gzip"
    assert response.content == release.compressed_body
    assert json.loads(gzip.decompress(response.content))["schemaVersion"] == 1


def test_client_that_refuses_gzip_gets_plain_json(api_client):
    create_active_release()

    response = api_client.get("/content", headers={"Accept-Encoding": "gzip;q=0, identity"})

    assert response.json()["schemaVersion"] == 1


def test_pending_release_is_not_served(api_client):
    create_active_release(rulesetVersion="2027-01-10.1")
    store_release(snapshot=build_snapshot(rulesetVersion="2027-01-10.2"), author=None, reason="-")

    response = api_client.get("/content")

    assert response.json()["rulesetVersion"] == "2027-01-10.1"


def test_invalid_token_is_ignored(api_client):
    create_active_release()

    response = api_client.get("/content", headers={"Authorization": "Bearer expired"})

    assert response.status_code == 200
