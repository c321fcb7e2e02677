import pytest

from enquadre.account_data.account_models import get_account_models
from enquadre.calendar_sync.models import EventLink
from enquadre.core.models import OutgoingEmail
from enquadre.finances.models import FinanceEntry, Payment
from enquadre.invoices.models import Invoice, InvoicePayment
from enquadre.messaging.models import OutgoingMessage
from enquadre.notifications.models import Notification
from enquadre.patients.models import Patient
from test.database import read_raw_row
from test.factories.account_data import ReadyExportFactory, create_row_of_each_model
from test.factories.documents import SignedDocumentFactory
from test.factories.finances import FinanceEntryFactory, SettledEntryFactory
from test.factories.invoices import InvoiceFactory
from test.factories.notifications import NotificationFactory
from test.factories.patients import PatientFactory


@pytest.fixture
def erase_patient(api_client, run_on_commit):
    def erase(patient):
        with run_on_commit():
            return api_client.delete(f"/patients/{patient.id}/data")

    return erase


def refers_to_patient(model):
    related_models = [field.related_model for field in model._meta.fields if field.is_relation]
    return model is Patient or any(map(refers_to_patient, related_models))


def test_only_tax_records_outlive_patient(erase_patient):
    erase_patient(create_row_of_each_model()[Patient])

    kept_models = {
        model for model in get_account_models() if refers_to_patient(model) and model.objects.exists()
    }

    # The next calendar sync deletes an EventLink, with its Google event.
    assert kept_models == {FinanceEntry, Payment, Invoice, InvoicePayment, EventLink}


@pytest.mark.parametrize("model", [Notification, OutgoingEmail, OutgoingMessage])
def test_rows_without_foreign_key_are_erased(erase_patient, model):
    erase_patient(create_row_of_each_model()[Patient])

    assert not model.objects.exists()


def test_only_files_of_patient_are_erased(erase_patient, list_stored_files):
    SignedDocumentFactory()
    expected_files = list_stored_files()

    erase_patient(SignedDocumentFactory().patient)

    assert list_stored_files() == expected_files


def test_export_that_holds_the_record_is_erased(erase_patient, list_stored_files):
    patient = PatientFactory()
    ReadyExportFactory()

    erase_patient(patient)

    assert list_stored_files() == []


def test_received_income_stays_without_description(erase_patient):
    entry = SettledEntryFactory(description="Sessão da Marina")

    erase_patient(entry.patient)

    assert FinanceEntry.objects.values_list("amount", "description").get() == (entry.amount, "")


def test_unpaid_charge_is_erased(erase_patient):
    erase_patient(FinanceEntryFactory().patient)

    assert not FinanceEntry.objects.exists()


def test_invoice_stays_readable(api_client, erase_patient):
    invoice = InvoiceFactory()

    erase_patient(invoice.patient)

    assert api_client.get(f"/invoices/{invoice.id}").json()["payer_name"] == "Marina Albuquerque"


def test_rows_of_another_patient_are_unchanged(erase_patient):
    entry = FinanceEntryFactory(has_session=True, description="Sessão extra")
    rows = [entry, entry.patient, entry.session, NotificationFactory(patient_id=entry.patient_id)]
    expected_columns = [read_raw_row(row) for row in rows]

    erase_patient(PatientFactory())

    assert [read_raw_row(row) for row in rows] == expected_columns


def test_repeated_erasure_succeeds(erase_patient):
    patient = PatientFactory()

    assert [erase_patient(patient).status_code for _ in range(2)] == [204, 204]
