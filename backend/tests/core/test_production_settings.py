"""Runs the production settings in a subprocess, on a copy of the project without dev/."""

import os
import shutil
import subprocess
import sys

import pytest
from django.conf import settings

VARIABLES = {
    "ALLOWED_HOSTS": "api.example.org",
    "DATABASE_URL": "postgres:///unused",
    "DEFAULT_FROM_EMAIL": "connexion@example.org",
    "EMAIL_URL": "smtp+tls://user:password@smtp.example.org:587",
    "REDIS_URL": "redis://unused",
    "SECRET_KEY": "abcdefghij" * 6,
}

POST_FAKE_RECEIPT = """
from uuid import uuid4
from django.test import Client
response = Client(headers={"Host": "api.example.org", "X-Installation-Id": str(uuid4())}).post(
    "/entitlement/verify", {"receipt": "fake|pass7|a|2099-01-01T00:00:00Z"},
    content_type="application/json", secure=True,
)
print(response.status_code, response.json()["code"])
"""

DESCRIBE_PHOTO_STORAGE = """
from django.core.files.storage import storages
storage = storages["photos"]
print(storage.endpoint_url, storage.bucket_name, storage.location)
"""


@pytest.fixture(scope="module")
def run_manage(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    for name in ("apps", "config"):
        shutil.copytree(settings.BASE_DIRECTORY / name, directory / name)
    shutil.copy(settings.BASE_DIRECTORY / "manage.py", directory)

    def run(*arguments, **variables):
        return subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=directory,
            env={"PATH": os.environ["PATH"], **VARIABLES, **variables},
            capture_output=True,
            text=True,
        )

    return run


def test_deployment_check_is_clean(run_manage):
    result = run_manage("check", "--deploy", "--fail-level", "WARNING")

    assert (result.returncode, result.stderr) == (0, "")


def test_missing_secret_is_named(run_manage):
    result = run_manage("check", SECRET_KEY="")

    assert "Missing environment variables: SECRET_KEY" in result.stderr


def test_fake_receipt_is_refused(run_manage):
    result = run_manage("shell", "--no-imports", "--command", POST_FAKE_RECEIPT)

    assert result.stdout == "503 billing_unavailable\n"


def test_bucket_variables_select_the_s3_storage(run_manage):
    variables = {"S3_BUCKET_NAME": "pecule", "S3_ENDPOINT_URL": "https://s3.example.org"}

    result = run_manage("shell", "--no-imports", "--command", DESCRIBE_PHOTO_STORAGE, **variables)

    assert result.stdout == "https://s3.example.org pecule photos\n"
