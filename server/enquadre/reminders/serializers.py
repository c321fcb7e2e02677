from datetime import timedelta
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from enquadre.core.account_scope import get_active_account
from enquadre.core.serializers import AccountOwnedSerializer
from enquadre.messaging.channel import get_message_channel
from enquadre.messaging.serializers import MessageDeliverySerializer
from enquadre.reminders.content import build_reminder_content
from enquadre.reminders.models import Reminder, ReminderSettings, Reply

NOTE_PLACEHOLDER = "{note}"


class ReplySerializer(serializers.ModelSerializer[Reply]):
    class Meta:
        model = Reply
        fields = ["id", "kind", "text", "sent_at"]


class ReminderSerializer(AccountOwnedSerializer[Reminder]):
    message = MessageDeliverySerializer(read_only=True)
    replies = ReplySerializer(many=True, read_only=True)

    class Meta:
        model = Reminder
        fields = ["id", "session", "session_start", "message", "replies", "created_at"]
        read_only_fields = ["session_start"]


class ReminderPreviewSerializer(serializers.Serializer[Any]):
    text = serializers.CharField()
    text_with_note = serializers.CharField(help_text=f"Has {NOTE_PLACEHOLDER} where the personal note goes.")
    button_labels = serializers.ListField(child=serializers.CharField())


class ReminderSettingsSerializer(serializers.ModelSerializer[ReminderSettings]):
    is_whatsapp_available = serializers.SerializerMethodField()
    preview = serializers.SerializerMethodField()

    class Meta:
        model = ReminderSettings
        fields = ["personal_note", "is_whatsapp_available", "preview"]

    def validate_personal_note(self, personal_note: str) -> str:
        return " ".join(personal_note.split())

    def get_is_whatsapp_available(self, _: ReminderSettings) -> bool:
        return get_message_channel().is_available()

    @extend_schema_field(ReminderPreviewSerializer)
    def get_preview(self, _: ReminderSettings) -> dict[str, Any]:
        account = get_active_account()
        start = account.get_day_start(account.get_current_date()) + timedelta(days=1, hours=15)
        content, content_with_note = (
            build_reminder_content(first_name="Ana", start=start, personal_note=note, token="")
            for note in ("", NOTE_PLACEHOLDER)
        )
        return {
            "text": content["text"],
            "text_with_note": content_with_note["text"],
            "button_labels": [button["label"] for button in content["template"]["buttons"]],
        }
