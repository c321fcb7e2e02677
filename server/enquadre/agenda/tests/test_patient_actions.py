from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from enquadre.patient_links.models import PatientLink
from enquadre.patients.models import Patient
from enquadre.scheduling.models import Series, Session
from test.factories.patient_links import PatientLinkFactory
from test.factories.patients import PatientFactory
from test.factories.scheduling import SeriesFactory, SessionFactory


@pytest.fixture
def patient(account):
    """A patient with a renewing series of one past and one future session."""
    start = timezone.now() - timedelta(days=2)
    return SeriesFactory(start=start, occurrence_count=2, renews_automatically=True).patient


def get_session_values(field_name):
    return list(Session.objects.order_by("start").values_list(field_name, flat=True))


def archive_patient(api_client, patient, *, cancels_future_sessions=False):
    api_client.post(f"/patients/{patient.id}/archive", {"cancels_future_sessions": cancels_future_sessions})


@pytest.mark.parametrize(
    ("cancels_future_sessions", "expected_status"), [(True, "cancelled"), (False, "scheduled")]
)
def test_archive_cancels_future_sessions_on_request(
    api_client, patient, cancels_future_sessions, expected_status
):
    archive_patient(api_client, patient, cancels_future_sessions=cancels_future_sessions)

    assert get_session_values("status") == ["scheduled", expected_status]


def test_archive_stops_renewal(api_client, patient):
    archive_patient(api_client, patient)

    assert not Series.objects.get().renews_automatically


def test_archive_revokes_open_links(api_client, patient):
    PatientLinkFactory(patient=patient)

    archive_patient(api_client, patient)

    assert PatientLink.objects.get().state == "revoked"


def test_restore_clears_archived_flag(api_client):
    api_client.post(f"/patients/{PatientFactory(archived=True).id}/restore")

    assert not Patient.objects.get().archived


def test_reprice_changes_only_future_paid_sessions(api_client, patient):
    SessionFactory(patient=patient, start=timezone.now() + timedelta(days=30), price=None)

    api_client.post(f"/patients/{patient.id}/reprice", {"price": "250.00"})

    assert get_session_values("price") == [Decimal(200), Decimal(250), None]


def test_reprice_applies_to_renewals(api_client, patient):
    api_client.post(f"/patients/{patient.id}/reprice", {"price": "250.00"})

    assert Series.objects.get().price == Decimal(250)
