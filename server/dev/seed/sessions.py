from datetime import datetime, timedelta
from random import Random

from dev.seed.clock import move_before_holiday
from dev.seed.patients import SHOWCASE_PATIENT_NAME
from enquadre.core.account_scope import get_active_account
from enquadre.patients.models import Patient
from enquadre.scheduling.models import Modality, RecurrenceRule, Series, Session
from enquadre.scheduling.national_holidays import is_holiday
from enquadre.scheduling.series import expand_new_series
from enquadre.scheduling.statuses import SessionStatus

HISTORY_WEEK_COUNT = 20
FUTURE_WEEK_COUNT = 10
UNRESOLVED_SESSION_COUNT = 2

# The first patients attend on today's weekday, so that today shows every status whatever the day is.
TODAY_SESSIONS = {
    "Rafael Nogueira": (8, SessionStatus.DONE),
    "João da Conceição": (9, SessionStatus.MISSED),
    "Marina Albuquerque": (10, SessionStatus.CONFIRMED),
    "Thiago Sampaio": (11, SessionStatus.RESCHEDULE_REQUESTED),
    "Luíza Carvalho": (12, SessionStatus.NO_ANSWER),
    "Bento Figueiredo": (15, SessionStatus.SCHEDULED),
    "Camila Teixeira": (16, SessionStatus.CANCELLED),
    "Ana Beatriz Lopes": (19, SessionStatus.SCHEDULED),
}
OTHER_DAY_HOURS = [9, 14, 10, 17, 18]


def seed_sessions() -> None:
    account = get_active_account()
    day_start = account.get_day_start(account.get_current_date())
    other_workdays = [
        day for offset in range(1, 7) if (day := day_start + timedelta(days=offset)).weekday() < 5
    ]
    other_starts = (day + timedelta(hours=hour) for hour in OTHER_DAY_HOURS for day in other_workdays)

    for index, patient in enumerate(Patient.objects.order_by("created_at")):
        if patient.name in TODAY_SESSIONS:
            hour, status = TODAY_SESSIONS[patient.name]
            start = day_start + timedelta(hours=hour)
            create_series_through(start, patient=patient, index=index)
            Session.objects.filter(patient=patient, start=start).update(status=status)
        else:
            create_series_through(next(other_starts), patient=patient, index=index)

    past_sessions = Session.objects.filter(start__lt=day_start).order_by("-start")
    complete_sessions(list(past_sessions.filter(patient__name=SHOWCASE_PATIENT_NAME)))
    resolve_sessions_at_random(list(past_sessions.exclude(patient__name=SHOWCASE_PATIENT_NAME)))
    past_sessions.update(previous_status=SessionStatus.CONFIRMED)


def create_series_through(start: datetime, *, patient: Patient, index: int) -> None:
    """Create a series with months of history. Unless `patient` is archived, one session falls on `start`."""
    interval_weeks = 2 if index % 6 == 5 else 1
    history_week_count = HISTORY_WEEK_COUNT - 2 * (index % 5)
    week_count = history_week_count + (-6 if patient.archived else FUTURE_WEEK_COUNT)
    series = Series(
        patient=patient,
        start=start - timedelta(weeks=history_week_count),
        rule=RecurrenceRule.WEEKLY if interval_weeks == 1 else RecurrenceRule.BIWEEKLY,
        occurrence_count=week_count // interval_weeks + 1,
        renews_automatically=not patient.archived and index % 3 != 0,
        duration_minutes=50,
        modality=Modality.ONLINE if index % 4 == 2 else Modality.IN_PERSON,
        price=patient.default_price,
    )
    expand_new_series(series)
    Patient.objects.filter(id=patient.id).update(created_at=series.start - timedelta(days=5))


def complete_sessions(sessions: list[Session]) -> None:
    for session in sessions:
        session.start = move_before_holiday(session.start)
        session.status = SessionStatus.DONE
    Session.objects.bulk_update(sessions, ["start", "status"])


def resolve_sessions_at_random(sessions: list[Session]) -> None:
    random = Random(0)
    for index, session in enumerate(sessions):
        [final_status] = random.choices(
            [SessionStatus.DONE, SessionStatus.CANCELLED, SessionStatus.MISSED], [88, 8, 4]
        )
        session.status = SessionStatus.CONFIRMED if index < UNRESOLVED_SESSION_COUNT else final_status
        if is_holiday(get_active_account().convert_to_local_date(session.start)):
            session.status = SessionStatus.CANCELLED
    Session.objects.bulk_update(sessions, ["status"])
