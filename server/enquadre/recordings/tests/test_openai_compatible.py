import json

import pytest
from werkzeug import Response

from enquadre.recordings.inference import InferenceError, Summary
from enquadre.recordings.openai_compatible import OpenAiCompatibleSummarizer, OpenAiCompatibleTranscriber
from test.factories.recordings import SUMMARY_FIELDS

TRANSCRIPTION_PATH = "/v1/audio/transcriptions"
CHAT_PATH = "/v1/chat/completions"
SUMMARY_JSON = json.dumps(SUMMARY_FIELDS)


@pytest.fixture(autouse=True)
def configure_addresses(settings, httpserver):
    settings.TRANSCRIPTION_API_URL = settings.SUMMARY_API_URL = httpserver.url_for("/v1")


@pytest.fixture
def transcription_requests(httpserver):
    requests = []

    def handle_request(request):
        fields = {**request.form, "file": request.files["file"].read()}
        requests.append({"fields": fields, "authorization": request.headers.get("Authorization")})
        return Response('{"text": " Dormi mal."}', content_type="application/json")

    httpserver.expect_request(TRANSCRIPTION_PATH, "POST").respond_with_handler(handle_request)
    return requests


@pytest.fixture
def get_chat_request(httpserver):
    httpserver.expect_request(CHAT_PATH, "POST").respond_with_json(build_completion())
    return lambda: httpserver.log[0][0].json


def build_completion(content=SUMMARY_JSON, *, finish_reason="stop"):
    return {"choices": [{"finish_reason": finish_reason, "message": {"content": content}}]}


def transcribe_audio():
    return OpenAiCompatibleTranscriber().transcribe_audio(b"RIFF", language="pt-BR")


def summarize_transcript(language="pt-BR"):
    return OpenAiCompatibleSummarizer().summarize_transcript("Dormi mal.", language=language)


def test_transcriber_returns_text(transcription_requests):
    assert transcribe_audio() == " Dormi mal."


def test_transcriber_sends_multipart_fields(transcription_requests, settings):
    settings.TRANSCRIPTION_MODEL = "large-v3-turbo"

    transcribe_audio()

    assert transcription_requests[0]["fields"] == {
        "file": b"RIFF",
        "model": "large-v3-turbo",
        "language": "pt",
        "response_format": "json",
    }


@pytest.mark.parametrize(("api_key", "expected_header"), [("", None), ("secret", "Bearer secret")])
def test_api_key_is_sent_when_set(transcription_requests, settings, api_key, expected_header):
    settings.TRANSCRIPTION_API_KEY = api_key

    transcribe_audio()

    assert transcription_requests[0]["authorization"] == expected_header


@pytest.mark.parametrize(
    ("status", "body"),
    [(200, '{"error": "failed to read audio data"}'), (200, '{"text": null}'), (200, "<html>"), (503, "")],
)
def test_transcriber_refuses_response_without_text(httpserver, status, body):
    httpserver.expect_request(TRANSCRIPTION_PATH).respond_with_data(body, status)

    with pytest.raises(InferenceError):
        transcribe_audio()


def test_summarizer_returns_four_fields(get_chat_request):
    assert summarize_transcript() == Summary(**SUMMARY_FIELDS)


def test_transcript_is_sent_apart_from_instructions(get_chat_request):
    summarize_transcript()

    assert get_chat_request()["messages"][1] == {"role": "user", "content": "Dormi mal."}


@pytest.mark.parametrize(
    ("language", "expected_name"), [("pt-BR", "Brazilian Portuguese"), ("en", "English")]
)
def test_instructions_name_session_language(get_chat_request, language, expected_name):
    summarize_transcript(language)

    assert f"Write in {expected_name}," in get_chat_request()["messages"][0]["content"]


def test_response_format_requires_four_fields(get_chat_request):
    summarize_transcript()

    assert get_chat_request()["response_format"]["json_schema"]["schema"]["required"] == list(SUMMARY_FIELDS)


def test_merge_sends_each_summary(get_chat_request):
    OpenAiCompatibleSummarizer().merge_summaries([Summary(**SUMMARY_FIELDS)] * 2, language="en")

    assert json.loads(get_chat_request()["messages"][1]["content"]) == [SUMMARY_FIELDS] * 2


@pytest.mark.parametrize(
    "body",
    [
        build_completion(finish_reason="length"),
        build_completion("Here is the summary."),
        build_completion(None),
        build_completion('{"complaint": "Anxiety."}'),
        build_completion(json.dumps({**SUMMARY_FIELDS, "plan": ["Exposure."]})),
        {"choices": []},
    ],
)
def test_summarizer_refuses_incomplete_summary(httpserver, body):
    httpserver.expect_request(CHAT_PATH).respond_with_json(body)

    with pytest.raises(InferenceError):
        summarize_transcript()


def test_error_message_omits_response_body(httpserver):
    httpserver.expect_request(CHAT_PATH).respond_with_json({"error": {"message": "Dormi mal."}}, 400)

    with pytest.raises(InferenceError, match=r"^POST /v1/chat/completions answered status=400$"):
        summarize_transcript()
