"""Functions that store test rows. Each one commits."""

from datetime import UTC, date, datetime
from uuid import uuid4

from tillsight.auth.models import Role, UserProfile
from tillsight.auth.passwords import hash_password
from tillsight.auth.sessions import start_session
from tillsight.companies.models import Company, PointOfSale
from tillsight.database import db

# Thursday 15:40 in Europe/Rome.
NOW = datetime(2026, 11, 19, 14, 40, tzinfo=UTC)
TODAY = date(2026, 11, 19)
PASSWORD = "correct horse battery"


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_company(**fields):
    defaults = {"name": "Company", "time_zone": "Europe/Rome", "currency": "EUR", "licence_expires": date(2030, 1, 1)}
    return save_row(Company(**defaults | fields))


def create_shop(company, code, **fields):
    return save_row(PointOfSale(**{"company_id": company.id, "code": code, "name": f"Shop {code}"} | fields))


def generate_email():
    return f"{uuid4().hex}@example.com"


def create_user(company, **fields):
    defaults = {"company_id": company.id, "email": generate_email(), "role": Role.manager}
    return save_row(UserProfile(**defaults | fields))


def create_active_user(company, **fields):
    return create_user(company, password_hash=hash_password(PASSWORD), **fields)


def get_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def get_auth_headers(user):
    return get_bearer_headers(start_session(user).access_token)
