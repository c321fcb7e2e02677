from typing import Any

from rest_framework import serializers

from enquadre.core.serializers import AccountOwnedSerializer
from enquadre.core.validators import validate_year
from enquadre.supervision.models import MAX_NAME_LENGTH, Meeting, Opinion, SupervisionCase, SupervisionGroup

MAX_MEMBER_COUNT = 50


class SupervisionCaseSerializer(AccountOwnedSerializer[SupervisionCase]):
    # The view's queryset annotates it. A case that was just created has no annotation and no opinion.
    opinion_count = serializers.IntegerField(read_only=True, default=0)

    class Meta:
        model = SupervisionCase
        fields = ["id", "alias", "summary", "opinion_count", "last_activity_at"]


class OpinionSerializer(AccountOwnedSerializer[Opinion]):
    case_alias = serializers.CharField(source="case.alias", read_only=True)
    date = serializers.DateField(validators=[validate_year])

    class Meta:
        model = Opinion
        fields = ["id", "case", "case_alias", "date", "body"]


class OpinionQuerySerializer(serializers.Serializer[Any]):
    case = serializers.UUIDField(required=False)


class SupervisionGroupSerializer(AccountOwnedSerializer[SupervisionGroup]):
    members = serializers.ListField(
        child=serializers.CharField(max_length=MAX_NAME_LENGTH), max_length=MAX_MEMBER_COUNT
    )

    class Meta:
        model = SupervisionGroup
        fields = ["id", "name", "members"]


class MeetingSerializer(AccountOwnedSerializer[Meeting]):
    date = serializers.DateTimeField(validators=[validate_year])

    class Meta:
        model = Meeting
        fields = ["id", "group", "date", "notes"]


class MeetingQuerySerializer(serializers.Serializer[Any]):
    group = serializers.UUIDField(required=False)
