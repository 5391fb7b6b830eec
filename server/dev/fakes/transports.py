"""Connects the real HTTP clients to a fake's request handler instead of the network."""

from collections.abc import Callable
from io import BytesIO

import httpx
import requests
from requests.adapters import BaseAdapter

from qalada.integrations.http import HttpService

# The `.invalid` domain never resolves.
BASE_URL = "http://fake.invalid"

RequestHandler = Callable[[httpx.Request], httpx.Response]


class HandlerAdapter(BaseAdapter):
    def __init__(self, handler: RequestHandler) -> None:
        super().__init__()
        self.handler = handler

    def send(
        self, request: requests.PreparedRequest, *_arguments: object, **_options: object
    ) -> requests.Response:
        reply = self.handler(
            httpx.Request(
                str(request.method),
                str(request.url),
                headers={name: str(value) for name, value in request.headers.items()},
                content=request.body if isinstance(request.body, str | bytes) else None,
            )
        )
        response = requests.Response()
        response.status_code = reply.status_code
        response.raw = BytesIO(reply.content)
        return response

    def close(self) -> None:
        """There is no connection to close."""


def create_http_service(handler: RequestHandler) -> HttpService:
    return HttpService(BASE_URL, httpx.MockTransport(handler))


def create_requests_session(handler: RequestHandler) -> requests.Session:
    session = requests.Session()
    session.mount(BASE_URL, HandlerAdapter(handler))
    return session
