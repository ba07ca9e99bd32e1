"""Stock and inventory counts. Amounts are in cents, at cost; closing stock = opening stock + purchased - sold."""

from dataclasses import dataclass
from datetime import date

from dateutil.relativedelta import relativedelta

from dev.demo import schedule
from dev.demo.catalog import GROUPS, SHOPS, SPIRITS, Group, Shop
from dev.demo.sales import allocate_amount
from dev.demo.schedule import create_random

ONE_MONTH = relativedelta(months=1)
TOTAL_REVENUE_WEIGHT = sum(group.revenue_weight for group in GROUPS)
BRAND_WEIGHTS = (5, 3, 2)

SATURDAY = 5
COUNT_CYCLE_WEEKS = 13
SHORTAGE_INTERVAL_WEEKS = 4
SHORTAGE_GROUPS = (SPIRITS, *(group for group in GROUPS if group.name in ("Personal care", "Coffee and tea", "Wine")))


@dataclass(frozen=True)
class BrandStock:
    brand: str
    opening_value: int
    closing_value: int
    sold_value: int

    @property
    def average_value(self) -> int:
        return (self.opening_value + self.closing_value) // 2

    @property
    def purchased_value(self) -> int:
        return self.closing_value - self.opening_value + self.sold_value


@dataclass(frozen=True)
class GroupCount:
    group: Group
    counted_quantity: int
    book_quantity: int


def get_stock_quantity(group: Group, value: int) -> int:
    return round(value / 100 / (group.unit_price * (1 - group.margin_rate)))


def estimate_daily_cost(shop: Shop, group: Group, day: date) -> float:
    shop_revenue = 100 * shop.daily_receipt_count * shop.average_receipt * schedule.get_traffic_factor(shop, day)
    return shop_revenue * schedule.get_group_weight(group, day) / TOTAL_REVENUE_WEIGHT * (1 - group.margin_rate)


def get_opening_stock(shop: Shop, group: Group, month: date) -> int:
    variation = create_random("stock", shop.code, group.code, month).uniform(0.94, 1.06)
    return round(estimate_daily_cost(shop, group, month) * group.department.cover_days * variation)


def generate_stock(shop: Shop, group: Group, month: date, sold_value: int, is_complete: bool) -> list[BrandStock]:
    opening_value = get_opening_stock(shop, group, month)
    closing_value = get_opening_stock(shop, group, month + ONE_MONTH)
    if not is_complete:
        progress = min(1, sold_value / (30 * estimate_daily_cost(shop, group, month)))
        closing_value = round(opening_value + (closing_value - opening_value) * progress)
    weights = BRAND_WEIGHTS[: len(group.brands)]
    values = (allocate_amount(value, weights) for value in (opening_value, closing_value, sold_value))
    return [BrandStock(*fields) for fields in zip(group.brands, *values, strict=True)]


def generate_counts(shop: Shop, day: date) -> list[GroupCount]:
    """A shop counts a few groups each Saturday. Every fourth week, one shop finds a large shortage."""
    if day.weekday() != SATURDAY:
        return []
    week = (day - schedule.REFERENCE_DATE).days // 7
    shop_index = SHOPS.index(shop)
    random = create_random("counts", shop.code, day)
    scheduled_groups = GROUPS[(week + 3 * shop_index) % COUNT_CYCLE_WEEKS :: COUNT_CYCLE_WEEKS]
    difference_rates = {group: random.uniform(-0.016, 0.008) for group in scheduled_groups}
    cycle, week_of_cycle = divmod(week, SHORTAGE_INTERVAL_WEEKS)
    if week_of_cycle == 0 and shop_index == (cycle + 1) % len(SHOPS):
        difference_rates[SHORTAGE_GROUPS[cycle % len(SHORTAGE_GROUPS)]] = random.uniform(-0.13, -0.08)
    counts = []
    for group, difference_rate in difference_rates.items():
        book_quantity = get_stock_quantity(group, get_opening_stock(shop, group, day.replace(day=1)))
        counts.append(GroupCount(group, book_quantity + int(book_quantity * difference_rate), book_quantity))
    return counts
