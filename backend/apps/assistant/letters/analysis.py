import re
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from apps.assistant.letters.amount import extract_amount
from apps.assistant.letters.cues import BODY_START, split_sentences
from apps.assistant.letters.deadline import extract_deadline
from apps.assistant.letters.scam import detect_scam
from apps.assistant.letters.sender import Sender, identify_sender
from apps.assistant.retrieval.index import Query, SheetIndex
from apps.assistant.retrieval.ranking import Outcome, Ranking

SCAM_SHEET_ID = "scam_messages"
# Low enough for any letter about a right, high enough to refuse a bank's advertising.
KNOWN_SENDER_MIN_COVERAGE = 0.2
# Any formal letter shares words with the sheets, so it needs more evidence than a question.
UNKNOWN_SENDER_MIN_COVERAGE = 0.85

_SENDER_TERMS = {
    Sender.CAF: "Caf",
    Sender.FRANCE_TRAVAIL: "France Travail",
    Sender.CPAM: "CPAM",
    Sender.CROUS: "Crous",
    Sender.LANDLORD: "propriétaire",
    Sender.BANK: "banque",
}
_PAYING_AGENCIES = {Sender.CAF, Sender.CPAM, Sender.FRANCE_TRAVAIL}
_REPAYMENT_DEMAND = re.compile(
    r"nous (restituer|rembourser|reverser|devez)|redevable|indument|dette est"
)
_SUBJECT = re.compile(r"(?:^\W*objet\b|\bobjet ?:)(.*)")
# Greetings, and the appeal and security notices that end letters on any subject.
_BOILERPLATE = re.compile(
    r"salutations|agreer|cordialement|a votre disposition|\bjamais\b|"
    r"pas d.accord|desaccord|(pouvez|pour) (la )?(contester|saisir la commission)"
)


@dataclass(frozen=True)
class LetterDetails:
    sender: Sender | None = None
    amount: Decimal | None = None
    deadline: date | None = None
    is_suspected_scam: bool = False


def analyze_letter(
    index: SheetIndex, letter_text: str, question: str, today: date
) -> tuple[Query, LetterDetails]:
    """Rank the sheets for a letter and the `question` typed with it, and extract its details."""
    sentences = split_sentences(letter_text)
    if detect_scam(sentences):
        ranking = Ranking.from_choice(SCAM_SHEET_ID).restrict_to(index.sheets)
        return Query(question, ranking), LetterDetails(is_suspected_scam=True)

    sender = identify_sender(sentences)
    subject = next((match[1] for line in sentences if (match := _SUBJECT.search(line))), "")
    context = f"{_SENDER_TERMS[sender] if sender else sentences[0]} {question}"
    body = _extract_body(sentences)
    if sender in _PAYING_AGENCIES and _REPAYMENT_DEMAND.search(body):
        # Such a letter mostly names the benefit that was overpaid, which has its own sheet.
        context += " trop-perçu à rembourser"
    ranking = index.rank_question(f"{context} {body}")
    if subject:
        ranking = ranking.blend_with(index.rank_question(f"{context} {subject}"))
    min_coverage = KNOWN_SENDER_MIN_COVERAGE if sender else UNKNOWN_SENDER_MIN_COVERAGE
    ranking = Ranking(ranking.probabilities, coverage=float(ranking.coverage >= min_coverage))

    query = Query(question or subject, ranking)
    if ranking.outcome is Outcome.NO_SHEET:
        return query, LetterDetails()
    return query, LetterDetails(
        sender, extract_amount(sentences), extract_deadline(sentences, today)
    )


def _extract_body(sentences: list[str]) -> str:
    """Drop the addresses and the boilerplate, which would match the wrong sheets."""
    start = next((index for index, line in enumerate(sentences) if BODY_START.search(line)), 0)
    return " ".join(line for line in sentences[start:] if not _BOILERPLATE.search(line))
