from datetime import datetime
from typing import Any

from django.db import models
from django.utils import timezone

from enquadre.documents.models import DocumentState
from enquadre.messaging.models import UNDELIVERED_STATES

SUMMARY_FIELDS = ["id", "patient", "template", "created_at"]
# What `build_summary` reads. No text is among them, so a list decrypts nothing.
SUMMARY_COLUMNS = [*SUMMARY_FIELDS, "state", "link__revoked_at", "link__expires_at", "link__message__state"]


class DocumentStatus(models.TextChoices):
    """What the app shows: the state or, for a sent document, what keeps its link from being answered."""

    DRAFT = "draft"
    SENT = "sent"
    SIGNED = "signed"
    DECLINED = "declined"
    REVOKED = "revoked"
    EXPIRED = "expired"
    NOT_DELIVERED = "not_delivered"


def compute_status(
    state: str,
    *,
    link_revoked_at: datetime | None,
    link_expires_at: datetime | None,
    message_state: str | None,
) -> DocumentStatus:
    if state != DocumentState.SENT:
        return DocumentStatus(state)
    if link_revoked_at:
        return DocumentStatus.REVOKED
    if link_expires_at and link_expires_at <= timezone.now():
        return DocumentStatus.EXPIRED
    return DocumentStatus.NOT_DELIVERED if message_state in UNDELIVERED_STATES else DocumentStatus.SENT


def build_summary(row: dict[str, Any]) -> dict[str, Any]:
    status = compute_status(
        row["state"],
        link_revoked_at=row["link__revoked_at"],
        link_expires_at=row["link__expires_at"],
        message_state=row["link__message__state"],
    )
    return {name: row[name] for name in SUMMARY_FIELDS} | {"status": status}
