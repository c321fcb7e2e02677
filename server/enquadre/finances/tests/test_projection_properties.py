"""No money counts twice: moving it from one card to the next never changes the projection."""

import uuid
from contextlib import contextmanager
from datetime import date, timedelta

from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from enquadre.agenda.session_services import change_session_status
from enquadre.finances.packages import create_package
from enquadre.finances.payments import settle_entries
from enquadre.finances.queries import get_receivable_entries
from enquadre.finances.session_charges import charge_sessions
from enquadre.finances.summary import compute_month_summary
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import OPEN_STATUSES, SessionStatus
from test.clock import parse_local_time
from test.factories.patients import PatientFactory
from test.factories.scheduling import SessionFactory

MONTH = date(2027, 1, 1)
MONTH_START = parse_local_time("2027-01-01 00:00")
NEXT_MONTH_START = parse_local_time("2027-02-01 00:00")
PATIENT_COUNT = 2

AMOUNTS = st.decimals(min_value="1.00", max_value="3000.00", places=2)
PATIENT_INDEXES = st.integers(0, PATIENT_COUNT - 1)
SESSIONS = st.fixed_dictionaries(
    {
        "start": st.integers(0, 40 * 24).map(lambda hour_count: MONTH_START + timedelta(hours=hour_count)),
        "price": AMOUNTS | st.none(),
        "status": st.sampled_from(sorted(OPEN_STATUSES)),
    }
)
PACKAGES = st.fixed_dictionaries(
    {
        "session_count": st.integers(2, 4),
        "used_session_count": st.integers(0, 1),
        "total_amount": AMOUNTS,
        "installment_count": st.integers(1, 3),
        "first_due_date": st.dates(date(2026, 12, 1), date(2027, 2, 28)),
    }
)
PRACTICES = st.fixed_dictionaries(
    {
        "sessions": st.lists(st.tuples(PATIENT_INDEXES, SESSIONS, st.booleans()), min_size=3, max_size=10),
        "packages": st.lists(st.tuples(PATIENT_INDEXES, PACKAGES), max_size=3),
    }
)

database_settings = settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])


@contextmanager
def create_temporary_practice(*, sessions, packages):
    """Yield the month's sessions in start order. The rollback isolates one example from the next."""
    with transaction.atomic():
        patients = PatientFactory.create_batch(PATIENT_COUNT)
        for patient_index, fields, is_charged_in_advance in sessions:
            session = SessionFactory(patient=patients[patient_index], **fields)
            if is_charged_in_advance:
                charge_sessions([session])
        for patient_index, fields in packages:
            create_package({"patient": patients[patient_index], **fields})
        yield list(Session.objects.filter(start__lt=NEXT_MONTH_START).order_by("start", "id"))
        transaction.set_rollback(True)


def compute_projection():
    return compute_month_summary(MONTH).projected_amount


@database_settings
@given(practice=PRACTICES)
def test_marking_sessions_done_in_start_order_keeps_the_projection(account, practice):
    with create_temporary_practice(**practice) as sessions:
        expected_projection = compute_projection()

        for session in sessions:
            change_session_status(session, SessionStatus.DONE)

            assert compute_projection() == expected_projection


@database_settings
@given(practice=PRACTICES, payment_date=st.dates(MONTH, date(2027, 1, 31)))
def test_receiving_an_entry_within_the_month_keeps_the_projection(account, practice, payment_date):
    with create_temporary_practice(**practice):
        expected_projection = compute_projection()

        for entry in get_receivable_entries():
            settle_entries([entry.id], {"id": uuid.uuid4(), "date": payment_date, "method": "pix"})

            assert compute_projection() == expected_projection


@database_settings
@given(practice=PRACTICES)
def test_charging_the_month_in_advance_keeps_the_projection(account, practice):
    with create_temporary_practice(**practice) as sessions:
        expected_projection = compute_projection()

        charge_sessions(sessions)

        assert compute_projection() == expected_projection
