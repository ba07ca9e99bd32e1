"""The Guarantees screen. A negative value is a cancellation, which reduces the count and the value."""

from collections.abc import Iterable
from decimal import Decimal

from tillsight.stats.formulas import ZERO, calculate_delta_percent, calculate_percent, calculate_ratio
from tillsight.stats.merchandise.names import Operator, load_operator_names
from tillsight.stats.merchandise.queries import fetch_rows
from tillsight.stats.merchandise.schemas import GuaranteeComparison, GuaranteeMetrics, GuaranteeRow, GuaranteesResponse
from tillsight.stats.merchandise.sources import select_guarantees
from tillsight.stats.periods import ComparedPeriods, Period
from tillsight.stats.schemas import DateRange
from tillsight.stats.scope import StatsScope


def build_guarantee_metrics(count: int, value: Decimal, cancellation_count: int) -> GuaranteeMetrics:
    return GuaranteeMetrics(
        count=count, value=value, average_value=calculate_ratio(value, count), cancellation_count=cancellation_count
    )


NO_GUARANTEES = build_guarantee_metrics(0, ZERO, 0)


def sum_metrics(operator_metrics: Iterable[GuaranteeMetrics]) -> GuaranteeMetrics:
    items = list(operator_metrics)
    return build_guarantee_metrics(
        sum(item.count for item in items),
        sum((item.value for item in items), ZERO),
        sum(item.cancellation_count for item in items),
    )


def calculate_average_delta_percent(current: GuaranteeMetrics, previous: GuaranteeMetrics) -> Decimal | None:
    """Scale both averages by the product of the counts, so that neither is rounded before the division."""
    if current.count == 0 or previous.count == 0:
        return None
    sign = 1 if current.count * previous.count > 0 else -1
    return calculate_delta_percent(sign * current.value * previous.count, sign * previous.value * current.count)


def compare_metrics(current: GuaranteeMetrics, previous: GuaranteeMetrics) -> GuaranteeComparison:
    return GuaranteeComparison(
        current=current,
        previous=previous,
        count_delta_percent=calculate_delta_percent(current.count, previous.count),
        value_delta_percent=calculate_delta_percent(current.value, previous.value),
        average_value_delta_percent=calculate_average_delta_percent(current, previous),
    )


def load_metrics(scope: StatsScope, period: Period) -> dict[Operator, GuaranteeMetrics]:
    source = select_guarantees(period)
    sql = f"""
        SELECT pos_id, operator_code, sum(count), sum(value), sum(cancellation_count) FROM {source.sql} sales
        GROUP BY pos_id, operator_code
    """
    rows = fetch_rows(scope, sql, **source.parameters)
    return {(pos_id, code): build_guarantee_metrics(*values) for pos_id, code, *values in rows}


def get_guarantees(scope: StatsScope, periods: ComparedPeriods) -> GuaranteesResponse:
    previous = load_metrics(scope, periods.previous)
    current = dict.fromkeys(previous, NO_GUARANTEES) | load_metrics(scope, periods.current)
    totals = compare_metrics(sum_metrics(current.values()), sum_metrics(previous.values()))
    shop_names = {shop.id: shop.name for shop in scope.shops}
    operator_names = load_operator_names(scope, list(current))

    rows: list[GuaranteeRow] = []
    ranks: dict[Decimal, int] = {}
    for operator in sorted(current, key=lambda key: (-current[key].value, shop_names[key[0]], key)):
        pos_id, operator_code = operator
        value = current[operator].value
        row = GuaranteeRow(
            **vars(compare_metrics(current[operator], previous.get(operator, NO_GUARANTEES))),
            rank=ranks.setdefault(value, len(rows) + 1),
            pos_id=pos_id,
            pos_name=shop_names[pos_id],
            operator_code=operator_code,
            operator_name=operator_names[operator],
            value_share_percent=calculate_percent(value, totals.current.value),
        )
        rows.append(row)
    return GuaranteesResponse(
        business_date=scope.today,
        last_sync=scope.last_sync,
        period=DateRange.from_period(periods.current),
        previous_period=DateRange.from_period(periods.previous),
        totals=totals,
        rows=rows,
    )
