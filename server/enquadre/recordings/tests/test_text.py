from dataclasses import replace

import pytest

from enquadre.recordings.summarization import build_summary
from enquadre.recordings.transcription import remove_hallucinations

LONG_TRANSCRIPT = " ".join(f"This is sentence number {index}." for index in range(1000))


def summarize_text(transcript, *, language="pt-BR"):
    return build_summary(transcript, language=language, before_request=lambda: None)


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        (" Dormi mal.\n Obrigado por assistir!\n Acordei cedo.\n", "Dormi mal. Acordei cedo."),
        (" [BLANK_AUDIO]\n ...\n", ""),
        ("Obrigado.", "Obrigado."),
        ("Eu disse obrigado por assistir ao jogo.", "Eu disse obrigado por assistir ao jogo."),
        ("[risos] Dormi mal [suspiro]", "[risos] Dormi mal [suspiro]"),
    ],
)
def test_only_whole_hallucinated_sentences_are_removed(text, expected_text):
    assert remove_hallucinations(text) == expected_text


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("pt-BR", "Não abordado nesta sessão."), ("en", "Not covered in this session.")],
)
def test_uncovered_field_says_so_in_session_language(summarizer, language, expected_text):
    summarizer.summary = replace(summarizer.summary, plan="")

    assert summarize_text("Dormi mal.", language=language)["plan"] == expected_text


@pytest.mark.parametrize("transcript", [LONG_TRANSCRIPT, "word " * 6000], ids=["sentences", "no punctuation"])
def test_parts_fit_half_of_context(summarizer, settings, transcript):
    settings.SUMMARY_CONTEXT_TOKENS = 4000

    summarize_text(transcript)

    assert max(map(len, summarizer.transcripts)) <= 6000


def test_parts_cover_transcript_in_order(summarizer):
    summarize_text(LONG_TRANSCRIPT)

    assert "".join(summarizer.transcripts) == LONG_TRANSCRIPT


def test_parts_start_with_a_sentence(summarizer):
    summarize_text(LONG_TRANSCRIPT)

    assert {part[:7] for part in summarizer.transcripts} == {"This is"}


def test_summary_of_every_part_is_merged(summarizer):
    summary = summarize_text(LONG_TRANSCRIPT)

    assert summary["content"] == summarizer.summary.content * len(summarizer.transcripts)
