"""The formulas that several statistics share. None stands for a figure that has no value."""

from decimal import Context, Decimal
from fractions import Fraction

ZERO = Decimal(0)
QUOTIENT_PRECISION = Decimal("0.000001")
RATIO_SCALE = Decimal(10**6)
PERCENT_SCALE = 100 * RATIO_SCALE
# Holds the product of two sums. The default context has 28 digits, too few for a large sum divided by 0.0001.
WIDE_CONTEXT = Context(prec=76)


def calculate_ratio(numerator: Decimal | int, denominator: Decimal | int) -> Decimal | None:
    """The quotient is truncated, so that rounding it for display is not a second rounding."""
    return divide_truncated(numerator, denominator) if denominator else None


def calculate_percent(part: Decimal | int, whole: Decimal | int) -> Decimal | None:
    return divide_truncated(part, whole, PERCENT_SCALE) if whole else None


def calculate_delta_percent(current: Decimal | int, previous: Decimal | int) -> Decimal | None:
    return calculate_percent(current - previous, previous if previous >= 0 else -previous)


def calculate_delta_points(
    part: Decimal, whole: Decimal, previous_part: Decimal, previous_whole: Decimal
) -> Decimal | None:
    """Subtract two percentages over their common denominator, so that only the result is truncated."""
    multiply = WIDE_CONTEXT.multiply
    difference = WIDE_CONTEXT.subtract(multiply(part, previous_whole), multiply(previous_part, whole))
    return calculate_percent(difference, multiply(whole, previous_whole))


def convert_fraction(value: Fraction) -> Decimal:
    return divide_truncated(value.numerator, value.denominator)


def divide_truncated(numerator: Decimal | int, denominator: Decimal | int, scale: Decimal = RATIO_SCALE) -> Decimal:
    """`scale` is the number of millionths in the result when `numerator` equals `denominator`."""
    millionths = WIDE_CONTEXT.divide_int(WIDE_CONTEXT.multiply(numerator, scale), denominator)
    # A negative zero would be displayed with its sign.
    return WIDE_CONTEXT.multiply(millionths, QUOTIENT_PRECISION) if millionths else ZERO
