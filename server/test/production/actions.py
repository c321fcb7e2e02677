import uuid
from datetime import timedelta

from django.db import connection
from django.utils import timezone

from test.factories.patients import PatientFactory


def book_session(web_client):
    """Book a session whose reminder is due at once."""
    body = {
        "id": str(uuid.uuid4()),
        "patient": str(PatientFactory().id),
        "start": (timezone.now() + timedelta(hours=5)).isoformat(),
        "duration_minutes": 50,
        "modality": "online",
        "price": "200.00",
    }
    return web_client.post("/sessions", json=body).raise_for_status().json()


def drop_database_connections():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
