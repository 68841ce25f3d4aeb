from django.contrib.admin.apps import AdminConfig


class PasswordAdminConfig(AdminConfig):
    """The back office without its second factor, for the test logins."""

    default_site = "apps.accounts.admin_site.BackOfficeSite"
