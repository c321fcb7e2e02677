from django.db import models
from django.utils import timezone

from enquadre.calendar_sync.client import EventSchedule, Grant
from enquadre.core.encryption import EncryptedTextField
from enquadre.core.models import AccountOwnedModel
from enquadre.scheduling.models import Session

MAX_RETURN_URL_LENGTH = 200


class ConnectionStatus(models.TextChoices):
    CONNECTED = "connected"
    DISCONNECTED = "disconnected"
    # The two below were caused in Google, so the app prompts the user to reconnect.
    REVOKED = "revoked"
    CALENDAR_DELETED = "calendar_deleted"


class SyncProblem(models.TextChoices):
    UNAVAILABLE = "unavailable"
    RATE_LIMITED = "rate_limited"
    REJECTED = "rejected"


class CalendarAuthorization(AccountOwnedModel):
    """A consent in progress. The OAuth callback finds the account by `state_digest`, and deletes the row."""

    state_digest = models.CharField(max_length=64, unique=True)
    return_url = models.CharField(max_length=MAX_RETURN_URL_LENGTH)


class CalendarConnection(AccountOwnedModel):
    """It outlives a disconnect: the OAuth scope cannot list calendars, so `calendar_id` must be kept."""

    status = models.CharField(max_length=20, choices=ConnectionStatus, default=ConnectionStatus.DISCONNECTED)
    # Null once the grant is known to be revoked.
    refresh_token = EncryptedTextField(null=True)
    access_token = EncryptedTextField(null=True)
    calendar_id = models.TextField()
    calendar_created_at = models.DateTimeField(default=timezone.now)
    # Empty until the first listing after a connect or reconnect.
    sync_token = models.TextField(blank=True)

    # The start time of the latest sync that succeeded.
    last_synced_at = models.DateTimeField(null=True)
    next_sync_at = models.DateTimeField(default=timezone.now)
    # True from the user's connect or "sync now" until the end of that sync.
    is_sync_requested = models.BooleanField(default=False)
    problem = models.CharField(max_length=20, choices=SyncProblem, blank=True)
    failure_count = models.PositiveIntegerField(default=0)
    # Identifies the sync that is running. Another may replace it after `claim_expires_at`.
    claim_id = models.UUIDField(null=True)
    claim_expires_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account"], name="one_calendar_connection")]

    @property
    def grant(self) -> Grant:
        return Grant(refresh_token=str(self.refresh_token), access_token=str(self.access_token))


class EventLink(AccountOwnedModel):
    """A session's event as it was last seen in Google: the base against which both sides are compared."""

    # Null after the session was erased, until its event is deleted.
    session = models.OneToOneField(Session, on_delete=models.SET_NULL, null=True, related_name="event_link")
    event_id = models.CharField(max_length=32)
    # Whether Google knows `event_id`. It remembers the id of a deleted event.
    is_inserted = models.BooleanField(default=False)
    etag = models.TextField(blank=True)
    start = models.DateTimeField(null=True)
    end = models.DateTimeField(null=True)
    is_deleted = models.BooleanField(default=True)
    # The title that was last written, which the user may have changed since.
    title = models.TextField(blank=True)

    # The session revision of the latest write. It is stored first, since the response can be lost.
    sent_revision = models.PositiveIntegerField(default=0)
    # The latest session revision at which both sides are known to have agreed.
    synced_revision = models.PositiveIntegerField(default=0)
    needs_write = models.BooleanField(default=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account", "event_id"], name="event_link_event_id")]
        indexes = [
            models.Index(fields=["account", "start"], name="event_link_start"),
            models.Index(fields=["account"], condition=models.Q(needs_write=True), name="event_link_pending"),
        ]

    @property
    def schedule(self) -> EventSchedule:
        return EventSchedule(self.start, self.end, self.is_deleted)
