from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("apps.core.urls")),
    path("", include("apps.accounts.urls")),
    path("", include("apps.entitlements.urls")),
    path("", include("apps.content.urls")),
    path("", include("apps.assistant.urls")),
]

handler400 = "apps.core.exception_handlers.handle_bad_request"
handler404 = "apps.core.exception_handlers.handle_not_found"
handler500 = "apps.core.exception_handlers.handle_server_error"
