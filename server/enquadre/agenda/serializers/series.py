from typing import Any
from uuid import UUID

from rest_framework import serializers
from rest_framework.exceptions import NotFound

from enquadre.accounts.models import Account
from enquadre.agenda.serializers.validators import validate_active_patient
from enquadre.core.serializers import AccountOwnedSerializer, MoneyField
from enquadre.core.validators import MAX_YEAR, MIN_YEAR, validate_year
from enquadre.scheduling.models import (
    MAX_DURATION_MINUTES,
    MIN_DURATION_MINUTES,
    RecurrenceRule,
    Series,
    Session,
)
from enquadre.scheduling.recurrence import MAX_OCCURRENCE_COUNT


def validate_series_end(attrs: dict[str, Any]) -> None:
    if "rule" in attrs and (attrs.get("end_date") is None) == (attrs.get("occurrence_count") is None):
        raise serializers.ValidationError(
            {"occurrence_count": "Exactly one of occurrence_count and end_date is required"}, code="required"
        )


class SeriesSerializer(AccountOwnedSerializer[Series]):
    price = MoneyField(allow_null=True, help_text="Null means free of charge.")
    occurrence_count = serializers.IntegerField(min_value=1, max_value=MAX_OCCURRENCE_COUNT, required=False)

    class Meta:
        model = Series
        fields = [
            "id",
            "patient",
            "start",
            "duration_minutes",
            "modality",
            "price",
            "rule",
            "end_date",
            "occurrence_count",
            "skips_holidays",
            "renews_automatically",
            "session_count",
            "last_start",
        ]
        read_only_fields = ["session_count", "last_start"]
        extra_kwargs = {
            "patient": {"validators": [validate_active_patient]},
            "start": {"validators": [validate_year]},
        }
        validators = [validate_series_end]

    def validate_id(self, series_id: UUID) -> UUID:
        # The first session takes the same id.
        if Session.unscoped.filter(id=series_id).exclude(series_id=series_id).exists():
            raise NotFound
        return series_id


class SeriesRenewalSerializer(serializers.Serializer[Any]):
    renews_automatically = serializers.BooleanField()


class HolidayQuerySerializer(serializers.Serializer[Any]):
    year = serializers.IntegerField(min_value=MIN_YEAR, max_value=MAX_YEAR)
    language = serializers.ChoiceField(Account.Language.choices)


class HolidaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    name = serializers.CharField()
    is_optional = serializers.BooleanField()


class SchedulePreviewQuerySerializer(serializers.Serializer[Any]):
    start = serializers.DateTimeField(validators=[validate_year])
    duration_minutes = serializers.IntegerField(
        min_value=MIN_DURATION_MINUTES, max_value=MAX_DURATION_MINUTES
    )
    language = serializers.ChoiceField(Account.Language.choices)
    edited_session_id = serializers.UUIDField(required=False)
    rule = serializers.ChoiceField(RecurrenceRule.choices, required=False)
    end_date = serializers.DateField(required=False)
    occurrence_count = serializers.IntegerField(min_value=1, max_value=MAX_OCCURRENCE_COUNT, required=False)
    skips_holidays = serializers.BooleanField(required=False)

    class Meta:
        validators = [validate_series_end]


class OverlappingSessionSerializer(serializers.ModelSerializer[Session]):
    class Meta:
        model = Session
        fields = ["id", "patient", "start"]


class SchedulePreviewSerializer(serializers.Serializer[Any]):
    session_count = serializers.IntegerField()
    last_start = serializers.DateTimeField()
    overlapping_sessions = OverlappingSessionSerializer(many=True)
    holidays = HolidaySerializer(many=True)
