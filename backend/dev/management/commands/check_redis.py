from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError
from redis import Redis, RedisError


class Command(BaseCommand):
    help = "Fail with a one-line message if Redis is unavailable."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            Redis.from_url(settings.REDIS_URL, socket_connect_timeout=2, retry=None).ping()
        except RedisError as error:
            raise CommandError(f"Redis is unavailable (REDIS_URL): {error}") from error
