import re
from typing import Any

from rest_framework import serializers

from enquadre.assessments.models import AssessmentResult, RiskFlag
from enquadre.assessments.results import find_previous_score
from enquadre.assessments.scoring import AnsweredItem
from enquadre.assessments.serializers.scales import ScaleIdField
from enquadre.core.serializers import AccountOwnedSerializer, PatientQuerySerializer
from enquadre.core.validators import validate_year

MAX_ANSWER_COUNT = 200
ITEM_ID_PATTERN = re.compile(r"[a-z0-9_]{1,30}")


class AnswersField(serializers.DictField):
    """Keys are checked before values, because a field error quotes its key."""

    child = serializers.IntegerField()
    default_error_messages = {"invalid_answer": "Keys must be the ids of a scale's items."}

    def run_child_validation(self, data: Any) -> Any:
        if len(data) > MAX_ANSWER_COUNT or not all(ITEM_ID_PATTERN.fullmatch(key) for key in data):
            self.fail("invalid_answer")
        return super().run_child_validation(data)


class ResultQuerySerializer(PatientQuerySerializer):
    scale_id = ScaleIdField()


class AssessmentScoreSerializer(AccountOwnedSerializer[AssessmentResult]):
    """A result without its answers."""

    scale_id = ScaleIdField()
    score = serializers.IntegerField(read_only=True)
    band = serializers.CharField(source="band.id", read_only=True)
    taken_at = serializers.DateTimeField(validators=[validate_year])

    class Meta:
        model = AssessmentResult
        fields = ["id", "scale_id", "score", "band", "source", "taken_at"]
        read_only_fields = ["source"]


class AssessmentResultSerializer(AssessmentScoreSerializer):
    """`answers` holds the chosen option's value by item id."""

    answers = AnswersField()
    previous_score = serializers.SerializerMethodField()
    risk_acknowledged_at = serializers.DateTimeField(
        source="risk_flag.acknowledged_at", read_only=True, allow_null=True
    )

    class Meta(AssessmentScoreSerializer.Meta):
        fields = [
            *AssessmentScoreSerializer.Meta.fields,
            "patient",
            "answers",
            "previous_score",
            "risk_acknowledged_at",
        ]

    def get_previous_score(self, result: AssessmentResult) -> int | None:
        return find_previous_score(result)


class RiskFlagSerializer(serializers.ModelSerializer[RiskFlag]):
    """It holds no clinical text, so the app keeps it for use offline."""

    patient = serializers.UUIDField(source="result.patient_id")

    class Meta:
        model = RiskFlag
        fields = ["id", "patient"]


class RiskAnswerSerializer(serializers.Serializer[AnsweredItem]):
    item_text = serializers.CharField(source="item.text")
    option_text = serializers.CharField(source="option.label")


class RiskFlagDetailSerializer(serializers.Serializer[Any]):
    scale_name = serializers.CharField()
    taken_at = serializers.DateTimeField()
    risk_answers = RiskAnswerSerializer(many=True)
