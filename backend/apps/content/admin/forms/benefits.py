from django import forms

from apps.content.admin.forms import choices
from apps.content.admin.forms.base import JsonForm, RowForm, RowList, UnionRowForm
from apps.content.admin.forms.fields import (
    FormulaField,
    HttpsUrlField,
    IdentifierField,
    IsoDateField,
    ItemField,
    JsonPairsField,
    LinesField,
    NumberField,
    ObjectPresenceField,
    OptionalLinesField,
    OptionField,
    PairsField,
    TextField,
)
from apps.content.snapshots import JsonObject, Section

BENEFIT_LIST_HELP = "Un identifiant d’aide par ligne."
MESSAGE_HELP = "Affiché à l’usager. {nom} insère la valeur d’un barème ou d’une règle."


class BenefitForm(JsonForm):
    title = TextField("Titre")
    summary = TextField("Résumé", rows=2)
    payer = TextField("Organisme payeur")
    category = OptionField("Thème", choices.CATEGORIES)
    provides = TextField(
        "Ce que l’aide apporte", required=False, help_text="Affiché quand il n’y a pas de montant."
    )
    amount_note = TextField("Précision sur le montant", required=False)
    is_automatic = forms.BooleanField(label="Versée sans demande", required=False)
    payment_timing = TextField("Quand l’aide est versée", rows=2)
    claim_window = TextField("Quand faire la demande", rows=2, required=False)
    notes = LinesField("À savoir", rows=4, required=False, help_text="Une remarque par ligne.")
    documents = LinesField(
        "Documents à réunir", rows=4, required=False, help_text="Un document par ligne."
    )
    official_url = HttpsUrlField("Site officiel de la demande")
    form_template_id = ItemField("Formulaire officiel", Section.FORMS, required=False)
    sheet_id = ItemField("Fiche associée", Section.SHEETS, required=False)


class CalculationForm(JsonForm):
    period = OptionField("Rythme de versement", choices.PERIODS)
    estimate = OptionField("Estimation", choices.ESTIMATES)
    conditions = LinesField(
        "Conditions à remplir", rows=5, help_text="Un identifiant de règle par ligne."
    )
    amount = IdentifierField("Règle du montant", required=False)
    variant = IdentifierField("Règle de la variante", required=False)
    steps = LinesField(
        "Détail du calcul",
        rows=5,
        required=False,
        help_text="Les règles montrées à l’usager, un identifiant par ligne.",
    )
    variant_labels = PairsField(
        "Noms des variantes", rows=2, required=False, help_text="Un par ligne : variante = nom."
    )
    replaces_pay = ObjectPresenceField(label="Cette aide remplace un salaire", required=False)
    replaces_pay__lost_when = IdentifierField(
        "Règle qui dit que le salaire est perdu",
        required=False,
        help_text="L’aide n’entre dans le total que dans ce cas.",
    )
    excludes = OptionalLinesField("Aides non cumulables", rows=2, help_text=BENEFIT_LIST_HELP)
    reduces = OptionalLinesField("Aides diminuées d’autant", rows=2, help_text=BENEFIT_LIST_HELP)


class RuleGroupForm(JsonForm):
    title = TextField("Titre")


class RuleForm(JsonForm):
    label = TextField("Nom")
    type = OptionField("Résultat", choices.RULE_TYPES)
    unit = OptionField("Unité", choices.UNITS, required=False)
    formula = FormulaField("Formule", rows=8)
    matched_message = TextField(
        "Message si la condition est remplie", rows=2, required=False, help_text=MESSAGE_HELP
    )
    failed_message = TextField(
        "Message si elle ne l’est pas", rows=2, required=False, help_text=MESSAGE_HELP
    )


class ProcedureStepForm(RowForm):
    title = TextField("Titre de l’étape")
    description = TextField("Description", rows=2)


class CopyAnswerForm(RowForm):
    label = TextField("Libellé sur le site officiel")
    answer = OptionField("Réponse du dossier", choices.ANSWERS)


class DeadlineForm(UnionRowForm):
    kind_field_name = "kind"
    field_names_by_kind = {
        "fixed": ("date",),
        "yearly": ("day", "month"),
        "after_event": ("event_label", "offset__months", "offset__days", "repeat_every_months"),
    }

    id = IdentifierField("Identifiant")
    label = TextField("Action à faire")
    kind = OptionField("Quand", choices.DEADLINE_KINDS)
    date = IsoDateField("Date")
    day = forms.IntegerField(label="Jour", min_value=1, max_value=31)
    month = forms.IntegerField(label="Mois", min_value=1, max_value=12)
    event_label = TextField("Date demandée à l’usager")
    offset__months = forms.IntegerField(label="Mois après", required=False)
    offset__days = forms.IntegerField(label="Jours après", required=False)
    repeat_every_months = forms.IntegerField(
        label="Répéter tous les (mois)", min_value=1, required=False
    )

    def build_value(self) -> JsonObject:
        data = super().build_value()
        return data | {"offset": data.get("offset", {})} if data["kind"] == "after_event" else data


class ScenarioForm(RowForm):
    name = TextField("Nom du cas")
    date = IsoDateField("Date du calcul")
    expected__status = OptionField("Résultat attendu", choices.STATUSES)
    expected__amount = NumberField("Montant attendu", required=False)
    expected__variant = TextField("Variante attendue", required=False)
    profile = JsonPairsField("Situation", rows=4, required=False)


PROCEDURE_STEPS = RowList(
    "procedureSteps",
    "Étapes de la démarche",
    "Ajouter une étape",
    ProcedureStepForm,
    is_ordered=True,
)
COPY_ANSWERS = RowList("copyAnswers", "Réponses à copier", "Ajouter une réponse", CopyAnswerForm)
DEADLINES = RowList(
    "deadlines", "Échéances", "Ajouter une échéance", DeadlineForm, unique_field_name="id"
)
SCENARIOS = RowList(
    "scenarios",
    "Cas de test",
    "Ajouter un cas",
    ScenarioForm,
    help_text="Chaque cas est recalculé à sa date avant toute publication. "
    "Tirez le résultat attendu de la source officielle. "
    "La situation s’écrit à raison d’une ligne nom = valeur par réponse.",
)
