"""Receipts by hour, and by weekday and hour."""

from collections import Counter

from tillsight.stats.buckets import get_hour_range
from tillsight.stats.cash_desks.schemas import HeatMap, HeatMapCell, HeatMapRow, TimeSlot
from tillsight.stats.formulas import calculate_delta_percent, divide_truncated
from tillsight.stats.periods import Period
from tillsight.stats.rollups.reader import read_sums
from tillsight.stats.rollups.sources import Source
from tillsight.stats.rollups.sums import DeskSums, Key, ReceiptSums, regroup_sums
from tillsight.stats.scope import StatsScope

MIN_HEAT_MAP_DAYS = 7


def build_time_slots(current: dict[Key, ReceiptSums], previous: dict[Key, ReceiptSums]) -> list[TimeSlot]:
    """`current` and `previous` are keyed by hour and weekday."""
    current, previous = (regroup_sums(ReceiptSums, side, key_length=1) for side in (current, previous))
    receipt_hours = [
        key for side in (current, previous) for key, sums in side.items() if sums.receipt_count or sums.receipt_revenue
    ]
    return [
        build_time_slot(hour, current.get((hour,), ReceiptSums()), previous.get((hour,), ReceiptSums()))
        for hour in get_hour_range(receipt_hours)
    ]


def build_time_slot(hour: int, current: ReceiptSums, previous: ReceiptSums) -> TimeSlot:
    return TimeSlot(
        hour=hour,
        receipt_count=current.receipt_count,
        receipt_revenue=current.receipt_revenue,
        previous_receipt_count=previous.receipt_count,
        previous_receipt_revenue=previous.receipt_revenue,
        receipt_count_delta_percent=calculate_delta_percent(current.receipt_count, previous.receipt_count),
        receipt_revenue_delta_percent=calculate_delta_percent(current.receipt_revenue, previous.receipt_revenue),
    )


def find_peak_hour(time_slots: list[TimeSlot], field_name: str) -> int | None:
    """Return the earliest hour with the highest value of `field_name`, or None when no value is positive."""
    values = {slot.hour: getattr(slot, field_name) for slot in time_slots}
    return max((hour for hour, value in values.items() if value > 0), key=values.__getitem__, default=None)


def build_heat_map(
    scope: StatsScope, period: Period, day_source: Source, sums: dict[Key, ReceiptSums]
) -> HeatMap | None:
    """`sums` is keyed by hour and weekday. The days with sales are counted in `day_source`."""
    receipt_counts = {key: cell.receipt_count for key, cell in sums.items() if cell.receipt_count}
    if period.day_count < MIN_HEAT_MAP_DAYS or not receipt_counts:
        return None

    [days] = read_sums(day_source.restrict_to_days(), DeskSums, scope, [period], ("date",))
    day_counts = Counter(day.isoweekday() for (day,), day_sums in days.items() if any(day_sums))
    hours = get_hour_range(list(receipt_counts))
    rows = [
        HeatMapRow(
            weekday=weekday,
            day_count=day_count,
            cells=[build_cell(hour, receipt_counts.get((hour, weekday), 0), day_count) for hour in hours],
        )
        for weekday, day_count in sorted(day_counts.items())
    ]
    averages = [cell["average_receipt_count"] for row in rows for cell in row.cells]
    return HeatMap(hours=list(hours), rows=rows, max_average_receipt_count=max(averages)) if rows else None


def build_cell(hour: int, receipt_count: int, day_count: int) -> HeatMapCell:
    return HeatMapCell(
        hour=hour, receipt_count=receipt_count, average_receipt_count=divide_truncated(receipt_count, day_count)
    )
