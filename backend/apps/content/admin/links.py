from django.urls import reverse

from apps.content import models

ITEM_MODELS: dict[str, type[models.ContentItem]] = {
    model.SECTION: model
    for model in (
        models.Parameter,
        models.RuleGroup,
        models.Benefit,
        models.FactSheet,
        models.DailyQuestion,
        models.FormTemplate,
        models.SearchList,
    )
}


def get_section_url(section: str, page_name: str = "changelist", *arguments: object) -> str:
    model_name = ITEM_MODELS[section]._meta.model_name
    return reverse(f"admin:content_{model_name}_{page_name}", args=arguments)


def get_item_url(item: models.ContentItem, page_name: str = "change", *arguments: object) -> str:
    return get_section_url(item.section, page_name, item.pk, *arguments)
