"""Which links need a write. Only the sync that holds the connection's claim changes links."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import Q

from enquadre.calendar_sync.client import Event
from enquadre.calendar_sync.event_content import format_initials
from enquadre.calendar_sync.models import CalendarConnection, EventLink
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import SessionStatus

# A session's `revised_at` precedes its commit, so each sync looks this far behind the previous one.
COMMIT_MARGIN = timedelta(minutes=10)


def get_event_fields(event: Event) -> dict[str, Any]:
    return {"is_inserted": True, "etag": event.etag, **asdict(event.schedule)}


def update_link(link: EventLink, **fields: Any) -> None:
    """Write only `fields`: saving the whole row would restore the id of a session that was just erased."""
    EventLink.objects.filter(id=link.id).update(**fields)


def mark_unlisted_links(all_events: Sequence[Event]) -> None:
    """Google drops old deletion markers, so an absent event proves nothing and is written again."""
    live_links = EventLink.objects.filter(is_deleted=False)
    absent_ids = set(live_links.values_list("event_id", flat=True)) - {event.id for event in all_events}
    live_links.filter(event_id__in=absent_ids).update(needs_write=True)


def mark_outdated_links(connection: CalendarConnection) -> None:
    """Mark the links of new, changed, renamed and erased sessions. The cost does not grow with history."""
    cutoff_time = (connection.last_synced_at or connection.calendar_created_at) - COMMIT_MARGIN
    sessions = Session.objects.filter(Q(start__gte=cutoff_time) | Q(revised_at__gte=cutoff_time))
    rows = sessions.values_list("id", "revision", "patient__name")
    links = EventLink.objects.filter(session_id__in=[session_id for session_id, _, _ in rows])
    links_by_session_id = {
        link["session_id"]: link
        for link in links.values("session_id", "synced_revision", "title", "is_deleted")
    }

    unlinked_ids, outdated_ids = [], []
    for session_id, revision, patient_name in rows:
        link = links_by_session_id.get(session_id)
        if link is None:
            unlinked_ids.append(session_id)
            continue
        is_renamed = not link["is_deleted"] and link["title"] != format_initials(patient_name)
        if is_renamed or link["synced_revision"] < revision:
            outdated_ids.append(session_id)

    EventLink.objects.filter(Q(session_id__in=outdated_ids) | Q(session=None)).update(needs_write=True)
    _create_links(connection, unlinked_ids)


def _create_links(connection: CalendarConnection, session_ids: Sequence[UUID]) -> None:
    """A session that was already past when the calendar was created gets an event only if it changes."""
    created_at = connection.calendar_created_at
    sessions = Session.objects.filter(
        Q(start__gt=created_at) | Q(revised_at__gt=created_at), id__in=session_ids
    )
    EventLink.objects.bulk_create(
        EventLink(session_id=session_id, event_id=session_id.hex)
        for session_id in sessions.exclude(status=SessionStatus.CANCELLED).values_list("id", flat=True)
    )
