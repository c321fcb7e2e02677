"""What a CalendarClient raises. Messages hold no token and no event content."""


class CalendarError(Exception):
    pass


class CalendarUnavailableError(CalendarError):
    """A timeout or a server fault. A write may have been applied."""


class RateLimitError(CalendarError):
    pass


class QuotaExceededError(RateLimitError):
    """The user's abuse limit, which lasts for hours."""


class RequestRejectedError(CalendarError):
    """Repeating the same request is not expected to succeed."""


class GrantRevokedError(CalendarError):
    pass


class ScopeWithheldError(CalendarError):
    """The user finished the consent screen without allowing calendar access."""


class CalendarNotFoundError(CalendarError):
    pass


class SyncTokenExpiredError(CalendarError):
    pass


class EventConflictError(CalendarError):
    """The event id already exists, or the etag is stale."""


class EventGoneError(CalendarError):
    """The event can no longer be read or restored."""
