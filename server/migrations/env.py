from alembic import context
from sqlalchemy import NullPool, create_engine

from ironsage.config import DatabaseConfig, load_config
from ironsage.plans.models import PlanAttempt

# The dev server and the tests pass a URL; the command line reads DATABASE_URL.
database_url = (
    context.config.attributes.get("database_url") or load_config(DatabaseConfig).database_url
)

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    # PlanAttempt imports every other model, so its metadata holds all the tables.
    context.configure(connection=connection, target_metadata=PlanAttempt.metadata)
    with context.begin_transaction():
        context.run_migrations()
