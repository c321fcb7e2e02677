import re
from collections.abc import Callable

from enquadre.recordings.audio.decoding import decode_audio
from enquadre.recordings.audio.segmentation import split_into_segments
from enquadre.recordings.audio.storage import read_audio
from enquadre.recordings.inference import get_transcriber
from enquadre.recordings.models import MAX_DURATION_SECONDS, Recording

SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+|\n")
# Such as [BLANK_AUDIO].
SOUND_LABEL = re.compile(r"\[[^\[\]]*\]")
# Video captions that Whisper is reported to output for audio without speech.
HALLUCINATED_SENTENCES = {
    "inscreva-se no canal",
    "legenda adriana zanotto",
    "legendas pela comunidade amara.org",
    "obrigado por assistir",
    "subtitles by the amara.org community",
    "thank you for watching",
    "thanks for watching",
}


def build_transcript(recording: Recording, *, before_request: Callable[[], None]) -> str:
    """Return one paragraph for each audio segment. The result is empty if there is no speech."""
    transcriber = get_transcriber()
    max_seconds = recording.cut_seconds or MAX_DURATION_SECONDS
    paragraphs = []
    for wav in split_into_segments(decode_audio(read_audio(recording), max_seconds=max_seconds)):
        before_request()
        text = transcriber.transcribe_audio(wav, language=recording.language)
        paragraphs.append(remove_hallucinations(text))
    return "\n\n".join(filter(None, paragraphs))


def remove_hallucinations(text: str) -> str:
    sentences = [sentence.strip() for sentence in SENTENCE_BOUNDARY.split(text)]
    return " ".join(sentence for sentence in sentences if _is_spoken(sentence))


def _is_spoken(sentence: str) -> bool:
    words = SOUND_LABEL.sub("", sentence).strip(".!? ").lower()
    return bool(words) and words not in HALLUCINATED_SENTENCES
