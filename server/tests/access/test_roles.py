"""Walks the OpenAPI file, so that a new route is covered without a new test."""

import pytest

from tests.support.openapi import OPENAPI, OPERATIONS, fill_path

EDITOR_ROUTES = [route for route in OPERATIONS if route[1].startswith("/editor/")]
PUBLIC_WRITE_ROUTES = {("POST", "/auth/codes"), ("POST", "/auth/sessions")}
# Chosen by address and method, so that a route which forgot its dependency is included.
PRIVATE_ROUTES = [
    (method, path)
    for method, path in OPERATIONS
    if path.split("/")[1] in ("me", "editor")
    or (method != "GET" and (method, path) not in PUBLIC_WRITE_ROUTES)
]
BODIES = {
    "absent": b"",
    "empty object": b"{}",
    "malformed": b"{",
    "not UTF-8": b"\xff\xfe\xfd",
    "oversized": b" " * 1_100_000,
}


async def find_other_statuses(client, routes, body, expected_status):
    headers = {"Content-Type": "application/json"}
    statuses = {
        (method, path): (
            await client.request(method, fill_path(path), content=body, headers=headers)
        ).status_code
        for method, path in routes
    }
    return {route: status for route, status in statuses.items() if status != expected_status}


def test_openapi_file_matches_the_app(app):
    assert app.openapi() == OPENAPI


def test_exactly_the_private_routes_declare_the_bearer_token():
    secured_routes = [route for route, operation in OPERATIONS.items() if "security" in operation]

    assert secured_routes == PRIVATE_ROUTES


@pytest.mark.parametrize("body", BODIES.values(), ids=BODIES)
async def test_every_private_route_refuses_a_guest(guest, body):
    assert await find_other_statuses(guest, PRIVATE_ROUTES, body, 401) == {}


@pytest.mark.parametrize("body", BODIES.values(), ids=BODIES)
async def test_every_editor_route_refuses_a_user(user, body):
    assert await find_other_statuses(user, EDITOR_ROUTES, body, 403) == {}


async def test_editor_is_told_that_a_body_is_malformed(editor):
    assert await find_other_statuses(editor, [("POST", "/editor/news")], b"{", 422) == {}
