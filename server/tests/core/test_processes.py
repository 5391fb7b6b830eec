"""The production entry points, as child processes with loopback services."""

import asyncio
import json
import os
from collections import Counter

import httpx
import pytest

from scripts.processes import ApiProcess, ServerProcess, supervise_processes, wait_until
from scripts.services import run_services


@pytest.fixture(scope="module")
def services(database, tmp_path_factory):
    with run_services(database.url, tmp_path_factory.mktemp("media")) as services:
        yield services


@pytest.fixture(scope="module")
async def apis(services, tmp_path_factory):
    directory = tmp_path_factory.mktemp("logs")
    environment = os.environ | services.environment
    apis = [
        ApiProcess(environment, directory / "first.log", workers=2),
        ApiProcess(environment, directory / "second.log"),
    ]
    async with supervise_processes(*apis):
        yield apis


def list_events(process):
    return [json.loads(line)["event"] for line in process.read_log().splitlines()]


async def test_every_process_of_serve_logs_json(apis):
    await wait_until(lambda: apis[0].read_log().count("api_started") == 2)

    assert list_events(apis[0]).count("api_started") == 2


@pytest.mark.usefixtures("runtime")
async def test_log_holds_no_query_string_token_code_or_email(apis, services):
    async with httpx.AsyncClient(base_url=apis[0].url, timeout=30) as client:
        headers = await services.sign_in(client, "resident@example.com")
        await client.get("/organizations?q=pharmacy&lat=51.1234&lng=71.4321", headers=headers)
        await client.get("/resident@example.com")
    await wait_until(lambda: '"status": 404' in apis[0].read_log())

    # A timestamp's microseconds could equal the code.
    entries = [json.loads(line) | {"timestamp": ""} for line in apis[0].read_log().splitlines()]
    code = services.inbox.codes_by_recipient["resident@example.com"]
    secrets = ["pharmacy", "51.1234", "resident", code, headers["Authorization"].split()[1]]
    assert [secret for secret in secrets if secret in str(entries)] == []


async def test_line_separator_in_a_path_does_not_split_a_log_line(apis):
    async with httpx.AsyncClient(base_url=apis[1].url, timeout=30) as client:
        await client.get("/first%E2%80%A8second")
    await wait_until(lambda: "second" in apis[1].read_log())

    assert list_events(apis[1])[-1] == "request"


@pytest.mark.usefixtures("runtime")
async def test_rate_limit_holds_across_processes(apis):
    async with httpx.AsyncClient(timeout=30) as client:
        responses = await asyncio.gather(
            *(
                client.post(f"{api.url}/auth/codes", json={"email": "resident@example.com"})
                for api in apis * 5
            )
        )

    assert Counter(response.status_code for response in responses) == {202: 1, 429: 9}


@pytest.mark.usefixtures("runtime")
async def test_api_finishes_a_request_in_progress_after_sigterm(services, tmp_path):
    api = ApiProcess(os.environ | services.environment, tmp_path / "api.log")

    async def generate_body():
        yield b'{"email": '
        # A later response shows that the server has read the start of this request.
        await client.get("/health/live")
        api.process.terminate()
        await wait_until(lambda: not api.is_listening())
        yield b'"resident@example.com"}'

    async with supervise_processes(api), httpx.AsyncClient(base_url=api.url, timeout=30) as client:
        response = await client.post(
            "/auth/codes", content=generate_body(), headers={"Content-Type": "application/json"}
        )
        await api.wait_for_exit()

    assert (response.status_code, list_events(api)[-1]) == (202, "api_stopped")


@pytest.mark.usefixtures("runtime")
async def test_worker_exits_cleanly_after_sigterm(services, tmp_path):
    worker = ServerProcess(["worker"], os.environ | services.environment, tmp_path / "worker.log")

    async with supervise_processes(worker):
        worker.process.terminate()
        exit_status = await worker.wait_for_exit()

    assert (exit_status, list_events(worker)) == (0, ["worker_started", "worker_stopped"])
