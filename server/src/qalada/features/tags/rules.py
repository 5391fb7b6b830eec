import unicodedata

from qalada.core.errors import FieldValueError
from qalada.core.language import Message
from qalada.core.validation_messages import REQUIRED

# These separate tags in an exported spreadsheet.
SEPARATORS = frozenset(",;")

SEPARATOR_IN_LABEL = Message(
    ru="В теге не может быть запятой или точки с запятой.",
    kk="Тегте үтір немесе нүктелі үтір болмауы керек.",
)


def normalize_tag_label(label: str) -> str:
    """Return `label` as it is stored: lowercase, with single spaces."""
    return " ".join(unicodedata.normalize("NFC", label).lower().split())


def validate_tag_label(label: str) -> str:
    if SEPARATORS.intersection(label):
        raise FieldValueError(SEPARATOR_IN_LABEL)
    normalized_label = normalize_tag_label(label)
    if not normalized_label:
        raise FieldValueError(REQUIRED)
    return normalized_label
