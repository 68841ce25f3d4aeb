"""Settings of the browser tests' server."""

from dev.rate_limits import RAISED_RATE_LIMITS
from dev.settings import *  # noqa: F403

RATE_LIMITS = RAISED_RATE_LIMITS
ROOT_URLCONF = "dev.e2e_urls"
EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
