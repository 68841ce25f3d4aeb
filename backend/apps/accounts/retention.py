"""Deletion of expired records. Reads check expiry themselves, so a late run is harmless."""

from contextlib import suppress
from datetime import timedelta

from django.contrib.sessions.models import Session
from django.core.files.storage import storages
from django.utils import timezone

from apps.accounts.models import Installation, SessionToken, SignInCode, User
from apps.accounts.services import delete_account
from apps.assistant.models import Topic
from apps.core.models import RateLimitCounter

PHOTO_RETENTION = timedelta(hours=1)
INSTALLATION_RETENTION = TOPIC_RETENTION = timedelta(days=396)  # 13 months
ACCOUNT_RETENTION = timedelta(days=1096)  # 3 years


def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    SessionToken.objects.filter_expired().delete()
    Session.objects.filter(expire_date__lte=now).delete()
    RateLimitCounter.objects.filter(expires_at__lte=now).delete()


def delete_inactive_data() -> None:
    now = timezone.now()
    Topic.objects.filter(updated_at__lte=now - TOPIC_RETENTION).delete()
    installations = Installation.objects.filter(last_used_at__lte=now - INSTALLATION_RETENTION)
    installations.exclude(purchase__expires_at__gt=now).delete()
    for user in User.objects.filter(last_used_at__lte=now - ACCOUNT_RETENTION, is_staff=False):
        delete_account(user=user)


def delete_orphaned_photos() -> None:
    """Delete the photos of requests that were interrupted before their own clean-up."""
    storage = storages["photos"]
    try:
        _, names = storage.listdir("")
    except FileNotFoundError:
        return  # The directory is created with the first photo.

    for name in names:
        # A request in progress can delete its own photo after the listing.
        with suppress(FileNotFoundError):
            if storage.get_modified_time(name) <= timezone.now() - PHOTO_RETENTION:
                storage.delete(name)
