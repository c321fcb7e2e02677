"""One patient's events from every feature, newest first. They are read from the features' own tables."""

from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from django.db import models
from django.db.models import Case, F, Func, OuterRef, Q, QuerySet, Subquery, Sum, Value, When
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast, Coalesce, Concat
from django.utils import timezone

from enquadre.assessments.models import AssessmentResult
from enquadre.assessments.scales import get_scale
from enquadre.documents.models import Document
from enquadre.finances.choices import EntryType
from enquadre.finances.models import FinanceEntry, Payment
from enquadre.records.models import Anamnesis, ProgressNote, RecordEvent
from enquadre.scheduling.models import Session

PAGE_SIZE = 30
NEWEST_FIRST = ("-occurred_at", "-id")
NO_DETAIL = Value("")
# A payment has only a date. It is placed after that day's other events.
PAYMENT_TIME_OF_DAY = timedelta(hours=23, minutes=59)


class Position(NamedTuple):
    occurred_at: datetime
    id: UUID


def _select_events(
    rows: QuerySet[Any], *, kind: Combinable, occurred_at: Combinable, detail: Combinable = NO_DETAIL
) -> QuerySet[Any, Any]:
    """Give `rows` the columns of an event. serializers.py describes the `detail` of each kind."""
    events = rows.values(
        "id", event_kind=kind, occurred_at=occurred_at, detail=Cast(detail, models.TextField())
    )
    return events.order_by(*NEWEST_FIRST)


def _select_payment_events() -> QuerySet[Any, Any]:
    income_entries = FinanceEntry.objects.filter(payment=OuterRef("id"), type=EntryType.INCOME)
    amount = Subquery(income_entries.values("payment").annotate(total=Sum("amount")).values("total"))
    instant = Func(
        F("account__time_zone"),
        F("date") + PAYMENT_TIME_OF_DAY,
        function="timezone",
        output_field=models.DateTimeField(),
    )
    return _select_events(Payment.objects.all(), kind=Value("payment"), occurred_at=instant, detail=amount)


# Declared once, because building these querysets takes longer than running them.
SESSION_EVENTS = _select_events(
    Session.objects.all(), kind=Value("session"), occurred_at=F("start"), detail=F("status")
)
OTHER_EVENT_SOURCES = [
    _select_events(
        ProgressNote.objects.all(), kind=Value("note"), occurred_at=F("created_at"), detail=F("clinical_date")
    ),
    _select_events(RecordEvent.objects.all(), kind=F("kind"), occurred_at=F("created_at")),
    _select_events(
        AssessmentResult.objects.all(),
        kind=Value("assessment"),
        occurred_at=F("taken_at"),
        detail=F("scale_id"),
    ),
    _select_events(
        Anamnesis.objects.all(),
        kind=Case(
            When(link__used_at=None, then=Value("anamnesis_sent")), default=Value("anamnesis_answered")
        ),
        occurred_at=Coalesce("link__used_at", "created_at"),
    ),
    _select_events(
        Document.objects.filter(sent_at__isnull=False),
        kind=Concat(Value("document_"), "state"),
        occurred_at=Coalesce("signed_at", "declined_at", "sent_at"),
        detail=F("template"),
    ),
    _select_payment_events(),
]


def list_events(patient_id: UUID, *, before: Position | None) -> tuple[list[dict[str, Any]], Position | None]:
    """Return a page of events, and the position that the next page starts before."""
    condition = Q(patient_id=patient_id)
    if before:
        condition &= Q(occurred_at__lt=before.occurred_at) | Q(
            occurred_at=before.occurred_at, id__lt=before.id
        )
    sources = [SESSION_EVENTS.filter(start__lte=timezone.now()), *OTHER_EVENT_SOURCES]
    first_query, *other_queries = (source.filter(condition)[: PAGE_SIZE + 1] for source in sources)
    events = list(first_query.union(*other_queries, all=True).order_by(*NEWEST_FIRST)[: PAGE_SIZE + 1])

    page = events[:PAGE_SIZE]
    next_position = Position(page[-1]["occurred_at"], page[-1]["id"]) if len(events) > PAGE_SIZE else None
    for event in page:
        if event["event_kind"] == "assessment":
            event["detail"] = get_scale(event["detail"]).short_name
    # The payment of an expense has no income to sum.
    return [event for event in page if event["detail"] is not None], next_position
