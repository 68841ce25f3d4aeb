"""Selects the printed date to act by, or the appointment date. A relative period gives None."""

import re
from datetime import date, timedelta

from apps.assistant.letters.cues import Cues, Mention, find_mentions, score_cues

MIN_DEADLINE_SCORE = 2
HALF_YEAR = timedelta(days=183)

_MONTH_PATTERNS = (
    *("janv(?:ier)?", "fevr?(?:ier)?", "mars", "avr(?:il)?", "mai", "juin", "juil(?:let)?"),
    *("aout", "sept(?:embre)?", "oct(?:obre)?", "nov(?:embre)?", "dec(?:embre)?"),
)
_DATE = re.compile(
    r"(?:(?:lun|mar|mercre|jeu|vendre|same)di |dimanche )?(?<![\d/.,-])"
    # OCR reads the superscript of « 1er » as a symbol, and its digit as a letter.
    r"(?:(?P<first>\b[1li] ?(?:er|°|\*|\"|'|®)\W?)|(?P<day>\d{1,2}))"
    rf"(?: ?(?P<month_name>{'|'.join(_MONTH_PATTERNS)})\b\.?(?: ?(?P<year>20\d\d))?"
    r"|(?P<separator>[/.-])(?P<month>\d\d)"
    r"(?:(?P=separator)(?P<numeric_year>20\d\d|\d\d)|(?<=/\d\d))(?![\d/]|[.-]\d))"
)

_CUES_BEFORE: Cues = {
    r"(avant|au plus tard|d'ici|d'ici a)( le| au)?\W*$": 5,
    r"(date (limite|butoir|d'echeance|d'exigibilite)|dernier delai|echeance)[^.]{0,40}$": 5,
    r"(avez|laissons|pouvez|possible|delai)[^.]{0,70}jusqu'au\W*$": 5,
    r"(exigible|payable|a (payer|regler|retourner)|attendue?s?|parvenir)[^.]{0,15}(le|au)\W*$": 4,
    r"(sans|faute de|a defaut de|absence de) (\w+ ){1,4}(le|au)\W*$": 4,
    r"rendez-vous|convo[qc]|entretien|audience|recevra|presenter|attendons|attendu|invit": 3,
    r"passera|visite|se tiendra|se rendra|viendra|reunion|atelier|^date ?:\W*$": 2,
    r"\bpour le\W*$": 3,
    r"\bjusqu'au\W*$": 1,
    r"(merci|remercions|veuillez|dev(ez|rez|ra)|doi(t|vent)|prions|demandons|laisse|faudra)\b": 2,
    r"(regler|payer|rembourser|envoyer|retourner|transmettre|repondre|fournir|quitter)\b": 1,
    r"(depuis|a compter|a partir|en date|courrier|lettre|relance|periode) (le|du)\W*$": -6,
    r"(?<!vous )(?<!entretien )(?<!audience )\bdu\W*$|^\W*(au|et le)\W*$": -3,
    r"(sera|seront) (\w+ )?(verse|preleve|debite|credite)|prochain (paiement|versement)": -3,
    r"\b(etai(en)?t|deviez|aviez|avions|devai(en)?t)\b|ne vous etes pas|absen(t|ce a)": -4,
    r"contester|recours|mediateur|tribunal administratif": -1,
}
_CUES_AFTER: Cues = {
    r"^\W*(au plus tard|dernier delai|delai de rigueur)": 5,
    r"^\W*(a|de|entre|des)? ?\d{1,2} ?(h|:\d\d)": 2,
    r"^[^.]{0,12}\bpour (nous |vous |la |le |les )?\w+(er|ir|re)\b": 1,
}
_LETTER_DATE_PREFIX = re.compile(r"^\W*(?:(?:fait a )?[\w' -]{2,30}, )?le\W*$")


def extract_deadline(sentences: list[str], today: date) -> date | None:
    """Return the best-scoring date, the earliest among equals. `today` completes a missing year."""
    mentions = list(find_mentions(_DATE, sentences))
    letter_date = next(
        (_parse_date(mention, today) for mention in mentions if _is_letter_date(mention)), None
    )
    candidates = []
    for mention in mentions:
        deadline = _parse_date(mention, letter_date or today)
        score = score_cues(_CUES_BEFORE, mention.before) + score_cues(_CUES_AFTER, mention.after)
        if deadline and score >= MIN_DEADLINE_SCORE and deadline > (letter_date or date.min):
            candidates.append((-score, deadline))
    return min(candidates)[1] if candidates else None


def _is_letter_date(mention: Mention) -> bool:
    is_alone_on_line = len(mention.after.strip()) < 4
    return is_alone_on_line and _LETTER_DATE_PREFIX.match(mention.before) is not None


def _parse_date(mention: Mention, reference_date: date) -> date | None:
    """Return None for an impossible date. A missing year is the nearest to `reference_date`."""
    match = mention.match
    day = 1 if match["first"] else int(match["day"])
    month = int(match["month"]) if match["month"] else _find_month_number(match["month_name"])
    year = match["year"] or match["numeric_year"]
    try:
        if year:
            return date(2000 + int(year) % 100, month, day)
        earliest = reference_date - HALF_YEAR
        return date(earliest.year + ((month, day) < (earliest.month, earliest.day)), month, day)
    except ValueError:
        return None


def _find_month_number(month_name: str) -> int:
    return next(
        number
        for number, pattern in enumerate(_MONTH_PATTERNS, start=1)
        if re.fullmatch(pattern, month_name)
    )
