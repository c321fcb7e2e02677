import factory
from django.utils import timezone

from enquadre.assessments.models import AssessmentInvitation, AssessmentResult, AssessmentSource, RiskFlag
from enquadre.patient_links.models import LinkPurpose
from test.factories.patient_links import PatientLinkFactory
from test.factories.patients import PatientFactory


def build_answers(*values):
    """Return the answers to items 1, 2, 3 and so on."""
    return {str(number): value for number, value in enumerate(values, start=1)}


MILD_PHQ9_ANSWERS = build_answers(1, 1, 2, 1, 1, 1, 1, 0, 0)
RISK_PHQ9_ANSWERS = build_answers(0, 0, 0, 0, 0, 0, 0, 0, 1)


class AssessmentInvitationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AssessmentInvitation

    link = factory.SubFactory(PatientLinkFactory, purpose=LinkPurpose.ASSESSMENT)
    scale_id = "phq9"


class AssessmentResultFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AssessmentResult

    patient = factory.SubFactory(PatientFactory)
    scale_id = "phq9"
    answers = MILD_PHQ9_ANSWERS
    score = factory.LazyAttribute(lambda result: sum(result.answers.values()))
    source = AssessmentSource.IN_PERSON
    taken_at = factory.LazyFunction(timezone.now)


class RiskFlagFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = RiskFlag

    result = factory.SubFactory(AssessmentResultFactory, answers=RISK_PHQ9_ANSWERS)
