"""Shortens long silences and cuts PCM at pauses, into WAV files that a transcription server accepts."""

import io
import wave
from collections import deque
from collections.abc import Iterable, Iterator
from typing import NamedTuple

import webrtcvad

from enquadre.recordings.audio.decoding import BYTES_PER_SAMPLE, BYTES_PER_SECOND, SAMPLE_RATE

FRAMES_PER_SECOND = 50
FRAME_BYTE_COUNT = BYTES_PER_SECOND // FRAMES_PER_SECOND
# The least aggressive mode: the audio is deleted afterwards, so a quiet voice must not count as silence.
VAD_MODE = 0

# Durations, in frames.
SILENCE_MARGIN = 2 * FRAMES_PER_SECOND
MIN_PAUSE = FRAMES_PER_SECOND // 2
MIN_SPEECH = FRAMES_PER_SECOND // 4
TARGET_SEGMENT = 2 * 60 * FRAMES_PER_SECOND
MAX_SEGMENT = 5 * 60 * FRAMES_PER_SECOND


class Frame(NamedTuple):
    pcm: bytes
    is_speech: bool


def split_into_segments(pcm_chunks: Iterable[bytes]) -> Iterator[bytes]:
    """Yield one WAV file for each segment that contains speech."""
    for frames in _cut_at_pauses(_shorten_silences(_classify_frames(pcm_chunks))):
        if sum(frame.is_speech for frame in frames) >= MIN_SPEECH:
            yield _encode_wav(frames)


def _classify_frames(pcm_chunks: Iterable[bytes]) -> Iterator[Frame]:
    detector = webrtcvad.Vad(VAD_MODE)
    buffer = b""
    for chunk in pcm_chunks:
        buffer += chunk
        while len(buffer) >= FRAME_BYTE_COUNT:
            pcm, buffer = buffer[:FRAME_BYTE_COUNT], buffer[FRAME_BYTE_COUNT:]
            yield Frame(pcm, detector.is_speech(pcm, SAMPLE_RATE))


def _shorten_silences(frames: Iterable[Frame]) -> Iterator[Frame]:
    """Drop the frames that are further than SILENCE_MARGIN from any speech."""
    leading_frames: deque[Frame] = deque(maxlen=SILENCE_MARGIN)
    trailing_frame_count = SILENCE_MARGIN
    for frame in frames:
        if frame.is_speech:
            yield from leading_frames
            yield frame
            leading_frames.clear()
            trailing_frame_count = 0
        elif trailing_frame_count < SILENCE_MARGIN:
            yield frame
            trailing_frame_count += 1
        else:
            leading_frames.append(frame)


def _cut_at_pauses(frames: Iterable[Frame]) -> Iterator[list[Frame]]:
    """Cut at the first pause after TARGET_SEGMENT, or at MAX_SEGMENT if there is none."""
    segment: list[Frame] = []
    pause_frame_count = 0
    for frame in frames:
        segment.append(frame)
        pause_frame_count = 0 if frame.is_speech else pause_frame_count + 1
        if len(segment) >= (TARGET_SEGMENT if pause_frame_count >= MIN_PAUSE else MAX_SEGMENT):
            yield segment
            segment = []
    yield segment


def _encode_wav(frames: list[Frame]) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(BYTES_PER_SAMPLE)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(b"".join(frame.pcm for frame in frames))
    return output.getvalue()
