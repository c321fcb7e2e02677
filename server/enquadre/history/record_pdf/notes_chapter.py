from datetime import date
from typing import NamedTuple

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from enquadre.core.errors import RequestError
from enquadre.core.formatting import format_local_time, format_long_date
from enquadre.history.record_pdf.parts import Chapter, Entry, describe_authorship
from enquadre.patients.models import Patient
from enquadre.records.models import NOTE_TEXT_FIELDS, ProgressNote
from enquadre.scheduling.models import Modality

NOTE_FIELD_LABELS = {
    "complaint": gettext_lazy("Main complaint"),
    "content": gettext_lazy("Reported content"),
    "observations": gettext_lazy("Observations"),
    "plan": gettext_lazy("Treatment plan"),
    "transcript": gettext_lazy("Automatic transcript"),
}


class NotePeriod(NamedTuple):
    start_date: date
    end_date: date


def build_notes_chapter(
    patient: Patient, *, includes_transcripts: bool, period: NotePeriod | None, max_length: float
) -> Chapter:
    notes = ProgressNote.objects.filter(patient=patient).select_related("session")
    field_names = tuple(NOTE_FIELD_LABELS) if includes_transcripts else NOTE_TEXT_FIELDS
    if not includes_transcripts:
        notes = notes.defer("transcript")
    subtitle = ""
    if period:
        notes = notes.filter(clinical_date__range=period)
        dates = {name: format_long_date(value) for name, value in period._asdict().items()}
        subtitle = _("Only those from %(start_date)s to %(end_date)s") % dates

    entries = []
    total_length = 0
    for note in notes.order_by("clinical_date", "created_at", "id").iterator(100):
        texts = {name: getattr(note, name) for name in field_names}
        total_length += sum(map(len, texts.values()))
        if total_length > max_length:
            raise RequestError(code="record_too_large", message=f"The notes exceed {max_length} characters")
        entries.append(_build_note_entry(note, texts))
    return Chapter(_("Progress notes"), entries, subtitle)


def _build_note_entry(note: ProgressNote, texts: dict[str, str]) -> Entry:
    details = [_("Closing note")] if note.is_closing else []
    if note.session:
        is_online = note.session.modality == Modality.ONLINE
        pattern = _("Online session at %(time)s") if is_online else _("In-person session at %(time)s")
        details.append(pattern % {"time": format_local_time(note.session.start)})
    footnotes = [describe_authorship(note)]
    if note.ai_generated:
        footnotes.append(_("Drafted by AI, then reviewed and approved by the author"))
    return Entry(
        heading=format_long_date(note.clinical_date),
        detail=" · ".join(details),
        fields=[(str(NOTE_FIELD_LABELS[name]), text) for name, text in texts.items() if text],
        footnote="\n".join(footnotes),
    )
