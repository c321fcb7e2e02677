import factory

from enquadre.calendar_sync.models import (
    CalendarAuthorization,
    CalendarConnection,
    ConnectionStatus,
    EventLink,
)
from test.factories.scheduling import SessionFactory


class CalendarAuthorizationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CalendarAuthorization

    state_digest = factory.Sequence(lambda index: f"{index:064}")
    return_url = "enquadre://calendar"


class CalendarConnectionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CalendarConnection

    status = ConnectionStatus.CONNECTED
    refresh_token = "refresh-token"
    access_token = "access-token"
    calendar_id = "calendar@example.com"


class EventLinkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = EventLink

    session = factory.SubFactory(SessionFactory)
    event_id = factory.LazyAttribute(lambda link: link.session.id.hex)
