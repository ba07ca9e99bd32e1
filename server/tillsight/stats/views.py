"""The statistics routes."""

from apiflask import APIBlueprint
from flask import Response

from tillsight.auth.guards import get_current_user, user_auth
from tillsight.schemas import Schema
from tillsight.stats.cash_desks.activity import build_cash_desks
from tillsight.stats.cash_desks.schemas import CashDesksQuery, CashDesksResponse
from tillsight.stats.forecast import ForecastResponse, build_forecast
from tillsight.stats.home import HomeResponse, build_home
from tillsight.stats.levels import LevelsQuery, LevelsResponse, build_levels
from tillsight.stats.profitability import ProfitabilityResponse, build_profitability
from tillsight.stats.sales import SalesResponse, build_sales
from tillsight.stats.schemas import DatesQuery, PeriodQuery, ShopQuery
from tillsight.stats.scope import build_scope
from tillsight.stats.shops import ShopsResponse, build_shops

blueprint = APIBlueprint("stats", __name__)


def serialize_response(body: Schema) -> Response:
    """Write JSON directly. `output` would first convert `body` to dictionaries, which takes three times as long."""
    return Response(body.model_dump_json(by_alias=True, warnings="error"), mimetype="application/json")


@blueprint.get("/home")
@blueprint.auth_required(user_auth)
@blueprint.input(ShopQuery, location="query", arg_name="query")
@blueprint.output(HomeResponse)
@blueprint.doc(responses=[403])
def get_home(query: ShopQuery) -> Response:
    return serialize_response(build_home(build_scope(get_current_user(), query.pos)))


@blueprint.get("/stats/forecast")
@blueprint.auth_required(user_auth)
@blueprint.input(ShopQuery, location="query", arg_name="query")
@blueprint.output(ForecastResponse)
@blueprint.doc(responses=[403])
def get_forecast(query: ShopQuery) -> Response:
    return serialize_response(build_forecast(build_scope(get_current_user(), query.pos)))


@blueprint.get("/stats/profitability")
@blueprint.auth_required(user_auth)
@blueprint.input(PeriodQuery, location="query", arg_name="query")
@blueprint.output(ProfitabilityResponse)
@blueprint.doc(responses=[403])
def get_profitability(query: PeriodQuery) -> Response:
    return serialize_response(build_profitability(build_scope(get_current_user(), query.pos), query))


@blueprint.get("/stats/levels")
@blueprint.auth_required(user_auth)
@blueprint.input(LevelsQuery, location="query", arg_name="query")
@blueprint.output(LevelsResponse)
@blueprint.doc(responses=[403])
def get_levels(query: LevelsQuery) -> Response:
    return serialize_response(build_levels(build_scope(get_current_user(), query.pos), query))


@blueprint.get("/stats/shops")
@blueprint.auth_required(user_auth)
@blueprint.input(DatesQuery, location="query", arg_name="query")
@blueprint.output(ShopsResponse)
@blueprint.doc(responses=[403])
def get_shops(query: DatesQuery) -> Response:
    return serialize_response(build_shops(build_scope(get_current_user(), None), query))


@blueprint.get("/stats/cash-desks")
@blueprint.auth_required(user_auth)
@blueprint.input(CashDesksQuery, location="query", arg_name="query")
@blueprint.output(CashDesksResponse)
@blueprint.doc(responses=[403])
def get_cash_desks(query: CashDesksQuery) -> Response:
    return serialize_response(build_cash_desks(build_scope(get_current_user(), query.pos), query))


@blueprint.get("/stats/sales")
@blueprint.auth_required(user_auth)
@blueprint.input(PeriodQuery, location="query", arg_name="query")
@blueprint.output(SalesResponse)
@blueprint.doc(responses=[403])
def get_sales(query: PeriodQuery) -> Response:
    return serialize_response(build_sales(build_scope(get_current_user(), query.pos), query))
