"""A1-like PKCS#12 files under a self-signed test authority. No official validator accepts them."""

from datetime import timedelta
from functools import cache
from io import BytesIO

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import BestAvailableEncryption, pkcs12
from cryptography.x509.oid import ExtendedKeyUsageOID, NameOID
from django.http import FileResponse, HttpRequest
from django.utils import timezone

from enquadre.certificates.identity import SigningIdentity
from enquadre.certificates.models import Certificate
from enquadre.certificates.services import store_certificate
from enquadre.core.account_scope import get_active_account

CERTIFICATE_PASSWORD = "enquadre-dev"
AUTHORITY_NAME = "AC Enquadre de Teste"
LIFETIME = timedelta(days=365)
DEFAULT_REMAINING_LIFETIME = timedelta(days=300)


def generate_identity(
    *,
    name: str = "Helena Prado",
    tax_id: str = "52998224725",
    organization: str = "ICP-Brasil",
    remaining_lifetime: timedelta = DEFAULT_REMAINING_LIFETIME,
) -> SigningIdentity:
    """`chain[0]` is the self-signed authority. A negative `remaining_lifetime` gives an expired identity."""
    authority_key, holder_key = _get_private_key("authority"), _get_private_key("holder")
    authority_name = _build_name(AUTHORITY_NAME, organization)
    expires_at = timezone.now() + remaining_lifetime
    builder = x509.CertificateBuilder().issuer_name(authority_name)
    builder = builder.not_valid_before(expires_at - LIFETIME).not_valid_after(expires_at)
    authority_certificate = (
        builder.subject_name(authority_name)
        .public_key(authority_key.public_key())
        .serial_number(x509.random_serial_number())
        .add_extension(x509.BasicConstraints(ca=True, path_length=0), critical=True)
        .add_extension(_build_key_usage(is_authority=True), critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(authority_key.public_key()), critical=False)
        .sign(authority_key, hashes.SHA256())
    )
    authority_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(authority_key.public_key())
    purposes = [ExtendedKeyUsageOID.CLIENT_AUTH, ExtendedKeyUsageOID.EMAIL_PROTECTION]
    holder_certificate = (
        builder.subject_name(_build_name(f"{name.upper()}:{tax_id}", organization))
        .public_key(holder_key.public_key())
        .serial_number(x509.random_serial_number())
        .add_extension(_build_key_usage(is_authority=False), critical=True)
        .add_extension(x509.ExtendedKeyUsage(purposes), critical=False)
        .add_extension(authority_key_id, critical=False)
        .sign(authority_key, hashes.SHA256())
    )
    return SigningIdentity(holder_key, holder_certificate, [authority_certificate])


def serialize_pkcs12(identity: SigningIdentity) -> bytes:
    """Return a .pfx file that CERTIFICATE_PASSWORD opens."""
    encryption = BestAvailableEncryption(CERTIFICATE_PASSWORD.encode())
    return pkcs12.serialize_key_and_certificates(
        None, identity.private_key, identity.certificate, identity.chain, encryption
    )


def install_test_certificate() -> Certificate:
    """Give the active account a certificate in its owner's name."""
    account = get_active_account()
    identity = generate_identity(name=account.name, tax_id=account.cpf)
    return store_certificate(serialize_pkcs12(identity), password=CERTIFICATE_PASSWORD)


def download_certificate(request: HttpRequest) -> FileResponse:
    """Serve a certificate of the test accounts' CPF; with `?expired`, one that expired a month ago."""
    is_expired = "expired" in request.GET
    remaining_lifetime = timedelta(days=-30) if is_expired else DEFAULT_REMAINING_LIFETIME
    content = serialize_pkcs12(generate_identity(remaining_lifetime=remaining_lifetime))
    filename = "certificado-vencido.pfx" if is_expired else "certificado.pfx"
    return FileResponse(BytesIO(content), as_attachment=True, filename=filename)


@cache
def _get_private_key(role: str) -> rsa.RSAPrivateKey:
    """Return one key per `role` and process, because generating a key is slow."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def _build_name(common_name: str, organization: str) -> x509.Name:
    return x509.Name(
        [
            x509.NameAttribute(NameOID.COUNTRY_NAME, "BR"),
            x509.NameAttribute(NameOID.ORGANIZATION_NAME, organization),
            x509.NameAttribute(NameOID.COMMON_NAME, common_name),
        ]
    )


def _build_key_usage(*, is_authority: bool) -> x509.KeyUsage:
    return x509.KeyUsage(
        digital_signature=not is_authority,
        content_commitment=not is_authority,
        key_encipherment=not is_authority,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
