from apps.core.errors import ApiError, ErrorCode


class QuotaExceededError(ApiError):
    status_code = 402
    code = ErrorCode.QUOTA_EXCEEDED
    default_message = "The free topics of this month are used."


class InvalidReceiptError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_RECEIPT
    default_message = "The store does not recognize this receipt."


class ReceiptAlreadyUsedError(ApiError):
    status_code = 409
    code = ErrorCode.RECEIPT_ALREADY_USED
    default_message = "This receipt belongs to another account."


class BillingUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.BILLING_UNAVAILABLE
    default_message = "This server cannot verify receipts."
