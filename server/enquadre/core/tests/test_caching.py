def test_api_response_forbids_caching(api_client):
    assert api_client.get("/patients")["Cache-Control"] == "no-store"
