"""The health check of load balancers and monitors."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from tillsight.database import db
from tillsight.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class Health(Schema):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(responses={503: "SERVICE_UNAVAILABLE"})
def check_health() -> Health:
    db.session.execute(select(1))
    return Health()
