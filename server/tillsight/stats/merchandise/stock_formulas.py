"""Stock figures from each shop's monthly snapshots. Snapshots are summed across shops, never across months."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from tillsight.stats.formulas import ZERO, Quotient, add_quotients, divide_truncated, sum_reported
from tillsight.stats.merchandise.months import MONTH_COUNT
from tillsight.stats.merchandise.schemas import StockMonthRow, StockTotals
from tillsight.stats.periods import get_whole_month
from tillsight.stats.scope import Shop

COVER_MONTH_COUNT = 3


class Snapshot(NamedTuple):
    stock_value: Decimal
    stock_qty: Decimal
    avg_stock_value: Decimal
    purchased_value: Decimal
    sold_value: Decimal


@dataclass(frozen=True)
class ShopStock:
    point_of_sale: Shop
    # The reported months in ascending order, including those in which no row matches the filters.
    snapshots: dict[date, Snapshot]

    def is_closed_on(self, day: date) -> bool:
        return self.point_of_sale.is_archived(day)

    def find_reported_month(self, month: date) -> date | None:
        """Return `month` if the shop reported it, or else the latest earlier reported month."""
        if month in self.snapshots:
            return month
        return max((reported for reported in self.snapshots if reported < month), default=None)

    def list_snapshots(self, months: Iterable[date]) -> list[Snapshot]:
        return [self.snapshots[month] for month in months if month in self.snapshots]


def build_month_row(shops: Sequence[ShopStock], month: date, today: date) -> StockMonthRow:
    stock_date = min(get_whole_month(month).end, today)
    open_shops = [shop for shop in shops if not shop.is_closed_on(stock_date)]
    held = [shop.snapshots[source] for shop in open_shops if (source := shop.find_reported_month(month))]
    reported = [shop.snapshots[month] for shop in shops if month in shop.snapshots]
    carried_forward_shop_count = len(held) - sum(month in shop.snapshots for shop in open_shops)
    return StockMonthRow(
        month=month,
        stock_value=sum_reported([snapshot.stock_value for snapshot in held]),
        stock_qty=sum_reported([snapshot.stock_qty for snapshot in held]),
        purchased_value=sum_reported([snapshot.purchased_value for snapshot in reported]),
        sold_value=sum_reported([snapshot.sold_value for snapshot in reported]),
        is_current=month == today.replace(day=1),
        is_carried_forward=carried_forward_shop_count > 0,
        carried_forward_shop_count=carried_forward_shop_count,
        reported_shop_count=len(reported),
    )


def calculate_monthly_mean(shop: ShopStock, values: Sequence[Decimal], months: Sequence[date]) -> Quotient:
    """The mean of the reported `values` stands for each open month, and a month after archiving counts as zero."""
    open_month_count = sum(not shop.is_closed_on(month) for month in months)
    return sum(values, ZERO) * open_month_count, len(values) * len(months)


def calculate_average_stock(shop: ShopStock, months: Sequence[date]) -> Quotient:
    return calculate_monthly_mean(shop, [snapshot.avg_stock_value for snapshot in shop.list_snapshots(months)], months)


def calculate_annual_sales(shop: ShopStock, months: Sequence[date]) -> Quotient:
    values = [snapshot.sold_value * MONTH_COUNT for snapshot in shop.list_snapshots(months)]
    return calculate_monthly_mean(shop, values, months)


def calculate_daily_sales(shop: ShopStock, months: Sequence[date]) -> Quotient:
    day_count = sum(get_whole_month(month).day_count for month in months if month in shop.snapshots)
    return sum((snapshot.sold_value for snapshot in shop.list_snapshots(months)), ZERO), day_count


def divide_quotients(dividend: Quotient, divisor: Quotient) -> Decimal | None:
    """Return None unless `divisor` is positive: a negative stock or sales rate gives no meaningful ratio."""
    return divide_truncated(dividend[0] * divisor[1], dividend[1] * divisor[0]) if divisor[0] > 0 else None


def build_totals(shops: Sequence[ShopStock], rows: Sequence[StockMonthRow], today: date) -> StockTotals:
    months = [row["month"] for row in rows]
    complete_months = months[:-1]
    recent_months = complete_months[-COVER_MONTH_COUNT:]
    open_shops = [shop for shop in shops if not shop.is_closed_on(today)]
    has_reported_month = any(shop.list_snapshots(months) for shop in shops)
    has_complete_month = any(shop.list_snapshots(complete_months) for shop in shops)

    stock_value = rows[-1]["stock_value"] or ZERO
    average_stock = add_quotients(calculate_average_stock(shop, months) for shop in shops)
    annual_sales = add_quotients(calculate_annual_sales(shop, complete_months) for shop in shops)
    daily_sales = add_quotients(calculate_daily_sales(shop, recent_months) for shop in open_shops)
    return StockTotals(
        stock_value=stock_value,
        stock_qty=rows[-1]["stock_qty"] or ZERO,
        average_stock_value=divide_truncated(*average_stock) if has_reported_month else None,
        turnover=divide_quotients(annual_sales, average_stock) if has_complete_month else None,
        days_of_cover=divide_quotients((stock_value, 1), daily_sales),
        purchased_value=sum_reported(row["purchased_value"] for row in rows),
        sold_value=sum_reported(row["sold_value"] for row in rows),
    )
