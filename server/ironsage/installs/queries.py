from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from ironsage.database import db
from ironsage.installs.models import Install


def find_install(token_hash: str) -> Install | None:
    return db.session.scalar(select(Install).where(Install.token_hash == token_hash))


def upsert_install(token_hash: str, free_workouts_used: int = 0) -> Install:
    """Create the install or raise its workout count. The count never falls."""
    highest_count = func.greatest(Install.free_workouts_used, free_workouts_used)
    statement = (
        insert(Install)
        .values(token_hash=token_hash, free_workouts_used=free_workouts_used)
        .on_conflict_do_update(
            index_elements=[Install.token_hash], set_={"free_workouts_used": highest_count}
        )
        .returning(Install)
    )
    return db.session.scalars(statement).one()
