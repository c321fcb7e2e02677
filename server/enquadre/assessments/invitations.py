from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from enquadre.assessments.models import AssessmentInvitation
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.patient_links.models import LinkPurpose, PatientLink
from enquadre.patient_links.services import issue_link, revoke_links
from enquadre.patients.models import Patient


def get_unanswered_invitations(patient_id: UUID) -> QuerySet[AssessmentInvitation]:
    """Return the invitations whose link is open or has expired."""
    return AssessmentInvitation.objects.filter(
        link__patient_id=patient_id, link__used_at=None, link__revoked_at=None
    )


@transaction.atomic
def create_invitation(
    *, invitation_id: UUID, patient: Patient, scale_id: str, sends_on_whatsapp: bool
) -> AssessmentInvitation:
    """Issue a link to the scale. It replaces the patient's unanswered link to the same scale."""
    # The lock orders concurrent calls, so that only one link stays open.
    Patient.objects.select_for_update(no_key=True).filter(id=patient.id).first()
    delete_invitations(get_unanswered_invitations(patient.id).filter(scale_id=scale_id))
    issued_link = issue_link(
        patient=patient, purpose=LinkPurpose.ASSESSMENT, sends_on_whatsapp=sends_on_whatsapp
    )
    invitation = AssessmentInvitation.objects.create(
        id=invitation_id, link=issued_link.link, scale_id=scale_id
    )
    invitation.url = issued_link.url
    return invitation


@transaction.atomic
def delete_invitations(invitations: QuerySet[AssessmentInvitation]) -> None:
    link_ids = list(invitations.values_list("link_id", flat=True))
    revoke_links(PatientLink.objects.filter(id__in=link_ids))
    AssessmentInvitation.objects.filter(link_id__in=link_ids).delete()
    broadcast_invalidation("assessments")
