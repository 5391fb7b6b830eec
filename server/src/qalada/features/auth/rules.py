from datetime import timedelta
from uuid import UUID

import jwt
from email_validator import EmailNotValidError, validate_email
from pydantic import SecretStr

from qalada.core.errors import FieldValueError
from qalada.core.language import Message

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=60)
MAX_CODE_ATTEMPTS = 5
TOKEN_ALGORITHM = "HS256"

INVALID_EMAIL = Message(
    ru="Проверьте адрес электронной почты.", kk="Электрондық пошта мекенжайын тексеріңіз."
)


def normalize_email(email: str) -> str:
    try:
        return validate_email(email.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise FieldValueError(INVALID_EMAIL) from error


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(session_id: UUID, secret_key: SecretStr) -> str:
    return jwt.encode({"sid": str(session_id)}, load_signing_key(secret_key), TOKEN_ALGORITHM)


def decode_token(token: str, secret_key: SecretStr) -> UUID | None:
    """Return the session ID in `token`, or None if `secret_key` did not sign it."""
    try:
        claims = jwt.decode(
            token, load_signing_key(secret_key), [TOKEN_ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])
