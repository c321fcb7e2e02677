from django.db import models


class SessionStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    CONFIRMED = "confirmed"
    RESCHEDULE_REQUESTED = "reschedule_requested"
    NO_ANSWER = "no_answer"
    DONE = "done"
    MISSED = "missed"
    CANCELLED = "cancelled"


REPLY_STATUSES = {SessionStatus.CONFIRMED, SessionStatus.RESCHEDULE_REQUESTED}
OPEN_STATUSES = {SessionStatus.SCHEDULED, SessionStatus.NO_ANSWER, *REPLY_STATUSES}
FINISHED_STATUSES = {SessionStatus.DONE, SessionStatus.MISSED}
CLOSED_STATUSES = {SessionStatus.CANCELLED, *FINISHED_STATUSES}

# Two changes are outside this table: a closed session reopens to its previous status, and a new start time
# resets an open session to scheduled.
ALLOWED_STATUS_CHANGES: dict[str, set[SessionStatus]] = {
    SessionStatus.SCHEDULED: {SessionStatus.NO_ANSWER, *REPLY_STATUSES, *CLOSED_STATUSES},
    SessionStatus.NO_ANSWER: {*REPLY_STATUSES, *CLOSED_STATUSES},
    SessionStatus.CONFIRMED: {SessionStatus.RESCHEDULE_REQUESTED, *CLOSED_STATUSES},
    SessionStatus.RESCHEDULE_REQUESTED: {SessionStatus.CONFIRMED, *CLOSED_STATUSES},
    SessionStatus.DONE: set(),
    SessionStatus.MISSED: set(),
    SessionStatus.CANCELLED: set(),
}
