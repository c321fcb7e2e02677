import uuid

import pytest

from enquadre.core.account_scope import activate_account_scope
from test.factories.patients import PatientFactory


def create_patient(api_client, **overrides):
    body = {"id": str(uuid.uuid4()), "name": "Ana Lopes", "birth_date": "1990-05-01", "phone": "11987654321"}
    return api_client.post("/patients", body | overrides)


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("(11) 98765-4321", "+5511987654321"),
        ("+55 11 98765 4321", "+5511987654321"),
        ("5511987654321", "+5511987654321"),
        ("0 21 11 98765-4321", "+5511987654321"),
        ("+351 912 345 678", "+351912345678"),
    ],
)
def test_phone_is_stored_as_e164(api_client, typed_phone, expected_phone):
    assert create_patient(api_client, phone=typed_phone).json()["phone"] == expected_phone


def test_cpf_is_stored_as_digits(api_client):
    assert create_patient(api_client, cpf="529.982.247-25").json()["cpf"] == "52998224725"


@pytest.mark.parametrize(
    ("overrides", "expected_field", "expected_code"),
    [
        ({"phone": "98765-4321"}, "phone", "invalid_phone"),
        ({"cpf": "529.982.247-26"}, "cpf", "invalid_cpf"),
        ({"cpf": "111.111.111-11"}, "cpf", "invalid_cpf"),
        ({"birth_date": "2999-01-01"}, "birth_date", "invalid_birth_date"),
        ({"birth_date": None}, "birth_date", "required"),
        ({"default_price": "0.00"}, "default_price", "min_value"),
        ({"default_price": "10.001"}, "default_price", "max_decimal_places"),
        ({"notes": "x" * 5001}, "notes", "max_length"),
        ({"guardian_name": "Carla"}, "guardian_phone", "required"),
        ({"payer_cpf": "52998224725"}, "payer_name", "required"),
    ],
)
def test_invalid_value_is_refused_with_field_error(api_client, overrides, expected_field, expected_code):
    field_errors = create_patient(api_client, **overrides).json()["field_errors"]

    assert field_errors == [{"field": expected_field, "code": expected_code, "params": {}}]


def test_patients_may_share_contact_details(api_client):
    PatientFactory(phone="+5511987654321", email="family@example.com")

    assert create_patient(api_client, phone="+5511987654321", email="family@example.com").status_code == 201


def test_list_row_equals_create_response(api_client):
    created_patient = create_patient(api_client, default_price="220.00", notes="Manhãs").json()

    assert api_client.get("/patients").json() == [created_patient]


def test_list_omits_patients_of_other_account(api_client, other_account):
    with activate_account_scope(other_account):
        PatientFactory()

    assert api_client.get("/patients").json() == []


@pytest.mark.parametrize("patient_count", [1, 20])
def test_list_query_count_is_constant(api_client, django_assert_num_queries, patient_count):
    PatientFactory.create_batch(patient_count)

    with django_assert_num_queries(3):
        api_client.get("/patients")
