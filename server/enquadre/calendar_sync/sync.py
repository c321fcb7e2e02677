"""One sync of a claimed connection: pull Google's changes, push ours, and record the outcome."""

import logging
from contextlib import suppress
from dataclasses import asdict
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from enquadre.calendar_sync import errors
from enquadre.calendar_sync.claims import SyncStoppedError, filter_claimed, renew_claim
from enquadre.calendar_sync.client import EventListing, RemoteCalendar, get_calendar_client
from enquadre.calendar_sync.connections import set_connection_status
from enquadre.calendar_sync.inward import find_changed_links, merge_event
from enquadre.calendar_sync.links import mark_outdated_links, mark_unlisted_links
from enquadre.calendar_sync.models import CalendarConnection, ConnectionStatus, EventLink, SyncProblem
from enquadre.calendar_sync.notices import notify_lost_connection
from enquadre.calendar_sync.outward import push_event
from enquadre.core.invalidation import broadcast_invalidation

# The last delay repeats for as long as the failures last.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 4, 8, 16, 32)]
QUOTA_RETRY_DELAY = timedelta(hours=4)

logger = logging.getLogger(__name__)


def run_sync(connection: CalendarConnection) -> None:
    grant = connection.grant
    calendar = get_calendar_client().open_calendar(grant, connection.calendar_id)
    outcome: dict[str, Any] = {}
    try:
        outcome = _exchange_changes(connection, calendar)
    except SyncStoppedError as error:
        logger.info("%s", error)
    except errors.GrantRevokedError:
        _close_connection(connection, ConnectionStatus.REVOKED)
    except errors.CalendarNotFoundError:
        _close_connection(connection, ConnectionStatus.CALENDAR_DELETED)
    except errors.CalendarError as error:
        logger.warning("Sync of account_id=%s failed: %r", connection.account_id, error)
        outcome = _get_failure_fields(connection, error)

    # A request that arrived during this sync stays set, and starts another.
    if connection.is_sync_requested:
        outcome["is_sync_requested"] = False
    filter_claimed(connection).update(**outcome, **asdict(grant), claim_id=None, claim_expires_at=None)
    broadcast_invalidation("calendar")


def _exchange_changes(connection: CalendarConnection, calendar: RemoteCalendar) -> dict[str, Any]:
    """Return the connection's fields after a success."""
    start_time = timezone.now()
    _pull_changes(connection, calendar)
    rejection_count = _push_changes(connection, calendar)
    return {
        "last_synced_at": start_time,
        "next_sync_at": timezone.now() + settings.CALENDAR_POLL_INTERVAL,
        "problem": SyncProblem.REJECTED if rejection_count else "",
        "failure_count": 0,
    }


def _pull_changes(connection: CalendarConnection, calendar: RemoteCalendar) -> None:
    renew_claim(connection)
    listing = _list_changed_events(connection, calendar)
    # What was edited in Google while disconnected is reverted, so a reconnect changes no session.
    may_change_session = bool(connection.sync_token)
    for link, event in find_changed_links(calendar, listing.events):
        renew_claim(connection)
        merge_event(link, event, may_change_session=may_change_session)
    filter_claimed(connection).update(sync_token=listing.sync_token)


def _list_changed_events(connection: CalendarConnection, calendar: RemoteCalendar) -> EventListing:
    if connection.sync_token:
        with suppress(errors.SyncTokenExpiredError):
            return calendar.list_events(sync_token=connection.sync_token)
    listing = calendar.list_events()
    mark_unlisted_links(listing.events)
    return listing


def _push_changes(connection: CalendarConnection, calendar: RemoteCalendar) -> int:
    """Return the number of events that Google rejected. They block no other, and the next sync retries."""
    mark_outdated_links(connection)
    rejection_count = 0
    outdated_links = EventLink.objects.filter(needs_write=True).order_by("session__start")
    for link_id in outdated_links.values_list("id", flat=True):
        renew_claim(connection)
        try:
            push_event(calendar, link_id)
        except errors.RequestRejectedError as error:
            logger.warning("Event of link_id=%s was rejected: %r", link_id, error)
            rejection_count += 1
    return rejection_count


def _get_failure_fields(connection: CalendarConnection, error: errors.CalendarError) -> dict[str, Any]:
    delay = RETRY_DELAYS[min(connection.failure_count, len(RETRY_DELAYS) - 1)]
    match error:
        case errors.QuotaExceededError():
            problem, delay = SyncProblem.RATE_LIMITED, QUOTA_RETRY_DELAY
        case errors.RateLimitError():
            problem = SyncProblem.RATE_LIMITED
        case errors.RequestRejectedError():
            problem = SyncProblem.REJECTED
        case _:
            problem = SyncProblem.UNAVAILABLE
    return {
        "next_sync_at": timezone.now() + delay,
        "problem": problem,
        "failure_count": connection.failure_count + 1,
    }


@transaction.atomic
def _close_connection(connection: CalendarConnection, status: ConnectionStatus) -> None:
    for claimed_connection in filter_claimed(connection).select_for_update():
        if status == ConnectionStatus.REVOKED:
            claimed_connection.refresh_token = claimed_connection.access_token = None
        set_connection_status(claimed_connection, status)
        notify_lost_connection(status)
