from datetime import timedelta

import pytest

from enquadre.accounts.models import Account
from enquadre.accounts.subscriptions import is_account_operating
from enquadre.core.mail_queue import queue_email
from enquadre.messaging.channel import RetryableSendError
from enquadre.patient_links.models import LinkPurpose
from enquadre.patient_links.services import issue_link
from test.factories.patients import PatientFactory
from test.factories.scheduling import SessionFactory

pytestmark = pytest.mark.usefixtures("current_time")


def test_deletion_needs_password(api_client, request_deletion):
    request_deletion("wrong")

    assert api_client.get("/account").json()["purge_at"] is None


def test_email_gives_purge_date(request_deletion, mailoutbox):
    request_deletion()

    assert "25 de janeiro de 2027, às 09:00" in mailoutbox[0].body


def test_repeated_request_keeps_first_date(request_deletion, advance_clock):
    request_deletion()
    advance_clock(timedelta(days=1))

    assert request_deletion().json()["purge_at"] == "2027-01-25T12:00:00Z"


def test_repeated_request_sends_no_second_email(request_deletion, mailoutbox):
    request_deletion()

    request_deletion()

    assert len(mailoutbox) == 1


def test_account_stops_operating(account, request_deletion):
    request_deletion()

    assert not is_account_operating(Account.objects.get(id=account.id))


def test_reminders_stop(request_deletion, advance_clock, current_time, message_channel):
    SessionFactory(start=current_time + timedelta(hours=25))
    request_deletion()

    advance_clock(timedelta(hours=1))

    assert message_channel.sent_messages == []


def test_reminder_awaiting_retry_is_withdrawn(request_deletion, advance_clock, current_time, message_channel):
    SessionFactory(start=current_time + timedelta(hours=25))
    message_channel.errors.append(RetryableSendError())
    advance_clock(timedelta(hours=1))
    request_deletion()

    advance_clock(timedelta(minutes=5))

    assert message_channel.sent_messages == []


def test_unsent_email_to_patient_is_withdrawn(account, request_deletion, advance_clock, mailoutbox):
    queue_email(recipient="marina@example.com", subject="Link", body="Link", patient_id=PatientFactory().id)
    request_deletion()

    advance_clock(timedelta(minutes=2))

    assert [email.to for email in mailoutbox] == [[account.owner_email]]


def test_patient_links_stop(request_deletion, client):
    url = issue_link(patient=PatientFactory(), purpose=LinkPurpose.ANAMNESIS, sends_on_whatsapp=False).url

    request_deletion()

    assert client.get(url).status_code == 410


def test_cancelling_resumes_reminders(
    api_client, request_deletion, advance_clock, current_time, message_channel
):
    SessionFactory(start=current_time + timedelta(hours=25))
    request_deletion()
    advance_clock(timedelta(hours=2))

    api_client.delete("/account/deletion")
    advance_clock(timedelta(minutes=1))

    assert len(message_channel.sent_messages) == 1


def test_cancelling_in_last_minute_keeps_account(api_client, request_deletion, advance_clock):
    request_deletion()
    advance_clock(timedelta(days=14, minutes=-1))

    api_client.delete("/account/deletion")
    advance_clock(timedelta(days=1))

    assert api_client.get("/account").json()["purge_at"] is None


def test_repeated_cancellation_succeeds(api_client, request_deletion):
    request_deletion()

    assert [api_client.delete("/account/deletion").status_code for _ in range(2)] == [200, 200]


def test_cancelling_is_refused_after_14_days(api_client, request_deletion, time_machine):
    request_deletion()

    time_machine.shift(timedelta(days=14))

    assert api_client.delete("/account/deletion").status_code == 401
