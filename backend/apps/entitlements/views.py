from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.callers import Caller, CallerView, get_caller
from apps.core.errors import InvalidTokenError, RateLimitedError
from apps.core.schema import describe_errors
from apps.core.serializers import validate_body
from apps.entitlements.errors import (
    BillingUnavailableError,
    InvalidReceiptError,
    ReceiptAlreadyUsedError,
)
from apps.entitlements.purchases import register_purchase
from apps.entitlements.quota import get_entitlement_status
from apps.entitlements.serializers import EntitlementSerializer, ReceiptSerializer


class EntitlementView(CallerView):
    @extend_schema(
        operation_id="getEntitlement",
        responses={200: EntitlementSerializer, **describe_errors(InvalidTokenError)},
    )
    def get(self, request: Request) -> Response:
        """Return the active plan and the topics used this month."""
        return _build_entitlement_response(get_caller(request))


class VerifyReceiptView(CallerView):
    @extend_schema(
        operation_id="verifyReceipt",
        request=ReceiptSerializer,
        responses={
            200: EntitlementSerializer,
            **describe_errors(
                BillingUnavailableError,
                InvalidReceiptError,
                InvalidTokenError,
                RateLimitedError,
                ReceiptAlreadyUsedError,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Record a purchase, a renewal or a restore. Repeating a receipt extends nothing."""
        caller = get_caller(request)
        register_purchase(caller=caller, **validate_body(ReceiptSerializer, request))
        return _build_entitlement_response(caller)


def _build_entitlement_response(caller: Caller) -> Response:
    body = EntitlementSerializer(get_entitlement_status(caller=caller)).data
    return Response(body, headers={"Cache-Control": "no-store"})
