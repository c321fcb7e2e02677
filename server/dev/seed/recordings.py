from dataclasses import asdict
from datetime import timedelta

from dev.transcription.stand_ins import SAMPLE_SUMMARIES, SAMPLE_TRANSCRIPTS
from enquadre.core.account_scope import get_active_account
from enquadre.patients.models import Patient
from enquadre.recordings.models import Recording, RecordingState
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import SessionStatus

CONSENTING_NAMES = ["Marina Albuquerque", "Rafael Nogueira", "Luíza Carvalho"]
SAMPLE_BYTE_COUNT = 11_500_000


def seed_recordings() -> None:
    """Record the consent of a few patients, and leave one summary to review."""
    Patient.objects.filter(name__in=CONSENTING_NAMES).update(
        recording_consent_date=get_active_account().get_current_date() - timedelta(weeks=6)
    )
    session = Session.objects.filter(patient__name=CONSENTING_NAMES[0], status=SessionStatus.DONE).latest(
        "start"
    )
    Recording.objects.create(
        session=session,
        created_at=session.end,
        language="pt-BR",
        state=RecordingState.READY,
        byte_count=SAMPLE_BYTE_COUNT,
        received_byte_count=SAMPLE_BYTE_COUNT,
        duration_seconds=48 * 60,
        transcript="\n\n".join(SAMPLE_TRANSCRIPTS["pt-BR"]),
        summary=asdict(SAMPLE_SUMMARIES["pt-BR"]),
    )
