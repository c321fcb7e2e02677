from typing import Any

from django.db.models import F, QuerySet
from rest_framework import serializers

from enquadre.agenda.serializers.validators import validate_active_patient
from enquadre.core.serializers import AccountOwnedSerializer, MoneyField
from enquadre.core.validators import validate_year
from enquadre.messaging.models import MessageState
from enquadre.scheduling.models import Session, TimeOff
from enquadre.scheduling.statuses import CLOSED_STATUSES, SessionStatus

MAX_RANGE_DAY_COUNT = 366
MAX_BULK_SESSION_COUNT = 2000

OWN_FIELDS = [
    "id",
    "patient",
    "start",
    "duration_minutes",
    "modality",
    "price",
    "status",
    "previous_status",
    "series",
    "series_position",
]


class SessionSerializer(AccountOwnedSerializer[Session]):
    price = MoneyField(allow_null=True, help_text="Null means free of charge.")
    series_session_count = serializers.IntegerField(
        source="series.session_count", read_only=True, allow_null=True
    )
    reminder_state = serializers.ChoiceField(
        MessageState.choices, source="reminder_message.state", read_only=True, allow_null=True
    )
    reminder_sent_at = serializers.DateTimeField(
        source="reminder_message.sent_at", read_only=True, allow_null=True
    )

    class Meta:
        model = Session
        fields = [*OWN_FIELDS, "series_session_count", "reminder_state", "reminder_sent_at"]
        read_only_fields = ["status", "previous_status", "series", "series_position"]
        extra_kwargs = {
            "patient": {"validators": [validate_active_patient]},
            "start": {"validators": [validate_year]},
        }


def serialize_sessions(sessions: QuerySet[Session]) -> list[Any]:
    """Return what `SessionSerializer(many=True)` would, without building a model for each row."""
    return list(
        sessions.values(
            *OWN_FIELDS,
            series_session_count=F("series__session_count"),
            reminder_state=F("reminder_message__state"),
            reminder_sent_at=F("reminder_message__sent_at"),
        )
    )


class SessionEditSerializer(serializers.ModelSerializer[Session]):
    price = MoneyField(allow_null=True)
    includes_following = serializers.BooleanField(required=False)

    class Meta:
        model = Session
        fields = ["start", "duration_minutes", "modality", "price", "includes_following"]
        extra_kwargs = {"start": {"validators": [validate_year]}}


class StatusChangeSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField([SessionStatus.CONFIRMED.value, *sorted(map(str, CLOSED_STATUSES))])
    includes_following = serializers.BooleanField(required=False, help_text="Applies only to a cancellation.")


class SessionIdsSerializer(serializers.Serializer[Any]):
    session_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_BULK_SESSION_COUNT)


class DateRangeSerializer(serializers.Serializer[Any]):
    start_date = serializers.DateField(validators=[validate_year])
    end_date = serializers.DateField(validators=[validate_year], help_text="Inclusive.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        day_count = (attrs["end_date"] - attrs["start_date"]).days + 1
        if not 1 <= day_count <= MAX_RANGE_DAY_COUNT:
            raise serializers.ValidationError(
                {"end_date": f"The range must have 1..{MAX_RANGE_DAY_COUNT} days, got {day_count}"},
                code="invalid_date_range",
            )
        return attrs


class TimeOffSerializer(DateRangeSerializer, AccountOwnedSerializer[TimeOff]):
    class Meta:
        model = TimeOff
        fields = ["id", "start_date", "end_date"]


class UnresolvedSessionsSerializer(serializers.Serializer[Any]):
    total_count = serializers.IntegerField()
    sessions = SessionSerializer(many=True)


class UpcomingSummarySerializer(serializers.Serializer[Any]):
    patient = serializers.UUIDField()
    next_start = serializers.DateTimeField()
    session_count = serializers.IntegerField()
