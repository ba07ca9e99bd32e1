"""Signing in and setting a password.

Each function hashes with no transaction open, since bcrypt would hold a pooled connection for a quarter of a second.
It then locks the user's row and checks again that the password or code is still current.
"""

from sqlalchemy import select

from tillsight.auth.codes import find_code, revoke_codes
from tillsight.auth.models import CodePurpose, UserProfile
from tillsight.auth.passwords import hash_password, verify_password
from tillsight.auth.schemas import CodeRedemption, Credentials, PasswordChange, Tokens
from tillsight.auth.sessions import require_enabled, revoke_sessions, start_session
from tillsight.clock import get_now
from tillsight.companies.licences import require_active_licence
from tillsight.database import db
from tillsight.errors import ApiError


def lock_user(email: str) -> UserProfile | None:
    return db.session.scalar(
        select(UserProfile)
        .filter_by(email=email)
        .with_for_update(of=UserProfile)
        .execution_options(populate_existing=True)
    )


def authenticate_user(email: str, password: str) -> UserProfile | None:
    """Return the user, locked, if `password` is correct."""
    password_hash = db.session.scalar(select(UserProfile.password_hash).filter_by(email=email))
    db.session.rollback()
    if not verify_password(password, password_hash):
        return None
    user = lock_user(email)
    return user if user and user.password_hash == password_hash else None


def replace_password(user: UserProfile, password_hash: str) -> None:
    user.password_hash = password_hash
    revoke_sessions(user)
    revoke_codes(user)


def sign_in(credentials: Credentials) -> Tokens:
    user = authenticate_user(credentials.email, credentials.password)
    if user is None:
        raise ApiError(401, "INVALID_CREDENTIALS", "The e-mail address or the password is wrong.")
    require_enabled(user)
    require_active_licence(user.company, get_now())
    return start_session(user)


def redeem_code(redemption: CodeRedemption, purpose: CodePurpose) -> Tokens:
    """Set the password and sign in. Without an active licence the password is still set, for use after the renewal."""
    password_hash = hash_password(redemption.password)
    one_time_code = find_code(redemption.code, purpose)
    user = lock_user(one_time_code.user.email) if one_time_code else None
    if user is None or find_code(redemption.code, purpose) is None:
        raise ApiError(400, "INVALID_CODE", "The code is unknown, used or expired.")
    require_enabled(user)
    replace_password(user, password_hash)
    try:
        require_active_licence(user.company, get_now())
    except ApiError:
        db.session.commit()
        raise
    return start_session(user)


def change_password(email: str, change: PasswordChange) -> Tokens:
    db.session.rollback()
    password_hash = hash_password(change.new_password)
    user = authenticate_user(email, change.current_password)
    if user is None:
        raise ApiError(400, "WRONG_PASSWORD", "current_password is wrong.")
    replace_password(user, password_hash)
    return start_session(user)
