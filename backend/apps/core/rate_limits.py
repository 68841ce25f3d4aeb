"""Fixed-window rate limits in PostgreSQL, exact across processes and independent of Redis."""

import ipaddress
import math
from datetime import UTC, datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.http import HttpRequest
from django.utils import timezone

from apps.core.digests import compute_keyed_digest
from apps.core.errors import RateLimitedError
from apps.core.models import RateLimitCounter

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
IPV6_PREFIX_LENGTH = 64


@transaction.atomic
def enforce_rate_limits(**keys_by_limit_name: str) -> None:
    """Count one request against each named limit of settings.RATE_LIMITS.

    Raises RateLimitedError, and counts nothing, if one of them is exhausted. Call it outside any
    transaction that a later error could roll back.
    """
    now = timezone.now()
    # A fixed order prevents deadlocks. The longest window is first, for an accurate Retry-After.
    windows = sorted(
        (
            (duration, name, max_count)
            for name in keys_by_limit_name
            for duration, max_count in settings.RATE_LIMITS[name].items()
        ),
        reverse=True,
    )
    for duration, name, max_count in windows:
        expires_at = now + duration - (now - EPOCH) % duration
        key = f"{name}:{duration}:{expires_at.timestamp()}:{keys_by_limit_name[name]}"
        if not _increment_counter(key=key, max_count=max_count, expires_at=expires_at):
            retry_after_seconds = math.ceil((expires_at - now) / timedelta(seconds=1))
            raise RateLimitedError(retry_after_seconds=retry_after_seconds)


def get_client_address(request: HttpRequest) -> str:
    """Return the rate-limit key of the client's IP address: itself, or its /64 for IPv6."""
    remote_address: str = request.META.get("REMOTE_ADDR", "")
    if ":" not in remote_address:
        return remote_address
    address = ipaddress.IPv6Address(remote_address)
    network = ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def _increment_counter(*, key: str, max_count: int, expires_at: datetime) -> bool:
    key_digest = compute_keyed_digest(purpose="rate_limit", value=key)
    available = RateLimitCounter.objects.filter(key_digest=key_digest, request_count__lt=max_count)
    if available.update(request_count=F("request_count") + 1):
        return True

    counter = RateLimitCounter(key_digest=key_digest, expires_at=expires_at)
    RateLimitCounter.objects.bulk_create([counter], ignore_conflicts=True)
    return available.update(request_count=F("request_count") + 1) == 1
