from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from enquadre.certificates.identity import SigningIdentity


class RequestRejectedError(Exception):
    """The request was read and refused."""

    def __init__(self, descriptions_by_code: dict[str, str]) -> None:
        super().__init__(f"Request was rejected with codes={list(descriptions_by_code)}")
        self.descriptions_by_code = descriptions_by_code

    @property
    def detail(self) -> str:
        return "\n".join(f"{text} ({code})" for code, text in self.descriptions_by_code.items())


class CertificateRefusedError(Exception):
    """The request was not read, because its client certificate was refused."""


class UnknownOutcomeError(Exception):
    """There was no valid answer, so the request may have taken effect."""


class InvoiceGateway(Protocol):
    """Exchanges signed XML with NFS-e Nacional. Each call can raise one of the three errors above."""

    def is_available(self) -> bool: ...

    def send_dps(self, dps_xml: str, identity: SigningIdentity) -> str:
        """Return the XML of the NFS-e."""

    def find_nfse(self, dps_id: str, identity: SigningIdentity) -> str | None:
        """Return the XML of the NFS-e that was issued for `dps_id`, if there is one."""

    def send_cancellation(self, access_key: str, request_xml: str, identity: SigningIdentity) -> str:
        """Return the XML of the cancellation event."""

    def find_cancellation(self, access_key: str, identity: SigningIdentity) -> str | None:
        """Return the XML of the NFS-e's cancellation event, if there is one."""


def get_invoice_gateway() -> InvoiceGateway:
    gateway: InvoiceGateway = import_string(settings.INVOICE_GATEWAY)()
    return gateway
