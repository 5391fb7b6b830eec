"""Conditions that only the search index evaluates.

GIN intersects exact keys at the cost of the rarest one, but reads every match of a `word:*` term
first. So the index holds each prefix as a key, and each hour of the week in which a place is open.
A condition here holds for every match and for a few other rows: add the exact one to the query.
"""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Integer, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY, array

from qalada.features.search.lexemes import STEM_MARKER, STEMMED_FIELDS, FieldWeight, stem_word
from qalada.models.organization import Organization

# These repeat the SQL function `list_search_keys`. For the name "Нур" it returns the keys
# "Aн", "Aну", "Aнур" and "Aнур.".
WORD_END = "."
MAX_KEY_LENGTH = 16


def build_key_tsquery(words: Sequence[str], fields: Sequence[FieldWeight], *, ending: str) -> str:
    """`ending` is `WORD_END` for whole words, and empty for prefixes."""
    terms = []
    for word in dict.fromkeys(words):
        word_key = (word + ending)[:MAX_KEY_LENGTH]
        stem_key = (STEM_MARKER + stem_word(word) + WORD_END)[:MAX_KEY_LENGTH]
        keys = [field + word_key for field in fields]
        keys += [field + stem_key for field in fields if field in STEMMED_FIELDS]
        terms.append(f"({' | '.join(keys)})")
    return " & ".join(terms)


def has_search_keys(key_tsquery: ColumnElement[str]) -> ColumnElement[bool]:
    # A subquery spares the planner a selectivity estimate.
    hidden_tsquery = select(cast(key_tsquery, TSQUERY)).correlate_except(None).scalar_subquery()
    return func.list_search_keys(Organization.search_vector).bool_op("@@")(hidden_tsquery)


def is_open_in_hour_of(minute: ColumnElement[int]) -> ColumnElement[bool]:
    open_hours = func.list_open_hours(Organization.open_minutes, type_=ARRAY(Integer))
    return open_hours.contains(array([minute // 60]))
