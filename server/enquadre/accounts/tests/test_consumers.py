import pytest
from asgiref.sync import async_to_sync
from channels.testing import WebsocketCommunicator

from config.asgi import application
from enquadre.accounts.models import DeviceToken
from enquadre.accounts.services import issue_device_token
from enquadre.core.invalidation import publish_invalidation

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}


@async_to_sync
async def receive_frames(token, *, frame_count, after_first_frame=None):
    communicator = WebsocketCommunicator(application, "/live")
    await communicator.connect(TIMEOUT_SECONDS)
    await communicator.send_to(token)
    frames = [await communicator.receive_output(TIMEOUT_SECONDS)]
    if after_first_frame:
        await after_first_frame()
    while len(frames) < frame_count:
        frames.append(await communicator.receive_output(TIMEOUT_SECONDS))
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)
    return frames


def test_socket_receives_only_invalidations_of_its_account(account, other_account):
    async def publish_to_both_accounts():
        publish_invalidation(other_account.id, ("patients",))
        publish_invalidation(account.id, ("sessions",))

    frames = receive_frames(
        issue_device_token(account), frame_count=2, after_first_frame=publish_to_both_accounts
    )

    assert frames[1]["text"] == '{"type": "invalidate", "resources": ["sessions"]}'


def test_socket_closes_on_unknown_token():
    assert receive_frames("unknown", frame_count=1) == [UNAUTHORIZED_CLOSE]


def test_socket_closes_when_its_token_is_revoked(account):
    async def revoke_token():
        await DeviceToken.objects.all().adelete()
        publish_invalidation(account.id, ("account",))

    frames = receive_frames(issue_device_token(account), frame_count=3, after_first_frame=revoke_token)

    assert frames[2] == UNAUTHORIZED_CLOSE
