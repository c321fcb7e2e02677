from datetime import timedelta

import pytest

from dev.transcription.synthetic_audio import encode_audio, generate_silence
from enquadre.recordings.inference import InferenceError
from enquadre.recordings.models import Recording
from enquadre.recordings.tasks import process_recording
from test.database import read_raw_row
from test.factories.recordings import SUMMARY_FIELDS

pytestmark = pytest.mark.usefixtures("current_time")

OUTAGE = InferenceError("POST answered status=503")


class WorkerKilled(BaseException):
    """Bypasses every handler, as SIGKILL does."""


def get_outcome():
    return Recording.objects.values_list("state", "failure_reason").get()


@pytest.fixture
def run_retries(advance_clock):
    def run():
        advance_clock(timedelta(minutes=30))
        advance_clock(timedelta(hours=12))

    return run


def test_upload_produces_transcript(upload_recording, transcriber):
    assert upload_recording().transcript == transcriber.text


def test_upload_produces_summary(upload_recording):
    assert upload_recording().summary == SUMMARY_FIELDS


def test_draft_is_encrypted_in_database(upload_recording):
    assert "attacks" not in str(read_raw_row(upload_recording()))


def test_ready_summary_is_announced(upload_recording, notifier_calls):
    recording = upload_recording()

    assert [call.subject.id for call in notifier_calls] == [recording.id]


def test_state_change_invalidates_recordings(upload_recording, invalidated_resources):
    upload_recording()

    assert "recordings" in invalidated_resources


def test_nothing_past_cut_is_transcribed(upload_recording, transcriber):
    upload_recording(cut_seconds=4)

    assert transcriber.segment_durations == [4]


def test_silence_gives_no_speech(upload_recording):
    upload_recording(encode_audio(generate_silence(10)))

    assert get_outcome() == ("discarded", "no_speech")


def test_hallucinated_transcript_is_not_summarized(upload_recording, transcriber, summarizer):
    transcriber.text = " Legendas pela comunidade Amara.org\n"

    upload_recording()

    assert summarizer.transcripts == []


def test_failed_transcription_keeps_audio(upload_recording, transcriber, list_stored_files):
    transcriber.side_effects = [OUTAGE]

    upload_recording()

    assert len(list_stored_files()) == 1


def test_transcription_has_attempt_left_after_eleven_hours(upload_recording, transcriber, advance_clock):
    transcriber.side_effects = [OUTAGE] * 3
    upload_recording()

    for _ in range(11):
        advance_clock(timedelta(hours=1))

    assert get_outcome() == ("failed", "transcription_failed")


def test_third_transcription_attempt_can_succeed(upload_recording, transcriber, run_retries):
    transcriber.side_effects = [OUTAGE] * 2
    upload_recording()

    run_retries()

    assert get_outcome() == ("ready", "")


class TestThirdFailedTranscription:
    @pytest.fixture(autouse=True)
    def fail_three_times(self, notifier_calls, upload_recording, transcriber, run_retries):
        transcriber.side_effects = [OUTAGE] * 3
        upload_recording()
        run_retries()

    def test_discards_recording(self):
        assert get_outcome() == ("discarded", "transcription_failed")

    def test_deletes_audio(self, list_stored_files):
        assert list_stored_files() == []

    def test_reports_lost_transcript(self, notifier_calls):
        assert [call.is_urgent for call in notifier_calls] == [True]


def test_audio_is_deleted_before_summary_exists(upload_recording, summarizer, list_stored_files):
    summarizer.side_effects = [OUTAGE]

    upload_recording()

    assert list_stored_files() == []


def test_failed_summary_retries_from_transcript(upload_recording, transcriber, summarizer, advance_clock):
    summarizer.side_effects = [OUTAGE]
    upload_recording()

    advance_clock(timedelta(minutes=2))

    assert summarizer.transcripts == [transcriber.text]


def test_third_failed_summary_keeps_transcript(upload_recording, transcriber, summarizer, run_retries):
    summarizer.side_effects = [OUTAGE] * 3
    upload_recording()

    run_retries()

    assert Recording.objects.get(state="failed", next_attempt_at=None).transcript == transcriber.text


def test_user_can_retry_exhausted_summary(
    api_client, upload_recording, summarizer, run_retries, run_on_commit
):
    summarizer.side_effects = [OUTAGE] * 3
    recording = upload_recording()
    run_retries()

    with run_on_commit():
        api_client.post(f"/recordings/{recording.id}/summary-retry")

    assert get_outcome() == ("ready", "")


def test_recording_of_killed_worker_is_processed_again(upload_recording, transcriber, advance_clock):
    transcriber.side_effects = [WorkerKilled()]
    with pytest.raises(WorkerKilled):
        upload_recording()

    advance_clock(timedelta(minutes=20))

    assert get_outcome() == ("ready", "")


def test_recording_that_kills_three_workers_is_discarded(upload_recording, transcriber, advance_clock):
    transcriber.side_effects = [WorkerKilled()] * 3
    with pytest.raises(WorkerKilled):
        upload_recording()
    for _ in range(2):
        with pytest.raises(WorkerKilled):
            advance_clock(timedelta(minutes=20))

    advance_clock(timedelta(minutes=20))

    assert get_outcome() == ("discarded", "transcription_failed")


def test_duplicate_task_does_not_transcribe_again(upload_recording, transcriber, current_time):
    transcriber.side_effects = [lambda: process_recording(Recording.objects.get().id, current_time)]

    upload_recording()

    assert len(transcriber.segment_durations) == 1


def test_result_is_dropped_after_discard_during_attempt(api_client, upload_recording, transcriber):
    transcriber.side_effects = [lambda: api_client.delete(f"/recordings/{Recording.objects.get().id}")]

    assert upload_recording().transcript == ""
