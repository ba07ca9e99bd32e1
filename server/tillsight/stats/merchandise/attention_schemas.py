"""The items of Home's "Needs attention" list, one model per kind."""

from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import RootModel

from tillsight.schemas import Schema
from tillsight.stats.schemas import DateRange


class MissingSyncItem(Schema):
    kind: Literal["missing_sync"] = "missing_sync"
    pos_id: UUID
    pos_name: str
    last_sync: datetime | None


class NegativeGroupMarginItem(Schema):
    kind: Literal["negative_group_margin"] = "negative_group_margin"
    department_code: str
    group_code: str
    group_name: str
    margin: Decimal
    period: DateRange


class NegativeFlyerMarginItem(Schema):
    kind: Literal["negative_flyer_margin"] = "negative_flyer_margin"
    flyer_id: str
    flyer_name: str
    margin: Decimal
    period: DateRange


class InventoryShortageItem(Schema):
    kind: Literal["inventory_shortage"] = "inventory_shortage"
    pos_id: UUID
    pos_name: str
    group_code: str
    group_name: str
    counted_on: date
    shortage_qty: Decimal
    shortage_percent: Decimal


ItemOfAnyKind = MissingSyncItem | NegativeGroupMarginItem | NegativeFlyerMarginItem | InventoryShortageItem


class AttentionItem(RootModel[ItemOfAnyKind]):
    """`kind` tells the alternatives apart."""
