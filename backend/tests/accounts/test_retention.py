from datetime import timedelta
from uuid import uuid4

import pytest
from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import storages
from django.utils import timezone

from apps.accounts.models import Installation, SessionToken, SignInCode, User
from apps.accounts.tasks import delete_expired_records
from apps.accounts.tokens import create_session_token
from apps.assistant.models import Topic
from apps.core.models import RateLimitCounter
from config import celery_app
from tests.accounts.factories import EditorFactory, InstallationFactory, UserFactory
from tests.accounts.sign_in_steps import request_code
from tests.entitlements.factories import PurchaseFactory

pytestmark = pytest.mark.usefixtures("db", "clock")


@pytest.mark.parametrize(
    ("model", "retention"),
    [
        (SignInCode, timedelta(minutes=10)),
        (RateLimitCounter, timedelta(hours=12)),
        (SessionToken, timedelta(days=90)),
        (Installation, timedelta(days=396)),
        (User, timedelta(days=1096)),
    ],
)
def test_record_is_deleted_at_the_end_of_its_retention(api_client, clock, model, retention):
    request_code(api_client)
    create_session_token(user=UserFactory())
    InstallationFactory()

    existence = []
    for delay in (retention - timedelta(seconds=1), timedelta(seconds=1)):
        clock.shift(delay)
        delete_expired_records()
        existence.append(model.objects.exists())

    assert existence == [True, False]


def test_inactive_installation_with_an_active_purchase_is_kept(installation, clock):
    PurchaseFactory(installation=installation, expires_at=timezone.now() + timedelta(days=500))
    clock.shift(timedelta(days=400))

    delete_expired_records()

    assert Installation.objects.exists()


def test_old_topic_of_an_active_installation_is_deleted(installation, clock):
    Topic.objects.create(installation=installation, client_id=uuid4())
    clock.shift(timedelta(days=396))
    recent_topic = Topic.objects.create(installation=installation, client_id=uuid4())
    installation.record_use()

    delete_expired_records()

    assert list(Topic.objects.all()) == [recent_topic]


def test_inactive_staff_account_is_kept(clock):
    EditorFactory()
    clock.shift(timedelta(days=2000))

    delete_expired_records()

    assert User.objects.exists()


def test_only_photos_older_than_an_hour_are_deleted(clock):
    storages["photos"].save("old.jpg", ContentFile(b"photo"))
    clock.shift(1)
    storages["photos"].save("recent.jpg", ContentFile(b"photo"))
    clock.shift(3599)

    delete_expired_records()

    assert storages["photos"].listdir("") == ([], ["recent.jpg"])


def test_photo_deleted_after_the_listing_does_not_stop_the_task(clock, monkeypatch):
    storage = storages["photos"]
    storage.save("old.jpg", ContentFile(b"photo"))
    monkeypatch.setattr(storage, "listdir", lambda path: ([], ["deleted.jpg", "old.jpg"]))
    clock.shift(3600)

    delete_expired_records()

    assert not storage.exists("old.jpg")


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names <= set(celery_app.tasks)
