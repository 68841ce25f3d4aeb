from django.contrib import messages
from django.http import FileResponse, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404, redirect

from apps.content.admin.forms.form_templates import PdfUploadForm
from apps.content.admin.links import get_item_url
from apps.content.admin.views.base import ItemView
from apps.content.exceptions import ContentError
from apps.content.models import FormFile
from apps.content.selectors import get_published_form_file
from apps.content.services.form_files import pin_form_file, store_form_file


class FormFilesView(ItemView):
    """Uploads the PDFs of a form template and pins one of them."""

    def get(self, request: HttpRequest, item_id: int) -> HttpResponse:
        return self.render_files(PdfUploadForm())

    def post(self, request: HttpRequest, item_id: int) -> HttpResponse:
        if "pin" in request.POST:
            return self.pin_file(request.POST["pin"])
        form = PdfUploadForm(request.POST, request.FILES)
        if not form.is_valid():
            return self.render_files(form)
        form_file = store_form_file(
            template_slug=self.item.slug, document=form.cleaned_data["file"]
        )
        self.log_change(f"Fichier ajouté : {form_file.sha256}.")
        messages.success(request, "Fichier ajouté.")
        return redirect(request.path)

    def pin_file(self, sha256: str) -> HttpResponse:
        form_file = get_object_or_404(FormFile, template_slug=self.item.slug, sha256=sha256)
        try:
            pin_form_file(
                item=self.item, revision=self.revision, form_file=form_file, editor=self.editor
            )
        except ContentError as error:
            self.report_refusal(error)
            return redirect(self.request.path)
        self.log_change(f"Fichier retenu : {sha256}.")
        messages.success(
            self.request, "Fichier retenu. Il sera servi après relecture et publication."
        )
        return redirect(get_item_url(self.item, "review"))

    def render_files(self, form: PdfUploadForm) -> HttpResponse:
        served_file = get_published_form_file(self.item.slug)
        files = [
            {
                "file": form_file,
                "url": get_item_url(self.item, "file", form_file.sha256),
                "is_served": form_file == served_file,
                "is_pinned": form_file.sha256 == self.item.data.get("sha256"),
                "missing_names": form_file.find_missing_field_names(self.item.data),
            }
            for form_file in FormFile.objects.filter(template_slug=self.item.slug)
        ]
        context = {"form": form, "files": files, "is_served": served_file is not None}
        return self.render_tab("files", "content/form_files.html", context)


class FormFileDownloadView(ItemView):
    def get(self, request: HttpRequest, item_id: int, sha256: str) -> HttpResponseBase:
        form_file = get_object_or_404(FormFile, template_slug=self.item.slug, sha256=sha256)
        try:
            stream = form_file.file.open("rb")
        except FileNotFoundError:
            messages.error(request, "Ce fichier a disparu du serveur. Envoyez-le à nouveau.")
            return redirect(get_item_url(self.item, "files"))
        return FileResponse(stream, as_attachment=True, filename=f"{self.item.slug}.pdf")
