from rest_framework import serializers

from enquadre.messaging.models import OutgoingMessage


class MessageDeliverySerializer(serializers.ModelSerializer[OutgoingMessage]):
    class Meta:
        model = OutgoingMessage
        fields = ["state", "failure_reason", "sent_at"]
