"""Selects the section of a sheet that addresses a question."""

import math
import re
from collections import Counter
from dataclasses import dataclass
from functools import lru_cache

from apps.assistant.retrieval.tokenizer import Tokenizer, split_words, stem_word

HEADING_WEIGHT = 1.5
INTENT_WEIGHT = 2
SUMMARY_WEIGHT = 0.5

# What a question or a heading asks for, whatever its subject. Patterns match normalised words.
_INTENTS = {
    "amount": r"\b(combien|cb|cmb|montants?|tarifs?|prix|coute?|calcul\w*)\b(?! de temps)",
    "time": r"\b(quand|qd|kan|delais?|dates?|calendrier|combien de temps)\b",
    "duration": r"\b(combien de (temps|mois|jours)|duree?|jusqu a quand|renouvel\w*)\b",
    "eligibility": r"\b(qui (a|peut|y)|conditions?|eligible|(ai|a|avoir|aurai) (je )?droit)\b",
    "procedure": r"\b(comment (\w+ ){0,2}(demand|obten|avoir|fai|recup|reclam)\w*|demarches?|"
    r"demander|la demande|formulaire|documents?|papiers|justificatifs?|"
    r"ou (s adresser|aller|deposer|envoyer))\b",
    "problem": r"\b((que|quoi) faire|fais quoi|comment (recuperer|reclamer|contester))\b",
    "refusal": r"\b(refus\w*|rejet\w*|contest\w*|recours|desaccord|pas d accord|litige)\b",
}
# Words that phrase a question without naming a subject.
_GENERIC_WORDS = frozenset(
    """
    accord alors apres avoir besoin cas combien comment compris comprends dire dit dois doit donc
    droit encore exactement expliquer expliquez faire fais faut marche meme moins normal ok pareil
    pas passe peut peux plus possible pourquoi pouvez quand savoir temps tout veux voudrais vrai
    """.split()  # noqa: SIM905
)


@dataclass(frozen=True)
class Passage:
    heading: str
    markdown: str


@dataclass(frozen=True)
class PassageMatch:
    # None when nothing in the question points to a passage.
    markdown: str | None
    is_heading_match: bool
    # The share of the question's subject words that the sheet contains.
    matched_share: float


def split_passages(body: str) -> list[Passage]:
    """Return the short answer that opens `body`, then one passage per `##` section."""
    parts = [part.strip() for part in re.split(r"^(?=## )", body, flags=re.MULTILINE)]
    return [
        Passage(part.partition("\n")[0] if part.startswith("## ") else "", part)
        for part in parts
        if part
    ]


def count_subject_stems(text: str, tokenizer: Tokenizer) -> Counter[str]:
    terms = tokenizer.extract_terms(text)
    return Counter(stem_word(term) for term in terms if term not in _GENERIC_WORDS)


def match_passage(body: str, question: str, tokenizer: Tokenizer) -> PassageMatch:
    passages, texts, headings = _analyze_body(body, tokenizer)
    stems = set(count_subject_stems(question, tokenizer))
    intents = _detect_intents(question)

    heading_scores = [
        HEADING_WEIGHT * score + INTENT_WEIGHT * len(intents & _detect_intents(passage.heading))
        for passage, score in zip(passages, _score_overlap(stems, headings), strict=True)
    ]
    scores = [
        (heading_score + text_score) * (1 if passage.heading else SUMMARY_WEIGHT)
        for passage, heading_score, text_score in zip(
            passages, heading_scores, _score_overlap(stems, texts), strict=True
        )
    ]
    best_index = scores.index(max(scores))
    matched_stems = {stem for stem in stems if any(stem in text for text in texts)}
    return PassageMatch(
        markdown=passages[best_index].markdown if scores[best_index] > 0 else None,
        is_heading_match=heading_scores[best_index] > 0,
        matched_share=len(matched_stems) / len(stems) if stems else 1,
    )


@lru_cache(maxsize=500)
def _analyze_body(
    body: str, tokenizer: Tokenizer
) -> tuple[list[Passage], list[Counter[str]], list[Counter[str]]]:
    """Return the passages of `body`, the stems of each and the stems of each heading."""
    passages = split_passages(body)
    return (
        passages,
        [count_subject_stems(passage.markdown, tokenizer) for passage in passages],
        [count_subject_stems(passage.heading, tokenizer) for passage in passages],
    )


def _score_overlap(stems: set[str], texts: list[Counter[str]]) -> list[float]:
    """A stem of many `texts` counts for little: it is the sheet's subject, not the question's."""
    text_counts = Counter(stem for text in texts for stem in text)
    return [
        sum((1 + math.log(text[stem])) / text_counts[stem] ** 1.5 for stem in stems & text.keys())
        for text in texts
    ]


def _detect_intents(text: str) -> set[str]:
    words = " ".join(split_words(text))
    return {intent for intent, pattern in _INTENTS.items() if re.search(pattern, words)}
