import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tests.support.responses import get_json

EMAIL = "resident@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/codes", json={"email": email})


async def submit_code(client, code):
    return await client.post("/auth/sessions", json={"email": EMAIL, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
async def code(guest, fakes):
    await request_code(guest)
    return fakes.mailer.get_latest_code(EMAIL)


async def test_emailed_code_gives_a_working_token(guest, code):
    token = get_json(await submit_code(guest, code))["token"]

    response = await guest.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_json(response)["email"] == EMAIL


async def test_email_is_trimmed_and_lower_cased(guest, fakes):
    await request_code(guest, "  Resident@Example.COM ")

    assert fakes.mailer.emails[0].recipient == EMAIL


@pytest.mark.parametrize("email", ["resident", "a@example.com\nBcc: b@example.com"])
async def test_invalid_email_is_a_field_error(guest, email):
    assert list((await request_code(guest, email)).json()["fields"]) == ["email"]


async def test_email_is_in_the_request_language(create_client, fakes):
    await request_code(await create_client(headers={"Accept-Language": "kk"}))

    assert fakes.mailer.emails[0].subject == "Qalada растау коды"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 201), (600, 422)])
async def test_code_expires_after_ten_minutes(guest, code, clock, age_seconds, expected_status):
    clock.advance(timedelta(seconds=age_seconds))

    assert (await submit_code(guest, code)).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 201), (5, 422)])
async def test_code_allows_five_attempts(guest, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        await submit_code(guest, get_wrong_code(code))

    assert (await submit_code(guest, code)).status_code == expected_status


async def test_200_parallel_guesses_consume_five_attempts(guest, code):
    responses = await asyncio.gather(
        *(submit_code(guest, get_wrong_code(code)) for _ in range(200))
    )

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"wrong_code": 5, "expired_code": 195}


async def test_correct_code_sent_twice_in_parallel_signs_in_once(guest, code):
    responses = await asyncio.gather(submit_code(guest, code), submit_code(guest, code))

    assert sorted(response.status_code for response in responses) == [201, 422]


async def test_new_code_cancels_the_old_one(guest, code, clock):
    clock.advance(timedelta(seconds=60))
    await request_code(guest)

    assert (await submit_code(guest, code)).json()["code"] == "wrong_code"


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(59, 429), (60, 202)])
async def test_resend_waits_sixty_seconds(guest, clock, delay_seconds, expected_status):
    await request_code(guest)
    clock.advance(timedelta(seconds=delay_seconds))

    assert (await request_code(guest)).status_code == expected_status


async def test_sixth_code_for_an_address_within_an_hour_is_refused(guest, clock):
    for _ in range(5):
        await request_code(guest)
        clock.advance(timedelta(minutes=1))

    response = await request_code(guest)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3300")


async def test_client_ip_gets_100_codes_an_hour(guest):
    responses = [await request_code(guest, f"resident{index}@example.com") for index in range(101)]

    assert Counter(response.status_code for response in responses) == {202: 100, 429: 1}


async def test_smtp_outage_is_a_503(guest, fakes):
    fakes.mailer.is_available = False

    assert (await request_code(guest)).status_code == 503


async def test_undelivered_code_can_be_requested_again_at_once(guest, fakes):
    fakes.mailer.is_available = False
    await request_code(guest)
    fakes.mailer.is_available = True

    assert (await request_code(guest)).status_code == 202
