from typing import Any

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "enquadre.core.log_formatter.RedactingFormatter",
            "format": "{asctime} {levelname} {name} {message}",
            "style": "{",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        # gunicorn's own handler would log the path of a failed download, which holds a token.
        "gunicorn.error": {"handlers": ["console"], "propagate": False},
    },
}

CELERY_WORKER_HIJACK_ROOT_LOGGER = False
