"""The declarations of the feed's datasets. The parser, the importer and the exporter are driven by them."""

from dataclasses import dataclass
from enum import Enum, auto

from tillsight.database import Base
from tillsight.feed import facts


class ColumnType(Enum):
    shop = auto()
    flyer = auto()
    code = auto()
    label = auto()
    doc_type = auto()
    boolean = auto()
    hour = auto()
    count = auto()
    amount = auto()
    date = auto()
    past_date = auto()
    past_month = auto()
    timestamp = auto()


NUMBER_TYPES = (ColumnType.count, ColumnType.amount)
DATE_TYPES = (ColumnType.date, ColumnType.past_date, ColumnType.past_month)


@dataclass(frozen=True)
class Column:
    name: str
    type: ColumnType
    is_optional: bool = False

    @property
    def stored_name(self) -> str:
        return "pos_id" if self.type is ColumnType.shop else self.name


@dataclass(frozen=True)
class Dataset:
    model: type[Base]
    key_columns: tuple[Column, ...]
    value_columns: tuple[Column, ...]
    # Maps each column of `partition_model` to the column of `model` that determines it.
    partition_key: dict[str, str]
    partition_model: type[Base] = facts.FeedPartition
    # True when a partition is a calendar month, of which every date must be listed.
    is_calendar: bool = False
    # The names of two date columns, of which the second may not precede the first.
    date_range: tuple[str, str] | None = None

    @property
    def name(self) -> str:
        return str(self.model.__tablename__)

    @property
    def columns(self) -> tuple[Column, ...]:
        return self.key_columns + self.value_columns

    @property
    def has_shop(self) -> bool:
        return SHOP in self.key_columns


def declare_amounts(*names: str) -> tuple[Column, ...]:
    return tuple(Column(name, ColumnType.amount) for name in names)


SHOP = Column("pos_code", ColumnType.shop)
DATE = Column("date", ColumnType.past_date)
GROUP_CODE = Column("group_code", ColumnType.code)
GROUP_NAME = Column("group_name", ColumnType.label, is_optional=True)
# Any file may have this column, which overrides the upload's extracted_at. It makes an export exact.
EXTRACTED_AT = Column("extracted_at", ColumnType.timestamp, is_optional=True)

SHOP_AND_DATE = {"pos_id": "pos_id", "date": "date"}

SALE_DOCS = Dataset(
    facts.SaleDoc,
    key_columns=(
        SHOP,
        DATE,
        Column("doc_type", ColumnType.doc_type),
        Column("desk_code", ColumnType.code, is_optional=True),
        Column("hour", ColumnType.hour),
        Column("operator_code", ColumnType.code, is_optional=True),
    ),
    value_columns=(Column("count", ColumnType.count), *declare_amounts("revenue", "cost")),
    partition_key=SHOP_AND_DATE,
)
LEVEL_SALES = Dataset(
    facts.LevelSale,
    key_columns=(
        SHOP,
        DATE,
        Column("level1_code", ColumnType.code),
        Column("level2_code", ColumnType.code, is_optional=True),
    ),
    value_columns=(
        Column("level1_name", ColumnType.label),
        Column("level2_name", ColumnType.label, is_optional=True),
        *declare_amounts("revenue", "cost", "qty"),
    ),
    partition_key=SHOP_AND_DATE,
)
FLYERS = Dataset(
    facts.Flyer,
    key_columns=(Column("flyer_id", ColumnType.code),),
    value_columns=(Column("name", ColumnType.label), Column("start", ColumnType.date), Column("end", ColumnType.date)),
    partition_key={"flyer_id": "flyer_id"},
    partition_model=facts.FlyerPartition,
    date_range=("start", "end"),
)
FLYER_SALES = Dataset(
    facts.FlyerSale,
    key_columns=(Column("flyer_id", ColumnType.flyer), SHOP, DATE, GROUP_CODE),
    value_columns=(GROUP_NAME, *declare_amounts("revenue", "cost", "qty")),
    partition_key=SHOP_AND_DATE,
)
STOCK_MONTHS = Dataset(
    facts.StockMonth,
    key_columns=(SHOP, Column("month", ColumnType.past_month), GROUP_CODE, Column("brand_code", ColumnType.code)),
    value_columns=(
        GROUP_NAME,
        Column("brand_name", ColumnType.label, is_optional=True),
        *declare_amounts("stock_value", "stock_qty", "avg_stock_value", "purchased_value", "sold_value"),
    ),
    partition_key={"pos_id": "pos_id", "date": "month"},
)
INVENTORY_COUNTS = Dataset(
    facts.InventoryCount,
    key_columns=(SHOP, DATE, GROUP_CODE),
    value_columns=(GROUP_NAME, *declare_amounts("counted_qty", "book_qty")),
    partition_key=SHOP_AND_DATE | {"group_code": "group_code"},
)
GUARANTEES = Dataset(
    facts.Guarantee,
    key_columns=(Column("guarantee_id", ColumnType.code), SHOP, DATE),
    value_columns=(
        Column("operator_code", ColumnType.code),
        Column("operator_name", ColumnType.label),
        *declare_amounts("value"),
    ),
    partition_key=SHOP_AND_DATE,
)
WORKING_DAYS = Dataset(
    facts.WorkingDay,
    key_columns=(SHOP, Column("date", ColumnType.date)),
    value_columns=(Column("open", ColumnType.boolean),),
    partition_key=SHOP_AND_DATE,
    is_calendar=True,
)

# In the order of import: flyers precede the sales that refer to them.
DATASETS = {
    dataset.name: dataset
    for dataset in (
        SALE_DOCS,
        LEVEL_SALES,
        FLYERS,
        FLYER_SALES,
        STOCK_MONTHS,
        INVENTORY_COUNTS,
        GUARANTEES,
        WORKING_DAYS,
    )
}
