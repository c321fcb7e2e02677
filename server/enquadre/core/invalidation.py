"""Tells an account's open apps which resources to refetch. Messages carry names only, never data."""

import asyncio
import atexit
import logging
import threading
from concurrent.futures import Future, wait
from functools import cache
from uuid import UUID

from channels.layers import channel_layers
from django.db import transaction

from enquadre.core.account_scope import get_active_account_id

EXIT_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)

_pending_publications: set[Future[None]] = set()


def broadcast_invalidation(*resources: str) -> None:
    """Invalidate `resources` after commit. A resource is the first segment of an API path."""
    account_id = get_active_account_id()
    transaction.on_commit(lambda: publish_invalidation(account_id, resources), robust=True)


def get_group_name(account_id: UUID) -> str:
    return f"account.{account_id}"


def publish_invalidation(account_id: UUID, resources: tuple[str, ...]) -> None:
    publication = asyncio.run_coroutine_threadsafe(_send_to_group(account_id, resources), _get_event_loop())
    _pending_publications.add(publication)
    publication.add_done_callback(_pending_publications.discard)


def wait_for_publications() -> None:
    """A command calls this before it returns: during interpreter shutdown, Redis cannot be connected to."""
    wait(set(_pending_publications), timeout=EXIT_TIMEOUT_SECONDS)


async def _send_to_group(account_id: UUID, resources: tuple[str, ...]) -> None:
    event = {"type": "send.invalidation", "resources": resources}
    try:
        await channel_layers["default"].group_send(get_group_name(account_id), event)
    except Exception as error:
        logger.warning("Invalidation of resources=%s was not published: %r", resources, error)


@cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    """Start one loop per process: it keeps its Redis connection, and requests never wait for it."""
    event_loop = asyncio.new_event_loop()
    threading.Thread(target=event_loop.run_forever, name="invalidation", daemon=True).start()
    atexit.register(wait_for_publications)
    return event_loop
