from datetime import date
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db.models import OuterRef, Subquery
from django.db.models.functions import Coalesce, Length, TruncDate

from enquadre.core.account_scope import get_active_account
from enquadre.core.text import remove_accents
from enquadre.patients.models import Patient
from enquadre.records.models import NOTE_TEXT_FIELDS, Formulation, ProgressNote
from enquadre.scheduling.models import Session

NEWEST_NOTE_FIRST = ("-clinical_date", "-created_at", "-id")
SEARCH_PAGE_SIZE = 20


def get_formulation(patient: Patient) -> Formulation:
    """Return the stored formulation, or an unsaved blank one: revision 0, which has the patient's id."""
    formulation = Formulation.objects.filter(patient=patient).first()
    return formulation or Formulation(patient=patient, revision_id=patient.id, revision_number=0)


def find_last_note_with_plan(session: Session) -> ProgressNote | None:
    """Return the latest note that has a plan, up to the date of `session` and apart from its own notes."""
    session_date = get_active_account().convert_to_local_date(session.start)
    notes = ProgressNote.objects.filter(patient_id=session.patient_id, clinical_date__lte=session_date)
    notes_with_plan = notes.exclude(session=session).alias(length=Length("plan")).filter(length__gt=0)
    return notes_with_plan.defer("transcript").order_by(*NEWEST_NOTE_FIRST).first()


def list_session_notes(month_start: date) -> list[dict[str, Any]]:
    """Return the id of the latest note of each session of the month that has one.

    A note that was written without a session counts for the patient's sessions on its clinical date.
    """
    account = get_active_account()
    sessions = Session.objects.filter(
        start__gte=account.get_day_start(month_start),
        start__lt=account.get_day_start(month_start + relativedelta(months=1)),
    )
    note_ids = ProgressNote.objects.order_by("-created_at").values("id")
    linked_note_ids = note_ids.filter(session=OuterRef("id"))
    standalone_note_ids = note_ids.filter(
        session=None, patient=OuterRef("patient"), clinical_date=OuterRef("date")
    )
    id_pairs = sessions.annotate(date=TruncDate("start", tzinfo=account.tzinfo)).values_list(
        "id", Coalesce(Subquery(linked_note_ids[:1]), Subquery(standalone_note_ids[:1]))
    )
    return [{"session": session_id, "note": note_id} for session_id, note_id in id_pairs if note_id]


def search_notes(*, patient_id: UUID, text: str, offset: int) -> tuple[list[ProgressNote], int | None]:
    """Return a page of the notes that contain every word of `text`, and the offset of the next page.

    The notes are encrypted, so they are matched here, one by one, and no search index holds their words.
    """
    words = remove_accents(text).lower().split()
    notes = ProgressNote.objects.filter(patient_id=patient_id).defer("transcript")
    matching_notes: list[ProgressNote] = []
    for index, note in enumerate(notes.order_by(*NEWEST_NOTE_FIRST)[offset:].iterator(100), start=offset):
        note_text = remove_accents(" ".join(getattr(note, name) for name in NOTE_TEXT_FIELDS)).lower()
        if all(word in note_text for word in words):
            if len(matching_notes) == SEARCH_PAGE_SIZE:
                return matching_notes, index
            matching_notes.append(note)
    return matching_notes, None
