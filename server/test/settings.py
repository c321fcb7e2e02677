from dev.environment import set_default_variables

set_default_variables(database_suffix="_pytest")

from config.settings import *

ALLOWED_HOSTS = ["testserver", "localhost"]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
SECURE_SSL_REDIRECT = False
STATIC_ROOT = None

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

# Credentials in the environment must not let a test reach Google.
GOOGLE_CLIENT_ID = ""

WHATSAPP_APP_SECRET = "test-secret"
MESSAGE_CHANNEL = "test.message_channel.FakeMessageChannel"

# A worker process gets the local stub's address from the environment; no test may reach any other.
NFSE_API_URL = NFSE_API_URL if NFSE_API_URL.startswith("https://127.0.0.1:") else ""
