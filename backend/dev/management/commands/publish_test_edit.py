from typing import Any

from django.core.management.base import BaseCommand

from apps.accounts.models import User
from apps.content.models import ContentItem
from apps.content.services.items import approve_item, save_draft
from apps.content.services.releases import compute_changes_digest, publish_reviewed_items
from apps.content.snapshots import Section
from apps.content.tasks import queue_activation


class Command(BaseCommand):
    help = "Edit, review and publish one sheet as the test editors, and print the new version."

    def handle(self, *args: Any, **options: Any) -> None:
        editor, reviewer = User.objects.filter(is_staff=True, is_superuser=False)[:2]
        item = ContentItem.objects.filter(section=Section.SHEETS)[0]
        data = {**item.data, "title": f"{item.data['title']}."}
        item = save_draft(item_id=item.pk, revision=item.revision, data=data, editor=editor)
        approve_item(item_id=item.pk, revision=item.revision, reviewer=reviewer)

        item.refresh_from_db()
        release = publish_reviewed_items(
            author=reviewer, reason="Test de charge", changes_digest=compute_changes_digest([item])
        )
        queue_activation(release.id)
        self.stdout.write(release.version)
