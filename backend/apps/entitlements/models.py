from django.db import models
from django.db.models import Q

from apps.accounts.models import Installation, User
from apps.core.models import BaseModel


class Plan(models.TextChoices):
    FREE = "free"
    MONTHLY = "monthly"
    PASS7 = "pass7"


PAID_PLANS = [Plan.MONTHLY, Plan.PASS7]


class Entitlement(BaseModel):
    """The topic counter of one installation or one user. The plan is read from Purchase."""

    installation = models.OneToOneField(Installation, null=True, on_delete=models.CASCADE)
    user = models.OneToOneField(User, null=True, on_delete=models.CASCADE)
    month_key = models.CharField(max_length=7)
    topics_used = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="entitlement_has_one_owner",
                condition=Q(installation__isnull=True, user__isnull=False)
                | Q(installation__isnull=False, user__isnull=True),
            )
        ]

    def __str__(self) -> str:
        return str(self.id)


class Purchase(BaseModel):
    """A verified store transaction. It outlives its owner, so that it can be restored."""

    store = models.CharField(max_length=32)
    transaction_id = models.CharField(max_length=255)
    plan = models.CharField(max_length=16, choices=Plan)
    expires_at = models.DateTimeField()
    installation = models.ForeignKey(Installation, null=True, on_delete=models.SET_NULL)
    user = models.ForeignKey(User, null=True, on_delete=models.SET_NULL)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="purchase_unique_transaction", fields=["store", "transaction_id"]
            ),
            models.CheckConstraint(
                name="purchase_has_at_most_one_owner",
                condition=Q(installation__isnull=True) | Q(user__isnull=True),
            ),
            models.CheckConstraint(name="purchase_plan_is_paid", condition=Q(plan__in=PAID_PLANS)),
        ]

    def __str__(self) -> str:
        return str(self.id)
