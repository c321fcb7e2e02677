import uuid
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from enquadre.core.errors import ConflictError
from enquadre.core.jobs import enqueue_after_commit
from enquadre.messaging.channel import MessageContent, get_message_channel
from enquadre.messaging.models import MessageState, OutgoingMessage
from enquadre.messaging.tasks import send_queued_message


def require_message_channel() -> None:
    if not get_message_channel().is_available():
        raise ConflictError(code="whatsapp_unavailable", message="MESSAGE_CHANNEL has no credentials")


def queue_message(
    *,
    phone: str,
    content: MessageContent,
    patient_id: UUID | None,
    expires_at: datetime,
    resources: Sequence[str] = (),
    deduplication_key: str | None = None,
) -> OutgoingMessage:
    """Store a message for a worker to send after commit. A repeated `deduplication_key` stores nothing."""
    message = OutgoingMessage(
        id=uuid.uuid5(uuid.NAMESPACE_OID, deduplication_key) if deduplication_key else uuid.uuid4(),
        phone=phone,
        content=content,
        patient_id=patient_id,
        expires_at=expires_at,
        resources=list(resources),
    )
    OutgoingMessage.objects.bulk_create([message], ignore_conflicts=True)
    enqueue_after_commit(send_queued_message, message.id)
    return message


def delete_unsent_message(message_id: UUID) -> bool:
    """Delete the message unless a worker has claimed it, and return whether it was deleted."""
    message = (
        OutgoingMessage.objects.select_for_update().filter(id=message_id, state=MessageState.PENDING).first()
    )
    if message is not None:
        message.delete()
    return message is not None
