"""Functions that store test rows. Each one commits."""

from datetime import UTC, date, datetime
from uuid import uuid4

from tillsight.auth.models import Role, UserProfile
from tillsight.auth.sessions import start_session
from tillsight.companies.models import Company, PointOfSale
from tillsight.database import db

# Thursday 15:40 in Europe/Rome.
NOW = datetime(2026, 11, 19, 14, 40, tzinfo=UTC)
TODAY = date(2026, 11, 19)


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_company(**fields):
    defaults = {"name": "Company", "time_zone": "Europe/Rome", "currency": "EUR", "licence_expires": date(2030, 1, 1)}
    return save_row(Company(**defaults | fields))


def create_shop(company, code, **fields):
    return save_row(PointOfSale(**{"company_id": company.id, "code": code, "name": f"Shop {code}"} | fields))


def create_user(company, **fields):
    defaults = {"company_id": company.id, "email": f"{uuid4().hex}@example.com", "role": Role.manager}
    return save_row(UserProfile(**defaults | fields))


def get_auth_headers(user):
    return {"Authorization": f"Bearer {start_session(user).access_token}"}
