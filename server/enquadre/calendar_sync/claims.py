"""One sync per connection at a time. A killed worker's claim expires, and a scan starts the next sync."""

import uuid
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from enquadre.accounts.models import Account
from enquadre.accounts.subscriptions import is_account_operating
from enquadre.calendar_sync.models import CalendarConnection, ConnectionStatus
from enquadre.core.jobs import lock_available_rows
from enquadre.scheduling.models import Session

CLAIM_TIMEOUT = timedelta(minutes=5)


class SyncStoppedError(Exception):
    """The user disconnected, the account stopped operating, or another sync took the claim."""


def get_due_connections(current_time: datetime) -> QuerySet[CalendarConnection]:
    """A changed session makes its connection due at once, unless the connection is backing off."""
    changed_sessions = Session.unscoped.filter(
        account_id=OuterRef("account_id"), revised_at__gt=OuterRef("last_synced_at")
    )
    return CalendarConnection.unscoped.filter(
        Q(is_sync_requested=True)
        | Q(next_sync_at__lte=current_time)
        | Q(Exists(changed_sessions), failure_count=0),
        Q(claim_id=None) | Q(claim_expires_at__lte=timezone.now()),
        status=ConnectionStatus.CONNECTED,
        account__subscription_active=True,
        account__deletion_requested_at=None,
    )


def claim_connection(connection_id: UUID, *, current_time: datetime) -> CalendarConnection | None:
    with transaction.atomic():
        connection = lock_available_rows(get_due_connections(current_time).filter(id=connection_id)).first()
        if connection is not None:
            connection.claim_id = uuid.uuid4()
            connection.claim_expires_at = timezone.now() + CLAIM_TIMEOUT
            connection.save(update_fields=["claim_id", "claim_expires_at"])
    return connection


def filter_claimed(connection: CalendarConnection) -> QuerySet[CalendarConnection]:
    """Match the connection's row only while this sync still holds its claim."""
    return CalendarConnection.objects.filter(claim_id=connection.claim_id)


def renew_claim(connection: CalendarConnection) -> None:
    """Extend the claim for one more step, or raise `SyncStoppedError`."""
    is_claimed = filter_claimed(connection).update(claim_expires_at=timezone.now() + CLAIM_TIMEOUT)
    if not (is_claimed and is_account_operating(Account.objects.get(id=connection.account_id))):
        raise SyncStoppedError(f"Sync of account_id={connection.account_id} was stopped")
