"""Transcriber and Summarizer adapter settings."""
