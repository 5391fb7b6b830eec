"""The Alembic environment. It is inside the package so that an installed wheel can migrate."""

from alembic import command
from alembic.config import Config


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "qalada:migrations")
    return config


class UnsupportedEncodingError(Exception):
    def __init__(self, encoding: str) -> None:
        super().__init__(
            f"The database has the encoding {encoding}, and Qalada needs UTF8. "
            "Create it with `createdb --template=template0 --encoding=UTF8 --locale=C`."
        )


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
