import unicodedata

_REPLACEMENTS = str.maketrans({"’": "'", "\u2018": "'", "œ": "oe", "æ": "ae"})


def normalize_text(text: str) -> str:
    """Return `text` in lower case, without accents, ligatures or typographic apostrophes."""
    decomposed = unicodedata.normalize("NFKD", text.lower().translate(_REPLACEMENTS))
    return "".join(character for character in decomposed if not unicodedata.combining(character))
