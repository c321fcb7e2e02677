import logging
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from enquadre.core.account_scope import activate_account_scope
from enquadre.core.jobs import enqueue_after_commit, lock_available_rows, register_scan
from enquadre.recordings import outcomes
from enquadre.recordings.claims import ClaimLostError, claim_recording, lock_claimed_recording, renew_claim
from enquadre.recordings.models import Recording, RecordingState
from enquadre.recordings.states import delete_recording
from enquadre.recordings.summarization import build_summary
from enquadre.recordings.transcription import build_transcript

# The phone still has the audio, so a later upload starts again from the first byte.
INCOMPLETE_UPLOAD_RETENTION = timedelta(days=3)

logger = logging.getLogger(__name__)


def enqueue_recording(recording: Recording) -> None:
    if recording.next_attempt_at:
        enqueue_after_commit(process_recording, recording.id, recording.next_attempt_at)


@shared_task
def process_recording(recording_id: UUID, enqueued_at: datetime) -> None:
    """Make one attempt at the recording's next step."""
    recording = _claim_due_recording(recording_id, current_time=max(enqueued_at, timezone.now()))
    if recording is None:
        return
    with activate_account_scope(recording.account), suppress(ClaimLostError):
        try:
            if recording.transcript:
                _summarize_recording(recording)
            else:
                _transcribe_recording(recording)
        except ClaimLostError:
            raise
        except Exception:
            logger.exception("Attempt %s at recording_id=%s failed", recording.attempt_count, recording.id)
            with lock_claimed_recording(recording):
                # A failed commit leaves unsaved values on the instance.
                recording.refresh_from_db()
                outcomes.record_failed_attempt(recording)


@transaction.atomic
def _claim_due_recording(recording_id: UUID, *, current_time: datetime) -> Recording | None:
    due_recording = Recording.unscoped.filter(id=recording_id, next_attempt_at__lte=current_time)
    recording = lock_available_rows(due_recording).first()
    if recording is None:
        return None
    with activate_account_scope(recording.account):
        if recording.attempt_count >= outcomes.MAX_ATTEMPT_COUNT:
            # The worker of the last attempt was killed.
            outcomes.record_failed_attempt(recording)
            return None
        claim_recording(recording)
    return recording


def _transcribe_recording(recording: Recording) -> None:
    transcript = build_transcript(recording, before_request=lambda: renew_claim(recording))
    with lock_claimed_recording(recording):
        outcomes.store_transcript(recording, transcript)
        enqueue_recording(recording)


def _summarize_recording(recording: Recording) -> None:
    summary = build_summary(
        recording.transcript, language=recording.language, before_request=lambda: renew_claim(recording)
    )
    with lock_claimed_recording(recording):
        outcomes.store_summary(recording, summary)


@register_scan(interval=timedelta(minutes=1))
def enqueue_due_recordings(*, current_time: datetime) -> None:
    due_recordings = Recording.unscoped.filter(next_attempt_at__lte=current_time).order_by("next_attempt_at")
    for recording_id in due_recordings.values_list("id", flat=True):
        enqueue_after_commit(process_recording, recording_id, current_time)


@register_scan(interval=timedelta(hours=1))
def delete_incomplete_uploads(*, current_time: datetime) -> None:
    incomplete_uploads = Recording.unscoped.filter(
        state=RecordingState.UPLOADING, created_at__lte=current_time - INCOMPLETE_UPLOAD_RETENTION
    )
    with transaction.atomic():
        for recording in lock_available_rows(incomplete_uploads):
            with activate_account_scope(recording.account):
                delete_recording(recording)
