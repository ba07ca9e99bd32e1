"""Sign-in sessions and their tokens."""

from collections.abc import Collection
from typing import Literal, NamedTuple
from uuid import UUID

import jwt
from flask import current_app
from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import bindparam, delete, select, tuple_

from tillsight.auth.models import UserProfile, UserSession
from tillsight.auth.schemas import Tokens
from tillsight.clock import get_now
from tillsight.database import db
from tillsight.errors import ApiError

# Built once, because every request runs it.
SESSION_QUERY = select(UserSession).filter_by(company_id=bindparam("company_id"), id=bindparam("session_id"))


class SessionKey(NamedTuple):
    company_id: UUID
    session_id: UUID


def get_claims(session: UserSession) -> dict[str, str]:
    return {"company_id": str(session.company_id), "session_id": str(session.id)}


def issue_access_token(session: UserSession) -> str:
    token: str = create_access_token(str(session.user_id), additional_claims=get_claims(session))
    return token


def start_session(user: UserProfile) -> Tokens:
    now = get_now()
    db.session.execute(
        delete(UserSession)
        .filter_by(company_id=user.company_id, user_id=user.id)
        .where(UserSession.created_at < now - current_app.config["JWT_REFRESH_TOKEN_EXPIRES"])
    )
    session = UserSession(user=user, created_at=now)
    db.session.add(session)
    db.session.flush()
    tokens = Tokens(
        access_token=issue_access_token(session),
        refresh_token=create_refresh_token(str(user.id), additional_claims=get_claims(session)),
    )
    db.session.commit()
    return tokens


def find_session(token: str, token_type: Literal["access", "refresh"]) -> UserSession | None:
    """Return None when `token` is malformed, expired, revoked or not of `token_type`."""
    try:
        # Flask-JWT-Extended's decode_token parses the token three times, which is slow for a step of every request.
        # `iat` is not verified because the issuing host's clock may be ahead of this one.
        claims = jwt.decode(token, current_app.config["JWT_SECRET_KEY"], options={"verify_iat": False})
    except (jwt.PyJWTError, UnicodeError):
        return None
    if claims["type"] != token_type:
        return None
    parameters = {"company_id": UUID(claims["company_id"]), "session_id": UUID(claims["session_id"])}
    return db.session.scalar(SESSION_QUERY, parameters)


def find_valid_session_keys(keys: Collection[SessionKey]) -> set[SessionKey]:
    """Return those of `keys` whose session is not revoked and whose user is not disabled."""
    if not keys:
        return set()
    key_columns = (UserSession.company_id, UserSession.id)
    query = select(*key_columns).join(UserProfile).where(tuple_(*key_columns).in_(list(keys)), ~UserProfile.disabled)
    return {SessionKey(*row) for row in db.session.execute(query)}


def end_session(session: UserSession) -> None:
    db.session.execute(delete(UserSession).filter_by(company_id=session.company_id, id=session.id))
    db.session.commit()


def revoke_sessions(user: UserProfile) -> None:
    db.session.execute(delete(UserSession).filter_by(company_id=user.company_id, user_id=user.id))


def require_enabled(user: UserProfile) -> None:
    if user.disabled:
        raise ApiError(403, "USER_DISABLED", "The user is disabled.")
