"""The formulas that several statistics share. None stands for a figure that has no value."""

from collections.abc import Iterable
from decimal import Decimal, DefaultContext, getcontext
from math import lcm

# The product of two sums can exceed the default 28 digits. New threads copy their precision from DefaultContext.
DefaultContext.prec = getcontext().prec = 76

ZERO = Decimal(0)
MILLIONTH = Decimal("0.000001")
RATIO_SCALE = Decimal(10**6)
PERCENT_SCALE = 100 * RATIO_SCALE

Number = Decimal | int
# A numerator and its denominator.
Quotient = tuple[Decimal, int]


def divide_truncated(numerator: Number, denominator: Number, scale: Decimal = RATIO_SCALE) -> Decimal:
    """Truncate to six decimals, so that rounding for display is the only rounding. Never return a negative zero.

    `scale` is the number of millionths in the result when `numerator` equals `denominator`.
    """
    return numerator * scale // denominator * MILLIONTH or ZERO


def calculate_ratio(numerator: Number, denominator: Number) -> Decimal | None:
    return divide_truncated(numerator, denominator) if denominator else None


def calculate_percent(part: Number, whole: Number) -> Decimal | None:
    return divide_truncated(part, whole, PERCENT_SCALE) if whole else None


def calculate_share(part: Decimal, total: Decimal) -> Decimal | None:
    """Return None unless `total` is positive: a share of a loss would have the wrong sign."""
    return calculate_percent(part, total) if total > 0 else None


def calculate_delta_percent(current: Number, previous: Number) -> Decimal | None:
    if not previous:
        return None
    return divide_truncated(current - previous, previous if previous > 0 else -previous, PERCENT_SCALE)


def calculate_delta_points(
    part: Decimal, whole: Decimal, previous_part: Decimal, previous_whole: Decimal
) -> Decimal | None:
    """Subtract two percentages over their common denominator, so that only the result is truncated."""
    return calculate_percent(part * previous_whole - previous_part * whole, whole * previous_whole)


def calculate_average_delta_percent(
    total: Decimal, count: int, previous_total: Decimal, previous_count: int
) -> Decimal | None:
    """Compare two averages over their common denominator, so that only the result is truncated."""
    if count <= 0 or previous_count <= 0:
        return None
    return calculate_delta_percent(total * previous_count, previous_total * count)


def sum_reported(values: Iterable[Decimal | None]) -> Decimal | None:
    """Return None when no value was reported: missing is not zero."""
    reported_values = [value for value in values if value is not None]
    return sum(reported_values, ZERO) if reported_values else None


def add_quotients(quotients: Iterable[Quotient]) -> Quotient:
    """Return the exact sum over a common denominator, leaving out the quotients whose denominator is zero."""
    terms = [(numerator, denominator) for numerator, denominator in quotients if denominator]
    common_denominator = lcm(*{denominator for _, denominator in terms})
    numerators = (numerator * (common_denominator // denominator) for numerator, denominator in terms)
    return sum(numerators, ZERO), common_denominator
