"""Selects the main sum at stake in a letter: owed, withheld, suspended, charged or granted."""

import re
from collections import defaultdict
from decimal import Decimal

from apps.assistant.letters.cues import Cues, Mention, find_mentions, score_cues

MIN_AMOUNT_SCORE = 1
ARITHMETIC_WEIGHT = 1.5
REPETITION_WEIGHT = 0.5

# Five digits without any separator are an amount whose decimal comma the OCR lost: no match.
_AMOUNT = re.compile(
    r"(?<![\d/])(?<!\d[,.])(?P<euros>\d{1,3}(?:[ .]\d{3}){1,2}|\d{1,4}|\d{5,7}(?=[,.]\d))"
    r"(?:(?:[,.] ?(?P<cents>\d{1,2}))? ?(?:€|eur(?:os?)?\b|e\b)(?:(?<=€)(?P<suffix>\d\d)\b)?"
    r"|,(?P<column_cents>\d\d)\W*$)"
)

_CUES_BEFORE: Cues = {
    r"(nous|me) (devez|restez devoir)|redevable|reste\w* (a|du)|restant (a|du)": 5,
    r"(solde|net|somme|montant|total) a (payer|regler|rembourser|reverser|votre charge)": 5,
    r"trop[- ](percu|verse)|\bindue?s?\b|indument|a tort|en trop|dette|creance|arriere": 4,
    r"solde (du|debiteur de charges|en (notre|ma|votre) faveur)|sommes? dues?|complement de": 4,
    r"penalite|amende|saisie|impaye|mise? en demeure|mettons en demeure|commandement": 3,
    r"retenues?\b|retenu|retiens|retenons|conserv|gard(e|ons)\b|dedui[st]": 3,
    r"rembourser|reverser|\bregler|\bpayer|acquitter|reclam|regulariser": 3,
    r"suspen|interromp|supprim|bloqu": 3,
    r"nouveau (montant|loyer)|desormais|(passe\w*|portee?|ramenee?|reduite?|revise) a\b": 3,
    r"\btota(l|ux)|au total|cumul": 2.5,
    r"\bfrais\b": 1,
    r"accord(e|ee|ons)\b|attribu|recevrez|percevrez|verserons|allez recevoir|avez droit|rappel": 2,
    r"s'eleve|montant|somme de|soit\W*$": 1,
    r"annuel|par an\b": -2,
    r"=\W*$": 2,
    r"plafon|seuil|maximum|minimum|limite de|insaisissable|autorise|au-dela|superieur": -5,
    r"aviez droit|auriez du|\betait de|actuel|ancien|jusqu'ici|au lieu de|initial": -3,
    r"deja (verse|paye|regle|rembours|retenu|recup)|provisions?|acompte": -3,
    r"(ressources|revenus|salaires?|quotient|capital)\b[^,]{0,45}(,? soit)?\W*$": -3,
    r"solde (de votre|du) compte|compte presente un solde|nouveau solde|ancien solde": -2,
    r"(mensualites?|echeances?|versements|fois) de\W*$|a raison de\W*$|\bdont\W*$|\d ?x\W*$": -5,
    r"retiendrons|(retenue|prelevement)s? mensuel|par exemple": -2,
    r"a defaut|sans (reglement|paiement)": -2,
    r"cheque de\W*$|restitu\w+ (donc )?(la somme de )?$|(a vous|solde) restitu": -2,
}
_CUES_AFTER: Cues = {
    r"^ ?(\w+ ){0,3}(en trop|a tort|indument|de trop)": 5,
    r"^[^,]{0,30}(reste\w* (du|a )|impaye|a (payer|regler|rembourser))": 3,
    r"^[^.]{0,30}(est|ont|sera|ete) ?(donc )?(suspendu|retenu|preleve|debite|bloque|saisi)": 3,
    r"^ ?de (frais|penalite|dette|retard|loyers? impaye)": 2,
    r"^[^,]{0,20}(chaque mois|par mois|mensuel|/ ?mois)": -1,
    r"^ ?(brut |net )?(par|/|la|l') ?(jour|an\b|boite|acte|operation|incident|min|unite|rejet)": -5,
    r"^ ?(de (salaires?|ressources|revenus)|alors que|au lieu de|chacun)": -3,
}


def extract_amount(sentences: list[str]) -> Decimal | None:
    """Return the best-scoring amount in euros, or None when no amount is presented as at stake."""
    scores_by_amount: dict[Decimal, list[float]] = defaultdict(list)
    for mention in find_mentions(_AMOUNT, sentences):
        score = score_cues(_CUES_BEFORE, mention.before) + score_cues(_CUES_AFTER, mention.after)
        scores_by_amount[_parse_amount(mention)].append(score)
    scores_by_amount.pop(Decimal(0), None)
    amounts = set(scores_by_amount)

    def score_amount(amount: Decimal) -> float:
        scores = scores_by_amount[amount]
        return (
            max(scores)
            + REPETITION_WEIGHT * (len(scores) > 1)
            + ARITHMETIC_WEIGHT * _is_sum_or_difference(amount, amounts - {amount})
        )

    best_amount = max(scores_by_amount, key=score_amount, default=None)
    if best_amount is None or score_amount(best_amount) < MIN_AMOUNT_SCORE:
        return None
    return best_amount


def _parse_amount(mention: Mention) -> Decimal:
    match = mention.match
    cents = match["cents"] or match["suffix"] or match["column_cents"] or "0"
    euros = re.sub(r"\D", "", match["euros"])
    return Decimal(f"{euros}.{cents}")


def _is_sum_or_difference(amount: Decimal, other_amounts: set[Decimal]) -> bool:
    """A computed figure (a total, or received minus due) is usually the letter's conclusion."""
    return any({amount - other, amount + other} & other_amounts for other in other_amounts)
