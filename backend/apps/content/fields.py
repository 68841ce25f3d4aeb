import json
from typing import Any

from django.db import models

from apps.content.snapshots import JsonObject, encode_json


class OrderedJSONField(models.Field[JsonObject, JsonObject]):
    """A JSON object stored as text, because PostgreSQL's jsonb reorders keys."""

    def get_internal_type(self) -> str:
        return "TextField"

    def from_db_value(self, value: str, expression: object, connection: object) -> JsonObject:
        return self.to_python(value)

    def to_python(self, value: Any) -> JsonObject:
        data: JsonObject = json.loads(value) if isinstance(value, str) else value
        return data

    def get_prep_value(self, value: Any) -> str:
        return value if isinstance(value, str) else encode_json(value).decode()

    def value_to_string(self, obj: models.Model) -> str:
        return self.get_prep_value(self.value_from_object(obj))
