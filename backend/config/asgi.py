"""Serve HTTP with Django's WSGI handler, and only the WebSocket with Channels.

Every view is synchronous, and a fixed thread pool keeps one database connection per thread.
"""

from typing import cast

from a2wsgi import WSGIMiddleware
from a2wsgi.wsgi_typing import WSGIApp
from channels.routing import ProtocolTypeRouter

# Importing config.wsgi sets Django up, which the consumer's models require.
from config.wsgi import application as wsgi_application

# isort: split
from apps.updates.routing import websocket_application

HTTP_THREAD_COUNT = 8

application = ProtocolTypeRouter(
    {
        "http": WSGIMiddleware(cast(WSGIApp, wsgi_application), workers=HTTP_THREAD_COUNT),
        "websocket": websocket_application,
    }
)
