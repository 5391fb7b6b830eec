"""What routes and jobs receive from outside: settings, database, clock and integrations."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from qalada.core.clock import Clock
from qalada.core.database import Database
from qalada.core.language import Language, parse_accept_language
from qalada.core.settings import Settings
from qalada.integrations.file_storage import FileStorage
from qalada.integrations.smtp import Mailer, SmtpMailer


@dataclass(frozen=True)
class Integrations:
    mailer: Mailer
    file_storage: FileStorage


def create_integrations(settings: Settings) -> Integrations:
    """Return the production clients."""
    return Integrations(
        mailer=SmtpMailer(settings),
        file_storage=FileStorage(settings.media_directory),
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
