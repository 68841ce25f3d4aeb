"""Development settings: console email, fake purchases, no TOTP, any host name."""

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, MIDDLEWARE

# DEBUG stays off: the server listens on the local network, and logs tracebacks to the console.
SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS = [
    "dev",
    *(
        "dev.admin_config.PasswordAdminConfig" if name == "config.admin.TotpAdminConfig" else name
        for name in INSTALLED_APPS
    ),
]
MIDDLEWARE = [
    "dev.middleware.allow_local_origins",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    *MIDDLEWARE,
]
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
DEFAULT_FROM_EMAIL = "Pécule <connexion@pecule.test>"

RECEIPT_VERIFIER = "dev.billing.FakeReceiptVerifier"
