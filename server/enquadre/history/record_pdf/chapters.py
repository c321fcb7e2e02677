from django.utils.translation import gettext as _

from enquadre.assessments.models import AssessmentResult, AssessmentSource, RiskFlag
from enquadre.core.account_scope import get_active_account
from enquadre.core.formatting import format_instant, format_long_date
from enquadre.documents.content import get_title
from enquadre.documents.models import Document, Template
from enquadre.history.record_pdf.parts import Chapter, Entry, describe_authorship
from enquadre.patients.models import Patient
from enquadre.records.models import Anamnesis, Formulation


def build_anamnesis_chapters(patient: Patient) -> list[Chapter]:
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


def build_formulation_chapter(patient: Patient) -> Chapter:
    entries = [
        Entry(fields=[("", formulation.body)], footnote=describe_authorship(formulation))
        for formulation in Formulation.objects.filter(patient=patient)
    ]
    return Chapter(_("Case formulation"), entries)


def build_documents_chapter(patient: Patient) -> Chapter:
    """Copy the issued declarations and certificates. A contract is not a psychological document."""
    documents = Document.objects.filter(patient=patient).exclude(template=Template.CONTRACT)
    entries = [
        Entry(heading=get_title(template), detail=format_instant(sent_at), fields=[("", body)])
        for template, sent_at, body in documents.order_by("sent_at").values_list(
            "template", "sent_at", "body"
        )
        if sent_at
    ]
    return Chapter(_("Issued documents"), entries)


def build_assessments_chapter(patient: Patient) -> Chapter:
    results = AssessmentResult.objects.filter(patient=patient).select_related("risk_flag")
    return Chapter(
        _("Screening scales"),
        [_build_result_entry(result) for result in results.order_by("taken_at", "id")],
        _("Access is restricted to the psychologist. A score is a screening, not a diagnosis."),
    )


def _build_result_entry(result: AssessmentResult) -> Entry:
    scale = result.scale
    score = _("%(score)d of %(max_score)d") % {"score": result.score, "max_score": scale.max_score}
    if result.source == AssessmentSource.LINK:
        source_pattern = _("Answered through a link on %(instant)s")
    else:
        source_pattern = _("Answered in person on %(instant)s")
    source = source_pattern % {"instant": format_instant(result.taken_at)}
    local_date = get_active_account().convert_to_local_date(result.taken_at)
    flag = getattr(result, "risk_flag", None)
    return Entry(
        heading=f"{scale.short_name} · {format_long_date(local_date)}",
        detail=f"{score} · {result.band.label}",
        table_rows=[
            (f"{scale.items.index(answer.item) + 1}. {answer.item.text}", answer.option.label)
            for answer in result.answered_items
        ],
        fields=[(_("Risk flag"), _describe_risk_flag(flag))] if flag else [],
        footnote=f"{source}\n{scale.name}. {scale.credit}",
    )


def _describe_risk_flag(flag: RiskFlag) -> str:
    if flag.acknowledged_at is None:
        return _("Not yet acknowledged")
    return _("Acknowledged on %(instant)s") % {"instant": format_instant(flag.acknowledged_at)}
