"""The /health route."""

from typing import Literal

from apiflask import APIBlueprint
from pydantic import BaseModel
from sqlalchemy import select

from stateside.context import get_redis
from stateside.extensions import db

blueprint = APIBlueprint("health", __name__)


class Health(BaseModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def check_health() -> Health:
    """Answer 200 if PostgreSQL and Redis are reachable, else 503."""
    db.session.execute(select(1))
    get_redis().ping()
    return Health(status="ok")
