"""Sends a document's links. A document has at most one open link."""

from django.utils.translation import gettext as _

from enquadre.core.account_scope import get_active_account
from enquadre.core.jobs import enqueue_after_commit
from enquadre.core.mail import is_mail_available
from enquadre.documents.models import Document, LinkEmail
from enquadre.documents.tasks import send_link_email
from enquadre.patient_links.models import LinkPurpose, PatientLink
from enquadre.patient_links.services import IssuedLink, issue_link, revoke_links


def deliver_link(document: Document, *, purpose: LinkPurpose, sends_on_whatsapp: bool) -> str:
    """Replace the document's link, send it by e-mail too if the patient has one, and return its URL."""
    revoke_document_link(document)
    issued_link = issue_link(patient=document.patient, purpose=purpose, sends_on_whatsapp=sends_on_whatsapp)
    document.link = issued_link.link
    document.save(update_fields=["link"])
    if document.patient.email and is_mail_available():
        _queue_email(issued_link, recipient=document.patient.email)
    return issued_link.url


def revoke_document_link(document: Document) -> None:
    if document.link_id:
        revoke_links(PatientLink.objects.filter(id=document.link_id))


def _queue_email(issued_link: IssuedLink, *, recipient: str) -> None:
    """The e-mail names neither the patient nor the kind of document: it passes through other servers."""
    # A header cannot hold a line break.
    values = {"name": " ".join(get_active_account().name.split())}
    if issued_link.link.purpose == LinkPurpose.DOCUMENT:
        subject = _("%(name)s has sent a document for you to read and sign") % values
    else:
        subject = _("%(name)s has sent your copy of the signed document") % values
    notice = _("The link is personal and is valid for 7 days.")
    email = LinkEmail.objects.create(
        link=issued_link.link,
        recipient=recipient,
        subject=subject,
        body_with_token=f"{subject}:\n\n{issued_link.url}\n\n{notice}",
    )
    enqueue_after_commit(send_link_email, email.id)
