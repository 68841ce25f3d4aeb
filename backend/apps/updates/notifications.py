"""Hints sent to connected apps once the current transaction commits. The apps then refetch."""

import asyncio
import logging
from functools import partial
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

logger = logging.getLogger(__name__)

CONTENT_GROUP = "content"
SEND_TIMEOUT_SECONDS = 3


def get_group_name(owner_id: UUID | str) -> str:
    """Return the group of a user ID, a session token ID or an installation digest."""
    return f"owner.{owner_id}"


def notify_content_published() -> None:
    _send_on_commit(CONTENT_GROUP, {"type": "send_hint", "hint": "content.published"})


def notify_entitlement_changed(
    *, user_id: UUID | None = None, installation_digest: str | None = None
) -> None:
    message = {"type": "send_hint", "hint": "entitlement.changed"}
    for owner_id in (user_id, installation_digest):
        if owner_id is not None:
            _send_on_commit(get_group_name(owner_id), message)


def close_session_sockets(*, session_token_id: UUID) -> None:
    _send_on_commit(get_group_name(session_token_id), {"type": "close_unauthorized"})


def close_user_sockets(*, user_id: UUID) -> None:
    _send_on_commit(get_group_name(user_id), {"type": "close_unauthorized"})


def _send_on_commit(group_name: str, message: dict[str, str]) -> None:
    transaction.on_commit(partial(async_to_sync(_send_to_group), group_name, message))


async def _send_to_group(group_name: str, message: dict[str, str]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layer.group_send(group_name, message)
    except Exception as error:
        # The change is committed, and the apps refetch when they reconnect.
        logger.warning("Notification %s not sent: %s", message, type(error).__name__)
