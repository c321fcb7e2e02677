import io
import wave

import pytest

from dev.transcription.synthetic_audio import encode_audio, generate_silence, generate_speech
from enquadre.recordings.audio.decoding import (
    BYTES_PER_SECOND,
    UndecodableAudioError,
    decode_audio,
    measure_duration,
)
from enquadre.recordings.audio.segmentation import split_into_segments

FORMATS = [("adts", "aac"), ("webm", "libopus"), ("wav", "pcm_s16le")]


def measure_decoded_seconds(audio, *, max_seconds=3600):
    return sum(map(len, decode_audio([audio], max_seconds=max_seconds))) / BYTES_PER_SECOND


def measure_segment_durations(pcm):
    chunks = (pcm[index : index + BYTES_PER_SECOND] for index in range(0, len(pcm), BYTES_PER_SECOND))
    durations = []
    for wav in split_into_segments(chunks):
        with wave.open(io.BytesIO(wav)) as reader:
            durations.append(reader.getnframes() / reader.getframerate())
    return durations


@pytest.mark.parametrize(("container_format", "codec"), FORMATS)
def test_duration_is_measured_in_each_format(container_format, codec):
    audio = encode_audio(generate_speech(3), container_format=container_format, codec=codec)

    assert measure_duration([audio]) == pytest.approx(3, abs=0.2)


@pytest.mark.parametrize(("container_format", "codec"), FORMATS)
def test_each_format_is_decoded_in_full(container_format, codec):
    audio = encode_audio(generate_speech(3), container_format=container_format, codec=codec)

    assert measure_decoded_seconds(audio) == pytest.approx(3, abs=0.2)


@pytest.mark.parametrize("missing_byte_count", [1, 7, 100, 333])
def test_truncated_file_is_decoded_up_to_its_end(speech_audio, missing_byte_count):
    assert measure_decoded_seconds(speech_audio[:-missing_byte_count]) == pytest.approx(10, abs=0.3)


def test_audio_after_damaged_packet_is_decoded(speech_audio):
    damaged_audio = speech_audio[:5000] + b"\x55" * 300 + speech_audio[5300:]

    assert measure_decoded_seconds(damaged_audio) == pytest.approx(10, abs=0.5)


def test_truncated_file_has_a_duration(speech_audio):
    assert measure_duration([speech_audio[:-100]]) == pytest.approx(10, abs=0.3)


def test_decoding_stops_at_max_seconds(speech_audio):
    assert measure_decoded_seconds(speech_audio, max_seconds=4) == 4


def test_playlist_is_not_followed(tmp_path, monkeypatch, speech_audio):
    monkeypatch.chdir(tmp_path)
    (tmp_path / "other.aac").write_bytes(speech_audio)

    with pytest.raises(UndecodableAudioError):
        measure_duration([b"ffconcat version 1.0\nfile other.aac\n"])


def test_silence_has_no_segment():
    assert measure_segment_durations(generate_silence(30)) == []


def test_long_silence_is_shortened_to_its_margins():
    pcm = generate_speech(5) + generate_silence(60) + generate_speech(5)

    assert measure_segment_durations(pcm) == [pytest.approx(14, abs=0.3)]


def test_short_silence_is_kept():
    pcm = generate_speech(5) + generate_silence(3) + generate_speech(5)

    assert measure_segment_durations(pcm) == [13]


def test_segment_ends_in_first_pause_after_two_minutes():
    pcm = (generate_speech(13) + generate_silence(1)) * 10

    first_duration, _ = measure_segment_durations(pcm)

    assert 125 < first_duration < 126


def test_speech_without_pause_is_cut_at_five_minutes():
    pcm = (generate_speech(1)[: BYTES_PER_SECOND * 4 // 5] + bytes(BYTES_PER_SECOND // 5)) * 310

    assert measure_segment_durations(pcm) == [300, 10]
