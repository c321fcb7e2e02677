from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db import transaction
from django.utils.translation import gettext as _

from enquadre.core.account_scope import get_active_account
from enquadre.notifications.models import SubjectKind
from enquadre.notifications.notifier import Subject, get_notifier
from enquadre.patient_links.models import LinkPurpose, PatientLink
from enquadre.patient_links.services import issue_link, revoke_links
from enquadre.patients.models import Patient
from enquadre.records.anamnesis.forms import AnamnesisForm
from enquadre.records.models import Anamnesis, AnamnesisKind

ADULT_AGE = 18


def select_anamnesis_kind(patient: Patient) -> AnamnesisKind:
    if patient.birth_date is None:
        is_minor = bool(patient.guardian_name)
    else:
        is_minor = (
            relativedelta(get_active_account().get_current_date(), patient.birth_date).years < ADULT_AGE
        )
    return AnamnesisKind.CHILD if is_minor else AnamnesisKind.ADULT


@transaction.atomic
def send_anamnesis(*, anamnesis_id: UUID, patient_id: UUID, sends_on_whatsapp: bool) -> Anamnesis:
    """Replace the patient's open link with a new one."""
    # The lock orders concurrent calls, so that only one link stays open.
    patient = Patient.objects.select_for_update(no_key=True).get(id=patient_id)
    revoke_links(PatientLink.objects.filter(patient=patient, purpose=LinkPurpose.ANAMNESIS))
    issued_link = issue_link(
        patient=patient, purpose=LinkPurpose.ANAMNESIS, sends_on_whatsapp=sends_on_whatsapp
    )
    anamnesis = Anamnesis.objects.create(
        id=anamnesis_id, patient=patient, link=issued_link.link, kind=select_anamnesis_kind(patient)
    )
    anamnesis.url = issued_link.url
    return anamnesis


def save_answers(anamnesis: Anamnesis, form: AnamnesisForm) -> None:
    anamnesis.sections = form.serialize_sections()
    anamnesis.save(update_fields=["sections"])
    patient = anamnesis.patient
    get_notifier().send(
        anamnesis.account_id,
        _("An anamnesis needs your attention") if form.indicates_risk else _("Anamnesis answered"),
        _("The answers are in the record of %(name)s.") % {"name": patient.name},
        subject=Subject(SubjectKind.ANAMNESIS, id=patient.id, patient_id=patient.id),
        is_urgent=form.indicates_risk,
    )
