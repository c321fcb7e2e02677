import uuid
from datetime import timedelta
from itertools import cycle

from dev.seed import record_texts
from dev.seed.clock import get_past_instant, set_clock
from enquadre.core.account_scope import get_active_account
from enquadre.patient_links.models import PatientLink
from enquadre.patient_links.services import LINK_LIFETIME
from enquadre.patients.models import Patient
from enquadre.records.anamnesis.forms import FORM_CLASSES
from enquadre.records.anamnesis.services import send_anamnesis
from enquadre.records.models import NOTE_TEXT_FIELDS, Anamnesis, Formulation, ProgressNote
from enquadre.records.revisions import save_revision
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import SessionStatus

EDIT_DELAY = timedelta(hours=7, minutes=25)


def seed_records() -> None:
    """Create the active account's sample records. Today's done sessions are left without a note."""
    patients = {patient.name: patient for patient in Patient.objects.all()}
    ProgressNote.objects.bulk_create(note for patient in patients.values() for note in build_notes(patient))
    # seed_recordings gives this session a summary that awaits review.
    ProgressNote.objects.filter(patient=patients["Marina Albuquerque"]).latest("clinical_date").delete()
    seed_revisions(patients["Marina Albuquerque"])
    seed_past_anamnesis(patients["Marina Albuquerque"], answers=record_texts.ADULT_ANSWERS)
    seed_past_anamnesis(patients["Bento Figueiredo"], answers=record_texts.CHILD_ANSWERS)
    seed_past_anamnesis(patients["Thiago Sampaio"], answers=None)
    with set_clock(get_past_instant(age_days=1, hour=12, minute=55)):
        create_anamnesis(patients["Luíza Carvalho"])


def build_notes(patient: Patient) -> list[ProgressNote]:
    account = get_active_account()
    day_start = account.get_day_start(account.get_current_date())
    sessions = Session.objects.filter(patient=patient, status=SessionStatus.DONE, start__lt=day_start)
    sample_texts = cycle(record_texts.CHILD_NOTES if patient.guardian_name else record_texts.ADULT_NOTES)
    notes = []
    for index, session in enumerate(sessions.order_by("-start")):
        is_closing = patient.archived and index == 0
        texts = record_texts.CLOSING_NOTE if is_closing else next(sample_texts)
        note = ProgressNote(
            patient=patient,
            session=session,
            clinical_date=account.convert_to_local_date(session.start),
            is_closing=is_closing,
            created_at=session.end,
            updated_at=session.end,
            **dict(zip(NOTE_TEXT_FIELDS, texts, strict=True)),
        )
        notes.append(note)
    return notes


def seed_revisions(patient: Patient) -> None:
    """Give `patient` an edited formulation, and make the latest note an edited summary of a recording."""
    written_at = patient.created_at + timedelta(weeks=3)
    formulation = Formulation.objects.create(
        patient=patient,
        body=record_texts.FORMULATION.partition("\n\nManutenção")[0],
        created_at=written_at,
        updated_at=written_at,
    )
    edit_text(formulation, body=record_texts.FORMULATION)

    note = ProgressNote.objects.filter(patient=patient).latest("clinical_date")
    final_texts = {name: getattr(note, name) for name in ("clinical_date", *NOTE_TEXT_FIELDS)}
    note.ai_generated = True
    note.transcript = record_texts.TRANSCRIPT
    note.plan = "Manter o registro de pensamentos."
    edit_text(note, **final_texts)


def edit_text(text: ProgressNote | Formulation, **fields: object) -> None:
    with set_clock(text.created_at + EDIT_DELAY):
        save_revision(
            text, revision_id=uuid.uuid4(), base_revision_id=text.revision_id, conflicting_text=None, **fields
        )


def create_anamnesis(patient: Patient) -> Anamnesis:
    return send_anamnesis(anamnesis_id=uuid.uuid4(), patient_id=patient.id, sends_on_whatsapp=False)


def seed_past_anamnesis(patient: Patient, *, answers: dict[str, str] | None) -> None:
    """Create an anamnesis from before the first session. Without `answers`, its link has expired."""
    anamnesis = create_anamnesis(patient)
    anamnesis.created_at = patient.created_at
    if answers:
        form = FORM_CLASSES[anamnesis.kind](answers)
        form.full_clean()
        anamnesis.sections = form.serialize_sections()
    anamnesis.save()
    PatientLink.objects.filter(id=anamnesis.link_id).update(
        created_at=patient.created_at,
        expires_at=patient.created_at + LINK_LIFETIME,
        used_at=patient.created_at + timedelta(days=1) if answers else None,
    )
