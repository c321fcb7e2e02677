from config.settings.base import env

TRANSCRIBER = "enquadre.recordings.openai_compatible.OpenAiCompatibleTranscriber"
SUMMARIZER = "enquadre.recordings.openai_compatible.OpenAiCompatibleSummarizer"

# Base URLs of the operator's own servers, including /v1.
TRANSCRIPTION_API_URL = env.str("TRANSCRIPTION_API_URL", default="").rstrip("/")
TRANSCRIPTION_API_KEY = env.str("TRANSCRIPTION_API_KEY", default="")
TRANSCRIPTION_MODEL = env.str("TRANSCRIPTION_MODEL", default="default")

SUMMARY_API_URL = env.str("SUMMARY_API_URL", default="").rstrip("/")
SUMMARY_API_KEY = env.str("SUMMARY_API_KEY", default="")
SUMMARY_MODEL = env.str("SUMMARY_MODEL", default="default")
# The default is Ollama's smallest window. Ollama drops the start of a longer prompt without an error.
SUMMARY_CONTEXT_TOKENS = env.int("SUMMARY_CONTEXT_TOKENS", default=4096)

INFERENCE_TIMEOUT_SECONDS = 15 * 60.0
