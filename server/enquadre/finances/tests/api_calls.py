import uuid


def build_payment_body(**overrides):
    return {"id": uuid.uuid4(), "date": "2027-01-10", "method": "pix"} | overrides


def post_payment(api_client, *entries, **overrides):
    return api_client.post(
        "/payments", build_payment_body(entry_ids=[entry.id for entry in entries], **overrides)
    )


def change_status(api_client, session, status, **options):
    return api_client.post(f"/sessions/{session.id}/status", {"status": status, **options})


def reopen_session(api_client, session):
    return api_client.post("/sessions/reopen", {"session_ids": [session.id]})


def charge_sessions(api_client, *sessions):
    return api_client.post("/session-charges", {"session_ids": [session.id for session in sessions]})


def get_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json()["field_errors"]]
