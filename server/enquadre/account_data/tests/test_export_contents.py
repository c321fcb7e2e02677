import json
import re
from decimal import Decimal

import pytest
from django.apps import apps

from enquadre.account_data.export.tables import INTERNAL_MODELS, build_table_entries
from enquadre.core.account_scope import activate_account_scope
from enquadre.patients.models import Patient
from test.clock import parse_local_time
from test.factories.account_data import create_row_of_each_model
from test.factories.assessments import AssessmentResultFactory
from test.factories.documents import SignedDocumentFactory
from test.factories.finances import SettledEntryFactory
from test.factories.invoices import IssuedNfseFactory
from test.factories.patients import PatientFactory
from test.factories.records import ProgressNoteFactory
from test.factories.scheduling import SessionFactory
from test.pdf import extract_pdf_text

pytestmark = pytest.mark.usefixtures("current_time")


def read_table_text():
    return b"".join(chunk for entry in build_table_entries("data") for chunk in entry.chunks).decode()


def read_first_csv_row(archive, path):
    return archive.read(path).decode("utf-8-sig").splitlines()[1]


def list_record_paths(archive):
    return {path for path in archive.namelist() if path.endswith("prontuario.pdf")}


def test_archive_has_record_pdf_of_archived_patient(download_archive):
    note = ProgressNoteFactory(patient__archived=True)

    pdf = download_archive().read(f"pacientes/marina-albuquerque-{note.patient_id.hex[:8]}/prontuario.pdf")

    assert note.content in extract_pdf_text(pdf)


def test_record_pdf_has_scale_results(download_archive):
    result = AssessmentResultFactory()

    pdf = download_archive().read(f"pacientes/marina-albuquerque-{result.patient_id.hex[:8]}/prontuario.pdf")

    assert "8 de 27" in extract_pdf_text(pdf)


def test_patients_with_same_name_get_separate_directories(download_archive):
    PatientFactory.create_batch(2)

    assert len(list_record_paths(download_archive())) == 2


@pytest.mark.parametrize("name", ["../../etc/passwd", 'Ana "Aninha" D\\Ávila: ?', "山田 花子", "A" * 120])
def test_any_patient_name_gives_safe_path(download_archive, name):
    PatientFactory(name=name)

    [path] = list_record_paths(download_archive())

    assert re.fullmatch(r"pacientes/[a-z0-9-]{8,69}/prontuario\.pdf", path)


def test_archive_has_signed_document(download_archive):
    document = SignedDocumentFactory()
    directory = f"pacientes/marina-albuquerque-{document.patient_id.hex[:8]}"

    pdf = download_archive().read(f"{directory}/2027-01-11-contrato-{document.id.hex[:8]}.pdf")

    assert pdf == b"%PDF-1.7"


def test_archive_has_invoice_xml(download_archive):
    invoice = IssuedNfseFactory(number="42")

    xml = download_archive().read(f"notas-fiscais/{invoice.date}-nfse-42-{invoice.id.hex[:8]}.xml")

    assert xml.decode() == invoice.nfse_xml


def test_archive_has_invoice_pdf(download_archive):
    invoice = IssuedNfseFactory(number="42")

    pdf = download_archive().read(f"notas-fiscais/{invoice.date}-nfse-42-{invoice.id.hex[:8]}.pdf")

    assert invoice.access_key in extract_pdf_text(pdf)


def test_patient_spreadsheet_has_values_as_typed_in_brazil(download_archive):
    PatientFactory(cpf="01234567890", default_price=Decimal("1200.00"))

    row = read_first_csv_row(download_archive(), "pacientes.csv")

    assert row == "Marina Albuquerque;14/03/1992;(11) 98765-4321;;012.345.678-90;1200,00;;;;"


def test_patient_spreadsheet_can_be_imported(api_client, download_archive):
    field_names = [
        "name",
        "birth_date",
        "phone",
        "cpf",
        "default_price",
        "guardian_name",
        "guardian_phone",
        "notes",
    ]
    PatientFactory(
        cpf="01234567890",
        default_price=Decimal("1200.00"),
        guardian_name="Carla Albuquerque",
        guardian_phone="+351912345678",
        notes="Prefere manhãs; evita sextas.",
    )
    expected_values = Patient.objects.values(*field_names).get()
    spreadsheet = download_archive().read("pacientes.csv")
    Patient.objects.all().delete()

    api_client.post("/patient-import", spreadsheet, content_type="application/octet-stream")

    assert Patient.objects.values(*field_names).get() == expected_values


def test_session_spreadsheet_uses_account_time_zone(download_archive):
    SessionFactory(start=parse_local_time("2027-01-05 22:00"), status="done")

    row = read_first_csv_row(download_archive(), "sessoes.csv")

    assert row == "05/01/2027 22:00;Marina Albuquerque;50;200,00;Realizada"


def test_finance_spreadsheet_keeps_formula_as_text(download_archive):
    SettledEntryFactory(description="=1+1")

    row = read_first_csv_row(download_archive(), "financas.csv")

    assert row == "11/01/2027;Receita;Sessão;Marina Albuquerque;'=1+1;200,00;11/01/2027;Pix"


def test_json_has_decrypted_transcripts(download_archive):
    ProgressNoteFactory.create_batch(2, transcript='Ela disse: "não"\nE saiu.')

    rows = json.loads(download_archive().read("dados/records/progress-note.json"))

    assert [row["transcript"] for row in rows] == ['Ela disse: "não"\nE saiu.'] * 2


def test_json_has_every_model(account):
    rows = create_row_of_each_model()

    text = read_table_text()

    assert {model for model, row in rows.items() if f'"id": "{row.id}"' not in text} == INTERNAL_MODELS


@pytest.mark.parametrize(
    ("model_label", "field_name"),
    [
        ("calendar_sync.CalendarAuthorization", "state_digest"),
        ("calendar_sync.CalendarConnection", "access_token"),
        ("calendar_sync.CalendarConnection", "refresh_token"),
        ("certificates.Certificate", "private_key_pem"),
        ("core.EncryptedFile", "hex_key"),
        ("core.OutgoingEmail", "body"),
        ("messaging.OutgoingMessage", "content"),
        ("patient_links.PatientLink", "token_digest"),
        ("reminders.Reminder", "token_digest"),
    ],
)
def test_json_has_no_secret(account, model_label, field_name):
    row = create_row_of_each_model()[apps.get_model(model_label)]

    assert getattr(row, field_name) not in read_table_text()


def test_json_has_no_password_hash(account):
    assert account.password not in read_table_text()


def test_archive_has_nothing_of_another_account(download_archive, other_account):
    with activate_account_scope(other_account):
        SettledEntryFactory(patient__name="Zuleica")

    archive = download_archive()

    content = b"".join(path.encode() + archive.read(path) for path in archive.namelist())
    assert b"zuleica" not in content.lower()
