from django.urls import path

from apps.entitlements.views import EntitlementView, VerifyReceiptView

urlpatterns = [
    path("entitlement", EntitlementView.as_view()),
    path("entitlement/verify", VerifyReceiptView.as_view()),
]
