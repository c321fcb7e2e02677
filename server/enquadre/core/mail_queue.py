from collections.abc import Sequence
from uuid import UUID

from django.db.models import QuerySet

from enquadre.core.jobs import enqueue_after_commit
from enquadre.core.mail import is_mail_available
from enquadre.core.models import EmailState, OutgoingEmail
from enquadre.core.tasks import send_queued_email


def queue_email(
    *, recipient: str, subject: str, body: str, patient_id: UUID | None = None, resources: Sequence[str] = ()
) -> OutgoingEmail | None:
    """Store an e-mail for a worker to send after commit. Without a mail server, return None."""
    if not is_mail_available():
        return None
    email = OutgoingEmail.objects.create(
        recipient=recipient, subject=subject, body=body, patient_id=patient_id, resources=list(resources)
    )
    enqueue_after_commit(send_queued_email, email.id)
    return email


def delete_unsent_emails(emails: QuerySet[OutgoingEmail]) -> None:
    emails.filter(state=EmailState.PENDING).delete()
