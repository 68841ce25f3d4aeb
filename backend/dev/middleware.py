import re
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

Handler = Callable[[HttpRequest], HttpResponse]

LOCAL_ORIGIN_PATTERN = re.compile(r"http://(localhost|127\.0\.0\.1)(:\d+)?")
CORS_HEADERS = {
    "Access-Control-Allow-Headers": "Authorization, Content-Type, X-Installation-Id",
    "Access-Control-Allow-Methods": "DELETE, GET, POST",
    "Access-Control-Expose-Headers": "Retry-After",
    "Access-Control-Max-Age": "3600",
}


def allow_local_origins(get_response: Handler) -> Handler:
    """Add the CORS headers that the browser preview needs. A phone needs none."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        origin = request.headers.get("Origin", "")
        if not LOCAL_ORIGIN_PATTERN.fullmatch(origin):
            return get_response(request)

        is_preflight = request.method == "OPTIONS"
        response = HttpResponse(status=204) if is_preflight else get_response(request)
        for name, value in {**CORS_HEADERS, "Access-Control-Allow-Origin": origin}.items():
            response[name] = value
        return response

    return handle_request
