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
    r"(?:(?:[,.] ?(?P<cents>\d{1,2}))? ?(?:€|eur(?:os?)?\b|(?<=\d\d)e\b)"
    r"(?:(?<=€)(?P<suffix>\d\d)\b)?"
    r"|,(?P<column_cents>\d\d)\W*$)"
)

_MONEY_AT_STAKE = re.compile(
    r"dette|\bindu|trop.percu|impaye|retard de|debiteur|rembourser|restitu|reverser|retenu|"
    r"penalite|suspen|saisie|caution|depot de garantie|frais|regularis|mise en demeure"
)

_CUES_BEFORE: Cues = {
    # The sum at stake.
    r"(nous|me) (devez|restez devoir)|redevable|reste\w* (a|du)|restant (a|du)|\bil reste": 6,
    r"(solde|net|somme|montant|total) a (payer|regler|rembourser|reverser|votre charge)": 5,
    r"trop[- ](percu|verse)|\bindue?s?\b|indument|a tort|en trop|dette|creance|arriere": 4,
    r"solde (du\W*$|debiteur de charges|en (notre|ma) faveur)|(total|sommes?) due?s?\W*$": 4,
    r"penalite|amende|saisie|impaye|mise? en demeure|mettons en demeure|commandement": 3,
    r"retenu|retiens|retenons|conserv|gard(e|er|ons)\b|dedui[srt]": 3,
    r"nous (restituer|verser)|est debiteur de|(rendr|restituer)\w+ pas": 3,
    r"rembourser|reverser|\bregler|\bpayer|acquitter|reclam|regulariser|complement de": 3,
    r"suspen|interromp|supprim|bloqu|cess(e|ons|era)": 3,
    r"nouve(au|l|lle) (montant|loyer|aide|droit)|desormais|(pass|port|ramen|revis)\w+ a\b": 3,
    r"\btota(l|ux)|cumul|difference|\becart": 2.5,
    r"accord(e|ee|ons)\b|attribu|recevrez|percevrez|verserons|allez recevoir|avez droit|rappel": 2,
    r"prelev(e|es|ons)\b|factur(e|es|ons)\b|debit(e|es|ons)\b|=\W*$": 2,
    r"\bfrais\b|(retenue|penalite|dette|indu|trop-percu) (totale? )?de\W*$": 1,
    r"s'eleve|montant|somme de|soit\W*$": 1,
    # Figures that only explain it.
    r"plafon|seuil|maximum|minimum|limite de|insaisissable|autoris|au-dela|superieur|prix": -6,
    r"^\W*(\w+ ){0,2}(ressources|revenus|quotient)\b|\b(un|votre) (salaire|patrimoine)": -4,
    r"(ressources|revenus|salaires?|quotient|capital)\b[^,]{0,45}(,? soit)?\W*$": -3,
    r"aviez (droit|verse)|auriez du|\betait de|actuel|ancien|jusqu'ici|au lieu de|initial": -3,
    r"(deja|avez( depuis)?) (verse|paye|regle|rembourse|retenu|recupere)\b": -3,
    r"provisions?\b|acompte": -3,
    r"avons notifie|avions|a examine|remise (\w+ )?de\W*$|loyer (declare|mensuel|est de)": -3,
    r"solde (de votre|du) compte|compte presente un solde|(nouveau|ancien|votre) solde": -2,
    r"cout(e|era|erait)\b|devis|(votre|un|le) loyer( de)?\W*$": -1,
    r"annuel|par an\b": -4,
    # Instalments, and what is left for the recipient.
    r"(mensualites|echeances|versements|fois|par retenues) de\W*$|a raison de\W*$": -6,
    r"\bdont\W*$|\d ?x\W*$|\(\W*$": -4,
    r"retiendrons|(retenue|prelevement)s? mensuel|par exemple|a defaut|sans (reglement|paie)": -2,
    r"cheque de\W*$|restitu\w+ (donc )?(la somme de )?$|(a vous|solde) restitu|le reste": -2,
}
_CUES_AFTER: Cues = {
    r"^ ?(\w+ ){0,3}(en trop|a tort|indument|de trop)": 5,
    r"^[^,]{0,20}(reste\w*|restant|demeure\w*) (du|a |impaye)": 7,
    r"^[^,]{0,30}(impaye|a (payer|regler|rembourser))": 3,
    r"^[^.]{0,60}(est|ont|sera|ete) ?(donc )?(suspendu|interromp|supprim|retenu|bloque|saisi)": 3,
    r"^[^.]{0,40}((est|ont|sera|ete) ?(donc )?(preleve|debite|facture)|plus (etre )?(vers|pay))": 3,
    r"^ ?de (frais|penalite|dette|retard|commissions|loyers? impaye)": 2,
    r"^[^,]{0,20}(chaque mois|par mois|mensuel|/ ?mois)": -1,
    r"^ ?(brut |net )?(par|/|la|l') ?(jour|an\b|boite|acte|operation|incident|min|unite|rejet)": -5,
    r"^ ?(de (salaires?|ressources|revenus)|alors que|au lieu de|chacun)": -3,
}
_CUES_IN_NEXT_SENTENCE: Cues = {
    r"(regler|payer|rembourser|reverser|retenir|recuperer) (cette somme|ce montant|ce solde)": 2,
    r"(cette somme|ce montant|ce versement|ce paiement)[^.]{0,40}(retenu|suspendu|regle|du\b)": 2,
}


def extract_amount(sentences: list[str]) -> Decimal | None:
    """Return the best-scoring amount in euros, or None when no amount is presented as at stake."""
    scores_by_amount: dict[Decimal, list[float]] = defaultdict(list)
    for mention in find_mentions(_AMOUNT, sentences):
        scores_by_amount[_parse_amount(mention)].append(
            score_cues(_CUES_BEFORE, mention.before)
            + score_cues(_CUES_AFTER, mention.after)
            + score_cues(_CUES_IN_NEXT_SENTENCE, mention.next_sentence)
        )
    scores_by_amount.pop(Decimal(0), None)
    amounts = set(scores_by_amount)

    def score_amount(amount: Decimal) -> float:
        scores = scores_by_amount[amount]
        return (
            max(scores)
            + REPETITION_WEIGHT * (len(scores) > 1)
            + ARITHMETIC_WEIGHT * _is_sum_or_difference(amount, amounts - {amount})
        )

    # In a letter about money owed or withheld, an amount needs no cue of its own.
    min_score = 0 if _MONEY_AT_STAKE.search(" ".join(sentences)) else MIN_AMOUNT_SCORE
    candidates = [amount for amount in amounts if score_amount(amount) >= min_score]
    return max(candidates, key=lambda amount: (score_amount(amount), amount), default=None)


def _parse_amount(mention: Mention) -> Decimal:
    match = mention.match
    cents = match["cents"] or match["suffix"] or match["column_cents"] or "0"
    euros = re.sub(r"\D", "", match["euros"])
    return Decimal(f"{euros}.{cents}")


def _is_sum_or_difference(amount: Decimal, other_amounts: set[Decimal]) -> bool:
    """A computed figure (a total, or received minus due) is usually the letter's conclusion."""
    return any({amount - other, amount + other} & other_amounts for other in other_amounts)
