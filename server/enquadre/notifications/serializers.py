from typing import Any

from rest_framework import serializers

from enquadre.notifications.models import Notification


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    class Meta:
        model = Notification
        fields = [
            "id",
            "title",
            "body",
            "subject_kind",
            "subject_id",
            "patient_id",
            "is_urgent",
            "read_at",
            "created_at",
        ]


class UnreadCountSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField()


class MarkReadSerializer(serializers.Serializer[Any]):
    created_until = serializers.DateTimeField(
        help_text="`created_at` of the newest notification that was seen."
    )
