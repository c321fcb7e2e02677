from django.utils.translation import gettext as _

from enquadre.accounts.models import PendingEmail
from enquadre.accounts.tasks import send_pending_email
from enquadre.core.account_scope import get_active_account
from enquadre.core.jobs import enqueue_after_commit
from enquadre.core.mail import is_mail_available


def build_email_body(paragraphs: list[str]) -> str:
    return "\n\n".join([_("Hello, %(name)s.") % {"name": get_active_account().name}, *paragraphs, "Enquadre"])


def queue_owner_email(*, subject: str, paragraphs: list[str]) -> None:
    """Store an e-mail to the active account's owner, for a worker to send after commit."""
    if is_mail_available():
        email = PendingEmail.objects.create(subject=subject, body=build_email_body(paragraphs))
        enqueue_after_commit(send_pending_email, email.id)
