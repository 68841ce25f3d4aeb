"""Convert every failure to the `{code, message, fields?}` envelope."""

import logging
from typing import Any

from django.core.exceptions import SuspiciousOperation
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse, UnreadablePostError
from rest_framework import exceptions

from apps.core.errors import (
    ApiError,
    InvalidRequestError,
    InvalidTokenError,
    MethodNotAllowedError,
    NotFoundError,
    ServerError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JsonResponse:
    body: dict[str, Any] = {"code": error.code, "message": str(error)}
    if error.fields:
        body["fields"] = error.fields
    return JsonResponse(body, status=error.status_code, headers=error.headers)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """DRF's exception handler. Returning None leaves an unexpected exception to Django."""
    error = _convert_exception(exception)
    return build_error_response(error) if error else None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(InvalidRequestError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ServerError())


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            return InvalidRequestError(fields=_list_field_error_codes(exception))
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return InvalidTokenError()
        case exceptions.NotFound() | Http404():
            return NotFoundError()
        case exceptions.MethodNotAllowed():
            return MethodNotAllowedError()
        case exceptions.ParseError() | UnreadablePostError():
            return InvalidRequestError("The request body cannot be parsed.")
        case exceptions.UnsupportedMediaType():
            return InvalidRequestError("This route does not accept the request's Content-Type.")
        case SuspiciousOperation():
            return InvalidRequestError("The request exceeds a size limit.")
        case OperationalError() | InterfaceError():
            logger.error("Database unavailable: %s", type(exception).__name__)
            return ServiceUnavailableError()
    return None


def _list_field_error_codes(exception: exceptions.ValidationError) -> dict[str, list[str]]:
    """Map each invalid field to DRF's error codes, such as `required` or `max_length`."""
    codes = exception.get_codes()
    if not isinstance(codes, dict):
        return {}
    return {
        str(field): [str(code) for code in field_codes]
        if isinstance(field_codes, list)
        else ["invalid"]
        for field, field_codes in codes.items()
    }
