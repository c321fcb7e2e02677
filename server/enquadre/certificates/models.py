from django.db import models
from django.utils import timezone

from enquadre.core.encryption import EncryptedTextField
from enquadre.core.models import AccountOwnedModel


class CertificateState(models.TextChoices):
    MISSING = "missing"
    VALID = "valid"
    EXPIRED = "expired"


class Certificate(AccountOwnedModel):
    """The account's ICP-Brasil A1 certificate. The uploaded file and its password are not kept."""

    private_key_pem = EncryptedTextField()
    # The holder's certificate, followed by its chain.
    certificates_pem = EncryptedTextField()
    holder_name = models.TextField()
    issuer_name = models.TextField()
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account"], name="one_certificate_per_account")]

    @property
    def state(self) -> CertificateState:
        return CertificateState.VALID if timezone.now() < self.expires_at else CertificateState.EXPIRED
