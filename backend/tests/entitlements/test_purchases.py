from collections import Counter
from datetime import timedelta

import pytest
from django.db import IntegrityError

from apps.accounts.models import User
from tests.accounts.factories import UserFactory
from tests.accounts.sign_in_steps import sign_in
from tests.clients import create_api_client
from tests.concurrency import run_concurrently
from tests.entitlements.factories import PurchaseFactory

pytestmark = pytest.mark.usefixtures("db", "clock")

PASS_RECEIPT = "fake|pass7|transaction-a|2027-01-17T12:00:00Z"
MONTHLY_RECEIPT = "fake|monthly|transaction-b|2027-02-10T12:00:00Z"


def post_receipt(client, receipt=PASS_RECEIPT):
    return client.post("/entitlement/verify", {"receipt": receipt})


def get_plan(client):
    return client.get("/entitlement").json()["plan"]


def test_receipt_grants_its_plan_without_an_account(api_client):
    body = post_receipt(api_client).json()

    assert (body["plan"], body["expiresAt"]) == ("pass7", "2027-01-17T12:00:00Z")


def test_expired_plan_reads_as_free(api_client, clock):
    post_receipt(api_client)

    clock.shift(timedelta(days=7))

    body = api_client.get("/entitlement").json()
    assert (body["plan"], body["expiresAt"]) == ("free", None)


def test_repeated_receipt_extends_nothing(api_client, clock):
    post_receipt(api_client)
    clock.shift(timedelta(days=3))

    assert post_receipt(api_client).json()["expiresAt"] == "2027-01-17T12:00:00Z"


def test_renewal_moves_the_expiry(api_client):
    post_receipt(api_client, MONTHLY_RECEIPT)

    response = post_receipt(api_client, "fake|monthly|transaction-b|2027-03-10T12:00:00Z")

    assert response.json()["expiresAt"] == "2027-03-10T12:00:00Z"


def test_purchase_that_expires_last_is_the_plan(api_client):
    post_receipt(api_client, MONTHLY_RECEIPT)

    assert post_receipt(api_client, PASS_RECEIPT).json()["plan"] == "monthly"


def test_restore_moves_the_purchase_to_the_new_installation(api_client):
    post_receipt(api_client)
    new_phone = create_api_client()

    post_receipt(new_phone)

    assert (get_plan(api_client), get_plan(new_phone)) == ("free", "pass7")


def test_sign_in_moves_the_purchase_to_the_user(api_client, installation_id):
    post_receipt(api_client)

    sign_in(api_client)

    assert get_plan(create_api_client(user=User.objects.get())) == "pass7"
    assert get_plan(create_api_client(installation_id=installation_id)) == "free"


@pytest.mark.parametrize("is_signed_in", [True, False])
def test_receipt_of_another_user_is_refused(is_signed_in):
    post_receipt(create_api_client(user=UserFactory()))

    response = post_receipt(create_api_client(user=UserFactory() if is_signed_in else None))

    assert (response.status_code, response.json()["code"]) == (409, "receipt_already_used")


def test_purchase_of_a_deleted_account_can_be_restored(api_client):
    previous_owner = create_api_client(user=UserFactory())
    post_receipt(previous_owner)
    previous_owner.delete("/account")

    assert post_receipt(api_client).json()["plan"] == "pass7"


@pytest.mark.parametrize(
    "receipt", ["text", "fake|free|a|2027-01-17T12:00:00Z", "fake|pass7|a|tomorrow"]
)
def test_unrecognized_receipt_is_refused(api_client, receipt):
    response = post_receipt(api_client, receipt)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_receipt")


def test_twenty_first_receipt_in_an_hour_is_refused(api_client):
    statuses = [post_receipt(api_client).status_code for _ in range(21)]

    assert statuses == [200] * 20 + [429]


def test_purchase_cannot_have_two_owners(installation):
    with pytest.raises(IntegrityError, match="purchase_has_at_most_one_owner"):
        PurchaseFactory(installation=installation, user=UserFactory())


def test_purchase_cannot_be_free():
    with pytest.raises(IntegrityError, match="purchase_plan_is_paid"):
        PurchaseFactory(plan="free")


@pytest.mark.django_db(transaction=True)
def test_one_receipt_serves_one_account_under_concurrency():
    clients = [create_api_client(user=user) for user in UserFactory.create_batch(8)]

    statuses = run_concurrently(lambda client: post_receipt(client).status_code, clients)

    assert Counter(statuses) == {200: 1, 409: 7}
