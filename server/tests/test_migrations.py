from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from dev.database import build_alembic_config, create_temporary_database
from ironsage.database import Model


def get_table_names(database_url):
    return set(inspect(create_engine(database_url, poolclass=NullPool)).get_table_names())


def test_migrated_schema_matches_models(database):
    with database.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Model.metadata) == []


def test_migrations_run_down_and_up_again():
    with create_temporary_database() as database_url:
        config = build_alembic_config(database_url)

        command.downgrade(config, "base")
        assert get_table_names(database_url) == {"alembic_version"}

        command.upgrade(config, "head")
        assert get_table_names(database_url) == {"alembic_version", *Model.metadata.tables}
