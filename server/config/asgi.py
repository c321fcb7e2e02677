"""WebSocket entry point. It serves no HTTP: ASGI spools request bodies to unencrypted temporary files."""

import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# ASGI runs queries in short-lived threads, which would leak persistent connections.
os.environ["DATABASE_CONN_MAX_AGE"] = "0"
django.setup()

from enquadre.accounts.consumers import InvalidationConsumer  # noqa: E402

# django-stubs types path() for HTTP views only.
websocket_application = URLRouter([path("live", InvalidationConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
application = ProtocolTypeRouter({"websocket": websocket_application})
