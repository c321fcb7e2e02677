import re
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from enquadre.accounts.models import MAX_PASSWORD_LENGTH, Account
from enquadre.core.serializers import CpfField

# The regional council's number, then the registration, which a secondary one prefixes with IS.
CRP_PATTERN = re.compile(r"(?:CRP)?[\s:-]*([0-9]{1,2})\s*[/ -]\s*((?:IS)?[0-9]{3,6}(?:-[0-9])?)")

get_time_zone_names = cache(available_timezones)


class CrpField(serializers.CharField):
    """Accepts a CRP number as typed, and returns it as 06/123456."""

    default_error_messages = {"invalid_crp": "Value must look like 06/123456."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=20, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        # Collapsing white space keeps the match linear in the length of the input.
        text = " ".join(super().to_internal_value(data).upper().replace(".", "").split())
        match = CRP_PATTERN.fullmatch(text)
        if match is None:
            self.fail("invalid_crp")
        return f"{int(match[1]):02}/{match[2]}"


class AccountSerializer(serializers.ModelSerializer[Account]):
    reg_number = CrpField(required=False, allow_blank=True)
    cpf = CpfField(required=False, allow_blank=True)
    purge_at = serializers.DateTimeField(read_only=True, allow_null=True)

    class Meta:
        model = Account
        fields = [
            "id",
            "owner_email",
            "name",
            "reg_number",
            "cpf",
            "plan",
            "calendar_linked",
            "time_zone",
            "language",
            "deletion_requested_at",
            "purge_at",
            "created_at",
        ]
        read_only_fields = ["owner_email", "plan", "calendar_linked", "deletion_requested_at"]

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in get_time_zone_names():
            raise serializers.ValidationError(f"time_zone must be an IANA name, got {time_zone!r}")
        return time_zone

    def update(self, instance: Account, validated_data: dict[str, Any]) -> Account:
        # Saving every column would revert a concurrent change of password, plan or subscription.
        for name, value in validated_data.items():
            setattr(instance, name, value)
        instance.save(update_fields=validated_data.keys())
        return instance


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class CredentialsSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)
    password = PasswordField()


class PasswordResetSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)


class PasswordChangeSerializer(serializers.Serializer[Any]):
    password = PasswordField()
    new_password = PasswordField()


class SignInResultSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    account = AccountSerializer()
