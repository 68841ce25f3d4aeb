import gzip
import re

from django.http import FileResponse, HttpResponse, HttpResponseNotModified
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework.request import Request

from apps.content import selectors
from apps.content.errors import ContentUnavailableError, TemplateNotFoundError
from apps.content.serializers import ContentReleaseSerializer
from apps.core.schema import describe_errors
from apps.core.views import PublicView

ACCEPTS_GZIP_PATTERN = re.compile(r"\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))", re.IGNORECASE)


class ContentView(PublicView):
    @extend_schema(
        operation_id="getContent",
        parameters=[
            OpenApiParameter("since", str, description="The rulesetVersion that the app holds.")
        ],
        responses={
            200: ContentReleaseSerializer,
            304: OpenApiResponse(description="`since` is the active version."),
            **describe_errors(ContentUnavailableError),
        },
    )
    def get(self, request: Request) -> HttpResponse:
        """Return the whole active release, unless the app already has it."""
        release = selectors.get_active_release()
        if release is None:
            raise ContentUnavailableError

        headers = {"Cache-Control": "no-store", "Vary": "Accept-Encoding"}
        if request.query_params.get("since") == release.version:
            return HttpResponseNotModified(headers=headers)
        body = selectors.load_compressed_body(release.id)
        if ACCEPTS_GZIP_PATTERN.search(request.headers.get("Accept-Encoding", "")):
            headers["Content-Encoding"] = "gzip"
        else:
            body = gzip.decompress(body)
        return HttpResponse(body, content_type="application/json", headers=headers)


class FormFileView(PublicView):
    @extend_schema(
        operation_id="getFormTemplate",
        parameters=[
            OpenApiParameter(
                "sha256",
                str,
                description="The hash that the app expects. Another hash gives a 404.",
            )
        ],
        responses={
            (200, "application/pdf"): OpenApiTypes.BINARY,
            **describe_errors(TemplateNotFoundError),
        },
    )
    def get(self, request: Request, template_id: str) -> FileResponse:
        """Return the blank PDF whose hash the active release pins."""
        form_file = selectors.get_published_form_file(template_id)
        expected_sha256 = request.query_params.get("sha256")
        if form_file is None or expected_sha256 not in (None, form_file.sha256):
            raise TemplateNotFoundError

        try:
            stream = form_file.file.open("rb")
        except FileNotFoundError as error:
            raise TemplateNotFoundError from error
        return FileResponse(
            stream,
            content_type="application/pdf",
            filename=f"{template_id}.pdf",
            # The app keeps its own copy. One in the phone's HTTP cache would outlive an erasure.
            headers={"Cache-Control": "no-store"},
        )
