import asyncio
import logging
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import InterfaceError, OperationalError
from redis import RedisError
from rest_framework.exceptions import ValidationError

from apps.accounts.callers import compute_installation_digest
from apps.accounts.tokens import authenticate_token
from apps.core.errors import InvalidTokenError
from apps.updates.notifications import CONTENT_GROUP, get_group_name
from apps.updates.serializers import CredentialsSerializer

logger = logging.getLogger(__name__)

CREDENTIALS_TIMEOUT_SECONDS = 5
MAX_LIFETIME_SECONDS = 60 * 60
MAX_MESSAGE_BYTES = 1024
NORMAL_CLOSE_CODE = 1000
TRY_AGAIN_CLOSE_CODE = 1013
UNAUTHORIZED_CLOSE_CODE = 4401


class UpdatesConsumer(AsyncJsonWebsocketConsumer):
    """Reads one message, the credentials, answers `ready`, then only sends hints."""

    close_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self._schedule_close(CREDENTIALS_TIMEOUT_SECONDS, UNAUTHORIZED_CLOSE_CODE)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        is_subscribed = bool(self.groups)
        if is_subscribed or text_data is None or len(text_data.encode()) > MAX_MESSAGE_BYTES:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return

        try:
            group_names = await _list_group_names(await self.decode_json(text_data))
        except (ValueError, RecursionError, ValidationError, InvalidTokenError):
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return

        # Channels removes the socket from self.groups when it disconnects.
        self.groups = group_names
        for group_name in group_names:
            await self.channel_layer.group_add(group_name, self.channel_name)
        self._schedule_close(MAX_LIFETIME_SECONDS, NORMAL_CLOSE_CODE)
        await self.send_json({"type": "ready"})

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        # disconnect() is skipped when the channel layer fails, so the timer is cancelled here.
        try:
            await super().__call__(*args, **kwargs)
        except (RedisError, OperationalError, InterfaceError) as error:
            logger.warning(
                "Socket closed, Redis or PostgreSQL unavailable: %s", type(error).__name__
            )
            await self.close(TRY_AGAIN_CLOSE_CODE)
        finally:
            self._cancel_close()

    async def send_hint(self, message: dict[str, str]) -> None:
        await self.send_json({"type": message["hint"]})

    async def close_unauthorized(self, message: dict[str, str]) -> None:
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    def _schedule_close(self, delay_seconds: float, close_code: int) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(close_code)

        self._cancel_close()
        self.close_task = asyncio.create_task(close_after_delay())

    def _cancel_close(self) -> None:
        if self.close_task is not None:
            self.close_task.cancel()


@database_sync_to_async
def _list_group_names(message: Any) -> list[str]:
    serializer = CredentialsSerializer(data=message)
    serializer.is_valid(raise_exception=True)
    credentials = serializer.validated_data

    owner_ids = [compute_installation_digest(credentials["installationId"])]
    if token := credentials.get("token"):
        session_token = authenticate_token(token=token)
        owner_ids += [str(session_token.id), str(session_token.user_id)]
    return [CONTENT_GROUP, *map(get_group_name, owner_ids)]
