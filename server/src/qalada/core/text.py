"""The normalizer that both the search indexes and the queries go through."""

import re
import unicodedata

# Kazakh letters become the Russian ones that people type in their place.
LETTER_FOLDING = str.maketrans("ёәғқңөұүһі", "еагкноуухи")
LATIN_LOOKALIKES = str.maketrans("abcehikmoptxyəë", "авсеникмортхуае")
# Apostrophes, the soft hyphen and combining marks such as a stress accent.
REMOVED_CHARACTERS = re.compile("['`´‘’ʻʼ\u00ad\u0300-\u036f]")
WORD = re.compile(r"[^\W_]+")
CYRILLIC_LETTER = re.compile("[а-я]")
HOUSE_NUMBER = re.compile(r"\d+[a-z]")


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`, in order. A word holds only letters and digits."""
    folded = unicodedata.normalize("NFC", text).casefold().translate(LETTER_FOLDING)
    words = WORD.findall(REMOVED_CHARACTERS.sub("", folded))
    return [replace_latin_lookalikes(word) for word in words]


def normalize_text(text: str) -> str:
    return " ".join(split_words(text))


def replace_latin_lookalikes(word: str) -> str:
    if CYRILLIC_LETTER.search(word) or HOUSE_NUMBER.fullmatch(word):
        return word.translate(LATIN_LOOKALIKES)
    return word
