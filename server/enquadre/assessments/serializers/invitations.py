from rest_framework import serializers

from enquadre.assessments.models import AssessmentInvitation
from enquadre.assessments.serializers.scales import ScaleIdField
from enquadre.core.serializers import AccountOwnedSerializer
from enquadre.patient_links.serializers import PatientLinkSerializer
from enquadre.patients.models import Patient


class AssessmentInvitationSerializer(AccountOwnedSerializer[AssessmentInvitation]):
    patient = serializers.PrimaryKeyRelatedField(queryset=Patient.objects.all(), write_only=True)
    scale_id = ScaleIdField()
    sends_on_whatsapp = serializers.BooleanField(write_only=True)
    link = PatientLinkSerializer(read_only=True)
    url = serializers.CharField(read_only=True, allow_null=True)

    class Meta:
        model = AssessmentInvitation
        fields = ["id", "patient", "scale_id", "sends_on_whatsapp", "link", "url"]
