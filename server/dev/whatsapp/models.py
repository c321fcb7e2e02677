import uuid

from django.db import models
from django.utils import timezone


class ChatMessage(models.Model):
    """A message on a patient's simulated phone."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    phone = models.CharField(max_length=16, db_index=True)
    is_from_patient = models.BooleanField(default=False)
    # A MessageContent.
    content = models.JSONField()
    created_at = models.DateTimeField(default=timezone.now)

    @property
    def provider_message_id(self) -> str:
        return f"wamid.{self.id.hex}"

    @property
    def provider_recipient_id(self) -> str:
        return self.phone.removeprefix("+")
