"""The twelve-month window of stock and inventory, which includes the current month."""

from datetime import date

from tillsight.stats.periods import Period

MONTH_COUNT = 12


def list_months(today: date) -> list[date]:
    """Return the first day of each month, the oldest first."""
    current_index = today.year * 12 + today.month - 1
    indexes = range(current_index - MONTH_COUNT + 1, current_index + 1)
    return [date(index // 12, index % 12 + 1, 1) for index in indexes]


def get_window(today: date) -> Period:
    return Period(list_months(today)[0], today)
