"""Shop comparison."""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from tillsight.stats.comparison import build_comparison
from tillsight.stats.formulas import calculate_share
from tillsight.stats.intraday import build_intraday_comparison, find_cutoff, read_intraday_shop_amounts
from tillsight.stats.rollups.reader import SHOP_INDEX, read_sums
from tillsight.stats.rollups.sources import SALES
from tillsight.stats.rollups.sums import Amounts, Key, add_sums
from tillsight.stats.schemas import (
    Comparison,
    Coverage,
    DatesQuery,
    IntradayComparison,
    PeriodResponse,
    get_period_response_fields,
)
from tillsight.stats.scope import StatsScope
from tillsight.stats.shop_status import build_coverage, load_statuses_if_running


class ShopRow(Comparison):
    """`has_reported` tells whether today's data has arrived; it is null for a period that ends earlier."""

    pos_id: UUID
    code: str
    name: str
    is_archived: bool
    is_like_for_like: bool
    has_reported: bool | None
    revenue_share_percent: Decimal | None
    margin_share_percent: Decimal | None
    intraday_comparison: IntradayComparison | None


class LikeForLike(Comparison):
    """The total of the shops with sales in both periods."""

    shop_count: int
    intraday_comparison: IntradayComparison | None


class ShopsResponse(PeriodResponse):
    totals: Comparison
    intraday_comparison: IntradayComparison | None
    like_for_like: LikeForLike | None
    coverage: Coverage | None
    rows: list[ShopRow]


def build_shops(scope: StatsScope, query: DatesQuery) -> ShopsResponse:
    periods = query.resolve_periods(scope.today)
    amounts = read_sums(SALES, Amounts, scope, periods, (SHOP_INDEX,))
    statuses = load_statuses_if_running(scope, "sale_docs", periods.current)
    cutoff = find_cutoff(periods, statuses)
    intraday_amounts = read_intraday_shop_amounts(scope, cutoff, amounts) if cutoff else []

    def compare_intraday(keys: Collection[Key]) -> IntradayComparison | None:
        return build_intraday_comparison(cutoff, *add_shops(intraday_amounts, keys)) if cutoff else None

    selling_keys = amounts[0].keys() | amounts[1].keys()
    like_for_like_keys = amounts[0].keys() & amounts[1].keys()
    total, previous_total = add_shops(amounts, selling_keys)
    totals = build_comparison(*total, *previous_total)

    rows = []
    for index, shop in enumerate(scope.shops):
        key = (index,)
        if key not in selling_keys and shop.is_archived(periods.current.start):
            continue
        current, previous = (side.get(key, Amounts()) for side in amounts)
        rows.append(
            ShopRow(
                **build_comparison(*current, *previous),
                pos_id=shop.id,
                code=shop.code,
                name=shop.name,
                is_archived=shop.archived_on is not None,
                is_like_for_like=key in like_for_like_keys,
                has_reported=statuses[index].has_reported if statuses else None,
                revenue_share_percent=calculate_share(current.revenue, total.revenue),
                margin_share_percent=calculate_share(current.revenue - current.cost, totals["current"]["margin"]),
                intraday_comparison=compare_intraday([key]),
            )
        )

    like_for_like = None
    if like_for_like_keys:
        current, previous = add_shops(amounts, like_for_like_keys)
        like_for_like = LikeForLike(
            **build_comparison(*current, *previous),
            shop_count=len(like_for_like_keys),
            intraday_comparison=compare_intraday(like_for_like_keys),
        )

    return ShopsResponse.model_construct(
        **get_period_response_fields(scope, periods),
        totals=totals,
        intraday_comparison=compare_intraday(selling_keys),
        like_for_like=like_for_like,
        coverage=build_coverage(scope, statuses),
        rows=sorted(rows, key=lambda row: row["current"]["revenue"], reverse=True),
    )


def add_shops(shop_amounts: list[dict[Key, Amounts]], keys: Collection[Key]) -> list[Amounts]:
    return [add_sums(Amounts, (amounts[key] for key in keys if key in amounts)) for amounts in shop_amounts]
