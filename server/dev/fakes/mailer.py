import re
from dataclasses import dataclass, field

from qalada.integrations.smtp import Email, EmailDeliveryError


@dataclass
class FakeMailer:
    emails: list[Email] = field(default_factory=list)
    is_available: bool = True

    async def send_email(self, email: Email) -> None:
        if not self.is_available:
            raise EmailDeliveryError
        self.emails.append(email)

    def get_latest_code(self, recipient: str) -> str:
        texts = [email.text for email in self.emails if email.recipient == recipient]
        return str(re.findall(r"\d{6}", texts[-1])[0])
