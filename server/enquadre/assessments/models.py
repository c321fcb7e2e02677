from django.db import models

from enquadre.assessments.scales import Band, Scale, get_scale
from enquadre.assessments.scoring import AnsweredItem, parse_answers
from enquadre.core.encryption import EncryptedJSONField
from enquadre.core.models import AccountOwnedModel
from enquadre.patient_links.models import PatientLink
from enquadre.patients.models import Patient

MAX_SCALE_ID_LENGTH = 30


class AssessmentSource(models.TextChoices):
    LINK = "link"
    IN_PERSON = "in_person"


class AssessmentInvitation(AccountOwnedModel):
    """A scale that a patient was asked to answer through a link."""

    link = models.OneToOneField(PatientLink, on_delete=models.CASCADE, related_name="assessment_invitation")
    scale_id = models.CharField(max_length=MAX_SCALE_ID_LENGTH)

    # Not a column: the database keeps only the token's digest, so only a new instance has it.
    url: str | None = None


class AssessmentResult(AccountOwnedModel):
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, db_index=False)
    scale_id = models.CharField(max_length=MAX_SCALE_ID_LENGTH)
    answers = EncryptedJSONField()
    score = EncryptedJSONField()
    source = models.CharField(max_length=10, choices=AssessmentSource)
    taken_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["patient", "-taken_at", "-id"], name="assessment_result_newest")]

    @property
    def scale(self) -> Scale:
        return get_scale(self.scale_id)

    @property
    def band(self) -> Band:
        return self.scale.get_band(self.score)

    @property
    def answered_items(self) -> list[AnsweredItem]:
        return parse_answers(self.scale, self.answers)


class RiskFlag(AccountOwnedModel):
    """Marks a result with an answer that indicates risk. It is open until it is acknowledged."""

    result = models.OneToOneField(AssessmentResult, on_delete=models.CASCADE, related_name="risk_flag")
    acknowledged_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["account"], condition=models.Q(acknowledged_at=None), name="risk_flag_open")
        ]
