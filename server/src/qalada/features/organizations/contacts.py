"""The stored forms of phone numbers and websites."""

import re

import phonenumbers

from qalada.core.errors import FieldValueError
from qalada.core.language import Message
from qalada.core.schemas import INVALID_URL, validate_web_url

PHONE_REGION = "KZ"
SHORT_NUMBER = re.compile(r"[0-9]{3,5}")
URL_WITHOUT_SCHEME = re.compile(r"[\w-]+(\.[\w-]+)+([/?#]\S*)?")
WEB_URL = re.compile(r"https?://\S+", re.IGNORECASE)

INVALID_PHONE = Message(
    ru="Укажите номер с кодом города или оператора: +7 7172 00 00 00.",
    kk="Нөмірді қала немесе оператор кодымен көрсетіңіз: +7 7172 00 00 00.",
)


def normalize_phone(phone: str) -> str:
    """Return `phone` in E.164, or unchanged if it is a short number such as 103."""
    if SHORT_NUMBER.fullmatch(phone):
        return phone
    try:
        number = phonenumbers.parse(phone, PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise FieldValueError(INVALID_PHONE) from error
    possibility = phonenumbers.is_possible_number_with_reason(number)
    if possibility != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise FieldValueError(INVALID_PHONE)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_website(website: str | None) -> str | None:
    """Return `website` as an http or https URL. A bare domain gets https."""
    if not website:
        return None
    url = f"https://{website}" if URL_WITHOUT_SCHEME.fullmatch(website) else website
    if not WEB_URL.fullmatch(url):
        raise FieldValueError(INVALID_URL)
    return validate_web_url(url)
