"""State changes. The caller holds the transaction and the recording's row lock."""

from datetime import datetime
from uuid import UUID

from django.utils import timezone

from enquadre.core.invalidation import broadcast_invalidation
from enquadre.recordings.audio.storage import delete_audio
from enquadre.recordings.models import Recording, RecordingState


def set_recording_state(
    recording: Recording,
    state: RecordingState,
    *,
    failure_reason: str = "",
    next_attempt_at: datetime | None = None,
    claim_id: UUID | None = None,
) -> None:
    """Save `recording` with `state`. An attempt in progress loses its claim."""
    recording.state = state
    recording.failure_reason = failure_reason
    recording.next_attempt_at = next_attempt_at
    recording.claim_id = claim_id
    recording.save()
    broadcast_invalidation("recordings")


def schedule_step(recording: Recording, state: RecordingState) -> None:
    """Make the first attempt at the transcription or the summary due now."""
    recording.attempt_count = 0
    set_recording_state(recording, state, next_attempt_at=timezone.now())


def close_recording(recording: Recording, state: RecordingState, *, failure_reason: str = "") -> None:
    """Erase the audio and the draft."""
    delete_audio(recording)
    recording.transcript = ""
    recording.summary = None
    set_recording_state(recording, state, failure_reason=failure_reason)


def delete_recording(recording: Recording) -> None:
    delete_audio(recording)
    recording.delete()
    broadcast_invalidation("recordings")
