"""Reads the key and certificates of a PKCS#12 file (.pfx or .p12)."""

from dataclasses import dataclass

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import pkcs12
from cryptography.x509.oid import NameOID

from enquadre.core.errors import RequestError


@dataclass(frozen=True)
class SigningIdentity:
    private_key: RSAPrivateKey
    certificate: x509.Certificate
    # The issuers' certificates, without `certificate`.
    chain: list[x509.Certificate]

    @property
    def holder_name(self) -> str:
        """ICP-Brasil writes the common name as "NAME:CPF" or "NAME:CNPJ"."""
        return get_name_attribute(self.certificate.subject, NameOID.COMMON_NAME).partition(":")[0]

    @property
    def holder_tax_id(self) -> str:
        return get_name_attribute(self.certificate.subject, NameOID.COMMON_NAME).partition(":")[2]


def get_name_attribute(name: x509.Name, oid: x509.ObjectIdentifier) -> str:
    return next((str(attribute.value) for attribute in name.get_attributes_for_oid(oid)), "")


def parse_pkcs12(content: bytes, *, password: str) -> SigningIdentity:
    try:
        private_key, certificate, chain = pkcs12.load_key_and_certificates(content, password.encode())
    except ValueError as error:
        # cryptography raises the same type for both causes; only the message differs.
        if "password" in str(error):
            raise RequestError(
                code="wrong_certificate_password", message="password does not open file", field="password"
            ) from error
        raise RequestError(
            code="invalid_certificate_file", message="file is not in PKCS#12 format", field="file"
        ) from error
    if certificate is None or not isinstance(private_key, RSAPrivateKey):
        raise RequestError(
            code="certificate_without_key",
            message="file must hold a certificate and its RSA private key",
            field="file",
        )
    return SigningIdentity(private_key, certificate, chain)
