from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from ironsage.api.errors import ErrorCode
from ironsage.api.models import ApiModel
from ironsage.api.spec import define_operation
from ironsage.database import db

blueprint = Blueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@define_operation("getHealth", Health, errors=[ErrorCode.DATABASE_UNAVAILABLE])
def get_health() -> Health:
    """Check that the server can query its database."""
    db.session.execute(select(1))
    return Health(status="ok")
