from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from apps.entitlements.errors import BillingUnavailableError
from apps.entitlements.models import Plan


@dataclass(frozen=True)
class VerifiedReceipt:
    store: str
    # Stable across the renewals of a subscription.
    transaction_id: str
    plan: Plan
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        """Ask the store about `receipt`. Raises InvalidReceiptError or BillingUnavailableError."""


def load_receipt_verifier() -> ReceiptVerifier:
    if settings.RECEIPT_VERIFIER is None:
        raise BillingUnavailableError
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIER)()
    return verifier
