import email
import email.policy
import socket

import pytest
from aiosmtpd.controller import Controller

from qalada.integrations.smtp import Email, EmailDeliveryError, SmtpMailer

EMAIL = Email("resident@example.com", "Код", "Ваш код: 123456")


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def smtp_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def inbox(smtp_port):
    controller = Controller(Inbox(), hostname="127.0.0.1", port=smtp_port)
    controller.start()
    yield controller.handler
    controller.stop()


def create_mailer(settings, port, security):
    changes = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": security}
    return SmtpMailer(settings.model_copy(update=changes))


async def test_email_reaches_the_smtp_server(settings, smtp_port, inbox):
    await create_mailer(settings, smtp_port, "none").send_email(EMAIL)

    assert inbox.messages[0].get_content().strip() == "Ваш код: 123456"


@pytest.mark.usefixtures("inbox")
async def test_starttls_never_falls_back_to_plain_text(settings, smtp_port):
    with pytest.raises(EmailDeliveryError):
        await create_mailer(settings, smtp_port, "starttls").send_email(EMAIL)


async def test_refused_connection_is_a_delivery_error(settings, smtp_port):
    with pytest.raises(EmailDeliveryError):
        await create_mailer(settings, smtp_port, "none").send_email(EMAIL)
