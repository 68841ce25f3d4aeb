"""One-time codes that prove control of an email address. `email` is always normalized."""

import logging
import secrets
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from apps.accounts.errors import EmailUnavailableError, InvalidCodeError
from apps.accounts.models import SignInCode
from apps.core.digests import compute_keyed_digest
from apps.core.errors import InvalidRequestError
from apps.core.rate_limits import enforce_rate_limits

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5


def send_code(*, email: str, requester_digest: str, address: str, template_name: str) -> None:
    """Replace the requester's code and email it. The template's first line is the subject."""
    enforce_rate_limits(
        code_request_per_email=email, code_request_per_address=address, code_request_per_server=""
    )
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    subject, body = render_to_string(template_name, context).split("\n\n", maxsplit=1)
    try:
        send_mail(subject, body, from_email=None, recipient_list=[email])
    except OSError as error:
        # The text of an SMTP error can contain the recipient's address.
        logger.error("Code not sent: %s", type(error).__name__)
        raise EmailUnavailableError from None
    except ValueError:
        # Django's validator accepts addresses that its mailer cannot encode, such as a domain
        # pasted with an invisible character.
        raise InvalidRequestError(fields={"email": ["invalid"]}) from None

    SignInCode.objects.update_or_create(
        requester_digest=requester_digest,
        defaults={
            "email_digest": _compute_email_digest(email),
            "code_digest": _compute_code_digest(email=email, code=code),
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )


def consume_code(*, email: str, code: str, requester_digest: str, address: str) -> None:
    """Delete the requester's code if it matches; otherwise count the attempt and raise."""
    enforce_rate_limits(code_attempt_per_email=email, code_attempt_per_address=address)
    code_digest = _compute_code_digest(email=email, code=code)
    if not _record_attempt(requester_digest=requester_digest, code_digest=code_digest):
        raise InvalidCodeError


def delete_codes(*, email: str) -> None:
    SignInCode.objects.filter(email_digest=_compute_email_digest(email)).delete()


@transaction.atomic(durable=True)
def _record_attempt(*, requester_digest: str, code_digest: str) -> bool:
    pending = (
        SignInCode.objects.select_for_update()
        .filter(requester_digest=requester_digest, expires_at__gt=timezone.now())
        .first()
    )
    if pending is None:
        return False

    if secrets.compare_digest(pending.code_digest, code_digest):
        pending.delete()
        return True

    pending.failed_attempt_count += 1
    if pending.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        pending.delete()
    else:
        pending.save(update_fields=["failed_attempt_count"])
    return False


def _compute_email_digest(email: str) -> str:
    return compute_keyed_digest(purpose="sign_in_email", value=email)


def _compute_code_digest(*, email: str, code: str) -> str:
    return compute_keyed_digest(purpose="sign_in_code", value=f"{code}:{email}")
