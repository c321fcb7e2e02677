from typing import Any

from rest_framework import serializers

from enquadre.finances.serializers.entries import FinanceEntrySerializer
from enquadre.finances.serializers.packages import PackageSerializer

MAX_CHARGED_SESSION_COUNT = 100


class NewSessionChargesSerializer(serializers.Serializer[Any]):
    session_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_CHARGED_SESSION_COUNT)


class SessionChargeSerializer(serializers.Serializer[Any]):
    entry = FinanceEntrySerializer(allow_null=True)
    package = PackageSerializer(allow_null=True, help_text="For an open session, the package that covers it.")
