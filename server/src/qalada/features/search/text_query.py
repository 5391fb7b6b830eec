"""Turns what a user typed into PostgreSQL text search queries."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from qalada.core.errors import FieldValueError
from qalada.core.language import Message
from qalada.core.text import normalize_text
from qalada.features.search.index_keys import WORD_END, build_key_tsquery
from qalada.features.search.lexemes import STEM_MARKER, FieldWeight, stem_word

MAX_QUERY_LENGTH = 200
MAX_QUERY_WORD_COUNT = 12
# No lexeme holds punctuation.
UNMATCHABLE_WORD = "-"

TOO_MANY_WORDS = Message(
    ru="В запросе может быть не больше {max_count} слов.",
    kk="Сұрауда ең көбі {max_count} сөз болуы мүмкін.",
).format(max_count=MAX_QUERY_WORD_COUNT)

# Hyphenated forms come before their first parts.
STREET_TYPES = (
    *("улица", "ул", "проспект", "просп", "пр-кт", "пр-т", "пр-д", "пр", "проезд", "переулок"),
    *("пер", "бульвар", "б-р", "шоссе", "площадь", "пл", "микрорайон", "мкр-н", "мкрн", "мкр"),
    *("дом", "д", "көшесі", "көше", "к-сі", "даңғылы", "даңғыл", "шағын ауданы", "шағынауданы"),
    *("алаңы", "тас жолы", "үй", "үйі"),
)
STREET_TYPE = re.compile(rf"\b(?:{'|'.join(map(normalize_text, STREET_TYPES))})\b")


class SearchMode(StrEnum):
    ALL = "all"
    NAME = "name"
    ADDRESS = "address"
    CATEGORY = "category"
    TAGS = "tags"


FIELDS_BY_MODE = {
    SearchMode.ALL: list(FieldWeight),
    SearchMode.NAME: [FieldWeight.NAME],
    SearchMode.ADDRESS: [FieldWeight.ADDRESS],
    SearchMode.CATEGORY: [FieldWeight.CATEGORY],
    SearchMode.TAGS: [FieldWeight.TAG],
}


def validate_search_text(text: str) -> str:
    """Check the word limit. A NUL character is a separator here, like any punctuation."""
    if sum(any(map(str.isalnum, part)) for part in text.split()) > MAX_QUERY_WORD_COUNT:
        raise FieldValueError(TOO_MANY_WORDS)
    return text.replace("\0", " ")


SearchText = Annotated[
    str, Field(max_length=MAX_QUERY_LENGTH), AfterValidator(validate_search_text)
]


@dataclass(frozen=True)
class TextQuery:
    normalized_text: str
    # Every word is a whole word or has the stem of one.
    whole_word_tsquery: str
    # Every word is a prefix of a word or has the stem of one.
    prefix_tsquery: str
    # The same two, in the keys of the search index.
    whole_word_key_tsquery: str
    prefix_key_tsquery: str


def parse_text_query(text: str, mode: SearchMode) -> TextQuery:
    normalized_text = normalize_text(text)
    words = split_query_words(normalized_text) or [UNMATCHABLE_WORD]
    fields = FIELDS_BY_MODE[mode]
    return TextQuery(
        normalized_text=normalized_text,
        whole_word_tsquery=build_tsquery(words, fields, match_suffix=""),
        prefix_tsquery=build_tsquery(words, fields, match_suffix="*"),
        whole_word_key_tsquery=build_key_tsquery(words, fields, ending=WORD_END),
        prefix_key_tsquery=build_key_tsquery(words, fields, ending=""),
    )


def split_query_words(normalized_text: str) -> list[str]:
    return STREET_TYPE.sub("", normalized_text).split() or normalized_text.split()


def build_tsquery(words: Sequence[str], fields: Sequence[FieldWeight], *, match_suffix: str) -> str:
    """`words` hold only letters and digits, so they cannot contain tsquery syntax."""
    weights = "".join(fields)
    terms = (
        f"({word}:{match_suffix}{weights} | {STEM_MARKER}{stem_word(word)}:{weights})"
        for word in dict.fromkeys(words)
    )
    return " & ".join(terms)
