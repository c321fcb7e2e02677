from datetime import timedelta

import pytest
from django.utils import timezone

from dev.whatsapp.webhook_client import build_incoming_message, post_webhook
from enquadre.core.account_scope import activate_account_scope
from enquadre.reminders.models import Reply
from enquadre.reminders.tests.whatsapp_events import build_tap, post_tap, post_text
from enquadre.scheduling.models import Session
from test.database import read_raw_row
from test.factories.scheduling import SessionFactory

pytestmark = pytest.mark.usefixtures("current_time")


def get_statuses():
    return list(Session.objects.order_by("start").values_list("status", flat=True))


@pytest.fixture
def other_practice_reminder(reminder_message, other_account, advance_clock):
    """A later reminder that another account sent to the same phone."""
    with activate_account_scope(other_account):
        SessionFactory(start=timezone.now() + timedelta(hours=5))
    advance_clock(timedelta(minutes=1))


@pytest.mark.parametrize(
    ("label", "expected_status"), [("Confirmar", "confirmed"), ("Remarcar", "reschedule_requested")]
)
def test_tap_sets_status(reminder_message, label, expected_status):
    post_tap(reminder_message, label)

    assert get_statuses() == [expected_status]


def test_tap_invalidates_sessions(reminder_message, run_on_commit, invalidated_resources):
    with run_on_commit():
        post_tap(reminder_message, "Confirmar")

    assert "sessions" in invalidated_resources


def test_tap_affects_only_its_session_when_phone_is_shared(session, reminder_message, advance_clock):
    SessionFactory(start=session.start + timedelta(hours=1))
    advance_clock(timedelta(hours=1))

    post_tap(reminder_message, "Confirmar")

    assert get_statuses() == ["confirmed", "scheduled"]


def test_late_reply_replaces_no_answer(reminder_message, advance_clock):
    advance_clock(timedelta(hours=23))

    post_tap(reminder_message, "Confirmar")

    assert get_statuses() == ["confirmed"]


@pytest.mark.parametrize("status", ["cancelled", "done", "missed"])
def test_tap_does_not_reopen_closed_session(reminder_message, status):
    Session.objects.update(status=status)

    post_tap(reminder_message, "Confirmar")

    assert get_statuses() == [status]


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [({"start": "2027-01-20T13:00:00Z"}, "scheduled"), ({"price": "1.00"}, "confirmed")],
)
def test_only_new_start_invalidates_buttons(api_client, session, reminder_message, changes, expected_status):
    api_client.patch(f"/sessions/{session.id}", changes)

    post_tap(reminder_message, "Confirmar")

    assert get_statuses() == [expected_status]


def test_latest_tap_wins_when_delivered_out_of_order(reminder_message):
    post_tap(reminder_message, "Confirmar", sent_at=timezone.now() + timedelta(minutes=1))
    post_tap(reminder_message, "Remarcar")

    assert get_statuses() == ["confirmed"]


def test_duplicate_reschedule_tap_notifies_once(reminder_message, notifier_calls):
    tap = build_tap(reminder_message, "Remarcar")

    post_webhook(messages=[tap, tap])

    assert [call.title for call in notifier_calls] == ["Marina Albuquerque pediu para remarcar"]


def test_repeated_taps_get_one_acknowledgement(reminder_message, run_on_commit, message_channel):
    with run_on_commit():
        post_tap(reminder_message, "Remarcar")
        post_tap(reminder_message, "Remarcar")

    [acknowledgement] = message_channel.sent_messages
    assert acknowledgement.content["text"].startswith("Pedido recebido. Helena Prado")


def test_typed_reply_appears_in_log(api_client, session, reminder_message):
    post_text(reminder_message, "Vou atrasar")

    [reminder] = api_client.get("/reminders", {"session": session.id}).json()
    assert [reply["text"] for reply in reminder["replies"]] == ["Vou atrasar"]


def test_typed_reply_is_stored_encrypted(reminder_message):
    post_text(reminder_message, "Vou atrasar")

    assert "atrasar" not in read_raw_row(Reply.objects.get())


def test_notification_omits_typed_text(reminder_message, notifier_calls):
    post_text(reminder_message, "Vou atrasar")

    [call] = notifier_calls
    assert "atrasar" not in call.title + call.body


def test_voice_message_notifies_owner(reminder_message, notifier_calls):
    post_webhook(messages=[build_incoming_message(sender_id=reminder_message.recipient_id, type="audio")])

    assert len(notifier_calls) == 1


def test_typed_replies_get_one_acknowledgement_with_crisis_number(
    reminder_message, run_on_commit, message_channel
):
    with run_on_commit():
        post_text(reminder_message, "Oi")
        post_text(reminder_message, "Tem alguém?")

    [acknowledgement] = message_channel.sent_messages
    assert "CVV: 188" in acknowledgement.content["text"]


def test_typed_reply_of_person_with_two_practices_reaches_neither(reminder_message, other_practice_reminder):
    post_text(reminder_message, "Vou atrasar")

    assert not Reply.unscoped.exists()


def test_quoted_reply_reaches_quoted_practice(account, reminder_message, other_practice_reminder):
    post_text(reminder_message, "Vou atrasar", context={"id": reminder_message.provider_message_id})

    assert Reply.unscoped.get().account == account
