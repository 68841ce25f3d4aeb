"""The identity of an API request: an installation and, when signed in, a user."""

from dataclasses import dataclass
from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.views import APIView

from apps.accounts.models import Installation, User
from apps.core.digests import compute_digest
from apps.core.errors import InvalidRequestError
from apps.core.rate_limits import enforce_rate_limits, get_client_address

INSTALLATION_HEADER = "X-Installation-Id"


@dataclass(frozen=True)
class Caller:
    installation_digest: str
    address: str
    user: User | None


@extend_schema(
    parameters=[OpenApiParameter(INSTALLATION_HEADER, UUID, OpenApiParameter.HEADER, required=True)]
)
class CallerView(APIView):
    """A route that requires an installation ID and accepts an optional token."""

    permission_classes = [AllowAny]


def compute_installation_digest(installation_id: UUID) -> str:
    return compute_digest(str(installation_id))


def get_caller(request: Request) -> Caller:
    try:
        installation_id = UUID(request.headers.get(INSTALLATION_HEADER, ""))
    except ValueError as error:
        raise InvalidRequestError(f"The {INSTALLATION_HEADER} header must be a UUID.") from error

    return Caller(
        installation_digest=compute_installation_digest(installation_id),
        address=get_client_address(request),
        user=request.user if isinstance(request.user, User) else None,
    )


def get_or_create_installation(*, caller: Caller) -> Installation:
    """Return the caller's row, created on its first write. Call it outside any transaction."""
    installation = Installation.objects.filter(id_digest=caller.installation_digest).first()
    if installation is not None:
        installation.record_use()
        return installation

    enforce_rate_limits(installation_per_address=caller.address)
    return Installation.objects.get_or_create(id_digest=caller.installation_digest)[0]
