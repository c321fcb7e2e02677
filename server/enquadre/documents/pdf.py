from typing import Any

from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from enquadre.certificates.models import CertificateState
from enquadre.certificates.pades import add_pades_signature
from enquadre.certificates.services import get_certificate_state, load_signing_identity
from enquadre.core.encrypted_files import read_encrypted_file, store_encrypted_file
from enquadre.core.pdf import render_pdf
from enquadre.documents.content import format_signature_statement, get_content
from enquadre.documents.models import Document, Template

TEMPLATE_PATH = "documents/typst/document.typ"


def store_final_pdf(document: Document) -> None:
    """Render, sign and store the PDF, and set it on `document`, which the caller saves."""
    document.has_pades_signature = get_certificate_state() == CertificateState.VALID
    pdf = _render_document(document, watermark="")
    if document.has_pades_signature:
        pdf = add_pades_signature(pdf, load_signing_identity())
    document.pdf_file = store_encrypted_file([pdf])


def read_pdf(document: Document) -> bytes:
    """Return the stored final PDF or, while there is none, a watermarked preview."""
    if document.pdf_file is None:
        return _render_document(document, watermark=pgettext("document", "Preview"))
    return b"".join(read_encrypted_file(document.pdf_file))


def _render_document(document: Document, *, watermark: str) -> bytes:
    content = get_content(document)
    pades_notice = _("ICP-Brasil digital signature (PAdES). Verify this file at validar.iti.gov.br")
    data = {
        **content,
        # A short document is set in larger type, as a letter.
        "is_letter": document.template != Template.CONTRACT,
        "watermark": watermark,
        "pades_notice": pades_notice if document.has_pades_signature else "",
        "signature_page": _build_signature_page(document),
    }
    return render_pdf(TEMPLATE_PATH, title=content["title"], data=data)


def _build_signature_page(document: Document) -> dict[str, Any] | None:
    """Only a contract is rendered after the patient signs, so only a contract gets this page."""
    if document.signed_at is None:
        return None
    patient = document.patient
    signer_fields = [
        (_("IP address"), document.signer_ip),
        (pgettext("document", "Method"), _("Name typed on a personal, single-use link")),
    ]
    if patient.guardian_name:
        signer_fields.insert(0, (_("Legal guardian of"), patient.name))
    if document.has_recording_clause:
        answer = _("I authorise") if document.is_recording_authorized else _("I do not authorise")
        signer_fields.append((_("Recording and artificial intelligence"), answer))
    return {
        "title": _("Signature page"),
        "author_role": pgettext("document", "Psychologist"),
        "signer_role": pgettext("document", "Client"),
        "signer_name": document.signer_name,
        "signer_statement": format_signature_statement(document.signed_at),
        "signer_fields": signer_fields,
        "document_fields": [
            (_("Document identifier"), document.id),
            (_("SHA-256 of the signed text"), document.content_sha256),
        ],
    }
