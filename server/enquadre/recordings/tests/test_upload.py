import io
from datetime import timedelta

import pytest

from dev.transcription.synthetic_audio import encode_audio, generate_silence, generate_speech
from enquadre.recordings.models import MAX_BYTE_COUNT, Recording
from enquadre.recordings.uploads import MIN_PART_BYTE_COUNT
from test.factories.recordings import RecordingFactory
from test.factories.scheduling import SessionFactory

WAV_AUDIO = encode_audio(generate_speech(6), container_format="wav", codec="pcm_s16le")
FIRST_PART, LAST_PART = WAV_AUDIO[:MIN_PART_BYTE_COUNT], WAV_AUDIO[MIN_PART_BYTE_COUNT:]


@pytest.fixture
def recording(account):
    return RecordingFactory(byte_count=len(WAV_AUDIO))


def get_field_error_codes(response):
    return [error["code"] for error in response.json()["field_errors"]]


def test_recording_requires_consent(post_recording):
    response = post_recording(session=SessionFactory().id)

    assert get_field_error_codes(response) == ["consent_required"]


def test_oversized_audio_is_refused_before_upload(post_recording):
    response = post_recording(byte_count=MAX_BYTE_COUNT + 1)

    assert get_field_error_codes(response) == ["audio_too_large"]


def test_replayed_create_reports_where_to_resume(recording, post_recording, put_audio):
    put_audio(recording.id, FIRST_PART)

    assert post_recording(id=recording.id).json()["received_byte_count"] == len(FIRST_PART)


def test_last_part_starts_transcription(recording, put_audio):
    put_audio(recording.id, FIRST_PART)

    response = put_audio(recording.id, LAST_PART, offset=len(FIRST_PART))

    assert response.json()["state"] == "transcribing"


def test_parts_are_joined_in_order(recording, put_audio, transcriber):
    put_audio(recording.id, FIRST_PART)
    put_audio(recording.id, LAST_PART, offset=len(FIRST_PART))

    assert transcriber.segment_durations == [6]


def test_replayed_part_is_stored_once(recording, put_audio, list_stored_files):
    put_audio(recording.id, FIRST_PART)
    put_audio(recording.id, FIRST_PART)

    assert len(list_stored_files()) == 1


def test_replayed_file_is_transcribed_once(recording, put_audio, transcriber):
    put_audio(recording.id, WAV_AUDIO)
    put_audio(recording.id, WAV_AUDIO)

    assert len(transcriber.segment_durations) == 1


def test_stored_part_is_encrypted(recording, put_audio, list_stored_files):
    put_audio(recording.id, FIRST_PART)

    [stored_file] = list_stored_files()
    assert FIRST_PART[1000:1032] not in stored_file.read_bytes()


@pytest.mark.parametrize(
    ("content", "offset", "expected_code"),
    [
        pytest.param(LAST_PART, len(FIRST_PART), "audio_incomplete", id="gap"),
        pytest.param(FIRST_PART[:10], 0, "audio_incomplete", id="undersized part"),
        pytest.param(b"", 0, "audio_incomplete", id="no body"),
        pytest.param(WAV_AUDIO + b"\0", 0, "audio_too_large", id="more than declared"),
    ],
)
def test_invalid_part_is_refused(recording, put_audio, content, offset, expected_code):
    assert put_audio(recording.id, content, offset=offset).json()["code"] == expected_code


def test_interrupted_part_stores_nothing(recording, put_audio, list_stored_files):
    put_audio(recording.id, FIRST_PART, **{"wsgi.input": io.BytesIO(FIRST_PART[:-1])})

    assert list_stored_files() == []


@pytest.mark.parametrize("content", [b"not audio" * 100, WAV_AUDIO[:44]], ids=["text", "header only"])
def test_undecodable_audio_is_refused(account, put_audio, content):
    recording = RecordingFactory(byte_count=len(content))

    assert put_audio(recording.id, content).json()["code"] == "audio_undecodable"


def test_refused_audio_is_deleted(account, put_audio, list_stored_files):
    put_audio(RecordingFactory(byte_count=9).id, b"not audio")

    assert list_stored_files() == []


def test_audio_over_three_hours_is_refused(account, put_audio):
    audio = encode_audio(generate_silence(60)) * 185

    response = put_audio(RecordingFactory(byte_count=len(audio)).id, audio)

    assert response.json()["code"] == "audio_too_long"


def test_incomplete_upload_is_kept_for_two_days(current_time, recording, put_audio, advance_clock):
    put_audio(recording.id, FIRST_PART)

    advance_clock(timedelta(days=2))

    assert Recording.objects.get().received_byte_count == len(FIRST_PART)


def test_incomplete_upload_is_deleted_after_three_days(
    current_time, recording, put_audio, advance_clock, list_stored_files
):
    put_audio(recording.id, FIRST_PART)

    advance_clock(timedelta(days=3))

    assert list_stored_files() == []
