"""Chooses the spelling to search for when a text finds nothing."""

from collections.abc import Iterable, Sequence
from itertools import chain

from sqlalchemy import Text, any_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.text import normalize_text
from qalada.features.search.conditions import matches_tsquery_by_row
from qalada.features.search.index_keys import has_search_keys
from qalada.features.search.lexemes import STEM_MARKER, is_correctable, stem_word
from qalada.features.search.spelling import generate_edits, switch_layouts, transliterate_text
from qalada.features.search.text_query import STREET_TYPE, SearchMode, parse_text_query
from qalada.models.organization import Organization, VocabularyWord

# One or two letters are a prefix of something in every layout and alphabet.
MIN_TEXT_LENGTH = 3
MAX_TYPO_CANDIDATE_COUNT = 40
# Counting further would cost much and seldom change the choice.
MAX_MATCH_COUNT = 100

# The driver and the planner both spend time on each element of an array parameter, and there
# are thousands. They see one string instead.
LOOKUPS = select(func.string_to_array(bindparam("words", type_=Text), " ")).scalar_subquery()
KNOWN_WORDS_STATEMENT = select(VocabularyWord.word).where(
    VocabularyWord.word == any_(cast(LOOKUPS, ARRAY(Text)))
)
CANDIDATES = (
    func.unnest(
        bindparam("tsqueries", type_=ARRAY(Text)), bindparam("key_tsqueries", type_=ARRAY(Text))
    )
    .table_valued("tsquery", "key_tsquery", with_ordinality="ordinal")
    .render_derived()
)
MATCHES = (
    select(Organization.id)
    .where(
        ~Organization.is_archived,
        has_search_keys(CANDIDATES.c.key_tsquery),
        matches_tsquery_by_row(CANDIDATES.c.tsquery),
    )
    .correlate(CANDIDATES)
    .limit(MAX_MATCH_COUNT)
    .subquery()
)
MATCH_COUNTS_STATEMENT = (
    select(select(func.count()).select_from(MATCHES).scalar_subquery())
    .select_from(CANDIDATES)
    .order_by(CANDIDATES.c.ordinal)
)


async def find_correction(connection: AsyncConnection, text: str, mode: SearchMode) -> str | None:
    """Return the spelling of `text` that matches the most organizations, if `text` matches none.

    Other filters play no part: a word is not misspelt because its matches are closed or outside
    the viewport, and the list, its later pages and the map all get the same correction.
    """
    normalized_text = normalize_text(text)
    if mode is SearchMode.TAGS or len(text) < MIN_TEXT_LENGTH:
        return None

    respellings = [*map(normalize_text, switch_layouts(text)), *transliterate_text(normalized_text)]
    match_counts = await count_matches(
        connection,
        [normalized_text, *(item for item in respellings if len(item) >= MIN_TEXT_LENGTH)],
        mode,
    )
    if normalized_text in match_counts:
        return None
    if not match_counts:
        candidates = await find_typo_candidates(connection, normalized_text.split())
        match_counts = await count_matches(connection, candidates, mode)
    return max(match_counts, key=match_counts.__getitem__, default=None)


async def count_matches(
    connection: AsyncConnection, texts: Sequence[str], mode: SearchMode
) -> dict[str, int]:
    """Return the number of matches, up to `MAX_MATCH_COUNT`, of each matching one of `texts`."""
    unique_texts = list(dict.fromkeys(texts))
    if not unique_texts:
        return {}
    queries = [parse_text_query(text, mode) for text in unique_texts]
    parameters = {
        "tsqueries": [query.prefix_tsquery for query in queries],
        "key_tsqueries": [query.prefix_key_tsquery for query in queries],
    }
    counts = await connection.scalars(MATCH_COUNTS_STATEMENT, parameters)
    return {text: count for text, count in zip(unique_texts, counts, strict=True) if count}


async def find_typo_candidates(connection: AsyncConnection, words: Sequence[str]) -> list[str]:
    """Return the texts in which one of `words` is replaced by a known word one edit away."""
    edits_by_word = {word: generate_edits(word) for word in words if is_correctable(word)}
    known_words = await find_known_words(connection, chain(words, *edits_by_word.values()))
    replacements_by_word = {word: edits & known_words for word, edits in edits_by_word.items()}
    unexplained_words = [
        word
        for word, replacements in replacements_by_word.items()
        if not replacements and word not in known_words
    ]
    replacements_by_word |= await find_replacements_by_stem(connection, unexplained_words)

    candidates = []
    # An unknown word is the likelier typo.
    for index, word in sorted(enumerate(words), key=lambda item: item[1] in known_words):
        candidates += [
            " ".join([*words[:index], replacement, *words[index + 1 :]])
            for replacement in sorted(replacements_by_word.get(word, ()))
            # A search ignores street types, so this would only drop a correctly spelled word.
            if not (word in known_words and STREET_TYPE.fullmatch(replacement))
        ]
    return candidates[:MAX_TYPO_CANDIDATE_COUNT]


async def find_replacements_by_stem(
    connection: AsyncConnection, words: Sequence[str]
) -> dict[str, set[str]]:
    """The index may hold another inflection only: "аптнка" reaches "Аптеки" through its stem."""
    if not words:
        return {}
    edits_by_word = {
        word: {STEM_MARKER + edit for edit in generate_edits(stem_word(word))} for word in words
    }
    known_stems = await find_known_words(connection, chain(*edits_by_word.values()))
    return {
        word: {
            stem.removeprefix(STEM_MARKER) + word.removeprefix(stem_word(word))
            for stem in edits & known_stems
        }
        for word, edits in edits_by_word.items()
    }


async def find_known_words(connection: AsyncConnection, words: Iterable[str]) -> set[str]:
    return set(await connection.scalars(KNOWN_WORDS_STATEMENT, {"words": " ".join(words)}))
