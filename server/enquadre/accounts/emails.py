from django.utils.translation import gettext as _

from enquadre.core.account_scope import get_active_account
from enquadre.core.mail_queue import queue_email


def build_email_body(paragraphs: list[str]) -> str:
    return "\n\n".join([_("Hello, %(name)s.") % {"name": get_active_account().name}, *paragraphs, "Enquadre"])


def queue_owner_email(*, subject: str, paragraphs: list[str]) -> None:
    queue_email(
        recipient=get_active_account().owner_email, subject=subject, body=build_email_body(paragraphs)
    )
