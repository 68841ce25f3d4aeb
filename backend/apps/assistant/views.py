from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.callers import CallerView, get_caller
from apps.assistant import errors, services
from apps.assistant.serializers import (
    REPLY_SCHEMA,
    AnswerReplySerializer,
    MessageSerializer,
    TopicSerializer,
    serialize_reply,
)
from apps.content.errors import ContentUnavailableError
from apps.core.errors import InvalidTokenError, RateLimitedError
from apps.core.parsers import BoundedJSONParser
from apps.core.schema import describe_errors
from apps.core.serializers import validate_body
from apps.entitlements.errors import QuotaExceededError

MESSAGE_ERRORS = (
    InvalidTokenError,
    RateLimitedError,
    ContentUnavailableError,
    errors.PhotoTooLargeError,
    errors.PhotoUnreadableError,
    errors.OcrUnavailableError,
)


class TopicsView(CallerView):
    parser_classes = [BoundedJSONParser, MultiPartParser]

    @extend_schema(
        operation_id="createTopic",
        request=TopicSerializer,
        responses={
            200: REPLY_SCHEMA,
            201: AnswerReplySerializer,
            **describe_errors(QuotaExceededError, *MESSAGE_ERRORS),
        },
    )
    def post(self, request: Request) -> Response:
        """Answer a first question. Only a 201 consumes a topic; a retry returns 200."""
        body = validate_body(TopicSerializer, request)
        result = services.create_topic(
            caller=get_caller(request), client_id=body.pop("id"), message=services.Message(**body)
        )
        return _build_response(result)

    @extend_schema(
        operation_id="deleteTopics", responses={204: None, **describe_errors(InvalidTokenError)}
    )
    def delete(self, request: Request) -> Response:
        """Delete the installation's topics. Its monthly count remains."""
        services.delete_topics(caller=get_caller(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class MessagesView(CallerView):
    parser_classes = [BoundedJSONParser, MultiPartParser]

    @extend_schema(
        operation_id="createMessage",
        request=MessageSerializer,
        responses={
            200: REPLY_SCHEMA,
            **describe_errors(
                errors.TopicNotFoundError, errors.NewTopicRequiredError, *MESSAGE_ERRORS
            ),
        },
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Answer a follow-up, free of charge, from the topic's sheet or a sheet linked to it."""
        message = services.Message(**validate_body(MessageSerializer, request))
        result = services.answer_follow_up(
            caller=get_caller(request), client_id=id, message=message
        )
        return _build_response(result)


def _build_response(result: services.MessageResult) -> Response:
    return Response(
        serialize_reply(result.reply, result.letter),
        status=status.HTTP_201_CREATED if result.is_new_topic else status.HTTP_200_OK,
    )
