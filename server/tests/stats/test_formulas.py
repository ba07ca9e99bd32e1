from concurrent.futures import ThreadPoolExecutor
from decimal import ROUND_HALF_UP, Decimal
from fractions import Fraction

from hypothesis import given
from hypothesis import strategies as st

from tillsight.stats.formulas import add_quotients, calculate_delta_points, calculate_percent, calculate_ratio

sums = st.decimals("-1e20", "1e20", places=4) | st.sampled_from([Decimal("0.0001"), Decimal("-0.0001")])
divisors = sums.filter(bool)


def truncate_fraction(value):
    return Fraction(int(value * 1_000_000), 1_000_000)


@given(sums, divisors)
def test_percent_is_truncated_exact_quotient(part, whole):
    assert Fraction(calculate_percent(part, whole)) == truncate_fraction(100 * Fraction(part) / Fraction(whole))


@given(sums, divisors, sums, divisors)
def test_points_are_truncated_exact_difference(part, whole, previous_part, previous_whole):
    expected = 100 * (Fraction(part) / Fraction(whole) - Fraction(previous_part) / Fraction(previous_whole))
    assert Fraction(calculate_delta_points(part, whole, previous_part, previous_whole)) == truncate_fraction(expected)


@given(sums, divisors)
def test_quotient_has_no_exponent(numerator, denominator):
    assert "E" not in str(calculate_ratio(numerator, denominator))


def test_quotient_is_never_negative_zero():
    assert str(calculate_ratio(-1, 10**9)) == "0"


def test_display_rounding_is_the_only_rounding():
    assert calculate_ratio(49_999_999, 10**9).quantize(Decimal("0.1"), ROUND_HALF_UP) == 0


def test_large_quotient_is_exact_in_another_thread():
    with ThreadPoolExecutor(1) as executor:
        quotient = executor.submit(calculate_ratio, Decimal("1e30"), 3).result()
    assert Fraction(quotient) == truncate_fraction(Fraction(10**30, 3))


@given(st.lists(st.tuples(sums, st.integers(0, 31))))
def test_sum_of_quotients_is_exact(quotients):
    expected = sum(Fraction(numerator) / denominator for numerator, denominator in quotients if denominator)
    numerator, denominator = add_quotients(quotients)
    assert Fraction(numerator) / denominator == expected
