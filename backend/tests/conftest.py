from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from apps.accounts.callers import compute_installation_digest
from tests.accounts.factories import EditorFactory, InstallationFactory
from tests.clients import create_admin_client, create_api_client


@pytest.fixture(autouse=True)
def _use_empty_storages(settings):
    in_memory = {"BACKEND": "django.core.files.storage.InMemoryStorage"}
    settings.STORAGES = {**settings.STORAGES, "default": in_memory, "photos": in_memory}


@pytest.fixture
def clock():
    """Time frozen at 2027-01-10 12:00 UTC, moved with `shift` or `move_to`."""
    with time_machine.travel(datetime(2027, 1, 10, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def installation_id():
    return uuid4()


@pytest.fixture
def installation(db, installation_id):
    return InstallationFactory(id_digest=compute_installation_digest(installation_id))


@pytest.fixture
def api_client(db, installation_id):
    """A signed-out app, whose row is the `installation` fixture."""
    return create_api_client(installation_id=installation_id)


@pytest.fixture
def editor(db):
    return EditorFactory()


@pytest.fixture
def editor_client(editor):
    return create_admin_client(editor)
