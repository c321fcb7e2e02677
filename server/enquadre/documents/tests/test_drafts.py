import uuid
from datetime import timedelta

import pytest

from enquadre.documents.models import Document, Template
from enquadre.messaging.channel import PermanentSendError
from enquadre.messaging.models import FailureReason
from test.database import read_raw_row
from test.factories.documents import DocumentFactory
from test.factories.patients import PatientFactory


def build_request(**fields):
    return {
        "id": uuid.uuid4(),
        "patient": PatientFactory().id,
        "template": "contract",
        "body": "Texto.",
        **fields,
    }


def list_values(api_client, field_name, **filters):
    return [row[field_name] for row in api_client.get("/documents", filters).json()["results"]]


def test_repeated_create_stores_one_draft(api_client):
    request = build_request()

    api_client.post("/documents", request)
    api_client.post("/documents", request)

    assert list_values(api_client, "status") == ["draft"]


def test_only_contract_takes_recording_clause(api_client):
    request = build_request(template="declaration", has_recording_clause=True)

    assert api_client.post("/documents", request).status_code == 400


def test_update_changes_only_text(api_client):
    document = DocumentFactory()

    api_client.patch(
        f"/documents/{document.id}", {"body": "Novo.", "state": "signed", "patient": PatientFactory().id}
    )

    assert Document.objects.values_list("body", "state", "patient").get() == (
        "Novo.",
        "draft",
        document.patient_id,
    )


def test_sent_text_cannot_change(api_client, send_link):
    document = DocumentFactory()
    send_link(document)

    assert (
        api_client.patch(f"/documents/{document.id}", {"body": "Novo."}).json()["code"] == "document_frozen"
    )


def test_repeated_edit_succeeds_after_sending(api_client, send_link):
    document = DocumentFactory()
    send_link(document)

    assert api_client.patch(f"/documents/{document.id}", {"body": document.body}).status_code == 200


def test_draft_can_be_deleted(api_client):
    api_client.delete(f"/documents/{DocumentFactory().id}")

    assert not Document.objects.exists()


def test_sent_document_cannot_be_deleted(api_client, send_link):
    document = DocumentFactory()
    send_link(document)

    assert api_client.delete(f"/documents/{document.id}").json()["code"] == "document_frozen"


def test_line_in_capitals_is_heading(api_client):
    document = DocumentFactory(body="1. SIGILO\r\nHá sigilo.\r\n\r\n")

    assert api_client.get(f"/documents/{document.id}").json()["content"]["paragraphs"] == [
        {"text": "1. SIGILO", "is_heading": True},
        {"text": "Há sigilo.", "is_heading": False},
    ]


def test_certificate_is_one_paragraph(api_client):
    document = DocumentFactory(template=Template.CERTIFICATE, body="Atesto.\n\nVale por 30 dias.")

    [paragraph] = api_client.get(f"/documents/{document.id}").json()["content"]["paragraphs"]

    assert paragraph["text"] == "Atesto. Vale por 30 dias."


@pytest.mark.parametrize("secret_text", ["ansiedade", "Marina", "127.0.0.1"])
def test_confidential_columns_are_stored_encrypted(answer_document, secret_text):
    document = DocumentFactory(body="Quadro de ansiedade.")

    answer_document(document)

    assert secret_text not in read_raw_row(document)


def test_list_filters_by_state(api_client, send_link):
    DocumentFactory()
    send_link(DocumentFactory())

    assert list_values(api_client, "status", state="sent") == ["sent"]


def test_list_filters_by_patient(api_client):
    document, _ = DocumentFactory.create_batch(2)

    assert list_values(api_client, "id", patient=document.patient_id) == [str(document.id)]


def test_list_shows_expired_link(api_client, send_link, time_machine):
    send_link(DocumentFactory())

    time_machine.shift(timedelta(days=7))

    assert list_values(api_client, "status") == ["expired"]


def test_list_shows_undelivered_link(api_client, send_link, message_channel):
    message_channel.errors.append(PermanentSendError(FailureReason.RECIPIENT_UNREACHABLE))

    send_link(DocumentFactory())

    assert list_values(api_client, "status") == ["not_delivered"]


def test_list_query_count_does_not_grow_with_rows(api_client, send_link, django_assert_max_num_queries):
    for document in DocumentFactory.create_batch(5):
        send_link(document)

    with django_assert_max_num_queries(3):
        api_client.get("/documents")
