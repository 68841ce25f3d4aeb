"""Reduces French text, as people type or dictate it, to comparable terms."""

import re
import threading
from collections.abc import Mapping
from functools import lru_cache

import snowballstemmer

from apps.assistant.text import normalize_text

STOP_WORDS = frozenset(
    """
    a ai ait alors as au aussi aux avais avait avec avez avoir avons bah ben bien bjr bon bonjour
    bonsoir c ca car ce cela ces cest cet cette chose comme d dans de des donc du elle elles en es
    est et etais etait ete etre eu euh fait il ils j jai je jsuis l la le les leur leurs lui m ma
    madame mais me merci mes moi mon monsieur n ne nos notre nous on ont ou par pour pr puis qu que
    quel quelle quelles quels qui quoi s sa salut se ses si slt soit sommes son sont suis sur svp t
    ta te tes toi ton tres tu un une va vais voila vos votre vous y
    """.split()  # noqa: SIM905
)
MAX_WORD_LENGTH = 30
MAX_SYNONYM_WORD_COUNT = 4

# Elided words are single letters too, so the apostrophe stays attached until letters are joined.
_SPELLED_ACRONYM = re.compile(r"(?<![\w'])[a-z](?:(?:\. ?|[ -])[a-z](?![\w'])){2,}")
_WORD = re.compile(r"[a-z]+(?:\d[a-z]+)*|\b(?:1[68]|2[056]|6[0257]|100)(?= ?(?:ans|%))")

# Applied in order, they give one spelling to words that sound alike: caution, cotion, kosion.
_PHONETIC_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"(?<=..)[sx]$", ""),
        (r"(?<=...)(er|ez|et|ee|ai|ait|aient)$", "e"),
        (r"ph", "f"),
        (r"(?<![cs])h", ""),
        (r"y", "i"),
        (r"e?au", "o"),
        (r"tion", "sion"),
        (r"s?c(?=[ei])", "s"),
        (r"qu?|c(?!h)", "k"),
        (r"ge(?=[ao])|g(?=[ei])", "j"),
        (r"z", "s"),
        (r"[ae][nm](?![aeiounm])", "an"),
        (r"[ae]?i[nm](?![aeiounm])", "in"),
        (r"[ae]i", "e"),
        (r"(.)\1", r"\1"),
        (r"(?<=...)[dt]?e?$", ""),
    )
]

_stemmer = snowballstemmer.stemmer("french")
# A Snowball stemmer keeps the current word in its attributes.
_stemmer_lock = threading.Lock()


@lru_cache(maxsize=50_000)
def stem_word(word: str) -> str:
    with _stemmer_lock:
        return str(_stemmer.stemWord(word))


@lru_cache(maxsize=50_000)
def encode_phonetically(word: str) -> str:
    for pattern, replacement in _PHONETIC_RULES:
        word = pattern.sub(replacement, word)
    return word


def split_words(text: str) -> list[str]:
    """Return the normalised words of `text`. Dictated letters are joined: « r s a » is « rsa »."""
    joined = _SPELLED_ACRONYM.sub(lambda match: re.sub(r"\W", "", match[0]), normalize_text(text))
    return [word[:MAX_WORD_LENGTH] for word in _WORD.findall(joined)]


class Tokenizer:
    def __init__(self, synonyms: Mapping[str, str]) -> None:
        self._expansions = {
            tuple(_remove_plural(word) for word in split_words(term)): split_words(expansion)
            for term, expansion in synonyms.items()
        }

    def extract_terms(self, text: str) -> list[str]:
        """Return the words of `text` that are not stop words, each followed by its synonyms."""
        words = split_words(text)
        keys = [_remove_plural(word) for word in words]
        terms = []
        for index, word in enumerate(words):
            terms.append(word)
            for start in range(max(index + 1 - MAX_SYNONYM_WORD_COUNT, 0), index + 1):
                terms += self._expansions.get(tuple(keys[start : index + 1]), ())
        return [term for term in terms if term not in STOP_WORDS]


def _remove_plural(word: str) -> str:
    return word.removesuffix("s") if len(word) > 3 else word
