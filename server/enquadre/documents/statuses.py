from typing import Any

from django.db import models
from django.db.models import Case, F, Q, QuerySet, Value, When
from django.utils import timezone

from enquadre.documents.models import Document, DocumentState
from enquadre.messaging.models import UNDELIVERED_STATES


class DocumentStatus(models.TextChoices):
    """What a list shows: the state or, for a sent document, what keeps its link from being answered."""

    DRAFT = "draft"
    SENT = "sent"
    SIGNED = "signed"
    DECLINED = "declined"
    REVOKED = "revoked"
    EXPIRED = "expired"
    NOT_DELIVERED = "not_delivered"


def select_summaries(documents: QuerySet[Document]) -> QuerySet[Document, Any]:
    """Select the fields of DocumentSummarySerializer. No text is decrypted."""
    status = Case(
        When(~Q(state=DocumentState.SENT), then=F("state")),
        When(link__revoked_at__isnull=False, then=Value(DocumentStatus.REVOKED)),
        When(link__expires_at__lte=timezone.now(), then=Value(DocumentStatus.EXPIRED)),
        When(link__message__state__in=UNDELIVERED_STATES, then=Value(DocumentStatus.NOT_DELIVERED)),
        default=F("state"),
    )
    return documents.values("id", "patient", "template", "created_at", status=status)
