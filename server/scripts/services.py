"""Loopback servers for every outside service, and the environment that points at them."""

import re
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import Message
from pathlib import Path

import httpx
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler

from dev.fakes import Fakes
from dev.fakes.loopback import serve_handler
from dev.fakes.quote_feed import API_KEY
from scripts.processes import find_free_port


class Inbox(MessageHandler):
    def __init__(self) -> None:
        super().__init__()
        self.codes_by_recipient: dict[str, str] = {}

    def handle_message(self, message: Message) -> None:
        email = message_from_bytes(message.as_bytes(), policy=policy.default)
        self.codes_by_recipient[str(email["To"])] = re.findall(r"\d{6}", email.get_content())[0]


@dataclass(frozen=True)
class Services:
    environment: dict[str, str]
    inbox: Inbox

    async def sign_in(self, client: httpx.AsyncClient, email: str) -> dict[str, str]:
        """Return the headers of a new session of `email`."""
        (await client.post("/auth/codes", json={"email": email})).raise_for_status()
        body = {"email": email, "code": self.inbox.codes_by_recipient[email]}
        response = (await client.post("/auth/sessions", json=body)).raise_for_status()
        return {"Authorization": f"Bearer {response.json()['token']}"}


@contextmanager
def run_services(database_url: str, media_directory: Path) -> Iterator[Services]:
    fakes, inbox = Fakes(), Inbox()
    with ExitStack() as stack:
        smtp = Controller(inbox, hostname="127.0.0.1", port=find_free_port())
        smtp.start()
        stack.callback(smtp.stop)
        environment = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": "loopback-only-secret-key-0123456789",
            "PUBLIC_URL": "http://127.0.0.1",
            "MEDIA_DIRECTORY": str(media_directory),
            "CONTACT_EMAIL": "support@example.com",
            "SMTP_HOST": smtp.hostname,
            "SMTP_PORT": str(smtp.port),
            "SMTP_SECURITY": "none",
            "SMTP_FROM": "Qalada <no-reply@example.com>",
            "QUOTE_FEED_API_KEY": API_KEY,
            "QUOTE_FEED_URL": stack.enter_context(serve_handler(fakes.quote_feed.handle_request)),
            "NATIONAL_BANK_URL": stack.enter_context(
                serve_handler(fakes.national_bank.handle_request)
            ),
            "EXPO_PUSH_URL": stack.enter_context(serve_handler(fakes.expo_push.handle_request)),
        }
        yield Services(environment, inbox)
