from datetime import timedelta
from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from apps.core.models import BaseModel

EDITOR_APP_LABEL = "content"
MAX_EMAIL_LENGTH = 254
TOKEN_IDLE_LIFETIME = timedelta(days=90)
TOKEN_MAX_LIFETIME = timedelta(days=365)
LAST_USE_RESOLUTION = timedelta(hours=1)


def normalize_email(email: str) -> str:
    return email.strip().lower()


class LastUseModel(BaseModel):
    """A record that expires after a period without use."""

    last_used_at = models.DateTimeField("dernière utilisation", default=timezone.now)

    class Meta:
        abstract = True

    def record_use(self) -> None:
        """Update last_used_at, at most once per LAST_USE_RESOLUTION to keep reads cheap."""
        now = timezone.now()
        if now - self.last_used_at >= LAST_USE_RESOLUTION:
            self.last_used_at = now
            type(self)._default_manager.filter(pk=self.pk).update(last_used_at=now)


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))


class User(AbstractBaseUser, LastUseModel):
    """A claimant, an editor (is_staff) or an administrator (is_staff and is_superuser)."""

    email = models.EmailField("adresse e-mail", max_length=MAX_EMAIL_LENGTH, unique=True)
    is_active = models.BooleanField("compte actif", default=True)
    is_staff = models.BooleanField(
        "membre de la rédaction", default=False, help_text="Rédige, relit et publie le contenu."
    )
    is_superuser = models.BooleanField(
        "administrateur", default=False, help_text="Gère aussi les comptes de l’équipe."
    )

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        verbose_name = "compte"
        constraints = [
            models.CheckConstraint(name="user_email_lowercase", condition=Q(email=Lower("email")))
        ]

    def clean(self) -> None:
        self.email = normalize_email(self.email)

    def has_module_perms(self, app_label: str) -> bool:
        is_in_scope = self.is_superuser or app_label == EDITOR_APP_LABEL
        return self.is_active and self.is_staff and is_in_scope

    def has_perm(self, perm: str, obj: Any = None) -> bool:
        return self.has_module_perms(perm.partition(".")[0])


class Installation(LastUseModel):
    """One install of the app, identified by the digest of its X-Installation-Id."""

    id_digest = models.CharField(max_length=64, unique=True)

    def __str__(self) -> str:
        return str(self.id)


class SignInCode(BaseModel):
    """The pending emailed code of one requester: an installation or a browser."""

    requester_digest = models.CharField(max_length=64, unique=True)
    email_digest = models.CharField(max_length=64, db_index=True)
    code_digest = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.id)


class SessionTokenQuerySet(models.QuerySet["SessionToken"]):
    def filter_valid(self) -> "SessionTokenQuerySet":
        return self.exclude(self._build_expiry_condition())

    def filter_expired(self) -> "SessionTokenQuerySet":
        return self.filter(self._build_expiry_condition())

    @staticmethod
    def _build_expiry_condition() -> Q:
        now = timezone.now()
        is_idle = Q(last_used_at__lte=now - TOKEN_IDLE_LIFETIME)
        return is_idle | Q(created_at__lte=now - TOKEN_MAX_LIFETIME)


class SessionToken(LastUseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="session_tokens")
    token_digest = models.CharField(max_length=64, unique=True)

    objects = SessionTokenQuerySet.as_manager()

    def __str__(self) -> str:
        return str(self.id)
