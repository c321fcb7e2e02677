from datetime import timedelta

import pytest
from django.utils import timezone

from enquadre.messaging.channel import RetryableSendError, ThroughputExceededError, UnknownSendOutcomeError
from enquadre.messaging.models import OutgoingMessage
from enquadre.messaging.tasks import send_queued_message
from test.concurrency import run_concurrently


@pytest.fixture
def message(account, current_time):
    """A pending message whose task was lost."""
    return OutgoingMessage.objects.create(
        phone="+5511987654321", content={"text": "Hello"}, expires_at=timezone.now() + timedelta(days=1)
    )


def get_state():
    return OutgoingMessage.objects.get().state


def test_scan_sends_message_whose_task_was_lost(message, advance_clock):
    advance_clock(timedelta(seconds=30))

    assert get_state() == "sent"


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_once(message, message_channel):
    run_concurrently(lambda: send_queued_message(message.id), thread_count=4)

    assert len(message_channel.sent_messages) == 1


def test_message_is_not_resent_after_worker_crash(message, message_channel, advance_clock):
    message_channel.errors.append(SystemExit())
    with pytest.raises(SystemExit):
        send_queued_message(message.id)

    advance_clock(timedelta(minutes=10))

    assert (get_state(), message_channel.sent_messages) == ("unconfirmed", [])


def test_message_is_not_resent_after_unknown_outcome(message, message_channel, advance_clock):
    message_channel.errors.append(UnknownSendOutcomeError())
    send_queued_message(message.id)

    advance_clock(timedelta(minutes=10))

    assert (get_state(), message_channel.sent_messages) == ("unconfirmed", [])


def test_retryable_error_is_retried(message, message_channel, advance_clock):
    message_channel.errors.append(RetryableSendError())
    send_queued_message(message.id)

    advance_clock(timedelta(minutes=1))

    assert get_state() == "sent"


def test_message_fails_after_five_attempts(message, message_channel, advance_clock):
    message_channel.errors.extend([RetryableSendError()] * 5)

    for _ in range(5):
        advance_clock(timedelta(minutes=15))

    assert get_state() == "failed"


def test_throughput_refusals_use_no_attempt(message, message_channel, advance_clock):
    message_channel.errors.extend([ThroughputExceededError()] * 6)

    for _ in range(7):
        advance_clock(timedelta(seconds=30))

    assert get_state() == "sent"


def test_expired_message_is_not_sent(message, advance_clock):
    advance_clock(timedelta(days=1))

    assert get_state() == "failed"


def test_content_is_erased_after_sending(message):
    send_queued_message(message.id)

    assert OutgoingMessage.objects.get().content is None
