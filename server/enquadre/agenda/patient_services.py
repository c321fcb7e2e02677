"""Patient operations that reach into the agenda. The caller holds the transaction."""

from decimal import Decimal

from enquadre.agenda.session_services import cancel_open_sessions, publish_session_changes
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.finances.session_charges import update_advance_charges
from enquadre.patient_links.models import PatientLink
from enquadre.patient_links.services import revoke_links
from enquadre.patients.models import Patient
from enquadre.scheduling.models import Series
from enquadre.scheduling.queries import get_future_sessions, lock_sessions


def archive_patient(patient: Patient, *, cancels_future_sessions: bool) -> None:
    patient.archived = True
    patient.save(update_fields=["archived"])
    Series.objects.filter(patient=patient).update(renews_automatically=False)
    revoke_links(PatientLink.objects.filter(patient=patient))
    if cancels_future_sessions:
        cancel_open_sessions(lock_sessions(get_future_sessions().filter(patient=patient)))
    broadcast_invalidation("patients", "series")


def restore_patient(patient: Patient) -> None:
    patient.archived = False
    patient.save(update_fields=["archived"])
    broadcast_invalidation("patients")


def reprice_future_sessions(patient: Patient, *, price: Decimal) -> None:
    """Set `price` on the future sessions and on series renewals. What is free of charge stays free."""
    Series.objects.filter(patient=patient, price__isnull=False).update(price=price)
    sessions = get_future_sessions().filter(patient=patient, price__isnull=False)
    sessions.update(price=price)
    update_advance_charges(sessions, changed_fields=["price"])
    publish_session_changes([])
