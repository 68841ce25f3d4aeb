from collections import Counter
from datetime import timedelta

import pytest
from django.core import mail
from django.core.serializers import serialize

from apps.accounts.models import SessionToken, SignInCode, User
from tests.accounts.factories import UserFactory
from tests.accounts.sign_in_steps import (
    EMAIL,
    build_incorrect_code,
    post_code,
    post_code_request,
    request_code,
    sign_in,
)
from tests.clients import create_api_client
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.usefixtures("clock")


def test_first_sign_in_creates_a_user_without_a_password(api_client):
    sign_in(api_client)

    assert not User.objects.get(email=EMAIL).has_usable_password()


def test_requesting_a_code_creates_no_user(api_client):
    request_code(api_client)

    assert not User.objects.exists()


def test_email_is_trimmed_and_lowercased(api_client):
    user = UserFactory(email=EMAIL)

    sign_in(api_client, "  Camille@Example.ORG ")

    assert SessionToken.objects.get().user == user


@pytest.mark.parametrize("email", ["", "camille", "a@b.fr\nBcc: c@d.fr", "a" * 250 + "@b.fr", 12])
def test_invalid_email_is_refused(api_client, email):
    response = post_code_request(api_client, email)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["email"])
    assert mail.outbox == []


def test_code_works_once(api_client):
    code = request_code(api_client)
    post_code(api_client, code)

    response = post_code(api_client, code)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(api_client, clock, age_seconds, expected_status):
    code = request_code(api_client)

    clock.shift(age_seconds)

    assert post_code(api_client, code).status_code == expected_status


def test_code_is_refused_on_another_installation(api_client):
    code = request_code(api_client)

    assert post_code(create_api_client(), code).json()["code"] == "invalid_code"


def test_code_is_refused_for_another_email(api_client):
    code = request_code(api_client)

    assert post_code(api_client, code, "other@example.org").json()["code"] == "invalid_code"


def test_new_request_replaces_the_code(api_client):
    first_code = request_code(api_client)
    request_code(api_client, "other@example.org")

    assert post_code(api_client, first_code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_fifth_incorrect_attempt_ends_the_code(api_client, failure_count, expected_status):
    code = request_code(api_client)

    for _ in range(failure_count):
        post_code(api_client, build_incorrect_code(code))

    assert post_code(api_client, code).status_code == expected_status


def test_inactive_user_cannot_sign_in(api_client):
    UserFactory(email=EMAIL, is_active=False)

    assert post_code(api_client, request_code(api_client)).json()["code"] == "invalid_code"


def test_code_and_email_are_not_stored_in_clear(api_client):
    code = request_code(api_client)

    stored = serialize("json", SignInCode.objects.all())

    assert f'"{code}"' not in stored
    assert EMAIL not in stored


def test_second_request_for_an_email_within_a_minute_is_refused(api_client, clock):
    request_code(api_client)
    clock.shift(20)

    response = post_code_request(create_api_client())

    assert (response.status_code, response["Retry-After"]) == (429, "40")


def test_eleventh_attempt_of_the_day_is_refused_even_with_the_right_code(api_client, clock):
    for _ in range(10):
        post_code(api_client, "000000")
    clock.shift(timedelta(hours=2))

    assert post_code(api_client, request_code(api_client)).status_code == 429


@pytest.mark.django_db(transaction=True)
class TestConcurrency:
    def test_code_gives_one_token(self, api_client, installation_id):
        code = request_code(api_client)
        clients = [create_api_client(installation_id=installation_id) for _ in range(8)]

        statuses = run_concurrently(lambda client: post_code(client, code).status_code, clients)

        assert Counter(statuses) == {200: 1, 400: 7}

    def test_five_simultaneous_failures_end_the_code(self, api_client, installation_id):
        code = request_code(api_client)
        clients = [create_api_client(installation_id=installation_id) for _ in range(5)]

        run_concurrently(lambda client: post_code(client, build_incorrect_code(code)), clients)

        assert post_code(api_client, code).json()["code"] == "invalid_code"

    def test_simultaneous_requests_send_one_email(self):
        clients = [create_api_client() for _ in range(10)]

        statuses = run_concurrently(lambda client: post_code_request(client).status_code, clients)

        assert Counter(statuses) == {204: 1, 429: 9}
        assert len(mail.outbox) == 1
