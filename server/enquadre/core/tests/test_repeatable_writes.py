import uuid

from enquadre.core.account_scope import activate_account_scope
from enquadre.patients.models import Patient
from test.factories.patients import PatientFactory


def build_body(**overrides):
    return {
        "id": str(uuid.uuid4()),
        "name": "Ana",
        "birth_date": "1990-05-01",
        "phone": "11987654321",
    } | overrides


def create_foreign_patient(other_account):
    with activate_account_scope(other_account):
        return PatientFactory(name="Foreign")


def test_replayed_create_returns_first_response(api_client):
    body = build_body()

    responses = [api_client.post("/patients", body) for _ in range(2)]

    assert (responses[1].status_code, responses[1].json()) == (201, responses[0].json())


def test_replayed_create_keeps_later_update(api_client):
    body = build_body()
    api_client.post("/patients", body)
    api_client.patch(f"/patients/{body['id']}", {"name": "Ana Lopes"})

    api_client.post("/patients", body)

    assert Patient.objects.get().name == "Ana Lopes"


def test_create_with_foreign_id_returns_not_found(api_client, other_account):
    foreign_patient = create_foreign_patient(other_account)

    response = api_client.post("/patients", build_body(id=str(foreign_patient.id)))

    assert response.status_code == 404


def test_update_with_foreign_id_in_body_leaves_foreign_row_unchanged(api_client, other_account):
    foreign_patient = create_foreign_patient(other_account)

    api_client.patch(f"/patients/{PatientFactory().id}", {"id": str(foreign_patient.id), "name": "Changed"})

    assert Patient.unscoped.get(id=foreign_patient.id).name == "Foreign"


def test_create_invalidates_its_resource(api_client, run_on_commit, invalidated_resources):
    with run_on_commit():
        api_client.post("/patients", build_body())

    assert invalidated_resources == {"patients"}
