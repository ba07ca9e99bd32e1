"""Password hashes."""

import bcrypt
from flask import current_app

MIN_PASSWORD_LENGTH = 8
# bcrypt rejects longer input.
MAX_PASSWORD_BYTES = 72


def generate_salt() -> bytes:
    return bcrypt.gensalt(current_app.config["BCRYPT_ROUNDS"])


def hash_password(password: str) -> str:
    return bcrypt.hashpw(password.encode(), generate_salt()).decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long when `password_hash` is None, so that the response time does not reveal which accounts exist."""
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        hash_password(password)
        return False
    return bcrypt.checkpw(password.encode(), password_hash.encode())
