import pytest
from django.core.management import CommandError, call_command
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from apps.accounts.models import User
from tests.accounts.factories import AdministratorFactory, UserFactory
from tests.accounts.sign_in_steps import sign_in
from tests.clients import create_admin_client

pytestmark = pytest.mark.usefixtures("db", "clock")

PASSWORD = "a long test password"


@pytest.fixture
def device(editor):
    editor.set_password(PASSWORD)
    editor.save()
    return TOTPDevice.objects.create(user=editor)


@pytest.fixture
def administrator_client():
    return create_admin_client(AdministratorFactory())


def post_login(client, device, **overrides):
    values = {
        "username": device.user.email,
        "password": PASSWORD,
        "otp_device": device.persistent_id,
        "otp_token": f"{totp(device.bin_key):06}",
    }
    return client.post("/admin/login/", {**values, **overrides})


def test_password_and_totp_open_the_back_office(client, device):
    post_login(client, device, username=device.user.email.upper())

    assert client.get("/admin/").status_code == 200


def test_password_alone_does_not_open_the_back_office(client, device):
    post_login(client, device, otp_token="")

    assert client.get("/admin/").status_code == 302


def test_eleventh_login_attempt_in_an_hour_is_refused(client, device):
    for _ in range(10):
        post_login(client, device, password="incorrect")

    assert "Trop de tentatives" in post_login(client, device).text


def test_emailed_code_does_not_open_the_back_office(api_client, editor):
    sign_in(api_client, editor.email)

    assert api_client.get("/admin/").status_code == 302


def test_claimant_cannot_reach_the_back_office():
    assert create_admin_client(UserFactory()).get("/admin/").status_code == 302


@pytest.mark.parametrize("path", ["/admin/accounts/user/", "/admin/otp_totp/totpdevice/"])
def test_editor_cannot_see_accounts(editor_client, path):
    assert editor_client.get(path).status_code == 403


def test_administrator_sees_staff_but_no_claimant(administrator_client, editor):
    claimant = UserFactory()

    page = administrator_client.get("/admin/accounts/user/").text

    assert editor.email in page
    assert claimant.email not in page


def test_administrator_adds_an_editor_and_finds_their_qr_code(administrator_client):
    values = {"email": "New@example.org", "password1": PASSWORD, "password2": PASSWORD}

    response = administrator_client.post("/admin/accounts/user/add/", values, follow=True)

    device = TOTPDevice.objects.get(user__email="new@example.org", user__is_staff=True)
    assert f"/admin/otp_totp/totpdevice/{device.id}/config/" in response.text


class TestCreateAdministrator:
    GETPASS_PATH = "apps.accounts.management.commands.create_administrator.getpass"

    def test_printed_key_and_password_open_the_back_office(self, client, monkeypatch, capsys):
        monkeypatch.setattr(self.GETPASS_PATH, lambda: PASSWORD)

        call_command("create_administrator", "Admin@example.org")

        device = TOTPDevice.objects.get(user__email="admin@example.org")
        post_login(client, device)
        assert device.config_url in capsys.readouterr().out
        assert client.get("/admin/accounts/user/").status_code == 200

    def test_short_password_is_refused(self, monkeypatch):
        monkeypatch.setattr(self.GETPASS_PATH, lambda: "short")

        with pytest.raises(CommandError, match="12"):
            call_command("create_administrator", "admin@example.org")
        assert not User.objects.exists()
