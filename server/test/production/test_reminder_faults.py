from datetime import timedelta

import pytest
import redis
from django.db.models import F
from django.utils import timezone

from dev.local_deployment import wait_until
from enquadre.messaging.models import MessageState, OutgoingMessage
from enquadre.messaging.tasks import CONFIRMATION_TIMEOUT
from test.factories.scheduling import SessionFactory
from test.production.actions import book_session, drop_database_connections


def count_messages(state):
    return OutgoingMessage.objects.filter(state=state).count()


def test_concurrent_workers_send_each_reminder_once(deployment, account, whatsapp):
    SessionFactory.create_batch(40, start=timezone.now() + timedelta(hours=5))
    deployment.start_processes("short_jobs", "short_jobs")

    deployment.enqueue_scans(*["enqueue_due_reminders", "enqueue_pending_messages"] * 3)
    wait_until(lambda: count_messages(MessageState.SENT) >= 40)

    assert (len(whatsapp.request_bodies), OutgoingMessage.objects.count()) == (40, 40)


def test_reminder_of_killed_worker_is_not_sent_again(deployment, web_client, whatsapp):
    whatsapp.is_answering.clear()
    deployment.start_processes("short_jobs")
    book_session(web_client)
    wait_until(lambda: whatsapp.request_bodies)

    deployment.kill_processes("short_jobs")
    OutgoingMessage.objects.update(sent_at=F("sent_at") - CONFIRMATION_TIMEOUT)
    deployment.start_processes("short_jobs")
    deployment.enqueue_scans("enqueue_due_reminders", "enqueue_pending_messages", "close_timed_out_messages")
    wait_until(lambda: count_messages(MessageState.UNCONFIRMED))

    assert len(whatsapp.request_bodies) == 1


def test_beat_recovers_a_reminder_lost_in_a_redis_flush(deployment, web_client, whatsapp):
    book_session(web_client)

    redis.Redis.from_url(deployment.redis_url).flushall()
    deployment.start_processes("short_jobs", "beat")
    wait_until(lambda: count_messages(MessageState.SENT))

    assert len(whatsapp.request_bodies) == 1


@pytest.fixture
def connected_worker(deployment, web_client, whatsapp):
    """A worker that has sent one reminder, so its connections are open."""
    deployment.start_processes("short_jobs")
    book_session(web_client)
    wait_until(lambda: count_messages(MessageState.SENT))


def test_session_booked_during_a_redis_outage_is_reminded_afterwards(
    deployment, web_client, whatsapp, connected_worker
):
    deployment.kill_processes("redis")
    book_session(web_client)

    deployment.start_processes("redis")
    deployment.enqueue_scans("enqueue_due_reminders")
    wait_until(lambda: count_messages(MessageState.SENT) == 2)

    assert len(whatsapp.request_bodies) == 2


def test_web_and_worker_reconnect_to_the_database(web_client, whatsapp, connected_worker):
    drop_database_connections()

    book_session(web_client)
    wait_until(lambda: count_messages(MessageState.SENT) == 2)

    assert len(whatsapp.request_bodies) == 2
