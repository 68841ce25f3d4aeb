from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import BASE_DIRECTORY, MIDDLEWARE, STORAGES, env

REQUIRED_VARIABLES = [
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "DEFAULT_FROM_EMAIL",
    "EMAIL_URL",
    "REDIS_URL",
    "SECRET_KEY",
]
if missing_variables := [name for name in REQUIRED_VARIABLES if not env.str(name, "")]:
    raise ImproperlyConfigured(f"Missing environment variables: {', '.join(missing_variables)}")

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
smtp_settings = env.email_url("EMAIL_URL")
EMAIL_HOST = smtp_settings["EMAIL_HOST"]
EMAIL_PORT = smtp_settings["EMAIL_PORT"]
EMAIL_HOST_USER = smtp_settings["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = smtp_settings["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = smtp_settings.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = smtp_settings.get("EMAIL_USE_SSL", False)

# uvicorn derives the scheme and the client address from the trusted proxy's headers.
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

MIDDLEWARE = [MIDDLEWARE[0], "whitenoise.middleware.WhiteNoiseMiddleware", *MIDDLEWARE[1:]]
STATIC_ROOT = env.str("STATIC_ROOT", str(BASE_DIRECTORY / "staticfiles"))
STORAGES = {
    **STORAGES,
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

# boto3 reads AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY from the environment.
if bucket_name := env.str("S3_BUCKET_NAME", ""):
    for alias, location in (("default", "content"), ("photos", "photos")):
        STORAGES[alias] = {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": bucket_name,
                "endpoint_url": env.str("S3_ENDPOINT_URL"),
                "region_name": env.str("S3_REGION_NAME", None),
                "location": location,
                "file_overwrite": False,
            },
        }
