import asyncio
import json
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from enquadre.accounts.authentication import DeviceTokenAuthentication
from enquadre.core.invalidation import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


@database_sync_to_async
def find_account_id(token: str) -> UUID | None:
    try:
        account, _ = DeviceTokenAuthentication().authenticate_credentials(token)
    except AuthenticationFailed:
        return None
    return account.id


class InvalidationConsumer(AsyncWebsocketConsumer):
    """The client's first message is its token, which keeps the token out of URLs and access logs."""

    token: str | None = None

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token is not None:
            return
        self.token = text_data or ""
        account_id = await find_account_id(self.token)
        if account_id is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.timeout_task.cancel()
        # The base class leaves `groups` on disconnect.
        self.groups = [get_group_name(account_id)]
        await self.channel_layer.group_add(self.groups[0], self.channel_name)
        await self.send(json.dumps({"type": "ready"}))

    async def send_invalidation(self, event: dict[str, Any]) -> None:
        await self.send(json.dumps({"type": "invalidate", "resources": event["resources"]}))
        # Whatever revokes a token also invalidates "account".
        if "account" in event["resources"] and await find_account_id(self.token or "") is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
