from collections.abc import Iterable, Iterator
from datetime import datetime
from io import RawIOBase
from typing import Any, NamedTuple
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo


class ArchiveEntry(NamedTuple):
    path: str
    chunks: Iterable[bytes]


class DrainableBuffer(RawIOBase):
    """It is not seekable, which makes `ZipFile` write strictly in order."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: Any) -> int:
        self._chunks.append(bytes(chunk))
        return len(chunk)

    def drain_bytes(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


def stream_zip(entries: Iterable[ArchiveEntry], *, modified_at: datetime) -> Iterator[bytes]:
    """Yield a ZIP file of `entries`, holding one chunk in memory at a time."""
    buffer = DrainableBuffer()
    with ZipFile(buffer, "w") as archive:
        for entry in entries:
            info = ZipInfo(entry.path, modified_at.timetuple()[:6])
            info.compress_type = ZIP_DEFLATED
            with archive.open(info, "w") as member:
                for chunk in entry.chunks:
                    member.write(chunk)
                    yield buffer.drain_bytes()
    yield buffer.drain_bytes()
