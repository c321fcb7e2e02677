"""Delivery through Django's SMTP backend to a real SMTP server on the loopback interface."""

import email
import email.policy
import socket
import uuid
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller

from enquadre.finances import report_mail
from enquadre.finances.models import FinanceSettings
from test.factories.finances import FinanceSettingsFactory, SettledEntryFactory
from test.pdf import extract_pdf_text

UNKNOWN_ADDRESS = "unknown@example.com"
FULL_MAILBOX_ADDRESS = "full@example.com"


class Mailbox:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == UNKNOWN_ADDRESS:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if FULL_MAILBOX_ADDRESS in envelope.rcpt_tos:
            return "552 Mailbox full"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@pytest.fixture(autouse=True)
def smtp_settings(settings, account):
    with socket.create_server(("127.0.0.1", 0)) as unused_socket:
        settings.EMAIL_HOST, settings.EMAIL_PORT = unused_socket.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_USE_TLS = False
    settings.DEFAULT_FROM_EMAIL = "enquadre@example.com"
    FinanceSettingsFactory()
    SettledEntryFactory(patient__name="João da Conceição")
    return settings


@pytest.fixture
def messages(smtp_settings):
    controller = Controller(Mailbox(), hostname=smtp_settings.EMAIL_HOST, port=smtp_settings.EMAIL_PORT)
    controller.start()
    yield controller.handler.messages
    controller.stop()


def send_report(api_client, delivery_id=None):
    return api_client.post("/report-deliveries", {"id": delivery_id or uuid.uuid4(), "month": "2027-01"})


def read_attachment(message, filename):
    return next(part for part in message.iter_attachments() if part.get_filename() == filename).get_payload(
        decode=True
    )


def test_mail_goes_to_the_accountant_with_replies_to_the_owner(api_client, account, messages):
    send_report(api_client)

    [message] = messages
    assert (message["To"], message["Reply-To"]) == ("contador@example.com", account.owner_email)


def test_attached_csv_equals_the_download(api_client, messages):
    send_report(api_client)

    expected_content = api_client.get("/finance-reports/csv", {"month": "2027-01"}).content
    assert read_attachment(messages[0], "relatorio-financeiro-2027-01.csv") == expected_content


def test_attached_pdf_has_the_payments(api_client, messages):
    send_report(api_client)

    assert "João da Conceição" in extract_pdf_text(
        read_attachment(messages[0], "relatorio-financeiro-2027-01.pdf")
    )


def test_line_break_in_the_name_stays_inside_the_subject(api_client, account, messages):
    account.name = "Helena\nBcc: other@example.com"
    account.save()

    send_report(api_client)

    assert "Helena Bcc: other@example.com" in messages[0]["Subject"]


def test_replayed_delivery_sends_one_mail(api_client, messages):
    delivery_id = uuid.uuid4()
    send_report(api_client, delivery_id)

    send_report(api_client, delivery_id)

    assert len(messages) == 1


def test_report_shows_its_last_delivery(api_client, messages):
    send_report(api_client)

    delivery = api_client.get("/finance-reports", {"month": "2027-01"}).json()["last_delivery"]

    assert (delivery["outcome"], delivery["recipient"]) == ("sent", "contador@example.com")


def test_refused_address_is_reported(api_client, messages):
    FinanceSettings.objects.update(accountant_email=UNKNOWN_ADDRESS)

    assert send_report(api_client).json()["outcome"] == "address_refused"


def test_rejected_message_is_reported_as_failed(api_client, messages):
    FinanceSettings.objects.update(accountant_email=FULL_MAILBOX_ADDRESS)

    assert send_report(api_client).json()["outcome"] == "failed"


def test_delivery_needs_an_accountant_address(api_client):
    FinanceSettings.objects.update(accountant_email="")

    assert send_report(api_client).json()["code"] == "accountant_email_missing"


def test_delivery_needs_a_mail_server(api_client, settings):
    settings.EMAIL_HOST = ""

    assert send_report(api_client).json()["code"] == "report_mail_unavailable"


def test_deliveries_are_rate_limited(api_client, messages, monkeypatch):
    monkeypatch.setattr(
        report_mail, "DELIVERY_RATE_LIMIT", replace(report_mail.DELIVERY_RATE_LIMIT, max_attempt_count=1)
    )
    send_report(api_client)

    assert (send_report(api_client).status_code, len(messages)) == (429, 1)
