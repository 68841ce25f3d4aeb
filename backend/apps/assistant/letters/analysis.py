from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from apps.assistant.letters.amount import extract_amount
from apps.assistant.letters.cues import split_sentences
from apps.assistant.letters.deadline import extract_deadline
from apps.assistant.letters.scam import detect_scam
from apps.assistant.letters.sender import Sender, identify_sender
from apps.assistant.retrieval.index import Query, SheetIndex
from apps.assistant.retrieval.ranking import Outcome, Ranking

SCAM_SHEET_ID = "scam_messages"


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

    query = Query(question, index.rank_question(f"{letter_text} {question}"))
    if query.ranking.outcome is Outcome.NO_SHEET:
        return query, LetterDetails()
    return query, LetterDetails(
        sender=identify_sender(sentences),
        amount=extract_amount(sentences),
        deadline=extract_deadline(sentences, today),
    )
