"""The two interface languages and text that exists in both."""

from dataclasses import dataclass
from enum import StrEnum


class Language(StrEnum):
    RU = "ru"
    KK = "kk"


@dataclass(frozen=True)
class Message:
    """User-facing text. Placeholders use `str.format` syntax."""

    ru: str
    kk: str

    def format(self, **values: object) -> "Message":
        return Message(ru=self.ru.format(**values), kk=self.kk.format(**values))

    def translate(self, language: Language) -> str:
        return self.kk if language is Language.KK else self.ru


def parse_accept_language(header: str | None) -> Language:
    """Return the first supported language that `header` lists, or Russian."""
    for language_range in (header or "").split(","):
        code = language_range.split(";")[0].split("-")[0].strip().lower()
        if code in (Language.RU, Language.KK):
            return Language(code)
    return Language.RU
