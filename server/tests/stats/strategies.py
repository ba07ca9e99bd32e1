"""Random feed histories, with corrections, and the plain sums that the statistics must equal."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from random import Random
from uuid import UUID

from hypothesis import strategies as st

from tests.factories import TODAY, create_company, create_shop, create_user, get_auth_headers
from tests.stats.facts import LAST_YEAR, build_level_sale, build_sale, store_level_sales, store_sales
from tests.stats.responses import request_figures
from tillsight.companies.models import Company
from tillsight.database import db
from tillsight.feed.facts import DocType
from tillsight.stats.periods import PeriodMode

SHOP_COUNT = 3
# Few dates, so that uploads correct each other; they lie on both sides of week, month and year boundaries.
DATES = [
    *(day - timedelta(days=age) for day in (TODAY, LAST_YEAR) for age in (0, 1, 4, 5, 18, 19, 21, 22, 50)),
    date(2026, 1, 1),
    date(2025, 12, 31),
]

CODES = ["", "1", "2"]
HOURS = [0, 14, 15, 23]

dates = st.sampled_from(DATES)
amounts = st.decimals(-1000, 1000, places=4)
codes = st.sampled_from(CODES)
sale_rows = st.lists(
    st.builds(
        build_sale,
        dates,
        amounts,
        amounts,
        doc_type=st.sampled_from(DocType),
        desk_code=codes,
        operator_code=codes,
        hour=st.sampled_from(HOURS),
        count=st.integers(1, 9),
    ),
    min_size=8,
    max_size=20,
    unique_by=lambda row: (row["date"], row["doc_type"], row["desk_code"], row["operator_code"], row["hour"]),
)
level_rows = st.lists(
    st.builds(
        build_level_sale, dates, st.sampled_from("AB"), codes, amounts, amounts, level1_name=codes, level2_name=codes
    ),
    min_size=8,
    max_size=20,
    unique_by=lambda row: (row["date"], row["level1_code"], row["level2_code"]),
)
shop_indexes = st.integers(0, SHOP_COUNT - 1)
uploads = st.lists(st.tuples(shop_indexes, sale_rows, level_rows, st.sets(dates, max_size=2)), min_size=3, max_size=5)
# An empty set allows all shops.
allowed_shop_indexes = st.sets(shop_indexes, max_size=SHOP_COUNT - 1)
period_queries = st.one_of(
    st.fixed_dictionaries({"mode": st.sampled_from(PeriodMode), "to": dates}),
    st.builds(lambda end, length: {"start": end - timedelta(days=length), "to": end}, dates, st.integers(0, 365)),
)


@dataclass
class History:
    """A new company, its shops and the rows that remain after all uploads."""

    company_id: UUID
    pos_ids: list
    sales: list
    level_sales: list

    def create_reader(self, client, allowed_indexes):
        """Return a function that requests statistics as a manager of `allowed_indexes`."""
        company = db.session.get_one(Company, self.company_id)
        headers = get_auth_headers(create_user(company, allowed_pos=[self.pos_ids[index] for index in allowed_indexes]))
        return lambda path, **parameters: request_figures(client, headers, path, **parameters)


def generate_uploads(seed):
    """Return overlapping uploads that fill most of two years. The last shop has not reported today."""
    random = Random(seed)
    all_dates = [TODAY - timedelta(days=age) for age in range(800)]

    def draw_amounts():
        return [Decimal(random.randint(-(10**6), 10**7)) / 10**4 for _ in range(2)]

    def draw_upload(shop_index):
        days = {*random.sample(all_dates, 300), *DATES} - ({TODAY} if shop_index == SHOP_COUNT - 1 else set())
        sales = [
            build_sale(
                day,
                *draw_amounts(),
                doc_type=random.choice(list(DocType)),
                desk_code=random.choice(CODES),
                operator_code=random.choice(CODES),
                hour=hour,
                count=random.randint(1, 9),
            )
            for day in sorted(days)
            for hour in random.sample(HOURS, 2)
        ]
        level_sales = [
            build_level_sale(day, department, random.choice(CODES), *draw_amounts())
            for day in sorted(days)
            for department in "AB"
        ]
        return shop_index, sales, level_sales, set(random.sample(all_dates[1:], 20))

    return [draw_upload(shop_index) for _ in range(2) for shop_index in range(SHOP_COUNT)]


def store_history(uploads):
    company = create_company()
    shops = [create_shop(company, str(index)) for index in range(SHOP_COUNT)]
    history = History(company.id, [shop.id for shop in shops], [], [])
    for shop_index, sales, level_sales, cleared_dates in uploads:
        store_sales(shops[shop_index], *sales, cleared_dates=cleared_dates)
        store_level_sales(shops[shop_index], *level_sales, cleared_dates=cleared_dates)
        history.sales = replace_days(history.sales, shop_index, sales, cleared_dates)
        history.level_sales = replace_days(history.level_sales, shop_index, level_sales, cleared_dates)
    return history


def replace_days(stored_rows, shop_index, rows, cleared_dates):
    replaced_dates = {row["date"] for row in rows} | cleared_dates
    kept_rows = [row for row in stored_rows if row["shop_index"] != shop_index or row["date"] not in replaced_dates]
    return kept_rows + [row | {"shop_index": shop_index} for row in rows]


def select_rows(rows, allowed_indexes, date_range):
    return [
        row
        for row in rows
        if (not allowed_indexes or row["shop_index"] in allowed_indexes)
        and date_range["from"] <= str(row["date"]) <= date_range["to"]
    ]
