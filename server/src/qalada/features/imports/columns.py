"""The columns of the two import files and the headers that name them."""

from dataclasses import dataclass
from functools import cached_property

from qalada.core.language import Message
from qalada.core.text import split_words


@dataclass(frozen=True)
class Column:
    key: str
    title: Message
    synonyms: tuple[str, ...] = ()


@dataclass(frozen=True)
class TableLayout:
    columns: tuple[Column, ...]
    required_keys: frozenset[str]
    # A file with this column updates stored rows, so it may omit the required ones.
    identifier_key: str | None = None

    @cached_property
    def keys_by_header(self) -> dict[str, str]:
        return {
            normalize_header(header): column.key
            for column in self.columns
            for header in (column.key, column.title.ru, column.title.kk, *column.synonyms)
        }

    def find_key(self, header: str) -> str | None:
        return self.keys_by_header.get(normalize_header(header))

    def is_header_row(self, cells: list[str]) -> bool:
        keys = {self.find_key(cell) for cell in cells} - {None}
        return keys >= self.required_keys or (self.identifier_key in keys and len(keys) > 1)

    def get_title(self, key: str) -> Message:
        return next(column.title for column in self.columns if column.key == key)


def normalize_header(header: str) -> str:
    return "".join(split_words(header))


LATITUDE = Column("lat", Message("Широта", "Ендік"), ("latitude",))
LONGITUDE = Column("lng", Message("Долгота", "Бойлық"), ("longitude", "lon", "long"))

ORGANIZATION_LAYOUT = TableLayout(
    columns=(
        Column("external_id", Message("Код", "Код"), ("Коды",)),
        Column("name", Message("Название", "Атауы"), ("Наименование", "Атау")),
        Column(
            "categories",
            Message("Категории", "Санаттар"),
            ("category", "Категория", "Рубрика", "Рубрики", "Санат", "Санаты"),
        ),
        Column("tags", Message("Теги", "Тегтер"), ("tag", "Тег", "Метки", "Белгілер")),
        Column("address", Message("Адрес", "Мекенжай"), ("Мекенжайы",)),
        LATITUDE,
        LONGITUDE,
        Column("phones", Message("Телефоны", "Телефондар"), ("phone", "Телефон", "Тел")),
        Column("website", Message("Сайт", "Сайт"), ("site", "url", "Веб-сайт", "Сайты")),
        Column(
            "hours",
            Message("Часы работы", "Жұмыс уақыты"),
            ("opening_hours", "Режим работы", "Время работы", "График работы", "Жұмыс кестесі"),
        ),
        Column(
            "is_exchange_office",
            Message("Обменник", "Айырбастау пункті"),
            ("exchange_office", "Обменный пункт", "Айырбастау орны"),
        ),
        Column("is_archived", Message("В архиве", "Мұрағатта")),
    ),
    required_keys=frozenset({"name", "address"}),
    identifier_key="external_id",
)
ORGANIZATION_KEYS = [column.key for column in ORGANIZATION_LAYOUT.columns]

ADDRESS_LAYOUT = TableLayout(
    columns=(
        Column("street", Message("Улица", "Көше"), ("addr:street",)),
        Column("street_aliases", Message("Другие названия", "Басқа атаулары")),
        Column("house", Message("Дом", "Үй"), ("addr:housenumber", "Номер дома")),
        LATITUDE,
        LONGITUDE,
    ),
    required_keys=frozenset({"street", "house", "lat", "lng"}),
)
