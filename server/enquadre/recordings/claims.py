"""A worker's exclusive right to process a recording. No row lock is held while a model runs."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from enquadre.recordings.models import Recording, RecordingState
from enquadre.recordings.states import set_recording_state

CLAIM_MARGIN = timedelta(minutes=5)


class ClaimLostError(Exception):
    """The recording was approved, discarded, erased or claimed by another worker."""


def claim_recording(recording: Recording) -> None:
    """Start an attempt. The caller holds the row lock."""
    recording.attempt_count += 1
    state = RecordingState.SUMMARIZING if recording.transcript else RecordingState.TRANSCRIBING
    set_recording_state(recording, state, next_attempt_at=_compute_claim_expiry(), claim_id=uuid.uuid4())


def renew_claim(recording: Recording) -> None:
    """Extend the claim past the timeout of one more request."""
    with lock_claimed_recording(recording):
        recording.next_attempt_at = _compute_claim_expiry()
        recording.save(update_fields=["next_attempt_at"])


@contextmanager
def lock_claimed_recording(recording: Recording) -> Iterator[None]:
    """Hold the row lock in a transaction, or raise `ClaimLostError`."""
    with transaction.atomic():
        claimed_row = Recording.objects.filter(id=recording.id, claim_id=recording.claim_id)
        if not claimed_row.select_for_update(no_key=True).exists():
            raise ClaimLostError(f"claim_id={recording.claim_id} is no longer current")
        yield


def _compute_claim_expiry() -> datetime:
    return timezone.now() + timedelta(seconds=settings.INFERENCE_TIMEOUT_SECONDS) + CLAIM_MARGIN
