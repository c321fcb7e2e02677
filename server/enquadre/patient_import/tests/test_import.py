from datetime import date
from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from enquadre.core.account_scope import activate_account_scope
from enquadre.patient_import.columns import ColumnField
from enquadre.patient_import.rows import RowParser
from enquadre.patient_import.tests.uploads import import_file, preview_file, read_sample
from enquadre.patients.models import Patient
from test.concurrency import run_concurrently
from test.database import capture_queries
from test.factories.patients import PatientFactory

PATIENTS_CSV = read_sample("patients.csv")
CLINIC_CSV = read_sample("clinic_export.csv")


def preview_row(api_client, **cells_by_header):
    cells = {"Nome": "Ana Lopes", "Telefone": "11987654321", **cells_by_header}
    [row] = preview_file(api_client, ";".join(cells) + "\n" + ";".join(cells.values()))["rows"]
    return row


def test_preview_classifies_each_row_under_its_spreadsheet_number(api_client):
    rows = preview_file(api_client, CLINIC_CSV)["rows"]

    assert {row["number"]: row["status"] for row in rows} == {
        **dict.fromkeys([5, 6, 7, 11, 13], "new"),
        **dict.fromkeys([8, 10], "invalid"),
        12: "duplicate",
    }


def test_preview_creates_no_patient(api_client):
    preview_file(api_client, PATIENTS_CSV)

    assert not Patient.objects.exists()


@pytest.mark.parametrize(
    ("header", "text", "expected_field", "expected_problem"),
    [
        ("Nome", "", "name", "missing"),
        ("Nome", "Ana " * 40, "name", "too_long"),
        ("Telefone", "", "phone", "missing"),
        ("Telefone", "98765-4321", "phone", "invalid"),
        ("Telefone", "5,51199E+12", "phone", "rounded"),
        ("Nascimento", "01/01/2090", "birth_date", "invalid"),
        ("CPF", "123.456.789-00", "cpf", "invalid"),
        ("Email", "ana@", "email", "invalid"),
        ("Valor", "a combinar", "default_price", "invalid"),
    ],
)
def test_bad_cell_is_reported_with_its_cause(api_client, header, text, expected_field, expected_problem):
    assert preview_row(api_client, **{header: text})["cell_errors"] == [
        {"field": expected_field, "problem": expected_problem, "excerpt": text[:60]}
    ]


def test_missing_birth_date_does_not_block_a_row(api_client):
    assert preview_row(api_client, Nascimento="")["status"] == "new"


def test_last_name_column_completes_the_name(api_client):
    assert preview_row(api_client, Nome="Ana", Sobrenome="Lopes")["name"] == "Ana Lopes"


@pytest.mark.parametrize(
    "cells",
    [
        {"Telefone": "98765-4321", "DDD": "21"},
        {"Telefone": "(21) 3333-4444", "Celular": "(21) 98765-4321"},
        {"Telefone": "", "Responsável": "Carla", "Telefone do responsável": "(21) 98765-4321"},
    ],
)
def test_phone_is_combined_from_several_columns(api_client, cells):
    assert preview_row(api_client, **cells)["patient"]["phone"] == "+5521987654321"


def test_guardian_without_a_phone_gets_the_rows_phone(api_client):
    assert preview_row(api_client, Responsável="Carla")["patient"]["guardian_phone"] == "+5511987654321"


@pytest.mark.parametrize(
    ("cells", "expected_status"),
    [
        ({"Nome": "MARINA  ALBUQUÉRQUE"}, "duplicate"),
        ({"Nome": "Marina A. Costa", "CPF": "529.982.247-25"}, "duplicate"),
        ({"Nome": "Marina Albuquerque", "CPF": "529.982.247-25", "Nascimento": "01/01/1960"}, "duplicate"),
        ({"Nome": "Marina Albuquerque", "Nascimento": "01/01/1960"}, "new"),
        ({"Nome": "Marina Albuquerque", "CPF": "012.345.678-90"}, "new"),
        ({"Nome": "Pedro Albuquerque", "CPF": "529.982.247-25", "Nascimento": "01/01/2018"}, "new"),
        ({"Nome": "Pedro Albuquerque"}, "new"),
    ],
)
def test_row_is_compared_with_existing_patients(api_client, cells, expected_status):
    PatientFactory(name="Marina Albuquerque", cpf="52998224725", phone="+5511987654321", archived=True)

    assert preview_row(api_client, **cells)["status"] == expected_status


def test_patient_of_another_account_is_not_a_duplicate(api_client, other_account):
    with activate_account_scope(other_account):
        PatientFactory(name="Ana Lopes")

    assert preview_row(api_client)["status"] == "new"


def test_import_stores_every_mapped_field(api_client):
    import_file(api_client, PATIENTS_CSV)

    fields = ["phone", "birth_date", "email", "cpf", "default_price", "notes"]
    assert Patient.objects.values_list(*fields).get(name="João da Conceição") == (
        "+5511987654321",
        date(1992, 3, 14),
        "joao@example.com",
        "52998224725",
        Decimal(1200),
        "Prefere manhãs, às terças",
    )


def test_import_creates_only_new_rows(api_client):
    assert import_file(api_client, CLINIC_CSV)["imported_count"] == Patient.objects.count() == 5


def test_second_import_adds_nothing(api_client):
    import_file(api_client, CLINIC_CSV)

    assert import_file(api_client, CLINIC_CSV) == {"imported_count": 0}


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_add_each_patient_once(api_client):
    run_concurrently(lambda: import_file(api_client, PATIENTS_CSV))

    assert Patient.objects.count() == 3


@pytest.mark.parametrize(
    ("options", "expected_value"), [({}, False), ({"has_reminder_consent": "true"}, True)]
)
def test_reminders_need_confirmed_consent(api_client, options, expected_value):
    import_file(api_client, PATIENTS_CSV, **options)

    assert set(Patient.objects.values_list("reminders_enabled", flat=True)) == {expected_value}


def test_import_follows_the_given_mapping(api_client):
    import_file(
        api_client, "Nome;Apelido;Telefone\nAna;Aninha;11987654321", mapping=["ignored", "name", "phone"]
    )

    assert Patient.objects.get().name == "Aninha"


def test_import_follows_the_given_date_order(api_client):
    import_file(api_client, "Name,Phone,DOB\nAna,11987654321,03/04/1992", is_month_first="true")

    assert Patient.objects.get().birth_date == date(1992, 3, 4)


@pytest.mark.parametrize("mapping", [["name"], ["name", "name"]])
def test_mapping_that_does_not_fit_is_refused(api_client, mapping):
    response = import_file(api_client, "Nome;Telefone\nAna;11987654321", mapping=mapping)

    assert response["field_errors"][0]["field"] == "mapping"


def test_query_count_does_not_grow_with_rows(api_client):
    def count_queries(row_count):
        rows = "".join(f"\nAna {row_count} {index};11987654321" for index in range(row_count))
        with capture_queries() as queries:
            import_file(api_client, f"Nome;Telefone{rows}")
        return len(queries)

    assert count_queries(100) == count_queries(2)


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(strategies.text() | strategies.from_regex(r"[\d/.,+ E-]{1,30}", fullmatch=True))
def test_any_text_gives_either_values_or_errors(account, text):
    parser = RowParser(ColumnField.values, is_month_first=False)

    row = parser.parse_row([text] * len(ColumnField))

    assert bool(row.values) != bool(row.errors)
