"""The flyer sales and guarantees that statistics read. A shop's day rows come straight from the fact table."""

from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import Text

from tillsight.stats.formulas import ZERO
from tillsight.stats.rollups.sources import Rollup
from tillsight.stats.rollups.tables import define_table


class FlyerSums(NamedTuple):
    revenue: Decimal = ZERO
    cost: Decimal = ZERO
    qty: Decimal = ZERO


class GuaranteeSums(NamedTuple):
    net_count: int = 0
    value: Decimal = ZERO
    cancellation_count: int = 0


FLYER_SALES = Rollup(
    table=define_table("flyer_rollups", {"flyer_id": Text(), "group_code": Text()}, FlyerSums._fields),
    relation="""(
        SELECT company_id, span, pos_id, date, flyer_id, group_code, revenue, cost, qty FROM flyer_rollups
        UNION ALL
        SELECT company_id, 'day'::rollup_span, pos_id, date, flyer_id, group_code,
            revenue::numeric, cost::numeric, qty::numeric
        FROM flyer_sales
    )""",
    keys=("flyer_id", "group_code"),
    measures=FlyerSums._fields,
    day_source=None,
)

GUARANTEES = Rollup(
    table=define_table("guarantee_rollups", {"operator_code": Text()}, GuaranteeSums._fields),
    relation="""(
        SELECT company_id, span, pos_id, date, operator_code, net_count, value, cancellation_count
        FROM guarantee_rollups
        UNION ALL
        SELECT company_id, 'day'::rollup_span, pos_id, date, operator_code,
            sign(value)::bigint, value::numeric, (value < 0)::integer::bigint
        FROM guarantees
    )""",
    keys=("operator_code",),
    measures=GuaranteeSums._fields,
    has_company_rows=False,
    day_source=None,
)
