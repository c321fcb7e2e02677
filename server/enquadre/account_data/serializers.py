from typing import Any

from rest_framework import serializers

from enquadre.account_data.models import AccountExport
from enquadre.accounts.serializers import PasswordField


class PasswordConfirmationSerializer(serializers.Serializer[Any]):
    password = PasswordField()


class AccountExportSerializer(serializers.ModelSerializer[AccountExport]):
    byte_count = serializers.IntegerField(source="file.byte_count", allow_null=True)

    class Meta:
        model = AccountExport
        fields = ["id", "state", "progress_percent", "byte_count", "created_at", "expires_at"]


class CurrentExportSerializer(serializers.Serializer[Any]):
    export = AccountExportSerializer(allow_null=True)


class ExportLinkSerializer(serializers.Serializer[Any]):
    url = serializers.URLField()
