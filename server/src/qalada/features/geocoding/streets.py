"""Finds the streets that the words of an address name."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from qalada.features.geocoding.parsing import Token, TokenKind, parse_address

MIN_SIMILARITY = 0.75
MIN_FUZZY_WORD_LENGTH = 5
MIN_PREFIX_LENGTH = 3
PREFIX_SIMILARITY = 0.85
MISSING_HEAD_SIMILARITY = 0.55
MAX_MATCH_COUNT = 8

EXTRA_WORD_BONUS = 0.3
MISSING_WORD_PENALTY = 0.05
STREET_TYPE_BONUS = 0.1
HOUSE_NUMBER_BONUS = 0.3
DISSIMILARITY_PENALTY = 2

TITLE_SPELLINGS = "батыр хан ханов хандар хандары би ақын жырау ана ата баба сал сері"
TITLES = {token.text for token in parse_address(TITLE_SPELLINGS)}


@dataclass(frozen=True)
class StreetName:
    """One name or alias of `street`."""

    street: str
    street_types: frozenset[str]
    words: tuple[str, ...]

    @property
    def head_word(self) -> str:
        """The word that identifies the street: the surname, in a street named after a person."""
        return next((word for word in reversed(self.words) if word not in TITLES), self.words[-1])


@dataclass(frozen=True)
class StreetMatch:
    street: str
    score: float
    house_number: str | None
    is_exact: bool


class StreetIndex:
    def __init__(self, streets: Sequence[Sequence[str]]) -> None:
        """Each item of `streets` holds the name of a street, then its aliases."""
        self.names_by_word: dict[str, list[StreetName]] = defaultdict(list)
        for spellings in streets:
            for spelling in spellings:
                tokens = parse_address(spelling)
                types = {token.text for token in tokens if token.kind is TokenKind.STREET_TYPE}
                if words := [token.text for token in tokens if token.text not in types]:
                    name = StreetName(spellings[0], frozenset(types), tuple(words))
                    for word in {name.head_word, *filter(is_distinctive, words)}:
                        self.names_by_word[word].append(name)
        self.words = sorted(self.names_by_word)

    def find_matches(self, tokens: list[Token]) -> list[StreetMatch]:
        """Return the best match of each street that `tokens` name, best first."""
        names = {name for word in self.find_words(tokens) for name in self.names_by_word[word]}
        matches = [match for name in names if (match := match_street_name(name, tokens))]
        best_matches: dict[str, StreetMatch] = {}
        for match in sorted(
            matches, key=lambda item: (-item.score, not item.is_exact, item.street)
        ):
            best_matches.setdefault(match.street, match)
        return list(best_matches.values())[:MAX_MATCH_COUNT]

    def find_words(self, tokens: list[Token]) -> set[str]:
        similar_words = {
            word
            for token in tokens
            for word, _score, _index in process.extract(
                token.text,
                self.words,
                scorer=OSA.normalized_similarity,
                score_cutoff=MIN_SIMILARITY,
                limit=None,
            )
        }
        if tokens and tokens[-1].kind is TokenKind.WORD:
            similar_words.update(word for word in self.words if is_typed_prefix(word, tokens[-1]))
        return similar_words


@lru_cache(maxsize=1)
def build_street_index(streets: tuple[tuple[str, ...], ...]) -> StreetIndex:
    return StreetIndex(streets)


def is_distinctive(word: str) -> bool:
    return word.isalpha() and len(word) >= MIN_FUZZY_WORD_LENGTH and word not in TITLES


def is_typed_prefix(word: str, last_token: Token) -> bool:
    is_long_word = last_token.kind is TokenKind.WORD and len(last_token.text) >= MIN_PREFIX_LENGTH
    return is_long_word and word.startswith(last_token.text)


def compute_similarity(word: str, token: Token, *, is_last: bool) -> float:
    if word == token.text:
        return 1
    if is_last and is_typed_prefix(word, token):
        return PREFIX_SIMILARITY
    if not word.isalpha() or min(len(word), len(token.text)) < MIN_FUZZY_WORD_LENGTH:
        return 0
    return OSA.normalized_similarity(word, token.text, score_cutoff=MIN_SIMILARITY)


def match_street_name(name: StreetName, tokens: list[Token]) -> StreetMatch | None:
    similarity_by_index: dict[int, float] = {}
    head_similarity = 0.0
    for word in name.words:
        similarities = [
            compute_similarity(word, token, is_last=token is tokens[-1])
            * (index not in similarity_by_index)
            for index, token in enumerate(tokens)
        ]
        if similarity := max(similarities):
            similarity_by_index[similarities.index(similarity)] = similarity
            if word == name.head_word:
                head_similarity = similarity
        elif not word.isalpha():
            return None
    if not similarity_by_index:
        return None
    if not name.head_word.isalpha() and not is_numbered_street(name, tokens, similarity_by_index):
        return None

    house_number, is_adjacent = find_house_number(tokens, set(similarity_by_index))
    first_index, last_index = min(similarity_by_index), max(similarity_by_index)
    # A first name matches alone in `Кажымукана 9`, but not in `Кажымукана Иванова 9`.
    if not head_similarity and not is_adjacent and last_index < len(tokens) - 1:
        return None
    neighbors = tokens[max(first_index - 1, 0) : last_index + 2]
    score = (
        1
        - DISSIMILARITY_PENALTY * (1 - (head_similarity or MISSING_HEAD_SIMILARITY))
        + EXTRA_WORD_BONUS * (sum(similarity_by_index.values()) - head_similarity)
        - MISSING_WORD_PENALTY * (len(name.words) - len(similarity_by_index))
        + STREET_TYPE_BONUS * any(token.text in name.street_types for token in neighbors)
        + HOUSE_NUMBER_BONUS * is_adjacent
    )
    # `Ильяса Омарова` also matches `Жакупа Омарова`, which is another street.
    has_other_first_name = (
        len(similarity_by_index) < len(name.words)
        and first_index > 0
        and tokens[first_index - 1].kind is TokenKind.WORD
    )
    is_exact = head_similarity == 1 and is_adjacent and not has_other_first_name
    return StreetMatch(name.street, score, house_number, is_exact)


def is_numbered_street(name: StreetName, tokens: list[Token], matched: dict[int, float]) -> bool:
    """Tell the street in `Е-12` or `улица 12` from the house number in `Абая 12`."""
    first_index, last_index = min(matched), max(matched)
    if len(matched) < len(name.words) or last_index - first_index >= len(matched):
        return False
    if len(name.words) > 1 or tokens[first_index].kind is TokenKind.ORDINAL:
        return True
    previous_kinds = [token.kind for token in tokens[max(first_index - 2, 0) : first_index]]
    return previous_kinds in ([], [TokenKind.STREET_TYPE])


def find_house_number(tokens: list[Token], name_indexes: set[int]) -> tuple[str | None, bool]:
    """Return the number after the street name, else before it, and whether it adjoins the name."""
    last_index = max(name_indexes)
    for indexes in (range(last_index + 1, len(tokens)), range(last_index, -1, -1)):
        is_adjacent = True
        for index in indexes:
            if index in name_indexes:
                continue
            if tokens[index].kind is TokenKind.NUMBER:
                return tokens[index].text, is_adjacent
            is_adjacent = is_adjacent and tokens[index].kind is TokenKind.STREET_TYPE
    return None, False
