import json

import pytest
import redis
from django.contrib.auth.hashers import Argon2PasswordHasher, make_password
from websockets.sync.client import connect

from dev.local_deployment import HOST, wait_until
from enquadre.accounts.services import issue_device_token
from test.factories.accounts import PASSWORD
from test.production.actions import book_session


@pytest.fixture
def live_socket(deployment, account):
    deployment.start_processes("live")
    with connect(f"ws://{HOST}:{deployment.ports['live']}/live", proxy=None) as socket:
        socket.send(issue_device_token(account))
        assert json.loads(socket.recv(timeout=30)) == {"type": "ready"}
        yield socket


def test_sign_in_works_without_redis(deployment, web_client, account):
    account.password = make_password(PASSWORD, hasher=Argon2PasswordHasher())
    account.save()
    deployment.kill_processes("redis")

    response = web_client.post("/auth/sign-in", json={"email": account.owner_email, "password": PASSWORD})

    assert response.status_code == 200


def test_write_is_readable_without_redis(deployment, web_client):
    deployment.kill_processes("redis")

    session = book_session(web_client)

    assert web_client.get(f"/sessions/{session['id']}").json() == session


def test_server_stays_ready_without_redis(deployment, web_client):
    deployment.kill_processes("redis")

    response = web_client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": False})


def test_write_reaches_the_socket_of_another_process(web_client, live_socket):
    book_session(web_client)

    assert "sessions" in json.loads(live_socket.recv(timeout=30))["resources"]


def test_socket_delivers_again_after_a_redis_restart(deployment, web_client, live_socket):
    book_session(web_client)
    live_socket.recv(timeout=30)
    deployment.kill_processes("redis")
    deployment.start_processes("redis")
    wait_until(lambda: len(redis.Redis.from_url(deployment.redis_url).pubsub_channels()) >= 2)

    book_session(web_client)

    assert "sessions" in json.loads(live_socket.recv(timeout=30))["resources"]


def test_dev_pages_are_not_served(web_client):
    paths = ["/dev", "/dev/accounts", "/dev/mail", "/dev/scans", "/dev/whatsapp", "/static/dev/dev.css"]

    assert {web_client.get(path).status_code for path in paths} == {404}
