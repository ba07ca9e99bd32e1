"""Random secrets that are shown once and stored as a hash."""

import hashlib


def hash_secret(secret: str) -> str:
    """A fast hash is sufficient because `secret` is random, unlike a password."""
    return hashlib.sha256(secret.encode()).hexdigest()
