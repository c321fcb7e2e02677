"""Enquadre to Google. No row is locked during a request, so saving a session never waits for Google."""

import uuid
from uuid import UUID

from enquadre.calendar_sync.client import DELETED_SCHEDULE, Event, RemoteCalendar
from enquadre.calendar_sync.errors import EventConflictError, EventGoneError, RequestRejectedError
from enquadre.calendar_sync.event_content import build_event_content
from enquadre.calendar_sync.inward import find_changed_links, merge_event
from enquadre.calendar_sync.links import get_event_fields, update_link
from enquadre.calendar_sync.models import EventLink
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import SessionStatus

MAX_ATTEMPT_COUNT = 4


def push_event(calendar: RemoteCalendar, link_id: UUID) -> None:
    """Make the link's event match its session."""
    for _ in range(MAX_ATTEMPT_COUNT):
        link = EventLink.objects.select_related("session__patient").get(id=link_id)
        try:
            if _write_or_merge(calendar, link):
                return
        except EventGoneError:
            _reset_link(link)
    raise RequestRejectedError(f"link_id={link_id} was not written in {MAX_ATTEMPT_COUNT} attempts")


def _write_or_merge(calendar: RemoteCalendar, link: EventLink) -> bool:
    """Return False if the event had changed in Google. That change is then merged instead."""
    try:
        if link.session:
            _write_session(calendar, link, link.session)
        else:
            calendar.delete_event(link.event_id, etag="")
            link.delete()
    except EventConflictError:
        for _, event in find_changed_links(calendar, [calendar.get_event(link.event_id)]):
            merge_event(link, event, may_change_session=True)
        return False
    return True


def _write_session(calendar: RemoteCalendar, link: EventLink, session: Session) -> None:
    update_link(link, sent_revision=session.revision)
    content = build_event_content(session)
    if session.status == SessionStatus.CANCELLED:
        calendar.delete_event(link.event_id, etag=link.etag)
        event = Event(link.event_id, DELETED_SCHEDULE)
    elif link.is_inserted:
        event = calendar.update_event(link.event_id, content, etag=link.etag)
    else:
        event = calendar.insert_event(link.event_id, content)
    update_link(
        link,
        **get_event_fields(event),
        title=content.title,
        synced_revision=session.revision,
        needs_write=False,
    )


def _reset_link(link: EventLink) -> None:
    """Prepare an insert. A live event keeps its id, so that a transient 404 cannot duplicate it."""
    event_id = uuid.uuid4().hex if link.is_deleted else link.event_id
    update_link(link, event_id=event_id, is_inserted=False, etag="", start=None, end=None, is_deleted=True)
