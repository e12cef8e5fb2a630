"""Creates and migrates databases for the dev server, the tests and the benchmark."""

import getpass
import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import alembic.command
import alembic.config
import psycopg
from psycopg import pq, sql
from sqlalchemy import URL, make_url

from ironsage.config import DatabaseConfig

SERVER_DIRECTORY = Path(__file__).parent.parent
# Each user has a database, because a role cannot use the tables that another role created.
DEFAULT_DATABASE_URL = f"postgresql:///ironsage_dev_{getpass.getuser()}"


def connect_to_server(url: URL) -> psycopg.Connection:
    """Connect to the maintenance database, or exit with one line that names the fix."""
    server_url = url.set(drivername="postgresql", database="postgres")
    conninfo = psycopg.conninfo.make_conninfo(
        server_url.render_as_string(hide_password=False), connect_timeout=3
    )
    try:
        return psycopg.connect(conninfo, autocommit=True)
    except psycopg.OperationalError:
        if pq.PGconn.ping(conninfo.encode()) != pq.Ping.OK:
            raise SystemExit(
                "PostgreSQL is unreachable: start it (`brew services start postgresql` or "
                "`sudo service postgresql start`), or set DATABASE_URL."
            ) from None
        role = url.username or os.environ.get("PGUSER") or getpass.getuser()
        raise SystemExit(
            f"PostgreSQL rejected the role {role}: run "
            f"`sudo -u postgres createuser --createdb {role}`, or set DATABASE_URL."
        ) from None


def create_database(url: URL) -> None:
    """Create the database that `url` names, unless it exists."""
    name = url.database or ""
    with connect_to_server(url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            role = connection.info.user
            raise SystemExit(
                f"The role {role} cannot create the database {name}: run "
                f"`sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'`."
            ) from None


def build_alembic_config(database_url: str) -> alembic.config.Config:
    return alembic.config.Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    create_database(make_url(database_url))
    alembic.command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database on DATABASE_URL's server, then drop it."""
    config = DatabaseConfig(database_url=os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    name = f"ironsage_test_{uuid.uuid4().hex}"
    url = make_url(config.database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_server(url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
