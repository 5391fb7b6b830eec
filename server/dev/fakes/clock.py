from dataclasses import dataclass
from datetime import datetime, timedelta

from qalada.core.clock import Clock, get_system_time


@dataclass
class AdjustableClock:
    """`source` shifted by `offset`."""

    source: Clock = get_system_time
    offset: timedelta = timedelta()

    def __call__(self) -> datetime:
        return self.source() + self.offset

    def advance(self, duration: timedelta) -> None:
        self.offset += duration

    def set_time(self, moment: datetime) -> None:
        self.offset = moment - self.source()
