"""Decodes a stream of bytes in constant memory, without a temporary file."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from itertools import chain

import av
from av.container import InputContainer

# The decoded format is mono 16-bit PCM.
SAMPLE_RATE = 16_000
BYTES_PER_SAMPLE = 2
BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_SAMPLE

# Without a whitelist, FFmpeg follows an uploaded playlist to local files. These formats need no seeking.
ACCEPTED_FORMATS = "aac,matroska,wav"


class UndecodableAudioError(Exception):
    pass


class ChunkReader:
    """Presents `chunks` as the non-seekable file that PyAV reads."""

    def __init__(self, chunks: Iterable[bytes]) -> None:
        self._chunks = filter(None, chunks)
        self._buffer = b""

    def read(self, size: int) -> bytes:
        available = self._buffer or next(self._chunks, b"")
        self._buffer = available[size:]
        return available[:size]


@contextmanager
def _open_container(chunks: Iterable[bytes]) -> Iterator[InputContainer]:
    options = {"format_whitelist": ACCEPTED_FORMATS}
    try:
        with av.open(ChunkReader(chunks), "r", options=options) as container:
            if not container.streams.audio:
                raise UndecodableAudioError("The container has no audio stream")
            # A file whose recorder was killed ends in a partial packet; the audio before it is kept.
            with suppress(av.InvalidDataError):
                yield container
    except av.FFmpegError as error:
        raise UndecodableAudioError(f"Audio must be in one of {ACCEPTED_FORMATS}: {error}") from error


def _decode_packet(packet: "av.Packet[av.AudioStream]") -> list[av.AudioFrame]:
    """Skip a damaged packet, which must not cost the rest of the session."""
    try:
        return packet.decode()
    except av.FFmpegError:
        return []


def measure_duration(chunks: Iterable[bytes]) -> float:
    """Return the duration in seconds from packet timestamps: streamed files have none in their header."""
    duration_seconds = 0.0
    is_decodable = False
    with _open_container(chunks) as container:
        for packet in container.demux(container.streams.audio[0]):
            is_decodable = is_decodable or bool(_decode_packet(packet))
            if packet.pts is not None:
                duration_seconds = (packet.pts + (packet.duration or 0)) * float(packet.time_base)
    if not is_decodable:
        raise UndecodableAudioError("The audio stream has no decodable packet")
    return max(duration_seconds, 0.0)


def decode_audio(chunks: Iterable[bytes], *, max_seconds: int) -> Iterator[bytes]:
    """Yield the PCM of the first `max_seconds`."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    remaining_byte_count = max_seconds * BYTES_PER_SECOND
    with _open_container(chunks) as container:
        for source_frame in chain.from_iterable(
            map(_decode_packet, container.demux(container.streams.audio[0]))
        ):
            for frame in resampler.resample(source_frame):
                byte_count = min(frame.samples * BYTES_PER_SAMPLE, remaining_byte_count)
                yield bytes(frame.planes[0])[:byte_count]
                remaining_byte_count -= byte_count
                if remaining_byte_count == 0:
                    return
