"""A command that cannot start says why, without a traceback."""

import asyncio

import pytest
from typer.testing import CliRunner

from qalada.cli import app as cli
from qalada.core.settings import Settings
from scripts.processes import find_free_port
from scripts.services import run_services


@pytest.fixture(scope="module")
def environment(database, tmp_path_factory):
    with run_services(database.url, tmp_path_factory.mktemp("media")) as services:
        yield services.environment


async def get_failure_message(environment, *arguments):
    result = await asyncio.to_thread(
        CliRunner().invoke, cli, arguments, env=environment, catch_exceptions=False
    )
    assert result.exit_code == 1
    return result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://127.0.0.1/qalada"),
        ("DATABASE_POOL_SIZE", "2"),
        ("SECRET_KEY", "too-short-secret"),
        ("PUBLIC_URL", "api.example.com"),
        ("CONTACT_EMAIL", "support"),
        ("SMTP_FROM", "Qalada"),
        ("SMTP_FROM", "Qalada <no-reply@>"),
        ("SMTP_FROM", "Qalada, Astana <no-reply@example.com>"),
        ("SMTP_FROM", "no-reply@example.com\nBcc: other@example.com"),
        ("SMTP_PORT", "70000"),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_USERNAME", "without-password"),
        ("TRUSTED_PROXIES", "*"),
        ("QUOTE_POLL_SECONDS", "0"),
        ("CITY_CENTER_LAT", "43.2"),
    ],
)
async def test_invalid_variable_is_named(environment, name, value):
    message = await get_failure_message(environment | {name: value}, "serve")

    assert [line.split()[0].rstrip(":") for line in message.splitlines()] == ["Invalid", name]


async def test_invalid_secret_is_not_printed(environment):
    message = await get_failure_message(environment | {"SECRET_KEY": "too-short-secret"}, "serve")

    assert "too-short-secret" not in message


@pytest.mark.parametrize(
    "sender", ["no-reply@example.com", "Қалада <a@example.com>", '"Qalada, Astana" <a@example.com>']
)
def test_usual_sender_is_accepted(settings, sender):
    assert Settings(**settings.model_dump() | {"smtp_from": sender}).smtp_from == sender


@pytest.mark.parametrize("command", ["serve", "worker"])
async def test_unwritable_media_directory_is_named(environment, tmp_path, command):
    (tmp_path / "file").touch()
    changes = {"MEDIA_DIRECTORY": str(tmp_path / "file" / "media")}

    assert "MEDIA_DIRECTORY: cannot write" in await get_failure_message(
        environment | changes, command
    )


@pytest.mark.parametrize("suffix", ["/qalada", "/qalada?sslmode=unknown", "x/qalada"])
async def test_unusable_database_address_is_named(suffix):
    url = f"postgresql://127.0.0.1:{find_free_port()}{suffix}"

    assert "DATABASE_URL" in await get_failure_message({"DATABASE_URL": url}, "migrate")


@pytest.mark.parametrize("encoding", ["SQL_ASCII", "LATIN1"])
async def test_migrate_refuses_a_database_that_is_not_utf8(create_empty_database, encoding):
    url = await create_empty_database(encoding)

    assert "needs UTF8" in await get_failure_message({"DATABASE_URL": url}, "migrate")


async def test_command_on_an_empty_database_asks_for_migrate(create_empty_database):
    environment = {"DATABASE_URL": await create_empty_database("UTF8")}

    assert "qalada migrate" in await get_failure_message(
        environment, "grant-editor", "editor@example.com"
    )
