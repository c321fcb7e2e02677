import uuid
from datetime import timedelta

import pytest

from enquadre.accounts.models import Account
from enquadre.messaging.channel import PermanentSendError, RetryableSendError
from enquadre.patients.models import Patient
from enquadre.reminders.tasks import create_due_reminder
from enquadre.scheduling.models import Session
from test.concurrency import run_concurrently
from test.factories.patients import PatientFactory
from test.factories.scheduling import SessionFactory

pytestmark = pytest.mark.usefixtures("current_time", "account")


def get_status():
    return Session.objects.get().status


@pytest.fixture
def failed_reminder(session, advance_clock, message_channel):
    message_channel.errors.append(PermanentSendError("recipient_unreachable"))
    advance_clock(timedelta(hours=1))


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 0), (60, 1)])
def test_reminder_is_sent_24_hours_before_start(
    session, advance_clock, message_channel, elapsed_minutes, expected_count
):
    advance_clock(timedelta(minutes=elapsed_minutes))

    assert len(message_channel.sent_messages) == expected_count


def test_reminder_has_local_time_in_account_language(reminder_message):
    assert (
        "Marina com Helena Prado, marcada para terça-feira, 12 de janeiro, às 10:00"
        in reminder_message.content["text"]
    )


def test_reminder_has_personal_note(api_client, session, advance_clock, message_channel):
    api_client.patch("/reminder-settings", {"personal_note": "Sala 42,\n{{1}} andar"})

    advance_clock(timedelta(hours=1))

    assert "Sobre esta sessão: Sala 42, {{1}} andar" in message_channel.sent_messages[0].content["text"]


def test_reminder_goes_to_guardian(session, advance_clock, message_channel):
    Patient.objects.update(guardian_name="Carla", guardian_phone="+5521999998888")

    advance_clock(timedelta(hours=1))

    assert message_channel.sent_messages[0].phone == "+5521999998888"


def test_later_scans_send_nothing(reminder_message, advance_clock, message_channel):
    advance_clock(timedelta(hours=1))

    assert message_channel.sent_messages == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_create_one_reminder(current_time, message_channel):
    session = SessionFactory(start=current_time + timedelta(hours=5))

    run_concurrently(lambda: create_due_reminder(session.id, current_time), thread_count=4)

    assert len(message_channel.sent_messages) == 1


def test_late_booking_is_reminded_immediately(api_client, current_time, run_on_commit, message_channel):
    body = {
        "id": uuid.uuid4(),
        "patient": PatientFactory().id,
        "duration_minutes": 50,
        "modality": "online",
        "price": None,
    }

    with run_on_commit():
        api_client.post("/sessions", body | {"start": current_time + timedelta(hours=5)})

    assert len(message_channel.sent_messages) == 1


@pytest.mark.parametrize(
    ("model", "fields"),
    [
        (Session, {"status": "cancelled"}),
        (Session, {"status": "confirmed"}),
        (Session, {"start": "2027-01-10T10:00:00Z"}),
        (Patient, {"reminders_enabled": False}),
        (Account, {"subscription_active": False}),
        (Account, {"deletion_requested_at": "2027-01-10T10:00:00Z"}),
    ],
)
def test_ineligible_session_gets_no_reminder(session, advance_clock, message_channel, model, fields):
    model.objects.update(**fields)

    advance_clock(timedelta(hours=1))

    assert message_channel.sent_messages == []


def test_cancelling_withdraws_reminder_awaiting_retry(api_client, session, advance_clock, message_channel):
    message_channel.errors.append(RetryableSendError())
    advance_clock(timedelta(hours=1))

    api_client.post(f"/sessions/{session.id}/status", {"status": "cancelled"})

    advance_clock(timedelta(minutes=5))
    assert message_channel.sent_messages == []


def test_new_start_gets_new_reminder(api_client, session, reminder_message, advance_clock, message_channel):
    api_client.patch(f"/sessions/{session.id}", {"start": session.start + timedelta(hours=1)})

    advance_clock(timedelta(hours=1))

    assert "às 11:00" in message_channel.sent_messages[0].content["text"]


@pytest.mark.parametrize(("remaining_minutes", "expected_status"), [(121, "scheduled"), (120, "no_answer")])
def test_no_answer_falls_two_hours_before_start(
    reminder_message, advance_clock, remaining_minutes, expected_status
):
    advance_clock(timedelta(hours=24, minutes=-remaining_minutes))

    assert get_status() == expected_status


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(29, "scheduled"), (30, "no_answer")])
def test_last_minute_booking_gets_30_minutes_to_reply(
    current_time, advance_clock, elapsed_minutes, expected_status
):
    SessionFactory(start=current_time + timedelta(hours=1))
    advance_clock(timedelta())

    advance_clock(timedelta(minutes=elapsed_minutes))

    assert get_status() == expected_status


def test_failed_send_does_not_become_no_answer(failed_reminder, advance_clock):
    advance_clock(timedelta(hours=23))

    assert get_status() == "scheduled"


def test_failed_send_is_logged_with_reason(api_client, session, failed_reminder):
    [reminder] = api_client.get("/reminders", {"session": session.id}).json()

    assert reminder["message"]["failure_reason"] == "recipient_unreachable"


def test_second_resend_sends_nothing(api_client, session, failed_reminder, run_on_commit, message_channel):
    for _ in range(2):
        with run_on_commit():
            api_client.post("/reminders", {"id": uuid.uuid4(), "session": session.id})

    assert len(message_channel.sent_messages) == 1


def test_settings_report_missing_credentials(api_client, message_channel):
    message_channel.has_credentials = False

    assert api_client.get("/reminder-settings").json()["is_whatsapp_available"] is False
