"""The monthly topic quota, counted per installation and per user."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime

from django.db import transaction
from django.utils import timezone

from apps.accounts.callers import Caller
from apps.accounts.models import Installation, User
from apps.core.errors import InvalidTokenError
from apps.entitlements.errors import QuotaExceededError
from apps.entitlements.models import Entitlement, Plan
from apps.updates.notifications import notify_entitlement_changed

FREE_TOPIC_LIMIT = 5
STATUS_FIELDS = [
    "entitlement__month_key",
    "entitlement__topics_used",
    "purchase__expires_at",
    "purchase__plan",
]
# Resolving these joins costs more than running them, so it happens once. `filter` returns a copy.
INSTALLATION_STATUS_ROWS = Installation.objects.values_list(*STATUS_FIELDS)
USER_STATUS_ROWS = User.objects.values_list(*STATUS_FIELDS)


@dataclass(frozen=True)
class EntitlementStatus:
    plan: Plan
    expires_at: datetime | None
    topics_used: int
    month_key: str


def get_current_month_key() -> str:
    """Return the current month in Europe/Paris, as YYYY-MM."""
    return f"{timezone.localdate():%Y-%m}"


def get_entitlement_status(*, caller: Caller) -> EntitlementStatus:
    return _read_status(installation_digest=caller.installation_digest, user=caller.user)


def check_topic_quota(*, caller: Caller) -> None:
    """Raise QuotaExceededError at the cap. Takes no lock: use it to refuse before costly work."""
    _check_status(get_entitlement_status(caller=caller))


@dataclass(frozen=True)
class LockedQuota:
    installation: Installation
    user: User | None
    entitlements: list[Entitlement]

    def consume_topic(self) -> None:
        """Count one topic for the installation and the user, or raise QuotaExceededError."""
        month_key = get_current_month_key()
        if _count_topics(self.entitlements, month_key) >= FREE_TOPIC_LIMIT:
            digest = self.installation.id_digest
            _check_status(_read_status(installation_digest=digest, user=self.user))
        for entitlement in self.entitlements:
            topics_used = _count_topics([entitlement], month_key) + 1
            _save_count(entitlement, topics_used=topics_used, month_key=month_key)
        if self.user is not None:
            notify_entitlement_changed(user_id=self.user.id)


@contextmanager
def lock_topic_quota(*, installation: Installation, user: User | None) -> Iterator[LockedQuota]:
    """Open a transaction that locks the user's counter, then the installation's."""
    with transaction.atomic():
        # The user's lock also excludes a concurrent account deletion.
        if user is not None and not User.objects.select_for_update(no_key=True).filter(id=user.id):
            raise InvalidTokenError

        entitlements = [_lock_entitlement(user=user)] if user else []
        entitlements.append(_lock_entitlement(installation=installation))
        yield LockedQuota(installation=installation, user=user, entitlements=entitlements)


def merge_topic_count(*, installation: Installation, user: User) -> None:
    """Raise the user's count to the installation's, at sign-in."""
    with lock_topic_quota(installation=installation, user=user) as quota:
        month_key = get_current_month_key()
        topics_used = _count_topics(quota.entitlements, month_key)
        _save_count(quota.entitlements[0], topics_used=topics_used, month_key=month_key)


def reset_past_month_counts() -> None:
    month_key = get_current_month_key()
    Entitlement.objects.filter(month_key__lt=month_key).update(month_key=month_key, topics_used=0)


def _lock_entitlement(**owner: Installation | User) -> Entitlement:
    defaults = {"month_key": get_current_month_key()}
    return Entitlement.objects.select_for_update().get_or_create(**owner, defaults=defaults)[0]


def _read_status(*, installation_digest: str, user: User | None) -> EntitlementStatus:
    # One query per owner, with a row per purchase: this runs at every launch of the app.
    rows = [*INSTALLATION_STATUS_ROWS.filter(id_digest=installation_digest)]
    if user is not None:
        rows += USER_STATUS_ROWS.filter(id=user.id)

    now, month_key = timezone.now(), get_current_month_key()
    counts = [count for row_month_key, count, _, _ in rows if row_month_key == month_key]
    active_plans = [(expiry, plan) for _, _, expiry, plan in rows if expiry and expiry > now]
    expires_at, plan = max(active_plans, default=(None, Plan.FREE))
    return EntitlementStatus(
        plan=Plan(plan),
        expires_at=expires_at,
        topics_used=max(counts, default=0),
        month_key=month_key,
    )


def _check_status(status: EntitlementStatus) -> None:
    if status.plan == Plan.FREE and status.topics_used >= FREE_TOPIC_LIMIT:
        raise QuotaExceededError


def _count_topics(entitlements: Iterable[Entitlement], month_key: str) -> int:
    return max((row.topics_used for row in entitlements if row.month_key == month_key), default=0)


def _save_count(entitlement: Entitlement, *, topics_used: int, month_key: str) -> None:
    entitlement.topics_used = topics_used
    entitlement.month_key = month_key
    entitlement.save(update_fields=["topics_used", "month_key", "updated_at"])
