import uuid
from datetime import timedelta

import pytest

from dev.whatsapp.webhook_client import build_incoming_message, post_webhook
from enquadre.messaging.channel import UnknownSendOutcomeError
from enquadre.messaging.models import OutgoingMessage
from enquadre.reminders.models import Reply
from enquadre.reminders.tests.whatsapp_events import post_status
from enquadre.reminders.webhook import compute_signature
from enquadre.scheduling.models import Session

WEBHOOK_PATH = "/webhooks/whatsapp"


def request_handshake(client, verify_token):
    return client.get(
        WEBHOOK_PATH, {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "42"}
    )


def post_body(client, body, signature):
    return client.post(WEBHOOK_PATH, body, "application/json", headers={"X-Hub-Signature-256": signature})


def test_handshake_returns_challenge(client, settings):
    settings.WHATSAPP_VERIFY_TOKEN = "expected"

    assert request_handshake(client, "expected").text == "42"


@pytest.mark.parametrize(("configured_token", "received_token"), [("expected", "wrong"), ("", "")])
def test_handshake_without_matching_token_is_refused(client, settings, configured_token, received_token):
    settings.WHATSAPP_VERIFY_TOKEN = configured_token

    assert request_handshake(client, received_token).status_code == 403


def test_signature_is_hmac_sha256_of_body(settings):
    # RFC 4231, test case 2.
    settings.WHATSAPP_APP_SECRET = "Jefe"

    signature = compute_signature(b"what do ya want for nothing?")

    assert signature == "sha256=5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843"


def test_signature_of_another_body_is_refused(client):
    assert post_body(client, b"{}", compute_signature(b"{ }")).status_code == 403


def test_every_request_is_refused_without_app_secret(client, settings):
    settings.WHATSAPP_APP_SECRET = ""

    assert post_body(client, b"{}", compute_signature(b"{}")).status_code == 403


@pytest.mark.parametrize(("byte_count", "expected_status"), [(3_000_000, 200), (4_000_000, 413)])
def test_body_limit_is_three_megabytes(client, byte_count, expected_status):
    body = b"{}".ljust(byte_count)

    assert post_body(client, body, compute_signature(body)).status_code == expected_status


@pytest.mark.parametrize("late_status", ["sent", "delivered", "failed", "played"])
def test_late_status_does_not_replace_read(reminder_message, late_status):
    post_status(reminder_message.id, "read")
    post_status(reminder_message.id, late_status)

    assert OutgoingMessage.objects.get().state == "read"


def test_status_of_unknown_message_is_ignored(reminder_message):
    post_status(uuid.uuid4(), "read")

    assert OutgoingMessage.objects.get().state == "sent"


def test_reaction_is_ignored(reminder_message):
    post_webhook(messages=[build_incoming_message(sender_id=reminder_message.recipient_id, type="reaction")])

    assert not Reply.objects.exists()


def test_status_settles_unconfirmed_message(session, advance_clock, message_channel):
    message_channel.errors.append(UnknownSendOutcomeError())
    advance_clock(timedelta(hours=1))
    advance_clock(timedelta(minutes=10))

    post_status(OutgoingMessage.objects.get().id, "delivered")

    assert OutgoingMessage.objects.get().state == "delivered"


def test_late_failure_reverts_no_answer(reminder_message, advance_clock):
    advance_clock(timedelta(hours=23))

    post_status(reminder_message.id, "failed", errors=[{"code": 131026}])

    assert Session.objects.get().status == "scheduled"
