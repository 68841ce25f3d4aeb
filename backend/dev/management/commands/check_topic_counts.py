from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db.models import Count, F
from django.db.models.functions import Coalesce

from apps.accounts.models import Installation


class Command(BaseCommand):
    help = "After a load test, check that each counter equals the number of stored topics."

    def handle(self, *args: Any, **options: Any) -> None:
        installations = Installation.objects.annotate(
            topic_count=Count("topics"), topics_used=Coalesce("entitlement__topics_used", 0)
        )
        if mismatch_count := installations.exclude(topic_count=F("topics_used")).count():
            raise CommandError(f"{mismatch_count} counters differ from their number of topics")
        self.stdout.write("Each counter equals its number of topics.")
