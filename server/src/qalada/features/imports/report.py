"""What an import did with each row."""

from collections import Counter
from dataclasses import dataclass, field
from enum import StrEnum

from pydantic import BaseModel

from qalada.core.language import Message
from qalada.features.imports.schemas import Severity

# Per severity, so that warnings never displace the rejected rows.
MAX_STORED_ISSUE_COUNT = 500


class Outcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REJECTED = "rejected"


@dataclass(frozen=True)
class RowIssue:
    row_number: int
    severity: Severity
    message: Message


@dataclass
class BatchResult:
    outcomes: Counter[Outcome] = field(default_factory=Counter)
    issues: list[RowIssue] = field(default_factory=list)

    def reject_row(self, row_number: int, message: Message) -> None:
        self.outcomes[Outcome.REJECTED] += 1
        self.issues.append(RowIssue(row_number, Severity.ERROR, message))

    def accept_row(self, row_number: int, outcome: Outcome, warnings: list[Message]) -> None:
        self.outcomes[outcome] += 1
        self.issues += [RowIssue(row_number, Severity.WARNING, message) for message in warnings]


class ImportReport(BaseModel):
    """Exact counts and the first issues of each severity."""

    outcomes: Counter[Outcome] = Counter()
    issue_counts: Counter[Severity] = Counter()
    issues: list[RowIssue] = []

    @property
    def processed_row_count(self) -> int:
        return self.outcomes.total()

    def add_batch(self, batch: BatchResult) -> None:
        self.outcomes += batch.outcomes
        self.add_issues(batch.issues)

    def add_issues(self, issues: list[RowIssue]) -> None:
        for issue in sorted(issues, key=lambda issue: issue.row_number):
            self.issue_counts[issue.severity] += 1
            if self.issue_counts[issue.severity] <= MAX_STORED_ISSUE_COUNT:
                self.issues.append(issue)
