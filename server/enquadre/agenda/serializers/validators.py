from rest_framework import serializers

from enquadre.patients.models import Patient


def validate_active_patient(patient: Patient) -> None:
    if patient.archived:
        raise serializers.ValidationError(f"patient={patient.id} is archived", code="patient_archived")
