from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from enquadre.accounts.models import DeviceToken
from enquadre.accounts.serializers import AccountSerializer, CredentialsSerializer, SignInResultSerializer
from enquadre.accounts.services import issue_device_token, verify_credentials
from enquadre.accounts.subscriptions import require_active_subscription
from enquadre.core.account_scope import get_active_account
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.rate_limits import get_client_ip
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView


class SignInView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=CredentialsSerializer, responses=SignInResultSerializer)
    def post(self, request: Request) -> Response:
        credentials = parse_input(CredentialsSerializer, request.data)
        account = verify_credentials(**credentials, client_ip=get_client_ip(request))
        require_active_subscription(account)
        return Response(
            SignInResultSerializer({"token": issue_device_token(account), "account": account}).data
        )


class SignOutView(AccountScopedView):
    # An account whose subscription has lapsed can still revoke its token.
    permission_classes = [IsAuthenticated]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        cast(DeviceToken, request.auth).delete()
        broadcast_invalidation("account")
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(AccountScopedView):
    serializer_class = AccountSerializer

    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_active_account()).data)

    def patch(self, request: Request) -> Response:
        serializer = AccountSerializer(get_active_account(), data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        serializer.save()
        broadcast_invalidation("account")
        return Response(serializer.data)
