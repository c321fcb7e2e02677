from unittest.mock import Mock

from django.db import OperationalError

from enquadre.core import probes


def test_liveness_answers_plain_http_on_any_host(client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert client.get("/health", headers={"Host": "127.0.0.1"}).status_code == 200


def test_readiness_reports_both_services(client, db):
    assert client.get("/ready").json() == {"database": True, "redis": True}


def test_readiness_fails_without_the_database(client, monkeypatch):
    monkeypatch.setattr(probes, "connection", Mock(cursor=Mock(side_effect=OperationalError)))

    assert client.get("/ready").status_code == 503
