import uuid
from typing import Any, ClassVar, Self, TypeVar

from django.conf import settings
from django.db import models
from django.utils import timezone

from enquadre.core.account_scope import get_active_account_id
from enquadre.core.encryption import EncryptedTextField

ModelT = TypeVar("ModelT", bound=models.Model)


class ActiveAccountId(models.Expression):
    """Reads the scope when the SQL is compiled, so a queryset can be declared at import time."""

    output_field = models.UUIDField()

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        return "%s", [get_active_account_id()]


class AccountScopedManager(models.Manager[ModelT]):
    def get_queryset(self) -> models.QuerySet[ModelT]:
        return super().get_queryset().filter(account_id=ActiveAccountId())


class AccountOwnedModel(models.Model):
    """Base of every tenant table. A new row belongs to the active account."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        on_delete=models.CASCADE,
        default=get_active_account_id,
        editable=False,
        related_name="+",
    )
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    objects: ClassVar[models.Manager[Self]] = AccountScopedManager()
    # Only for lookups that discover the account: link tokens, webhooks, tasks and scans.
    unscoped: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta:
        abstract = True


class EncryptedFile(AccountOwnedModel):
    """A stored file and its own key. Rotating ENCRYPTION_KEYS rewrites this row, not the file."""

    hex_key = EncryptedTextField()
    byte_count = models.PositiveBigIntegerField(default=0)

    @property
    def storage_path(self) -> str:
        return f"{self.account_id}/{self.id}"


class EmailState(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class OutgoingEmail(AccountOwnedModel):
    recipient = models.EmailField()
    subject = models.TextField()
    # It can hold a link's token, so it is erased when the e-mail leaves the pending state.
    body = EncryptedTextField(blank=True)
    state = models.CharField(max_length=8, choices=EmailState, default=EmailState.PENDING)
    # Erasing this patient erases the e-mail.
    patient_id = models.UUIDField(null=True)
    # Invalidated when `state` changes.
    resources = models.JSONField(default=list)

    class Meta:
        indexes = [
            models.Index(fields=["id"], condition=models.Q(state=EmailState.PENDING), name="email_pending")
        ]


class RateLimitCounter(models.Model):
    key_digest = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
