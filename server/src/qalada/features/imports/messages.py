"""The lines of an import report."""

from qalada.core.language import Message

MAX_QUOTED_VALUE_LENGTH = 80


def shorten_value(value: str) -> str:
    """Return `value` as one short printable line, for quoting in a message."""
    excerpt = value[:MAX_QUOTED_VALUE_LENGTH]
    line = "".join(character if character.isprintable() else " " for character in excerpt)
    return line if excerpt == value else f"{line}…"


def prefix_column_title(title: Message, message: Message) -> Message:
    return Message(ru=f"«{title.ru}»: {message.ru}", kk=f"«{title.kk}»: {message.kk}")


UNKNOWN_COLUMN = Message(
    ru="Столбец «{value}» не распознан и пропущен.",
    kk="«{value}» бағаны танылмады және өткізілді.",
)
SKIPPED_SHEET = Message(
    ru="Лист «{value}» пропущен: загружается только первая таблица книги.",
    kk="«{value}» парағы өткізілді: кітаптың бірінші кестесі ғана жүктеледі.",
)
EXTRA_CELLS = Message(
    ru="Ячеек больше, чем столбцов. Возьмите в кавычки значение, в котором есть разделитель.",
    kk="Ұяшықтар бағандардан көп. Бөлгіші бар мәнді тырнақшаға алыңыз.",
)
DUPLICATE_ROW = Message(
    ru="Эта организация уже есть в строке {row_number}.",
    kk="Бұл ұйым {row_number}-жолда бар.",
)
AMBIGUOUS_ROW = Message(
    ru="В справочнике несколько организаций с таким названием и адресом. Укажите код из выгрузки.",
    kk="Анықтамалықта атауы мен мекенжайы осындай бірнеше ұйым бар. Экспорттағы кодты көрсетіңіз.",
)
POSSIBLE_DUPLICATE = Message(
    ru="Организация с таким названием и адресом уже есть под другим кодом. Возможно, это повтор.",
    kk="Атауы мен мекенжайы осындай ұйым басқа кодпен бар. Бұл қайталану болуы мүмкін.",
)
ROUNDED_CODE = Message(
    ru="Таблица округлила код до «{value}». Задайте столбцу текстовый формат и введите код снова.",
    kk="Кесте кодты «{value}» етіп дөңгелектеген. Бағанға мәтіндік пішім беріп, қайта енгізіңіз.",
)
DEEP_CATEGORY = Message(
    ru="У категории больше {limit} уровней.", kk="Санаттың деңгейі {limit} санынан көп."
)
INVALID_FLAG = Message(
    ru="Вместо «{value}» укажите «да» или «нет».",
    kk="«{value}» орнына «иә» немесе «жоқ» деп көрсетіңіз.",
)
INVALID_COORDINATE = Message(
    ru="Координата «{value}» не является числом. Пример: 51.1282.",
    kk="«{value}» координатасы сан емес. Мысалы: 51.1282.",
)
EMPTY_ADDRESS_TABLE = Message(
    ru="Укажите широту и долготу: адресный справочник не загружен.",
    kk="Ендік пен бойлықты көрсетіңіз: мекенжай анықтамалығы жүктелмеген.",
)
HOUSE_NOT_FOUND = Message(
    ru="Дом по адресу «{value}» не найден. Уточните адрес или укажите широту и долготу.",
    kk="«{value}» мекенжайындағы үй табылмады. Мекенжайды нақтылаңыз не координатасын көрсетіңіз.",
)
UNCERTAIN_POSITION = Message(
    ru="Метка поставлена по адресу «{value}». Проверьте, тот ли это дом.",
    kk="Белгі «{value}» мекенжайына қойылды. Үйдің дұрыстығын тексеріңіз.",
)
KEPT_POSITION = Message(
    ru="Адрес изменился, а метка осталась на прежнем месте. Проверьте её.",
    kk="Мекенжай өзгерді, ал белгі бұрынғы орнында қалды. Оны тексеріңіз.",
)
UNREADABLE_HOURS = Message(
    ru="Часы работы «{value}» не удалось перевести в недельное расписание, они не будут указаны.",
    kk="«{value}» жұмыс уақыты апталық кестеге келмеді, сондықтан көрсетілмейді.",
)
SKIPPED_PHONE = Message(
    ru="Телефон «{value}» не распознан и пропущен.",
    kk="«{value}» телефоны танылмады және өткізілді.",
)
SKIPPED_WEBSITE = Message(
    ru="Сайт «{value}» не распознан и пропущен.", kk="«{value}» сайты танылмады және өткізілді."
)
LOST_LETTERS = Message(
    ru="В «{value}» на месте буквы стоит «?». Казахские буквы сохраняются в XLSX и в CSV UTF-8.",
    kk="«{value}» мәнінде әріп орнында «?» тұр. Қазақ әріптері XLSX пен CSV UTF-8-де сақталады.",
)
IMPORT_FAILED = Message(
    ru="Загрузка прервалась из-за ошибки сервера. Отправьте файл снова: повторов не появится.",
    kk="Жүктеу сервер қатесінен үзілді. Файлды қайта жіберіңіз: жазбалар қайталанбайды.",
)
