"""Production settings. They name only real adapters; dev.settings and test.settings hand fakes in."""

from config.settings.api import *
from config.settings.base import *
from config.settings.google_calendar import *
from config.settings.jobs import *
from config.settings.logs import *
from config.settings.nfse import *
from config.settings.transcription import *
from config.settings.web import *
from config.settings.whatsapp import *
