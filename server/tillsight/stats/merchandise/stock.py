"""The Stock screen."""

from datetime import date

from tillsight.stats.merchandise.models import Dimension
from tillsight.stats.merchandise.months import MONTH_COUNT, get_window, list_months
from tillsight.stats.merchandise.names import build_name_sql, build_options
from tillsight.stats.merchandise.schemas import FilterOption, StockResponse
from tillsight.stats.merchandise.stock_formulas import ShopStock, Snapshot, build_month_row, build_totals
from tillsight.stats.schemas import DateRange, get_response_fields
from tillsight.stats.scope import WHOLE_COMPANY_ID, StatsScope

# A shop's last MONTH_COUNT reports cover the window, or include the one that carries forward into it.
SNAPSHOTS_SQL = f"""
    SELECT shops.position, reports.date,
           coalesce(stock_value, 0), coalesce(stock_qty, 0), coalesce(avg_stock_value, 0),
           coalesce(purchased_value, 0), coalesce(sold_value, 0)
    FROM unnest(CAST(:pos_ids AS uuid[])) WITH ORDINALITY shops (id, position)
    CROSS JOIN LATERAL (
        SELECT date FROM feed_partitions
        WHERE company_id = :company_id AND dataset = 'stock_months' AND pos_id = shops.id AND date <= :today
        ORDER BY date DESC LIMIT {MONTH_COUNT}
    ) reports
    LEFT JOIN LATERAL (
        SELECT * FROM {{source}} AND company_id = :company_id AND pos_id = shops.id AND month = reports.date LIMIT 1
    ) stock ON true
    ORDER BY reports.date
"""
SUMS_SOURCE = "stock_sums WHERE dimension = :dimension AND code = :code"
FACTS_SOURCE = "stock_months WHERE group_code = :group AND brand_code = :brand"


def load_shop_stocks(scope: StatsScope, group: str | None, brand: str | None) -> list[ShopStock]:
    sql = SNAPSHOTS_SQL.format(source=FACTS_SOURCE if group and brand else SUMS_SOURCE)
    dimension = Dimension.group if group else Dimension.brand if brand else Dimension.total
    rows = scope.fetch_rows(sql, dimension=dimension, code=group or brand or "", group=group, brand=brand)
    shops = [ShopStock(shop, {}) for shop in scope.shops]
    for position, month, *values in rows:
        shops[position - 1].snapshots[month] = Snapshot(*values)
    return shops


def list_carried_months(shops: list[ShopStock], window_start: date) -> list[date]:
    """Return the months whose stock is that of the window's first month; they may precede the window."""
    open_shops = [shop for shop in shops if not shop.is_closed_on(window_start)]
    return list({month for shop in open_shops if (month := shop.find_reported_month(window_start))})


def load_options(scope: StatsScope, dimension: Dimension, months: list[date]) -> list[FilterOption]:
    """For several shops, probing them for each of the company's codes is faster than reading all their rows."""
    has_several_sums = len(scope.summed_pos_ids) != 1
    sql = f"""
        SELECT code, {build_name_sql(dimension, "codes.code")} AS name
        FROM (
            SELECT DISTINCT code FROM stock_sums
            WHERE company_id = :company_id AND pos_id = :code_pos_id AND dimension = :dimension AND month = ANY(:months)
        ) codes
        WHERE NOT :has_several_sums OR (
            SELECT true FROM stock_sums
            WHERE company_id = :company_id AND pos_id = ANY(:pos_ids) AND dimension = :dimension
              AND month = ANY(:months) AND code = codes.code
            LIMIT 1
        )
    """
    rows = scope.fetch_rows(
        sql,
        dimension=dimension,
        months=months,
        has_several_sums=has_several_sums,
        code_pos_id=WHOLE_COMPANY_ID if has_several_sums else scope.summed_pos_ids[0],
    )
    return build_options({row.code: row.name for row in rows})


def build_stock(scope: StatsScope, group: str | None, brand: str | None) -> StockResponse:
    window = get_window(scope.today)
    months = list_months(scope.today)
    shops = load_shop_stocks(scope, group, brand)
    rows = [build_month_row(shops, month, scope.today) for month in months]
    totals = build_totals(shops, rows, scope.today)
    shown_months = [*months, *list_carried_months(shops, window.start)]
    has_monthly_figures = any(
        row["stock_value"] or row["stock_qty"] or row["purchased_value"] or row["sold_value"] for row in rows
    )
    return StockResponse(
        **get_response_fields(scope),
        period=DateRange.from_period(window),
        has_data=has_monthly_figures or bool(totals.average_stock_value),
        totals=totals,
        months=rows,
        group_options=load_options(scope, Dimension.group, shown_months),
        brand_options=load_options(scope, Dimension.brand, shown_months),
    )
