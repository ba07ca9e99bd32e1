"""Authentication of requests."""

from apiflask import HTTPTokenAuth

from tillsight.auth.models import Role, UserProfile, UserSession
from tillsight.auth.sessions import find_session, require_enabled

user_auth = HTTPTokenAuth(security_scheme_name="AccessToken")
refresh_auth = HTTPTokenAuth(security_scheme_name="RefreshToken")


def verify_access_token(token: str) -> UserProfile | None:
    session = find_session(token, "access")
    if session is None:
        return None
    require_enabled(session.user)
    return session.user


def verify_refresh_token(token: str) -> UserSession | None:
    return find_session(token, "refresh")


def get_user_role(user: UserProfile) -> Role:
    return user.role


user_auth.verify_token(verify_access_token)
user_auth.get_user_roles(get_user_role)
refresh_auth.verify_token(verify_refresh_token)


def get_current_user() -> UserProfile:
    """Return the user of a view that is decorated with `auth_required(user_auth)`."""
    user = user_auth.current_user
    assert isinstance(user, UserProfile)
    return user


def get_current_session() -> UserSession:
    """Return the session of a view that is decorated with `auth_required(refresh_auth)`."""
    session = refresh_auth.current_user
    assert isinstance(session, UserSession)
    return session
