from typing import Any

from rest_framework import serializers

from apps.accounts.codes import CODE_LENGTH
from apps.accounts.models import MAX_EMAIL_LENGTH, normalize_email


class CodeSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)

    def validate_email(self, email: str) -> str:
        return normalize_email(email)


class SignInSerializer(CodeSerializer):
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
