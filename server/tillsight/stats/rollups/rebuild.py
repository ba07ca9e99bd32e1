"""Recalculates the rollup rows that contain given shop days. Each span is summed from the next shorter one."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from itertools import pairwise
from uuid import UUID

from sqlalchemy import delete, text

from tillsight.database import db
from tillsight.stats.rollups.sources import Rollup, Source
from tillsight.stats.rollups.spans import Span, get_span_period
from tillsight.stats.scope import WHOLE_COMPANY_ID

# The lateral subquery aggregates one row's range at a time, so memory does not grow with the size of the import.
# OFFSET 0 makes each shop and range one index scan. Without statistics, the planner would scan all dates for each.
INSERT_ROWS = """
    INSERT INTO {table} (company_id, span, pos_id, date, {columns})
    SELECT :company_id, :span, target.pos_id, dates.start_date, sums.*
    FROM unnest(CAST(:pos_ids AS uuid[])) AS target (pos_id)
    CROSS JOIN unnest(CAST(:start_dates AS date[]), CAST(:end_dates AS date[])) AS dates (start_date, end_date)
    CROSS JOIN LATERAL (
        SELECT {expressions}
        FROM ({source_shops}) AS shop (id)
        CROSS JOIN LATERAL (
            SELECT {columns} FROM {relation} AS source
            WHERE company_id = :company_id AND span = :source_span AND pos_id = shop.id
                AND date BETWEEN dates.start_date AND dates.end_date AND {condition}
            OFFSET 0
        ) AS matches
        GROUP BY {keys}
        HAVING count(*) > 0
    ) AS sums
"""
SELECT_TARGET_SHOP = "SELECT target.pos_id"
SELECT_ALL_SHOPS = "SELECT id FROM points_of_sale WHERE company_id = :company_id"
ALL_SHOPS = f"pos_id = ANY(ARRAY({SELECT_ALL_SHOPS}))"


def rebuild_rollup(rollup: Rollup, company_id: UUID, partitions: Collection[tuple[UUID, date]]) -> None:
    for dates, pos_ids in group_shops_by_dates(partitions).items():
        if rollup.day_source:
            replace_rows(rollup, company_id, pos_ids, dates, Span.day, rollup.day_source, Span.day)
        rebuild_longer_spans(rollup, company_id, pos_ids, dates)

    if rollup.has_company_rows:
        all_dates = {day for _, day in partitions}
        replace_rows(rollup, company_id, [WHOLE_COMPANY_ID], all_dates, Span.day, rollup, Span.day, across_shops=True)
        rebuild_longer_spans(rollup, company_id, [WHOLE_COMPANY_ID], all_dates)


def group_shops_by_dates(partitions: Collection[tuple[UUID, date]]) -> dict[frozenset[date], list[UUID]]:
    """Shops that sent the same dates, as most do, are rebuilt by the same statements."""
    dates_by_shop = defaultdict(set)
    for pos_id, day in partitions:
        dates_by_shop[pos_id].add(day)
    shops_by_dates = defaultdict(list)
    for pos_id, dates in dates_by_shop.items():
        shops_by_dates[frozenset(dates)].append(pos_id)
    return shops_by_dates


def rebuild_longer_spans(rollup: Rollup, company_id: UUID, pos_ids: list[UUID], dates: Collection[date]) -> None:
    for shorter_span, span in pairwise(rollup.spans):
        replace_rows(rollup, company_id, pos_ids, dates, span, rollup, shorter_span)


def replace_rows(
    rollup: Rollup,
    company_id: UUID,
    pos_ids: list[UUID],
    dates: Collection[date],
    span: Span,
    source: Source,
    source_span: Span,
    *,
    across_shops: bool = False,
) -> None:
    """Replace the `span` rows of `pos_ids` that contain `dates` with sums of the `source_span` rows of `source`."""
    periods = sorted({get_span_period(span, day) for day in dates}, key=lambda period: period.start)
    start_dates = [period.start for period in periods]
    table = rollup.table
    db.session.execute(
        delete(table)
        .filter_by(company_id=company_id, span=span)
        .where(table.c.pos_id.in_(pos_ids), table.c.date.in_(start_dates))
    )

    expressions = {key: key for key in rollup.keys} | {measure: f"sum({measure})" for measure in rollup.measures}
    statement = INSERT_ROWS.format(
        table=table.name,
        columns=", ".join(expressions),
        expressions=", ".join(expressions.values()),
        relation=source.relation,
        source_shops=SELECT_ALL_SHOPS if across_shops else SELECT_TARGET_SHOP,
        condition=source.condition,
        keys=", ".join(rollup.keys) or "()",
    )
    parameters = {
        "company_id": company_id,
        "span": span,
        "source_span": source_span,
        "pos_ids": pos_ids,
        "start_dates": start_dates,
        "end_dates": [period.end for period in periods],
    }
    db.session.execute(text(statement), parameters)
