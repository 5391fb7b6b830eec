"""Splits a free-form address into words and numbers."""

import re
import unicodedata
from dataclasses import dataclass
from enum import Enum, auto

from qalada.core.text import LATIN_LOOKALIKES, split_words
from qalada.features.search.spelling import LATIN_TO_CYRILLIC

STREET_TYPE_SPELLINGS = {
    "street": "улица ул көшесі көше street str st ulitsa",
    "avenue": "проспект просп пр прт даңғылы даңғыл avenue ave prospekt",
    "lane": "переулок пер орамы тұйық тупик проезд lane",
    "highway": "шоссе трасса тас жолы highway hwy",
    "boulevard": "бульвар бул бр желекжолы boulevard blvd",
    "district": "микрорайон мкр мкрн шағын ауданы аудан microdistrict",
}
STREET_TYPES = {
    word: street_type
    for street_type, spellings in STREET_TYPE_SPELLINGS.items()
    for word in split_words(spellings)
}
HOUSE_WORDS = set(split_words("дом д здание зд үй ғимарат имени им атындағы"))
# The number after one of these is a room or a floor, not a house.
UNIT_WORDS = set(
    split_words("офис оф кабинет каб квартира кв бутик этаж нп вп подъезд пәтер office floor")
)
HYPHENATED_STREET_TYPE = re.compile(r"\b(пр|б|мкр)-к?(т|р|н)\b")

LETTER = r"[^\W\d_]"
NUMBER = re.compile(
    rf"""
    (?P<ordinal>\d+)(?:-(?:[ыои]?й|а?я|го|[іы]?н?ш[іы])|st|nd|rd|th)\b
    | (?P<house>
        \d+
        (?:-?{LETTER}\b | {LETTER}(?=к\s?(?:\d|{LETTER}\b)) | \s[абвгеa-e](?=\s*(?:$|[,/(])))?
        (?:\s?[/\\]\s?(?:\d+(?:{LETTER}\b)? | {LETTER}\b))?
      )
      (?:,?\s?(?:корпус|корп|к|блок|строение|стр|ст)\.?\s?(?P<building>\d+|{LETTER}\d*)\b)?
    """,
    re.VERBOSE,
)

# In street names `gh` is the Kazakh `ғ`, and the `C` of `C 409` is a Cyrillic letter.
LATIN_READINGS = {"gh": ["г"]} | LATIN_TO_CYRILLIC | {"c": ["с"]}
LATIN_SPELLING = re.compile("|".join(sorted(LATIN_READINGS, key=len, reverse=True)))
# Russian, Kazakh and Latin spellings of one name disagree on these letters.
SOUND_FOLDING = str.maketrans("ыйэ", "иие", "ьъ")
CASE_ENDING = re.compile(r"(?<=\w{3})[аяи]$")


class TokenKind(Enum):
    WORD = auto()
    STREET_TYPE = auto()
    ORDINAL = auto()
    NUMBER = auto()


@dataclass(frozen=True, slots=True)
class Token:
    kind: TokenKind
    text: str


def parse_address(address: str) -> list[Token]:
    """Return the tokens of `address`. A number is normalized to a form such as `12а/1 2`."""
    text = HYPHENATED_STREET_TYPE.sub(r"\1\2", unicodedata.normalize("NFC", address).casefold())
    tokens: list[Token] = []
    offset = 0
    for match in NUMBER.finditer(text):
        words = split_words(text[offset : match.start()])
        tokens += parse_words(words)
        if match["ordinal"]:
            tokens.append(Token(TokenKind.ORDINAL, match["ordinal"]))
        elif not words or words[-1] not in UNIT_WORDS:
            tokens.append(Token(TokenKind.NUMBER, normalize_house_number(match)))
        offset = match.end()
    return tokens + parse_words(split_words(text[offset:]))


def parse_words(words: list[str]) -> list[Token]:
    return [
        Token(TokenKind.STREET_TYPE, STREET_TYPES[word])
        if word in STREET_TYPES
        else Token(TokenKind.WORD, normalize_name_word(word))
        for word in words
        if word not in HOUSE_WORDS and word not in UNIT_WORDS
    ]


def normalize_name_word(word: str) -> str:
    """Return one spelling for forms such as `абая`, `абай` and `abay`."""
    cyrillic = LATIN_SPELLING.sub(lambda match: LATIN_READINGS[match[0]][0], word)
    return CASE_ENDING.sub("", cyrillic.translate(SOUND_FOLDING))


def normalize_house_number(match: re.Match[str]) -> str:
    house = re.sub(r"[\s-]", "", match["house"]).replace("\\", "/")
    return f"{house} {match['building'] or ''}".strip().translate(LATIN_LOOKALIKES)
