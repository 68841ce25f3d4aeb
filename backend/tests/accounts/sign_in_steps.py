import re

from django.core import mail

EMAIL = "camille@example.org"


def read_last_code():
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body).group()


def build_incorrect_code(code):
    return "000000" if code != "000000" else "111111"


def post_code_request(client, email=EMAIL, **options):
    return client.post("/auth/request-code", {"email": email}, **options)


def request_code(client, email=EMAIL):
    assert post_code_request(client, email).status_code == 204
    return read_last_code()


def post_code(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "code": code})


def sign_in(client, email=EMAIL):
    """Sign in through the API; `client` then sends the token."""
    token = post_code(client, request_code(client, email), email).json()["token"]
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return token
