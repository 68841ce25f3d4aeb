"""Serve HTTP with Django's WSGI handler, and only the WebSocket with Channels.

Every view is synchronous, and a fixed thread pool keeps one database connection per thread.
"""

from typing import cast

from a2wsgi import WSGIMiddleware
from a2wsgi.wsgi_typing import WSGIApp
from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, Scope
from channels.routing import ProtocolTypeRouter

# Importing config.wsgi sets Django up, which the consumer's models require.
from config.wsgi import application as wsgi_application

# isort: split
from apps.assistant.retrieval.cache import preload_sheet_index
from apps.updates.routing import websocket_application

HTTP_THREAD_COUNT = 8


async def handle_lifespan(
    scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
) -> None:
    await receive()
    preload_sheet_index()
    await send({"type": "lifespan.startup.complete"})
    await receive()
    await send({"type": "lifespan.shutdown.complete"})


application = ProtocolTypeRouter(
    {
        "http": WSGIMiddleware(cast(WSGIApp, wsgi_application), workers=HTTP_THREAD_COUNT),
        "lifespan": handle_lifespan,
        "websocket": websocket_application,
    }
)
