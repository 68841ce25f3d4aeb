def test_health_is_ok_with_a_database(api_client):
    response = api_client.get("/health")

    assert response.json() == {"status": "ok"}
