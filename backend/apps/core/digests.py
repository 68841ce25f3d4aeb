import hashlib

from django.utils.crypto import salted_hmac


def compute_digest(value: str) -> str:
    """SHA-256 of a random value that is too long to enumerate."""
    return hashlib.sha256(value.encode()).hexdigest()


def compute_keyed_digest(*, purpose: str, value: str) -> str:
    """HMAC-SHA-256, keyed with SECRET_KEY, of a value that a plain digest would not hide."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
