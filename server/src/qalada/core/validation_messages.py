"""User-facing text for Pydantic's validation errors and for checks that features share."""

from pydantic_core import ErrorDetails

from qalada.core.errors import FieldValueError
from qalada.core.language import Message

REQUIRED = Message(ru="Заполните это поле.", kk="Бұл өрісті толтырыңыз.")
INVALID_VALUE = Message(ru="Недопустимое значение.", kk="Мән жарамсыз.")
INCOMPLETE_POSITION = Message(
    ru="Укажите и широту, и долготу.", kk="Ендікті де, бойлықты да көрсетіңіз."
)
POSITION_REQUIRED = Message(
    ru="Для сортировки по расстоянию нужно ваше местоположение.",
    kk="Қашықтық бойынша сұрыптау үшін орналасқан жеріңіз қажет.",
)

MESSAGES_BY_ERROR_TYPE = {
    "missing": REQUIRED,
    "string_too_short": REQUIRED,
    "string_too_long": Message(
        ru="Не больше {max_length} символов.", kk="{max_length} таңбадан аспауы керек."
    ),
    "too_short": Message(
        ru="Нужно значений: не меньше {min_length}.", kk="Кемінде {min_length} мән қажет."
    ),
    "too_long": Message(
        ru="Не больше {max_length} значений.", kk="{max_length} мәннен аспауы керек."
    ),
    "greater_than": Message(
        ru="Значение должно быть больше {gt}.", kk="Мән {gt} санынан үлкен болуы керек."
    ),
    "greater_than_equal": Message(ru="Минимум — {ge}.", kk="Ең азы — {ge}."),
    "less_than_equal": Message(ru="Максимум — {le}.", kk="Ең көбі — {le}."),
    "json_invalid": Message(
        ru="Запрос не является корректным JSON.", kk="Сұрау жарамды JSON емес."
    ),
}


def describe_validation_error(error: ErrorDetails) -> Message:
    context = error.get("ctx", {})
    cause = context.get("error")
    if isinstance(cause, FieldValueError):
        return cause.message
    return MESSAGES_BY_ERROR_TYPE.get(error["type"], INVALID_VALUE).format(**context)
