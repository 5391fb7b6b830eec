from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
import structlog

from qalada.core.errors import ServiceUnavailableError
from qalada.core.language import Message
from qalada.core.settings import Settings

TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str


class EmailDeliveryError(ServiceUnavailableError):
    code = "email_unavailable"
    message = Message(
        ru="Не удалось отправить письмо. Проверьте адрес или попробуйте через минуту.",
        kk="Хат жіберілмеді. Мекенжайды тексеріңіз немесе бір минуттан кейін қайталаңыз.",
    )


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Deliver `email` or raise `EmailDeliveryError`."""


@dataclass(frozen=True)
class SmtpMailer:
    settings: Settings

    async def send_email(self, email: Email) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.smtp_from
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(email.text)
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's text can hold the recipient's address.
            logger.error("smtp_delivery_failed", error_type=type(error).__name__)
            raise EmailDeliveryError from error
