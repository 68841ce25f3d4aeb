from typing import Any

from rest_framework import serializers


class CredentialsSerializer(serializers.Serializer[Any]):
    installationId = serializers.UUIDField()
    token = serializers.CharField(required=False, allow_null=True)
