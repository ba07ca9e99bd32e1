"""Random secrets that are shown once and stored as a hash."""

import hashlib
import re
import secrets

# Crockford's Base32, which omits I, L, O and U. Four groups of four characters hold 80 bits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_GROUP_COUNT = 4
CODE_GROUP_LENGTH = 4
AMBIGUOUS_CHARACTERS = str.maketrans("OIL", "011")


def hash_secret(secret: str) -> str:
    """A fast hash is sufficient because `secret` is random, unlike a password."""
    return hashlib.sha256(secret.encode()).hexdigest()


def generate_feed_key() -> str:
    return secrets.token_hex(32)


def generate_code() -> str:
    """Return a code to be typed on a phone, such as `7KQM-2XHD-9RTB-W4NC`."""
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH)) for _ in range(CODE_GROUP_COUNT)
    )


def hash_code(code: str) -> str:
    """Hash `code`, ignoring case and separators, and reading O as 0 and I and L as 1."""
    return hash_secret(re.sub(r"\W", "", code).upper().translate(AMBIGUOUS_CHARACTERS))
