import asyncio
from datetime import UTC, timedelta

import pytest

from qalada.features.alerts.evaluation import evaluate_alerts
from qalada.features.alerts.jobs import send_pending_pushes
from qalada.models.quote import QuoteSymbol
from tests.support.rates import PUSH_TOKEN, record_quotes, record_quotes_and_push, subscribe_user


@pytest.mark.parametrize(
    ("value", "push_count"), [("474.70", 1), ("474.6999", 0), ("465.30", 1), ("465.3001", 0)]
)
async def test_alert_fires_from_exactly_its_threshold(user, runtime, fakes, value, push_count):
    await subscribe_user(user, thresholdPct=1)

    await record_quotes_and_push(runtime, {60: "470", 0: value})

    assert len(fakes.expo_push.messages) == push_count


async def test_push_names_both_values_and_opens_the_quote(user, runtime, fakes):
    await subscribe_user(user)

    await record_quotes_and_push(runtime, {60: "470", 0: "475.5"})

    assert fakes.expo_push.messages == [
        {
            "to": PUSH_TOKEN,
            "title": "USD/KZT: +1,17%",
            "body": "За час: было 470,00 ₸, стало 475,50 ₸.",
            "data": {"symbol": "USDKZT"},
            "channelId": "rate-alerts",
            "priority": "high",
            "sound": "default",
        }
    ]


async def test_push_is_in_the_language_of_its_user(user, runtime, fakes):
    await subscribe_user(user)
    await user.patch("/me", json={"language": "kk"})

    await record_quotes_and_push(runtime, {60: "470", 0: "460"})

    assert [(message["title"], message["body"]) for message in fakes.expo_push.messages] == [
        ("USD/KZT: −2,13%", "Бір сағатта: 470,00 ₸ еді, 460,00 ₸ болды.")
    ]


@pytest.mark.parametrize(("minutes", "prefix"), [(120, "За час:"), (121, "13.01.2027 09:59 было")])
async def test_reference_older_than_twice_the_window_is_dated(
    user, runtime, fakes, minutes, prefix
):
    await subscribe_user(user)

    await record_quotes_and_push(runtime, {minutes: "470", 0: "480"})

    assert fakes.expo_push.messages[0]["body"].startswith(prefix)


@pytest.mark.parametrize(("window", "push_count"), [("1h", 0), ("24h", 1)])
async def test_each_window_has_its_own_reference(user, runtime, fakes, window, push_count):
    await subscribe_user(user, window=window)

    await record_quotes_and_push(runtime, {24 * 60: "470", 60: "479", 0: "480"})

    assert len(fakes.expo_push.messages) == push_count


@pytest.mark.parametrize("fields", [{"enabled": False}, {"symbol": "EURKZT"}, {"push_token": None}])
async def test_alert_that_does_not_apply_sends_no_push(user, runtime, fakes, fields):
    await subscribe_user(user, **fields)

    await record_quotes_and_push(runtime, {60: "470", 0: "480"})

    assert fakes.expo_push.messages == []


@pytest.mark.parametrize(("age_minutes", "push_count"), [(60, 1), (61, 0)])
async def test_sample_older_than_the_window_fires_nothing(
    user, runtime, fakes, age_minutes, push_count
):
    await subscribe_user(user)

    await record_quotes_and_push(runtime, {age_minutes + 60: "470", age_minutes: "480"})

    assert len(fakes.expo_push.messages) == push_count


@pytest.mark.parametrize(("seconds", "push_count"), [(3599, 1), (3600, 2)])
async def test_alert_is_silent_for_one_window(user, runtime, fakes, clock, seconds, push_count):
    await subscribe_user(user)
    await record_quotes_and_push(runtime, {60: "470", 0: "480"})
    clock.advance(timedelta(seconds=seconds))

    await record_quotes_and_push(runtime, {0: "490"})

    assert len(fakes.expo_push.messages) == push_count


@pytest.mark.parametrize(
    ("revision", "push_count"), [({0: "481"}, 1), ({0: "480.00"}, 0), ({60: "469"}, 0)]
)
async def test_only_a_change_of_the_latest_sample_is_evaluated(
    user, runtime, fakes, revision, push_count
):
    await record_quotes(runtime, {60: "470", 0: "480"})
    await subscribe_user(user)

    await record_quotes_and_push(runtime, revision)

    assert len(fakes.expo_push.messages) == push_count


async def test_parallel_evaluations_claim_an_alert_once(user, runtime, fakes):
    await record_quotes(runtime, {60: "470", 0: "480"})
    await subscribe_user(user)

    async def evaluate_and_send():
        async with runtime.database.begin() as connection:
            await evaluate_alerts(connection, QuoteSymbol.USDKZT, runtime.now, UTC)
        await send_pending_pushes(runtime)

    await asyncio.gather(*(evaluate_and_send() for _ in range(8)))

    assert len(fakes.expo_push.messages) == 1
