from django.db import models

from enquadre.accounts.models import Account
from enquadre.core.encryption import EncryptedJSONField, EncryptedTextField
from enquadre.core.models import AccountOwnedModel, EncryptedFile
from enquadre.records.models import ProgressNote
from enquadre.scheduling.models import Session

# Three hours, and a minute for the drift between the phone's clock and its encoder.
MAX_DURATION_SECONDS = 3 * 60 * 60 + 60
# Three hours take about 45 MB at the app's bit rate.
MAX_BYTE_COUNT = 200_000_000


class RecordingState(models.TextChoices):
    UPLOADING = "uploading"
    TRANSCRIBING = "transcribing"
    SUMMARIZING = "summarizing"
    READY = "ready"
    # The latest attempt failed. `next_attempt_at` is set if another one follows.
    FAILED = "failed"
    DISCARDED = "discarded"
    APPROVED = "approved"


CLOSED_STATES = [RecordingState.DISCARDED, RecordingState.APPROVED]
OPEN_STATES = [state for state in RecordingState if state not in CLOSED_STATES]


class RecordingFailure(models.TextChoices):
    TRANSCRIPTION_FAILED = "transcription_failed"
    SUMMARY_FAILED = "summary_failed"
    NO_SPEECH = "no_speech"


class Recording(AccountOwnedModel):
    session = models.ForeignKey(Session, on_delete=models.CASCADE)
    # The language that was spoken, which can differ from the account's.
    language = models.CharField(max_length=5, choices=Account.Language)
    state = models.CharField(max_length=12, choices=RecordingState, default=RecordingState.UPLOADING)
    failure_reason = models.CharField(max_length=20, choices=RecordingFailure, blank=True)

    byte_count = models.PositiveIntegerField()
    received_byte_count = models.PositiveIntegerField(default=0)
    # Audio past this offset is never transcribed.
    cut_seconds = models.PositiveIntegerField(null=True, blank=True)
    # Measured up to the cut, once the upload is complete.
    duration_seconds = models.PositiveIntegerField(default=0)

    # The draft. Approving moves it into `note`; discarding erases it.
    transcript = EncryptedTextField(blank=True)
    summary = EncryptedJSONField(null=True)
    note = models.ForeignKey(ProgressNote, on_delete=models.SET_NULL, null=True, related_name="+")

    # Attempts at the current step: the transcription until there is a transcript, then the summary.
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # During an attempt, the time at which its worker is presumed dead.
    next_attempt_at = models.DateTimeField(null=True)
    # Identifies the attempt that may store its result.
    claim_id = models.UUIDField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["account", "state", "created_at"], name="recording_by_state"),
            models.Index(
                fields=["next_attempt_at"],
                condition=models.Q(next_attempt_at__isnull=False),
                name="recording_due",
            ),
            models.Index(
                fields=["created_at"],
                condition=models.Q(state=RecordingState.UPLOADING),
                name="recording_uploading",
            ),
        ]


class AudioPart(AccountOwnedModel):
    """The body of one upload request. The parts of a recording, in order, form its audio file."""

    recording = models.ForeignKey(Recording, on_delete=models.CASCADE, related_name="audio_parts")
    byte_offset = models.PositiveIntegerField()
    file = models.OneToOneField(EncryptedFile, on_delete=models.CASCADE, related_name="+")
