"""Keyset pagination. A cursor is the sort key of the last row of a page, as base64 JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from qalada.core.errors import InvalidFieldsError
from qalada.core.language import Message
from qalada.core.schemas import RequestModel, ResponseModel

Item = TypeVar("Item")
SortKey = TypeVar("SortKey")

INVALID_CURSOR = Message(ru="Список изменился. Обновите его.", kk="Тізім өзгерді. Оны жаңартыңыз.")


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=20, ge=1, le=100)

    @property
    def row_limit(self) -> int:
        """The SQL limit: one extra row shows whether another page exists."""
        return self.limit + 1


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


def encode_cursor(sort_key: tuple[Any, ...]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKey]) -> SortKey:
    try:
        return sort_key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldsError({"cursor": INVALID_CURSOR}) from error


def create_page(
    items: Sequence[Item], query: PageQuery, get_sort_key: Callable[[Item], tuple[Any, ...]]
) -> Page[Item]:
    """Build a page from up to `query.row_limit` items."""
    page_items = list(items[: query.limit])
    has_next_page = len(items) > query.limit
    next_cursor = encode_cursor(get_sort_key(page_items[-1])) if has_next_page else None
    return Page(items=page_items, next_cursor=next_cursor)
