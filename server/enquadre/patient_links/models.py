from django.db import models
from django.utils import timezone

from enquadre.core.models import AccountOwnedModel, OutgoingEmail
from enquadre.messaging.models import OutgoingMessage
from enquadre.patients.models import Patient


class LinkPurpose(models.TextChoices):
    ANAMNESIS = "anamneses"
    ASSESSMENT = "assessments"
    DOCUMENT = "documents"
    # Downloads a signed document. It is never consumed.
    DOCUMENT_PDF = "document_pdf"

    @property
    def resource(self) -> str:
        """The resource that is invalidated when such a link changes."""
        return LinkPurpose.DOCUMENT.value if self == LinkPurpose.DOCUMENT_PDF else self.value


class LinkState(models.TextChoices):
    OPEN = "open"
    USED = "used"
    EXPIRED = "expired"
    REVOKED = "revoked"


class PatientLink(AccountOwnedModel):
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE)
    purpose = models.CharField(max_length=20, choices=LinkPurpose)
    token_digest = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()
    used_at = models.DateTimeField(null=True)
    revoked_at = models.DateTimeField(null=True)
    # Null when the link was not sent on WhatsApp.
    message = models.ForeignKey(OutgoingMessage, on_delete=models.SET_NULL, null=True, related_name="+")
    # Null when the link was not sent by e-mail.
    email = models.ForeignKey(OutgoingEmail, on_delete=models.SET_NULL, null=True, related_name="+")

    @property
    def state(self) -> LinkState:
        if self.used_at:
            return LinkState.USED
        if self.revoked_at:
            return LinkState.REVOKED
        return LinkState.OPEN if timezone.now() < self.expires_at else LinkState.EXPIRED
