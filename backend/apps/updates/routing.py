from typing import Any

from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from apps.updates.consumers import UpdatesConsumer

# Django's stubs describe path() for HTTP views only.
routes: list[Any] = [
    path("updates", UpdatesConsumer.as_asgi()),  # type: ignore[arg-type]
    # URLRouter raises ValueError for a path that no route matches.
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
websocket_application = URLRouter(routes)
