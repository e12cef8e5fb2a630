from sqlalchemy import DateTime, create_engine

from ironsage.database import Model


class Database:
    """Direct access to the test database, outside any app."""

    def __init__(self, database_url):
        self.engine = create_engine(database_url)

    def delete_all_rows(self):
        with self.engine.begin() as connection:
            for table in reversed(Model.metadata.sorted_tables):
                connection.execute(table.delete())

    def advance_time(self, duration):
        """Simulate the passing of `duration` by moving every stored timestamp back."""
        with self.engine.begin() as connection:
            for table in Model.metadata.sorted_tables:
                for column in table.columns:
                    if isinstance(column.type, DateTime):
                        connection.execute(table.update().values({column: column - duration}))

    def get_rows(self, table_name):
        with self.engine.connect() as connection:
            return connection.execute(Model.metadata.tables[table_name].select()).all()

    def dump_values(self):
        return str([tuple(row) for name in Model.metadata.tables for row in self.get_rows(name)])
