from typing import cast

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    NoEncryption,
    PrivateFormat,
    load_pem_private_key,
)
from cryptography.x509.oid import NameOID
from django.utils import timezone
from stdnum.br import cpf

from enquadre.certificates.identity import SigningIdentity, get_name_attribute, parse_pkcs12
from enquadre.certificates.models import Certificate, CertificateState
from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import ConflictError, RequestError
from enquadre.core.invalidation import broadcast_invalidation


def get_certificate_state() -> CertificateState:
    certificate = Certificate.objects.only("expires_at").first()
    return certificate.state if certificate else CertificateState.MISSING


def load_signing_identity() -> SigningIdentity:
    """Return the active account's identity, or raise `certificate_missing` or `certificate_expired`."""
    stored_certificate = Certificate.objects.first()
    if stored_certificate is None:
        raise ConflictError(code="certificate_missing", message="The account has no A1 certificate")
    if stored_certificate.state == CertificateState.EXPIRED:
        raise ConflictError(
            code="certificate_expired", message=f"The certificate expired at {stored_certificate.expires_at}"
        )
    private_key = load_pem_private_key(stored_certificate.private_key_pem.encode(), password=None)
    certificate, *chain = x509.load_pem_x509_certificates(stored_certificate.certificates_pem.encode())
    return SigningIdentity(cast(RSAPrivateKey, private_key), certificate, chain)


def store_certificate(content: bytes, *, password: str) -> Certificate:
    """Replace the account's certificate with the PKCS#12 file `content`. A refusal keeps the current one."""
    identity = parse_pkcs12(content, password=password)
    _validate_holder(identity)
    _validate_period(identity.certificate)
    key_pem = identity.private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    certificate_pems = [item.public_bytes(Encoding.PEM) for item in [identity.certificate, *identity.chain]]
    certificate, _ = Certificate.objects.update_or_create(
        defaults={
            "private_key_pem": key_pem.decode(),
            "certificates_pem": b"".join(certificate_pems).decode(),
            "holder_name": identity.holder_name,
            "issuer_name": get_name_attribute(identity.certificate.issuer, NameOID.COMMON_NAME),
            "expires_at": identity.certificate.not_valid_after_utc,
        }
    )
    broadcast_invalidation("certificate")
    return certificate


def delete_certificate() -> None:
    Certificate.objects.all().delete()
    broadcast_invalidation("certificate")


def _validate_holder(identity: SigningIdentity) -> None:
    organization = get_name_attribute(identity.certificate.subject, NameOID.ORGANIZATION_NAME)
    if organization != "ICP-Brasil":
        raise RequestError(
            code="certificate_not_icp_brasil",
            message=f"The subject's organization must be ICP-Brasil, got {organization!r}",
            field="file",
        )
    # A company's certificate (e-CNPJ) has no CPF in its name to compare.
    account_cpf = get_active_account().cpf
    if account_cpf and cpf.is_valid(identity.holder_tax_id) and identity.holder_tax_id != account_cpf:
        raise RequestError(
            code="certificate_of_another_person",
            message="The certificate's CPF differs from the account's",
            field="file",
            params={"name": identity.holder_name},
        )


def _validate_period(certificate: x509.Certificate) -> None:
    account = get_active_account()
    start_time = account.convert_to_local_time(certificate.not_valid_before_utc)
    end_time = account.convert_to_local_time(certificate.not_valid_after_utc)
    if timezone.now() < start_time:
        raise RequestError(
            code="certificate_file_not_yet_valid",
            message=f"The certificate is valid from {start_time}",
            field="file",
            params={"start_date": start_time.date().isoformat()},
        )
    if timezone.now() >= end_time:
        raise RequestError(
            code="certificate_file_expired",
            message=f"The certificate expired at {end_time}",
            field="file",
            params={"end_date": end_time.date().isoformat()},
        )
