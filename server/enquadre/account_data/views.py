from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.account_data.deletion import cancel_deletion, request_deletion
from enquadre.account_data.export.download_links import build_download_url
from enquadre.account_data.export.services import find_current_export
from enquadre.account_data.patient_erasure import erase_patient
from enquadre.account_data.serializers import (
    CurrentExportSerializer,
    ExportLinkSerializer,
    PasswordConfirmationSerializer,
)
from enquadre.account_data.tasks import start_export
from enquadre.accounts.passwords.services import confirm_password
from enquadre.accounts.serializers import AccountSerializer
from enquadre.core.account_scope import get_active_account
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView


def require_password(request: Request) -> None:
    password = parse_input(PasswordConfirmationSerializer, request.data)["password"]
    confirm_password(get_active_account(), password)


class AccountExportView(AccountScopedView):
    @extend_schema(responses=CurrentExportSerializer)
    def get(self, request: Request) -> Response:
        return Response(CurrentExportSerializer({"export": find_current_export()}).data)

    @extend_schema(request=PasswordConfirmationSerializer, responses={202: CurrentExportSerializer})
    def post(self, request: Request) -> Response:
        require_password(request)
        body = CurrentExportSerializer({"export": start_export()}).data
        return Response(body, status=status.HTTP_202_ACCEPTED)


class ExportLinkView(AccountScopedView):
    @extend_schema(request=None, responses=ExportLinkSerializer)
    def post(self, request: Request) -> Response:
        """Return an address that serves the export for 10 minutes, without a token."""
        return Response({"url": build_download_url()})


class AccountDeletionView(AccountScopedView):
    @extend_schema(request=PasswordConfirmationSerializer, responses=AccountSerializer)
    def post(self, request: Request) -> Response:
        require_password(request)
        request_deletion()
        return Response(AccountSerializer(get_active_account()).data)

    @extend_schema(responses={200: AccountSerializer})
    def delete(self, request: Request) -> Response:
        cancel_deletion()
        return Response(AccountSerializer(get_active_account()).data)


class PatientDataView(AccountScopedView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, patient_id: UUID) -> Response:
        """Erase the patient with the whole record. Erasing one that the account does not have succeeds."""
        erase_patient(patient_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
