"""Endpoints with which the browser tests create accounts and advance the clock."""

import uuid
from typing import Any

from django.utils.module_loading import autodiscover_modules
from rest_framework import serializers, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.seed.accounts import TEST_PASSWORD, create_test_account
from enquadre.accounts.models import Account
from enquadre.accounts.services import issue_device_token
from enquadre.core.jobs import SCANS
from enquadre.core.serializers import parse_input


class DevView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class AccountOptionsSerializer(serializers.ModelSerializer[Account]):
    class Meta:
        model = Account
        fields = ["plan", "subscription_active", "language", "cpf", "reg_number"]


class CreateAccountView(DevView):
    def post(self, request: Request) -> Response:
        options = parse_input(AccountOptionsSerializer, request.data)
        account = create_test_account(owner_email=f"{uuid.uuid4().hex[:12]}@example.com", **options)
        return Response(
            {"email": account.owner_email, "password": TEST_PASSWORD, "token": issue_device_token(account)},
            status=status.HTTP_201_CREATED,
        )


class ScanOptionsSerializer(serializers.Serializer[Any]):
    current_time = serializers.DateTimeField()


class RunScansView(DevView):
    def post(self, request: Request) -> Response:
        current_time = parse_input(ScanOptionsSerializer, request.data)["current_time"]
        autodiscover_modules("tasks")
        for scan in SCANS.values():
            scan(current_time=current_time)
        return Response(status=status.HTTP_204_NO_CONTENT)
