"""The parameters and response of the cash desks route."""

from decimal import Decimal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypedDict

from tillsight.schemas import Schema
from tillsight.stats.schemas import Coverage, PeriodQuery, PeriodResponse


class CashDesksQuery(PeriodQuery):
    desk: str | None = Field(
        default=None,
        max_length=200,
        pattern=r"^[^\x00]*$",
        description="Restricts every figure to this desk of the shop `pos`. Empty for sales without a desk code.",
    )


class DeskMetrics(TypedDict):
    """Receipts include those issued with an invoice, and invoices exclude them."""

    receipt_count: int
    receipt_with_invoice_count: int
    invoice_count: int
    receipt_revenue: Decimal
    invoice_revenue: Decimal
    total_revenue: Decimal
    average_receipt: Decimal


class DeskComparison(DeskMetrics):
    previous: DeskMetrics
    receipt_count_delta_percent: Decimal | None
    invoice_count_delta_percent: Decimal | None
    receipt_revenue_delta_percent: Decimal | None
    invoice_revenue_delta_percent: Decimal | None
    total_revenue_delta_percent: Decimal | None
    average_receipt_delta_percent: Decimal | None


class DeskIntradayComparison(DeskComparison):
    cutoff_hour: int


class DeskShopRow(DeskComparison):
    """A shop's subtotal. `share_percent` is the share of the response's `total_revenue`."""

    pos_id: UUID
    pos_name: str
    share_percent: Decimal | None


class DeskRow(DeskShopRow):
    """`desk_code` is empty for sales that were sent without one."""

    desk_code: str


class DeskOperatorRow(DeskShopRow):
    """`operator_code` is empty for sales that were sent without one."""

    operator_code: str


class TimeSlot(Schema):
    hour: int
    receipt_count: int
    receipt_revenue: Decimal
    previous_receipt_count: int
    previous_receipt_revenue: Decimal
    receipt_count_delta_percent: Decimal | None
    receipt_revenue_delta_percent: Decimal | None


class HeatMapCell(TypedDict):
    hour: int
    receipt_count: int
    average_receipt_count: Decimal


class HeatMapRow(Schema):
    """`weekday` runs from 1 (Monday) to 7 (Sunday). `day_count` is the number of its days with sales."""

    weekday: int
    day_count: int
    cells: list[HeatMapCell]


class HeatMap(Schema):
    """Weekdays without sales have no row. Each row has a cell for each of `hours`."""

    hours: list[int]
    rows: list[HeatMapRow]
    max_average_receipt_count: Decimal


class CashDesksResponse(PeriodResponse):
    """`peak_hour` has the most receipts. `heat_map` is null for periods shorter than a week or without receipts."""

    totals: DeskComparison
    intraday_comparison: DeskIntradayComparison | None
    coverage: Coverage | None
    shops: list[DeskShopRow]
    desks: list[DeskRow]
    operators: list[DeskOperatorRow]
    time_slots: list[TimeSlot]
    peak_hour: int | None
    peak_revenue_hour: int | None
    heat_map: HeatMap | None
