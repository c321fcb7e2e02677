import uuid

import pytest


@pytest.fixture(autouse=True)
def frozen_clock(current_time):
    """Monday, 2027-01-11, at 09:00 in the account's time zone."""


@pytest.fixture
def send_link(api_client, run_on_commit):
    """A function that sends a document's link through the API, and returns the response body."""

    def send(document, *, action="send", **fields):
        body = {"request_id": uuid.uuid4(), "sends_on_whatsapp": True, **fields}
        with run_on_commit():
            return api_client.post(f"/documents/{document.id}/{action}", body).json()

    return send


@pytest.fixture
def answer_document(client, send_link, run_on_commit):
    """A function that sends a document, submits its signature page, reloads it, and returns the page."""

    def answer(document, *, headers=None, **fields):
        url = send_link(document)["url"]
        with run_on_commit():
            page = client.post(url, {"signer_name": "Marina Albuquerque", **fields}, headers=headers)
        document.refresh_from_db()
        return page

    return answer
