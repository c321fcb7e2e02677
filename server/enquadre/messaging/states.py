from typing import Any

from enquadre.core.invalidation import broadcast_invalidation
from enquadre.messaging.models import MessageState, OutgoingMessage


def advance_message_state(message: OutgoingMessage, state: MessageState, *, failure_reason: str = "") -> None:
    """Set `state`, unless the stored state already takes precedence over it."""
    earlier_states = MessageState.values[: MessageState.values.index(state)]
    stored_message = OutgoingMessage.objects.filter(id=message.id, state__in=earlier_states)
    if stored_message.update(state=state, failure_reason=failure_reason, content=None):
        broadcast_invalidation(*message.resources)


def update_message(message: OutgoingMessage, **fields: Any) -> None:
    """Write only `fields`: a status webhook may have advanced the stored state since `message` was read."""
    OutgoingMessage.objects.filter(id=message.id).update(**fields)
