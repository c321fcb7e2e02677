from pathlib import Path

import django_stubs_ext
import environ

# Makes Django's generic classes subscriptable at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

SECRET_KEY = env.str("SECRET_KEY")
# Fernet keys. The first encrypts; all decrypt.
ENCRYPTION_KEYS: list[str] = env.list("ENCRYPTION_KEYS")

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
        **env.db_url("DATABASE_URL"),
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

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "{asctime} {levelname} {name} {message}", "style": "{"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
