"""The query parameters and response parts that several statistics share.

Figures that a response can repeat hundreds of times are typed dictionaries, and such a response is made with
`model_construct`: validating the rows would take half as long as calculating them.
"""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from typing_extensions import TypedDict

from tillsight.schemas import Schema
from tillsight.stats.periods import DEFAULT_MODE, ComparedPeriods, Period, PeriodMode, resolve_periods
from tillsight.stats.scope import StatsScope

QueryDate = Annotated[date, Field(ge=date(1990, 1, 1))]


class ShopQuery(Schema):
    pos: UUID | None = None


class DatesQuery(Schema):
    mode: PeriodMode | None = None
    start: QueryDate | None = Field(default=None, alias="from")
    end: QueryDate | None = Field(default=None, alias="to")

    @property
    def preset(self) -> PeriodMode | None:
        """None for a free range."""
        return (self.mode or DEFAULT_MODE) if self.start is None else None

    def resolve_periods(self, today: date) -> ComparedPeriods:
        return resolve_periods(self.mode, self.start, self.end, today)


class PeriodQuery(DatesQuery, ShopQuery):
    pass


class DateRange(Schema):
    start: date = Field(serialization_alias="from")
    end: date = Field(serialization_alias="to")

    @classmethod
    def from_period(cls, period: Period) -> "DateRange":
        return cls(start=period.start, end=period.end)


class ProfitabilityMetrics(TypedDict):
    revenue: Decimal
    cost: Decimal
    margin: Decimal
    margin_percent: Decimal | None


class Comparison(TypedDict):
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


def get_response_fields(scope: StatsScope) -> dict[str, Any]:
    """Return the fields of `StatsResponse`."""
    return {"business_date": scope.today, "last_sync": scope.last_sync}


def get_period_response_fields(scope: StatsScope, periods: ComparedPeriods) -> dict[str, Any]:
    """Return the fields of `PeriodResponse`."""
    return get_response_fields(scope) | {
        "period": DateRange.from_period(periods.current),
        "previous_period": DateRange.from_period(periods.previous),
    }
