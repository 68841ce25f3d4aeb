from celery import shared_task

from apps.entitlements.quota import reset_past_month_counts


@shared_task
def reset_monthly_quotas() -> None:
    reset_past_month_counts()
