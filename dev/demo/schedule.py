"""Opening hours, seasons and promotions, each a function of the date alone."""

import math
from dataclasses import dataclass
from datetime import date, timedelta
from functools import cache
from random import Random

from dev.demo.catalog import FRESH_FISH, GROUPS, Group, Shop

# A Monday. Growth and the promotion cycles count from this date.
REFERENCE_DATE = date(2026, 11, 9)

SUNDAY = 6
HOLIDAYS = {(1, 1), (5, 1), (8, 15), (12, 25), (12, 26)}
WEEKDAY_FACTORS = (0.92, 0.94, 0.97, 1.0, 1.11, 1.26, 1.05)
HOUR_WEIGHTS = {8: 4, 9: 7.5, 10: 10.5, 11: 12, 12: 10, 13: 6.5, 14: 6, 15: 7, 16: 9, 17: 12.5, 18: 10.5, 19: 4.5}

FLYER_DAY_COUNT = 14
FLYER_NAMES = (
    ("New year savings", "Winter pantry", "Warm dinners"),
    ("Carnival treats", "Dinner for two", "Three for two"),
    ("Spring cleaning", "Breakfast week", "First harvest"),
    ("Easter table", "Picnic days", "Spring flavours"),
    ("Fresh from the farm", "Aperitivo time", "Regional specials"),
    ("Summer begins", "Barbecue weekend", "Cool drinks"),
    ("Beach basket", "Ice cream festival", "Summer salads"),
    ("Ferragosto feast", "Holiday pantry", "Welcome home"),
    ("Back to school", "Grape harvest", "Stock up and save"),
    ("Autumn flavours", "Anniversary prices", "Pasta festival"),
    ("New wine and chestnuts", "Black Friday", "Advent offers"),
    ("Gift ideas", "Christmas table", "New Year's Eve"),
)

CLEARANCE_INTERVAL_DAYS = 14
CLEARANCE_GROUPS = (FRESH_FISH, *(group for group in GROUPS if group.revenue_weight <= 3 and group is not FRESH_FISH))


@dataclass(frozen=True)
class Flyer:
    id: str
    name: str
    start: date
    end: date
    groups: tuple[Group, ...]


def create_random(*key: object) -> Random:
    """Return a generator whose sequence depends only on `key`."""
    return Random(":".join(map(str, key)))


def list_days(first_day: date, last_day: date) -> list[date]:
    return [first_day + timedelta(days=offset) for offset in range((last_day - first_day).days + 1)]


def get_opening_hours(shop: Shop, day: date) -> range:
    if (day.month, day.day) in HOLIDAYS and not shop.opens_on_holidays:
        return range(0)
    if day.weekday() == SUNDAY:
        return range(9, 14) if shop.opens_on_sundays else range(0)
    return range(8, 20)


def get_growth_factor(yearly_growth: float, day: date) -> float:
    return math.pow(1 + yearly_growth, (day - REFERENCE_DATE).days / 365)


def get_season_factor(summer_change: float, day: date) -> float:
    """Return 1 + `summer_change` in late July and 1 - `summer_change` in late January."""
    return 1 + summer_change * math.cos(2 * math.pi * (day.timetuple().tm_yday - 205) / 365)


def get_traffic_factor(shop: Shop, day: date) -> float:
    christmas_factor = 1 + 0.015 * day.day if day.month == 12 and day.day <= 24 else 1
    return christmas_factor * get_season_factor(shop.summer_change, day) * get_growth_factor(shop.yearly_growth, day)


@cache
def get_group_weight(group: Group, day: date) -> float:
    growth_factor = get_growth_factor(group.department.yearly_growth, day)
    return group.revenue_weight * growth_factor * get_season_factor(group.summer_change, day)


@cache
def create_flyer(start: date) -> Flyer:
    index = start.day // 10
    groups = create_random("flyer", start).sample(GROUPS, 5)
    name = f"{FLYER_NAMES[start.month - 1][index]} {start.year}"
    return Flyer(f"V{start:%y%m}-{index + 1}", name, start, start + timedelta(days=FLYER_DAY_COUNT - 1), tuple(groups))


@cache
def list_active_flyers(day: date) -> list[Flyer]:
    """A flyer starts on the 3rd, 13th and 23rd of each month, so consecutive flyers overlap."""
    starts = list_days(day - timedelta(days=FLYER_DAY_COUNT - 1), day)
    return [create_flyer(start) for start in starts if start.day in (3, 13, 23)]


def list_clearance_groups(day: date) -> list[Group]:
    """Return the groups sold below cost. Clearances overlap by a week, so any 7 days lie within one of them."""
    cycle, day_of_cycle = divmod((day - REFERENCE_DATE).days, CLEARANCE_INTERVAL_DAYS)
    cycles = (cycle, cycle - 1) if day_of_cycle < 7 else (cycle,)
    return [CLEARANCE_GROUPS[index % len(CLEARANCE_GROUPS)] for index in cycles]
