from apps.core.errors import ApiError, ErrorCode


class ContentUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.CONTENT_UNAVAILABLE
    default_message = "No content release is active yet."


class TemplateNotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.TEMPLATE_NOT_FOUND
    default_message = "No verified PDF is published for this form template."
