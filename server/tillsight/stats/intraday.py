"""The same-hour comparison: the totals of a period that ends today, less the part that cannot be compared yet."""

from dataclasses import dataclass
from uuid import UUID

from tillsight.stats.comparison import build_comparison
from tillsight.stats.periods import ComparedPeriods, Period
from tillsight.stats.rollups.reader import SHOP_INDEX, read_sums, read_totals
from tillsight.stats.rollups.sources import SALES_BY_HOUR, Source
from tillsight.stats.rollups.sums import Amounts, Key, Sums, subtract_sums
from tillsight.stats.schemas import IntradayComparison
from tillsight.stats.scope import StatsScope
from tillsight.stats.shop_status import ShopStatus


@dataclass(frozen=True)
class Cutoff:
    hour: int
    unreported_pos_ids: list[UUID]
    # Today and the last day of the comparison period.
    last_days: list[Period]

    def filter_excluded_rows(self, source: Source) -> Source:
        """Keep the rows of `source` that the same-hour comparison leaves out."""
        if not self.unreported_pos_ids:
            return source.filter_rows("hour >= :cutoff_hour", cutoff_hour=self.hour)
        return source.exclude_company_rows().filter_rows(
            "hour >= :cutoff_hour OR pos_id = ANY(:unreported_pos_ids)",
            cutoff_hour=self.hour,
            unreported_pos_ids=self.unreported_pos_ids,
        )


def find_cutoff(periods: ComparedPeriods, statuses: list[ShopStatus] | None) -> Cutoff | None:
    """Before today's first sync the cutoff is midnight, which leaves nothing to compare in a period of one day."""
    if statuses is None:
        return None
    sync_hours = [status.sync_hour for status in statuses if status.sync_hour is not None]
    if not sync_hours and periods.current.day_count == 1:
        return None
    return Cutoff(
        hour=min(sync_hours, default=0),
        unreported_pos_ids=[status.shop.id for status in statuses if not status.has_reported],
        last_days=[Period(period.end, period.end) for period in periods],
    )


def read_intraday_totals(
    sums_type: type[Sums], scope: StatsScope, cutoff: Cutoff, totals: list[Sums], source: Source = SALES_BY_HOUR
) -> list[Sums]:
    """Reduce the current and previous `totals` to `cutoff`."""
    excluded = read_totals(cutoff.filter_excluded_rows(source), sums_type, scope, cutoff.last_days)
    return [subtract_sums(total, part) for total, part in zip(totals, excluded, strict=True)]


def read_intraday_shop_amounts(
    scope: StatsScope, cutoff: Cutoff, shop_amounts: list[dict[Key, Amounts]]
) -> list[dict[Key, Amounts]]:
    """Reduce the current and previous `shop_amounts`, which are keyed by shop index, to `cutoff`."""
    excluded = read_sums(cutoff.filter_excluded_rows(SALES_BY_HOUR), Amounts, scope, cutoff.last_days, (SHOP_INDEX,))
    return [
        {key: subtract_sums(total, parts.get(key, Amounts())) for key, total in totals.items()}
        for totals, parts in zip(shop_amounts, excluded, strict=True)
    ]


def build_intraday_comparison(cutoff: Cutoff, current: Amounts, previous: Amounts) -> IntradayComparison:
    return IntradayComparison(**build_comparison(*current, *previous), cutoff_hour=cutoff.hour)
