import pytest

from apps.accounts.models import SessionToken, SignInCode, User
from apps.entitlements.models import Entitlement
from tests.accounts.factories import EditorFactory, UserFactory
from tests.accounts.sign_in_steps import (
    EMAIL,
    build_incorrect_code,
    post_code,
    read_last_code,
    request_code,
)
from tests.clients import create_api_client
from tests.entitlements.factories import EntitlementFactory, PurchaseFactory

pytestmark = pytest.mark.usefixtures("db", "clock")


class TestInApp:
    def test_user_tokens_codes_and_counter_are_deleted(self):
        user = EntitlementFactory(user=UserFactory(email=EMAIL)).user
        request_code(create_api_client())

        response = create_api_client(user=user).delete("/account")

        assert response.status_code == 204
        for model in (User, SessionToken, SignInCode, Entitlement):
            assert not model.objects.exists()

    def test_purchase_is_kept_without_an_owner(self):
        purchase = PurchaseFactory(user=UserFactory())

        create_api_client(user=purchase.user).delete("/account")

        purchase.refresh_from_db()
        assert (purchase.user, purchase.installation) == (None, None)

    def test_staff_account_is_refused(self):
        response = create_api_client(user=EditorFactory()).delete("/account")

        assert (response.status_code, response.json()["code"]) == (403, "staff_account")

    def test_token_is_required(self, api_client):
        assert api_client.delete("/account").json()["code"] == "invalid_token"


def request_deletion_form(client, email=EMAIL):
    """Submit the first step, and return the values of the second."""
    response = client.post("/account/delete", {"email": email})
    return {**response.context["form"].initial, "code": read_last_code()}


class TestOnTheWeb:
    def test_emailed_code_deletes_the_account(self, client):
        UserFactory(email=EMAIL)
        values = request_deletion_form(client, "Camille@example.org")

        response = client.post("/account/delete", {**values, "code": " ".join(values["code"])})

        assert "Votre compte est supprimé" in response.text
        assert not User.objects.exists()

    def test_incorrect_code_keeps_the_account(self, client):
        UserFactory(email=EMAIL)
        values = request_deletion_form(client)

        response = client.post(
            "/account/delete", {**values, "code": build_incorrect_code(values["code"])}
        )

        assert "Code incorrect ou expiré" in response.text
        assert User.objects.exists()

    def test_unknown_address_is_reported_after_the_code(self, client):
        values = request_deletion_form(client)

        assert "Aucun compte à supprimer" in client.post("/account/delete", values).text

    def test_invalid_address_gets_an_example(self, client):
        assert "prenom@exemple.fr" in client.post("/account/delete", {"email": "camille"}).text

    def test_repeated_request_gets_the_rate_limit_message(self, client):
        request_deletion_form(client)

        assert "Trop de tentatives" in client.post("/account/delete", {"email": EMAIL}).text

    def test_deletion_code_does_not_sign_in(self, client):
        values = request_deletion_form(client)

        response = post_code(create_api_client(installation_id=values["form_id"]), values["code"])

        assert response.json()["code"] == "invalid_code"
