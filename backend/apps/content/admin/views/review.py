from django.contrib import messages
from django.db.models import Q
from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest
from django.shortcuts import redirect

from apps.content.admin.changes import compare_item
from apps.content.admin.previews import preview_release, render_sheet_preview
from apps.content.admin.views.base import ItemView
from apps.content.exceptions import ContentError
from apps.content.models import ContentItem, ItemStatus
from apps.content.services import items
from apps.content.services.releases import build_candidate, get_latest_release
from apps.content.snapshots import Section

CONFIRMATIONS = {
    "approve": "Relecture validée.",
    "revoke": "Renvoyé en brouillon.",
    "discard": "Modifications abandonnées.",
    "withdraw": "Retrait demandé.",
}


class ReviewView(ItemView):
    """Shows how the item differs from its published value, and moves it through review."""

    def get(self, request: HttpRequest, item_id: int) -> HttpResponse:
        item = self.item
        context: dict[str, object] = {
            "is_own_draft": item.status == ItemStatus.DRAFT and item.edited_by == self.editor
        }
        if item.section == Section.SHEETS and not item.is_withdrawn:
            context["sheet_preview"] = render_sheet_preview(item.data["body"])
        if item.status != ItemStatus.PUBLISHED:
            base = get_latest_release().load_snapshot()
            # A draft often relies on its author's other drafts, such as a rule on a new parameter.
            other_pending_items = ContentItem.objects.filter(
                Q(status=ItemStatus.REVIEWED)
                | Q(status=ItemStatus.DRAFT, edited_by=item.edited_by, edited_by__isnull=False)
            ).exclude(pk=item.pk)
            context |= {
                "changes": [compare_item(item.key, base[item.section].get(item.slug), item.value)],
                "other_pending_items": other_pending_items,
                "preview": preview_release(
                    base, build_candidate(base, [item, *other_pending_items])
                ),
            }
        return self.render_tab("review", "content/review.html", context)

    def post(self, request: HttpRequest, item_id: int) -> HttpResponse:
        action = request.POST.get("action", "")
        if action not in CONFIRMATIONS:
            return HttpResponseBadRequest()
        try:
            self.apply_action(action)
        except ContentError as error:
            self.report_refusal(error)
        else:
            self.log_change(CONFIRMATIONS[action])
            messages.success(request, CONFIRMATIONS[action])
        return redirect(request.path)

    def apply_action(self, action: str) -> None:
        item_id, revision = self.item.pk, self.revision
        match action:
            case "approve":
                items.approve_item(item_id=item_id, revision=revision, reviewer=self.editor)
            case "revoke":
                items.revoke_approval(item_id=item_id, revision=revision)
            case "discard":
                items.discard_changes(item_id=item_id, revision=revision, editor=self.editor)
            case "withdraw":
                items.withdraw_item(item_id=item_id, revision=revision, editor=self.editor)
