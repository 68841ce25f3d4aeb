from datetime import timedelta

import factory
from django.utils import timezone

from apps.entitlements.models import Entitlement, Plan, Purchase
from apps.entitlements.quota import get_current_month_key


class EntitlementFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Entitlement

    month_key = factory.LazyFunction(get_current_month_key)


class PurchaseFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Purchase

    store = "fake"
    transaction_id = factory.Sequence(lambda index: f"transaction-{index}")
    plan = Plan.PASS7
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=7))
