from datetime import date

from tillsight.stats.periods import Period, PeriodMode, resolve_periods


def test_month_to_leap_day_compares_to_28_february():
    periods = resolve_periods(PeriodMode.month, None, None, today=date(2028, 2, 29))

    assert periods.previous == Period(date(2027, 2, 1), date(2027, 2, 28))
