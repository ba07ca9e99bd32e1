"""Revenue, cost and margin against the previous year."""

from decimal import Decimal
from typing import Any

from tillsight.stats.formulas import calculate_delta_percent, calculate_delta_points, calculate_percent
from tillsight.stats.schemas import Comparison, ProfitabilityMetrics


def build_metrics(revenue: Decimal, cost: Decimal) -> ProfitabilityMetrics:
    return ProfitabilityMetrics(**calculate_metric_fields(revenue, cost))


def build_comparison(revenue: Decimal, cost: Decimal, previous_revenue: Decimal, previous_cost: Decimal) -> Comparison:
    return Comparison(**calculate_comparison_fields(revenue, cost, previous_revenue, previous_cost))


def calculate_metric_fields(revenue: Decimal, cost: Decimal) -> dict[str, Any]:
    margin = revenue - cost
    return {"revenue": revenue, "cost": cost, "margin": margin, "margin_percent": calculate_percent(margin, revenue)}


def calculate_comparison_fields(
    revenue: Decimal, cost: Decimal, previous_revenue: Decimal, previous_cost: Decimal
) -> dict[str, Any]:
    """Return the fields of `Comparison`, for the models that extend it."""
    current = calculate_metric_fields(revenue, cost)
    previous = calculate_metric_fields(previous_revenue, previous_cost)
    margin, previous_margin = current["margin"], previous["margin"]
    return {
        "current": current,
        "previous": previous,
        "revenue_delta_percent": calculate_delta_percent(revenue, previous_revenue),
        "cost_delta_percent": calculate_delta_percent(cost, previous_cost),
        "margin_delta_percent": calculate_delta_percent(margin, previous_margin),
        "margin_percent_delta_points": calculate_delta_points(margin, revenue, previous_margin, previous_revenue),
    }
