import re
import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from apps.accounts.forms import INVALID_EMAIL_MESSAGE
from tests.accounts.sign_in_steps import EMAIL, post_code, post_code_request, sign_in


class Inbox:
    def __init__(self):
        self.envelopes = []
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.is_refusing:
            return f"550 Mailbox {envelope.rcpt_tos[0]} is unavailable"
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_port(settings):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", port
    return port


@pytest.fixture
def inbox(smtp_port):
    controller = Controller(Inbox(), hostname="127.0.0.1", port=smtp_port)
    controller.start()
    yield controller.handler
    controller.stop()


def test_code_delivered_over_smtp_signs_in(api_client, inbox):
    post_code_request(api_client)
    [envelope] = inbox.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)

    response = post_code(api_client, re.search(r"\d{6}", message.get_content()).group())

    assert (envelope.rcpt_tos, message["Subject"]) == ([EMAIL], "Votre code de connexion Pécule")
    assert response.status_code == 200


@pytest.mark.usefixtures("smtp_port")
def test_stopped_smtp_server_gives_email_unavailable(api_client):
    response = post_code_request(api_client)

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


def test_smtp_refusal_is_logged_without_the_address(api_client, inbox, caplog):
    inbox.is_refusing = True

    post_code_request(api_client)

    assert "Code not sent: SMTPDataError" in caplog.text
    assert EMAIL not in caplog.text


def test_sign_in_logs_no_address_or_token(api_client, caplog):
    caplog.set_level("DEBUG")

    token = sign_in(api_client)

    assert EMAIL not in caplog.text
    assert token not in caplog.text


@pytest.mark.usefixtures("inbox")
@pytest.mark.parametrize("email", ["camille@example\u200e.org", "=?utf-8?q?=0a?=@example.org"])
def test_address_that_cannot_be_encoded_is_an_invalid_field(api_client, email):
    response = post_code_request(api_client, email)

    assert (response.status_code, response.json()["fields"]) == (400, {"email": ["invalid"]})


def test_deletion_page_refuses_an_address_that_cannot_be_encoded(db, client):
    response = client.post("/account/delete", {"email": "camille@example\u200e.org"})

    assert response.context["form"].errors == {"email": [INVALID_EMAIL_MESSAGE]}
