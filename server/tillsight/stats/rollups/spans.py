"""The date ranges that rollup rows cover."""

from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from enum import StrEnum

from tillsight.stats.periods import ONE_DAY, Period, get_whole_month


class Span(StrEnum):
    day = "day"
    # Days 1-7, 8-14, 15-21, 22-28 or the rest of a month, so that a month is a whole number of weeks.
    week = "week"
    month = "month"


def get_span_period(span: Span, day: date) -> Period:
    """Return the dates of the `span` row that contains `day`."""
    match span:
        case Span.day:
            return Period(day, day)
        case Span.week:
            start = day - timedelta(days=(day.day - 1) % 7)
            return Period(start, min(start + timedelta(days=6), get_whole_month(day).end))
        case Span.month:
            return get_whole_month(day)


def split_period(period: Period, spans: Sequence[Span]) -> Iterator[tuple[Span, Period]]:
    """Cover `period` with the fewest rows. `spans` is in ascending order and starts with `Span.day`."""
    if period.start > period.end:
        return
    if len(spans) == 1 or period.start == period.end:
        yield Span.day, period
        return

    *shorter_spans, span = spans
    start = get_span_period(span, period.start - ONE_DAY).end + ONE_DAY
    end = get_span_period(span, period.end + ONE_DAY).start - ONE_DAY
    if start > end:
        yield from split_period(period, shorter_spans)
        return
    yield from split_period(Period(period.start, start - ONE_DAY), shorter_spans)
    yield span, Period(start, end)
    yield from split_period(Period(end + ONE_DAY, period.end), shorter_spans)
