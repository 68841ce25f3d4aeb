from collections import Counter
from datetime import timedelta

import pytest

from apps.core.errors import RateLimitedError
from apps.core.models import RateLimitCounter
from apps.core.rate_limits import enforce_rate_limits, get_client_address
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.usefixtures("db", "clock")


def is_allowed(**keys_by_limit_name):
    try:
        enforce_rate_limits(**keys_by_limit_name)
    except RateLimitedError:
        return False
    return True


@pytest.mark.parametrize(
    ("name", "max_count"),
    [
        ("code_request_per_address", 30),
        ("code_attempt_per_address", 60),
        ("installation_per_address", 50),
    ],
)
def test_request_past_the_limit_is_refused(name, max_count):
    results = [is_allowed(**{name: "key"}) for _ in range(max_count + 1)]

    assert results == [True] * max_count + [False]


@pytest.mark.parametrize(
    ("interval", "max_count"), [(timedelta(minutes=1), 5), (timedelta(hours=1), 10)]
)
def test_every_window_of_a_limit_applies(clock, interval, max_count):
    results = []
    for _ in range(max_count + 1):
        results.append(is_allowed(code_request_per_email="key"))
        clock.shift(interval)

    assert results == [True] * max_count + [False]


def test_refused_requests_do_not_count_against_longer_windows(clock):
    for _ in range(12):
        is_allowed(code_request_per_email="key")

    clock.shift(60)

    assert is_allowed(code_request_per_email="key")


def test_keys_have_separate_counters():
    is_allowed(code_request_per_email="first")

    assert is_allowed(code_request_per_email="second")


def test_key_is_not_stored_in_clear():
    is_allowed(code_request_per_email="camille@example.org")

    assert "camille" not in str(list(RateLimitCounter.objects.values()))


@pytest.mark.parametrize(
    ("remote_address", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_address_key_groups_an_ipv6_network(rf, remote_address, expected_key):
    assert get_client_address(rf.get("/", REMOTE_ADDR=remote_address)) == expected_key


@pytest.mark.django_db(transaction=True)
def test_limit_is_exact_under_concurrency():
    results = run_concurrently(lambda _: is_allowed(code_attempt_per_email="key"), range(16))

    assert Counter(results) == {True: 10, False: 6}
