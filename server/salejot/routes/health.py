"""The health check for a load balancer."""

from apiflask import APIBlueprint
from sqlalchemy import select

from salejot.extensions import db
from salejot.schemas import HealthResponse

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.doc(operation_id="getHealth")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Report whether the database answers."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
