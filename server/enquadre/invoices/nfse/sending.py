"""Sends a claimed NFS-e's DPS or cancellation.

The signed request is stored before it is sent. While one is stored, its outcome is unknown: the next
attempt looks it up, and resends the same bytes only if it had no effect.
"""

import logging

from enquadre.certificates.identity import SigningIdentity
from enquadre.certificates.services import load_signing_identity
from enquadre.core.errors import ConflictError
from enquadre.invoices.choices import ErrorReason, InvoiceState
from enquadre.invoices.gateway import (
    CertificateRefusedError,
    RequestRejectedError,
    UnknownOutcomeError,
    get_invoice_gateway,
)
from enquadre.invoices.models import Invoice, TaxSettings
from enquadre.invoices.nfse.attempts import (
    finish_request,
    lock_claimed_invoice,
    postpone_request,
    refuse_request,
)
from enquadre.invoices.nfse.cancellation import build_cancellation
from enquadre.invoices.nfse.dps import build_dps, is_nfse_of_dps
from enquadre.invoices.nfse.error_codes import DUPLICATE_DPS_CODE, EVENT_CONFLICT_CODE, get_error_reason
from enquadre.invoices.nfse.signature import sign_document
from enquadre.invoices.nfse.xml import find_text, get_access_key, get_document_id, parse_xml

# An event can take about two minutes to appear in lookups; three attempts span longer than that.
MAX_EVENT_CONFLICT_ATTEMPT_COUNT = 3

logger = logging.getLogger(__name__)


def send_request(invoice: Invoice) -> None:
    was_sent_before = bool(invoice.request_xml)
    try:
        identity = _load_identity()
        if invoice.state == InvoiceState.CANCELLING:
            _cancel_nfse(invoice, identity)
        else:
            _issue_nfse(invoice, identity)
    except RequestRejectedError as error:
        refuse_request(invoice, get_error_reason(error.descriptions_by_code), detail=error.detail)
    except CertificateRefusedError:
        if was_sent_before:
            # The earlier send may have succeeded, and only a lookup with a valid certificate can tell.
            postpone_request(invoice, ErrorReason.CERTIFICATE)
        else:
            refuse_request(invoice, ErrorReason.CERTIFICATE)
    except UnknownOutcomeError as error:
        logger.warning("Outcome of invoice_id=%s is unknown: %s", invoice.id, error)
        postpone_request(invoice, ErrorReason.SERVICE_UNAVAILABLE)


def _load_identity() -> SigningIdentity:
    try:
        return load_signing_identity()
    except ConflictError as error:
        raise CertificateRefusedError(error.code) from error


def _issue_nfse(invoice: Invoice, identity: SigningIdentity) -> None:
    if invoice.request_xml:
        nfse_xml = _find_nfse(invoice, identity) or _send_dps(invoice, identity)
    else:
        _store_signed_dps(invoice, identity)
        nfse_xml = _send_dps(invoice, identity)

    if not is_nfse_of_dps(nfse_xml, invoice.request_xml):
        refuse_request(invoice, ErrorReason.SERIES_IN_USE)
        return
    nfse = parse_xml(nfse_xml)
    finish_request(
        invoice,
        state=InvoiceState.ISSUED,
        nfse_xml=nfse_xml,
        number=find_text(nfse, "infNFSe/nNFSe"),
        access_key=get_access_key(nfse),
    )


def _store_signed_dps(invoice: Invoice, identity: SigningIdentity) -> None:
    with lock_claimed_invoice(invoice):
        tax_settings = TaxSettings.objects.select_for_update().get()
        tax_settings.last_dps_number += 1
        tax_settings.save(update_fields=["last_dps_number"])
        dps = build_dps(invoice, tax_settings, dps_number=tax_settings.last_dps_number)
        invoice.request_xml = sign_document(dps, identity)
        invoice.save(update_fields=["request_xml"])


def _find_nfse(invoice: Invoice, identity: SigningIdentity) -> str | None:
    return get_invoice_gateway().find_nfse(get_document_id(parse_xml(invoice.request_xml)), identity)


def _send_dps(invoice: Invoice, identity: SigningIdentity) -> str:
    try:
        return get_invoice_gateway().send_dps(invoice.request_xml, identity)
    except RequestRejectedError as error:
        if DUPLICATE_DPS_CODE not in error.descriptions_by_code:
            raise
    if nfse_xml := _find_nfse(invoice, identity):
        return nfse_xml
    raise UnknownOutcomeError("The DPS is a duplicate, but its NFS-e was not found")


def _cancel_nfse(invoice: Invoice, identity: SigningIdentity) -> None:
    event_xml = None
    if invoice.request_xml:
        event_xml = get_invoice_gateway().find_cancellation(invoice.access_key, identity)
    else:
        with lock_claimed_invoice(invoice):
            invoice.request_xml = sign_document(build_cancellation(invoice), identity)
            invoice.save(update_fields=["request_xml"])
    event_xml = event_xml or _send_cancellation(invoice, identity)
    finish_request(invoice, state=InvoiceState.CANCELLED, cancellation_xml=event_xml)


def _send_cancellation(invoice: Invoice, identity: SigningIdentity) -> str:
    try:
        return get_invoice_gateway().send_cancellation(invoice.access_key, invoice.request_xml, identity)
    except RequestRejectedError as error:
        has_event = EVENT_CONFLICT_CODE in error.descriptions_by_code
        if has_event and invoice.attempt_count <= MAX_EVENT_CONFLICT_ATTEMPT_COUNT:
            raise UnknownOutcomeError("The NFS-e has an event, which may be its cancellation") from error
        raise
