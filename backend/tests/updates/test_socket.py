from contextlib import asynccontextmanager
from unittest.mock import AsyncMock, Mock
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from channels.layers import InMemoryChannelLayer
from channels.testing import WebsocketCommunicator
from django.db import OperationalError, connections, transaction
from redis import RedisError

from apps.accounts.tokens import create_session_token
from apps.updates import consumers
from apps.updates.notifications import notify_content_published
from config.asgi import application
from tests.accounts.factories import UserFactory
from tests.accounts.sign_in_steps import sign_in
from tests.clients import create_api_client

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
RECEIPT = {"receipt": "fake|pass7|a|2099-01-01T00:00:00Z"}


@pytest.fixture(autouse=True)
async def _close_database_thread_connection():
    yield
    await database_sync_to_async(connections.close_all)()


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def token(user):
    return create_session_token(user=user)


@asynccontextmanager
async def open_socket():
    socket = WebsocketCommunicator(application, "/updates")
    await socket.connect(TIMEOUT_SECONDS)
    yield socket
    await socket.disconnect()


@asynccontextmanager
async def subscribe(*, installation_id=None, token=None):
    async with open_socket() as socket:
        await socket.send_json_to(
            {"installationId": str(installation_id or uuid4()), "token": token}
        )
        assert await receive_type(socket) == "ready"
        yield socket


async def receive_type(socket):
    return (await socket.receive_json_from(TIMEOUT_SECONDS))["type"]


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


@database_sync_to_async
def send_request(method, path, body=None, *, token=None, installation_id=None):
    client = create_api_client(installation_id=installation_id)
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return getattr(client, method)(path, body, headers=headers)


async def test_publication_reaches_a_signed_out_app():
    async with subscribe() as socket:
        await database_sync_to_async(notify_content_published)()

        assert await receive_type(socket) == "content.published"


async def test_rolled_back_publication_sends_nothing():
    @database_sync_to_async
    @transaction.atomic
    def publish_and_roll_back():
        notify_content_published()
        transaction.set_rollback(True)

    async with subscribe() as socket:
        await publish_and_roll_back()

        assert await socket.receive_nothing()


async def test_purchase_reaches_the_phones_of_its_user_only(token):
    async with subscribe(token=token) as own_socket, subscribe() as other_socket:
        await send_request("post", "/entitlement/verify", RECEIPT, token=token)

        assert await receive_type(own_socket) == "entitlement.changed"
        assert await other_socket.receive_nothing()


async def test_restore_reaches_the_previous_installation(installation_id):
    await send_request("post", "/entitlement/verify", RECEIPT, installation_id=installation_id)

    async with subscribe(installation_id=installation_id) as socket:
        await send_request("post", "/entitlement/verify", RECEIPT)

        assert await receive_type(socket) == "entitlement.changed"


@pytest.mark.parametrize(("method", "path"), [("post", "/auth/logout"), ("delete", "/account")])
async def test_end_of_session_closes_the_socket(token, method, path):
    async with subscribe(token=token) as socket:
        await send_request(method, path, token=token)

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    "message",
    [
        pytest.param("not JSON", id="malformed"),
        pytest.param("[]", id="array"),
        pytest.param("null", id="null"),
        pytest.param('{"installationId": "1"}', id="invalid installation ID"),
        pytest.param(f'{{"installationId": "{uuid4()}", "token": "unknown"}}', id="unknown token"),
        pytest.param(f'{{"installationId": "{uuid4()}"}}'.ljust(1025), id="over 1 KiB"),
    ],
)
async def test_invalid_credentials_close_the_socket(message):
    async with open_socket() as socket:
        await socket.send_to(message)

        assert await receive_close_code(socket) == 4401


async def test_socket_without_credentials_is_closed(monkeypatch):
    monkeypatch.setattr(consumers, "CREDENTIALS_TIMEOUT_SECONDS", 0.01)

    async with open_socket() as socket:
        assert await receive_close_code(socket) == 4401


async def test_socket_is_closed_at_its_maximum_lifetime(monkeypatch):
    monkeypatch.setattr(consumers, "MAX_LIFETIME_SECONDS", 0.01)

    async with subscribe() as socket:
        assert await receive_close_code(socket) == 1000


async def test_socket_asks_to_try_again_when_redis_is_down(monkeypatch):
    monkeypatch.setattr(InMemoryChannelLayer, "group_add", AsyncMock(side_effect=RedisError))

    async with open_socket() as socket:
        await socket.send_json_to({"installationId": str(uuid4())})

        assert await receive_close_code(socket) == 1013


async def test_socket_asks_to_try_again_when_the_database_is_down(monkeypatch):
    monkeypatch.setattr(consumers, "authenticate_token", Mock(side_effect=OperationalError))

    async with open_socket() as socket:
        await socket.send_json_to({"installationId": str(uuid4()), "token": "any"})

        assert await receive_close_code(socket) == 1013


async def test_socket_on_an_unknown_path_is_refused():
    socket = WebsocketCommunicator(application, "/unknown")

    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)
    await socket.disconnect()

    assert not is_connected


def test_sign_in_succeeds_when_the_channel_layer_is_down(api_client, monkeypatch, caplog):
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", AsyncMock(side_effect=RedisError))

    sign_in(api_client)

    assert api_client.get("/entitlement").status_code == 200
    assert "not sent: RedisError" in caplog.text
