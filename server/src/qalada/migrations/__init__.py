"""The Alembic environment. It is inside the package so that an installed wheel can migrate."""

from alembic import command
from alembic.config import Config


def upgrade_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "qalada:migrations")
    command.upgrade(config, "head")
