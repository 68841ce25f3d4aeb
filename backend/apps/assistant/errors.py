from apps.core.errors import ApiError, ErrorCode, InvalidRequestError


class TopicNotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.TOPIC_NOT_FOUND
    default_message = "This installation has no topic with this ID."


class NewTopicRequiredError(ApiError):
    status_code = 409
    code = ErrorCode.NEW_TOPIC_REQUIRED
    default_message = "Only a sheet unrelated to this topic answers the message."


class UnknownSourceError(InvalidRequestError):
    def __init__(self) -> None:
        super().__init__("sourceId is not a published sheet.", fields={"sourceId": ["not_found"]})


class PhotoNotJpegError(InvalidRequestError):
    def __init__(self) -> None:
        super().__init__("photo is not a JPEG file.", fields={"photo": ["not_jpeg"]})


class PhotoTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PHOTO_TOO_LARGE
    default_message = "photo exceeds a size limit."


class PhotoUnreadableError(ApiError):
    status_code = 422
    code = ErrorCode.PHOTO_UNREADABLE
    default_message = "photo contains no legible text."


class OcrUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.OCR_UNAVAILABLE
    default_message = "This server cannot read photos at the moment."
