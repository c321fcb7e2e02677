"""Generated audio for tests and benchmarks. Voice detection classifies its harmonic tone as speech."""

import io
import math
from array import array
from functools import cache
from typing import cast

import av

from enquadre.recordings.audio.decoding import BYTES_PER_SAMPLE, BYTES_PER_SECOND, SAMPLE_RATE

PITCH_HERTZ = 150
HARMONIC_COUNT = 10
AMPLITUDE = 4000
BIT_RATE = 32_000


def _compute_sample(index: int) -> int:
    phase = 2 * math.pi * PITCH_HERTZ * index / SAMPLE_RATE
    return round(AMPLITUDE * sum(math.sin(order * phase) / order for order in range(1, HARMONIC_COUNT + 1)))


@cache
def _generate_tone_second() -> bytes:
    return array("h", map(_compute_sample, range(SAMPLE_RATE))).tobytes()


def generate_speech(seconds: int) -> bytes:
    return _generate_tone_second() * seconds


def generate_silence(seconds: int) -> bytes:
    return bytes(seconds * BYTES_PER_SECOND)


def generate_conversation(*, minutes: int) -> bytes:
    """Return PCM with a one-second pause every ten seconds."""
    return (generate_speech(9) + generate_silence(1)) * (6 * minutes)


def encode_audio(pcm: bytes, *, container_format: str = "adts", codec: str = "aac") -> bytes:
    """The defaults are the format that a phone records."""
    frame = av.AudioFrame(format="s16", layout="mono", samples=len(pcm) // BYTES_PER_SAMPLE)
    frame.planes[0].update(pcm)
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    output = io.BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono", bit_rate=BIT_RATE)
        encoder = cast(av.AudioStream, stream)
        container.mux([*encoder.encode(frame), *encoder.encode(None)])
    return output.getvalue()
