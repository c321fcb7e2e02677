from datetime import timedelta
from http import HTTPStatus

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.views.decorators.http import require_GET
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.accounts.models import Account
from enquadre.calendar_sync import services
from enquadre.calendar_sync.serializers import (
    CalendarAuthorizationSerializer,
    CalendarStatusSerializer,
    serialize_calendar_status,
)
from enquadre.core.account_scope import activate_account_scope, get_active_account_id
from enquadre.core.rate_limits import RateLimit
from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView

# All accounts share one Google quota.
GOOGLE_ACTION_LIMIT = RateLimit("calendar-action", max_attempt_count=30, window=timedelta(minutes=15))


class CalendarView(AccountScopedView):
    serializer_class = CalendarStatusSerializer

    def get(self, request: Request) -> Response:
        return Response(serialize_calendar_status())

    def delete(self, request: Request) -> Response:
        """Disconnect. The calendar and its events stay in Google."""
        services.disconnect_calendar()
        return Response(status=HTTPStatus.NO_CONTENT)


class CalendarAuthorizationView(AccountScopedView):
    serializer_class = CalendarAuthorizationSerializer

    def post(self, request: Request) -> Response:
        values = parse_input(CalendarAuthorizationSerializer, request.data)
        GOOGLE_ACTION_LIMIT.consume_attempt(str(get_active_account_id()))
        return Response({"consent_url": services.start_authorization(**values)})


class CalendarSyncView(AccountScopedView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Start a sync in the background."""
        GOOGLE_ACTION_LIMIT.consume_attempt(str(get_active_account_id()))
        services.request_sync()
        return Response(status=HTTPStatus.NO_CONTENT)


@require_GET
def handle_oauth_callback(request: HttpRequest) -> HttpResponse:
    """Google sends the browser here. The request has no token, so `state` identifies the account."""
    authorization = services.consume_authorization(request.GET.get("state", ""))
    if authorization is None:
        with translation.override(Account.Language.PORTUGUESE):
            return render(request, "calendar_sync/unknown_state.html", status=HTTPStatus.NOT_FOUND)
    with activate_account_scope(authorization.account):
        result = services.finish_authorization(
            authorization, code=request.GET.get("code", ""), error_code=request.GET.get("error", "")
        )
    # HttpResponseRedirect refuses an app's scheme.
    location = f"{authorization.return_url}?result={result}"
    return HttpResponse(status=HTTPStatus.FOUND, headers={"Location": location})
