from typing import Any

from django.conf import settings
from django.utils import timezone
from rest_framework import serializers

from enquadre.calendar_sync.client import get_calendar_client
from enquadre.calendar_sync.models import (
    MAX_RETURN_URL_LENGTH,
    CalendarConnection,
    ConnectionStatus,
    EventLink,
    SyncProblem,
)

# Plain ASCII without a query, since it becomes a Location header with one appended.
RETURN_URL_PATTERN = r"^[a-z]+://[A-Za-z0-9._:/-]*$"


class CalendarStatusSerializer(serializers.Serializer[Any]):
    is_available = serializers.BooleanField(help_text="False if the server has no Google credentials.")
    status = serializers.ChoiceField(ConnectionStatus.choices)
    is_syncing = serializers.BooleanField(help_text="True while a sync that the user asked for is pending.")
    problem = serializers.ChoiceField(SyncProblem.choices, allow_null=True)
    last_synced_at = serializers.DateTimeField(allow_null=True)
    future_event_count = serializers.IntegerField()


def serialize_calendar_status() -> dict[str, Any]:
    connections = CalendarConnection.objects.defer("refresh_token", "access_token")
    connection = connections.first() or CalendarConnection()
    return {
        "is_available": get_calendar_client().is_available(),
        "status": connection.status,
        "is_syncing": connection.is_sync_requested,
        "problem": connection.problem or None,
        "last_synced_at": connection.last_synced_at,
        "future_event_count": EventLink.objects.filter(start__gt=timezone.now()).count(),
    }


class CalendarAuthorizationSerializer(serializers.Serializer[Any]):
    return_url = serializers.RegexField(
        RETURN_URL_PATTERN,
        max_length=MAX_RETURN_URL_LENGTH,
        write_only=True,
        help_text="The callback redirects here, with result=connected, refused, expired or failed.",
    )
    consent_url = serializers.CharField(read_only=True)

    def validate_return_url(self, return_url: str) -> str:
        scheme = return_url.partition(":")[0]
        if scheme not in settings.CALENDAR_RETURN_SCHEMES:
            raise serializers.ValidationError(
                f"return_url scheme must be one of {settings.CALENDAR_RETURN_SCHEMES}, got {scheme!r}"
            )
        return return_url
