"""Home's "Needs attention" list."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from itertools import zip_longest

from tillsight.stats.formulas import calculate_percent
from tillsight.stats.merchandise.attention_schemas import (
    AttentionItem,
    InventoryShortageItem,
    ItemOfAnyKind,
    MissingSyncItem,
    NegativeFlyerMarginItem,
    NegativeGroupMarginItem,
)
from tillsight.stats.merchandise.flyers import list_flyers, select_sales
from tillsight.stats.merchandise.models import Dimension
from tillsight.stats.merchandise.names import build_name_sql
from tillsight.stats.periods import Period, PeriodMode, get_preset_period
from tillsight.stats.rollups.level_names import load_level_names
from tillsight.stats.rollups.reader import read_sums
from tillsight.stats.rollups.sources import SALES_BY_LEVEL, Source
from tillsight.stats.rollups.sums import Amounts, Key
from tillsight.stats.schemas import DateRange
from tillsight.stats.scope import StatsScope
from tillsight.stats.shop_status import load_statuses

__all__ = ["AttentionItem", "list_attention_items"]

MAX_ITEM_COUNT = 5
MAX_SYNC_AGE = timedelta(hours=24)
SHORTAGE_DAY_COUNT = 30
MAX_SHORTAGE_RATIO = Decimal("0.02")

SHORTAGES_SQL = f"""
    SELECT *, {build_name_sql(Dimension.group, "group_code")} AS group_name FROM (
        SELECT pos_id, group_code, date, book_qty, book_qty - counted_qty AS shortage_qty
        FROM latest_inventory_counts
        WHERE company_id = :company_id AND pos_id = ANY(:open_pos_ids) AND date BETWEEN :start AND :end
          AND book_qty > 0 AND book_qty - counted_qty > book_qty * :max_ratio
        ORDER BY counted_qty / book_qty, pos_id, group_code LIMIT {MAX_ITEM_COUNT}
    ) shortages
    ORDER BY shortage_qty / book_qty DESC, pos_id, group_code
"""


def list_missing_syncs(scope: StatsScope) -> list[MissingSyncItem]:
    """A company that has never synced has no items: Home says that it waits for the first sync."""
    shops = [shop for shop in scope.shops if shop.last_sync is None or scope.now - shop.last_sync >= MAX_SYNC_AGE]
    if not shops or scope.company.feed_last_sync is None:
        return []
    statuses = load_statuses(scope, "sale_docs", Period(scope.today, scope.today))
    open_shops = {status.shop for status in statuses if status.open_days}
    return [
        MissingSyncItem(pos_id=shop.id, pos_name=shop.name, last_sync=shop.last_sync)
        for shop in sorted(shops, key=lambda shop: shop.last_sync or scope.now)
        if shop in open_shops
    ]


def find_negative_margins(
    scope: StatsScope, source: Source, period: Period, keys: tuple[str, ...]
) -> dict[Key, Decimal]:
    """Return the worst margins of `source` grouped by `keys`, in ascending order."""
    [amounts] = read_sums(source, Amounts, scope, [period], keys, having="sum(revenue) < sum(cost)")
    margins = sorted((revenue - cost, key) for key, (revenue, cost) in amounts.items())
    return {key: margin for margin, key in margins[:MAX_ITEM_COUNT]}


def list_negative_group_margins(scope: StatsScope, period: Period) -> list[NegativeGroupMarginItem]:
    source = SALES_BY_LEVEL.filter_rows("level2_code <> ''")
    margins = find_negative_margins(scope, source, period, ("level1_code", "level2_code"))
    names = load_level_names(scope, {department_code for department_code, _ in margins})
    return [
        NegativeGroupMarginItem(
            department_code=department_code,
            group_code=group_code,
            group_name=names.get((department_code, group_code), group_code),
            margin=margin,
            period=DateRange.from_period(period),
        )
        for (department_code, group_code), margin in margins.items()
    ]


def list_negative_flyer_margins(scope: StatsScope, period: Period) -> list[NegativeFlyerMarginItem]:
    active_flyers = list_flyers(scope, Period(scope.today, scope.today))
    if not active_flyers:
        return []
    names = {flyer["flyer_id"]: flyer["name"] for flyer in active_flyers}
    margins = find_negative_margins(scope, select_sales(active_flyers), period, ("flyer_id",))
    return [
        NegativeFlyerMarginItem(
            flyer_id=flyer_id, flyer_name=names[flyer_id], margin=margin, period=DateRange.from_period(period)
        )
        for (flyer_id,), margin in margins.items()
    ]


def list_inventory_shortages(scope: StatsScope) -> list[InventoryShortageItem]:
    """Only a group's latest count matters, so a recount withdraws the item."""
    shop_names = {shop.id: shop.name for shop in scope.shops if not shop.is_archived(scope.today)}
    rows = scope.fetch_rows(
        SHORTAGES_SQL,
        open_pos_ids=list(shop_names),
        start=scope.today - timedelta(days=SHORTAGE_DAY_COUNT - 1),
        end=scope.today,
        max_ratio=MAX_SHORTAGE_RATIO,
    )
    return [
        InventoryShortageItem(
            pos_id=row.pos_id,
            pos_name=shop_names[row.pos_id],
            group_code=row.group_code,
            group_name=row.group_name,
            counted_on=row.date,
            shortage_qty=row.shortage_qty,
            shortage_percent=calculate_percent(row.shortage_qty, row.book_qty),
        )
        for row in rows
    ]


def list_attention_items(scope: StatsScope) -> list[AttentionItem]:
    """Return the worst item of each kind, then the second worst of each, so that one kind cannot hide the others."""
    last_week = get_preset_period(PeriodMode.rolling_week, scope.today, scope.today)
    items_by_kind: list[Sequence[ItemOfAnyKind]] = [
        list_missing_syncs(scope),
        list_negative_group_margins(scope, last_week),
        list_negative_flyer_margins(scope, last_week),
        list_inventory_shortages(scope),
    ]
    items = [item for same_rank in zip_longest(*items_by_kind) for item in same_rank if item is not None]
    return [AttentionItem(item) for item in items[:MAX_ITEM_COUNT]]
