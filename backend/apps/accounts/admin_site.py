from typing import Any

from django.contrib.admin import AdminSite
from django.core.exceptions import ValidationError
from django_otp.admin import OTPAdminAuthenticationForm, OTPAdminSite

from apps.accounts.models import normalize_email
from apps.core.errors import RateLimitedError
from apps.core.rate_limits import enforce_rate_limits


class BackOfficeSite(AdminSite):
    site_header = "Pécule · Rédaction"
    site_title = "Pécule"
    index_title = "Tableau de bord"
    site_url = None


class RateLimitedLoginForm(OTPAdminAuthenticationForm):  # type: ignore[misc]
    def clean(self) -> Any:
        email = normalize_email(self.cleaned_data.get("username", ""))
        try:
            enforce_rate_limits(admin_login_per_account=email)
        except RateLimitedError as error:
            message = "Trop de tentatives. Réessayez dans une heure."
            raise ValidationError(message, code=error.code) from error
        return super().clean()


class TotpBackOfficeSite(BackOfficeSite, OTPAdminSite):  # type: ignore[misc]
    """Requires a password and a TOTP code."""

    login_form = RateLimitedLoginForm

    def __init__(self) -> None:
        super().__init__(name="admin")
