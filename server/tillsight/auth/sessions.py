"""Sign-in sessions and their tokens."""

from flask_jwt_extended import create_access_token, create_refresh_token

from tillsight.auth.models import UserProfile, UserSession
from tillsight.clock import get_now
from tillsight.database import db
from tillsight.schemas import Schema


class Tokens(Schema):
    access_token: str
    refresh_token: str


def start_session(user: UserProfile) -> Tokens:
    session = UserSession(user=user, created_at=get_now())
    db.session.add(session)
    db.session.commit()
    claims = {"company_id": str(session.company_id), "session_id": str(session.id)}
    return Tokens(
        access_token=create_access_token(str(user.id), additional_claims=claims),
        refresh_token=create_refresh_token(str(user.id), additional_claims=claims),
    )
