from pathlib import Path

import django_stubs_ext
import environ
from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

# Makes Django's generic classes subscriptable at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


def parse_encryption_keys(text: str) -> list[str]:
    keys = [key.strip() for key in text.split(",")]
    for index, key in enumerate(keys):
        try:
            Fernet(key)
        except ValueError as error:
            raise ImproperlyConfigured(f"ENCRYPTION_KEYS[{index}] is invalid: {error}") from None
    return keys


BASE_DIR = Path(__file__).resolve().parents[2]

SECRET_KEY = get_required_variable("SECRET_KEY")
# Fernet keys. The first encrypts; all decrypt.
ENCRYPTION_KEYS = parse_encryption_keys(get_required_variable("ENCRYPTION_KEYS"))

INSTALLED_APPS = [
    # Without autodiscovery, so the admin has only the models that enquadre.accounts.admin registers.
    "django.contrib.admin.apps.SimpleAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.staticfiles",
    "rest_framework",
    "rest_framework.authtoken",
    "drf_spectacular",
    "enquadre.core",
    "enquadre.accounts",
    "enquadre.patients",
    "enquadre.notifications",
    "enquadre.messaging",
    "enquadre.certificates",
    "enquadre.scheduling",
    "enquadre.patient_links",
    "enquadre.patient_import",
    "enquadre.supervision",
    "enquadre.reminders",
    "enquadre.finances",
    "enquadre.records",
    "enquadre.assessments",
    "enquadre.documents",
    "enquadre.recordings",
    "enquadre.invoices",
    "enquadre.agenda",
    "enquadre.calendar_sync",
    "enquadre.history",
    "enquadre.account_data",
]

DATABASES = {
    "default": {
        **env.db_url_config(get_required_variable("DATABASE_URL")),
        "CONN_MAX_AGE": env.int("DATABASE_CONN_MAX_AGE", default=600),
        "CONN_HEALTH_CHECKS": True,
    }
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))

AUTH_USER_MODEL = "accounts.Account"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator", "OPTIONS": {"min_length": 10}},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["owner_email", "name"]},
    },
]
PASSWORD_RESET_TIMEOUT = 24 * 60 * 60

LANGUAGE_CODE = "en"
LANGUAGES = [("pt-br", "Português"), ("en", "English")]
TIME_ZONE = "UTC"

EMAIL_HOST = env.str("EMAIL_HOST", default="")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=True)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=EMAIL_HOST_USER)

NOTIFIER = "enquadre.notifications.stored_notifier.StoredNotifier"
SUBSCRIPTION_STATUS = "enquadre.accounts.subscriptions.StoredSubscriptionStatus"
