import pytest

from tests.accounts.factories import EditorFactory
from tests.clients import create_admin_client
from tests.content.factories import create_active_release
from tests.content.helpers import get_item
from tests.content.samples import copy_sample_sections


@pytest.fixture
def reviewer(db):
    return EditorFactory()


@pytest.fixture
def reviewer_client(reviewer):
    return create_admin_client(reviewer)


@pytest.fixture
def first_release(db):
    return create_active_release(**copy_sample_sections())


@pytest.fixture
def parameter(first_release):
    return get_item("parameters", "base_amount")


@pytest.fixture
def benefit(first_release):
    return get_item("benefits", "basic_aid")


@pytest.fixture
def sheet(first_release):
    return get_item("sheets", "basic_aid")


@pytest.fixture
def without_validator(monkeypatch):
    """For tests of the workflow alone: each run of the validator starts a Node process."""
    monkeypatch.setattr("apps.content.content_tool.validate_release", lambda snapshot, date: [])
