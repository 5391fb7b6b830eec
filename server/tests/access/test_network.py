from contextlib import asynccontextmanager
from dataclasses import replace

import pytest
from httpx import ASGITransport, AsyncClient

from qalada.features.auth import codes
from qalada.main import create_app

PREFLIGHT_HEADERS = {"Origin": "https://site.example", "Access-Control-Request-Method": "POST"}


@pytest.fixture
def open_client(runtime):
    """Return a client, with the address 10.0.0.1, of a new app with changed settings."""

    @asynccontextmanager
    async def open_with_settings(**changes):
        app = create_app(runtime.settings.model_copy(update=changes), runtime.integrations)
        app.state.runtime = runtime
        transport = ASGITransport(app, client=("10.0.0.1", 1000))
        async with AsyncClient(transport=transport, base_url="http://api.test") as client:
            yield client

    return open_with_settings


@pytest.mark.parametrize(
    ("trusted_proxies", "forwarded_template", "expected_status"),
    [
        (None, "192.0.2.{}", 429),
        ("10.0.0.2", "192.0.2.{}", 429),
        ("10.0.0.2, 10.0.0.1", "192.0.2.{}", 202),
        ("10.0.0.0/8", "192.0.2.{}", 202),
        # The client wrote the first address itself, and the proxy appended the real one.
        ("10.0.0.1", "192.0.2.{}, 198.51.100.1", 429),
    ],
)
async def test_forwarded_address_counts_only_when_a_trusted_proxy_wrote_it(
    open_client, monkeypatch, trusted_proxies, forwarded_template, expected_status
):
    monkeypatch.setattr(codes, "CLIENT_IP_LIMIT", replace(codes.CLIENT_IP_LIMIT, max_count=1))

    async with open_client(trusted_proxies=trusted_proxies) as client:
        for index in (1, 2):
            response = await client.post(
                "/auth/codes",
                json={"email": f"user{index}@example.com"},
                headers={"X-Forwarded-For": forwarded_template.format(index)},
            )

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("cors_origins", "expected_origin"),
    [
        (None, None),
        ("https://other.example", None),
        ("https://other.example, https://site.example", "https://site.example"),
    ],
)
async def test_cors_is_open_only_to_configured_origins(open_client, cors_origins, expected_origin):
    async with open_client(cors_origins=cors_origins) as client:
        response = await client.options("/auth/codes", headers=PREFLIGHT_HEADERS)

    assert response.headers.get("access-control-allow-origin") == expected_origin
