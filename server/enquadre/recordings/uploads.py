"""Resumable upload. The caller holds the transaction and the recording's row lock."""

from collections.abc import Iterator
from typing import Protocol

from enquadre.core.encrypted_files import store_encrypted_file
from enquadre.core.errors import ConflictError, RequestError
from enquadre.recordings.audio.decoding import UndecodableAudioError, measure_duration
from enquadre.recordings.audio.storage import read_audio
from enquadre.recordings.models import MAX_DURATION_SECONDS, AudioPart, Recording, RecordingState
from enquadre.recordings.states import schedule_step
from enquadre.recordings.tasks import enqueue_recording

# Bounds the number of files of one recording. The last part may be smaller.
MIN_PART_BYTE_COUNT = 128 * 1024
READ_BYTE_COUNT = 64 * 1024


class ByteStream(Protocol):
    def read(self, size: int, /) -> bytes: ...


class InvalidAudioError(RequestError):
    """The complete file cannot be transcribed."""


def append_audio(recording: Recording, stream: ByteStream, *, byte_offset: int, byte_count: int) -> None:
    """Store one part, and schedule the transcription after the last. A replayed part changes nothing."""
    if recording.state != RecordingState.UPLOADING or byte_offset < recording.received_byte_count:
        return
    _validate_part(recording, byte_offset=byte_offset, byte_count=byte_count)
    file = store_encrypted_file(_read_body(stream, byte_count))
    AudioPart.objects.create(recording=recording, byte_offset=byte_offset, file=file)
    recording.received_byte_count += byte_count
    recording.save(update_fields=["received_byte_count"])
    if recording.received_byte_count == recording.byte_count:
        recording.duration_seconds = _measure_valid_duration(recording)
        schedule_step(recording, RecordingState.TRANSCRIBING)
        enqueue_recording(recording)


def _validate_part(recording: Recording, *, byte_offset: int, byte_count: int) -> None:
    if byte_offset != recording.received_byte_count:
        raise ConflictError(
            code="audio_incomplete",
            message=f"offset must be {recording.received_byte_count}, got {byte_offset}",
        )
    max_byte_count = recording.byte_count - byte_offset
    min_byte_count = min(MIN_PART_BYTE_COUNT, max_byte_count)
    if not min_byte_count <= byte_count <= max_byte_count:
        raise RequestError(
            code="audio_too_large" if byte_count > max_byte_count else "audio_incomplete",
            message=f"Content-Length must be {min_byte_count}..{max_byte_count}, got {byte_count}",
        )


def _read_body(stream: ByteStream, byte_count: int) -> Iterator[bytes]:
    remaining_byte_count = byte_count
    while remaining_byte_count:
        chunk = stream.read(min(READ_BYTE_COUNT, remaining_byte_count))
        if not chunk:
            raise RequestError(
                code="audio_incomplete", message=f"The body is shorter than Content-Length={byte_count}"
            )
        remaining_byte_count -= len(chunk)
        yield chunk


def _measure_valid_duration(recording: Recording) -> int:
    try:
        total_seconds = round(measure_duration(read_audio(recording)))
    except UndecodableAudioError as error:
        raise InvalidAudioError(code="audio_undecodable", message=str(error)) from error
    duration_seconds = min(total_seconds, recording.cut_seconds or total_seconds)
    if duration_seconds > MAX_DURATION_SECONDS:
        raise InvalidAudioError(
            code="audio_too_long",
            message=f"duration_seconds must be at most {MAX_DURATION_SECONDS}, got {duration_seconds}",
        )
    return duration_seconds
