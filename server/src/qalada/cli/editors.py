import typer

from qalada.cli.support import exit_with_error, load_settings, run_with_database
from qalada.core.clock import get_system_time
from qalada.core.database import Database
from qalada.core.errors import FieldValueError
from qalada.core.settings import DatabaseSettings
from qalada.features.accounts.service import set_role
from qalada.features.auth.rules import normalize_email
from qalada.models.user import Role

commands = typer.Typer()


@commands.command("grant-editor")
def grant_editor(email: str) -> None:
    """Give EMAIL the editor role, creating the account if it is missing."""
    change_role(email, Role.EDITOR)


@commands.command("revoke-editor")
def revoke_editor(email: str) -> None:
    """Make EMAIL an ordinary user, creating the account if it is missing."""
    change_role(email, Role.USER)


def change_role(email: str, role: Role) -> None:
    try:
        normalized_email = normalize_email(email)
    except FieldValueError:
        exit_with_error(f"EMAIL is not a valid address: {email!r}")

    async def store_role(database: Database) -> None:
        async with database.begin() as connection:
            await set_role(connection, normalized_email, role, get_system_time())

    run_with_database(load_settings(DatabaseSettings), store_role)
    typer.echo(f"{normalized_email} has the role {role}.")
