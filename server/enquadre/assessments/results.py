from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from enquadre.assessments.models import AssessmentResult, AssessmentSource, RiskFlag
from enquadre.assessments.scales import get_scale
from enquadre.assessments.scoring import Answers, compute_score, find_risk_answers
from enquadre.core.errors import ConflictError
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.notifications.models import SubjectKind
from enquadre.notifications.notifier import Subject, get_notifier
from enquadre.patients.models import Patient


@transaction.atomic
def record_result(
    *,
    result_id: UUID,
    patient: Patient,
    scale_id: str,
    answers: Answers,
    source: AssessmentSource,
    taken_at: datetime,
) -> AssessmentResult:
    """Score and store `answers`. One answer that indicates risk raises a flag, whatever the score."""
    scale = get_scale(scale_id)
    result = AssessmentResult.objects.create(
        id=result_id,
        patient=patient,
        scale_id=scale_id,
        answers=answers,
        score=compute_score(scale, answers),
        source=source,
        # A device's clock can be ahead of the server's.
        taken_at=min(taken_at, timezone.now()),
    )
    if find_risk_answers(scale, answers):
        # Sharing the result's id lets an offline device show and acknowledge the flag before it syncs.
        RiskFlag.objects.create(id=result.id, result=result)
        broadcast_invalidation("risk-flags")
        _notify_owner(patient, _("An answer needs your attention"), is_urgent=True)
    elif source == AssessmentSource.LINK:
        _notify_owner(patient, _("A questionnaire was answered"), is_urgent=False)
    broadcast_invalidation("assessment-results")
    return result


def find_previous_score(result: AssessmentResult) -> int | None:
    earlier_results = AssessmentResult.objects.filter(
        patient_id=result.patient_id, scale_id=result.scale_id, taken_at__lt=result.taken_at
    )
    return earlier_results.order_by("-taken_at").values_list("score", flat=True).first()


def delete_result(result: AssessmentResult) -> None:
    if RiskFlag.objects.filter(result=result, acknowledged_at=None).exists():
        raise ConflictError(code="risk_flag_open", message=f"result={result.id} has an open risk flag")
    result.delete()
    broadcast_invalidation("assessment-results")


def acknowledge_risk_flag(flag: RiskFlag) -> None:
    RiskFlag.objects.filter(id=flag.id, acknowledged_at=None).update(acknowledged_at=timezone.now())
    broadcast_invalidation("risk-flags", "assessment-results")


def _notify_owner(patient: Patient, title: str, *, is_urgent: bool) -> None:
    get_notifier().send(
        patient.account_id,
        title,
        _("Open the record of %(name)s.") % {"name": patient.name},
        subject=Subject(SubjectKind.ASSESSMENT, patient.id, patient_id=patient.id),
        is_urgent=is_urgent,
    )
