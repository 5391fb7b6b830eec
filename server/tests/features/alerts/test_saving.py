import asyncio
from uuid import uuid4

import pytest

from tests.support.rates import put_alert, record_quotes, subscribe_user
from tests.support.responses import get_item_values, get_json


async def test_alert_is_stored_under_the_id_that_the_app_chose(user):
    alert_id = str(uuid4())

    await put_alert(user, alert_id, thresholdPct=1.15)

    assert get_json(await user.get("/me/alerts"))["items"] == [
        {
            "id": alert_id,
            "symbol": "USDKZT",
            "thresholdPct": 1.15,
            "window": "1h",
            "enabled": True,
            "lastFiredAt": None,
        }
    ]


@pytest.mark.parametrize(
    ("threshold", "status_code"),
    [(0.5, 200), (20, 200), (0.49, 422), (20.01, 422), (1.005, 422), ("1", 422), (True, 422)],
)
async def test_threshold_is_a_number_in_range_with_two_decimals(user, threshold, status_code):
    assert (await put_alert(user, thresholdPct=threshold)).status_code == status_code


async def test_second_alert_for_a_symbol_and_window_updates_the_first(user):
    first = get_json(await put_alert(user))

    await put_alert(user, thresholdPct=2)

    assert get_json(await user.get("/me/alerts"))["items"] == [first | {"thresholdPct": 2}]


async def test_alert_moved_to_an_occupied_window_merges_into_its_alert(user):
    hourly = get_json(await put_alert(user, window="1h"))
    daily = get_json(await put_alert(user, window="24h"))

    await put_alert(user, daily["id"], window="1h", thresholdPct=3)

    assert get_json(await user.get("/me/alerts"))["items"] == [hourly | {"thresholdPct": 3}]


async def test_parallel_saves_create_one_alert(user):
    responses = await asyncio.gather(*(put_alert(user) for _ in range(8)))

    assert len({get_json(response)["id"] for response in responses}) == 1


@pytest.mark.parametrize("change", [{"enabled": False}, {"thresholdPct": 5}, {"window": "24h"}])
async def test_editing_keeps_the_time_of_the_last_push(user, runtime, change):
    alert = await subscribe_user(user)
    await record_quotes(runtime, {60: "470", 0: "480"})

    edited = get_json(await put_alert(user, alert["id"], **change))

    assert edited == alert | change | {"lastFiredAt": "2027-01-13T07:00:00Z"}


async def test_deleted_alert_leaves_the_list(user):
    alert = get_json(await put_alert(user))

    await user.delete(f"/alerts/{alert['id']}")

    assert get_item_values(await user.get("/me/alerts"), "id") == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_other_user_cannot_change_an_alert(user, editor, method):
    alert = get_json(await put_alert(user))

    response = await editor.request(
        method, f"/alerts/{alert['id']}", json=alert | {"enabled": False}
    )

    assert response.status_code == 404
    assert get_json(await user.get("/me/alerts"))["items"] == [alert]
