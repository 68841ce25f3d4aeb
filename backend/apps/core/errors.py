from django.db import models


class ErrorCode(models.TextChoices):
    """Every `code` of the error envelope. The app translates each of them."""

    BILLING_UNAVAILABLE = "billing_unavailable"
    CONTENT_UNAVAILABLE = "content_unavailable"
    EMAIL_UNAVAILABLE = "email_unavailable"
    INVALID_CODE = "invalid_code"
    INVALID_RECEIPT = "invalid_receipt"
    INVALID_REQUEST = "invalid_request"
    INVALID_TOKEN = "invalid_token"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    NEW_TOPIC_REQUIRED = "new_topic_required"
    NOT_FOUND = "not_found"
    OCR_UNAVAILABLE = "ocr_unavailable"
    PHOTO_TOO_LARGE = "photo_too_large"
    PHOTO_UNREADABLE = "photo_unreadable"
    QUOTA_EXCEEDED = "quota_exceeded"
    RATE_LIMITED = "rate_limited"
    RECEIPT_ALREADY_USED = "receipt_already_used"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    STAFF_ACCOUNT = "staff_account"
    TEMPLATE_NOT_FOUND = "template_not_found"
    TOPIC_NOT_FOUND = "topic_not_found"


class ApiError(Exception):
    """An expected failure, which the API returns as `{code, message, fields?}`."""

    status_code: int
    code: ErrorCode
    default_message: str

    def __init__(
        self, message: str | None = None, *, fields: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(message or self.default_message)
        self.fields = fields
        self.headers: dict[str, str] = {}


class InvalidRequestError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_REQUEST
    default_message = "The request is malformed."


class InvalidTokenError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_TOKEN
    default_message = "The Bearer token is missing, unknown or expired."

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND
    default_message = "No resource exists at this path."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = ErrorCode.METHOD_NOT_ALLOWED
    default_message = "This route does not support the request method."


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED
    default_message = "Too many requests. Retry after the delay in the Retry-After header."

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServerError(ApiError):
    status_code = 500
    code = ErrorCode.SERVER_ERROR
    default_message = "The server failed to process the request."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
    default_message = "The database is unavailable."
