from datetime import date, timedelta

import pytest
from django.utils import timezone

from dev.transcription.synthetic_audio import encode_audio, generate_conversation
from enquadre.recordings.inference import InferenceError
from enquadre.recordings.models import Recording
from enquadre.records.models import NOTE_TEXT_FIELDS, ProgressNote
from test.clock import parse_local_time
from test.concurrency import run_concurrently
from test.factories.recordings import SUMMARY_FIELDS, RecordingFactory


@pytest.fixture
def recording(account):
    return RecordingFactory(is_ready=True)


@pytest.fixture
def post_approval(api_client):
    return lambda recording, fields=SUMMARY_FIELDS: api_client.post(
        f"/recordings/{recording.id}/approval", fields
    )


@pytest.fixture(scope="module")
def five_minute_audio():
    return encode_audio(generate_conversation(minutes=1)) * 5


class TestApprovedFiveMinuteRecording:
    @pytest.fixture(autouse=True)
    def upload_and_approve(self, api_client, upload_recording, post_approval, five_minute_audio):
        recording = upload_recording(five_minute_audio)
        post_approval(recording, api_client.get(f"/recordings/{recording.id}").json()["summary"])

    def test_is_transcribed_in_full(self, transcriber):
        assert sum(transcriber.segment_durations) == pytest.approx(300, abs=1)

    def test_has_note_with_four_filled_fields(self):
        assert ProgressNote.objects.values(*NOTE_TEXT_FIELDS).get() == SUMMARY_FIELDS

    def test_has_no_audio_in_storage(self, list_stored_files):
        assert list_stored_files() == []


def test_nothing_enters_record_without_approval(upload_recording):
    upload_recording()

    assert not ProgressNote.objects.exists()


def test_note_has_edited_text(recording, post_approval):
    post_approval(recording, {**SUMMARY_FIELDS, "plan": "Start exposure."})

    assert ProgressNote.objects.get().plan == "Start exposure."


def test_note_has_transcript(recording, post_approval):
    post_approval(recording)

    assert ProgressNote.objects.get(session=recording.session).transcript == recording.transcript


def test_note_is_marked_as_ai_drafted(recording, post_approval):
    post_approval(recording)

    assert ProgressNote.objects.get().ai_generated


def test_note_has_local_date_of_session(account, post_approval):
    post_approval(RecordingFactory(is_ready=True, session__start=parse_local_time("2027-01-05 22:00")))

    assert ProgressNote.objects.get().clinical_date == date(2027, 1, 5)


@pytest.mark.parametrize("state", ["summarizing", "failed"])
def test_note_written_without_summary_is_not_ai_drafted(account, post_approval, state):
    post_approval(RecordingFactory(state=state, transcript="I slept badly."))

    assert not ProgressNote.objects.get().ai_generated


def test_replayed_approval_succeeds(recording, post_approval):
    first_response = post_approval(recording)

    assert post_approval(recording).json() == first_response.json()


def test_second_approval_with_other_text_is_refused(recording, post_approval):
    post_approval(recording)

    response = post_approval(recording, {**SUMMARY_FIELDS, "plan": "Typed on another phone."})

    assert response.json()["code"] == "summary_already_approved"


@pytest.mark.django_db(transaction=True)
def test_concurrent_approvals_save_one_note(recording, post_approval):
    run_concurrently(lambda: post_approval(recording))

    assert ProgressNote.objects.count() == 1


def test_approval_erases_draft(recording, post_approval):
    post_approval(recording)

    assert Recording.objects.values_list("transcript", "summary").get() == ("", None)


def test_approval_requires_some_text(recording, post_approval):
    assert post_approval(recording, dict.fromkeys(NOTE_TEXT_FIELDS, " ")).status_code == 400


@pytest.mark.parametrize("state", ["uploading", "transcribing", "discarded"])
def test_approval_requires_transcript(account, post_approval, state):
    assert post_approval(RecordingFactory(state=state)).json()["code"] == "transcript_unavailable"


def test_discarding_erases_draft(api_client, recording):
    api_client.delete(f"/recordings/{recording.id}")

    assert Recording.objects.values_list("state", "transcript", "summary").get() == ("discarded", "", None)


def test_discarding_deletes_audio_that_awaits_retry(
    api_client, upload_recording, transcriber, run_on_commit, list_stored_files
):
    transcriber.side_effects = [InferenceError()]
    recording = upload_recording()

    with run_on_commit():
        api_client.delete(f"/recordings/{recording.id}")

    assert list_stored_files() == []


def test_replayed_discard_succeeds(api_client, recording):
    api_client.delete(f"/recordings/{recording.id}")

    assert api_client.delete(f"/recordings/{recording.id}").status_code == 204


def test_approved_recording_cannot_be_discarded(api_client, recording, post_approval):
    post_approval(recording)

    api_client.delete(f"/recordings/{recording.id}")

    assert Recording.objects.get().state == "approved"


@pytest.mark.parametrize(
    ("state", "age_days", "expected_count"),
    [("ready", 400, 1), ("failed", 1, 1), ("discarded", 29, 1), ("discarded", 31, 0), ("approved", 0, 0)],
)
def test_overview_lists_open_or_recently_discarded(api_client, state, age_days, expected_count):
    RecordingFactory(state=state, created_at=timezone.now() - timedelta(days=age_days))

    assert len(api_client.get("/recordings/overview").json()["recordings"]) == expected_count


def test_overview_holds_no_clinical_text(api_client, recording):
    assert b"attacks" not in api_client.get("/recordings/overview").content


def test_overview_query_count_does_not_grow(api_client, django_assert_max_num_queries):
    RecordingFactory.create_batch(10, is_ready=True)

    with django_assert_max_num_queries(3):
        api_client.get("/recordings/overview")


@pytest.mark.parametrize(("url", "expected_value"), [("", False), ("http://127.0.0.1/v1", True)])
def test_overview_reports_whether_transcription_is_configured(api_client, settings, url, expected_value):
    settings.TRANSCRIPTION_API_URL = url

    assert api_client.get("/recordings/overview").json()["is_transcription_available"] is expected_value
