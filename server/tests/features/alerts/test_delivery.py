from datetime import timedelta

import pytest

from benchmarks.alert_evaluation import insert_alerts
from qalada.features.alerts.jobs import (
    check_push_receipts,
    delete_expired_pushes,
    send_pending_pushes,
)
from tests.support.rates import PUSH_TOKEN, record_quotes, record_quotes_and_push, subscribe_user
from tests.support.responses import get_json


@pytest.fixture
async def fired_alert(user, runtime):
    alert = await subscribe_user(user)
    await record_quotes(runtime, {60: "470", 0: "480"})
    return alert


async def get_push_token(user):
    return get_json(await user.get("/me"))["pushToken"]


async def send_during_outage(runtime, fakes, status_code=503):
    fakes.expo_push.failure_status_code = status_code
    await send_pending_pushes(runtime)
    fakes.expo_push.failure_status_code = None


@pytest.mark.usefixtures("fired_alert")
@pytest.mark.parametrize(("status_code", "push_count"), [(429, 1), (503, 1), (400, 0)])
async def test_failed_request_is_retried_unless_malformed(
    runtime, fakes, clock, status_code, push_count
):
    await send_during_outage(runtime, fakes, status_code)
    clock.advance(timedelta(seconds=2))

    await send_pending_pushes(runtime)

    assert len(fakes.expo_push.messages) == push_count


@pytest.mark.usefixtures("fired_alert")
@pytest.mark.parametrize(("seconds", "push_count"), [(3, 0), (4, 1)])
async def test_retry_delay_doubles(runtime, fakes, clock, seconds, push_count):
    await send_during_outage(runtime, fakes)
    clock.advance(timedelta(seconds=2))
    await send_during_outage(runtime, fakes)
    clock.advance(timedelta(seconds=seconds))

    await send_pending_pushes(runtime)

    assert len(fakes.expo_push.messages) == push_count


@pytest.mark.usefixtures("fired_alert")
async def test_throttled_message_is_retried(runtime, fakes, clock):
    fakes.expo_push.ticket_errors[PUSH_TOKEN] = "MessageRateExceeded"
    await send_pending_pushes(runtime)
    fakes.expo_push.ticket_errors.clear()
    clock.advance(timedelta(seconds=2))

    await send_pending_pushes(runtime)

    assert len(fakes.expo_push.messages) == 1


@pytest.mark.usefixtures("fired_alert")
@pytest.mark.parametrize(("hours", "push_count"), [(24, 1), (25, 0)])
async def test_unsent_push_expires_after_a_day(runtime, fakes, clock, hours, push_count):
    clock.advance(timedelta(hours=hours))

    await delete_expired_pushes(runtime)
    await send_pending_pushes(runtime)

    assert len(fakes.expo_push.messages) == push_count


@pytest.mark.usefixtures("fired_alert")
async def test_queued_push_does_not_follow_a_phone_to_another_account(sign_in, runtime, fakes):
    other = await sign_in("other@example.com")
    await other.patch("/me", json={"pushToken": PUSH_TOKEN})

    await send_pending_pushes(runtime)

    assert fakes.expo_push.messages == []


@pytest.mark.usefixtures("fired_alert")
async def test_unregistered_device_in_a_ticket_loses_its_token(user, runtime, fakes):
    fakes.expo_push.ticket_errors[PUSH_TOKEN] = "DeviceNotRegistered"

    await send_pending_pushes(runtime)

    assert await get_push_token(user) is None


@pytest.mark.usefixtures("fired_alert")
@pytest.mark.parametrize(
    ("error", "minutes", "expected_token"),
    [
        ("DeviceNotRegistered", 15, None),
        ("DeviceNotRegistered", 14, PUSH_TOKEN),
        ("InvalidCredentials", 15, PUSH_TOKEN),
    ],
)
async def test_unregistered_device_in_a_due_receipt_loses_its_token(
    user, runtime, fakes, clock, error, minutes, expected_token
):
    fakes.expo_push.receipt_errors[PUSH_TOKEN] = error
    await send_pending_pushes(runtime)
    clock.advance(timedelta(minutes=minutes))

    await check_push_receipts(runtime)

    assert await get_push_token(user) == expected_token


async def test_more_pushes_than_one_request_holds_all_arrive_once(runtime, fakes):
    async with runtime.database.begin() as connection:
        await insert_alerts(connection, alert_count=150)

    await record_quotes_and_push(runtime, {60: "470", 0: "600"})

    tokens = [message["to"] for message in fakes.expo_push.messages]
    assert (len(tokens), len(set(tokens))) == (150, 150)


async def test_token_of_another_expo_project_costs_no_user_a_push(user, runtime, fakes):
    await subscribe_user(user)
    fakes.expo_push.foreign_projects[PUSH_TOKEN] = "@example/other"
    async with runtime.database.begin() as connection:
        await insert_alerts(connection, alert_count=2)

    await record_quotes_and_push(runtime, {60: "470", 0: "600"})

    tokens = [message["to"] for message in fakes.expo_push.messages]
    assert (len(tokens), len(set(tokens))) == (3, 3)
