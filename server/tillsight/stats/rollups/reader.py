"""Sums a source over several periods in one query."""

from collections.abc import Iterable
from functools import cache

from tillsight.stats.periods import Period
from tillsight.stats.rollups.planner import PREFER_HASH_AGGREGATION
from tillsight.stats.rollups.sources import Source
from tillsight.stats.rollups.spans import split_period
from tillsight.stats.rollups.sums import Key, Sums
from tillsight.stats.rollups.tables import is_count
from tillsight.stats.scope import StatsScope

# A grouping key whose value is an index into `StatsScope.shops`.
SHOP_INDEX = "shop_index"

# OFFSET 0 keeps the subquery from being merged into the join. Each shop and range is then one index scan, even when
# the planner's statistics predate the company's first import.
SELECT_SUMS = """
    SELECT {keys}, {sums}
    FROM unnest(
        CAST(:period_indexes AS integer[]), CAST(:spans AS rollup_span[]),
        CAST(:start_dates AS date[]), CAST(:end_dates AS date[])
    ) AS part (period_index, span, start_date, end_date)
    CROSS JOIN (
        SELECT pos_id, ordinality - 1 AS shop_index
        FROM unnest(CAST(:pos_ids AS uuid[])) WITH ORDINALITY AS ids (pos_id)
    ) AS shop
    CROSS JOIN LATERAL (
        SELECT {columns}
        FROM {relation} AS source
        WHERE company_id = :company_id AND span = part.span AND pos_id = shop.pos_id
            AND date BETWEEN part.start_date AND part.end_date AND {condition}
        OFFSET 0
    ) AS matches
    GROUP BY {keys}
    HAVING {having}
"""


def read_totals(source: Source, sums_type: type[Sums], scope: StatsScope, periods: Iterable[Period]) -> list[Sums]:
    """Return the total of each period."""
    return [sums.get((), sums_type()) for sums in read_sums(source, sums_type, scope, periods, ())]


def read_sums(
    source: Source,
    sums_type: type[Sums],
    scope: StatsScope,
    periods: Iterable[Period],
    keys: tuple[str, ...],
    having: str = "true",
) -> list[dict[Key, Sums]]:
    """Return, for each period, the sums grouped by the columns `keys`. A key without rows is absent.

    `having` is a constant SQL condition on the sums of a key.
    """
    periods = list(periods)
    parts = [
        (index, span, dates)
        for index, period in enumerate(periods)
        for span, dates in split_period(period, source.spans)
    ]
    pos_ids = scope.summed_pos_ids if source.has_company_rows and SHOP_INDEX not in keys else scope.pos_ids
    rows = scope.fetch_rows(
        build_sql(source.relation, source.condition, keys, tuple(sums_type()._asdict()), having),
        pos_ids=pos_ids,
        period_indexes=[index for index, _, _ in parts],
        spans=[span for _, span, _ in parts],
        start_dates=[dates.start for _, _, dates in parts],
        end_dates=[dates.end for _, _, dates in parts],
        **source.parameters,
    )

    sums_by_period: list[dict[Key, Sums]] = [{} for _ in periods]
    sums_offset = 1 + len(keys)
    for row in rows:
        sums_by_period[row[0]][row[1:sums_offset]] = sums_type(*row[sums_offset:])
    return sums_by_period


@cache
def build_sql(relation: str, condition: str, keys: tuple[str, ...], measures: tuple[str, ...], having: str) -> str:
    return PREFER_HASH_AGGREGATION + SELECT_SUMS.format(
        relation=relation,
        condition=condition,
        columns=", ".join(column for column in (*keys, *measures) if column != SHOP_INDEX),
        keys=", ".join(("period_index", *keys)),
        sums=", ".join(f"sum({name})::bigint" if is_count(name) else f"sum({name})" for name in measures),
        having=having,
    )
