"""The query parameters and response parts that several statistics share."""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tillsight.schemas import Schema
from tillsight.stats.periods import ComparedPeriods, Period, PeriodMode, resolve_periods

QueryDate = Annotated[date, Field(ge=date(1990, 1, 1))]


class ShopQuery(Schema):
    pos: UUID | None = None


class PeriodQuery(ShopQuery):
    mode: PeriodMode | None = None
    start: QueryDate | None = Field(default=None, alias="from")
    end: QueryDate | None = Field(default=None, alias="to")

    def resolve_periods(self, today: date) -> ComparedPeriods:
        return resolve_periods(self.mode, self.start, self.end, today)


class DateRange(Schema):
    start: date = Field(serialization_alias="from")
    end: date = Field(serialization_alias="to")

    @classmethod
    def from_period(cls, period: Period) -> "DateRange":
        return cls(start=period.start, end=period.end)


class ProfitabilityMetrics(Schema):
    revenue: Decimal
    cost: Decimal
    margin: Decimal
    margin_percent: Decimal | None


class Comparison(Schema):
    current: ProfitabilityMetrics
    previous: ProfitabilityMetrics
    revenue_delta_percent: Decimal | None
    cost_delta_percent: Decimal | None
    margin_delta_percent: Decimal | None
    margin_percent_delta_points: Decimal | None


class IntradayComparison(Comparison):
    """On the last day, both sides count only the hours before `cutoff_hour` and the shops that reported today."""

    cutoff_hour: int


class Coverage(Schema):
    """How many of the selected shops that are open today have sent today's data."""

    reported_shop_count: int
    expected_shop_count: int


class StatsResponse(Schema):
    business_date: date
    last_sync: datetime | None


class PeriodResponse(StatsResponse):
    period: DateRange
    previous_period: DateRange
