from uuid import UUID

from django.db import transaction

from enquadre.core.account_scope import activate_account_scope
from enquadre.messaging.models import MessageState, OutgoingMessage
from enquadre.messaging.states import advance_message_state, update_message
from enquadre.reminders.webhook_events import StatusEvent
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import SessionStatus


def apply_status_event(event: StatusEvent) -> None:
    try:
        message = OutgoingMessage.unscoped.select_related("account").get(id=UUID(event.callback_data))
    except (ValueError, OutgoingMessage.DoesNotExist):
        return
    with activate_account_scope(message.account), transaction.atomic():
        if event.state == MessageState.FAILED and message.state == MessageState.SENT:
            # The failure arrived after the reply deadline, but the patient had nothing to answer.
            Session.objects.filter(reminder_message=message, status=SessionStatus.NO_ANSWER).update(
                status=SessionStatus.SCHEDULED
            )
        if not message.provider_message_id:
            update_message(
                message,
                provider_message_id=event.provider_message_id,
                provider_recipient_id=event.provider_recipient_id,
            )
        advance_message_state(message, event.state, failure_reason=event.failure_reason)
