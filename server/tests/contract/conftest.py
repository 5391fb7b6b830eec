import os

import httpx
import pytest

from dev.database import create_temporary_database
from qalada.core.clock import get_system_time
from qalada.core.database import Database
from qalada.features.accounts.service import set_role
from qalada.models.user import Role
from scripts.processes import ApiProcess, supervise_processes
from scripts.services import run_services
from tests.support.events import create_event
from tests.support.imports import build_csv, build_row, upload_file
from tests.support.media import create_approved_media
from tests.support.news import create_article
from tests.support.organizations import create_category, post_review
from tests.support.rates import create_office, put_alert
from tests.support.responses import get_json


@pytest.fixture(scope="module")
async def server(tmp_path_factory):
    """A `qalada serve` process, with the request headers of each role in `headers_by_role`."""
    directory = tmp_path_factory.mktemp("contract")
    async with create_temporary_database() as database_url:
        database = Database(database_url)
        async with database.begin() as connection:
            await set_role(connection, "editor@example.com", Role.EDITOR, get_system_time())
        await database.aclose()
        with run_services(database_url, directory / "media") as services:
            api = ApiProcess(os.environ | services.environment, directory / "api.log")
            async with supervise_processes(api), httpx.AsyncClient(base_url=api.url) as client:
                api.headers_by_role = {"guest": {}} | {
                    role: await services.sign_in(client, f"{role}@example.com")
                    for role in ("user", "editor")
                }
                yield api


@pytest.fixture(scope="module")
async def stored_ids(server):
    """The ID of one stored object of each kind, by the path segment that precedes it."""
    headers = server.headers_by_role["editor"]
    async with httpx.AsyncClient(base_url=server.url, headers=headers, timeout=30) as editor:
        category = await create_category(editor)
        office = await create_office(editor, categoryIds=[category["id"]], tags=["wifi"])
        account = get_json(await editor.get("/me"))
        objects = {
            "alerts": get_json(await put_alert(editor)),
            "blocks": account,
            "categories": category,
            "events": await create_event(editor, startsAt="2199-01-01T00:00:00Z"),
            "favorites": office,
            "media": await create_approved_media(editor, editor),
            "news": await create_article(editor),
            "office-rates": office,
            "organization-imports": get_json(await upload_file(editor, build_csv(build_row()))),
            "organizations": office,
            "reviews": await post_review(editor, office),
            "tags": get_json(await editor.get("/editor/tags"))["items"][0],
            "users": account,
        }
    return {segment: stored["id"] for segment, stored in objects.items()}
