"""Settings common to every environment. Secrets and hosts are set by the importing module."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab

django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIRECTORY = Path(__file__).resolve().parents[2]
REPOSITORY_DIRECTORY = BASE_DIRECTORY.parent
DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", BASE_DIRECTORY / "var"))
CONTENT_DIRECTORY = Path(env.str("CONTENT_DIRECTORY", REPOSITORY_DIRECTORY / "content"))
CONTENT_TOOL_PATH = Path(
    env.str("CONTENT_TOOL_PATH", REPOSITORY_DIRECTORY / "frontend" / "dist" / "contentTool.cjs")
)

# The project's apps come first, so that their templates override the admin's.
INSTALLED_APPS = [
    "apps.content",
    "apps.assistant",
    "apps.accounts",
    "apps.entitlements",
    "apps.updates",
    "apps.core",
    "config.admin.TotpAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django_otp",
    "django_otp.plugins.otp_totp",
    "drf_spectacular",
    "rest_framework",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django_otp.middleware.OTPMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
STATIC_URL = "static/"
DATA_UPLOAD_MAX_NUMBER_FILES = 1

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

LANGUAGE_CODE = "fr"
TIME_ZONE = "Europe/Paris"

DATABASE_URL = env.str("DATABASE_URL", "postgres:///pecule")
# ATOMIC_REQUESTS stays off: an error response must not roll back attempt counters.
DATABASES = {
    "default": {
        **env.db_url_config(DATABASE_URL),
        "CONN_MAX_AGE": 600,
        "CONN_HEALTH_CHECKS": True,
    }
}
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 5)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": DATA_DIRECTORY / "content"},
    },
    "photos": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": DATA_DIRECTORY / "photos", "file_permissions_mode": 0o600},
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
SESSION_COOKIE_AGE = 12 * 60 * 60
OTP_TOTP_ISSUER = "Pécule"

EMAIL_TIMEOUT = 5

# Dotted path of a ReceiptVerifier class. No environment variable selects one.
RECEIPT_VERIFIER: str | None = None

MINUTE, HOUR, DAY = timedelta(minutes=1), timedelta(hours=1), timedelta(days=1)

# Each limit maps a window to the number of requests allowed in it. Address limits are generous
# because mobile carriers share addresses.
RATE_LIMITS: dict[str, dict[timedelta, int]] = {
    "code_request_per_email": {MINUTE: 1, HOUR: 5, DAY: 10},
    "code_request_per_address": {HOUR: 30},
    "code_request_per_server": {HOUR: 1000},
    "code_attempt_per_email": {DAY: 10},
    "code_attempt_per_address": {HOUR: 60},
    "installation_per_address": {DAY: 50},
    "assistant_request_per_installation": {HOUR: 60},
    "assistant_photo_per_installation": {HOUR: 10},
    "assistant_request_per_address": {HOUR: 600},
    "receipt_per_installation": {HOUR: 20},
    "admin_login_per_account": {HOUR: 10},
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["apps.accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["apps.core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "apps.core.parsers.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "apps.core.exception_handlers.handle_api_exception",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Pécule API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {"ErrorCode": "apps.core.errors.ErrorCode"},
}

REDIS_URL = env.str("REDIS_URL", "redis://127.0.0.1:6379/0")
# Servers with different databases can share a Redis without receiving each other's messages.
REDIS_KEY_PREFIX = DATABASES["default"]["NAME"]

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # socket_timeout must exceed the 5 s blocking read of an idle consumer.
            "hosts": [{"address": REDIS_URL, "socket_timeout": 15, "socket_connect_timeout": 1}],
            "prefix": f"{REDIS_KEY_PREFIX}:channels",
            "group_expiry": 2 * 60 * 60,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:",
    "socket_connect_timeout": 1,
    "max_retries": 0,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1}
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_CANCEL_LONG_RUNNING_TASKS_ON_CONNECTION_LOSS = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_TIMEZONE = TIME_ZONE
CELERY_BEAT_SCHEDULE = {
    "delete_expired_records": {
        "task": "apps.accounts.tasks.delete_expired_records",
        "schedule": crontab(minute=20),
    },
    "reset_monthly_quotas": {
        "task": "apps.entitlements.tasks.reset_monthly_quotas",
        "schedule": crontab(day_of_month=1, hour=0, minute=5),
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "WARNING"},
        # A 4xx response is logged as a warning, and is routine for an API.
        "django.request": {"level": "ERROR"},
        "apps": {"level": "INFO"},
    },
}
