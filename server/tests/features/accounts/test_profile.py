from tests.support.rates import PUSH_TOKEN
from tests.support.responses import get_json


async def test_update_keeps_omitted_fields(user):
    await user.patch("/me", json={"displayName": " Айгерим "})

    account = get_json(await user.patch("/me", json={"language": "kk"}))

    assert (account["displayName"], account["language"]) == ("Айгерим", "kk")


async def test_user_cannot_change_their_role(user):
    assert get_json(await user.patch("/me", json={"role": "editor"}))["role"] == "user"


async def test_push_token_moves_to_the_account_that_saved_it_last(user, editor):
    await user.patch("/me", json={"pushToken": PUSH_TOKEN})

    await editor.patch("/me", json={"pushToken": PUSH_TOKEN})

    assert get_json(await user.get("/me"))["pushToken"] is None


async def test_null_clears_the_push_token(user):
    await user.patch("/me", json={"pushToken": PUSH_TOKEN})

    assert get_json(await user.patch("/me", json={"pushToken": None}))["pushToken"] is None


async def test_malformed_push_token_is_refused(user):
    assert (await user.patch("/me", json={"pushToken": "token"})).status_code == 422
