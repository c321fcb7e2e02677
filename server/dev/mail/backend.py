from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend
from django.utils.encoding import force_bytes

from dev.mail.models import InboxMessage


class InboxEmailBackend(BaseEmailBackend):
    """Stores mail in PostgreSQL, where the /dev/mail page reads it."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for email in email_messages:
            message = InboxMessage.objects.create(
                recipients=", ".join(email.recipients()), subject=str(email.subject), body=str(email.body)
            )
            for filename, content, _ in email.attachments:
                message.attachments.create(filename=filename, content=force_bytes(content))
        return len(email_messages)
