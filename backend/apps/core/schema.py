from collections import defaultdict

from drf_spectacular.utils import OpenApiResponse

from apps.core.errors import ApiError, InvalidRequestError, ServiceUnavailableError
from apps.core.serializers import ErrorResponseSerializer

COMMON_ERRORS: list[type[ApiError]] = [InvalidRequestError, ServiceUnavailableError]


def describe_errors(*error_classes: type[ApiError]) -> dict[tuple[int, str], OpenApiResponse]:
    """Build the OpenAPI responses for `error_classes` and for the errors of any route."""
    codes_by_status: dict[int, list[str]] = defaultdict(list)
    for error_class in (*COMMON_ERRORS, *error_classes):
        codes_by_status[error_class.status_code].append(f"`{error_class.code}`")

    return {
        (status_code, "application/json"): OpenApiResponse(
            ErrorResponseSerializer, description=", ".join(codes)
        )
        for status_code, codes in sorted(codes_by_status.items())
    }
