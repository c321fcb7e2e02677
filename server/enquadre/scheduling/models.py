from datetime import datetime, timedelta

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from enquadre.core.models import AccountOwnedModel
from enquadre.messaging.models import OutgoingMessage
from enquadre.patients.models import Patient
from enquadre.scheduling.statuses import OPEN_STATUSES, SessionStatus

MIN_DURATION_MINUTES = 15
MAX_DURATION_MINUTES = 240


class Modality(models.TextChoices):
    IN_PERSON = "in_person"
    ONLINE = "online"


class RecurrenceRule(models.TextChoices):
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"
    MONTHLY = "monthly"


class SessionTerms(AccountOwnedModel):
    """The fields that a series hands to each of its sessions."""

    patient = models.ForeignKey(Patient, on_delete=models.CASCADE)
    duration_minutes = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(MIN_DURATION_MINUTES), MaxValueValidator(MAX_DURATION_MINUTES)]
    )
    modality = models.CharField(max_length=10, choices=Modality)
    # Null means free of charge.
    price = models.DecimalField(max_digits=10, decimal_places=2, null=True)

    class Meta:
        abstract = True


class Series(SessionTerms):
    rule = models.CharField(max_length=10, choices=RecurrenceRule)
    # The rule counts from here. Editing "this and following" moves it.
    start = models.DateTimeField()
    end_date = models.DateField(null=True, blank=True)
    # The number of sessions that one expansion creates.
    occurrence_count = models.PositiveSmallIntegerField()
    skips_holidays = models.BooleanField(default=False)
    renews_automatically = models.BooleanField(default=False)
    # Progress over all expansions. `last_start` follows the rule, even if that session alone was moved.
    session_count = models.PositiveIntegerField(default=0)
    last_start = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(
                fields=["last_start"], condition=models.Q(renews_automatically=True), name="series_renewal"
            )
        ]


class TimeOff(AccountOwnedModel):
    """Days on which a series renewal creates its sessions as cancelled. Both dates are inclusive."""

    start_date = models.DateField()
    end_date = models.DateField()


class Session(SessionTerms):
    start = models.DateTimeField()
    series = models.ForeignKey(Series, on_delete=models.CASCADE, null=True)
    # 1 for the first session of the series.
    series_position = models.PositiveIntegerField(null=True)
    status = models.CharField(max_length=20, choices=SessionStatus, default=SessionStatus.SCHEDULED)
    # The status that reopening a closed session restores.
    previous_status = models.CharField(max_length=20, choices=SessionStatus, default=SessionStatus.SCHEDULED)
    # The latest reminder for the current start time.
    reminder_message = models.ForeignKey(
        OutgoingMessage, on_delete=models.SET_NULL, null=True, related_name="+"
    )
    # Counts changes of `start`. A reminder's buttons work only for the revision that they were sent for.
    start_revision = models.PositiveIntegerField(default=1)
    # Count and time of the changes that a calendar displays: start, duration and cancellation.
    revision = models.PositiveIntegerField(default=1)
    revised_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["account", "start"], name="session_agenda"),
            models.Index(fields=["account", "revised_at"], name="session_revised"),
            models.Index(
                fields=["account", "start"],
                condition=models.Q(status__in=sorted(OPEN_STATUSES)),
                name="session_open",
            ),
            models.Index(
                fields=["start"], condition=models.Q(status=SessionStatus.SCHEDULED), name="session_scheduled"
            ),
        ]

    @property
    def end(self) -> datetime:
        return self.start + timedelta(minutes=self.duration_minutes)

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES
