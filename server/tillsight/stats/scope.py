"""The company and shops that a statistics query may read."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import cache, cached_property
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, text

from tillsight.auth.models import UserProfile
from tillsight.clock import get_now
from tillsight.companies.licences import require_active_licence
from tillsight.companies.models import Company
from tillsight.database import db
from tillsight.errors import ApiError

# The `pos_id` of the rollup rows that sum all shops of a company.
WHOLE_COMPANY_ID = UUID(int=0)

SELECT_SHOPS = text("""
    SELECT id, code, name, archived_on, last_sync, shop_count
    FROM (SELECT *, count(*) OVER () AS shop_count FROM points_of_sale WHERE company_id = :company_id) AS shops
    WHERE (:has_all_shops OR id = ANY(:allowed_pos)) AND (:pos_id IS NULL OR id = :pos_id)
    ORDER BY code
""")

Record = Row[*tuple[Any, ...]]
parse_sql = cache(text)


class Shop(NamedTuple):
    id: UUID
    code: str
    name: str
    archived_on: date | None
    last_sync: datetime | None

    def is_archived(self, day: date) -> bool:
        """A shop counts as closed from the day after its archive date."""
        return self.archived_on is not None and day > self.archived_on


@dataclass(frozen=True)
class StatsScope:
    company: Company
    shops: list[Shop]
    # True when `shops` holds every shop of the company, so that company-wide rollups apply.
    is_whole_company: bool
    now: datetime
    today: date

    @cached_property
    def pos_ids(self) -> list[UUID]:
        return [shop.id for shop in self.shops]

    @property
    def summed_pos_ids(self) -> list[UUID]:
        """The fewest `pos_id` values that cover the scope in a table with company rows."""
        return [WHOLE_COMPANY_ID] if self.is_whole_company else self.pos_ids

    @property
    def last_sync(self) -> datetime | None:
        return max((shop.last_sync for shop in self.shops if shop.last_sync), default=None)

    def fetch_rows(self, sql: str, **parameters: object) -> Sequence[Record]:
        """Run the constant `sql`, which can also use `:company_id`, `:today`, `:pos_ids` and `:summed_pos_ids`."""
        scope_parameters = {
            "company_id": self.company.id,
            "today": self.today,
            "pos_ids": self.pos_ids,
            "summed_pos_ids": self.summed_pos_ids,
        }
        return db.session.connection().execute(parse_sql(sql), scope_parameters | parameters).all()


def build_scope(user: UserProfile, pos_id: UUID | None) -> StatsScope:
    """Check the licence and return the shop `pos_id` or, without it, all shops that `user` may read."""
    now = get_now()
    require_active_licence(user.company, now)
    parameters = {
        "company_id": user.company_id,
        "has_all_shops": not user.allowed_pos,
        "allowed_pos": user.allowed_pos,
        "pos_id": pos_id,
    }
    rows = db.session.execute(SELECT_SHOPS, parameters).all()
    if pos_id is not None and not rows:
        raise ApiError(403, "FORBIDDEN", f"pos={pos_id} is not one of the user's shops.")
    shops = [Shop(*row[:-1]) for row in rows]
    is_whole_company = bool(rows) and len(rows) == rows[0].shop_count
    return StatsScope(user.company, shops, is_whole_company, now, user.company.get_business_date(now))
