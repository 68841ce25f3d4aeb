from channels.routing import URLRouter
from django.urls import path

from apps.updates.consumers import UpdatesConsumer

websocket_application = URLRouter([path("updates", UpdatesConsumer.as_asgi())])
