from datetime import timedelta

import factory
from django.utils import timezone

from enquadre.patient_links.models import LinkPurpose, PatientLink
from test.factories.patients import PatientFactory


class PatientLinkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PatientLink

    patient = factory.SubFactory(PatientFactory)
    purpose = LinkPurpose.ANAMNESIS
    token_digest = factory.Sequence(lambda index: f"{index:064}")
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=7))
