from getpass import getpass
from typing import Any

import qrcode
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.core.validators import validate_email
from django.db import transaction
from django_otp.plugins.otp_totp.models import TOTPDevice

from apps.accounts.models import User, normalize_email


class Command(BaseCommand):
    help = "Create an administrator, or reset one's password and TOTP key, and print the key."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=normalize_email)

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        try:
            validate_email(email)
            password = getpass()
            validate_password(password)
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error

        with transaction.atomic():
            user, _ = User.objects.get_or_create(email=email)
            user.is_active = user.is_staff = user.is_superuser = True
            user.set_password(password)
            user.save()
            TOTPDevice.objects.filter(user=user).delete()
            device = TOTPDevice.objects.create(user=user, name=email)

        qr_code = qrcode.QRCode()
        qr_code.add_data(device.config_url)
        qr_code.print_ascii(invert=True)
        self.stdout.write(f"Add this key to an authenticator app: {device.config_url}")
