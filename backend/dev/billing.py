from datetime import datetime

from apps.entitlements.errors import InvalidReceiptError
from apps.entitlements.models import PAID_PLANS, Plan
from apps.entitlements.receipts import VerifiedReceipt

FAKE_STORE = "fake"
MAX_TRANSACTION_ID_LENGTH = 64


class FakeReceiptVerifier:
    """Accepts the receipts of frontend/dev/billing.fake.ts: `fake|plan|transaction ID|expiry`."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        try:
            store, plan, transaction_id, expiry = receipt.split("|")
            expires_at = datetime.fromisoformat(expiry)
        except ValueError as error:
            raise InvalidReceiptError from error

        is_valid = (
            store == FAKE_STORE
            and plan in PAID_PLANS
            and 0 < len(transaction_id) <= MAX_TRANSACTION_ID_LENGTH
            and expires_at.tzinfo is not None
        )
        if not is_valid:
            raise InvalidReceiptError
        return VerifiedReceipt(
            store=store, transaction_id=transaction_id, plan=Plan(plan), expires_at=expires_at
        )
