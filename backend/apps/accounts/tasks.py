from celery import shared_task

from apps.accounts import retention


@shared_task
def delete_expired_records() -> None:
    retention.delete_expired_credentials()
    retention.delete_inactive_data()
    retention.delete_orphaned_photos()
