"""Defaults for the variables that production requires."""

import os
from urllib.parse import urlsplit

DEFAULT_VARIABLES = {
    "DATABASE_URL": "postgres://localhost/enquadre_dev",
    "REDIS_URL": "redis://localhost:6379",
    "SECRET_KEY": "development-only",
    "ENCRYPTION_KEYS": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
    "PUBLIC_URL": "http://localhost:8000",
    "EMAIL_HOST": "localhost",
    "EMAIL_FROM": "Enquadre <enquadre@example.com>",
    # ASGI runs each request in a new thread, which would leak persistent connections.
    "DATABASE_CONN_MAX_AGE": "0",
}


def set_default_variables(*, database_suffix: str = "") -> None:
    """Set the missing variables. `database_suffix` selects a sibling of the DATABASE_URL database."""
    for name, value in DEFAULT_VARIABLES.items():
        os.environ.setdefault(name, value)
    url = urlsplit(os.environ["DATABASE_URL"])
    if not url.path.endswith(database_suffix):
        query = f"?{url.query}" if url.query else ""
        os.environ["DATABASE_URL"] = f"{url.scheme}://{url.netloc}{url.path}{database_suffix}{query}"
