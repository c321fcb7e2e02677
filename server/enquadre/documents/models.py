from django.db import models

from enquadre.accounts.models import Account
from enquadre.core.encryption import EncryptedJSONField, EncryptedTextField
from enquadre.core.models import AccountOwnedModel, EncryptedFile
from enquadre.patient_links.models import PatientLink
from enquadre.patients.models import Patient

MAX_BODY_LENGTH = 30_000


class Template(models.TextChoices):
    CONTRACT = "contract"
    DECLARATION = "declaration"
    # The "atestado psicológico". It is unrelated to the A1 certificate.
    CERTIFICATE = "certificate"


class DocumentState(models.TextChoices):
    DRAFT = "draft"
    SENT = "sent"
    SIGNED = "signed"
    DECLINED = "declined"


class Document(AccountOwnedModel):
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE)
    template = models.CharField(max_length=12, choices=Template)
    state = models.CharField(max_length=8, choices=DocumentState, default=DocumentState.DRAFT)
    body = EncryptedTextField(max_length=MAX_BODY_LENGTH)
    has_recording_clause = models.BooleanField(default=False)

    # Set once, by sending. `sent_at` is the time of the psychologist's electronic signature.
    sent_at = models.DateTimeField(null=True)
    # A DocumentContent: everything that the signer reads.
    frozen_content = EncryptedJSONField(null=True)
    content_sha256 = models.CharField(max_length=64, blank=True)

    # The latest link: to the signature page while the document is sent, and to the PDF once it is signed.
    link = models.OneToOneField(PatientLink, on_delete=models.SET_NULL, null=True, related_name="+")
    # Identifies the request that sent the latest link, so that repeating it sends nothing.
    send_request_id = models.UUIDField(null=True)

    # The answer of the patient or guardian.
    signed_at = models.DateTimeField(null=True)
    declined_at = models.DateTimeField(null=True)
    signer_name = EncryptedTextField(blank=True)
    signer_ip = EncryptedTextField(blank=True)
    is_recording_authorized = models.BooleanField(default=False)

    # The final PDF, stored once: a contract's when it is signed, any other when it is sent.
    pdf_file = models.OneToOneField(EncryptedFile, on_delete=models.SET_NULL, null=True, related_name="+")
    has_pades_signature = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["account", "-created_at"], name="document_newest_first"),
            models.Index(fields=["account", "state", "-created_at"], name="document_by_state"),
        ]


class CustomWording(AccountOwnedModel):
    """The psychologist's own text for a template. Placeholder names are in `language`."""

    template = models.CharField(max_length=12, choices=Template)
    language = models.CharField(max_length=5, choices=Account.Language)
    text = EncryptedTextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["account", "template", "language"], name="one_wording_per_template"
            )
        ]


class PracticeAddress(AccountOwnedModel):
    address = models.CharField(max_length=200, blank=True)
    city = models.CharField(max_length=80, blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account"], name="one_practice_address_per_account")]
