from django.core import mail
from django.http import Http404, HttpRequest, HttpResponse
from django.urls import path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as product_urlpatterns

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]


def get_last_email(request: HttpRequest) -> HttpResponse:
    """Return the body of the last message sent to the address in the `to` parameter."""
    for message in reversed(getattr(mail, "outbox", [])):
        if request.GET.get("to") in message.to:
            return HttpResponse(message.body, content_type="text/plain; charset=utf-8")
    raise Http404


urlpatterns = [path("dev/last-email", get_last_email), *product_urlpatterns]
