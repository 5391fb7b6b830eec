import pytest

from qalada.models.user import Role
from tests.support.responses import get_json


async def test_sign_out_revokes_the_token(user):
    await user.delete("/auth/sessions/current")

    assert (await user.get("/me")).status_code == 401


async def test_sign_out_keeps_the_other_sessions(user, sign_in):
    second_session = await sign_in("user@example.com")

    await user.delete("/auth/sessions/current")

    assert (await second_session.get("/me")).status_code == 200


async def test_sign_out_clears_the_push_token(user, sign_in):
    await user.patch("/me", json={"pushToken": "ExponentPushToken[phone]"})

    await user.delete("/auth/sessions/current")

    second_session = await sign_in("user@example.com")
    assert get_json(await second_session.get("/me"))["pushToken"] is None


@pytest.mark.parametrize(("path", "expected_status"), [("/me", 401), ("/news", 200)])
async def test_invalid_token_matters_only_on_private_routes(guest, path, expected_status):
    response = await guest.get(path, headers={"Authorization": "Bearer invalid"})

    assert response.status_code == expected_status


async def test_revoked_role_applies_to_an_existing_token(editor, sign_in):
    await sign_in("editor@example.com", Role.USER)

    assert (await editor.get("/editor/news")).status_code == 403
