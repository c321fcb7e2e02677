import io
import uuid
import wave

import pytest

from dev.transcription.synthetic_audio import encode_audio, generate_speech
from enquadre.recordings.inference import Summary
from enquadre.recordings.models import Recording
from test.factories.recordings import SUMMARY_FIELDS, ConsentedSessionFactory


class FakeTranscriber:
    def __init__(self):
        self.text = "I had two attacks this week."
        self.segment_durations = []
        # Each call first runs or raises the next of these.
        self.side_effects = []

    def is_available(self):
        return True

    def transcribe_audio(self, wav, *, language):
        apply_next_side_effect(self.side_effects)
        with wave.open(io.BytesIO(wav)) as reader:
            self.segment_durations.append(reader.getnframes() / reader.getframerate())
        return self.text


class FakeSummarizer:
    def __init__(self):
        self.summary = Summary(**SUMMARY_FIELDS)
        self.transcripts = []
        self.side_effects = []

    def summarize_transcript(self, transcript, *, language):
        apply_next_side_effect(self.side_effects)
        self.transcripts.append(transcript)
        return self.summary

    def merge_summaries(self, summaries, *, language):
        return Summary(**{**SUMMARY_FIELDS, "content": "".join(summary.content for summary in summaries)})


def apply_next_side_effect(side_effects):
    if side_effects:
        side_effect = side_effects.pop(0)
        if isinstance(side_effect, BaseException):
            raise side_effect
        side_effect()


@pytest.fixture
def transcriber(monkeypatch):
    fake = FakeTranscriber()
    monkeypatch.setattr("enquadre.recordings.transcription.get_transcriber", lambda: fake)
    return fake


@pytest.fixture
def summarizer(monkeypatch):
    fake = FakeSummarizer()
    monkeypatch.setattr("enquadre.recordings.summarization.get_summarizer", lambda: fake)
    return fake


@pytest.fixture(scope="session")
def speech_audio():
    return encode_audio(generate_speech(10))


@pytest.fixture
def list_stored_files(media_root):
    return lambda: [path for path in media_root.rglob("*") if path.is_file()]


@pytest.fixture
def post_recording(api_client):
    def post(**fields):
        body = {"id": uuid.uuid4(), "session": ConsentedSessionFactory().id, "language": "pt-BR"}
        return api_client.post("/recordings", {**body, "byte_count": 1000, **fields})

    return post


@pytest.fixture
def put_audio(api_client, run_on_commit, transcriber, summarizer):
    """Sends one part, and runs the tasks that it starts."""

    def put(recording_id, content, *, offset=0, **request_options):
        path = f"/recordings/{recording_id}/audio?offset={offset}"
        with run_on_commit():
            return api_client.put(path, content, content_type="application/octet-stream", **request_options)

    return put


@pytest.fixture
def upload_recording(post_recording, put_audio, speech_audio):
    """Uploads a whole file, and returns the recording as the first attempts left it."""

    def upload(audio=speech_audio, **fields):
        recording_id = post_recording(byte_count=len(audio), **fields).json()["id"]
        assert put_audio(recording_id, audio).status_code == 200
        return Recording.objects.get(id=recording_id)

    return upload
