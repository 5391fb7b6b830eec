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
from qalada.features.search.lexemes import STEM_MARKER, FieldWeight, stem_word

MAX_QUERY_LENGTH = 200
MAX_QUERY_WORD_COUNT = 12
MIN_SELECTIVE_LETTER_COUNT = 6
# No lexeme holds punctuation.
UNMATCHABLE_TSQUERY = "-"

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


# A tsquery term without weights matches every field.
WEIGHTS_BY_MODE = {
    SearchMode.ALL: "",
    SearchMode.NAME: FieldWeight.NAME,
    SearchMode.ADDRESS: FieldWeight.ADDRESS,
    SearchMode.CATEGORY: FieldWeight.CATEGORY,
    SearchMode.TAGS: FieldWeight.TAG,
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
    # The part of `prefix_tsquery` that is worth a lookup in the GIN index.
    index_tsquery: str


def parse_text_query(text: str, mode: SearchMode) -> TextQuery:
    normalized_text = normalize_text(text)
    words = split_query_words(normalized_text)
    return TextQuery(
        normalized_text=normalized_text,
        whole_word_tsquery=build_tsquery(words, mode, match_suffix=""),
        prefix_tsquery=build_tsquery(words, mode, match_suffix="*"),
        index_tsquery=build_tsquery(choose_index_words(words), mode, match_suffix="*"),
    )


def split_query_words(normalized_text: str) -> list[str]:
    return STREET_TYPE.sub("", normalized_text).split() or normalized_text.split()


def choose_index_words(words: list[str]) -> list[str]:
    """Leave out single letters, which match much of the index, if the rest is likely to be rare."""
    longer_words = [word for word in words if len(word) > 1]
    return longer_words if sum(map(len, longer_words)) >= MIN_SELECTIVE_LETTER_COUNT else words


def build_tsquery(words: Sequence[str], mode: SearchMode, *, match_suffix: str) -> str:
    """`words` hold only letters and digits, so they cannot contain tsquery syntax."""
    weights = WEIGHTS_BY_MODE[mode]
    terms = (
        f"({word}:{match_suffix}{weights} | {STEM_MARKER}{stem_word(word)}:{weights})"
        for word in dict.fromkeys(words)
    )
    return " & ".join(terms) or UNMATCHABLE_TSQUERY
