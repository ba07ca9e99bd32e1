"""Authentication of requests."""

from uuid import UUID

from apiflask import HTTPTokenAuth
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from tillsight.auth.models import UserProfile, UserSession
from tillsight.database import db
from tillsight.errors import ApiError

user_auth = HTTPTokenAuth(security_scheme_name="AccessToken")


def verify_access_token(token: str) -> UserProfile | None:
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError):
        return None
    if claims["type"] != "access":
        return None
    session = db.session.get(UserSession, (UUID(claims["company_id"]), UUID(claims["session_id"])))
    if session is None:
        return None
    if session.user.disabled:
        raise ApiError(403, "USER_DISABLED", "The user is disabled.")
    return session.user


user_auth.verify_token(verify_access_token)


def get_current_user() -> UserProfile:
    """Return the user of a view that is decorated with `auth_required(user_auth)`."""
    user = user_auth.current_user
    assert isinstance(user, UserProfile)
    return user
