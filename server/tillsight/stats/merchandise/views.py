"""The routes of flyers, stock, inventory and guarantees."""

from apiflask import APIBlueprint
from flask import Response
from flask.blueprints import BlueprintSetupState
from werkzeug.routing import BaseConverter

from tillsight.auth.guards import get_current_user, user_auth
from tillsight.stats.merchandise import flyers, guarantees, inventory, stock
from tillsight.stats.merchandise.schemas import (
    FlyerDetailResponse,
    FlyerQuery,
    FlyersResponse,
    GuaranteesResponse,
    InventoryResponse,
    StockQuery,
    StockResponse,
)
from tillsight.stats.schemas import PeriodQuery, ShopQuery
from tillsight.stats.scope import build_scope
from tillsight.stats.views import serialize_response

blueprint = APIBlueprint("merchandise", __name__, url_prefix="/stats")


class TextConverter(BaseConverter):
    """Matches any text. Unlike `path`, it accepts a leading slash and line breaks."""

    regex = r"[\s\S]+"
    part_isolating = False


@blueprint.record_once
def register_text_converter(state: BlueprintSetupState) -> None:
    state.app.url_map.converters["text"] = TextConverter


@blueprint.get("/flyers")
@blueprint.auth_required(user_auth)
@blueprint.input(FlyerQuery, location="query", arg_name="query")
@blueprint.output(FlyersResponse)
@blueprint.doc(responses=[403])
def get_flyers(query: FlyerQuery) -> Response:
    scope = build_scope(get_current_user(), query.pos)
    return serialize_response(flyers.build_flyers(scope, query.resolve_periods(scope.today), query.group))


@blueprint.get("/flyers/<text:id>")
@blueprint.auth_required(user_auth)
@blueprint.input(FlyerQuery, location="query", arg_name="query")
@blueprint.output(FlyerDetailResponse)
@blueprint.doc(responses=[403])
def get_flyer(id: str, query: FlyerQuery) -> Response:
    scope = build_scope(get_current_user(), query.pos)
    return serialize_response(flyers.build_flyer(scope, id, query.resolve_periods(scope.today), query.group))


@blueprint.get("/stock")
@blueprint.auth_required(user_auth)
@blueprint.input(StockQuery, location="query", arg_name="query")
@blueprint.output(StockResponse)
@blueprint.doc(responses=[403])
def get_stock(query: StockQuery) -> Response:
    return serialize_response(stock.build_stock(build_scope(get_current_user(), query.pos), query.group, query.brand))


@blueprint.get("/inventory")
@blueprint.auth_required(user_auth)
@blueprint.input(ShopQuery, location="query", arg_name="query")
@blueprint.output(InventoryResponse)
@blueprint.doc(responses=[403])
def get_inventory(query: ShopQuery) -> Response:
    return serialize_response(inventory.build_inventory(build_scope(get_current_user(), query.pos)))


@blueprint.get("/guarantees")
@blueprint.auth_required(user_auth)
@blueprint.input(PeriodQuery, location="query", arg_name="query")
@blueprint.output(GuaranteesResponse)
@blueprint.doc(responses=[403])
def get_guarantees(query: PeriodQuery) -> Response:
    scope = build_scope(get_current_user(), query.pos)
    return serialize_response(guarantees.build_guarantees(scope, query.resolve_periods(scope.today)))
