"""At-most-once sending: the claim is committed before the channel is called."""

import logging
from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import F
from django.utils import timezone

from enquadre.core.account_scope import activate_account_scope
from enquadre.core.jobs import enqueue_after_commit, register_scan
from enquadre.messaging.channel import (
    PermanentSendError,
    RetryableSendError,
    ThroughputExceededError,
    UnknownSendOutcomeError,
    get_message_channel,
)
from enquadre.messaging.models import FailureReason, MessageState, OutgoingMessage
from enquadre.messaging.states import advance_message_state, update_message

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 5, 15)]
CONFIRMATION_TIMEOUT = timedelta(minutes=5)

logger = logging.getLogger(__name__)


@shared_task
def send_queued_message(message_id: UUID) -> None:
    if not _claim_message(message_id):
        return
    message = OutgoingMessage.unscoped.select_related("account").get(id=message_id)
    with activate_account_scope(message.account):
        try:
            receipt = get_message_channel().send_message(
                message_id=message.id, phone=message.phone, content=message.content
            )
        except ThroughputExceededError:
            # The next scan sends it. A burst must not use up the attempts of the messages at its end.
            update_message(
                message, state=MessageState.PENDING, sent_at=None, attempt_count=F("attempt_count") - 1
            )
        except RetryableSendError:
            _schedule_retry(message)
        except PermanentSendError as error:
            advance_message_state(message, MessageState.FAILED, failure_reason=error.reason)
        except UnknownSendOutcomeError as error:
            logger.warning("Outcome of message_id=%s is unknown: %s", message.id, error)
        else:
            update_message(message, **asdict(receipt))
            advance_message_state(message, MessageState.SENT)


def _claim_message(message_id: UUID) -> bool:
    """One conditional UPDATE, so only one of several concurrent workers succeeds."""
    current_time = timezone.now()
    due_message = OutgoingMessage.unscoped.filter(
        id=message_id,
        state=MessageState.PENDING,
        next_attempt_at__lte=current_time,
        expires_at__gt=current_time,
    )
    return bool(
        due_message.update(
            state=MessageState.SENDING, sent_at=current_time, attempt_count=F("attempt_count") + 1
        )
    )


def _schedule_retry(message: OutgoingMessage) -> None:
    if message.attempt_count > len(RETRY_DELAYS):
        advance_message_state(message, MessageState.FAILED, failure_reason=FailureReason.SERVICE_UNAVAILABLE)
    else:
        next_attempt_at = timezone.now() + RETRY_DELAYS[message.attempt_count - 1]
        update_message(message, state=MessageState.PENDING, sent_at=None, next_attempt_at=next_attempt_at)


@register_scan(interval=timedelta(seconds=30))
def enqueue_pending_messages(*, current_time: datetime) -> None:
    due_messages = OutgoingMessage.unscoped.filter(
        state=MessageState.PENDING, next_attempt_at__lte=current_time
    )
    for message_id in due_messages.values_list("id", flat=True):
        enqueue_after_commit(send_queued_message, message_id)


@register_scan(interval=timedelta(minutes=1))
def close_timed_out_messages(*, current_time: datetime) -> None:
    messages = OutgoingMessage.unscoped.select_related("account")
    for message in messages.filter(
        state=MessageState.SENDING, sent_at__lte=current_time - CONFIRMATION_TIMEOUT
    ):
        with activate_account_scope(message.account):
            advance_message_state(message, MessageState.UNCONFIRMED)
    for message in messages.filter(state=MessageState.PENDING, expires_at__lte=current_time):
        with activate_account_scope(message.account):
            advance_message_state(
                message, MessageState.FAILED, failure_reason=FailureReason.SERVICE_UNAVAILABLE
            )
