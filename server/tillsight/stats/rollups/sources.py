"""The relations that statistics read, and how each rollup is derived."""

from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from typing import Self

from sqlalchemy import Table

from tillsight.stats.rollups import tables
from tillsight.stats.rollups.spans import Span
from tillsight.stats.rollups.sums import Amounts, DeskSums, FlyerSums, GuaranteeSums


@dataclass(frozen=True, kw_only=True)
class Source:
    """A relation with the columns `company_id`, `span`, `pos_id` and `date`, followed by keys and measures."""

    relation: str
    spans: tuple[Span, ...] = tuple(Span)
    has_company_rows: bool = True
    condition: str = "true"
    parameters: Mapping[str, object] = field(default_factory=dict)

    def filter_rows(self, condition: str, **parameters: object) -> Self:
        """`condition` is constant SQL; its values go in `parameters`."""
        return replace(
            self, condition=f"{self.condition} AND ({condition})", parameters={**self.parameters, **parameters}
        )

    def exclude_company_rows(self) -> Self:
        return replace(self, has_company_rows=False)

    def restrict_to_days(self) -> Self:
        return replace(self, spans=(Span.day,))


@dataclass(frozen=True, kw_only=True)
class Rollup(Source):
    table: Table
    keys: tuple[str, ...]
    measures: tuple[str, ...]
    # The origin of the shops' day rows; None when `relation` reads them from the fact table.
    day_source: Source | None


# The only definition of which measure each document type counts in: an invoice with a receipt is a receipt.
SALE_DOCS = Source(
    relation="""(
        SELECT company_id, 'day'::rollup_span AS span, pos_id, date, desk_code, operator_code, hour, revenue, cost,
            date_part('isodow', date)::smallint AS weekday,
            CASE WHEN doc_type IN ('receipt', 'invoice_with_receipt') THEN count ELSE 0 END AS receipt_count,
            CASE WHEN doc_type IN ('receipt', 'invoice_with_receipt') THEN revenue ELSE 0 END AS receipt_revenue,
            CASE WHEN doc_type = 'invoice_with_receipt' THEN count ELSE 0 END AS receipt_with_invoice_count,
            CASE WHEN doc_type = 'invoice' THEN count ELSE 0 END AS invoice_count,
            CASE WHEN doc_type = 'invoice' THEN revenue ELSE 0 END AS invoice_revenue,
            CASE WHEN doc_type = 'delivery_note' THEN count ELSE 0 END AS delivery_note_count,
            CASE WHEN doc_type = 'delivery_note' THEN revenue ELSE 0 END AS delivery_note_revenue,
            doc_type
        FROM sale_docs
    )""",
    spans=(Span.day,),
    has_company_rows=False,
)
DESK_DOCS = SALE_DOCS.filter_rows("doc_type <> 'delivery_note'")

SALES_BY_HOUR = Rollup(
    table=tables.hour_rollups,
    relation="hour_rollups",
    keys=("weekday", "hour"),
    measures=tables.SALE_MEASURES,
    # A week has as many weekday rows as its days have.
    spans=(Span.day, Span.month),
    day_source=SALE_DOCS,
)
SALES = Rollup(
    table=tables.sale_rollups, relation="sale_rollups", keys=(), measures=tables.SALE_MEASURES, day_source=SALES_BY_HOUR
)
SALES_BY_DESK = Rollup(
    table=tables.desk_rollups,
    relation="desk_rollups",
    keys=("desk_code",),
    measures=DeskSums._fields,
    has_company_rows=False,
    day_source=DESK_DOCS,
)
SALES_BY_OPERATOR = replace(
    SALES_BY_DESK, table=tables.operator_rollups, relation="operator_rollups", keys=("operator_code",)
)
SALES_BY_LEVEL = Rollup(
    table=tables.level_rollups,
    relation="""(
        SELECT company_id, span, pos_id, date, level1_code, level2_code, revenue, cost
        FROM level_rollups
        UNION ALL
        SELECT company_id, 'day'::rollup_span, pos_id, date, level1_code, level2_code, revenue::numeric, cost::numeric
        FROM level_sales
    )""",
    keys=("level1_code", "level2_code"),
    measures=Amounts._fields,
    day_source=None,
)
SALES_BY_DEPARTMENT = Rollup(
    table=tables.department_rollups,
    relation="department_rollups",
    keys=("level1_code",),
    measures=Amounts._fields,
    day_source=SALES_BY_LEVEL,
)
FLYER_SALES = Rollup(
    table=tables.flyer_rollups,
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
    table=tables.guarantee_rollups,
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

# In rebuild order: a rollup follows its `day_source`.
ROLLUPS_BY_DATASET = {
    "sale_docs": (SALES_BY_HOUR, SALES, SALES_BY_DESK, SALES_BY_OPERATOR),
    "level_sales": (SALES_BY_LEVEL, SALES_BY_DEPARTMENT),
    "flyer_sales": (FLYER_SALES,),
    "guarantees": (GUARANTEES,),
}
