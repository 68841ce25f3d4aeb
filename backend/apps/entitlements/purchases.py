from apps.accounts.callers import Caller, get_or_create_installation
from apps.accounts.models import Installation, User
from apps.core.rate_limits import enforce_rate_limits
from apps.entitlements.errors import ReceiptAlreadyUsedError
from apps.entitlements.models import Purchase
from apps.entitlements.quota import lock_topic_quota
from apps.entitlements.receipts import load_receipt_verifier
from apps.updates.notifications import notify_entitlement_changed


def register_purchase(*, receipt: str, caller: Caller) -> None:
    """Verify `receipt` and give its purchase to the caller's user, or else to its installation.

    A purchase without a user leaves its previous installation, which is how restore works.
    """
    verifier = load_receipt_verifier()
    enforce_rate_limits(receipt_per_installation=caller.installation_digest)
    installation = get_or_create_installation(caller=caller)
    verified = verifier.verify_receipt(receipt)

    # The quota lock serializes this with the caller's sign-in and account deletion.
    with lock_topic_quota(installation=installation, user=caller.user):
        terms = {"plan": verified.plan, "expires_at": verified.expires_at}
        purchase, _ = Purchase.objects.select_for_update().get_or_create(
            store=verified.store, transaction_id=verified.transaction_id, defaults=terms
        )
        if purchase.user not in (None, caller.user):
            raise ReceiptAlreadyUsedError

        previous_installation = purchase.installation
        purchase.plan, purchase.expires_at = verified.plan, verified.expires_at
        purchase.user = caller.user
        purchase.installation = None if caller.user else installation
        purchase.save()

        if caller.user:
            notify_entitlement_changed(user_id=caller.user.id)
        if previous_installation and previous_installation != installation:
            notify_entitlement_changed(installation_digest=previous_installation.id_digest)


def transfer_purchases(*, installation: Installation, user: User) -> None:
    Purchase.objects.filter(installation=installation).update(installation=None, user=user)
    notify_entitlement_changed(user_id=user.id)
