from datetime import date

import factory

from enquadre.recordings.models import Recording, RecordingState
from test.factories.scheduling import SessionFactory

SUMMARY_FIELDS = {
    "complaint": "Anxiety before meetings.",
    "content": "Two attacks this week.",
    "observations": "Noticed her own thoughts.",
    "plan": "Keep the thought record.",
}


class ConsentedSessionFactory(SessionFactory):
    patient__recording_consent_date = date(2027, 1, 4)


class RecordingFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Recording

    class Params:
        is_ready = factory.Trait(
            state=RecordingState.READY, transcript="I had two attacks this week.", summary=SUMMARY_FIELDS
        )

    session = factory.SubFactory(ConsentedSessionFactory)
    language = "pt-BR"
    byte_count = 1000
