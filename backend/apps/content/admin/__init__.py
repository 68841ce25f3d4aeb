from django.contrib import admin

from apps.content import models
from apps.content.admin import item_admins
from apps.content.admin.release_admin import ReleaseAdmin

admin.site.register(models.Parameter, item_admins.ParameterAdmin)
admin.site.register(models.Benefit, item_admins.BenefitAdmin)
admin.site.register(models.RuleGroup, item_admins.RuleHolderAdmin)
admin.site.register(models.FactSheet, item_admins.FactSheetAdmin)
admin.site.register(models.DailyQuestion, item_admins.DailyQuestionAdmin)
admin.site.register(models.FormTemplate, item_admins.FormTemplateAdmin)
admin.site.register(models.SearchList, item_admins.ItemAdmin)
admin.site.register(models.ContentRelease, ReleaseAdmin)
