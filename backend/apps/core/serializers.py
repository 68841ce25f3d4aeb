from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from apps.core.errors import ErrorCode


class ErrorResponseSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField(help_text="For developers. The app translates `code`.")

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `fields` cannot be declared as an attribute: Serializer uses that name.
        field_errors = serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()),
            required=False,
            help_text="The error codes of each invalid field, such as `required` or `max_length`.",
        )
        return {**super().get_fields(), "fields": field_errors}


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


def validate_body(
    serializer_class: type[serializers.Serializer[Any]], request: Request
) -> dict[str, Any]:
    """Return the validated request body, or raise ValidationError."""
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
