"""The short texts of the web pages. Terms and privacy have a template for each language."""

from qalada.core.language import Message

MONTHS = Message(
    ru="января февраля марта апреля мая июня июля августа сентября октября ноября декабря",
    kk="қаңтар ақпан наурыз сәуір мамыр маусым шілде тамыз қыркүйек қазан қараша желтоқсан",
)

TEXTS = {
    "open_in_app": Message(ru="Открыть в приложении", kk="Қолданбада ашу"),
    "terms": Message(ru="Условия использования", kk="Пайдалану шарттары"),
    "privacy": Message(ru="Политика конфиденциальности", kk="Құпиялық саясаты"),
    "not_found": Message(ru="Страница не найдена", kk="Бет табылмады"),
    "not_found_hint": Message(
        ru="Возможно, запись удалили или в ссылке есть ошибка.",
        kk="Жазба жойылған немесе сілтемеде қате болуы мүмкін.",
    ),
    "city": Message(ru="Город", kk="Қала"),
    "country": Message(ru="Казахстан", kk="Қазақстан"),
    "source": Message(ru="Источник", kk="Дереккөз"),
    "cinema": Message(ru="Кино", kk="Кино"),
    "theatre": Message(ru="Театр", kk="Театр"),
    "exhibition": Message(ru="Выставка", kk="Көрме"),
    "gathering": Message(ru="Встреча", kk="Кездесу"),
    "contest": Message(ru="Конкурс", kk="Байқау"),
    "sport": Message(ru="Спорт", kk="Спорт"),
    "other": Message(ru="Событие", kk="Іс-шара"),
    "cancelled": Message(ru="Отменено", kk="Болмайды"),
    "starts": Message(ru="Начало", kk="Басталуы"),
    "ends": Message(ru="Окончание", kk="Аяқталуы"),
    "venue": Message(ru="Место", kk="Өтетін орны"),
    "price": Message(ru="Цена", kk="Бағасы"),
    "tickets": Message(ru="Билеты", kk="Билеттер"),
    "archived": Message(ru="Больше не работает", kk="Енді жұмыс істемейді"),
    "address": Message(ru="Адрес", kk="Мекенжайы"),
    "rating": Message(ru="Рейтинг", kk="Рейтинг"),
    "phone": Message(ru="Телефон", kk="Телефон"),
    "website": Message(ru="Сайт", kk="Сайт"),
    "delete_account": Message(ru="Удаление аккаунта", kk="Аккаунтты жою"),
    "deletion_scope": Message(
        ru="Вместе с аккаунтом удалятся ваши отзывы, фото и видео, избранное и уведомления "
        "о курсах. Восстановить их будет нельзя.",
        kk="Аккаунтпен бірге пікірлеріңіз, фото мен бейнелеріңіз, таңдаулыларыңыз және бағам "
        "туралы хабарламаларыңыз жойылады. Оларды қалпына келтіру мүмкін болмайды.",
    ),
    "email": Message(ru="Почта, с которой вы входите", kk="Кіру үшін қолданатын поштаңыз"),
    "request_code": Message(ru="Получить код", kk="Код алу"),
    "code_sent": Message(ru="Мы отправили код на адрес:", kk="Кодты мына мекенжайға жібердік:"),
    "code": Message(ru="Шесть цифр из письма", kk="Хаттағы алты сан"),
    "confirm_deletion": Message(ru="Удалить аккаунт навсегда", kk="Аккаунтты біржола жою"),
    "restart": Message(ru="Запросить новый код", kk="Жаңа код сұрау"),
    "deleted": Message(
        ru="Готово. У нас больше нет аккаунта с этим адресом и его данных.",
        kk="Дайын. Бізде бұл мекенжаймен тіркелген аккаунт пен оның деректері енді жоқ.",
    ),
}
