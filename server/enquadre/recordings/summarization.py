from collections.abc import Callable
from dataclasses import asdict

from django.conf import settings
from django.utils import translation
from django.utils.translation import gettext

from enquadre.recordings.inference import Summary, get_summarizer
from enquadre.recordings.transcription import SENTENCE_BOUNDARY

# A low estimate, so that a part never exceeds its half of the context.
CHARACTERS_PER_TOKEN = 3
MAX_SENTENCE_LENGTH = 500


def build_summary(transcript: str, *, language: str, before_request: Callable[[], None]) -> dict[str, str]:
    """Return the four note fields. A transcript that exceeds the context is summarized in halves."""
    summarizer = get_summarizer()
    max_part_length = settings.SUMMARY_CONTEXT_TOKENS // 2 * CHARACTERS_PER_TOKEN

    def summarize_text(text: str) -> Summary:
        if len(text) <= max_part_length:
            before_request()
            return summarizer.summarize_transcript(text, language=language)
        summaries = [summarize_text(half) for half in _split_in_half(text)]
        before_request()
        return summarizer.merge_summaries(summaries, language=language)

    summary = summarize_text(transcript)
    with translation.override(language):
        uncovered_text = gettext("Not covered in this session.")
    return {name: text or uncovered_text for name, text in asdict(summary).items()}


def _split_in_half(text: str) -> tuple[str, str]:
    """Split at the end of the middle sentence."""
    middle_index = len(text) // 2
    boundary = SENTENCE_BOUNDARY.search(text, middle_index, middle_index + MAX_SENTENCE_LENGTH)
    split_index = boundary.end() if boundary else middle_index
    return text[:split_index], text[split_index:]
