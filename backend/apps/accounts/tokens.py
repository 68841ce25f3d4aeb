import secrets

from apps.accounts.models import SessionToken, User
from apps.core.digests import compute_digest
from apps.core.errors import InvalidTokenError
from apps.updates.notifications import close_session_sockets

TOKEN_BYTE_COUNT = 32


def create_session_token(*, user: User) -> str:
    """Return a new Bearer token, of which only the digest is stored."""
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    SessionToken.objects.create(user=user, token_digest=compute_digest(token))
    return token


def authenticate_token(*, token: str) -> SessionToken:
    tokens = SessionToken.objects.filter_valid().select_related("user")
    try:
        session_token = tokens.get(token_digest=compute_digest(token))
    except SessionToken.DoesNotExist:
        raise InvalidTokenError from None
    if not session_token.user.is_active:
        raise InvalidTokenError

    session_token.record_use()
    session_token.user.record_use()
    return session_token


def delete_session_token(*, session_token: SessionToken) -> None:
    session_token_id = session_token.id
    session_token.delete()
    close_session_sockets(session_token_id=session_token_id)
