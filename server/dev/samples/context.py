from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from dev.settings import EDITOR_EMAIL
from qalada.features.accounts.schemas import Account
from qalada.runtime import Runtime


@dataclass(frozen=True)
class SampleContext:
    """The stored objects that the data files refer to by email address or by name."""

    runtime: Runtime
    accounts: dict[str, Account]
    organization_ids: dict[str, UUID]
    cover_urls: dict[str, str]

    @property
    def editor_id(self) -> UUID:
        return self.accounts[EDITOR_EMAIL].id

    def get_past_time(self, age_hours: float) -> datetime:
        return self.runtime.now - timedelta(hours=age_hours)

    def create_past_runtime(self, age_hours: float) -> Runtime:
        """Return a runtime whose clock is fixed at `age_hours` ago, to backdate a write."""
        moment = self.get_past_time(age_hours)
        return replace(self.runtime, clock=lambda: moment)
