"""The twelve-month window of stock and inventory, which includes the current month."""

from datetime import date

from dateutil.relativedelta import relativedelta

from tillsight.stats.periods import Period

MONTH_COUNT = 12


def list_months(today: date) -> list[date]:
    """Return the first day of each month, the oldest first."""
    return [today + relativedelta(months=-offset, day=1) for offset in reversed(range(MONTH_COUNT))]


def get_window(today: date) -> Period:
    return Period(today + relativedelta(months=1 - MONTH_COUNT, day=1), today)
