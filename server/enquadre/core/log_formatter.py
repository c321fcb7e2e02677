"""Keeps tokens, links and users' text out of the logs."""

import logging
import traceback
from collections.abc import Iterator
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs a request by its route pattern, and an exception by its type and stack.

    A path can hold a link token. An exception's message can quote a value, as a database error does.
    """

    def format(self, record: logging.LogRecord) -> str:
        redacted_record = logging.makeLogRecord(vars(record) | {"exc_text": None})
        if request := getattr(record, "request", None):
            route = request.resolver_match.route if request.resolver_match else None
            redacted_record.msg, redacted_record.args = f"{request.method} route={route!r} failed", None
        elif record.exc_info:
            # Libraries pass the exception, or the path, as an argument of their message.
            redacted_record.args = None
        return super().format(redacted_record)

    def formatException(self, ei: Any) -> str:  # noqa: N802
        return "".join(_format_exception_chain(traceback.TracebackException(*ei))).rstrip()


def _format_exception_chain(error: traceback.TracebackException) -> Iterator[str]:
    if cause := error.__cause__ or error.__context__:
        yield from _format_exception_chain(cause)
    yield "Traceback (most recent call last):\n"
    yield from error.stack.format()
    yield f"{error.exc_type!r}\n"
