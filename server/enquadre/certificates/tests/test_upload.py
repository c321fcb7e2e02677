import base64
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat, pkcs12
from django.utils import timezone

from dev.certificates import CERTIFICATE_PASSWORD, generate_identity, serialize_pkcs12
from enquadre.certificates.models import Certificate
from enquadre.certificates.services import load_signing_identity
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.errors import ConflictError
from test.database import read_raw_row
from test.factories.certificates import CertificateFactory

pytestmark = pytest.mark.usefixtures("current_time")


def upload_file(api_client, content, password=CERTIFICATE_PASSWORD):
    return api_client.put("/certificate", {"file": base64.b64encode(content).decode(), "password": password})


def upload_identity(api_client, **options):
    return upload_file(api_client, serialize_pkcs12(generate_identity(**options)))


def get_field_error(response):
    [field_error] = response.json()["field_errors"]
    return field_error


def test_account_starts_without_certificate(api_client):
    assert api_client.get("/certificate").json() == {"state": "missing", "details": None}


def test_upload_describes_certificate(api_client):
    upload_identity(api_client, remaining_lifetime=timedelta(days=10))

    assert api_client.get("/certificate").json() == {
        "state": "valid",
        "details": {
            "holder_name": "HELENA PRADO",
            "issuer_name": "AC Enquadre de Teste",
            "expires_at": "2027-01-21T12:00:00Z",
        },
    }


def test_second_upload_replaces_certificate(api_client):
    identity = generate_identity()
    upload_identity(api_client)

    upload_file(api_client, serialize_pkcs12(identity))

    stored_identity = load_signing_identity()
    assert (stored_identity.certificate, stored_identity.chain) == (identity.certificate, identity.chain)


def test_file_with_legacy_windows_encryption_is_accepted(api_client):
    identity = generate_identity()
    encryption = (
        PrivateFormat.PKCS12.encryption_builder()
        .key_cert_algorithm(pkcs12.PBES.PBESv1SHA1And3KeyTripleDESCBC)
        .hmac_hash(hashes.SHA1())
        .build("senha çã ".encode())
    )
    content = pkcs12.serialize_key_and_certificates(
        None, identity.private_key, identity.certificate, None, encryption
    )

    assert upload_file(api_client, content, password="senha çã ").status_code == 200


def test_company_certificate_is_accepted(api_client):
    assert upload_identity(api_client, name="Clinica Prado", tax_id="11222333000181").status_code == 200


def test_private_key_is_stored_encrypted(api_client):
    upload_identity(api_client)

    assert "PRIVATE KEY" not in read_raw_row(Certificate.objects.get())


def test_wrong_password_is_reported_on_its_field(api_client):
    response = upload_file(api_client, serialize_pkcs12(generate_identity()), password="wrong")

    assert get_field_error(response) == {
        "field": "password",
        "code": "wrong_certificate_password",
        "params": {},
    }


@pytest.mark.parametrize(
    ("options", "expected_code", "expected_params"),
    [
        ({"remaining_lifetime": timedelta(days=-1)}, "certificate_file_expired", {"end_date": "2027-01-10"}),
        (
            {"remaining_lifetime": timedelta(days=366)},
            "certificate_file_not_yet_valid",
            {"start_date": "2027-01-12"},
        ),
        ({"organization": "Example"}, "certificate_not_icp_brasil", {}),
        (
            {"name": "Rui Lima", "tax_id": "11144477735"},
            "certificate_of_another_person",
            {"name": "RUI LIMA"},
        ),
    ],
)
def test_unusable_certificate_is_refused_with_its_cause(api_client, options, expected_code, expected_params):
    response = upload_identity(api_client, **options)

    assert get_field_error(response) == {"field": "file", "code": expected_code, "params": expected_params}


def test_public_certificate_file_is_not_reported_as_wrong_password(api_client):
    response = upload_file(api_client, generate_identity().certificate.public_bytes(Encoding.DER))

    assert get_field_error(response)["code"] == "invalid_certificate_file"


def test_file_without_private_key_is_refused(api_client):
    certificate = generate_identity().certificate
    content = pkcs12.serialize_key_and_certificates(None, None, certificate, None, NoEncryption())

    assert get_field_error(upload_file(api_client, content, password=""))["code"] == "certificate_without_key"


def test_refused_upload_keeps_current_certificate(api_client):
    upload_identity(api_client)

    upload_identity(api_client, remaining_lifetime=timedelta(days=-1))

    assert api_client.get("/certificate").json()["state"] == "valid"


def test_delete_removes_only_own_certificate(api_client, other_account):
    CertificateFactory()
    with activate_account_scope(other_account):
        other_certificate = CertificateFactory()

    api_client.delete("/certificate")

    assert list(Certificate.unscoped.all()) == [other_certificate]


def test_expired_certificate_gives_no_signing_identity(account):
    CertificateFactory(expires_at=timezone.now())

    with pytest.raises(ConflictError) as error:
        load_signing_identity()

    assert error.value.code == "certificate_expired"
