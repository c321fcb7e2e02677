from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView, RepeatableCreateMixin
from enquadre.reminders.models import Reminder, ReminderSettings
from enquadre.reminders.serializers import ReminderSerializer, ReminderSettingsSerializer
from enquadre.reminders.services import resend_reminder


class ReminderQuerySerializer(serializers.Serializer[Any]):
    session = serializers.UUIDField()


class ReminderViewSet(RepeatableCreateMixin[Reminder]):
    """A session's reminder log. Creating a reminder resends one that was not delivered."""

    queryset = Reminder.objects.select_related("message").prefetch_related("replies").order_by("created_at")
    serializer_class = ReminderSerializer
    pagination_class = None

    @extend_schema(parameters=[ReminderQuerySerializer])
    def list(self, request: Request) -> Response:
        reminders = self.get_queryset().filter(**parse_input(ReminderQuerySerializer, request.query_params))
        return Response(ReminderSerializer(reminders, many=True).data)

    def perform_create(self, serializer: serializers.BaseSerializer[Reminder]) -> None:
        values = serializer.validated_data
        serializer.instance = resend_reminder(session_id=values["session"].id, reminder_id=values["id"])


class ReminderSettingsView(AccountScopedView):
    serializer_class = ReminderSettingsSerializer

    def get(self, request: Request) -> Response:
        reminder_settings, _ = ReminderSettings.objects.get_or_create()
        return Response(ReminderSettingsSerializer(reminder_settings).data)

    def patch(self, request: Request) -> Response:
        values = parse_input(ReminderSettingsSerializer, request.data)
        reminder_settings, _ = ReminderSettings.objects.update_or_create(defaults=values)
        broadcast_invalidation("reminder-settings")
        return Response(ReminderSettingsSerializer(reminder_settings).data)
