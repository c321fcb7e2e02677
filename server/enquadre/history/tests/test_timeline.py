from datetime import date, timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from enquadre.core.account_scope import activate_account_scope
from enquadre.history.timeline import PAGE_SIZE, list_events
from test.clock import parse_local_time
from test.factories.assessments import AssessmentResultFactory
from test.factories.documents import DocumentFactory, SignedDocumentFactory
from test.factories.finances import FinanceEntryFactory, PaymentFactory
from test.factories.patients import PatientFactory
from test.factories.records import AnamnesisFactory, ProgressNoteFactory, RecordEventFactory
from test.factories.scheduling import SessionFactory

pytestmark = pytest.mark.usefixtures("current_time")


def get_page(api_client, patient, **query):
    return api_client.get("/history", {"patient": patient.id, **query}).json()


def list_details(api_client, patient):
    return [(event["event_kind"], event["detail"]) for event in get_page(api_client, patient)["results"]]


def test_events_of_every_feature_are_merged_newest_first(api_client, patient):
    AnamnesisFactory(patient=patient, link__used_at=parse_local_time("2027-01-01 10:00"))
    SignedDocumentFactory(patient=patient, signed_at=parse_local_time("2027-01-02 10:00"))
    SessionFactory(patient=patient, start=parse_local_time("2027-01-04 10:00"), status="done")
    ProgressNoteFactory(patient=patient, created_at=parse_local_time("2027-01-04 11:00"))
    FinanceEntryFactory(amount=Decimal(220), payment=PaymentFactory(patient=patient, date=date(2027, 1, 4)))
    AssessmentResultFactory(patient=patient, taken_at=parse_local_time("2027-01-05 00:30"))
    RecordEventFactory(patient=patient)

    assert list_details(api_client, patient) == [
        ("export", ""),
        ("assessment", "PHQ-9"),
        ("payment", "220.00"),
        ("note", "2027-01-04"),
        ("session", "done"),
        ("document_signed", "contract"),
        ("anamnesis_answered", ""),
    ]


def test_unanswered_anamnesis_is_listed_as_sent(api_client, patient):
    AnamnesisFactory(patient=patient)

    assert list_details(api_client, patient) == [("anamnesis_sent", "")]


def test_moved_note_is_replaced_by_event_without_detail(api_client, patient):
    note = ProgressNoteFactory(patient=patient)

    api_client.post(f"/notes/{note.id}/move", {"patient": PatientFactory().id})

    assert list_details(api_client, patient) == [("note_moved", "")]


def test_payment_amount_is_sum_of_its_entries(api_client, patient):
    FinanceEntryFactory.create_batch(3, amount=Decimal("200.10"), payment=PaymentFactory(patient=patient))

    assert list_details(api_client, patient) == [("payment", "600.30")]


@pytest.mark.parametrize(
    "create_row",
    [
        pytest.param(lambda patient: SessionFactory(patient=patient), id="future session"),
        pytest.param(lambda patient: DocumentFactory(patient=patient), id="draft document"),
        pytest.param(lambda patient: ProgressNoteFactory(), id="other patient's note"),
        pytest.param(
            lambda patient: FinanceEntryFactory(is_expense=True, payment=PaymentFactory(patient=patient)),
            id="expense",
        ),
    ],
)
def test_row_is_left_out(api_client, patient, create_row):
    create_row(patient)

    assert list_details(api_client, patient) == []


def test_patient_of_other_account_has_no_events(api_client, other_account):
    with activate_account_scope(other_account):
        foreign_patient = ProgressNoteFactory().patient

    assert list_details(api_client, foreign_patient) == []


def test_pages_list_simultaneous_events_once_each(api_client, patient):
    instant = timezone.now() - timedelta(days=1)
    rows = [
        *SessionFactory.create_batch(PAGE_SIZE, patient=patient, start=instant),
        *ProgressNoteFactory.create_batch(PAGE_SIZE, patient=patient, created_at=instant),
    ]

    first_page = get_page(api_client, patient)
    last_page = get_page(api_client, patient, cursor=first_page["next_cursor"])

    event_ids = [event["id"] for event in first_page["results"] + last_page["results"]]
    assert sorted(event_ids) == sorted(str(row.id) for row in rows)
    assert last_page["next_cursor"] is None


def test_page_takes_one_query(patient, django_assert_num_queries):
    ProgressNoteFactory.create_batch(3, patient=patient)
    FinanceEntryFactory(payment=PaymentFactory(patient=patient))

    with django_assert_num_queries(1):
        list_events(patient.id, before=None)


@pytest.mark.parametrize("cursor", ["x", "2027-01-01T00:00:00Z,x", "0001-01-01T00:00:00+23:00,1"])
def test_malformed_cursor_is_refused(api_client, patient, cursor):
    assert get_page(api_client, patient, cursor=cursor)["code"] == "invalid_input"
