from django.db import models

from enquadre.core.models import AccountOwnedModel


class SubjectKind(models.TextChoices):
    """The screen that a notification opens. The comment names what its `subject_id` identifies."""

    SESSION = "session"  # session
    ANAMNESIS = "anamnesis"  # patient
    ASSESSMENT = "assessment"  # patient
    RECORDING = "recording"  # recording
    DOCUMENT = "document"  # document
    INVOICE = "invoice"  # invoice
    CALENDAR = "calendar"  # nothing
    ACCOUNT_EXPORT = "account_export"  # nothing


class Notification(AccountOwnedModel):
    title = models.TextField()
    body = models.TextField()
    subject_kind = models.CharField(max_length=20, choices=SubjectKind, blank=True)
    subject_id = models.UUIDField(null=True)
    # The patient that the text names. Erasing that patient erases the notification.
    patient_id = models.UUIDField(null=True)
    is_urgent = models.BooleanField(default=False)
    read_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["account", "-created_at"], name="notification_newest_first")]
