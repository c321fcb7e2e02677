"""A Transcriber and a Summarizer that ignore their input, and label their output as a sample."""

from collections.abc import Sequence

from enquadre.recordings.inference import Summary

SAMPLE_TRANSCRIPTS = {
    "pt-BR": [
        "[Exemplo] Este texto é um exemplo e não veio do áudio gravado.",
        "Como foi a sua semana? Foi puxada. Tive duas crises, as duas na véspera de apresentações. "
        "Fico ansiosa antes das reuniões e depois não consigo dormir.",
        "O que passou pela sua cabeça na hora? Que eu ia travar. Percebi isso sozinha, sabe? "
        "Aí fiz a respiração diafragmática e aliviou um pouco.",
        "Vamos manter o registro de pensamentos e, na próxima sessão, começamos a exposição gradual. "
        "Combinado.",
    ],
    "en": [
        "[Sample] This text is a sample and did not come from the recorded audio.",
        "How was your week? It was hard. I had two attacks, both on the eve of presentations. "
        "I get anxious before meetings and then I cannot sleep.",
        "What went through your mind? That I would freeze. I noticed that on my own. "
        "Then I did the diaphragmatic breathing and it eased a little.",
        "Let us keep the thought record, and start gradual exposure next session. Agreed.",
    ],
}
SAMPLE_SUMMARIES = {
    "pt-BR": Summary(
        complaint="[Exemplo] Ansiedade antes de reuniões de trabalho e dificuldade para dormir.",
        content="[Exemplo] Relata duas crises na semana, ambas na véspera de apresentações. "
        "Usou a respiração diafragmática e percebeu alívio.",
        observations="[Exemplo] Identificou sozinha o pensamento “vou travar”.",
        plan="[Exemplo] Manter o registro de pensamentos. Iniciar a exposição gradual na próxima sessão.",
    ),
    "en": Summary(
        complaint="[Sample] Anxiety before work meetings and trouble sleeping.",
        content="[Sample] Reports two attacks this week, both on the eve of presentations. "
        "Used diaphragmatic breathing and felt relief.",
        observations="[Sample] Identified the thought “I will freeze” on her own.",
        plan="[Sample] Keep the thought record. Start gradual exposure next session.",
    ),
}


class SampleTranscriber:
    def is_available(self) -> bool:
        return True

    def transcribe_audio(self, wav: bytes, *, language: str) -> str:
        return " ".join(SAMPLE_TRANSCRIPTS[language])


class SampleSummarizer:
    def summarize_transcript(self, transcript: str, *, language: str) -> Summary:
        return SAMPLE_SUMMARIES[language]

    def merge_summaries(self, summaries: Sequence[Summary], *, language: str) -> Summary:
        return SAMPLE_SUMMARIES[language]
