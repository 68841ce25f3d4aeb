"""Scores a value of a letter by the wording around it. Patterns match normalised text."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass

from apps.assistant.text import normalize_text

# A line break before a capital or a bullet starts a sentence or a table row, unless the previous
# line ends with a word that announces what follows.
_SENTENCE_BOUNDARY = re.compile(
    r"(?<=[.!?;])\s+(?=[A-ZÀ-Ý])|(?<!:)(?<! le)(?<! de)(?<! la)(?<! à)\n(?=[A-ZÀ-Ý•*]|- )"
)

Cues = Mapping[str, float]


@dataclass(frozen=True)
class Mention:
    """A match, with the text that separates it from its neighbours in the same sentence."""

    match: re.Match[str]
    before: str
    after: str
    sentence: str


def split_sentences(letter_text: str) -> list[str]:
    """Return the normalised sentences and table rows of `letter_text`."""
    parts = _SENTENCE_BOUNDARY.split(letter_text)
    return [" ".join(normalize_text(part).split()) for part in parts if part.strip()]


def find_mentions(pattern: re.Pattern[str], sentences: list[str]) -> Iterator[Mention]:
    for sentence in sentences:
        matches = list(pattern.finditer(sentence))
        for index, match in enumerate(matches):
            start = matches[index - 1].end() if index > 0 else 0
            end = matches[index + 1].start() if index + 1 < len(matches) else len(sentence)
            yield Mention(
                match, sentence[start : match.start()], sentence[match.end() : end], sentence
            )


def score_cues(cues: Cues, text: str) -> float:
    """Return the sum of the weights of the patterns of `cues` found in `text`."""
    return sum(weight for pattern, weight in cues.items() if re.search(pattern, text))
