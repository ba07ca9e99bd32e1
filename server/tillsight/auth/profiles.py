"""The signed-in user's own profile."""

from sqlalchemy import bindparam, func, select

from tillsight.auth.models import UserProfile
from tillsight.auth.schemas import Profile, ProfileCompany, ProfileShop, ProfileUpdate
from tillsight.clock import get_now
from tillsight.companies.models import Company, PointOfSale
from tillsight.database import db

ACTIVE_SHOPS_QUERY = (
    select(PointOfSale)
    .filter_by(company_id=bindparam("company_id"), archived_on=None)
    .order_by(func.lower(PointOfSale.name), PointOfSale.code)
)


def describe_company(company: Company) -> ProfileCompany:
    return ProfileCompany(
        id=company.id,
        name=company.name,
        currency=company.currency,
        time_zone=company.time_zone,
        licence_expires=company.licence_expires,
        licence_active=company.has_active_licence(get_now()),
    )


def build_profile(user: UserProfile) -> Profile:
    shops = db.session.scalars(ACTIVE_SHOPS_QUERY, {"company_id": user.company_id})
    return Profile(
        id=user.id,
        email=user.email,
        role=user.role,
        language=user.language,
        allowed_pos=user.allowed_pos,
        company=describe_company(user.company),
        shops=[
            ProfileShop.model_validate(shop) for shop in shops if not user.allowed_pos or shop.id in user.allowed_pos
        ],
    )


def update_profile(user: UserProfile, update: ProfileUpdate) -> Profile:
    user.language = update.language
    db.session.commit()
    return build_profile(user)
