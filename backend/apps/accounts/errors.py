from apps.core.errors import ApiError, ErrorCode


class InvalidCodeError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_CODE
    default_message = "The code is incorrect or expired."


class EmailUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.EMAIL_UNAVAILABLE
    default_message = "The SMTP server did not accept the message."


class StaffAccountError(ApiError):
    status_code = 403
    code = ErrorCode.STAFF_ACCOUNT
    default_message = "Only an administrator can delete a staff account."
