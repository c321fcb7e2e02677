from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from enquadre.calendar_sync.claims import claim_connection, get_due_connections
from enquadre.calendar_sync.connections import revoke_calendar_grant
from enquadre.calendar_sync.models import CalendarConnection, ConnectionStatus
from enquadre.calendar_sync.sync import run_sync
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.jobs import enqueue_after_commit, register_scan


@shared_task
def sync_due_calendar(connection_id: UUID, enqueued_at: datetime) -> None:
    connection = claim_connection(connection_id, current_time=max(enqueued_at, timezone.now()))
    if connection is not None:
        with activate_account_scope(connection.account):
            run_sync(connection)


@register_scan(interval=timedelta(seconds=15))
def enqueue_calendar_syncs(*, current_time: datetime) -> None:
    for connection_id in get_due_connections(current_time).values_list("id", flat=True):
        enqueue_after_commit(sync_due_calendar, connection_id, current_time)


@shared_task
def revoke_unused_grant(connection_id: UUID) -> None:
    for connection in _get_connections_with_unused_grant().filter(id=connection_id):
        with activate_account_scope(connection.account):
            revoke_calendar_grant()


@register_scan(interval=timedelta(hours=1))
def enqueue_grant_revocations(*, current_time: datetime) -> None:
    for connection_id in _get_connections_with_unused_grant().values_list("id", flat=True):
        enqueue_after_commit(revoke_unused_grant, connection_id)


def _get_connections_with_unused_grant() -> QuerySet[CalendarConnection]:
    return CalendarConnection.unscoped.filter(
        status=ConnectionStatus.DISCONNECTED, refresh_token__isnull=False
    )
