from qalada.core.errors import InvalidFieldsError
from qalada.core.language import Message

SELL_BELOW_BUY = Message(
    ru="Продажа не может быть ниже покупки.", kk="Сату бағамы сатып алу бағамынан төмен болмайды."
)
TOO_MANY_DECIMALS = Message(
    ru="Не больше четырёх знаков после запятой.", kk="Үтірден кейін ең көбі төрт таңба болуы керек."
)
NOT_EXCHANGE_OFFICE = Message(
    ru="Этого обменника больше нет в справочнике.",
    kk="Бұл айырбастау пункті енді анықтамалықта жоқ.",
)
DUPLICATE_RATE = Message(ru="Этот курс указан дважды.", kk="Бұл бағам екі рет көрсетілген.")
UNUSUAL_RATE = Message(
    ru="Отличается от курса Нацбанка ({official_rate}) больше чем на {percent}%. Всё верно?",
    kk="Ұлттық банк бағамынан ({official_rate}) айырмасы {percent}%-дан асады. Дұрыс па?",
)


class ConfirmationRequiredError(InvalidFieldsError):
    """The rates are valid, and are saved once their rows are sent again with `confirmed`."""

    code = "confirmation_required"
