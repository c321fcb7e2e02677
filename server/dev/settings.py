from dev.environment import set_default_variables

set_default_variables()

from config.settings import *

# isort: split
from dev.google_calendar.settings import *
from dev.nfse.settings import *
from dev.transcription.settings import *
from dev.whatsapp.settings import *

DEBUG = True
ALLOWED_HOSTS = ["*"]
CSRF_COOKIE_SECURE = False
SESSION_COOKIE_SECURE = False
SECURE_HSTS_SECONDS = 0
SECURE_SSL_REDIRECT = False

INSTALLED_APPS = [
    "daphne",
    *INSTALLED_APPS,
    "corsheaders",
    "dev",
    "dev.google_calendar",
    "dev.mail",
    "dev.nfse",
    "dev.whatsapp",
]
ASGI_APPLICATION = "dev.asgi.application"
ROOT_URLCONF = "dev.urls"
STATIC_ROOT = None

# The browser preview is served from another origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["*", "authorization"]
CORS_EXPOSE_HEADERS = ["*"]

# Development data is not confidential, and an exception's message helps with debugging.
LOGGING["formatters"]["default"]["class"] = "logging.Formatter"

EMAIL_BACKEND = "dev.mail.backend.InboxEmailBackend"
