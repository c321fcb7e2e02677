from datetime import date
from uuid import UUID

from enquadre.core.invalidation import broadcast_invalidation
from enquadre.patients.models import Patient
from enquadre.records.models import ProgressNote, RecordEvent, RecordEventKind
from enquadre.scheduling.models import Session


def create_note(
    *,
    note_id: UUID,
    patient: Patient,
    clinical_date: date,
    complaint: str,
    content: str,
    observations: str,
    plan: str,
    session: Session | None = None,
    transcript: str = "",
    ai_generated: bool = False,
    is_closing: bool = False,
) -> ProgressNote:
    """Insert a note. Its first revision has the note's id, which a device knows before the server answers."""
    note = ProgressNote.objects.create(
        id=note_id,
        revision_id=note_id,
        patient=patient,
        session=session,
        clinical_date=clinical_date,
        complaint=complaint,
        content=content,
        observations=observations,
        plan=plan,
        transcript=transcript,
        ai_generated=ai_generated,
        is_closing=is_closing,
    )
    broadcast_invalidation("notes")
    return note


def move_note(note: ProgressNote, *, patient: Patient) -> None:
    """Move a misfiled note, with its revisions, to the record of `patient`. The caller holds a row lock."""
    if note.patient_id == patient.id:
        return
    RecordEvent.objects.create(patient_id=note.patient_id, kind=RecordEventKind.NOTE_MOVED)
    note.patient = patient
    note.session = None
    note.save(update_fields=["patient", "session"])
    broadcast_invalidation("notes")
