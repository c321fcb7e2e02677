from typing import Any

from rest_framework import serializers

from enquadre.core.serializers import AccountOwnedSerializer
from enquadre.patient_links.serializers import PatientLinkSerializer
from enquadre.records.models import Anamnesis


class AnamnesisAnswerSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    question = serializers.CharField()
    answer = serializers.CharField(allow_blank=True)
    indicates_risk = serializers.BooleanField()


class AnamnesisSectionSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    answers = AnamnesisAnswerSerializer(many=True)


class AnamnesisSerializer(AccountOwnedSerializer[Anamnesis]):
    sends_on_whatsapp = serializers.BooleanField(write_only=True)
    link = PatientLinkSerializer(read_only=True)
    sections = AnamnesisSectionSerializer(many=True, read_only=True, allow_null=True)
    url = serializers.CharField(
        read_only=True, allow_null=True, help_text="Only in the response that issued the link."
    )

    class Meta:
        model = Anamnesis
        fields = ["id", "patient", "sends_on_whatsapp", "kind", "link", "sections", "url"]
        read_only_fields = ["kind"]
