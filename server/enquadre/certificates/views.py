from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.certificates.models import Certificate, CertificateState
from enquadre.certificates.serializers import CertificateSerializer, CertificateUploadSerializer
from enquadre.certificates.services import delete_certificate, store_certificate
from enquadre.core.account_scope import get_active_account_id
from enquadre.core.rate_limits import RateLimit
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView

# Opening a PKCS#12 file runs a deliberately slow key derivation.
UPLOAD_RATE_LIMIT = RateLimit("certificate-upload", max_attempt_count=20, window=timedelta(minutes=15))


def build_certificate_response(certificate: Certificate | None) -> Response:
    state = certificate.state if certificate else CertificateState.MISSING
    return Response(CertificateSerializer({"state": state, "details": certificate}).data)


class CertificateView(AccountScopedView):
    @extend_schema(responses=CertificateSerializer)
    def get(self, request: Request) -> Response:
        return build_certificate_response(Certificate.objects.defer("private_key_pem").first())

    @extend_schema(request=CertificateUploadSerializer, responses=CertificateSerializer)
    def put(self, request: Request) -> Response:
        values = parse_input(CertificateUploadSerializer, request.data)
        UPLOAD_RATE_LIMIT.consume_attempt(str(get_active_account_id()))
        return build_certificate_response(store_certificate(values["file"], password=values["password"]))

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_certificate()
        return Response(status=status.HTTP_204_NO_CONTENT)
