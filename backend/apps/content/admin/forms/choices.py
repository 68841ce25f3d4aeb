"""French labels of the values that the app's schemas enumerate."""

CATEGORIES = {
    "housing": "Logement",
    "income": "Revenus",
    "work": "Travail",
    "family": "Famille",
    "education": "Études",
    "health": "Santé",
    "disability": "Handicap",
    "senior": "Retraite et grand âge",
    "energy": "Énergie",
    "transport": "Transports",
    "bank": "Banque",
    "procedures": "Démarches",
}

UNITS = {
    "eur": "€",
    "eur_hour": "€ par heure",
    "eur_day": "€ par jour",
    "eur_month": "€ par mois",
    "eur_quarter": "€ par trimestre",
    "eur_year": "€ par an",
    "ratio": "Pourcentage",
    "count": "Nombre entier",
    "number": "Coefficient",
    "year": "Années",
    "month": "Mois",
    "week": "Semaines",
    "day": "Jours",
    "hour": "Heures",
    "km": "Kilomètres",
}

PERIODS = {
    "monthly": "Par mois",
    "yearly": "Par an",
    "one_off": "En une fois",
    "in_kind": "En nature",
    "loan_or_guarantee": "Prêt ou garantie",
}

ESTIMATES = {
    "formula": "Montant calculé",
    "maximum": "Montant maximal (« jusqu’à »)",
    "none": "Éligibilité seule",
}

STATUSES = {
    "eligible": "Éligible",
    "maybe": "À confirmer",
    "not_eligible": "Non éligible",
    "unavailable": "Calcul indisponible",
}

RULE_TYPES = {
    "bool": "Oui ou non",
    "double": "Nombre",
    "string": "Texte",
    "numbers": "Liste de nombres",
    "children": "Liste d’enfants",
}

CLAIM_TYPES = {
    "deposit": "Dépôt de garantie",
    "bank_fees": "Frais bancaires",
    "cdd_bonus": "Prime de fin de contrat",
}

DEADLINE_KINDS = {
    "fixed": "À une date fixe",
    "yearly": "Chaque année",
    "after_event": "Après un événement",
}

ANSWERS = {
    "birthName": "Nom de naissance",
    "firstNames": "Prénoms",
    "fullName": "Nom complet",
    "birthDate": "Date de naissance",
    "addressLine": "Numéro et rue",
    "postcode": "Code postal",
    "city": "Commune",
    "fullAddress": "Adresse complète",
    "familyStatus": "Situation de famille",
    "householdSize": "Personnes du foyer",
    "childCount": "Nombre d’enfants",
    "housingStatus": "Situation de logement",
    "monthlyRent": "Loyer mensuel",
    "employment": "Activité",
    "monthlyNetIncome": "Revenu net mensuel",
    "partnerBirthDate": "Date de naissance du conjoint",
    "partnerEmployment": "Activité du conjoint",
    "partnerIncome": "Revenu du conjoint",
    "monthlyChildSupport": "Pension alimentaire",
    "parentsAnnualIncome": "Revenu annuel des parents",
    "referenceTaxIncome": "Revenu fiscal de référence",
}

FORM_LAYOUTS = {
    "field": "Dans un champ",
    "cells": "Réparti sur plusieurs champs",
    "position": "À une position de la page",
    "manual": "À compléter par l’usager",
}

FORM_VALUES = {
    key: ANSWERS[key]
    for key in (
        "birthName",
        "firstNames",
        "birthDate",
        "partnerBirthDate",
        "addressLine",
        "postcode",
        "city",
        "fullAddress",
    )
} | {
    "birthNameThenFirstNames": "Nom de naissance, puis prénoms",
    "streetNumber": "Numéro dans la rue",
    "streetName": "Nom de la rue",
    "addressComplement": "Complément d’adresse",
    "workIncome": "Revenu d’activité",
    "retirementIncome": "Retraite",
    "unemploymentIncome": "Allocation chômage",
    "partnerWorkIncome": "Revenu d’activité du conjoint",
    "partnerRetirementIncome": "Retraite du conjoint",
    "partnerUnemploymentIncome": "Allocation chômage du conjoint",
    "childSupport": "Pension alimentaire",
}
