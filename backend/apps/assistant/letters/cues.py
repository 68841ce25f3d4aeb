"""Scores a value of a letter by the wording around it. Patterns match normalised text."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from itertools import pairwise

from apps.assistant.text import normalize_text

# A line break before a capital or a bullet starts a sentence or a table row, unless the previous
# line ends with a word that announces what follows.
_SENTENCE_BOUNDARY = re.compile(
    r"(?<=[.!?;])(?<!\b[A-Z]\.)(?<!Objet.)\s+(?=[A-ZÀ-Ý])|"
    r"(?<!:)(?<! le)(?<! de)(?<! la)(?<! à)\n(?=[A-ZÀ-Ý•*]|- )"
)
BODY_START = re.compile(r"^\W*(objet|(madame|mademoiselle|monsieur),|bonjour|cher(e|s)? )")

Cues = Mapping[str, float]


@dataclass(frozen=True)
class Mention:
    """A match, with the text that separates it from its neighbours in the same sentence."""

    match: re.Match[str]
    before: str
    after: str
    # Empty unless the match is the last of its sentence.
    next_sentence: str


def split_sentences(letter_text: str) -> list[str]:
    """Return the normalised sentences and table rows of `letter_text`."""
    parts = _SENTENCE_BOUNDARY.split(letter_text)
    return [" ".join(normalize_text(part).split()) for part in parts if part.strip()]


def find_mentions(pattern: re.Pattern[str], sentences: list[str]) -> Iterator[Mention]:
    for sentence, next_sentence in pairwise([*sentences, ""]):
        matches = list(pattern.finditer(sentence))
        for index, match in enumerate(matches):
            is_last = index + 1 == len(matches)
            start = matches[index - 1].end() if index > 0 else 0
            end = len(sentence) if is_last else matches[index + 1].start()
            yield Mention(
                match,
                before=sentence[start : match.start()],
                after=sentence[match.end() : end],
                next_sentence=next_sentence if is_last else "",
            )


def score_cues(cues: Cues, text: str) -> float:
    """Return the sum of the weights of the patterns of `cues` found in `text`."""
    return sum(weight for pattern, weight in cues.items() if re.search(pattern, text))
