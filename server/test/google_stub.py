"""Google's endpoints on a loopback HTTP server, for the real adapter."""

import re

import httpx
import pytest
from werkzeug import Response

from dev.google_calendar.google_account import GoogleAccount
from dev.google_calendar.simulator import build_error_response, handle_request


class GoogleStub:
    def __init__(self):
        self.account = GoogleAccount("helena@example.com")
        self.requests = []
        self._interceptors = []

    def intercept_request(self, route, interceptor):
        """Answer the next request whose "METHOD /path" matches the pattern `route` with `interceptor`."""
        self._interceptors.append((route, interceptor))

    def fail_request(self, route, status, reason):
        self.intercept_request(route, lambda request: build_error_response(status, reason))

    def run_before_request(self, route, action):
        def interceptor(request):
            action()
            return handle_request(self.account, request)

        self.intercept_request(route, interceptor)

    def drop_response(self, route):
        """Apply the next matching request, and answer as a gateway that timed out."""

        def interceptor(request):
            handle_request(self.account, request)
            return httpx.Response(504)

        self.intercept_request(route, interceptor)

    def list_write_requests(self):
        return [request for request in self.requests if request.method != "GET"]

    def answer_request(self, wsgi_request):
        request = httpx.Request(
            wsgi_request.method,
            wsgi_request.url,
            headers=dict(wsgi_request.headers),
            content=wsgi_request.get_data(),
        )
        self.requests.append(request)
        response = self._dispatch_request(request)
        return Response(response.content, response.status_code, content_type="application/json")

    def _dispatch_request(self, request):
        for index, (route, interceptor) in enumerate(self._interceptors):
            if re.search(route, f"{request.method} {request.url.path}"):
                del self._interceptors[index]
                return interceptor(request)
        return handle_request(self.account, request)


@pytest.fixture
def google_stub(httpserver, settings):
    settings.GOOGLE_CLIENT_ID = "client-id"
    settings.GOOGLE_CLIENT_SECRET = "client-secret"
    settings.GOOGLE_CONSENT_URL = httpserver.url_for("/consent")
    settings.GOOGLE_OAUTH_URL = httpserver.url_for("/oauth")
    settings.GOOGLE_CALENDAR_URL = httpserver.url_for("/calendar/v3")
    stub = GoogleStub()
    httpserver.expect_request(re.compile(".*")).respond_with_handler(stub.answer_request)
    return stub
