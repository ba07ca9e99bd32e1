"""The bars of a period's chart: hours, days or months, each beside its counterpart in the comparison period."""

import datetime as dt
from dataclasses import dataclass
from enum import StrEnum
from typing import Generic

from typing_extensions import TypedDict

from tillsight.stats.periods import ONE_DAY, WEEKDAY_ALIGNED_YEAR, ComparedPeriods, Period, PeriodMode
from tillsight.stats.rollups.reader import read_sums, read_totals
from tillsight.stats.rollups.sources import SALES, SALES_BY_HOUR
from tillsight.stats.rollups.sums import Key, Sums, add_sums
from tillsight.stats.scope import StatsScope

MAX_DAILY_BUCKETS = 62


class Granularity(StrEnum):
    hour = "hour"
    day = "day"
    month = "month"


class BucketDates(TypedDict):
    """`date` is the bucket's first day. `previous_date` is null on 29 February, which has no counterpart."""

    date: dt.date
    end_date: dt.date
    previous_date: dt.date | None
    hour: int | None


@dataclass(frozen=True)
class Bucket(Generic[Sums]):
    periods: ComparedPeriods
    hour: int | None
    current: Sums
    previous: Sums

    @property
    def previous_date(self) -> dt.date | None:
        return self.periods.previous.start if self.periods.previous.day_count else None

    def get_dates(self) -> BucketDates:
        dates = self.periods.current
        return {"date": dates.start, "end_date": dates.end, "previous_date": self.previous_date, "hour": self.hour}


def choose_granularity(mode: PeriodMode | None, periods: ComparedPeriods) -> Granularity:
    """A preset keeps its granularity on its first day too. `mode` is None for a free range."""
    day_count = periods.current.day_count
    if mode is PeriodMode.year or day_count > MAX_DAILY_BUCKETS:
        return Granularity.month
    if mode in (PeriodMode.day, None) and day_count == 1:
        return Granularity.hour
    return Granularity.day


def read_buckets(
    sums_type: type[Sums], scope: StatsScope, periods: ComparedPeriods, granularity: Granularity
) -> list[Bucket[Sums]]:
    if granularity is Granularity.hour:
        sums = read_sums(SALES_BY_HOUR, sums_type, scope, periods, ("hour",))
        return [
            Bucket(periods, hour, *(side.get((hour,), sums_type()) for side in sums))
            for hour in get_hour_range([key for side in sums for key in side])
        ]

    parts = split_periods(periods, granularity)
    totals = read_totals(SALES, sums_type, scope, [period for part in parts for period in part])
    return [Bucket(part, None, totals[2 * index], totals[2 * index + 1]) for index, part in enumerate(parts)]


def add_buckets(sums_type: type[Sums], buckets: list[Bucket[Sums]]) -> list[Sums]:
    """Return the current and the previous total."""
    return [
        add_sums(sums_type, (bucket.current for bucket in buckets)),
        add_sums(sums_type, (bucket.previous for bucket in buckets)),
    ]


def get_hour_range(hour_keys: list[Key]) -> range:
    """Return the hours from the first to the last of `hour_keys`, without gaps."""
    return range(min(hour_keys)[0], max(hour_keys)[0] + 1) if hour_keys else range(0)


def split_periods(periods: ComparedPeriods, granularity: Granularity) -> list[ComparedPeriods]:
    """Divide both periods into days or months. A 29 February of the previous year joins the 28th."""
    later_starts = [
        day for day in list(periods.current.iterate_dates())[1:] if granularity is Granularity.day or day.day == 1
    ]
    current_parts = divide_period(periods.current, later_starts)
    previous_parts = divide_period(periods.previous, [get_previous_start(periods, day) for day in later_starts])
    return [ComparedPeriods(*pair) for pair in zip(current_parts, previous_parts, strict=True)]


def get_previous_start(periods: ComparedPeriods, day: dt.date) -> dt.date:
    """The counterpart of 29 February is an empty period before 1 March, so that the 28th is counted once."""
    if periods.is_weekday_aligned:
        return day - WEEKDAY_ALIGNED_YEAR
    return dt.date(day.year - 1, 3, 1) if (day.month, day.day) == (2, 29) else day.replace(year=day.year - 1)


def divide_period(period: Period, later_starts: list[dt.date]) -> list[Period]:
    ends = [*(start - ONE_DAY for start in later_starts), period.end]
    return [Period(start, end) for start, end in zip([period.start, *later_starts], ends, strict=True)]
