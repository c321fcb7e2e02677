"""Hands in a stand-in for each server whose address is not set."""

from config.settings import transcription

if not transcription.TRANSCRIPTION_API_URL:
    TRANSCRIBER = "dev.transcription.stand_ins.SampleTranscriber"
if not transcription.SUMMARY_API_URL:
    SUMMARIZER = "dev.transcription.stand_ins.SampleSummarizer"
