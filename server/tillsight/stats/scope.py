"""The company and shops that a statistics query may read."""

from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property
from uuid import UUID

from sqlalchemy import bindparam, select

from tillsight.auth.models import UserProfile
from tillsight.clock import get_now
from tillsight.companies.models import Company, PointOfSale
from tillsight.database import db
from tillsight.errors import ApiError

SELECT_SHOPS = select(PointOfSale).filter_by(company_id=bindparam("company_id")).order_by(PointOfSale.code)


@dataclass(frozen=True)
class StatsScope:
    company: Company
    shops: list[PointOfSale]
    # True when `shops` holds every shop of the company, so that company-wide rollups apply.
    is_whole_company: bool
    now: datetime
    today: date

    @cached_property
    def pos_ids(self) -> list[UUID]:
        return [shop.id for shop in self.shops]

    @property
    def last_sync(self) -> datetime | None:
        return max((shop.last_sync for shop in self.shops if shop.last_sync), default=None)


def build_scope(user: UserProfile, pos_id: UUID | None) -> StatsScope:
    """Check the licence and return the shop `pos_id` or, without it, all shops that `user` may read."""
    now = get_now()
    if not user.company.has_active_licence(now):
        raise ApiError(403, "LICENCE_EXPIRED", "The company's licence is missing or expired.")

    company_shops = db.session.scalars(SELECT_SHOPS, {"company_id": user.company_id}).all()
    shops = [shop for shop in company_shops if not user.allowed_pos or shop.id in user.allowed_pos]
    if pos_id is not None:
        shops = [shop for shop in shops if shop.id == pos_id]
        if not shops:
            raise ApiError(403, "FORBIDDEN", f"pos={pos_id} is not one of the user's shops.")
    return StatsScope(user.company, shops, len(shops) == len(company_shops), now, user.company.get_business_date(now))


def is_archived(shop: PointOfSale, day: date) -> bool:
    """A shop counts as closed from the day after its archive date."""
    return shop.archived_on is not None and day > shop.archived_on
