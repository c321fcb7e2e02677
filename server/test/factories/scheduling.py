from datetime import date, timedelta
from decimal import Decimal

import factory
from django.utils import timezone

from enquadre.scheduling.models import Modality, RecurrenceRule, Series, Session, TimeOff
from enquadre.scheduling.series import expand_new_series
from test.factories.patients import PatientFactory


class SessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Session

    patient = factory.SubFactory(PatientFactory)
    start = factory.LazyFunction(lambda: timezone.now() + timedelta(days=3))
    duration_minutes = 50
    modality = Modality.IN_PERSON
    price = Decimal("200.00")


class SeriesFactory(SessionFactory):
    """Creates the series with its sessions."""

    class Meta:
        model = Series

    rule = RecurrenceRule.WEEKLY
    occurrence_count = 4

    @classmethod
    def _create(cls, model_class, **fields):
        series = model_class(**fields)
        expand_new_series(series)
        return series


class TimeOffFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = TimeOff

    start_date = date(2027, 7, 12)
    end_date = date(2027, 7, 23)
