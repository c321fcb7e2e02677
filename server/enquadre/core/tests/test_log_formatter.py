import logging

import pytest
from django.urls import path

from enquadre.core.log_formatter import RedactingFormatter

SECRET = "confidential-value"


def raise_error(request, token):
    try:
        int(token)
    except ValueError as error:
        raise RuntimeError(token) from error


urlpatterns = [path("p/<str:token>", raise_error)]


@pytest.fixture
def failed_request_log(client, settings, caplog):
    settings.ROOT_URLCONF = __name__
    client.raise_request_exception = False
    client.get(f"/p/{SECRET}")
    return RedactingFormatter().format(caplog.records[-1])


def test_failed_request_is_logged_without_its_path_or_exception_messages(failed_request_log):
    assert SECRET not in failed_request_log


@pytest.mark.parametrize(
    "expected_text", ["GET route='p/<str:token>'", "in raise_error", "ValueError", "RuntimeError"]
)
def test_failed_request_is_logged_with_its_route_and_stack(failed_request_log, expected_text):
    assert expected_text in failed_request_log


def test_exception_passed_as_argument_is_left_out(caplog):
    error = ValueError(SECRET)

    logging.getLogger("celery").error("Task raised %r", error, exc_info=error)

    assert SECRET not in RedactingFormatter().format(caplog.records[0])
