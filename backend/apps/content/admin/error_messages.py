"""The validator's errors in French. frontend's errorCodes.ts lists the codes and details."""

from dataclasses import dataclass

from apps.content.admin.forms.base import get_key_path
from apps.content.admin.forms.choices import RULE_TYPES, STATUSES
from apps.content.admin.links import get_item_url
from apps.content.admin.numbers import format_number
from apps.content.admin.pages import PAGES
from apps.content.models import ContentItem
from apps.content.snapshots import JsonObject, Section

MAX_ERROR_COUNT = 50

CAUSES = {
    "invalid_schema": "Cette information manque ou n’a pas la forme attendue.",
    "unknown_key": "L’application ne connaît pas le réglage « {key} ».",
    "unofficial_url": "{url} n’est pas sur un site officiel autorisé.",
    "duplicate_name": "L’identifiant « {name} » sert déjà à une réponse, un barème ou une règle.",
    "unknown_name": "« {name} » n’est ni une réponse, ni un barème, ni une règle. "
    "Vérifiez son orthographe.",
    "unknown_placeholder": "{{{name}}} ne désigne ni un barème ni une règle.",
    "invalid_placeholder": "{{{name}}} est une liste ou dépend de l’usager. "
    "Cette valeur ne peut pas figurer ici.",
    "unknown_reference": "Le lien vers « {targetId} » est cassé. Ce contenu n’est pas publié.",
    "parameter_without_value": "Aucune valeur n’est en vigueur à la date {date}.",
    "duplicate_parameter_date": "Deux valeurs commencent à la date {date}.",
    "inconsistent_parameter_values": "Les valeurs mélangent nombres, listes et tableaux.",
    "invalid_expression": "Le calcul « {expression} » est mal écrit. "
    "Vérifiez les parenthèses, les opérateurs et la nature des valeurs.",
    "type_mismatch": "Résultat attendu : {expected}. Résultat obtenu : {actual}.",
    "forbidden_operator": "« {operator} » n’est pas permis ici. "
    "Utilisez « Toutes ces conditions », « Une de ces conditions » ou « Si ».",
    "unknown_function": "La fonction « {name} » n’existe pas.",
    "unknown_property": "L’information « {name} » n’existe pas pour un enfant.",
    "integer_literal": "Écrivez {suggestion} au lieu de {literal}.",
    "unknown_option": "« {value} » n’est pas une réponse possible pour « {name} ».",
    "cycle": "Des règles dépendent les unes des autres en boucle : {cycle}.",
    "estimate_mismatch": "Indiquez une règle du montant, sauf si l’estimation est "
    "« Éligibilité seule ».",
    "invalid_scenario": "Le cas « {scenario} » ne peut pas être calculé. Vérifiez sa situation "
    "et sa date.",
    "scenario_failed": "Le cas « {scenario} » échoue. Attendu : {expected}. Obtenu : {actual}.",
    "section_too_large": "Cette rubrique est trop volumineuse pour les téléphones.",
    "missing_pdf_fields": "Ces champs n’existent pas dans le fichier PDF : {names}.",
}
SCHEMA_CAUSES = {
    "too_small": "Il manque au moins un élément, ou la valeur est trop petite.",
    "too_big": "Il y a trop d’éléments, ou la valeur est trop grande.",
}
UNKNOWN_CAUSE = "Ce contenu est refusé. Transmettez le code {code} à l’équipe technique."
DETAIL_LABELS = STATUSES | RULE_TYPES | {"null": "aucun"}
# The detail that an editor or a developer needs besides the French cause.
HINT_LABELS = {"cause": "Règle ou réponse en cause", "message": "Détail technique"}


@dataclass(frozen=True)
class ErrorMessage:
    location: str
    url: str | None
    cause: str
    hints: dict[str, str]


def translate_detail(value: str | float) -> str:
    return DETAIL_LABELS.get(value, value) if isinstance(value, str) else format_number(value)


def describe_cause(error: JsonObject) -> str:
    details = error["details"]
    if details.get("issueCode") in SCHEMA_CAUSES:
        return SCHEMA_CAUSES[details["issueCode"]]
    outcomes = {
        key: translate_detail(details[key]) for key in details.keys() & {"expected", "actual"}
    }
    return CAUSES.get(error["code"], UNKNOWN_CAUSE).format(code=error["code"], **details | outcomes)


def list_hints(error: JsonObject) -> dict[str, str]:
    details, span = error["details"], error.get("range")
    hints = {label: details[key] for key, label in HINT_LABELS.items() if details.get(key)}
    if span and "expression" in details:
        hints["Passage concerné"] = details["expression"][span["start"] : span["end"]]
    return {label: text for label, text in hints.items() if text}


def locate_key(section: str, key: str) -> tuple[str, str]:
    """Return the page that edits the top-level `key` of an item, and the label of its field."""
    for page in PAGES[section]:
        labels = {
            get_key_path(name)[0]: str(field.label)
            for name, field in reversed(page.form_class.base_fields.items())
        } | {row_list.key: row_list.title for row_list in page.row_lists}
        if key in labels:
            return page.name, labels[key]
    return ("files", "Fichier PDF") if key == "sha256" else ("change", key)


def locate_error(error: JsonObject) -> tuple[str, str | None]:
    """Return the French name of the faulty part and the URL of the page that edits it."""
    item = ContentItem.objects.filter(section=error["section"], slug=error.get("itemId")).first()
    if item is None:
        return str(dict(Section.choices).get(error["section"], "Publication")), None

    location = f"{item.get_section_display()} « {item} »"
    rule_name = error.get("ruleName")
    if rule := item.data.get("rules", {}).get(rule_name):
        return f"{location}, règle « {rule['label']} »", get_item_url(item, "rule", rule_name)
    if path := error.get("path"):
        page_name, label = locate_key(item.section, path[0])
        return f"{location}, {label}", get_item_url(item, page_name)
    return location, get_item_url(item)


def describe_errors(errors: list[JsonObject]) -> list[ErrorMessage]:
    return [
        ErrorMessage(*locate_error(error), describe_cause(error), list_hints(error))
        for error in errors[:MAX_ERROR_COUNT]
    ]
