from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction

from apps.accounts.callers import Caller, get_or_create_installation
from apps.accounts.codes import consume_code, delete_codes, send_code
from apps.accounts.errors import InvalidCodeError, StaffAccountError
from apps.accounts.models import User
from apps.accounts.tokens import create_session_token
from apps.core.digests import compute_digest
from apps.entitlements.purchases import transfer_purchases
from apps.entitlements.quota import merge_topic_count
from apps.updates.notifications import close_user_sockets


def request_sign_in_code(*, email: str, caller: Caller) -> None:
    send_code(
        email=email,
        requester_digest=caller.installation_digest,
        address=caller.address,
        template_name="accounts/sign_in_email.txt",
    )


def sign_in(*, email: str, code: str, caller: Caller) -> str:
    """Check the code, create the user on first sign-in and return a Bearer token."""
    installation = get_or_create_installation(caller=caller)
    consume_code(
        email=email, code=code, requester_digest=caller.installation_digest, address=caller.address
    )
    with transaction.atomic():
        user, _ = User.objects.get_or_create(
            email=email, defaults={"password": make_password(None)}
        )
        if not user.is_active:
            raise InvalidCodeError
        merge_topic_count(installation=installation, user=user)
        transfer_purchases(installation=installation, user=user)
        user.record_use()
        return create_session_token(user=user)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the user, with their tokens, codes and counter. Their purchases lose their owner."""
    if user.is_staff:
        raise StaffAccountError

    # The lock waits for any request that is adding rows to this user.
    for locked_user in User.objects.select_for_update().filter(id=user.id):
        locked_user.delete()
    delete_codes(email=user.email)
    close_user_sockets(user_id=user.id)


def request_deletion_code(*, email: str, form_id: UUID, address: str) -> None:
    send_code(
        email=email,
        requester_digest=_compute_form_digest(form_id),
        address=address,
        template_name="accounts/deletion_email.txt",
    )


def delete_account_with_code(*, email: str, code: str, form_id: UUID, address: str) -> bool:
    """Check the code of the web form, and return whether `email` had an account to delete."""
    consume_code(
        email=email, code=code, requester_digest=_compute_form_digest(form_id), address=address
    )
    user = User.objects.filter(email=email).first()
    if user is not None:
        delete_account(user=user)
    return user is not None


def _compute_form_digest(form_id: UUID) -> str:
    # The prefix keeps a deletion code from signing in an installation with the same ID.
    return compute_digest(f"deletion_form:{form_id}")
