from django.contrib import admin
from django.contrib.auth.admin import UserAdmin
from django.contrib.auth.forms import BaseUserCreationForm
from django.contrib.auth.models import Group
from django.db.models import QuerySet
from django.forms import ModelForm
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html_join
from django_otp.plugins.otp_totp.models import TOTPDevice

from apps.accounts.models import User

# Roles are the two flags of User.
admin.site.unregister(Group)


class StaffCreationForm(BaseUserCreationForm[User]):
    class Meta:
        model = User
        fields = ["email"]


@admin.register(User)
class StaffAdmin(UserAdmin[User]):
    """Lists staff only: claimants' accounts are not visible in the back office."""

    add_form = StaffCreationForm
    add_fieldsets = [(None, {"fields": ["email", "password1", "password2", "is_superuser"]})]
    fieldsets = [
        (None, {"fields": ["email", "password", "render_totp_links", "is_active", "is_superuser"]})
    ]
    readonly_fields = ["render_totp_links"]
    filter_horizontal = []
    list_display = ["email", "is_active", "is_superuser", "last_login"]
    list_filter = ["is_active", "is_superuser"]
    ordering = ["email"]
    search_fields = ["email"]

    @admin.display(description="code à usage unique")
    def render_totp_links(self, user: User) -> str:
        device_ids = TOTPDevice.objects.filter(user=user).values_list("id", flat=True)
        urls = [[reverse("admin:otp_totp_totpdevice_config", args=[pk])] for pk in device_ids]
        return format_html_join(" ", '<a href="{}">Afficher le QR code à scanner</a>', urls)

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).filter(is_staff=True)

    def save_model(
        self, request: HttpRequest, obj: User, form: ModelForm[User], change: bool
    ) -> None:
        obj.is_staff = True
        super().save_model(request, obj, form, change)
        if not change:
            TOTPDevice.objects.create(user=obj, name=obj.email)
