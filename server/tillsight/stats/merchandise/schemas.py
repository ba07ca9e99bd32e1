"""The query parameters and responses of flyers, stock, inventory and guarantees."""

from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field
from typing_extensions import TypedDict

from tillsight.schemas import Schema
from tillsight.stats.schemas import (
    Comparison,
    DateRange,
    PeriodQuery,
    PeriodResponse,
    ProfitabilityMetrics,
    ShopQuery,
    StatsResponse,
)

FilterCode = Annotated[str, Field(min_length=1)]


class FilterOption(TypedDict):
    code: str
    name: str


class FlyerQuery(PeriodQuery):
    group: FilterCode | None = None


class FlyerMetrics(ProfitabilityMetrics):
    qty: Decimal


class FlyerSummary(TypedDict):
    flyer_id: str
    name: str
    start: date
    end: date
    is_active: Annotated[bool, Field(description="The flyer runs on the business date.")]


class FlyerRow(FlyerSummary, FlyerMetrics):
    revenue_share_percent: Decimal | None


class FlyerTotals(Comparison):
    """The previous side sums the flyers of the comparison period."""

    flyer_count: int
    qty: Decimal
    previous_qty: Decimal
    qty_delta_percent: Decimal | None


class FlyersResponse(PeriodResponse):
    totals: FlyerTotals
    rows: list[FlyerRow] = Field(description="The latest flyer first.")
    group_options: list[FilterOption]


class FlyerGroupRow(FlyerMetrics):
    code: str
    name: str
    revenue_share_percent: Decimal | None


class FlyerDay(FlyerMetrics):
    date: date


class FlyerDetailResponse(PeriodResponse):
    flyer: FlyerSummary
    totals: FlyerMetrics
    groups: list[FlyerGroupRow] = Field(description="The highest revenue first.")
    days: list[FlyerDay] = Field(description="The flyer's days in the period, and any other day with sales.")
    group_options: list[FilterOption]


class StockQuery(ShopQuery):
    group: FilterCode | None = None
    brand: FilterCode | None = None


class StockTotals(Schema):
    stock_value: Decimal
    stock_qty: Decimal
    average_stock_value: Decimal | None
    turnover: Decimal | None
    days_of_cover: Decimal | None
    purchased_value: Decimal | None
    sold_value: Decimal | None


class MonthlyMovement(TypedDict):
    """Purchases and sales at cost; null when no shop reported the month."""

    month: date
    purchased_value: Decimal | None
    sold_value: Decimal | None


class StockMonthRow(MonthlyMovement):
    stock_value: Annotated[
        Decimal | None, Field(description="Null when no open shop has reported this or an earlier month.")
    ]
    stock_qty: Decimal | None
    is_current: Annotated[bool, Field(description="The month of the business date, which is incomplete.")]
    is_carried_forward: Annotated[bool, Field(description="At least one shop's stock is that of an earlier month.")]
    carried_forward_shop_count: int
    reported_shop_count: int


class StockResponse(StatsResponse):
    period: DateRange
    has_data: bool = Field(description="False when every figure of the selection is zero or null.")
    totals: StockTotals
    months: list[StockMonthRow] = Field(description="Twelve months, the oldest first.")
    group_options: list[FilterOption]
    brand_options: list[FilterOption]


class InventoryFigures(TypedDict):
    """`shortage_qty` and `surplus_qty` are never negative, and a shop's surplus offsets no other's shortage."""

    counted_qty: Decimal
    book_qty: Decimal
    difference_qty: Annotated[Decimal, Field(description="Counted minus book quantity.")]
    difference_percent: Decimal | None
    shortage_qty: Decimal
    shortage_percent: Decimal | None
    surplus_qty: Decimal
    surplus_percent: Decimal | None
    purchased_value: Decimal | None
    sold_value: Decimal | None


class InventoryRow(InventoryFigures):
    code: str
    name: str
    counted_on: Annotated[date, Field(description="The most recent of the shops' latest counts.")]
    oldest_counted_on: Annotated[date, Field(description="The oldest of the shops' latest counts.")]
    shop_count: int
    months: list[MonthlyMovement]


class InventoryTotals(InventoryFigures):
    """Purchases and sales cover all groups, counted or not."""

    group_count: int
    shortage_group_count: int
    surplus_group_count: int
    counted_on: date | None


class InventoryResponse(StatsResponse):
    period: DateRange
    totals: InventoryTotals
    rows: list[InventoryRow] = Field(description="The largest shortage first.")
    months: list[MonthlyMovement] = Field(description="Twelve months of all groups, the oldest first.")


class GuaranteeMetrics(TypedDict):
    """`count` and `value` are net of the cancellations."""

    count: int
    value: Decimal
    average_value: Decimal | None
    cancellation_count: int


class GuaranteeComparison(TypedDict):
    current: GuaranteeMetrics
    previous: GuaranteeMetrics
    count_delta_percent: Decimal | None
    value_delta_percent: Decimal | None
    average_value_delta_percent: Decimal | None


class GuaranteeRow(GuaranteeComparison):
    rank: Annotated[int, Field(description="By value; equal values share a rank.")]
    pos_id: UUID
    pos_name: str
    operator_code: str
    operator_name: str
    value_share_percent: Decimal | None


class GuaranteesResponse(PeriodResponse):
    totals: GuaranteeComparison
    rows: list[GuaranteeRow] = Field(description="In rank order, with the operators of either period.")
