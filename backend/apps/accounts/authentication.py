from rest_framework.authentication import TokenAuthentication

from apps.accounts.models import SessionToken, User
from apps.accounts.tokens import authenticate_token


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, SessionToken]:
        session_token = authenticate_token(token=key)
        return session_token.user, session_token
