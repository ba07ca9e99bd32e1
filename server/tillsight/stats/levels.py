"""Profitability by one or two levels."""

from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from typing_extensions import TypedDict

from tillsight.errors import ApiError
from tillsight.stats.comparison import build_comparison
from tillsight.stats.formulas import ZERO
from tillsight.stats.rollups.level_names import load_level_names
from tillsight.stats.rollups.reader import SHOP_INDEX, read_sums
from tillsight.stats.rollups.sources import SALES_BY_DEPARTMENT, SALES_BY_LEVEL
from tillsight.stats.rollups.sums import Amounts, Key, add_period_sums, regroup_sums
from tillsight.stats.schemas import Comparison, Coverage, PeriodQuery, PeriodResponse, get_period_response_fields
from tillsight.stats.scope import StatsScope
from tillsight.stats.shop_status import build_coverage, load_statuses_if_running


class Level(StrEnum):
    department = "department"
    group = "group"
    pos = "pos"


LEVEL_COLUMNS = {
    Level.department: ("level1_code",),
    Level.group: ("level1_code", "level2_code"),
    Level.pos: (SHOP_INDEX,),
}
NO_AMOUNTS = Amounts()


class LevelsQuery(PeriodQuery):
    level1: Level = Level.department
    level2: Level | None = None


class LevelLabel(TypedDict):
    code: str
    name: str | None
    pos_id: UUID | None
    department_code: str | None
    department_name: str | None


EMPTY_LABEL = LevelLabel(code="", name=None, pos_id=None, department_code=None, department_name=None)


class LevelRow(Comparison, LevelLabel):
    """Unassigned has an empty `code` and a null `name`. Only shops have a `pos_id`, and only groups a department."""

    margin_difference: Decimal


class LevelParentRow(LevelRow):
    children: list[LevelRow]


class LevelsResponse(PeriodResponse):
    """Rows are in descending order of revenue. `is_today_incomplete` is true when the period ends today."""

    level1: Level
    level2: Level | None
    totals: Comparison
    margin_difference: Decimal
    is_today_incomplete: bool
    coverage: Coverage | None
    rows: list[LevelParentRow]


def build_levels(scope: StatsScope, query: LevelsQuery) -> LevelsResponse:
    level1, level2 = query.level1, query.level2
    if level1 is level2 or (level1, level2) == (Level.group, Level.department):
        raise ApiError(400, "INVALID_LEVELS", f"level2={level2} cannot divide level1={level1}.")
    periods = query.resolve_periods(scope.today)

    # The columns of level1 come first and those of level2 last; a department and its groups share one.
    levels = [level1, level2] if level2 else [level1]
    columns = tuple(dict.fromkeys(column for level in levels for column in LEVEL_COLUMNS[level]))
    source = SALES_BY_LEVEL if Level.group in levels else SALES_BY_DEPARTMENT
    sums = read_sums(source, Amounts, scope, periods, columns)
    parent_key_length = len(LEVEL_COLUMNS[level1])
    parent_sums = [regroup_sums(Amounts, side, parent_key_length) for side in sums]
    parent_keys = sort_keys(*parent_sums)
    child_keys = sort_keys(*sums) if level2 else []

    child_key_start = -len(LEVEL_COLUMNS[level2 or level1])
    keys_by_level = {level1: set(parent_keys)}
    if level2:
        keys_by_level[level2] = {key[child_key_start:] for key in child_keys}
    labels = load_labels(scope, keys_by_level)
    rows = {key: LevelParentRow(**build_row(labels[key], key, *parent_sums), children=[]) for key in parent_keys}
    for key in child_keys:
        rows[key[:parent_key_length]]["children"].append(build_row(labels[key[child_key_start:]], key, *sums))

    total, previous_total = add_period_sums(Amounts, parent_sums)
    totals = build_comparison(*total, *previous_total)
    return LevelsResponse.model_construct(
        **get_period_response_fields(scope, periods),
        level1=level1,
        level2=level2,
        totals=totals,
        margin_difference=calculate_margin_difference(totals),
        is_today_incomplete=periods.current.end == scope.today,
        coverage=build_coverage(scope, load_statuses_if_running(scope, "level_sales", periods.current)),
        rows=list(rows.values()),
    )


def sort_keys(current: dict[Key, Amounts], previous: dict[Key, Amounts]) -> list[Key]:
    """Return the keys of both periods in descending order of current revenue, and ties in ascending order."""
    revenues = dict.fromkeys(previous, ZERO) | {key: amounts.revenue for key, amounts in current.items()}
    return sorted(sorted(revenues), key=revenues.__getitem__, reverse=True)


def build_row(label: LevelLabel, key: Key, current: dict[Key, Amounts], previous: dict[Key, Amounts]) -> LevelRow:
    comparison = build_comparison(*current.get(key, NO_AMOUNTS), *previous.get(key, NO_AMOUNTS))
    return {**comparison, **label, "margin_difference": calculate_margin_difference(comparison)}


def calculate_margin_difference(comparison: Comparison) -> Decimal:
    return comparison["current"]["margin"] - comparison["previous"]["margin"]


def load_labels(scope: StatsScope, keys_by_level: dict[Level, set[Key]]) -> dict[Key, LevelLabel]:
    """Return the label of each shop, department and group key."""
    labels: dict[Key, LevelLabel] = {}
    for key in keys_by_level.get(Level.pos, ()):
        shop = scope.shops[key[0]]
        labels[key] = {**EMPTY_LABEL, "code": shop.code, "name": shop.name, "pos_id": shop.id}

    department_keys = keys_by_level.get(Level.department, set())
    group_keys = keys_by_level.get(Level.group, set())
    names = load_level_names(scope, {key[0] for key in department_keys | group_keys})
    for key in department_keys:
        labels[key] = {**EMPTY_LABEL, "code": key[0], "name": names.get(key, key[0])}
    for key in group_keys:
        department_code, code = key
        labels[key] = {
            "code": code,
            "name": names.get(key, code) if code else None,
            "pos_id": None,
            "department_code": department_code,
            "department_name": names.get((department_code,), department_code),
        }
    return labels
