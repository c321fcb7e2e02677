"""What follows an attempt. The caller holds the transaction and the recording's row lock."""

from datetime import timedelta

from django.utils import timezone
from django.utils.translation import gettext

from enquadre.core.formatting import format_long_date
from enquadre.notifications.models import SubjectKind
from enquadre.notifications.notifier import Subject, get_notifier
from enquadre.recordings.audio.storage import delete_audio
from enquadre.recordings.models import Recording, RecordingFailure, RecordingState
from enquadre.recordings.states import close_recording, schedule_step, set_recording_state

MAX_ATTEMPT_COUNT = 3
# The audio is deleted after the last attempt, so these must outlast an outage.
TRANSCRIPTION_RETRY_DELAYS = [timedelta(minutes=30), timedelta(hours=12)]
SUMMARY_RETRY_DELAYS = [timedelta(minutes=2), timedelta(minutes=30)]


def store_transcript(recording: Recording, transcript: str) -> None:
    """The audio files are deleted only after the transaction that stores `transcript` commits."""
    if transcript:
        recording.transcript = transcript
        schedule_step(recording, RecordingState.SUMMARIZING)
        delete_audio(recording)
    else:
        close_recording(recording, RecordingState.DISCARDED, failure_reason=RecordingFailure.NO_SPEECH)
        _send_notification(recording, gettext("No speech found in the recording"))


def store_summary(recording: Recording, summary: dict[str, str]) -> None:
    recording.summary = summary
    set_recording_state(recording, RecordingState.READY)
    _send_notification(recording, gettext("Summary ready to review"))


def record_failed_attempt(recording: Recording) -> None:
    if recording.attempt_count < MAX_ATTEMPT_COUNT:
        _schedule_retry(recording)
    elif recording.transcript:
        set_recording_state(recording, RecordingState.FAILED, failure_reason=RecordingFailure.SUMMARY_FAILED)
        _send_notification(recording, gettext("Transcript ready, but the summary failed"))
    else:
        close_recording(
            recording, RecordingState.DISCARDED, failure_reason=RecordingFailure.TRANSCRIPTION_FAILED
        )
        _send_notification(recording, gettext("Transcription failed: the transcript is lost"), is_urgent=True)


def _schedule_retry(recording: Recording) -> None:
    if recording.transcript:
        failure_reason, delays = RecordingFailure.SUMMARY_FAILED, SUMMARY_RETRY_DELAYS
    else:
        failure_reason, delays = RecordingFailure.TRANSCRIPTION_FAILED, TRANSCRIPTION_RETRY_DELAYS
    set_recording_state(
        recording,
        RecordingState.FAILED,
        failure_reason=failure_reason,
        next_attempt_at=timezone.now() + delays[recording.attempt_count - 1],
    )


def _send_notification(recording: Recording, title: str, *, is_urgent: bool = False) -> None:
    session = recording.session
    session_date = recording.account.convert_to_local_date(session.start)
    get_notifier().send(
        recording.account_id,
        title,
        gettext("%(name)s, session of %(date)s.")
        % {"name": session.patient.name, "date": format_long_date(session_date)},
        subject=Subject(SubjectKind.RECORDING, recording.id, session.patient_id),
        is_urgent=is_urgent,
    )
