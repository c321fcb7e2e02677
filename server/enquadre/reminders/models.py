from django.db import models

from enquadre.core.encryption import EncryptedTextField
from enquadre.core.models import AccountOwnedModel
from enquadre.messaging.models import OutgoingMessage
from enquadre.scheduling.models import Session


class ReminderSettings(AccountOwnedModel):
    personal_note = models.CharField(max_length=300, blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account"], name="one_reminder_settings_per_account")]


class Reminder(AccountOwnedModel):
    session = models.ForeignKey(Session, on_delete=models.CASCADE)
    # The session's values when the reminder was written.
    session_start = models.DateTimeField()
    start_revision = models.PositiveIntegerField()
    message = models.OneToOneField(OutgoingMessage, on_delete=models.CASCADE)
    token_digest = models.CharField(max_length=64, unique=True)


class ReplyKind(models.TextChoices):
    CONFIRM = "confirm"
    RESCHEDULE = "reschedule"
    TEXT = "text"


class Reply(AccountOwnedModel):
    reminder = models.ForeignKey(Reminder, on_delete=models.CASCADE, related_name="replies")
    provider_message_id = models.TextField(unique=True)
    kind = models.CharField(max_length=10, choices=ReplyKind)
    # Empty for a tap, and for audio or a file, which are not downloaded.
    text = EncryptedTextField(blank=True)
    sent_at = models.DateTimeField()

    class Meta:
        ordering = ["sent_at", "created_at"]
