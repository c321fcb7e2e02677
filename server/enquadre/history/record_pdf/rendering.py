import math
from collections.abc import Collection

from django.db import models
from django.utils import timezone
from django.utils.translation import gettext as _

from enquadre.core.formatting import format_cpf, format_instant, format_long_date
from enquadre.core.pdf import render_pdf
from enquadre.history.record_pdf.chapters import (
    build_anamnesis_chapters,
    build_assessments_chapter,
    build_documents_chapter,
    build_formulation_chapter,
)
from enquadre.history.record_pdf.notes_chapter import NotePeriod, build_notes_chapter
from enquadre.patients.models import Patient


class RecordSection(models.TextChoices):
    ANAMNESIS = "anamnesis"
    FORMULATION = "formulation"
    NOTES = "notes"
    DOCUMENTS = "documents"
    # Each transcript follows its note, so it has no effect without NOTES.
    TRANSCRIPTS = "transcripts"
    ASSESSMENTS = "assessments"


# The sections that the patient may read. CFP Resolution 01/2009 restricts assessment material to the author.
DEFAULT_SECTIONS = (
    RecordSection.ANAMNESIS,
    RecordSection.FORMULATION,
    RecordSection.NOTES,
    RecordSection.DOCUMENTS,
)


def render_record_pdf(
    patient: Patient,
    sections: Collection[str] = DEFAULT_SECTIONS,
    *,
    note_period: NotePeriod | None = None,
    max_notes_length: float = math.inf,
) -> bytes:
    chapters = []
    if RecordSection.ANAMNESIS in sections:
        chapters += build_anamnesis_chapters(patient)
    if RecordSection.FORMULATION in sections:
        chapters.append(build_formulation_chapter(patient))
    if RecordSection.NOTES in sections:
        chapters.append(
            build_notes_chapter(
                patient,
                includes_transcripts=RecordSection.TRANSCRIPTS in sections,
                period=note_period,
                max_length=max_notes_length,
            )
        )
    if RecordSection.DOCUMENTS in sections:
        chapters.append(build_documents_chapter(patient))
    if RecordSection.ASSESSMENTS in sections:
        chapters.append(build_assessments_chapter(patient))
    title = _("Psychological record")
    data = {
        "title_parts": title.split(maxsplit=1),
        "identification": _build_identification(patient),
        "notice": _("Confidential document, protected by professional secrecy (Resolução CFP 01/2009)."),
        "empty_chapter_text": _("Nothing recorded."),
        "chapters": chapters,
    }
    return render_pdf("history/record_pdf/record.typ", title=f"{title} · {patient.name}", data=data)


def _build_identification(patient: Patient) -> list[tuple[str, str]]:
    fields = [
        (_("Patient"), patient.name),
        (_("Date of birth"), format_long_date(patient.birth_date) if patient.birth_date else ""),
        ("CPF", format_cpf(patient.cpf)),
        (_("Legal guardian"), patient.guardian_name),
        (_("Date of issue"), format_instant(timezone.now())),
    ]
    return [(label, text) for label, text in fields if text]
