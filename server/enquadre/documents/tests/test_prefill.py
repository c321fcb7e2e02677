from decimal import Decimal

import pytest

from enquadre.accounts.models import Account
from enquadre.documents.models import CustomWording, Template
from enquadre.documents.wording import find_blank
from enquadre.scheduling.statuses import SessionStatus
from test.clock import parse_local_time
from test.factories.patients import PatientFactory
from test.factories.scheduling import SeriesFactory, SessionFactory

CPF = "11144477735"
INPUTS = {
    "address": "Rua Harmonia, 10",
    "city": "São Paulo",
    "fee": "1220.50",
    "frequency": "biweekly",
    "duration_minutes": 50,
    "modality": "online",
    "start_date": "2027-01-04",
    "end_date": "2027-01-08",
    "purpose": "justificar ausência no trabalho",
    "requester": "Marina Albuquerque",
    "condition": "quadro de ansiedade",
    "validity_days": 30,
}


@pytest.fixture
def patient(account):
    patient = PatientFactory()
    create_session(patient, "2027-01-05 10:00")
    return patient


def create_session(patient, local_time, status=SessionStatus.DONE):
    SessionFactory(patient=patient, start=parse_local_time(local_time), status=status)


def get_form(api_client, patient, template):
    return api_client.get("/document-prefill", {"patient": patient.id, "template": template}).json()


def prefill(api_client, patient, template, **inputs):
    body = {"patient": patient.id, "template": template, **INPUTS, **inputs}
    return api_client.post("/document-prefill", body).json()


def save_wording(api_client, text, template=Template.DECLARATION):
    return api_client.put("/document-templates", {"template": template, "text": text}).json()


@pytest.mark.parametrize("language", Account.Language.values)
@pytest.mark.parametrize("template", Template.values)
def test_standard_wording_leaves_no_placeholder(api_client, patient, template, language):
    api_client.patch("/account", {"language": language})

    assert find_blank(prefill(api_client, patient, template)["body"]) is None


@pytest.mark.parametrize(
    "expected_text",
    [
        "Helena Prado, CRP 06/154321, CPF 529.982.247-25",
        "Contratante: Marina Albuquerque (CPF 111.444.777-35).",
        "duração de 50 minutos e frequência quinzenal, na modalidade on-line",
        "R$\xa01.220,50 por sessão",
    ],
)
def test_contract_states_its_terms(api_client, patient, expected_text):
    assert expected_text in prefill(api_client, patient, Template.CONTRACT, patient_cpf=CPF)["body"]


def test_guardian_is_client_of_contract(api_client):
    patient = PatientFactory(name="Bento Reis", guardian_name="Carla Reis", guardian_cpf=CPF)

    body = prefill(api_client, patient, Template.CONTRACT)["body"]

    assert (
        "Carla Reis (CPF 111.444.777-35), responsável legal por Bento Reis, cujo atendimento autoriza" in body
    )


@pytest.mark.parametrize(
    ("patient_fields", "expected_names"),
    [({}, ["patient_cpf"]), ({"cpf": CPF}, []), ({"guardian_name": "Carla Reis"}, ["guardian_cpf"])],
)
def test_form_asks_only_for_missing_cpf_of_client(api_client, patient_fields, expected_names):
    form = get_form(api_client, PatientFactory(**patient_fields), Template.CONTRACT)

    assert [name for name in form["input_names"] if name.endswith("cpf")] == expected_names


def test_form_suggests_terms_of_series(api_client):
    patient = PatientFactory(default_price=Decimal(180))
    SeriesFactory(patient=patient, rule="biweekly", duration_minutes=45, modality="online")

    form = get_form(api_client, patient, Template.CONTRACT)

    expected_terms = {"fee": "180.00", "frequency": "biweekly", "duration_minutes": 45, "modality": "online"}
    assert {name: form[name] for name in expected_terms} == expected_terms


def test_form_suggests_address_of_previous_document(api_client, patient):
    prefill(api_client, patient, Template.CONTRACT)

    assert get_form(api_client, patient, Template.DECLARATION)["address"] == "Rua Harmonia, 10"


def test_missing_cpf_is_saved_to_patient(api_client, patient):
    prefill(api_client, patient, Template.CONTRACT, patient_cpf="111.444.777-35")

    patient.refresh_from_db()
    assert patient.cpf == CPF


def test_stored_cpf_is_not_overwritten(api_client):
    patient = PatientFactory(cpf=CPF)

    prefill(api_client, patient, Template.CONTRACT, patient_cpf="52998224725")

    patient.refresh_from_db()
    assert patient.cpf == CPF


def test_patient_without_cpf_is_named_alone(api_client, patient):
    assert "Contratante: Marina Albuquerque.\n" in prefill(api_client, patient, Template.CONTRACT)["body"]


def test_missing_crp_is_required(api_client, patient):
    api_client.patch("/account", {"reg_number": ""})

    response = prefill(api_client, patient, Template.CERTIFICATE)

    assert response["field_errors"] == [{"field": "reg_number", "code": "required", "params": {}}]


def test_missing_crp_is_saved_to_account(api_client, patient):
    api_client.patch("/account", {"reg_number": ""})

    prefill(api_client, patient, Template.CERTIFICATE, reg_number="crp 6/12345")

    assert api_client.get("/account").json()["reg_number"] == "06/12345"


def test_declaration_lists_only_sessions_attended_in_period(api_client, patient):
    create_session(patient, "2027-01-03 23:00")
    create_session(patient, "2027-01-06 10:00", SessionStatus.MISSED)
    create_session(patient, "2027-01-07 10:00", SessionStatus.CONFIRMED)
    create_session(patient, "2027-01-08 22:00")
    create_session(PatientFactory(), "2027-01-08 09:00")

    lines = prefill(api_client, patient, Template.DECLARATION)["body"].splitlines()

    assert [line for line in lines if line.startswith("•")] == [
        "• 5 de janeiro de 2027, das 10:00 às 10:50 (presencial)",
        "• 8 de janeiro de 2027, das 22:00 às 22:50 (presencial)",
    ]


@pytest.mark.parametrize(
    ("period", "expected_code"),
    [
        ({"start_date": "2027-01-06"}, "no_attended_sessions"),
        ({"start_date": "2027-01-09"}, "attendance_period_reversed"),
        ({"end_date": "9999-12-31"}, "year_out_of_range"),
    ],
)
def test_declaration_refuses_unusable_period(api_client, patient, period, expected_code):
    response = prefill(api_client, patient, Template.DECLARATION, **period)

    assert response["field_errors"][0]["code"] == expected_code


def test_start_of_care_needs_attended_session(api_client):
    save_wording(api_client, "Em acompanhamento desde {início do acompanhamento}.")

    response = prefill(api_client, PatientFactory(), Template.DECLARATION)

    assert (response["code"], response["field_errors"]) == ("never_attended", [])


def test_typed_full_stop_is_not_doubled(api_client, patient):
    body = prefill(api_client, patient, Template.DECLARATION, purpose="reembolso.")["body"]

    assert "Finalidade: reembolso.\n" in body


@pytest.mark.parametrize("token", ["{endereço}", "{ ENDERECO }", "{address}"])
def test_own_wording_accepts_placeholder_as_typed(api_client, patient, token):
    save_wording(api_client, f"Atendo em {token}.")

    assert prefill(api_client, patient, Template.DECLARATION)["body"] == "Atendo em Rua Harmonia, 10."


def test_own_wording_decides_which_inputs_are_asked_for(api_client, patient):
    save_wording(api_client, "{paciente} está em acompanhamento. Finalidade: {finalidade}.")

    assert get_form(api_client, patient, Template.DECLARATION)["input_names"] == ["city", "purpose"]


def test_declaration_wording_cannot_use_condition(api_client):
    [field_error] = save_wording(api_client, "Apresenta {condição}.")["field_errors"]

    assert field_error == {
        "field": "text",
        "code": "unknown_placeholder",
        "params": {"placeholder": "{condição}"},
    }


def test_second_wording_replaces_first(api_client):
    save_wording(api_client, "Primeiro texto.")

    save_wording(api_client, "Segundo texto.")

    assert CustomWording.objects.get().text == "Segundo texto."


def test_saving_standard_text_removes_own_wording(api_client):
    standard_text = save_wording(api_client, "Meu texto.")["standard_text"]

    save_wording(api_client, standard_text)

    assert not CustomWording.objects.exists()


def test_own_wording_applies_to_one_language(api_client):
    save_wording(api_client, "Meu texto.")

    api_client.patch("/account", {"language": "en"})

    assert all(item["text"] == item["standard_text"] for item in api_client.get("/document-templates").json())
