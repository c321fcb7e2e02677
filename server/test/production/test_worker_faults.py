import json
import threading
import uuid

import pytest
from django.utils import timezone

from dev.local_deployment import wait_until
from dev.transcription.synthetic_audio import encode_audio, generate_speech
from enquadre.invoices.choices import InvoiceState
from enquadre.invoices.models import Invoice
from enquadre.recordings.models import Recording, RecordingState
from test.factories.finances import SettledEntryFactory
from test.factories.invoices import PATIENT_CPF, TaxSettingsFactory
from test.factories.recordings import SUMMARY_FIELDS, ConsentedSessionFactory
from test.production.actions import book_session, drop_database_connections

TRANSCRIPT = "I slept badly."


def upload_recording(web_client):
    audio = encode_audio(generate_speech(5))
    recording_id = str(uuid.uuid4())
    body = {
        "id": recording_id,
        "session": str(ConsentedSessionFactory().id),
        "language": "en",
        "byte_count": len(audio),
    }
    web_client.post("/recordings", json=body).raise_for_status()
    headers = {"Content-Type": "application/octet-stream"}
    web_client.put(f"/recordings/{recording_id}/audio", content=audio, headers=headers).raise_for_status()


@pytest.fixture
def stalled_transcriber(deployment, web_client, add_stub_endpoint):
    """The transcription server, while a worker waits for its answer."""
    choice = {"finish_reason": "stop", "message": {"content": json.dumps(SUMMARY_FIELDS)}}
    add_stub_endpoint("/v1/chat/completions", lambda: {"choices": [choice]})
    transcriber = add_stub_endpoint("/v1/audio/transcriptions", lambda: {"text": TRANSCRIPT})
    transcriber.is_answering.clear()
    deployment.start_processes("long_jobs", "short_jobs")
    upload_recording(web_client)
    wait_until(lambda: transcriber.request_bodies)
    return transcriber


def expire_claim_and_wait_for_summary(deployment):
    Recording.objects.update(next_attempt_at=timezone.now())
    deployment.enqueue_scans("enqueue_due_recordings")
    wait_until(lambda: Recording.objects.get().state == RecordingState.READY)


def test_transcription_of_killed_worker_is_resumed(deployment, stalled_transcriber):
    deployment.kill_processes("long_jobs")

    stalled_transcriber.is_answering.set()
    deployment.start_processes("long_jobs")
    expire_claim_and_wait_for_summary(deployment)

    assert Recording.objects.get().transcript == TRANSCRIPT


def test_transcription_that_lost_its_database_connection_is_resumed(deployment, stalled_transcriber):
    drop_database_connections()

    stalled_transcriber.is_answering.set()
    wait_until(lambda: "OperationalError" in deployment.log_path.read_text())
    expire_claim_and_wait_for_summary(deployment)

    assert Recording.objects.get().transcript == TRANSCRIPT


def test_reminder_is_sent_while_transcriptions_fill_the_long_queue(web_client, whatsapp, stalled_transcriber):
    upload_recording(web_client)
    wait_until(lambda: len(stalled_transcriber.request_bodies) == 2)

    book_session(web_client)
    wait_until(lambda: whatsapp.request_bodies)

    assert Recording.objects.filter(state=RecordingState.TRANSCRIBING).count() == 2


def test_invoice_of_killed_worker_is_issued_once(deployment, account, sefin):
    TaxSettingsFactory()
    payment = SettledEntryFactory(patient__cpf=PATIENT_CPF).payment
    is_worker_killed = threading.Event()
    sefin.response_hooks.append(lambda _: is_worker_killed.wait(timeout=90))
    deployment.variables |= sefin.environment_variables
    deployment.start_processes("web", "integration_jobs", "short_jobs")
    with deployment.create_client(account) as web_client:
        web_client.post(
            "/invoices", json={"payment_ids": [str(payment.id)], "kinds": ["nfse"]}
        ).raise_for_status()
    wait_until(lambda: sefin.nfse_by_dps_id)

    deployment.kill_processes("integration_jobs")
    is_worker_killed.set()
    Invoice.objects.update(next_attempt_at=timezone.now())
    deployment.start_processes("integration_jobs")
    deployment.enqueue_scans("enqueue_due_nfse_requests")
    wait_until(lambda: Invoice.objects.get().state == InvoiceState.ISSUED)

    assert sefin.routes.count("POST nfse") == 1
