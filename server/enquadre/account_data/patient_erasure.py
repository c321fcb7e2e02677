"""Erasing one patient. Each foreign key's `on_delete` decides: CASCADE erases a row, SET_NULL keeps it."""

from uuid import UUID

from django.db import transaction

from enquadre.account_data.account_models import get_account_models
from enquadre.account_data.export.services import delete_exports
from enquadre.account_data.models import AccountExport
from enquadre.core.encrypted_files import delete_encrypted_file
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.models import EncryptedFile
from enquadre.finances.choices import EntryType
from enquadre.finances.models import FinanceEntry
from enquadre.finances.resources import FINANCE_RESOURCES
from enquadre.patients.models import Patient

# The resources that show a patient outside that patient's record.
PATIENT_RESOURCES = (
    "patients",
    "sessions",
    "series",
    "notifications",
    "recordings",
    "risk-flags",
    "documents",
    "invoices",
    *FINANCE_RESOURCES,
)


@transaction.atomic
def erase_patient(patient_id: UUID) -> None:
    """Erase the patient, if it exists. Settled entries and fiscal documents are kept."""
    patient = Patient.objects.select_for_update().filter(id=patient_id).first()
    if patient is None:
        return
    # An earlier export holds a copy of the record.
    delete_exports(AccountExport.objects.all())
    previous_file_ids = _find_referenced_file_ids()
    _detach_finance_entries(patient)
    patient.delete()
    _delete_rows_without_foreign_key(patient_id)
    for file in EncryptedFile.objects.filter(id__in=previous_file_ids - _find_referenced_file_ids()):
        delete_encrypted_file(file)
    broadcast_invalidation(*PATIENT_RESOURCES)


def _detach_finance_entries(patient: Patient) -> None:
    """Delete the unpaid charges, and clear the remaining descriptions, which can name the patient."""
    entries = FinanceEntry.objects.filter(patient=patient)
    entries.filter(type=EntryType.INCOME, payment=None).delete()
    entries.update(description="")


def _delete_rows_without_foreign_key(patient_id: UUID) -> None:
    """Apps that cannot import `Patient` use a plain `patient_id` column, which does not cascade."""
    for model in get_account_models():
        for field in model._meta.fields:
            if field.name == "patient_id":
                model.objects.filter(**{field.name: patient_id}).delete()


def _find_referenced_file_ids() -> set[UUID]:
    return {
        file_id
        for model in get_account_models()
        for field in model._meta.fields
        if field.related_model is EncryptedFile
        for file_id in model.objects.exclude(**{field.name: None}).values_list(field.name, flat=True)
    }
