import httpx
import pytest
import requests
from pydantic import SecretStr

from dev.fakes.transports import BASE_URL, create_requests_session
from qalada.integrations.expo_push import ExpoPush, Push, PushRequestError

PUSH = Push("ExponentPushToken[phone]", "Title", "Body", "channel", {})


def create_client(handler):
    return ExpoPush(BASE_URL, SecretStr("access"), create_requests_session(handler))


async def test_receipt_request_carries_the_access_token():
    headers = []

    def handle_request(request):
        headers.append(request.headers["authorization"])
        return httpx.Response(200, json={"data": {}})

    await create_client(handle_request).fetch_receipts(["ticket"])

    assert headers == ["Bearer access"]


@pytest.mark.parametrize(("status_code", "is_retryable"), [(400, False), (429, True), (502, True)])
async def test_only_a_malformed_request_is_not_retryable(status_code, is_retryable):
    client = create_client(lambda _: httpx.Response(status_code, text="Not JSON"))

    with pytest.raises(PushRequestError) as raised:
        await client.send_pushes([PUSH])

    assert raised.value.is_retryable is is_retryable


async def test_timeout_is_retryable():
    def raise_timeout(_request):
        raise requests.Timeout

    with pytest.raises(PushRequestError) as raised:
        await create_client(raise_timeout).send_pushes([PUSH])

    assert raised.value.is_retryable
