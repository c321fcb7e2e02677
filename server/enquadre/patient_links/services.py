import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from enquadre.core.account_scope import get_active_account
from enquadre.core.digests import compute_sha256
from enquadre.core.errors import ConflictError
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.mail_queue import delete_unsent_emails
from enquadre.core.models import OutgoingEmail
from enquadre.messaging.message_templates import MessageTemplate
from enquadre.messaging.services import delete_unsent_message, queue_message, require_message_channel
from enquadre.patient_links.models import LinkPurpose, PatientLink
from enquadre.patients.models import Patient

LINK_LIFETIME = timedelta(days=7)

# A link is /p/<prefix>-<token>. The prefix selects the page without telling a bystander what it is for.
PATH_PREFIXES = {
    LinkPurpose.ANAMNESIS: "a",
    LinkPurpose.ASSESSMENT: "q",
    LinkPurpose.DOCUMENT: "d",
    LinkPurpose.DOCUMENT_PDF: "f",
}

FORM_LINK_TEMPLATE = MessageTemplate(
    name="form_link",
    body=gettext_lazy(
        "Hello! {{1}} has sent a form to be filled in for the appointments of {{2}}. "
        "The link is personal and is valid for 7 days."
    ),
)
DOCUMENT_LINK_TEMPLATE = MessageTemplate(
    name="document_link",
    body=gettext_lazy(
        "Hello! {{1}} has sent a document about the appointments of {{2}}, for you to read and sign. "
        "The link is personal and is valid for 7 days."
    ),
)
DOCUMENT_PDF_LINK_TEMPLATE = MessageTemplate(
    name="document_pdf_link",
    body=gettext_lazy(
        "Hello! {{1}} has sent your copy of the signed document about the appointments of {{2}}. "
        "Download and keep it: the link is personal and is valid for 7 days."
    ),
)
MESSAGE_TEMPLATES = {
    LinkPurpose.ANAMNESIS: FORM_LINK_TEMPLATE,
    LinkPurpose.ASSESSMENT: FORM_LINK_TEMPLATE,
    LinkPurpose.DOCUMENT: DOCUMENT_LINK_TEMPLATE,
    LinkPurpose.DOCUMENT_PDF: DOCUMENT_PDF_LINK_TEMPLATE,
}


@dataclass(frozen=True)
class IssuedLink:
    link: PatientLink
    # Known only now: the database keeps the token's digest.
    url: str


def get_link_route(purpose: LinkPurpose) -> str:
    """Return the route, for `path()`, of the page that serves links of `purpose`."""
    return f"p/{PATH_PREFIXES[purpose]}-<str:token>"


@transaction.atomic
def issue_link(*, patient: Patient, purpose: LinkPurpose, sends_on_whatsapp: bool) -> IssuedLink:
    if patient.archived:
        raise ConflictError(code="patient_archived", message=f"patient={patient.id} is archived")
    if get_active_account().deletion_requested_at:
        raise ConflictError(code="deletion_pending", message="The account is scheduled for deletion")
    token = secrets.token_hex(20)
    path_segment = f"{PATH_PREFIXES[purpose]}-{token}"
    link = PatientLink(
        patient=patient,
        purpose=purpose,
        token_digest=compute_sha256(token),
        expires_at=timezone.now() + LINK_LIFETIME,
    )
    if sends_on_whatsapp:
        require_message_channel()
        content = MESSAGE_TEMPLATES[purpose].build_content(
            [get_active_account().name, patient.first_name],
            [{"kind": "url", "label": _("Open link"), "value": path_segment}],
        )
        link.message = queue_message(
            phone=patient.contact_phone,
            content=content,
            patient_id=patient.id,
            expires_at=link.expires_at,
            resources=[purpose.resource],
        )
    link.save()
    broadcast_invalidation(purpose.resource)
    return IssuedLink(link=link, url=f"{settings.PUBLIC_URL}/p/{path_segment}")


@transaction.atomic
def revoke_links(links: QuerySet[PatientLink]) -> None:
    """Invalidate the open links among `links`, and withdraw their unsent messages and e-mails."""
    current_time = timezone.now()
    open_links = links.filter(used_at=None, revoked_at=None, expires_at__gt=current_time)
    for link in open_links.select_for_update(no_key=True, of=("self",)):
        link.revoked_at = current_time
        link.save(update_fields=["revoked_at"])
        if link.message_id:
            delete_unsent_message(link.message_id)
        if link.email_id:
            delete_unsent_emails(OutgoingEmail.objects.filter(id=link.email_id))
        broadcast_invalidation(LinkPurpose(link.purpose).resource)
