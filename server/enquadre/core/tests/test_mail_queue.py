from datetime import timedelta
from smtplib import SMTPRecipientsRefused

import pytest

from enquadre.core.mail_queue import queue_email
from enquadre.core.models import EmailState, OutgoingEmail
from test.mail import fail_mail

pytestmark = pytest.mark.usefixtures("current_time", "account")

ADDRESS = "marina@example.com"


def queue_sample_email(**fields):
    return queue_email(**{"recipient": ADDRESS, "subject": "Subject", "body": "secret link"} | fields)


def test_scan_sends_email_once_when_its_task_was_lost(advance_clock, mailoutbox):
    queue_sample_email()

    advance_clock(timedelta(minutes=2))
    advance_clock(timedelta(minutes=2))

    assert [email.to for email in mailoutbox] == [[ADDRESS]]


@pytest.mark.parametrize(
    ("error", "expected_state"),
    [
        (ConnectionRefusedError(), EmailState.SENT),
        (SMTPRecipientsRefused({ADDRESS: (450, b"Greylisted")}), EmailState.SENT),
        (SMTPRecipientsRefused({ADDRESS: (550, b"No such user")}), EmailState.FAILED),
    ],
)
def test_only_temporary_failure_is_retried(run_on_commit, advance_clock, error, expected_state):
    with fail_mail(error), run_on_commit():
        queue_sample_email()

    advance_clock(timedelta(minutes=2))

    assert OutgoingEmail.objects.get().state == expected_state


def test_email_fails_after_one_day(advance_clock):
    queue_sample_email()

    advance_clock(timedelta(days=1, minutes=1))

    assert OutgoingEmail.objects.get().state == EmailState.FAILED


def test_body_is_erased_once_sent(run_on_commit):
    with run_on_commit():
        queue_sample_email()

    assert OutgoingEmail.objects.get().body == ""


def test_sending_invalidates_given_resources(run_on_commit, invalidated_resources):
    with run_on_commit():
        queue_sample_email(resources=["documents"])

    assert invalidated_resources == {"documents"}


def test_line_break_stays_inside_subject(run_on_commit, mailoutbox):
    with run_on_commit():
        queue_sample_email(subject="Helena\nBcc: other@example.com")

    assert mailoutbox[0].subject == "Helena Bcc: other@example.com"


def test_nothing_is_queued_without_mail_server(settings):
    settings.EMAIL_HOST = ""

    queue_sample_email()

    assert not OutgoingEmail.objects.exists()
