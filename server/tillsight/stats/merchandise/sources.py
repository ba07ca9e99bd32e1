"""The flyer sales and guarantees of a period, as SQL subqueries with their parameters."""

from typing import NamedTuple

from tillsight.stats.periods import Period
from tillsight.stats.scope import StatsScope


class Source(NamedTuple):
    sql: str
    parameters: dict[str, object]


def select_flyer_sales(scope: StatsScope, period: Period) -> Source:
    sql = """(SELECT flyer_id, group_code, revenue, cost, qty FROM flyer_sales
        WHERE company_id = :company_id AND pos_id = ANY(:pos_ids) AND date BETWEEN :start AND :end)"""
    return Source(sql, {"start": period.start, "end": period.end})


def select_guarantees(period: Period) -> Source:
    sql = """(SELECT pos_id, operator_code, sign(value)::int AS count, value, (value < 0)::int AS cancellation_count
        FROM guarantees WHERE company_id = :company_id AND pos_id = ANY(:pos_ids) AND date BETWEEN :start AND :end)"""
    return Source(sql, {"start": period.start, "end": period.end})
