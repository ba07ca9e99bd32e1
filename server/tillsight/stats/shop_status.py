"""Which shops are open, and which have sent today's data."""

from bisect import bisect_right
from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

from tillsight.stats.periods import Period
from tillsight.stats.schemas import Coverage
from tillsight.stats.scope import Shop, StatsScope

ISO_SUNDAY = 7
HOURS_PER_DAY = 24

SELECT_STATUSES = """
    SELECT
        (
            SELECT max(extracted_at) FROM feed_partitions
            WHERE company_id = :company_id AND dataset = :dataset AND pos_id = shop.pos_id AND date = :today
        ),
        (
            SELECT coalesce(array_agg(date_part('day', date)::integer) FILTER (WHERE open), '{}') FROM working_days
            WHERE company_id = :company_id AND pos_id = shop.pos_id AND date BETWEEN :start_date AND :end_date
            HAVING count(*) > 0
        )
    FROM unnest(CAST(:pos_ids AS uuid[])) WITH ORDINALITY AS shop (pos_id, position)
    ORDER BY position
"""


@dataclass(frozen=True)
class ShopStatus:
    shop: Shop
    # The hour, in the company's time zone, at which today's data was extracted; None before the shop has sent any.
    sync_hour: int | None
    # Days of the current month, in ascending order.
    open_days: list[int]

    @property
    def has_reported(self) -> bool:
        return self.sync_hour is not None

    def count_open_days(self, last_day: date) -> int:
        return bisect_right(self.open_days, last_day.day)


def load_statuses(scope: StatsScope, dataset: str, calendar_period: Period) -> list[ShopStatus]:
    """Return the status of each of `scope.shops`, with its open days in `calendar_period`, a part of this month."""
    rows = scope.fetch_rows(
        SELECT_STATUSES, dataset=dataset, start_date=calendar_period.start, end_date=calendar_period.end
    )
    default_open_days = [day.day for day in calendar_period.iterate_dates() if day.isoweekday() != ISO_SUNDAY]
    statuses = []
    for shop, (extracted_at, listed_open_days) in zip(scope.shops, rows, strict=True):
        open_days = default_open_days if listed_open_days is None else listed_open_days
        if shop.is_archived(calendar_period.end):
            open_days = [day for day in open_days if not shop.is_archived(scope.today.replace(day=day))]
        sync_hour = get_sync_hour(scope, extracted_at) if extracted_at else None
        statuses.append(ShopStatus(shop, sync_hour, sorted(open_days)))
    return statuses


def load_statuses_if_running(scope: StatsScope, dataset: str, period: Period) -> list[ShopStatus] | None:
    """Return today's statuses, or None when `period` ends before today."""
    return load_statuses(scope, dataset, Period(scope.today, scope.today)) if period.end == scope.today else None


def get_sync_hour(scope: StatsScope, extracted_at: datetime) -> int:
    """Clock skew around midnight can date an extraction of today's rows to yesterday or tomorrow."""
    local_time = extracted_at.astimezone(ZoneInfo(scope.company.time_zone))
    if local_time.date() == scope.today:
        return local_time.hour
    return 0 if local_time.date() < scope.today else HOURS_PER_DAY


def build_coverage(scope: StatsScope, statuses: list[ShopStatus] | None) -> Coverage | None:
    if statuses is None:
        return None
    open_shops = [status for status in statuses if scope.today.day in status.open_days]
    return Coverage(
        reported_shop_count=sum(status.has_reported for status in open_shops), expected_shop_count=len(open_shops)
    )
