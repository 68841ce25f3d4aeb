from django.contrib.admin.apps import AdminConfig


class TotpAdminConfig(AdminConfig):
    default_site = "apps.accounts.admin_site.TotpBackOfficeSite"
