"""One patient's events from every feature, newest first. They are read from the features' own tables."""

from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from django.db import models
from django.db.models import Case, F, Func, OuterRef, Q, QuerySet, Subquery, Sum, Value, When
from django.db.models.functions import Cast, Coalesce, Concat
from django.utils import timezone

from enquadre.assessments.models import AssessmentResult
from enquadre.assessments.scales import get_scale
from enquadre.core.account_scope import get_active_account
from enquadre.documents.models import Document
from enquadre.finances.choices import EntryType
from enquadre.finances.models import FinanceEntry, Payment
from enquadre.records.models import Anamnesis, ProgressNote, RecordExport
from enquadre.scheduling.models import Session

PAGE_SIZE = 30
# A payment has only a date. It is placed after that day's other events.
PAYMENT_TIME_OF_DAY = timedelta(hours=23, minutes=59)


class Position(NamedTuple):
    occurred_at: datetime
    id: UUID


class EventSource(NamedTuple):
    """Rows, and the expressions that make each one an event. serializers.py describes `detail`."""

    rows: QuerySet[Any]
    kind: models.Expression
    occurred_at: models.Expression | F
    detail: models.Expression | F | Subquery = Value("")


def list_events(patient_id: UUID, *, before: Position | None) -> tuple[list[dict[str, Any]], Position | None]:
    """Return a page of events, and the position that the next page starts before."""
    first_query, *other_queries = (_select_events(source, patient_id, before) for source in _build_sources())
    events = list(
        first_query.union(*other_queries, all=True).order_by("-occurred_at", "-id")[: PAGE_SIZE + 1]
    )
    page = events[:PAGE_SIZE]
    next_position = Position(page[-1]["occurred_at"], page[-1]["id"]) if len(events) > PAGE_SIZE else None
    for event in page:
        if event["event_kind"] == "assessment":
            event["detail"] = get_scale(event["detail"]).short_name
    # The payment of an expense has no income to sum.
    return [event for event in page if event["detail"] is not None], next_position


def _select_events(source: EventSource, patient_id: UUID, before: Position | None) -> QuerySet[Any, Any]:
    events = source.rows.filter(patient_id=patient_id).values(
        "id",
        event_kind=source.kind,
        occurred_at=source.occurred_at,
        detail=Cast(source.detail, models.TextField()),
    )
    if before:
        is_tied = Q(occurred_at=before.occurred_at, id__lt=before.id)
        events = events.filter(Q(occurred_at__lt=before.occurred_at) | is_tied)
    return events.order_by("-occurred_at", "-id")[: PAGE_SIZE + 1]


def _build_sources() -> list[EventSource]:
    return [
        EventSource(
            Session.objects.filter(start__lte=timezone.now()), Value("session"), F("start"), F("status")
        ),
        EventSource(ProgressNote.objects.all(), Value("note"), F("created_at"), F("clinical_date")),
        EventSource(RecordExport.objects.all(), Value("export"), F("created_at")),
        EventSource(AssessmentResult.objects.all(), Value("assessment"), F("taken_at"), F("scale_id")),
        EventSource(
            Anamnesis.objects.all(),
            kind=Case(
                When(link__used_at=None, then=Value("anamnesis_sent")), default=Value("anamnesis_answered")
            ),
            occurred_at=Coalesce("link__used_at", "created_at"),
        ),
        EventSource(
            Document.objects.filter(sent_at__isnull=False),
            kind=Concat(Value("document_"), "state"),
            occurred_at=Coalesce("signed_at", "declined_at", "sent_at"),
            detail=F("template"),
        ),
        _build_payment_source(),
    ]


def _build_payment_source() -> EventSource:
    income_entries = FinanceEntry.objects.filter(payment=OuterRef("id"), type=EntryType.INCOME)
    instant = Func(
        Value(get_active_account().time_zone),
        F("date") + PAYMENT_TIME_OF_DAY,
        function="timezone",
        output_field=models.DateTimeField(),
    )
    amount = Subquery(income_entries.values("payment").annotate(total=Sum("amount")).values("total"))
    return EventSource(Payment.objects.all(), Value("payment"), instant, amount)
