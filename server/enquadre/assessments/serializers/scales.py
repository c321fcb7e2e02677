from typing import Any

from rest_framework import serializers

from enquadre.accounts.models import Account
from enquadre.assessments.models import MAX_SCALE_ID_LENGTH
from enquadre.assessments.scales import Band, Item, Option, Scale, Severity, load_scales
from enquadre.core.account_scope import get_active_account


class ScaleIdField(serializers.CharField):
    """It is not an enum, so that a new scale changes neither the API schema nor the app."""

    default_error_messages = {"does_not_exist": "No scale has this id."}

    def __init__(self) -> None:
        super().__init__(max_length=MAX_SCALE_ID_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        scale_id = super().to_internal_value(data)
        if scale_id not in load_scales(get_active_account().language):
            self.fail("does_not_exist")
        return scale_id


class LanguageQuerySerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(Account.Language.choices)


class ScaleOptionSerializer(serializers.Serializer[Option]):
    value = serializers.IntegerField()
    text = serializers.CharField(source="label")


class ScaleItemSerializer(serializers.Serializer[Item]):
    id = serializers.CharField()
    stem = serializers.CharField()
    text = serializers.CharField()
    options = ScaleOptionSerializer(many=True)
    is_scored = serializers.BooleanField()
    min_risk_value = serializers.IntegerField(allow_null=True)


class ScaleBandSerializer(serializers.Serializer[Band]):
    id = serializers.CharField()
    min_score = serializers.IntegerField()
    max_score = serializers.IntegerField()
    severity = serializers.ChoiceField(Severity.choices)
    name = serializers.CharField(source="label")
    short_name = serializers.CharField(source="short_label")


class ScaleSerializer(serializers.Serializer[Scale]):
    id = serializers.CharField()
    short_name = serializers.CharField()
    name = serializers.CharField()
    topic = serializers.CharField()
    duration_minutes = serializers.IntegerField()
    credit = serializers.CharField()
    instructions = serializers.CharField()
    min_score = serializers.IntegerField()
    max_score = serializers.IntegerField()
    items = ScaleItemSerializer(many=True)
    bands = ScaleBandSerializer(many=True)
