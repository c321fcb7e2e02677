"""Sends a document's links. A document has at most one open link."""

from django.utils.translation import gettext as _

from enquadre.core.account_scope import get_active_account
from enquadre.core.mail_queue import queue_email
from enquadre.documents.models import Document
from enquadre.patient_links.models import LinkPurpose, PatientLink
from enquadre.patient_links.services import IssuedLink, issue_link, revoke_links


def deliver_link(document: Document, *, purpose: LinkPurpose, sends_on_whatsapp: bool) -> str:
    """Replace the document's link, send it by e-mail too if the patient has one, and return its URL."""
    revoke_document_link(document)
    issued_link = issue_link(patient=document.patient, purpose=purpose, sends_on_whatsapp=sends_on_whatsapp)
    document.link = issued_link.link
    document.save(update_fields=["link"])
    if document.patient.email:
        _queue_link_email(issued_link)
    return issued_link.url


def revoke_document_link(document: Document) -> None:
    if document.link_id:
        revoke_links(PatientLink.objects.filter(id=document.link_id))


def _queue_link_email(issued_link: IssuedLink) -> None:
    """The e-mail names neither the patient nor the kind of document: it passes through other servers."""
    link = issued_link.link
    values = {"name": get_active_account().name}
    if link.purpose == LinkPurpose.DOCUMENT:
        subject = _("%(name)s has sent a document for you to read and sign") % values
    else:
        subject = _("%(name)s has sent your copy of the signed document") % values
    notice = _("The link is personal and is valid for 7 days.")
    link.email = queue_email(
        recipient=link.patient.email,
        subject=subject,
        body=f"{subject}:\n\n{issued_link.url}\n\n{notice}",
        patient_id=link.patient_id,
        resources=["documents"],
    )
    link.save(update_fields=["email"])
