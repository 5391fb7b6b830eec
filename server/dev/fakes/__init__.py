from dataclasses import dataclass, field

from dev.fakes.mailer import FakeMailer
from qalada.core.settings import Settings
from qalada.integrations.file_storage import FileStorage
from qalada.runtime import Integrations


@dataclass(frozen=True)
class Fakes:
    """The stand-ins for outside services, shared by the dev server and the tests."""

    mailer: FakeMailer = field(default_factory=FakeMailer)

    def create_integrations(self, settings: Settings) -> Integrations:
        return Integrations(
            mailer=self.mailer,
            file_storage=FileStorage(settings.media_directory),
        )

    def reset(self) -> None:
        self.mailer.emails.clear()
