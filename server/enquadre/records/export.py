"""The patient's record as a PDF. record.typ lays out the chapters that are built here."""

import math
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from django.db import models
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import RequestError
from enquadre.core.formatting import format_cpf, format_instant, format_local_time, format_long_date
from enquadre.core.pdf import render_pdf
from enquadre.patients.models import Patient
from enquadre.records.models import NOTE_TEXT_FIELDS, Anamnesis, Formulation, ProgressNote
from enquadre.scheduling.models import Modality


class RecordSection(models.TextChoices):
    ANAMNESIS = "anamnesis"
    FORMULATION = "formulation"
    NOTES = "notes"
    # Each transcript follows its note, so it has no effect without NOTES.
    TRANSCRIPTS = "transcripts"


DEFAULT_SECTIONS = (RecordSection.ANAMNESIS, RecordSection.FORMULATION, RecordSection.NOTES)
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


@dataclass(frozen=True)
class Entry:
    # Pairs of label and text.
    fields: Sequence[tuple[str, str]] = ()
    heading: str = ""
    detail: str = ""
    footnote: str = ""


@dataclass(frozen=True)
class Chapter:
    title: str
    entries: Sequence[Entry]
    subtitle: str = ""


def render_record_pdf(
    patient: Patient,
    sections: Collection[str] = DEFAULT_SECTIONS,
    *,
    note_period: NotePeriod | None = None,
    max_notes_length: float = math.inf,
) -> bytes:
    chapters = []
    if RecordSection.ANAMNESIS in sections:
        chapters += _build_anamnesis_chapters(patient)
    if RecordSection.FORMULATION in sections:
        chapters.append(_build_formulation_chapter(patient))
    if RecordSection.NOTES in sections:
        field_names = tuple(NOTE_FIELD_LABELS) if RecordSection.TRANSCRIPTS in sections else NOTE_TEXT_FIELDS
        chapters.append(_build_notes_chapter(patient, field_names, note_period, max_notes_length))
    data = {
        "title_parts": _("Psychological record").split(maxsplit=1),
        "identification": _build_identification(patient),
        "notice": _("Confidential document, protected by professional secrecy (Resolução CFP 01/2009)."),
        "empty_chapter_text": _("Nothing recorded."),
        "chapters": chapters,
    }
    return render_pdf("records/record.typ", title=f"{_('Psychological record')} · {patient.name}", data=data)


def _build_identification(patient: Patient) -> list[tuple[str, str]]:
    fields = [
        (_("Patient"), patient.name),
        (_("Date of birth"), format_long_date(patient.birth_date) if patient.birth_date else ""),
        ("CPF", format_cpf(patient.cpf)),
        (_("Legal guardian"), patient.guardian_name),
        (_("Date of issue"), format_instant(timezone.now())),
    ]
    return [(label, text) for label, text in fields if text]


def _build_anamnesis_chapters(patient: Patient) -> list[Chapter]:
    anamneses = Anamnesis.objects.filter(patient=patient).order_by("created_at")
    chapters = []
    for sections, answered_at in anamneses.values_list("sections", "link__used_at"):
        if answered_at is None:
            continue
        entries = [
            Entry(
                heading=section["title"],
                fields=[
                    (item["question"], item["answer"] or _("Left blank.")) for item in section["answers"]
                ],
            )
            for section in sections
        ]
        subtitle = _("Answered through a link on %(instant)s") % {"instant": format_instant(answered_at)}
        chapters.append(Chapter(_("Anamnesis"), entries, subtitle))
    return chapters or [Chapter(_("Anamnesis"), [])]


def _build_formulation_chapter(patient: Patient) -> Chapter:
    entries = [
        Entry(fields=[("", formulation.body)], footnote=_describe_authorship(formulation))
        for formulation in Formulation.objects.filter(patient=patient)
    ]
    return Chapter(_("Case formulation"), entries)


def _build_notes_chapter(
    patient: Patient, field_names: Sequence[str], period: NotePeriod | None, max_length: float
) -> Chapter:
    notes = ProgressNote.objects.filter(patient=patient).select_related("session")
    subtitle = ""
    if period:
        notes = notes.filter(clinical_date__range=period)
        dates = {name: format_long_date(value) for name, value in period._asdict().items()}
        subtitle = _("Only those from %(start_date)s to %(end_date)s") % dates
    if "transcript" not in field_names:
        notes = notes.defer("transcript")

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
    footnotes = [_describe_authorship(note)]
    if note.ai_generated:
        footnotes.append(_("Drafted by AI, then reviewed and approved by the author"))
    return Entry(
        heading=format_long_date(note.clinical_date),
        detail=" · ".join(details),
        fields=[(str(NOTE_FIELD_LABELS[name]), text) for name, text in texts.items() if text],
        footnote="\n".join(footnotes),
    )


def _describe_authorship(text: ProgressNote | Formulation) -> str:
    account = get_active_account()
    author = f"{account.name} · CRP {account.reg_number}" if account.reg_number else account.name
    lines = [f"{author} · " + _("Written on %(instant)s") % {"instant": format_instant(text.created_at)}]
    if text.revision_number > 1:
        lines.append(_("Last edited on %(instant)s") % {"instant": format_instant(text.updated_at)})
    return "\n".join(lines)
