import asyncio

import pytest
from typer.testing import CliRunner

from qalada.cli import app as cli
from tests.support.responses import get_json


async def run_command(database_url, *arguments):
    environment = {"DATABASE_URL": database_url}
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)


async def test_grant_editor_gives_the_role(database, user):
    await run_command(database.url, "grant-editor", "User@Example.com")

    assert get_json(await user.get("/me"))["role"] == "editor"


async def test_revoke_editor_removes_the_role(database, editor):
    await run_command(database.url, "revoke-editor", "editor@example.com")

    assert get_json(await editor.get("/me"))["role"] == "user"


@pytest.mark.parametrize(
    ("database_url", "email", "expected"),
    [
        ("", "a@example.com", "DATABASE_URL: Field required"),
        ("postgresql://localhost/unused", "editor", "EMAIL is not a valid address"),
    ],
)
async def test_failure_names_its_cause(database_url, email, expected):
    result = await run_command(database_url, "grant-editor", email)

    assert (result.exit_code, expected in result.output) == (1, True)
