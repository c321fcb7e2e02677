"""Refusals that services raise. The app translates `code`; `message` is for developers."""

from rest_framework import status
from rest_framework.exceptions import APIException


class RequestError(APIException):
    """With `field`, the app shows the error under that input. `params` fill the translated text."""

    status_code: int = status.HTTP_400_BAD_REQUEST

    def __init__(
        self, *, code: str, message: str, field: str | None = None, params: dict[str, str] | None = None
    ) -> None:
        super().__init__(message, code)
        self.code = code
        self.field = field
        self.params = params or {}


class ForbiddenError(RequestError):
    status_code = status.HTTP_403_FORBIDDEN


class ConflictError(RequestError):
    """The request is well formed, but the current state does not allow it."""

    status_code = status.HTTP_409_CONFLICT
