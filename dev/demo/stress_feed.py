"""Data for layout checks: very long names, nine-digit amounts, losses and long lists, in few rows."""

from datetime import date, datetime, timedelta

from dateutil.relativedelta import relativedelta

from dev.demo.feed_files import FeedFiles, format_cents
from dev.demo.sales import allocate_amount
from dev.demo.schedule import create_random
from tillsight.feed.facts import DocType

COMPANY_NAME = "Società Cooperativa della Grande Distribuzione Organizzata dell'Italia Settentrionale e Insulare"
SHOP_NAMES = {
    f"IPERMERCATO-{number:04}": f"Ipermercato del Centro Commerciale San Giovanni in Persiceto, padiglione {number}"
    for number in range(1, 13)
}
ITEMS_PER_SHOP = 25
ITEMS_PER_DEPARTMENT = 60
# Days before today, with their counterparts of the previous year.
SALE_DAY_OFFSETS = (0, 1, 2, 364, 365, 366)
DOC_TYPES = (DocType.receipt, DocType.receipt, *DocType)


def get_group(item: int) -> tuple[str, str]:
    return f"G{item:03}", f"Gluten-free regional specialities with protected designation of origin, range {item}"


def get_operator_code(item: int) -> str:
    return f"OPERATOR-{item:06}"


def generate_stress_feed(local_time: datetime) -> FeedFiles:
    """Each shop has its own items. An item number stands for one group, brand, operator and flyer."""
    files = FeedFiles()
    today = local_time.date()
    for shop_index, shop_code in enumerate(SHOP_NAMES):
        items = range(shop_index * ITEMS_PER_SHOP + 1, (shop_index + 1) * ITEMS_PER_SHOP + 1)
        # The last shop reports nothing for today.
        offsets = SALE_DAY_OFFSETS[1:] if shop_index == len(SHOP_NAMES) - 1 else SALE_DAY_OFFSETS
        for offset in offsets:
            end_hour = local_time.hour if offset == 0 else 24
            add_sales(files, shop_code, today - timedelta(days=offset), items, end_hour, is_loss=offset == 1)
        for item in items:
            name = f"Extraordinary anniversary promotion on everything for the home and the garden, edition {item}"
            files.add_row("flyers", f"F{item}", name, today - timedelta(days=400), today + timedelta(days=item % 20))
            add_stock(files, shop_code, today, item)
    return files


def add_sales(files: FeedFiles, shop_code: str, day: date, items: range, end_hour: int, is_loss: bool) -> None:
    random = create_random("stress sales", shop_code, day)
    weights = [random.uniform(-0.2, 1) ** 3 for _ in items]
    revenues = allocate_amount(random.randrange(1_500_000_000, 3_000_000_000), weights)
    for item, revenue in zip(items, revenues, strict=True):
        cost = round(revenue * (random.uniform(1.2, 2.2) if is_loss or item % 7 == 0 else random.uniform(0.4, 0.9)))
        amounts = format_cents(revenue, cost)
        count = abs(revenue) // 2000 + 1
        hour = item % 24
        if hour >= end_hour:
            continue
        document_key = (DOC_TYPES[item % len(DOC_TYPES)], f"SELF-CHECKOUT-{item % 5 + 1:03}", hour)
        files.add_row("sale_docs", shop_code, day, *document_key, get_operator_code(item), count, *amounts)
        department = item // ITEMS_PER_DEPARTMENT + 1
        department_name = f"Delicatessen, ready meals and international specialities, department {department}"
        level_names = (f"D{department}", department_name, *get_group(item))
        files.add_row("level_sales", shop_code, day, *level_names, *amounts, count * 9)
        # The first flyer has a sale in every group.
        for flyer_id in sorted({"F1", f"F{item}"}):
            flyer_amounts = format_cents(revenue // 2, cost // 2)
            files.add_row("flyer_sales", flyer_id, shop_code, day, *get_group(item), *flyer_amounts, count * 4)
        operator = (get_operator_code(item), f"Maria Antonietta Buonaventura Della Rovere Castiglioni {item}")
        files.add_row("guarantees", f"W{item}-{day}", shop_code, day, *operator, *format_cents(revenue - cost))


def add_stock(files: FeedFiles, shop_code: str, today: date, item: int) -> None:
    brand = (f"B{item:03}", f"Antica Manifattura Artigianale dei Fratelli Castelfranchi & Figli {item}")
    for month_offset in range(12):
        month = today - relativedelta(months=month_offset, day=1)
        random = create_random("stress stock", item, month)
        value, average, purchased, sold = format_cents(*(random.randrange(50_000_000, 400_000_000) for _ in range(4)))
        quantity = random.randrange(100_000, 1_500_000)
        key = (shop_code, month, *get_group(item), *brand)
        files.add_row("stock_months", *key, value, quantity, average, purchased, sold)
    random = create_random("stress count", item)
    book_quantity = random.randrange(1_000_000, 200_000_000)
    quantities = (round(book_quantity * random.uniform(0.7, 1.2)), book_quantity)
    files.add_row("inventory_counts", shop_code, today - timedelta(days=item % 40 + 1), *get_group(item), *quantities)
