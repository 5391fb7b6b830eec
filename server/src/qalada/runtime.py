"""What routes and jobs receive from outside: settings, database, clock and integrations."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

import requests
from fastapi import Depends
from starlette.requests import HTTPConnection

from qalada.core.clock import Clock
from qalada.core.database import Database
from qalada.core.language import Language, parse_accept_language
from qalada.core.settings import Settings
from qalada.integrations.expo_push import ExpoPush
from qalada.integrations.file_storage import FileStorage
from qalada.integrations.http import HttpService
from qalada.integrations.national_bank import NationalBank
from qalada.integrations.quote_feed import QuoteFeed
from qalada.integrations.smtp import Mailer, SmtpMailer


@dataclass(frozen=True)
class Integrations:
    mailer: Mailer
    file_storage: FileStorage
    # None without QUOTE_FEED_API_KEY.
    quote_feed: QuoteFeed | None
    national_bank: NationalBank
    expo_push: ExpoPush


def create_integrations(settings: Settings) -> Integrations:
    """Return the production clients."""
    feed_key = settings.quote_feed_api_key
    return Integrations(
        mailer=SmtpMailer(settings),
        file_storage=FileStorage(settings.media_directory),
        quote_feed=QuoteFeed(HttpService(settings.quote_feed_url), feed_key) if feed_key else None,
        national_bank=NationalBank(HttpService(settings.national_bank_url)),
        expo_push=ExpoPush(settings.expo_push_url, settings.expo_access_token, requests.Session()),
    )


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    integrations: Integrations
    database: Database
    clock: Clock

    @property
    def now(self) -> datetime:
        return self.clock()


# FastAPI runs a synchronous dependency in a thread, so these are coroutines.
async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def get_request_language(connection: HTTPConnection) -> Language:
    return parse_accept_language(connection.headers.get("accept-language"))


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
RequestLanguage = Annotated[Language, Depends(get_request_language)]
