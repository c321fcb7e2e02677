"""What the user does with the active account's connection."""

import logging
import secrets
from datetime import timedelta
from enum import StrEnum

from django.db import transaction
from django.utils import timezone

from enquadre.accounts.subscriptions import is_account_operating
from enquadre.calendar_sync.client import get_calendar_client
from enquadre.calendar_sync.connections import open_connection, set_connection_status
from enquadre.calendar_sync.errors import CalendarError, ScopeWithheldError
from enquadre.calendar_sync.models import CalendarAuthorization, CalendarConnection, ConnectionStatus
from enquadre.calendar_sync.tasks import revoke_unused_grant, sync_due_calendar
from enquadre.core.account_scope import get_active_account
from enquadre.core.digests import compute_sha256
from enquadre.core.errors import ConflictError
from enquadre.core.jobs import enqueue_after_commit

STATE_LIFETIME = timedelta(minutes=15)

logger = logging.getLogger(__name__)


class ConsentResult(StrEnum):
    """The `result` parameter of the deep link back to the app."""

    CONNECTED = "connected"
    REFUSED = "refused"
    EXPIRED = "expired"
    FAILED = "failed"


@transaction.atomic
def start_authorization(*, return_url: str) -> str:
    """Return the URL of Google's consent screen. It invalidates the account's previous one."""
    client = get_calendar_client()
    if not client.is_available():
        raise ConflictError(code="calendar_unavailable", message="CALENDAR_CLIENT has no credentials")
    if get_active_account().deletion_requested_at:
        raise ConflictError(code="deletion_pending", message="The account is scheduled for deletion")
    state = secrets.token_urlsafe(32)
    CalendarAuthorization.objects.all().delete()
    CalendarAuthorization.objects.create(state_digest=compute_sha256(state), return_url=return_url)
    return client.build_consent_url(state)


def consume_authorization(state: str) -> CalendarAuthorization | None:
    """Delete and return the authorization of `state`. Of concurrent calls, only one gets it."""
    authorizations = CalendarAuthorization.unscoped.filter(state_digest=compute_sha256(state))
    authorization = authorizations.select_related("account").first()
    deleted_count, _ = authorizations.delete()
    return authorization if deleted_count else None


def finish_authorization(
    authorization: CalendarAuthorization, *, code: str, error_code: str
) -> ConsentResult:
    if error_code == "access_denied":
        return ConsentResult.REFUSED
    if timezone.now() - authorization.created_at > STATE_LIFETIME:
        return ConsentResult.EXPIRED
    if not code or not is_account_operating(authorization.account):
        return ConsentResult.FAILED
    try:
        connection = open_connection(get_calendar_client().exchange_code(code))
    except ScopeWithheldError:
        return ConsentResult.REFUSED
    except CalendarError as error:
        logger.warning("Calendar of account_id=%s was not connected: %r", authorization.account_id, error)
        return ConsentResult.FAILED
    enqueue_after_commit(sync_due_calendar, connection.id, timezone.now())
    return ConsentResult.CONNECTED


def request_sync() -> None:
    connection = CalendarConnection.objects.filter(status=ConnectionStatus.CONNECTED).first()
    if connection is None:
        raise ConflictError(code="calendar_not_connected", message="The account has no connected calendar")
    connection.is_sync_requested = True
    connection.save(update_fields=["is_sync_requested"])
    enqueue_after_commit(sync_due_calendar, connection.id, timezone.now())


@transaction.atomic
def disconnect_calendar() -> None:
    """Stop the sync now. The grant is revoked in the background, so Google need not be reachable."""
    for connection in CalendarConnection.objects.select_for_update():
        set_connection_status(connection, ConnectionStatus.DISCONNECTED)
        enqueue_after_commit(revoke_unused_grant, connection.id)
