from django.db import models
from django.utils import timezone

from enquadre.core.encryption import EncryptedJSONField
from enquadre.core.models import AccountOwnedModel


class MessageState(models.TextChoices):
    """In order of precedence. Statuses arrive out of order, so a reported state only moves down this list."""

    PENDING = "pending"
    SENDING = "sending"
    # The channel was called and its answer is unknown. The message is never sent again automatically.
    UNCONFIRMED = "unconfirmed"
    SENT = "sent"
    FAILED = "failed"
    DELIVERED = "delivered"
    READ = "read"


ACCEPTED_STATES = [MessageState.SENT, MessageState.DELIVERED, MessageState.READ]
UNDELIVERED_STATES = [MessageState.UNCONFIRMED, MessageState.FAILED]


class FailureReason(models.TextChoices):
    RECIPIENT_UNREACHABLE = "recipient_unreachable"
    SERVICE_UNAVAILABLE = "service_unavailable"
    NOT_CONFIGURED = "not_configured"
    REJECTED = "rejected"


class OutgoingMessage(AccountOwnedModel):
    phone = models.CharField(max_length=16)
    # A MessageContent. It can hold a link token, so it is erased once it is no longer needed for a retry.
    content = EncryptedJSONField(null=True)
    # Erasing this patient erases the message.
    patient_id = models.UUIDField(null=True)
    # The resources that display this message's state.
    resources = models.JSONField(default=list)
    expires_at = models.DateTimeField()

    state = models.CharField(max_length=12, choices=MessageState, default=MessageState.PENDING)
    failure_reason = models.CharField(max_length=24, choices=FailureReason, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    # Start of the latest attempt.
    sent_at = models.DateTimeField(null=True)
    provider_message_id = models.TextField(blank=True)
    # The provider's id for the recipient, which can differ from `phone`.
    provider_recipient_id = models.TextField(blank=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["next_attempt_at"],
                condition=models.Q(state__in=[MessageState.PENDING, MessageState.SENDING]),
                name="message_in_progress",
            ),
            models.Index(fields=["provider_message_id"], name="message_provider_id"),
            models.Index(fields=["provider_recipient_id", "-created_at"], name="message_recipient"),
        ]
