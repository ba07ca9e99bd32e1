"""The spellings of a date."""

import re
from contextlib import suppress
from datetime import date
from typing import get_args

from tillsight.feed.schemas import DateOrder

DATE_ORDERS: tuple[DateOrder, ...] = get_args(DateOrder)
MONTH_NAMES = (
    "january february march april may june july august september october november december",
    "gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre",
)
MONTH_NUMBERS = {
    spelling: str(number)
    for names in MONTH_NAMES
    for number, name in enumerate(names.split(), start=1)
    for spelling in (name, name[:3], name[:4])
}

MIDNIGHT = re.compile(r"(?:t|,?\s+)(?:0?0[:.]00(?:[:.]00(?:\.0+)?)?(?:z|[+-][0-9]{2}:?[0-9]{2})?|12:00(?::00)?\s?am)$")
YEAR, DAY, MONTH = "(?P<y>[0-9]{4})", "(?P<d>[0-9]{1,2})", "(?P<m>[0-9]{1,2})"
MONTH_NAME = f"(?P<m>{'|'.join(MONTH_NUMBERS)})"
SEPARATOR = r"[-/.,\s]{1,2}"
UNAMBIGUOUS_DATES = (
    re.compile(SEPARATOR.join([YEAR, MONTH, DAY])),
    re.compile(f"{YEAR}(?P<m>[0-9]{{2}})(?P<d>[0-9]{{2}})"),
    re.compile(SEPARATOR.join([YEAR, MONTH_NAME, DAY])),
    re.compile(SEPARATOR.join([DAY, MONTH_NAME, YEAR])),
    re.compile(SEPARATOR.join([MONTH_NAME, DAY, YEAR])),
)
MONTHS = (
    re.compile(SEPARATOR.join([YEAR, MONTH])),
    re.compile(SEPARATOR.join([MONTH, YEAR])),
    re.compile(SEPARATOR.join([MONTH_NAME, YEAR])),
)
SHORT_NAMED_DATE = re.compile(SEPARATOR.join([DAY, MONTH_NAME, "(?P<y>[0-9]{2})"]))
NUMERIC_DATE = re.compile(SEPARATOR.join(["([0-9]{1,2})", "([0-9]{1,2})", "([0-9]{4}|[0-9]{1,2})"]))


def build_date(parts: dict[str, str]) -> date | None:
    """Return the date with the year `y`, the month `m` and the day `d` of `parts`, if it exists."""
    if len(parts["y"]) == 1:
        return None
    year = int(parts["y"])
    if len(parts["y"]) == 2:
        year += 1900 if year >= 90 else 2000
    with suppress(ValueError):
        return date(year, int(MONTH_NUMBERS.get(parts["m"], parts["m"])), int(parts.get("d", 1)))
    return None


def interpret_date(text: str, *, allow_month: bool) -> dict[DateOrder, date]:
    """Return the value of `text` under each date order with which it is a date. A month stands for its first day."""
    text = MIDNIGHT.sub("", text.strip().lower())
    for pattern in UNAMBIGUOUS_DATES + MONTHS if allow_month else UNAMBIGUOUS_DATES:
        if (match := pattern.fullmatch(text)) and (value := build_date(match.groupdict())):
            return dict.fromkeys(DATE_ORDERS, value)
    # Spreadsheets write 19-Nov-26 in both day-first and month-first locales, but it is no year-first date.
    if (match := SHORT_NAMED_DATE.fullmatch(text)) and (value := build_date(match.groupdict())):
        return {"dmy": value, "mdy": value}
    if not (match := NUMERIC_DATE.fullmatch(text)):
        return {}
    values = {order: build_date(dict(zip(order, match.groups(), strict=True))) for order in DATE_ORDERS}
    return {order: value for order, value in values.items() if value}
