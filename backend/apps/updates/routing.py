from channels.routing import URLRouter
from django.urls import path

from apps.updates.consumers import UpdatesConsumer

# Django's stubs describe path() for HTTP views only.
updates_route = path("updates", UpdatesConsumer.as_asgi())  # type: ignore[arg-type]
websocket_application = URLRouter([updates_route])  # type: ignore[list-item]
