import pytest
from django.core.exceptions import BadRequest, PermissionDenied
from django.test import Client

from enquadre.accounts.passwords.pages import ResetRequestPage

BROWSER_HEADERS = {"Accept": "text/html,*/*;q=0.8", "Accept-Language": "pt-BR"}
# Method, path, the view's exception, status, error code and page heading.
FAILURES = [
    ("GET", "/password/reset", BadRequest, 400, "bad_request", "não foi aceito"),
    ("GET", "/password/reset", PermissionDenied, 403, "permission_denied", "não foi aceito"),
    ("POST", "/password/reset", None, 403, "csrf_failed", "expirou"),
    ("GET", "/unknown", None, 404, "not_found", "não encontrada"),
    ("GET", "/my-data/sign-out", None, 405, "method_not_allowed", "não foi aceito"),
    ("GET", "/password/reset", RuntimeError, 500, "server_error", "deu errado"),
]

pytestmark = pytest.mark.parametrize(("method", "path", "error", "status", "code", "heading"), FAILURES)


@pytest.fixture
def send_failing_request(monkeypatch, method, path, error):
    def raise_error(*args):
        raise error

    monkeypatch.setattr(ResetRequestPage, "get", raise_error)
    client = Client(enforce_csrf_checks=True, raise_request_exception=False)
    return lambda headers: client.generic(method, path, headers=headers)


def test_browser_gets_page_in_its_language(send_failing_request, status, code, heading):
    response = send_failing_request(BROWSER_HEADERS)

    assert (response.status_code, f"<em>{heading}</em>" in response.text) == (status, True)


def test_app_gets_error_body(send_failing_request, status, code, heading):
    response = send_failing_request({"Accept": "*/*"})

    assert (response.status_code, response.json()["code"]) == (status, code)
