"""The eight datasets of the demo chain."""

from collections import Counter
from datetime import date, datetime

from dateutil.relativedelta import relativedelta

from dev.demo import sales, schedule, stock
from dev.demo.catalog import BRAND_CODES, GROUPS, SHOPS, Shop
from dev.demo.feed_files import FeedFiles, format_cents
from tillsight.feed.facts import DocType


def generate_chain_feed(first_month: date, local_time: datetime) -> FeedFiles:
    """Generate everything from `first_month` (the first day of a month) up to the hour of `local_time`."""
    files = FeedFiles()
    days = schedule.list_days(first_month, local_time.date())
    flyers = {flyer.id: flyer for day in days for flyer in schedule.list_active_flyers(day)}
    for flyer in flyers.values():
        files.add_row("flyers", flyer.id, flyer.name, flyer.start, flyer.end)
    for shop in SHOPS:
        for month in (day for day in days if day.day == 1):
            add_month(files, shop, month, local_time)
    return files


def add_month(files: FeedFiles, shop: Shop, month: date, local_time: datetime) -> None:
    today = local_time.date()
    last_day = month + relativedelta(day=31)
    sold_values: Counter[str] = Counter()
    for day in schedule.list_days(month, last_day):
        files.add_row("working_days", shop.code, day, "true" if schedule.get_opening_hours(shop, day) else "false")
        if day <= today:
            group_sales = add_sales(files, shop, day, local_time.hour if day == today else 24)
            sold_values.update({sale.group.code: sale.cost for sale in group_sales})
        if day < today:
            add_counts(files, shop, day)
    for group in GROUPS:
        for entry in stock.generate_stock(shop, group, month, sold_values[group.code], is_complete=last_day < today):
            files.add_row(
                "stock_months",
                *(shop.code, month, group.code, group.name, BRAND_CODES[entry.brand], entry.brand),
                *format_cents(entry.closing_value),
                stock.get_stock_quantity(group, entry.closing_value),
                *format_cents(entry.average_value, entry.purchased_value, entry.sold_value),
            )


def add_sales(files: FeedFiles, shop: Shop, day: date, end_hour: int) -> list[sales.GroupSale]:
    documents, group_sales = sales.generate_sales(shop, day, end_hour)
    # A row of zeros reports a day that has no sales.
    for document in documents or [sales.DocumentTotal(DocType.receipt, "", 0, "", 0, 0)]:
        files.add_row(
            "sale_docs",
            *(shop.code, day, document.doc_type, document.desk_code, document.hour, document.operator_code),
            *(document.count, *format_cents(document.revenue, document.cost)),
        )
    for sale in group_sales:
        department = sale.group.department
        files.add_row("level_sales", shop.code, day, department.code, department.name, *format_group_sale(sale))
    for flyer_id, sale in sales.generate_flyer_sales(shop, day, group_sales):
        files.add_row("flyer_sales", flyer_id, shop.code, day, *format_group_sale(sale))
    for guarantee in sales.generate_guarantees(shop, day, end_hour):
        operator = guarantee.operator
        values = (operator.code, operator.name, *format_cents(guarantee.value))
        files.add_row("guarantees", guarantee.id, shop.code, day, *values)
    return group_sales


def format_group_sale(sale: sales.GroupSale) -> tuple[object, ...]:
    return sale.group.code, sale.group.name, *format_cents(sale.revenue, sale.cost), sale.quantity


def add_counts(files: FeedFiles, shop: Shop, day: date) -> None:
    for count in stock.generate_counts(shop, day):
        quantities = (count.counted_quantity, count.book_quantity)
        files.add_row("inventory_counts", shop.code, day, count.group.code, count.group.name, *quantities)
