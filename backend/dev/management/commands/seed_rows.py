from datetime import timedelta
from typing import Any
from uuid import uuid4

from django.core.management.base import BaseCommand, CommandParser
from django.db import connection
from django.utils import timezone

from apps.accounts.models import Installation, SessionToken, User
from apps.assistant.models import Topic
from apps.entitlements.models import Entitlement, Plan, Purchase
from apps.entitlements.quota import get_current_month_key

INSTALLATIONS_PER_BATCH = 10_000
INSTALLATIONS_PER_USER = 5
TOPICS_PER_INSTALLATION = 2


class Command(BaseCommand):
    help = "Add synthetic rows until the database holds `scale` times 10,000 installations."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("scale", type=int)

    def handle(self, *args: Any, scale: int, **options: Any) -> None:
        for _ in range(scale - Installation.objects.count() // INSTALLATIONS_PER_BATCH):
            create_batch()
        with connection.cursor() as cursor:
            cursor.execute("ANALYZE")
        self.stdout.write(
            f"{Installation.objects.count():,} installations, {User.objects.count():,} users, "
            f"{Topic.objects.count():,} topics"
        )


def create_batch() -> None:
    installations = Installation.objects.bulk_create(
        Installation(id_digest=uuid4().hex) for _ in range(INSTALLATIONS_PER_BATCH)
    )
    month_key = get_current_month_key()
    Entitlement.objects.bulk_create(
        Entitlement(installation=row, month_key=month_key, topics_used=TOPICS_PER_INSTALLATION)
        for row in installations
    )
    Topic.objects.bulk_create(
        Topic(installation=row, client_id=uuid4(), first_answer="x" * 500)
        for row in installations * TOPICS_PER_INSTALLATION
    )

    users = User.objects.bulk_create(
        User(email=f"{uuid4()}@example.org")
        for _ in range(INSTALLATIONS_PER_BATCH // INSTALLATIONS_PER_USER)
    )
    SessionToken.objects.bulk_create(
        SessionToken(user=user, token_digest=uuid4().hex) for user in users
    )
    expires_at = timezone.now() + timedelta(days=7)
    Purchase.objects.bulk_create(
        Purchase(user=user, transaction_id=str(user.id), plan=Plan.PASS7, expires_at=expires_at)
        for user in users
    )
