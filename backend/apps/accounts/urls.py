from django.urls import path

from apps.accounts.deletion_page import handle_deletion_page
from apps.accounts.views import AccountView, LogoutView, RequestCodeView, VerifyCodeView

urlpatterns = [
    path("auth/request-code", RequestCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("account", AccountView.as_view()),
    path("account/delete", handle_deletion_page),
]
