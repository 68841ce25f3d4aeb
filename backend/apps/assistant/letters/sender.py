import re
from enum import StrEnum

from apps.assistant.letters.cues import BODY_START

LETTERHEAD_MAX_SENTENCES = 8
MIN_SENDER_SCORE = 2


class Sender(StrEnum):
    CAF = "caf"
    FRANCE_TRAVAIL = "france_travail"
    CPAM = "cpam"
    CROUS = "crous"
    LANDLORD = "landlord"
    BANK = "bank"


_NAMES = {
    Sender.CAF: r"\bcaf\b|caisse d.allocations|^\W*allocations familiales",
    Sender.FRANCE_TRAVAIL: r"france ?travail|pole.emploi",
    Sender.CPAM: r"\bcpam\b|assurance maladie|caisse primaire|\bameli\b",
    Sender.CROUS: r"\bcrous\b|oeuvres universitaires",
    Sender.LANDLORD: (
        r"immobili(er|ere)\b|\bimmo\b|gestion locative|\bsci\b|\bhlm\b|\bhabitat\b|\boph\b|"
        r"bailleu(r|se)|proprietaire|administrateur de biens"
    ),
    Sender.BANK: r"banque(?! de france)|agence bancaire|"
    r"\bbank\b|^\W*credit \w+|caisse d.epargne|societe generale|"
    r"\b(bnp|lcl|cic)\b",
}

# Wording that only this sender uses towards the recipient, for letters without a letterhead.
_VOCABULARY = {
    Sender.CAF: (r"allocataire", r"caf\.fr", r"votre caf\b", r"vos prestations"),
    Sender.FRANCE_TRAVAIL: (r"francetravail\.fr", r"demandeurs? d.emploi", r"actualis"),
    Sender.CPAM: (r"ameli\.fr", r"indemnites journalieres", r"carte vitale", r"vos remboursements"),
    Sender.CROUS: (r"criteres sociaux", r"dossier social etudiant", r"residence universitaire"),
    Sender.LANDLORD: (
        *(r"\bbail\b", r"locataire|\blouez\b", r"\bloyers?\b", r"depot de garantie"),
        *(r"etat des lieux", r"\bcharges\b", r"appartement|studio", r"donne conge"),
        *(
            r"caution",
            r"les cles",
            r"\blocati(on|f|ve)",
            r"\b(je|j.ai)\b[^.]{0,60}(loyer|logement)",
        ),
    ),
    Sender.BANK: (
        *(r"commissions? d.intervention", r"decouvert", r"debiteur", r"chequier|cheque sans"),
        *(r"compte (de depot|courant)", r"agios", r"frais (bancaires|d.incident)"),
    ),
}

# Bodies that write about rent, benefits or accounts but are none of the known senders.
_OTHER_SENDERS = re.compile(
    r"\bmsa\b|mutualite sociale|\bmdph\b|maison departementale|conseil departemental|carsat|"
    r"assurance retraite|banque de france|tribunal|prefecture|mairie|\bccas\b|urssaf|"
    r"finances publiques|ressources humaines|action logement"
)
_MAX_LETTERHEAD_LINE_LENGTH = 80


def identify_sender(sentences: list[str]) -> Sender | None:
    """Return the sender named first in the letterhead, else the one whose wording is used."""
    for line in _get_letterhead(sentences):
        for sender, name in _NAMES.items():
            if re.search(name, line):
                return sender
        if _OTHER_SENDERS.search(line):
            return None

    text = " ".join(sentences)
    signature = [line for line in sentences[-3:] if len(line) < _MAX_LETTERHEAD_LINE_LENGTH / 2]

    def score_sender(sender: Sender) -> int:
        is_signatory = any(re.search(_NAMES[sender], line) for line in signature)
        return is_signatory + sum(bool(re.search(term, text)) for term in _VOCABULARY[sender])

    best_sender = max(Sender, key=score_sender)
    return best_sender if score_sender(best_sender) >= MIN_SENDER_SCORE else None


def _get_letterhead(sentences: list[str]) -> list[str]:
    """Return the opening lines. Of a long line, such as an SMS, only the part before a colon."""
    letterhead = []
    for sentence in sentences[:LETTERHEAD_MAX_SENTENCES]:
        if BODY_START.search(sentence):
            break
        line = sentence if len(sentence) <= _MAX_LETTERHEAD_LINE_LENGTH else sentence.split(":")[0]
        if len(line) <= _MAX_LETTERHEAD_LINE_LENGTH:
            letterhead.append(line)
    return letterhead
