from uuid import UUID

from dev.whatsapp.models import ChatMessage
from dev.whatsapp.webhook_client import build_status, post_webhook
from enquadre.messaging.channel import MessageContent, PermanentSendError, SendReceipt
from enquadre.messaging.models import FailureReason

# A number with this ending behaves as one that is not on WhatsApp.
UNREACHABLE_PHONE_SUFFIX = "0000"


class ChatPageChannel:
    """Delivers messages to the /dev/whatsapp page."""

    def is_available(self) -> bool:
        return True

    def send_message(self, *, message_id: UUID, phone: str, content: MessageContent) -> SendReceipt:
        if phone.endswith(UNREACHABLE_PHONE_SUFFIX):
            raise PermanentSendError(FailureReason.RECIPIENT_UNREACHABLE)
        message = ChatMessage.objects.create(id=message_id, phone=phone, content=content)
        recipient_id = message.provider_recipient_id
        post_webhook(
            statuses=[build_status(message_id=message_id, recipient_id=recipient_id, status="delivered")]
        )
        return SendReceipt(message.provider_message_id, recipient_id)
