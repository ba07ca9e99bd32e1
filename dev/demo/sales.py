"""One day of one shop. Amounts are in cents, and the documents sum to the same revenue and cost as the groups."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import accumulate, pairwise
from random import Random

from dev.demo import schedule
from dev.demo.catalog import APPLIANCE_GROUPS, APPLIANCES, GROUPS, Group, Operator, Shop
from dev.demo.schedule import create_random, get_opening_hours
from tillsight.feed.facts import DocType

DESK_WEIGHTS = (0.44, 0.33, 0.23)
SHIFT_CHANGE_HOUR = 14
# For each type: the probability of a document in an hour, and the range of its revenue in euros.
OCCASIONAL_DOCUMENTS = {
    DocType.invoice_with_receipt: (0.45, 18, 75),
    DocType.invoice: (0.40, 60, 240),
    DocType.delivery_note: (0.13, 120, 330),
}
RETURN_PROBABILITY = 0.12
CLEARANCE_MARGIN_RATE = -0.09
GUARANTEE_PRICES = (990, 1490, 1490, 1990, 2990)
CANCELLATION_DELAY = timedelta(days=7)


@dataclass
class DocumentTotal:
    doc_type: DocType
    desk_code: str
    hour: int
    operator_code: str
    count: int
    revenue: int
    cost: int = 0


@dataclass
class GroupSale:
    group: Group
    revenue: int
    cost: int

    @property
    def quantity(self) -> int:
        unit_count = round(self.revenue / 100 / self.group.unit_price)
        return unit_count or (self.revenue > 0) - (self.revenue < 0)


@dataclass(frozen=True)
class GuaranteeSale:
    id: str
    hour: int
    operator: Operator
    value: int
    is_cancelled_later: bool = False


def allocate_amount(amount: int, weights: Sequence[float]) -> list[int]:
    """Split `amount` in proportion to `weights` into integers whose sum is exactly `amount`."""
    running_totals = list(accumulate(weights, initial=0.0))
    boundaries = [round(amount * total / running_totals[-1]) for total in running_totals]
    return [end - start for start, end in pairwise(boundaries)]


def get_operator(shop: Shop, day: date, hour: int, desk_index: int) -> Operator:
    shift_offset = shop.desk_count if hour >= SHIFT_CHANGE_HOUR else 0
    return shop.operators[(day.toordinal() // 7 + shift_offset + desk_index) % len(shop.operators)]


def generate_documents(shop: Shop, day: date) -> list[DocumentTotal]:
    random = create_random("documents", shop.code, day)
    traffic_factor = schedule.get_traffic_factor(shop, day) * schedule.WEEKDAY_FACTORS[day.weekday()]
    receipt_count = shop.daily_receipt_count * traffic_factor * random.gauss(1, 0.03)
    average_receipt = 100 * shop.average_receipt * schedule.get_growth_factor(0.015, day)
    desk_weights = DESK_WEIGHTS[: shop.desk_count]
    documents = []
    for hour in get_opening_hours(shop, day):
        hourly_count = round(receipt_count * schedule.HOUR_WEIGHTS[hour] / 100 * random.uniform(0.9, 1.1))
        for desk_index, count in enumerate(allocate_amount(hourly_count, desk_weights)):
            revenue = round(count * average_receipt * (1.04 - 0.05 * desk_index) * random.uniform(0.88, 1.12))
            operator = get_operator(shop, day, hour, desk_index)
            documents.append(DocumentTotal(DocType.receipt, str(desk_index + 1), hour, operator.code, count, revenue))
        for doc_type, (probability, minimum, maximum) in OCCASIONAL_DOCUMENTS.items():
            if random.random() < probability * shop.daily_receipt_count / 800:
                desk_index = random.randrange(2)
                desk_code = "" if doc_type is DocType.delivery_note else str(desk_index + 1)
                operator = get_operator(shop, day, hour, desk_index)
                revenue = random.randrange(minimum * 100, maximum * 100)
                documents.append(DocumentTotal(doc_type, desk_code, hour, operator.code, 1, revenue))
    return documents


def generate_group_sales(shop: Shop, day: date, revenue: int) -> list[GroupSale]:
    random = create_random("groups", shop.code, day)
    promoted_codes = {group.code for flyer in schedule.list_active_flyers(day) for group in flyer.groups}
    clearance_codes = {group.code for group in schedule.list_clearance_groups(day)}
    weights, margin_rates = [], []
    for group in GROUPS:
        is_promoted = group.code in promoted_codes
        deviation = 0.7 if group.department is APPLIANCES else 0.15
        variation = random.uniform(1 - deviation, 1 + deviation)
        weights.append(schedule.get_group_weight(group, day) * variation * (1.12 if is_promoted else 1))
        margin_rate = group.margin_rate * schedule.get_growth_factor(0.015, day) - (0.02 if is_promoted else 0)
        margin_rates.append(CLEARANCE_MARGIN_RATE if group.code in clearance_codes else margin_rate)
    return [
        GroupSale(group, amount, round(amount * (1 - margin_rate + random.uniform(-0.015, 0.015))))
        for group, amount, margin_rate in zip(GROUPS, allocate_amount(revenue, weights), margin_rates, strict=True)
    ]


def subtract_return(random: Random, document: DocumentTotal, group_sales: list[GroupSale]) -> None:
    """Refund one appliance at the desk of `document`; the group's revenue for the day can become negative."""
    sale = group_sales[GROUPS.index(random.choice(APPLIANCE_GROUPS))]
    refund = round(100 * sale.group.unit_price * random.uniform(0.8, 2))
    document.revenue -= refund
    sale.revenue -= refund
    sale.cost -= round(refund * (1 - sale.group.margin_rate))


def generate_sales(shop: Shop, day: date, end_hour: int) -> tuple[list[DocumentTotal], list[GroupSale]]:
    """Return the sales made before `end_hour`, by document and by group."""
    all_documents = generate_documents(shop, day)
    documents = [document for document in all_documents if document.hour < end_hour]
    if not documents:
        return [], []
    group_sales = generate_group_sales(shop, day, sum(document.revenue for document in documents))
    random = create_random("return", shop.code, day)
    refund_document = random.choice([document for document in all_documents if document.doc_type is DocType.receipt])
    if random.random() < RETURN_PROBABILITY and refund_document.hour < end_hour:
        subtract_return(random, refund_document, group_sales)
    costs = allocate_amount(sum(sale.cost for sale in group_sales), [document.revenue for document in documents])
    for document, cost in zip(documents, costs, strict=True):
        document.cost = cost
    return documents, group_sales


def generate_flyer_sales(shop: Shop, day: date, group_sales: list[GroupSale]) -> list[tuple[str, GroupSale]]:
    """Return each active flyer's id with its part of a group's sales, which has a lower margin than the rest."""
    random = create_random("flyer sales", shop.code, day)
    flyer_sales = []
    for flyer in schedule.list_active_flyers(day):
        for sale in group_sales:
            if sale.group in flyer.groups and sale.revenue > 0:
                share = random.uniform(0.22, 0.38)
                part = GroupSale(sale.group, round(sale.revenue * share), round(sale.cost * share * 1.12))
                flyer_sales.append((flyer.id, part))
    return flyer_sales


def generate_sold_guarantees(shop: Shop, day: date) -> list[GuaranteeSale]:
    random = create_random("guarantees", shop.code, day)
    guarantees = []
    for hour in get_opening_hours(shop, day):
        operator = get_operator(shop, day, hour, random.randrange(shop.desk_count))
        # The operators listed first sell more guarantees.
        probability = 0.24 * shop.daily_receipt_count / 1000 / (1 + 0.3 * shop.operators.index(operator))
        if random.random() < probability * schedule.get_growth_factor(0.1, day):
            guarantee_id = f"{shop.code}-{day:%y%m%d}-{hour:02}"
            value = random.choice(GUARANTEE_PRICES)
            guarantees.append(GuaranteeSale(guarantee_id, hour, operator, value, random.random() < 0.06))
    return guarantees


def generate_guarantees(shop: Shop, day: date, end_hour: int) -> list[GuaranteeSale]:
    """Return the guarantees sold before `end_hour`, and as negative values the cancellations of earlier ones."""
    cancellations = [
        GuaranteeSale(sold.id, sold.hour, sold.operator, -sold.value)
        for sold in generate_sold_guarantees(shop, day - CANCELLATION_DELAY)
        if sold.is_cancelled_later and sold.hour in get_opening_hours(shop, day)
    ]
    return [entry for entry in generate_sold_guarantees(shop, day) + cancellations if entry.hour < end_hour]
