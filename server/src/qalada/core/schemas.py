"""Base classes and field types of the API's camelCase JSON."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    ValidationError,
    field_validator,
)
from pydantic.alias_generators import to_camel

from qalada.core.errors import FieldValueError
from qalada.core.language import Message

MAX_MARKDOWN_LENGTH = 100_000
MAX_POSTGRESQL_INTEGER = 2**31 - 1
SUPPORTED_YEARS = range(1970, 2200)

NUL_CHARACTER = Message(ru="Текст содержит недопустимый символ.", kk="Мәтінде жарамсыз таңба бар.")
INVALID_URL = Message(
    ru="Укажите ссылку, которая начинается с http:// или https://.",
    kk="http:// немесе https:// деп басталатын сілтемені көрсетіңіз.",
)
UNSUPPORTED_YEAR = Message(
    ru="Укажите год от 1970 до 2199.", kk="1970 бен 2199 аралығындағы жылды көрсетіңіз."
)


class RequestModel(BaseModel):
    """A request body or a set of query parameters. Strings are trimmed."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        """PostgreSQL cannot store U+0000 in text."""
        values = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\0" in item for item in values):
            raise FieldValueError(NUL_CHARACTER)
        return value


class ResponseModel(BaseModel):
    """A response body, built from snake_case keywords or a row mapping."""

    model_config = ConfigDict(alias_generator=AliasGenerator(serialization_alias=to_camel))


def validate_web_url(url: str) -> str:
    try:
        HttpUrl(url)
    except ValidationError as error:
        raise FieldValueError(INVALID_URL) from error
    return url


def convert_to_utc(moment: datetime) -> datetime:
    if moment.year not in SUPPORTED_YEARS:
        raise FieldValueError(UNSUPPORTED_YEAR)
    return moment.astimezone(UTC)


WebUrl = Annotated[str, Field(max_length=2000), AfterValidator(validate_web_url)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Markdown = Annotated[str, Field(max_length=MAX_MARKDOWN_LENGTH)]
Version = Annotated[int, Field(ge=1, le=MAX_POSTGRESQL_INTEGER)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
