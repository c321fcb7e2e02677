"""Changes to the active account's connection. `Account.calendar_linked` mirrors its status."""

import logging

from django.db import transaction
from django.utils import timezone

from enquadre.calendar_sync.client import Grant, get_calendar_client
from enquadre.calendar_sync.errors import CalendarError, CalendarNotFoundError
from enquadre.calendar_sync.models import CalendarConnection, ConnectionStatus, EventLink
from enquadre.core.account_scope import get_active_account
from enquadre.core.invalidation import broadcast_invalidation

CALENDAR_NAME = "Enquadre"

logger = logging.getLogger(__name__)


def open_connection(grant: Grant) -> CalendarConnection:
    """Store `grant`. The previous calendar is reused if `grant` can read it, so no event is duplicated."""
    calendar_id = _find_previous_calendar(grant) or get_calendar_client().create_calendar(
        grant, name=CALENDAR_NAME, time_zone=get_active_account().time_zone
    )
    with transaction.atomic():
        connection, _ = CalendarConnection.objects.select_for_update().get_or_create()
        if connection.calendar_id != calendar_id:
            EventLink.objects.all().delete()
            connection.calendar_id = calendar_id
            connection.calendar_created_at = timezone.now()
            connection.last_synced_at = None
        connection.refresh_token = grant.refresh_token
        connection.access_token = grant.access_token
        set_connection_status(connection, ConnectionStatus.CONNECTED)
    return connection


def set_connection_status(connection: CalendarConnection, status: ConnectionStatus) -> None:
    """Save the locked `connection` with a fresh sync state. Clearing the claim stops a running sync."""
    is_connected = status == ConnectionStatus.CONNECTED
    connection.status = status
    connection.sync_token = connection.problem = ""
    connection.claim_id = connection.claim_expires_at = None
    connection.failure_count = 0
    connection.next_sync_at = timezone.now()
    connection.is_sync_requested = is_connected
    connection.save()

    account = get_active_account()
    account.calendar_linked = is_connected
    account.save(update_fields=["calendar_linked"])
    broadcast_invalidation("account", "calendar")


def revoke_calendar_grant() -> bool:
    """Revoke Google's grant and delete its tokens. Return False, and keep them, if that must be retried."""
    connection = CalendarConnection.objects.filter(refresh_token__isnull=False).first()
    if connection is None:
        return True
    try:
        get_calendar_client().revoke_grant(connection.grant)
    except CalendarError as error:
        logger.warning("Grant of account_id=%s was not revoked: %r", connection.account_id, error)
        return False
    # The status filter spares the tokens of a concurrent reconnect.
    CalendarConnection.objects.filter(status=connection.status).update(refresh_token=None, access_token=None)
    return True


def _find_previous_calendar(grant: Grant) -> str | None:
    calendar_id = CalendarConnection.objects.values_list("calendar_id", flat=True).first()
    if calendar_id is None:
        return None
    try:
        get_calendar_client().open_calendar(grant, calendar_id).verify_existence()
    except CalendarNotFoundError:
        return None
    return calendar_id
