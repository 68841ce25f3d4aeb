from io import BytesIO, StringIO

from django.core.management import call_command
from django.forms import BaseForm
from django.http import QueryDict
from pypdf import PdfWriter
from pypdf.generic import ArrayObject, DictionaryObject, NameObject, TextStringObject

from apps.content.models import ContentItem, ItemStatus
from apps.content.selectors import get_active_release
from apps.content.services import items, releases


def get_item(section, slug):
    return ContentItem.objects.get(section=section, slug=slug)


def load_active_snapshot():
    return get_active_release().load_snapshot()


def edit_item(item, editor, **changes):
    item.refresh_from_db()
    return items.save_draft(
        item_id=item.pk, revision=item.revision, data=item.data | changes, editor=editor
    )


def approve_item(item, reviewer):
    item.refresh_from_db()
    items.approve_item(item_id=item.pk, revision=item.revision, reviewer=reviewer)


def compute_reviewed_digest():
    return releases.compute_changes_digest(ContentItem.objects.filter(status=ItemStatus.REVIEWED))


def publish_items(author):
    release = releases.publish_reviewed_items(
        author=author, reason="Test", changes_digest=compute_reviewed_digest()
    )
    releases.activate_release(release.id)
    return release


def run_command(name, *arguments):
    output = StringIO()
    call_command(name, *map(str, arguments), stdout=output)
    return output.getvalue()


def read_form_data(forms: list[BaseForm]) -> QueryDict:
    """What a browser submits for `forms` when nothing is touched."""
    data = QueryDict(mutable=True)
    for field in (field for form in forms for field in form):
        value = field.value()
        if isinstance(value, list):
            data.setlist(field.html_name, value)
        elif value is not None and value is not False:
            data[field.html_name] = "on" if value is True else str(value).replace("\n", "\r\n")
    return data


def read_page_data(page_forms) -> QueryDict:
    rows = [form for formset in page_forms.formsets for form in (formset.management_form, *formset)]
    return read_form_data([page_forms.form, *rows])


def submit_page(client, url, changes):
    """Open an editing page, change some of its inputs and save."""
    context = client.get(url).context
    if "page_forms" in context:
        data = read_page_data(context["page_forms"])
    else:
        data = read_form_data([context["form"]])
    return client.post(
        url, {**dict(data.lists()), "revision": context.get("revision") or 0, **changes}
    )


def read_text(response):
    return response.content.decode().replace("\u00a0", " ")


def generate_pdf(*field_names, password=None):
    writer = PdfWriter()
    writer.add_blank_page(595, 842)
    fields = [
        DictionaryObject(
            {NameObject("/FT"): NameObject("/Tx"), NameObject("/T"): TextStringObject(name)}
        )
        for name in field_names
    ]
    writer.root_object[NameObject("/AcroForm")] = DictionaryObject(
        {NameObject("/Fields"): ArrayObject(fields)}
    )
    if password is not None:
        writer.encrypt(password)
    stream = BytesIO()
    writer.write(stream)
    return stream.getvalue()
