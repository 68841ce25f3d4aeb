"""Sends generated requests to every route and checks each response against the OpenAPI schema."""

from uuid import uuid4

import pytest
import schemathesis
from drf_spectacular.generators import SchemaGenerator
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from apps.accounts.callers import compute_installation_digest
from apps.accounts.tokens import create_session_token
from apps.assistant.models import Topic
from apps.assistant.retrieval import cache
from config.wsgi import application
from dev.rate_limits import RAISED_RATE_LIMITS
from tests.accounts.factories import InstallationFactory, UserFactory
from tests.content.factories import create_active_release

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

SHEET_IDS = ["logement", "retraite", "bourse"]
KNOWN_ID = uuid4()

schema = schemathesis.openapi.from_dict(SchemaGenerator().get_schema(public=True))
schema.app = application


def build_sheet(name):
    return {
        "title": name,
        "body": f"Tout sur le sujet {name}.\n\n## Qui y a droit ?\n\nTout le monde.",
        "keywords": [name],
        "sampleQuestions": [f"Combien pour {name} ?"],
        "relatedSheetIds": [],
    }


@pytest.fixture
def _prepare_server(transactional_db, settings, monkeypatch):
    settings.ALLOWED_HOSTS = ["localhost"]
    settings.RATE_LIMITS = RAISED_RATE_LIMITS
    monkeypatch.setattr(cache, "classifier_cache", cache.ClassifierCache())
    create_active_release(sheets={name: build_sheet(name) for name in SHEET_IDS})
    Topic.objects.create(
        installation=InstallationFactory(id_digest=compute_installation_digest(KNOWN_ID)),
        client_id=KNOWN_ID,
        first_sheet_id=SHEET_IDS[0],
        current_sheet_id=SHEET_IDS[0],
    )


@pytest.mark.usefixtures("_prepare_server")
@schema.parametrize()
@hypothesis_settings(
    max_examples=15,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_follows_the_schema(case):
    # A new user for each case, since sign-out and account deletion end the session.
    token = create_session_token(user=UserFactory())

    if case.operation.path.endswith("/messages"):
        # Generated IDs would never name an existing topic.
        case.path_parameters["id"] = case.headers["X-Installation-Id"] = str(KNOWN_ID)

    # Schemathesis's WSGI client does not decompress responses.
    response = case.call(
        headers={"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}
    )

    # Methods that the schema does not declare have no response to conform to.
    is_declared_method = case.method.lower() == case.operation.method.lower()
    case.validate_response(response, checks=CHECKS if is_declared_method else [not_a_server_error])
