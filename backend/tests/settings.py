from config.settings.base import *  # noqa: F403

SECRET_KEY = "test-only"
DEFAULT_FROM_EMAIL = "Pécule <connexion@pecule.test>"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

RECEIPT_VERIFIER = "dev.billing.FakeReceiptVerifier"
