from typing import Any

from django.core.management.base import BaseCommand

from apps.content.services.releases import activate_pending_releases


class Command(BaseCommand):
    help = "Activate the pending releases without the Celery worker."

    def handle(self, *args: Any, **options: Any) -> None:
        versions = activate_pending_releases()
        self.stdout.write(f"Activated {', '.join(versions)}." if versions else "None is pending.")
