"""The demo companies with their shops and logins. Each function returns the existing company if there is one."""

import json
from functools import cache
from pathlib import Path

from sqlalchemy import select

from dev.demo import stress_feed
from dev.demo.catalog import SHOPS
from tillsight.admin.schemas import NewUser
from tillsight.admin.users import invite_user
from tillsight.auth.models import Language, Role, UserProfile
from tillsight.auth.passwords import hash_password
from tillsight.companies.feed_keys import replace_feed_key
from tillsight.companies.models import Company, PointOfSale
from tillsight.database import db

LOGINS = json.loads(Path(__file__).with_name("logins.json").read_bytes())
PASSWORD: str = LOGINS["password"]
EMAILS: dict[str, str] = LOGINS["emails"]
TIME_ZONE = "Europe/Rome"


@cache
def get_password_hash() -> str:
    return hash_password(PASSWORD)


def find_company(email: str) -> Company | None:
    return db.session.scalar(select(Company).join(UserProfile).where(UserProfile.email == email))


def add_company(name: str, shop_names: dict[str, str]) -> tuple[Company, list[PointOfSale]]:
    company = Company(name=name, time_zone=TIME_ZONE, currency="EUR")
    replace_feed_key(company)
    db.session.add(company)
    db.session.flush()
    shops = [PointOfSale(company_id=company.id, code=code, name=name) for code, name in shop_names.items()]
    db.session.add_all(shops)
    db.session.flush()
    return company, shops


def add_user(company: Company, email: str, role: Role, *shops: PointOfSale, disabled: bool = False) -> None:
    user = UserProfile(company=company, email=email, role=role, password_hash=get_password_hash(), disabled=disabled)
    user.allowed_pos = [shop.id for shop in shops]
    db.session.add(user)


def ensure_chain_company() -> Company:
    if company := find_company(EMAILS["owner"]):
        return company
    company, shops = add_company("Mercato Verde", {shop.code: shop.name for shop in SHOPS})
    add_user(company, EMAILS["admin"], Role.admin)
    add_user(company, EMAILS["owner"], Role.manager)
    add_user(company, EMAILS["manager"], Role.manager, shops[0])
    add_user(company, "former.manager@example.com", Role.manager, shops[1], disabled=True)
    new_user = NewUser(email="area.manager@example.com", role=Role.manager, allowed_pos=[shops[2].id, shops[3].id])
    invite_user(company.id, new_user, Language.en)
    return company


def ensure_stress_company() -> Company:
    if company := find_company(EMAILS["stress"]):
        return company
    company, shops = add_company(stress_feed.COMPANY_NAME, stress_feed.SHOP_NAMES)
    add_user(company, EMAILS["stress"], Role.admin)
    for shop_count in range(1, len(shops)):
        email = f"responsabile.amministrazione.e.controllo.di.gestione.{shop_count}@direzione-centrale.example.com"
        add_user(company, email, Role.manager, *shops[:shop_count])
    return company


def ensure_small_company(name: str, admin_email: str) -> Company:
    if company := find_company(admin_email):
        return company
    company, _ = add_company(name, {"1": name})
    add_user(company, admin_email, Role.admin)
    return company
