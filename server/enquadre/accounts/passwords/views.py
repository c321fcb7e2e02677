from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from enquadre.accounts.models import DeviceToken
from enquadre.accounts.passwords.links import request_password_reset
from enquadre.accounts.passwords.services import change_password
from enquadre.accounts.serializers import PasswordChangeSerializer, PasswordResetSerializer
from enquadre.core.rate_limits import get_client_ip
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView


class PasswordResetView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=PasswordResetSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        email = parse_input(PasswordResetSerializer, request.data)["email"]
        request_password_reset(email=email, client_ip=get_client_ip(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordChangeView(AccountScopedView):
    @extend_schema(request=PasswordChangeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        passwords = parse_input(PasswordChangeSerializer, request.data)
        change_password(cast(DeviceToken, request.auth), **passwords)
        return Response(status=status.HTTP_204_NO_CONTENT)
