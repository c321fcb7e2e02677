import hashlib
import uuid
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

import pytest

from enquadre.documents.models import Document, PracticeAddress
from enquadre.patient_links.models import PatientLink
from test.concurrency import run_concurrently
from test.factories.documents import DocumentFactory
from test.mail import fail_mail

EMAIL = "marina@example.com"


def test_hash_covers_text_with_psychologists_signature(send_link):
    PracticeAddress.objects.create(city="Recife")

    send_link(DocumentFactory(body="1. SIGILO\n\nHá sigilo."))

    expected_lines = [
        "Contrato de psicoterapia",
        "1. SIGILO",
        "Há sigilo.",
        "Recife, 11 de janeiro de 2027.",
        "Helena Prado",
        "Psicóloga(o) · CRP 06/154321",
        "Assinado eletronicamente em 11 de janeiro de 2027, às 09:00:00 (UTC-03:00)",
    ]
    assert (
        Document.objects.get().content_sha256
        == hashlib.sha256("\n".join(expected_lines).encode()).hexdigest()
    )


def test_sending_again_keeps_frozen_content(api_client, send_link, time_machine):
    document = DocumentFactory()
    send_link(document)
    expected_content = api_client.get(f"/documents/{document.id}").json()["content"]
    api_client.patch("/account", {"name": "Helena Lima"})
    time_machine.shift(timedelta(days=8))

    send_link(document)

    assert api_client.get(f"/documents/{document.id}").json()["content"] == expected_content


@pytest.mark.parametrize("blank", ["{paciente}", "[NOME DO PACIENTE]", "_____", "{"])
def test_text_with_blank_is_refused(send_link, blank):
    response = send_link(DocumentFactory(body=f"Contratante: {blank}."))

    assert response["field_errors"] == [
        {"field": "body", "code": "document_has_blank", "params": {"blank": blank}}
    ]


def test_refused_document_sends_no_message(send_link, message_channel):
    send_link(DocumentFactory(body="{paciente}"))

    assert message_channel.sent_messages == []


def test_account_without_crp_cannot_send(api_client, send_link):
    api_client.patch("/account", {"reg_number": ""})

    assert send_link(DocumentFactory())["code"] == "document_needs_crp"


def test_link_goes_to_guardians_phone(send_link, message_channel):
    send_link(DocumentFactory(patient__guardian_name="Carla Reis", patient__guardian_phone="+5511911112222"))

    assert [message.phone for message in message_channel.sent_messages] == ["+5511911112222"]


def test_repeated_request_sends_one_message(send_link, message_channel):
    document, request_id = DocumentFactory(), uuid.uuid4()

    send_link(document, request_id=request_id)
    send_link(document, request_id=request_id)

    assert len(message_channel.sent_messages) == 1


def test_new_link_replaces_previous_link(client, send_link):
    document = DocumentFactory()

    urls = [send_link(document)["url"], send_link(document)["url"]]

    assert [client.get(url).status_code for url in urls] == [410, 200]


def test_revoked_link_stops_working(api_client, client, send_link):
    document = DocumentFactory()
    url = send_link(document)["url"]

    api_client.post(f"/documents/{document.id}/revoke-link")

    assert client.get(url).status_code == 410


def test_revoked_link_shows_in_status(api_client, send_link):
    document = DocumentFactory()
    send_link(document)

    api_client.post(f"/documents/{document.id}/revoke-link")

    assert api_client.get(f"/documents/{document.id}").json()["status"] == "revoked"


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_leave_one_open_link(api_client):
    path = f"/documents/{DocumentFactory().id}/send"

    run_concurrently(lambda: api_client.post(path, {"request_id": uuid.uuid4(), "sends_on_whatsapp": False}))

    assert sorted(link.state for link in PatientLink.objects.all()) == ["open", "revoked"]


@pytest.mark.parametrize("is_declined", [True, False])
def test_answered_document_cannot_be_sent_for_signature(send_link, answer_document, is_declined):
    document = DocumentFactory()
    answer_document(document, is_declined=is_declined)

    assert send_link(document)["code"] == "document_answered"


def test_unsigned_document_has_no_copy_to_send(send_link):
    assert send_link(DocumentFactory(), action="send-copy")["code"] == "document_not_signed"


def test_link_is_sent_by_email_too(send_link, mailoutbox):
    url = send_link(DocumentFactory(patient__email=EMAIL))["url"]

    assert [email.to for email in mailoutbox if url in email.body] == [[EMAIL]]


def test_email_of_revoked_link_is_not_sent(api_client, send_link, advance_clock, mailoutbox):
    document = DocumentFactory(patient__email=EMAIL)
    with fail_mail(ConnectionRefusedError()):
        send_link(document)
    api_client.post(f"/documents/{document.id}/revoke-link")

    advance_clock(timedelta(minutes=2))

    assert mailoutbox == []


def test_refused_address_is_reported(api_client, send_link):
    document = DocumentFactory(patient__email=EMAIL)

    with fail_mail(SMTPRecipientsRefused({EMAIL: (550, b"No such user")})):
        send_link(document)

    assert api_client.get(f"/documents/{document.id}").json()["email"] == {
        "recipient": EMAIL,
        "state": "failed",
    }
