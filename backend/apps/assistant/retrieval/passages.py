"""Selects the section of a sheet that addresses a question."""

import re
from dataclasses import dataclass

from apps.assistant.retrieval.tokenizer import Tokenizer, split_words, stem_word

HEADING_WEIGHT = 2
INTENT_WEIGHT = 2
MIN_PASSAGE_SCORE = 0.5

# What a question or a heading asks for, whatever its subject. Patterns match normalised words.
_INTENTS = {
    "amount": r"\b(combien|cb|cmb|montants?|tarifs?|prix|coute?|calcul\w*)\b(?! de temps)",
    "time": r"\b(quand|qd|kan|delais?|dates?|calendrier)\b",
    "duration": r"\b(combien de (temps|mois|jours)|duree?|dure|jusqu a quand|renouvel\w*)\b",
    "eligibility": r"\b(qui (a|peut|y)|conditions?|eligible|"
    r"(ai|a|avoir|aurai) (je |on |t on )?droit)\b",
    "procedure": r"\b(comment (\w+ ){0,2}(demand|obten|fai|fair)\w*|demarches?|demande[r]?|"
    r"formulaire|ou (s adresser|aller|deposer|envoyer))\b",
    "documents": r"\b(documents?|papiers?|pieces|justificatifs?)\b",
    "refusal": r"\b(refus\w*|rejet\w*|contest\w*|recours|desaccord|pas d accord|litige)\b",
}


@dataclass(frozen=True)
class Passage:
    heading: str
    markdown: str


def split_passages(body: str) -> list[Passage]:
    """Return the short answer that opens `body`, then one passage per `##` section."""
    parts = [part.strip() for part in re.split(r"^(?=## )", body, flags=re.MULTILINE)]
    return [
        Passage(part.partition("\n")[0] if part.startswith("## ") else "", part)
        for part in parts
        if part
    ]


def select_passage(passages: list[Passage], question: str, tokenizer: Tokenizer) -> Passage | None:
    """Return None when nothing in `question` tells the passages apart."""

    def extract_stems(text: str) -> set[str]:
        return {stem_word(term) for term in tokenizer.extract_terms(text)}

    question_stems = extract_stems(question)
    question_intents = _detect_intents(question)
    matches = [question_stems & extract_stems(passage.markdown) for passage in passages]

    def score_passage(passage_index: int) -> float:
        heading = passages[passage_index].heading
        heading_stems = extract_stems(heading)
        # A word of many passages is the sheet's subject, not what the question asks about it.
        return INTENT_WEIGHT * len(question_intents & _detect_intents(heading)) + sum(
            (HEADING_WEIGHT if stem in heading_stems else 1) / sum(stem in m for m in matches)
            for stem in matches[passage_index]
        )

    best_index = max(range(len(passages)), key=score_passage)
    return passages[best_index] if score_passage(best_index) >= MIN_PASSAGE_SCORE else None


def _detect_intents(text: str) -> set[str]:
    words = " ".join(split_words(text))
    return {intent for intent, pattern in _INTENTS.items() if re.search(pattern, words)}
