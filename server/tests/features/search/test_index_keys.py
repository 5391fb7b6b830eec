"""The search index must find every row that the exact conditions accept."""

from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import Text, cast, func, literal, select
from sqlalchemy.dialects.postgresql import INT4MULTIRANGE, TSQUERY, TSVECTOR

from qalada.features.organizations.hours import MINUTES_PER_WEEK
from qalada.features.organizations.indexing import format_multirange
from qalada.features.search.lexemes import build_search_vector
from qalada.features.search.text_query import SearchMode, parse_text_query

# Long enough to exceed the length of a key.
WORDS = st.text("аеикптәz1", min_size=1, max_size=20)
WEEK_MINUTES = st.integers(0, MINUTES_PER_WEEK)


async def evaluate_expression(database, expression):
    async with database.connect() as connection:
        return await connection.scalar(select(expression))


async def has_keys(database, key_tsquery, **fields):
    empty_fields = {"name": "", "address": "", "category_names": [], "tags": []}
    vector = cast(literal(build_search_vector(**empty_fields | fields)), TSVECTOR)
    keys = func.list_search_keys(vector)
    return await evaluate_expression(database, keys.op("@@")(cast(literal(key_tsquery), TSQUERY)))


@given(word=WORDS, length=st.integers(1, 20))
async def test_every_prefix_of_a_word_has_a_key(database, word, length):
    query = parse_text_query(word[:length], SearchMode.NAME)

    assert await has_keys(database, query.prefix_key_tsquery, name=word)


@given(word=WORDS)
async def test_every_whole_word_has_a_key(database, word):
    query = parse_text_query(word, SearchMode.ALL)

    assert await has_keys(database, query.whole_word_key_tsquery, address=word)


async def test_long_word_is_found_by_its_stem(database):
    query = parse_text_query("достопримечательность", SearchMode.TAGS)

    assert await has_keys(database, query.whole_word_key_tsquery, tags=["достопримечательности"])


async def test_key_of_another_field_does_not_match(database):
    query = parse_text_query("абая", SearchMode.NAME)

    assert not await has_keys(database, query.prefix_key_tsquery, address="Абая, 5")


@given(bounds=st.lists(WEEK_MINUTES, min_size=4, max_size=4, unique=True).map(sorted))
async def test_open_hours_are_the_hours_with_an_open_minute(database, bounds):
    open_minutes = [*range(*bounds[:2]), *range(*bounds[2:])]
    multirange = cast(cast(literal(format_multirange(bounds)), Text), INT4MULTIRANGE)

    hours = await evaluate_expression(database, func.list_open_hours(multirange))

    assert set(hours) == {minute // 60 for minute in open_minutes}
