from django.db import models

from apps.accounts.models import Installation
from apps.core.models import BaseModel


class Topic(BaseModel):
    """One conversation. It holds sheet text only: never a question, a photo or OCR text."""

    installation = models.ForeignKey(
        Installation, on_delete=models.CASCADE, related_name="topics", db_index=False
    )
    # The app's ID for the topic, which is also the idempotency key of its creation.
    client_id = models.UUIDField()
    first_sheet_id = models.TextField()
    first_answer = models.TextField()
    current_sheet_id = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["installation", "client_id"], name="topic_client_id_unique_per_installation"
            )
        ]

    def __str__(self) -> str:
        return str(self.client_id)
