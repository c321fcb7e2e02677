import base64
from typing import Any

from rest_framework import serializers

from enquadre.certificates.models import Certificate, CertificateState

# An A1 file with its whole chain has about 10 kB.
MAX_FILE_BYTE_COUNT = 60_000


class CertificateDetailsSerializer(serializers.ModelSerializer[Certificate]):
    class Meta:
        model = Certificate
        fields = ["holder_name", "issuer_name", "expires_at"]


class CertificateSerializer(serializers.Serializer[Any]):
    state = serializers.ChoiceField(CertificateState.choices)
    details = CertificateDetailsSerializer(allow_null=True)


class CertificateUploadSerializer(serializers.Serializer[Any]):
    file = serializers.CharField(
        max_length=MAX_FILE_BYTE_COUNT * 4 // 3, help_text="The PKCS#12 file, in base64."
    )
    password = serializers.CharField(max_length=256, allow_blank=True, trim_whitespace=False)

    def validate_file(self, file: str) -> bytes:
        try:
            return base64.b64decode(file, validate=True)
        except ValueError as error:
            raise serializers.ValidationError(
                "file must be base64", code="invalid_certificate_file"
            ) from error
