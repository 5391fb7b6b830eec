from dataclasses import dataclass, field

from pydantic import SecretStr

from dev.fakes.expo_push import FakeExpoPush
from dev.fakes.mailer import FakeMailer
from dev.fakes.national_bank import FakeNationalBank
from dev.fakes.quote_feed import API_KEY, FakeQuoteFeed
from dev.fakes.transports import BASE_URL, create_http_service, create_requests_session
from qalada.core.settings import Settings
from qalada.integrations.expo_push import ExpoPush
from qalada.integrations.file_storage import FileStorage
from qalada.integrations.national_bank import NationalBank
from qalada.integrations.quote_feed import QuoteFeed
from qalada.runtime import Integrations


@dataclass(frozen=True)
class Fakes:
    """The stand-ins for outside services, shared by the dev server and the tests."""

    mailer: FakeMailer = field(default_factory=FakeMailer)
    quote_feed: FakeQuoteFeed = field(default_factory=FakeQuoteFeed)
    national_bank: FakeNationalBank = field(default_factory=FakeNationalBank)
    expo_push: FakeExpoPush = field(default_factory=FakeExpoPush)

    def create_integrations(self, settings: Settings) -> Integrations:
        return Integrations(
            mailer=self.mailer,
            file_storage=FileStorage(settings.media_directory),
            quote_feed=QuoteFeed(
                create_http_service(self.quote_feed.handle_request), SecretStr(API_KEY)
            ),
            national_bank=NationalBank(create_http_service(self.national_bank.handle_request)),
            expo_push=ExpoPush(
                BASE_URL, None, create_requests_session(self.expo_push.handle_request)
            ),
        )

    def reset(self) -> None:
        self.mailer.emails.clear()
        self.quote_feed.reset()
        self.national_bank.reset()
        self.expo_push.reset()
