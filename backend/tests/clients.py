from uuid import uuid4

from django.test import Client
from django_otp import DEVICE_ID_SESSION_KEY
from django_otp.plugins.otp_totp.models import TOTPDevice
from rest_framework.test import APIClient

from apps.accounts.tokens import create_session_token


def create_api_client(*, installation_id=None, user=None):
    """A client for one installation, signed in as `user` if given."""
    headers = {"X-Installation-Id": str(installation_id or uuid4())}
    if user is not None:
        headers["Authorization"] = f"Bearer {create_session_token(user=user)}"
    client = APIClient(headers=headers)
    client.default_format = "json"
    return client


def create_admin_client(user):
    """A browser session that passed both factors of the back office login."""
    client = Client()
    client.force_login(user)
    session = client.session
    session[DEVICE_ID_SESSION_KEY] = TOTPDevice.objects.create(user=user).persistent_id
    session.save()
    return client
