from qalada.core.errors import ConflictError
from qalada.core.language import Message

INVALID_MERGE_TARGET = Message(ru="Выберите другой тег.", kk="Басқа тегті таңдаңыз.")


class DuplicateTagError(ConflictError):
    code = "duplicate_tag"
    message = Message(ru="Такой тег уже есть.", kk="Мұндай тег бар.")

    def __init__(self) -> None:
        super().__init__(fields={"label": self.message})
