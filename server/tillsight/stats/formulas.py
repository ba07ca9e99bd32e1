"""The formulas that several statistics share. None stands for a figure that has no value."""

from decimal import ROUND_DOWN, Decimal

ZERO = Decimal(0)
QUOTIENT_PRECISION = Decimal("0.000001")


def calculate_ratio(numerator: Decimal | int, denominator: Decimal | int) -> Decimal | None:
    """The quotient is truncated, so that rounding it for display is not a second rounding."""
    if denominator == 0:
        return None
    return (Decimal(numerator) / denominator).quantize(QUOTIENT_PRECISION, ROUND_DOWN)


def calculate_percent(part: Decimal | int, whole: Decimal | int) -> Decimal | None:
    return calculate_ratio(part * 100, whole)


def calculate_delta_percent(current: Decimal | int, previous: Decimal | int) -> Decimal | None:
    return calculate_percent(current - previous, Decimal(previous).copy_abs())
