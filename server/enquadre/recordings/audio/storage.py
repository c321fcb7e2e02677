from collections.abc import Iterator

from enquadre.core.encrypted_files import delete_encrypted_file, read_encrypted_file
from enquadre.recordings.models import Recording


def read_audio(recording: Recording) -> Iterator[bytes]:
    for part in recording.audio_parts.select_related("file").order_by("byte_offset"):
        yield from read_encrypted_file(part.file)


def delete_audio(recording: Recording) -> None:
    for part in recording.audio_parts.select_related("file"):
        delete_encrypted_file(part.file)
