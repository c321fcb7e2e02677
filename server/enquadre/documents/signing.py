"""The state transitions of a document. The caller holds the transaction."""

from django.utils import timezone
from django.utils.translation import gettext as _

from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import ConflictError, RequestError
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.documents.content import build_content, compute_content_sha256, get_title
from enquadre.documents.delivery import deliver_link
from enquadre.documents.models import Document, DocumentState, Template
from enquadre.documents.pdf import store_final_pdf
from enquadre.documents.wording import find_blank
from enquadre.messaging.channel import get_message_channel
from enquadre.notifications.models import SubjectKind
from enquadre.notifications.notifier import Subject, get_notifier
from enquadre.patient_links.models import LinkPurpose


def send_document(document: Document, *, sends_on_whatsapp: bool) -> str:
    """Send the link to the signature page, freezing a draft first, and return the link's URL."""
    if document.state not in {DocumentState.DRAFT, DocumentState.SENT}:
        raise ConflictError(
            code="document_answered", message=f"state must be draft or sent, got {document.state}"
        )
    # The link comes first, so that its refusal leaves no stored file behind.
    url = deliver_link(document, purpose=LinkPurpose.DOCUMENT, sends_on_whatsapp=sends_on_whatsapp)
    if document.state == DocumentState.DRAFT:
        _freeze_draft(document)
    return url


def send_copy(document: Document, *, sends_on_whatsapp: bool) -> str:
    """Send a link to the signed document's PDF, and return the link's URL."""
    if document.state != DocumentState.SIGNED:
        raise ConflictError(code="document_not_signed", message=f"state must be signed, got {document.state}")
    return deliver_link(document, purpose=LinkPurpose.DOCUMENT_PDF, sends_on_whatsapp=sends_on_whatsapp)


def sign_document(
    document: Document, *, signer_name: str, signer_ip: str, is_recording_authorized: bool
) -> str:
    """Store the signature, send the signer a link to the PDF, and return that link's URL."""
    document.state = DocumentState.SIGNED
    document.signed_at = timezone.now()
    document.signer_name = signer_name
    document.signer_ip = signer_ip
    if document.has_recording_clause:
        document.is_recording_authorized = is_recording_authorized
        _update_recording_consent(document)
    if document.template == Template.CONTRACT:
        store_final_pdf(document)
    document.save()
    _notify_answer(document, _("%(name)s signed a document"))
    used_whatsapp = document.link is not None and document.link.message_id is not None
    return send_copy(document, sends_on_whatsapp=used_whatsapp and get_message_channel().is_available())


def decline_document(document: Document, *, signer_name: str, signer_ip: str) -> None:
    document.state = DocumentState.DECLINED
    document.declined_at = timezone.now()
    document.signer_name = signer_name
    document.signer_ip = signer_ip
    document.save()
    _notify_answer(document, _("%(name)s declined to sign a document"))


def _freeze_draft(document: Document) -> None:
    if not get_active_account().reg_number:
        raise ConflictError(code="document_needs_crp", message="The account's reg_number is empty")
    if blank := find_blank(document.body):
        raise RequestError(
            code="document_has_blank",
            message="body has an unfilled blank",
            field="body",
            params={"blank": blank},
        )
    document.state = DocumentState.SENT
    document.sent_at = timezone.now()
    document.frozen_content = build_content(document)
    document.content_sha256 = compute_content_sha256(document.frozen_content)
    # These PDFs go on to third parties, so they are final before any evidence of delivery exists.
    if document.template != Template.CONTRACT:
        store_final_pdf(document)
    document.save()


def _update_recording_consent(document: Document) -> None:
    """The latest written answer prevails, so a refusal withdraws an earlier consent."""
    current_date = get_active_account().get_current_date()
    document.patient.recording_consent_date = current_date if document.is_recording_authorized else None
    document.patient.save(update_fields=["recording_consent_date"])
    broadcast_invalidation("patients")


def _notify_answer(document: Document, title_format: str) -> None:
    get_notifier().send(
        document.account_id,
        title_format % {"name": document.patient.contact_name},
        get_title(document.template),
        subject=Subject(SubjectKind.DOCUMENT, document.id, document.patient_id),
    )
