"""InvoiceGateway for Sefin Nacional, over mutual TLS."""

import gzip
import secrets
import ssl
import tempfile
import zlib
from base64 import b64decode, b64encode
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import Any

import httpx
from cryptography.hazmat.primitives.serialization import BestAvailableEncryption, Encoding, PrivateFormat
from django.conf import settings

from enquadre.certificates.identity import SigningIdentity
from enquadre.invoices.gateway import CertificateRefusedError, RequestRejectedError, UnknownOutcomeError
from enquadre.invoices.nfse.cancellation import CANCELLATION_EVENT_TYPE

MALFORMED_RESPONSE_ERRORS = (ValueError, LookupError, TypeError, EOFError, gzip.BadGzipFile, zlib.error)


class SefinGateway:
    def is_available(self) -> bool:
        return bool(settings.NFSE_API_URL)

    def send_dps(self, dps_xml: str, identity: SigningIdentity) -> str:
        with _open_client(identity) as client:
            response = client.post("/nfse", json={"dpsXmlGZipB64": _encode_xml(dps_xml)})
            return _decode_xml(_read_post_body(response)["nfseXmlGZipB64"])

    def find_nfse(self, dps_id: str, identity: SigningIdentity) -> str | None:
        with _open_client(identity) as client:
            # The restricted environment refuses the DPS prefix. Which form production takes is unverified.
            response = client.get(f"/dps/{dps_id.removeprefix('DPS')}")
            if response.status_code == HTTPStatus.BAD_REQUEST:
                response = client.get(f"/dps/{dps_id}")
            if response.status_code == HTTPStatus.NOT_FOUND:
                return None
            access_key = _read_body(response)["chaveAcesso"]
            return _decode_xml(_read_body(client.get(f"/nfse/{access_key}"))["nfseXmlGZipB64"])

    def send_cancellation(self, access_key: str, request_xml: str, identity: SigningIdentity) -> str:
        with _open_client(identity) as client:
            response = client.post(
                f"/nfse/{access_key}/eventos",
                json={"pedidoRegistroEventoXmlGZipB64": _encode_xml(request_xml)},
            )
            return _decode_xml(_read_post_body(response)["eventoXmlGZipB64"])

    def find_cancellation(self, access_key: str, identity: SigningIdentity) -> str | None:
        with _open_client(identity) as client:
            response = client.get(f"/nfse/{access_key}/eventos/{CANCELLATION_EVENT_TYPE}/1")
            if response.status_code == HTTPStatus.NOT_FOUND:
                return None
            body = _read_body(response)
            if "eventos" not in body:
                return _decode_xml(body["eventoXmlGZipB64"])
            # Unlike its documentation, the live service returns a list, with a second layer of base64.
            return _decode_xml(b64decode(body["eventos"][0]["arquivoXml"])) if body["eventos"] else None


@contextmanager
def _open_client(identity: SigningIdentity) -> Iterator[httpx.Client]:
    """Yield a client. A transport failure or a malformed body in the block is an unknown outcome."""
    with httpx.Client(
        base_url=settings.NFSE_API_URL,
        verify=_build_ssl_context(identity),
        timeout=settings.NFSE_TIMEOUT_SECONDS,
    ) as client:
        try:
            yield client
        except (httpx.HTTPError, ssl.SSLError, *MALFORMED_RESPONSE_ERRORS) as error:
            # The error's own text can hold the URL, and with it the issuer's CPF.
            raise UnknownOutcomeError(f"No valid response: {type(error).__name__}") from error


def _build_ssl_context(identity: SigningIdentity) -> ssl.SSLContext:
    context = ssl.create_default_context(cafile=settings.NFSE_CA_BUNDLE or None)
    # Sefin asks for the client certificate after the handshake.
    context.post_handshake_auth = True
    # ssl loads a key only from a file, so the file is encrypted with a password that stays in memory.
    password = secrets.token_hex().encode()
    with tempfile.NamedTemporaryFile() as pem_file:
        pem_file.write(
            identity.private_key.private_bytes(
                Encoding.PEM, PrivateFormat.PKCS8, BestAvailableEncryption(password)
            )
        )
        for certificate in [identity.certificate, *identity.chain]:
            pem_file.write(certificate.public_bytes(Encoding.PEM))
        pem_file.flush()
        context.load_cert_chain(pem_file.name, password=password)
    return context


def _read_body(response: httpx.Response) -> Any:
    if response.status_code in {HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN}:
        raise CertificateRefusedError(f"Refused with status={response.status_code}")
    if not response.is_success:
        raise UnknownOutcomeError(f"Unexpected status={response.status_code}")
    return response.json()


def _read_post_body(response: httpx.Response) -> Any:
    """Read the answer to a POST, where only a 400 that lists its errors is a rejection."""
    if response.status_code == HTTPStatus.BAD_REQUEST and (errors := _read_errors(dict(response.json()))):
        raise RequestRejectedError(errors)
    return _read_body(response)


def _read_errors(body: dict[str, Any]) -> dict[str, str]:
    """Read `erros` or `erro`, a list or one object, whose keys can be capitalized."""
    errors = body.get("erros") or body.get("erro") or []
    descriptions_by_code = {}
    for error in errors if isinstance(errors, list) else [errors]:
        fields = {name.lower(): value or "" for name, value in dict(error).items()}
        description = f"{fields.get('descricao', '')} {fields.get('complemento', '')}"
        descriptions_by_code[fields["codigo"]] = description.strip()
    return descriptions_by_code


def _encode_xml(xml: str) -> str:
    return b64encode(gzip.compress(xml.encode(), mtime=0)).decode()


def _decode_xml(encoded_xml: str | bytes) -> str:
    return gzip.decompress(b64decode(encoded_xml)).decode()
