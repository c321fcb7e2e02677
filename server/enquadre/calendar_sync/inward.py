"""Google to Enquadre: a three-way merge of an event, its session and their link."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from django.db import transaction

from enquadre.agenda.session_services import cancel_open_sessions, edit_session, reopen_sessions
from enquadre.calendar_sync import notices
from enquadre.calendar_sync.client import Event, EventSchedule, RemoteCalendar
from enquadre.calendar_sync.event_content import get_session_schedule
from enquadre.calendar_sync.links import get_event_fields, update_link
from enquadre.calendar_sync.models import EventLink
from enquadre.core.validators import MAX_YEAR, MIN_YEAR
from enquadre.scheduling.models import MAX_DURATION_MINUTES, MIN_DURATION_MINUTES, Session
from enquadre.scheduling.queries import lock_sessions
from enquadre.scheduling.statuses import SessionStatus


def find_changed_links(calendar: RemoteCalendar, events: Sequence[Event]) -> list[tuple[EventLink, Event]]:
    """Pair `events` with their links. Other events, and echoes of our own writes, are left out."""
    events_by_id = {event.id: event for event in events}
    links = EventLink.objects.filter(event_id__in=events_by_id)
    pairs = [(link, events_by_id[link.event_id]) for link in links]
    changed_pairs = [(link, event) for link, event in pairs if not event.etag or event.etag != link.etag]
    if any(event.schedule.is_deleted and not link.is_deleted for link, event in changed_pairs):
        # Events that were deleted together with their calendar must cancel nothing.
        calendar.verify_existence()
    return changed_pairs


@transaction.atomic
def merge_event(link: EventLink, event: Event, *, may_change_session: bool) -> None:
    """Apply the edit in `event` to its session, or mark `link` so that the next push reverts it."""
    link_fields = get_event_fields(event)
    for session in lock_sessions(Session.objects.filter(event_link=link)):
        is_edited = event.schedule not in (link.schedule, get_session_schedule(session))
        if is_edited and may_change_session and not _is_session_change_later(session, link, event):
            _apply_schedule(session, event.schedule)
        if event.schedule == get_session_schedule(session):
            link_fields["synced_revision"] = session.revision
        else:
            link_fields["needs_write"] = True
    update_link(link, **link_fields)


def _is_session_change_later(session: Session, link: EventLink, event: Event) -> bool:
    if session.revision == link.synced_revision:
        return False
    # A write of an older revision got no response, so the event's change may be that write.
    may_be_own_write = link.synced_revision < link.sent_revision < session.revision
    return may_be_own_write or event.updated_at is None or event.updated_at <= session.revised_at


def _apply_schedule(session: Session, schedule: EventSchedule) -> None:
    values = _convert_to_session_values(schedule)
    if session.is_open and schedule.is_deleted:
        cancel_open_sessions([session])
        notices.notify_cancellation(session)
    elif session.is_open and values:
        edit_session(session, values)
    elif session.status == SessionStatus.CANCELLED and values and not session.patient.archived:
        reopen_sessions([session])
        edit_session(session, values)
        notices.notify_restoration(session)
    else:
        notices.notify_reverted_edit(session)


def _convert_to_session_values(schedule: EventSchedule) -> dict[str, Any] | None:
    """Return None if no session can have `schedule`."""
    if schedule.start is None or schedule.end is None or not MIN_YEAR <= schedule.start.year <= MAX_YEAR:
        return None
    duration_minutes, remainder = divmod(schedule.end - schedule.start, timedelta(minutes=1))
    if remainder or not MIN_DURATION_MINUTES <= duration_minutes <= MAX_DURATION_MINUTES:
        return None
    return {"start": schedule.start, "duration_minutes": duration_minutes}
