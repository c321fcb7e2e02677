"""The two models that a recording passes through. `language` is an `Account.Language` value."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True)
class Summary:
    """An empty field was not covered in the summarized text."""

    complaint: str
    content: str
    observations: str
    plan: str


class InferenceError(Exception):
    """The message is logged, so it holds no clinical text."""


class Transcriber(Protocol):
    def is_available(self) -> bool: ...

    def transcribe_audio(self, wav: bytes, *, language: str) -> str:
        """Return the spoken text, or raise `InferenceError`."""


class Summarizer(Protocol):
    def summarize_transcript(self, transcript: str, *, language: str) -> Summary:
        """Summarize a text that fits the model's context, or raise `InferenceError`."""

    def merge_summaries(self, summaries: Sequence[Summary], *, language: str) -> Summary:
        """Combine the summaries of consecutive parts of a transcript, or raise `InferenceError`."""


def get_transcriber() -> Transcriber:
    transcriber: Transcriber = import_string(settings.TRANSCRIBER)()
    return transcriber


def get_summarizer() -> Summarizer:
    summarizer: Summarizer = import_string(settings.SUMMARIZER)()
    return summarizer
