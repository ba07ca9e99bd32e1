"""Revenue, cost and margin against the previous year."""

from decimal import Decimal

from tillsight.stats.formulas import calculate_delta_percent, calculate_delta_points, calculate_percent
from tillsight.stats.schemas import Comparison, ProfitabilityMetrics


def build_metrics(revenue: Decimal, cost: Decimal) -> ProfitabilityMetrics:
    margin = revenue - cost
    return {"revenue": revenue, "cost": cost, "margin": margin, "margin_percent": calculate_percent(margin, revenue)}


def build_comparison(revenue: Decimal, cost: Decimal, previous_revenue: Decimal, previous_cost: Decimal) -> Comparison:
    current = build_metrics(revenue, cost)
    previous = build_metrics(previous_revenue, previous_cost)
    margin, previous_margin = current["margin"], previous["margin"]
    return {
        "current": current,
        "previous": previous,
        "revenue_delta_percent": calculate_delta_percent(revenue, previous_revenue),
        "cost_delta_percent": calculate_delta_percent(cost, previous_cost),
        "margin_delta_percent": calculate_delta_percent(margin, previous_margin),
        "margin_percent_delta_points": calculate_delta_points(margin, revenue, previous_margin, previous_revenue),
    }
