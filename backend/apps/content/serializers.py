from typing import Any

from rest_framework import serializers


def build_section_field() -> serializers.DictField:
    return serializers.DictField(
        child=serializers.DictField(), help_text="Items by id; the app's schemas define them."
    )


class ContentReleaseSerializer(serializers.Serializer[Any]):
    """Documents the response, which is served from its stored form."""

    schemaVersion = serializers.IntegerField()
    rulesetVersion = serializers.CharField()
    rulesetDate = serializers.DateField()
    publishedAt = serializers.DateTimeField()
    parameters = build_section_field()
    ruleGroups = build_section_field()
    benefits = build_section_field()
    sheets = build_section_field()
    dailyQuestions = build_section_field()
    forms = build_section_field()
    searchLists = build_section_field()
