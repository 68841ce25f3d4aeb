from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.schema import describe_errors
from apps.core.serializers import HealthSerializer


class PublicView(APIView):
    """A route that ignores credentials."""

    authentication_classes = []
    permission_classes = [AllowAny]


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, **describe_errors()})
    def get(self, request: Request) -> Response:
        """Report whether this process can query the database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
