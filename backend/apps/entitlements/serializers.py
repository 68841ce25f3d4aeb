from datetime import UTC
from typing import Any

from rest_framework import serializers

from apps.entitlements.models import Plan

MAX_RECEIPT_LENGTH = 32_000


class EntitlementSerializer(serializers.Serializer[Any]):
    plan = serializers.ChoiceField(Plan.choices)
    expiresAt = serializers.DateTimeField(
        source="expires_at", allow_null=True, default_timezone=UTC
    )
    topicsUsed = serializers.IntegerField(source="topics_used", min_value=0)
    monthKey = serializers.CharField(source="month_key", help_text="YYYY-MM, in Europe/Paris.")


class ReceiptSerializer(serializers.Serializer[Any]):
    receipt = serializers.CharField(max_length=MAX_RECEIPT_LENGTH)
