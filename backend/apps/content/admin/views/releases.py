from uuid import UUID

from django import forms
from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect

from apps.content.admin.changes import compare_snapshots
from apps.content.admin.previews import preview_release
from apps.content.admin.views.base import BackOfficeView
from apps.content.exceptions import ContentError
from apps.content.models import ContentItem, ContentRelease, ItemStatus
from apps.content.selectors import get_active_version
from apps.content.services import releases
from apps.content.snapshots import JsonObject
from apps.content.tasks import queue_activation


class ReasonForm(forms.Form):
    reason = forms.CharField(
        label="Motif",
        label_suffix="",
        max_length=500,
        help_text="Gardé dans l’historique, par exemple « Revalorisation du RSA ».",
    )


class NewReleaseView(BackOfficeView):
    """Previews a candidate release and publishes it."""

    def create_release(self, reason: str) -> ContentRelease:
        raise NotImplementedError

    def render_form(self, form: ReasonForm) -> HttpResponse:
        raise NotImplementedError

    def get(self, request: HttpRequest, **kwargs: object) -> HttpResponse:
        return self.render_form(ReasonForm())

    def post(self, request: HttpRequest, **kwargs: object) -> HttpResponse:
        form = ReasonForm(request.POST)
        if not form.is_valid():
            return self.render_form(form)
        try:
            release = self.create_release(form.cleaned_data["reason"])
        except ContentError as error:
            self.report_refusal(error)
            return self.render_form(form)
        queue_activation(release.id)
        return redirect("admin:content_contentrelease_change", release.id)

    def render_candidate(
        self, template_name: str, base: JsonObject, candidate: JsonObject, **context: object
    ) -> HttpResponse:
        changes = compare_snapshots(base, candidate)
        preview = preview_release(base, candidate) if changes else None
        return self.render_page(template_name, {"changes": changes, "preview": preview, **context})


class PublishView(NewReleaseView):
    def create_release(self, reason: str) -> ContentRelease:
        return releases.publish_reviewed_items(
            author=self.editor,
            reason=reason,
            changes_digest=self.request.POST.get("changes_digest", ""),
        )

    def render_form(self, form: ReasonForm) -> HttpResponse:
        base = releases.get_latest_release().load_snapshot()
        items = list(ContentItem.objects.filter(status=ItemStatus.REVIEWED))
        return self.render_candidate(
            "content/publish.html",
            base,
            releases.build_candidate(base, items),
            title="Publier",
            form=form,
            changes_digest=releases.compute_changes_digest(items),
            drafts=ContentItem.objects.filter(status=ItemStatus.DRAFT),
        )


class RestoreView(NewReleaseView):
    def get_release(self) -> ContentRelease:
        return get_object_or_404(ContentRelease, id=self.kwargs["release_id"])

    def create_release(self, reason: str) -> ContentRelease:
        release = self.get_release()
        return releases.restore_release(
            release=release,
            author=self.editor,
            reason=f"Retour à la version {release.version} : {reason}",
        )

    def render_form(self, form: ReasonForm) -> HttpResponse:
        release = self.get_release()
        return self.render_candidate(
            "content/restore.html",
            releases.get_latest_release().load_snapshot(),
            release.load_snapshot(),
            title=f"Revenir à la version {release.version}",
            form=form,
        )


class ReleaseView(BackOfficeView):
    def get(self, request: HttpRequest, release_id: UUID) -> HttpResponse:
        release = get_object_or_404(ContentRelease, id=release_id)
        previous = ContentRelease.objects.filter(
            sequence_number__lt=release.sequence_number
        ).first()
        context = {
            "title": f"Version {release.version}",
            "release": release,
            "previous": previous,
            "is_active": release.version == get_active_version(),
            "changes": previous
            and compare_snapshots(previous.load_snapshot(), release.load_snapshot()),
        }
        return self.render_page("content/release.html", context)

    def post(self, request: HttpRequest, release_id: UUID) -> HttpResponse:
        """Activate the release without the worker."""
        releases.activate_release(get_object_or_404(ContentRelease, id=release_id).id)
        messages.success(request, "Mise en ligne terminée.")
        return redirect(request.path)
