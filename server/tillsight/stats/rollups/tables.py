"""The rollup tables. A row sums one shop, or the whole company, over one span that starts on `date`."""

from typing import Any

from sqlalchemy import BigInteger, Boolean, Column, Date, Enum, Numeric, SmallInteger, Table, Text, Uuid
from sqlalchemy.types import TypeEngine

from tillsight.database import Base
from tillsight.stats.rollups.spans import Span
from tillsight.stats.rollups.sums import Amounts, DeskSums, DocumentSums, FlyerSums, GuaranteeSums

SALE_MEASURES = (*DocumentSums._fields, "receipt_with_invoice_count")


def is_count(measure: str) -> bool:
    return measure.endswith("_count")


def define_table(name: str, keys: dict[str, TypeEngine[Any]], measures: tuple[str, ...]) -> Table:
    """Amounts have no precision limit, because a sum can exceed the limit of the fact columns."""
    return Table(
        name,
        Base.metadata,
        Column("company_id", Uuid, primary_key=True),
        Column("span", Enum(Span, name="rollup_span"), primary_key=True),
        Column("pos_id", Uuid, primary_key=True),
        Column("date", Date, primary_key=True),
        *(Column(key, key_type, primary_key=True) for key, key_type in keys.items()),
        *(Column(measure, BigInteger() if is_count(measure) else Numeric(), nullable=False) for measure in measures),
    )


sale_rollups = define_table("sale_rollups", {}, SALE_MEASURES)
hour_rollups = define_table("hour_rollups", {"weekday": SmallInteger(), "hour": SmallInteger()}, SALE_MEASURES)
desk_rollups = define_table("desk_rollups", {"desk_code": Text()}, DeskSums._fields)
operator_rollups = define_table("operator_rollups", {"operator_code": Text()}, DeskSums._fields)
level_rollups = define_table("level_rollups", {"level1_code": Text(), "level2_code": Text()}, Amounts._fields)
department_rollups = define_table("department_rollups", {"level1_code": Text()}, Amounts._fields)
flyer_rollups = define_table("flyer_rollups", {"flyer_id": Text(), "group_code": Text()}, FlyerSums._fields)
guarantee_rollups = define_table("guarantee_rollups", {"operator_code": Text()}, GuaranteeSums._fields)

# The names on a group's latest row. A row without a group name is kept apart, so that it hides no earlier name.
level_names = Table(
    "level_names",
    Base.metadata,
    Column("company_id", Uuid, primary_key=True),
    Column("pos_id", Uuid, primary_key=True),
    Column("level1_code", Text, primary_key=True),
    Column("level2_code", Text, primary_key=True),
    Column("has_group_name", Boolean, primary_key=True),
    Column("date", Date, nullable=False),
    Column("level1_name", Text),
    Column("level2_name", Text),
)
