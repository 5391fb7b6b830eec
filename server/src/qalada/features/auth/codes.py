"""One-time codes that prove access to an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from qalada.core.language import Language, Message
from qalada.core.signing import compute_signature
from qalada.features.auth.errors import ExpiredCodeError, WrongCodeError
from qalada.features.auth.rules import CODE_LIFETIME, MAX_CODE_ATTEMPTS, RESEND_DELAY
from qalada.features.rate_limits.service import RateLimit, consume_rate_limit, release_rate_limits
from qalada.integrations.smtp import Email, EmailDeliveryError
from qalada.models.auth import SignInCode
from qalada.runtime import Runtime

RESEND_LIMIT = RateLimit(
    name="code_resend",
    max_count=1,
    window=RESEND_DELAY,
    message=Message(
        ru="Новый код можно запросить через 60 секунд после предыдущего.",
        kk="Жаңа кодты алдыңғысынан 60 секунд өткен соң сұрауға болады.",
    ),
)
ADDRESS_LIMIT = RateLimit(
    name="codes_per_address",
    max_count=5,
    window=timedelta(hours=1),
    message=Message(
        ru="На один адрес можно отправить не больше {max_count} кодов в час.",
        kk="Бір мекенжайға сағатына ең көбі {max_count} код жіберуге болады.",
    ),
)
# Mobile carriers put many subscribers behind one IP address.
CLIENT_IP_LIMIT = RateLimit(
    name="codes_per_client_ip",
    max_count=100,
    window=timedelta(hours=1),
    message=Message(
        ru="Из одной сети можно запросить не больше {max_count} кодов в час.",
        kk="Бір желіден сағатына ең көбі {max_count} код сұрауға болады.",
    ),
)

EMAIL_SUBJECT = Message(ru="Код подтверждения Qalada", kk="Qalada растау коды")
EMAIL_TEXT = Message(
    ru="Ваш код: {code}\n\nОн действует 10 минут. Никому его не сообщайте.\n"
    "Если вы не запрашивали код, просто удалите это письмо.",
    kk="Сіздің кодыңыз: {code}\n\nКод 10 минут жарамды. Оны ешкімге айтпаңыз.\n"
    "Егер код сұрамаған болсаңыз, бұл хатты жоя салыңыз.",
)


def hash_code(runtime: Runtime, email: str, code: str) -> str:
    return compute_signature(runtime.settings.secret_key, "sign_in_code", f"{email}:{code}")


async def send_code(runtime: Runtime, email: str, client_ip: str, language: Language) -> None:
    """Replace the code of `email` and send the new one after the commit."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(runtime, email, code),
        "attempt_count": 0,
        "expires_at": runtime.now + CODE_LIFETIME,
    }
    async with runtime.database.begin() as connection:
        event_ids = [
            await consume_rate_limit(connection, runtime, ADDRESS_LIMIT, email),
            await consume_rate_limit(connection, runtime, RESEND_LIMIT, email),
        ]
        await consume_rate_limit(connection, runtime, CLIENT_IP_LIMIT, client_ip)
        await connection.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )

    subject = EMAIL_SUBJECT.translate(language)
    text = EMAIL_TEXT.format(code=code).translate(language)
    try:
        await runtime.integrations.mailer.send_email(Email(email, subject, text))
    except EmailDeliveryError:
        # An undelivered code can be requested again at once, so it must not stay guessable.
        async with runtime.database.begin() as connection:
            await connection.execute(
                delete(SignInCode).where(
                    SignInCode.email == email, SignInCode.code_hash == values["code_hash"]
                )
            )
            await release_rate_limits(connection, event_ids)
        raise


async def consume_code(runtime: Runtime, email: str, code: str) -> None:
    """Use up the code of `email`, or raise if `code` is wrong or no longer valid.

    This has its own transaction, because a wrong guess must still commit its attempt.
    """
    async with runtime.database.begin() as connection:
        # The row lock serializes parallel guesses.
        stored_hash = await connection.scalar(
            update(SignInCode)
            .where(
                SignInCode.email == email,
                SignInCode.expires_at > runtime.now,
                SignInCode.attempt_count < MAX_CODE_ATTEMPTS,
            )
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode.code_hash)
        )
        if stored_hash is None:
            raise ExpiredCodeError
        if hmac.compare_digest(stored_hash, hash_code(runtime, email, code)):
            await connection.execute(delete(SignInCode).where(SignInCode.email == email))
            return
    raise WrongCodeError
