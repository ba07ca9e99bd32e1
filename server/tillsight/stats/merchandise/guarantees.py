"""The Guarantees screen. A negative value is a cancellation, which reduces the count and the value."""

from decimal import Decimal

from tillsight.stats.formulas import (
    calculate_average_delta_percent,
    calculate_delta_percent,
    calculate_ratio,
    calculate_share,
)
from tillsight.stats.merchandise.names import load_operator_names
from tillsight.stats.merchandise.schemas import GuaranteeComparison, GuaranteeMetrics, GuaranteeRow, GuaranteesResponse
from tillsight.stats.periods import ComparedPeriods
from tillsight.stats.rollups.reader import SHOP_INDEX, read_sums
from tillsight.stats.rollups.sources import GUARANTEES
from tillsight.stats.rollups.sums import GuaranteeSums, add_sums
from tillsight.stats.schemas import get_period_response_fields
from tillsight.stats.scope import StatsScope

NO_GUARANTEES = GuaranteeSums()


def build_guarantee_metrics(sums: GuaranteeSums) -> GuaranteeMetrics:
    return {
        "count": sums.net_count,
        "value": sums.value,
        "average_value": calculate_ratio(sums.value, sums.net_count) if sums.net_count > 0 else None,
        "cancellation_count": sums.cancellation_count,
    }


def compare_guarantees(current: GuaranteeSums, previous: GuaranteeSums) -> GuaranteeComparison:
    return {
        "current": build_guarantee_metrics(current),
        "previous": build_guarantee_metrics(previous),
        "count_delta_percent": calculate_delta_percent(current.net_count, previous.net_count),
        "value_delta_percent": calculate_delta_percent(current.value, previous.value),
        "average_value_delta_percent": calculate_average_delta_percent(
            current.value, current.net_count, previous.value, previous.net_count
        ),
    }


def build_guarantees(scope: StatsScope, periods: ComparedPeriods) -> GuaranteesResponse:
    current, previous = read_sums(GUARANTEES, GuaranteeSums, scope, periods, (SHOP_INDEX, "operator_code"))
    total, previous_total = (add_sums(GuaranteeSums, side.values()) for side in (current, previous))
    current = dict.fromkeys(previous, NO_GUARANTEES) | current
    operators = sorted(current, key=lambda operator: (-current[operator].value, operator))

    rows: list[GuaranteeRow] = []
    ranks: dict[Decimal, int] = {}
    for operator, operator_name in zip(operators, load_operator_names(scope, operators), strict=True):
        shop_index, operator_code = operator
        shop = scope.shops[shop_index]
        sums = current[operator]
        row = GuaranteeRow(
            **compare_guarantees(sums, previous.get(operator, NO_GUARANTEES)),
            rank=ranks.setdefault(sums.value, len(rows) + 1),
            pos_id=shop.id,
            pos_name=shop.name,
            operator_code=operator_code,
            operator_name=operator_name,
            value_share_percent=calculate_share(sums.value, total.value),
        )
        rows.append(row)
    return GuaranteesResponse.model_construct(
        **get_period_response_fields(scope, periods),
        totals=compare_guarantees(total, previous_total),
        rows=rows,
    )
