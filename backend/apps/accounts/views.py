from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.callers import CallerView, get_caller
from apps.accounts.errors import EmailUnavailableError, InvalidCodeError, StaffAccountError
from apps.accounts.models import SessionToken, User
from apps.accounts.serializers import CodeSerializer, SessionSerializer, SignInSerializer
from apps.accounts.services import delete_account, request_sign_in_code, sign_in
from apps.accounts.tokens import delete_session_token
from apps.core.errors import InvalidTokenError, RateLimitedError
from apps.core.schema import describe_errors
from apps.core.serializers import validate_body


class RequestCodeView(CallerView):
    authentication_classes = []

    @extend_schema(
        operation_id="requestCode",
        request=CodeSerializer,
        responses={204: None, **describe_errors(RateLimitedError, EmailUnavailableError)},
    )
    def post(self, request: Request) -> Response:
        """Email a six-digit code, valid 10 minutes for this installation."""
        request_sign_in_code(caller=get_caller(request), **validate_body(CodeSerializer, request))
        return Response(status=204)


class VerifyCodeView(CallerView):
    authentication_classes = []

    @extend_schema(
        operation_id="verifyCode",
        request=SignInSerializer,
        responses={200: SessionSerializer, **describe_errors(InvalidCodeError, RateLimitedError)},
    )
    def post(self, request: Request) -> Response:
        """Exchange the emailed code for a Bearer token."""
        token = sign_in(caller=get_caller(request), **validate_body(SignInSerializer, request))
        return Response({"token": token}, headers={"Cache-Control": "no-store"})


class LogoutView(APIView):
    @extend_schema(
        operation_id="logout",
        request=None,
        responses={204: None, **describe_errors(InvalidTokenError)},
    )
    def post(self, request: Request) -> Response:
        """Delete the request's token."""
        delete_session_token(session_token=cast(SessionToken, request.auth))
        return Response(status=204)


class AccountView(APIView):
    @extend_schema(
        operation_id="deleteAccount",
        responses={204: None, **describe_errors(InvalidTokenError, StaffAccountError)},
    )
    def delete(self, request: Request) -> Response:
        """Delete the account at once. Its purchases can still be restored."""
        delete_account(user=cast(User, request.user))
        return Response(status=204)
