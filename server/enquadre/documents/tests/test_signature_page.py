from datetime import date

import pytest

from enquadre.documents.models import DocumentState
from test.factories.documents import DocumentFactory


def test_page_shows_markup_as_text(client, send_link):
    url = send_link(DocumentFactory(body="<script>alert(1)</script>"))["url"]

    assert "&lt;script&gt;alert(1)" in client.get(url).text


def test_signing_stores_evidence(answer_document, current_time):
    document = DocumentFactory()

    answer_document(document)

    evidence = (document.state, document.signed_at, document.signer_name, document.signer_ip)
    assert evidence == (DocumentState.SIGNED, current_time, "Marina Albuquerque", "127.0.0.1")


def test_declining_stores_evidence(answer_document, current_time):
    document = DocumentFactory(has_recording_clause=True)

    answer_document(document, is_declined="true")

    evidence = (document.state, document.declined_at, document.signer_name, document.signer_ip)
    assert evidence == (DocumentState.DECLINED, current_time, "Marina Albuquerque", "127.0.0.1")


@pytest.mark.parametrize(("proxy_count", "expected_ip"), [(0, "127.0.0.1"), (1, "203.0.113.7")])
def test_forwarded_address_is_trusted_only_as_far_as_proxy_count(
    answer_document, settings, proxy_count, expected_ip
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    document = DocumentFactory()

    answer_document(document, headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.7"})

    assert document.signer_ip == expected_ip


@pytest.mark.parametrize(
    ("signer_name", "expected_state"),
    [
        ("João da Conceição", DocumentState.SIGNED),
        ("  JOAO  Pedro da Conceicao ", DocumentState.SIGNED),
        ("João", DocumentState.SENT),
        ("Pedro Alves", DocumentState.SENT),
        ("João " + "a" * 120, DocumentState.SENT),
        (" ", DocumentState.SENT),
    ],
)
def test_signature_requires_full_name_of_signer(answer_document, signer_name, expected_state):
    document = DocumentFactory(patient__name="João da Conceição")

    answer_document(document, signer_name=signer_name)

    assert document.state == expected_state


@pytest.mark.parametrize(
    ("signer_name", "expected_state"), [("山田 花子", DocumentState.SIGNED), ("? ?", DocumentState.SENT)]
)
def test_name_in_another_alphabet_is_compared(answer_document, signer_name, expected_state):
    document = DocumentFactory(patient__name="山田 花子")

    answer_document(document, signer_name=signer_name)

    assert document.state == expected_state


def test_patient_with_guardian_cannot_sign(answer_document):
    page = answer_document(DocumentFactory(patient__guardian_name="Carla Reis"))

    assert "deve ser assinado por Carla Reis" in page.text


def test_recording_clause_requires_answer(answer_document):
    page = answer_document(DocumentFactory(has_recording_clause=True))

    assert "Escolha se você autoriza" in page.text


@pytest.mark.parametrize(
    ("has_recording_clause", "answer", "expected_date"),
    [
        (True, {"recording_answer": "yes"}, date(2027, 1, 11)),
        (True, {"recording_answer": "no"}, None),
        (True, {"recording_answer": "yes", "is_declined": "true"}, date(2026, 5, 1)),
        (False, {"recording_answer": "yes"}, date(2026, 5, 1)),
        (False, {}, date(2026, 5, 1)),
    ],
)
def test_only_signed_clause_changes_recording_consent(
    answer_document, has_recording_clause, answer, expected_date
):
    document = DocumentFactory(
        has_recording_clause=has_recording_clause, patient__recording_consent_date=date(2026, 5, 1)
    )

    answer_document(document, **answer)

    assert document.patient.recording_consent_date == expected_date


@pytest.mark.parametrize(
    ("is_declined", "expected_title"),
    [(False, "Marina Albuquerque assinou um documento"), (True, "Marina Albuquerque recusou um documento")],
)
def test_answer_notifies_psychologist(answer_document, notifier_calls, is_declined, expected_title):
    document = DocumentFactory()

    answer_document(document, is_declined=is_declined)

    assert [(call.title, call.subject.id) for call in notifier_calls] == [(expected_title, document.id)]


def test_second_answer_changes_nothing(client, send_link):
    document = DocumentFactory()
    url = send_link(document)["url"]
    client.post(url, {"signer_name": "Marina Albuquerque"})

    client.post(url, {"signer_name": "Marina Albuquerque", "is_declined": "true"})

    document.refresh_from_db()
    assert document.state == DocumentState.SIGNED


@pytest.mark.parametrize(
    ("sends_on_whatsapp", "expected_templates"), [(True, ["document_link", "document_pdf_link"]), (False, [])]
)
def test_copy_follows_channel_of_signature_link(
    client, send_link, run_on_commit, message_channel, sends_on_whatsapp, expected_templates
):
    url = send_link(DocumentFactory(), sends_on_whatsapp=sends_on_whatsapp)["url"]

    with run_on_commit():
        client.post(url, {"signer_name": "Marina Albuquerque"})

    assert [
        message.content["template"]["name"] for message in message_channel.sent_messages
    ] == expected_templates


def test_signing_succeeds_after_whatsapp_loses_its_credentials(client, send_link, message_channel):
    url = send_link(DocumentFactory())["url"]
    message_channel.has_credentials = False

    assert "Baixar PDF" in client.post(url, {"signer_name": "Marina Albuquerque"}, follow=True).text
