"""Profitability by period."""

from tillsight.stats.buckets import BucketDates, Granularity, add_buckets, choose_granularity, read_buckets
from tillsight.stats.comparison import build_comparison
from tillsight.stats.intraday import build_intraday_comparison, find_cutoff, read_intraday_totals
from tillsight.stats.rollups.sums import Amounts
from tillsight.stats.schemas import (
    Comparison,
    Coverage,
    IntradayComparison,
    PeriodQuery,
    PeriodResponse,
    get_period_response_fields,
)
from tillsight.stats.scope import StatsScope
from tillsight.stats.shop_status import build_coverage, load_statuses_if_running


class ProfitabilityBucket(BucketDates, Comparison):
    pass


class ProfitabilityResponse(PeriodResponse):
    totals: Comparison
    intraday_comparison: IntradayComparison | None
    coverage: Coverage | None
    granularity: Granularity
    buckets: list[ProfitabilityBucket]


def build_profitability(scope: StatsScope, query: PeriodQuery) -> ProfitabilityResponse:
    periods = query.resolve_periods(scope.today)
    granularity = choose_granularity(query.preset, periods)
    buckets = read_buckets(Amounts, scope, periods, granularity)
    current, previous = add_buckets(Amounts, buckets)

    statuses = load_statuses_if_running(scope, "sale_docs", periods.current)
    intraday_comparison = None
    if cutoff := find_cutoff(periods, statuses):
        intraday_totals = read_intraday_totals(Amounts, scope, cutoff, [current, previous])
        intraday_comparison = build_intraday_comparison(cutoff, *intraday_totals)

    return ProfitabilityResponse(
        **get_period_response_fields(scope, periods),
        totals=build_comparison(*current, *previous),
        intraday_comparison=intraday_comparison,
        coverage=build_coverage(scope, statuses),
        granularity=granularity,
        buckets=[
            ProfitabilityBucket(**bucket.get_dates(), **build_comparison(*bucket.current, *bucket.previous))
            for bucket in buckets
        ],
    )
