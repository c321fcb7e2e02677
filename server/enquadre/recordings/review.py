"""The user's decisions on a draft. The caller holds the transaction and the recording's row lock."""

import uuid

from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import ConflictError
from enquadre.recordings.inference import Summary
from enquadre.recordings.models import OPEN_STATES, Recording, RecordingFailure, RecordingState
from enquadre.recordings.states import close_recording, schedule_step
from enquadre.recordings.tasks import enqueue_recording
from enquadre.records.notes import create_note


def approve_summary(recording: Recording, summary: Summary) -> None:
    """Save `summary`, as the user edited it, in one note. A repeated approval changes nothing."""
    if recording.state == RecordingState.APPROVED:
        _require_replay(recording, summary)
        return
    if not recording.transcript:
        raise ConflictError(
            code="transcript_unavailable", message=f"A recording with state={recording.state} has no draft"
        )
    session = recording.session
    recording.note = create_note(
        note_id=uuid.uuid4(),
        patient=session.patient,
        session=session,
        clinical_date=get_active_account().convert_to_local_date(session.start),
        complaint=summary.complaint,
        content=summary.content,
        observations=summary.observations,
        plan=summary.plan,
        transcript=recording.transcript,
        ai_generated=recording.summary is not None,
    )
    close_recording(recording, RecordingState.APPROVED)


def _require_replay(recording: Recording, summary: Summary) -> None:
    """Refuse text that no revision of the note has, which accepting would lose without notice."""
    note = recording.note
    revisions = [note, *note.revisions.all()] if note else []
    if summary not in [Summary(row.complaint, row.content, row.observations, row.plan) for row in revisions]:
        raise ConflictError(
            code="summary_already_approved", message=f"recording={recording.id} was approved with other text"
        )


def discard_recording(recording: Recording) -> None:
    if recording.state in OPEN_STATES:
        close_recording(recording, RecordingState.DISCARDED)


def retry_summary(recording: Recording) -> None:
    if recording.failure_reason == RecordingFailure.SUMMARY_FAILED:
        schedule_step(recording, RecordingState.SUMMARIZING)
        enqueue_recording(recording)
