"""Periods and their previous-year comparison."""

from calendar import monthrange
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from functools import lru_cache

from dateutil.relativedelta import relativedelta

from tillsight.errors import ApiError

MAX_PERIOD_DAYS = 366
MAX_WEEKDAY_ALIGNED_DAYS = 27
ONE_DAY = timedelta(days=1)
WEEKDAY_ALIGNED_YEAR = timedelta(days=364)
CALENDAR_YEAR = relativedelta(years=1)


class PeriodMode(StrEnum):
    day = "day"
    week = "week"
    rolling_week = "rolling_week"
    fixed_week = "fixed_week"
    month = "month"
    year = "year"


DEFAULT_MODE = PeriodMode.month


@dataclass(frozen=True)
class Period:
    """A range of dates that includes both ends."""

    start: date
    end: date

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1

    def iterate_dates(self) -> Iterator[date]:
        return (self.start + timedelta(days=index) for index in range(self.day_count))


@dataclass(frozen=True)
class ComparedPeriods:
    current: Period
    previous: Period

    @property
    def is_weekday_aligned(self) -> bool:
        return self.current.start - self.previous.start == WEEKDAY_ALIGNED_YEAR

    def __iter__(self) -> Iterator[Period]:
        return iter((self.current, self.previous))


def resolve_periods(mode: PeriodMode | None, start: date | None, end: date | None, today: date) -> ComparedPeriods:
    """Resolve a preset (`mode`, optional `end`) or a free range (`start`, `end`). The default is the month to date."""
    if end is not None and end > today:
        raise ApiError(400, "PERIOD_IN_FUTURE", f"to={end} is after today, {today}.")
    if start is None:
        mode = mode or DEFAULT_MODE
        period = get_preset_period(mode, end or today, today)
        return add_comparison(period, by_calendar=mode in (PeriodMode.month, PeriodMode.year))

    if mode is not None or end is None or start > end:
        raise ApiError(400, "INVALID_PERIOD", "from requires a to that is not earlier, and excludes mode.")
    period = Period(start, end)
    if period.day_count > MAX_PERIOD_DAYS:
        raise ApiError(
            400, "PERIOD_TOO_LONG", f"The period has {period.day_count} days; the limit is {MAX_PERIOD_DAYS}."
        )
    return add_comparison(period, by_calendar=period.day_count > MAX_WEEKDAY_ALIGNED_DAYS)


def get_preset_period(mode: PeriodMode, day: date, today: date) -> Period:
    monday = day - timedelta(days=day.weekday())
    match mode:
        case PeriodMode.day:
            return Period(day, day)
        case PeriodMode.week:
            return Period(monday, day)
        case PeriodMode.rolling_week:
            return Period(day - timedelta(days=6), day)
        case PeriodMode.fixed_week:
            return Period(monday, min(monday + timedelta(days=6), today))
        case PeriodMode.month:
            return Period(day.replace(day=1), day)
        case PeriodMode.year:
            return Period(day.replace(month=1, day=1), day)


def add_comparison(period: Period, *, by_calendar: bool) -> ComparedPeriods:
    shift = CALENDAR_YEAR if by_calendar else WEEKDAY_ALIGNED_YEAR
    return ComparedPeriods(period, Period(period.start - shift, period.end - shift))


@lru_cache
def get_whole_month(day: date) -> Period:
    return Period(day.replace(day=1), day.replace(day=monthrange(day.year, day.month)[1]))
