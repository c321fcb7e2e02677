from rest_framework import serializers

from enquadre.messaging.serializers import MessageDeliverySerializer
from enquadre.patient_links.models import LinkState, PatientLink


class PatientLinkSerializer(serializers.ModelSerializer[PatientLink]):
    state = serializers.ChoiceField(LinkState.choices, read_only=True)
    message = MessageDeliverySerializer(read_only=True, allow_null=True)

    class Meta:
        model = PatientLink
        fields = ["state", "expires_at", "used_at", "message", "created_at"]
