from qalada.core.errors import ConflictError, InvalidInputError
from qalada.core.language import Message


class ImportFileError(InvalidInputError):
    """The file as a whole cannot be imported."""


class UnreadableFileError(ImportFileError):
    code = "import_file_unreadable"
    message = Message(
        ru="Не удалось прочитать файл. Сохраните таблицу без пароля как XLSX или CSV в UTF-8.",
        kk="Файл оқылмады. Кестені құпиясөзсіз XLSX немесе UTF-8 CSV пішімінде сақтаңыз.",
    )


class OversizedWorkbookError(ImportFileError):
    code = "import_workbook_too_large"
    message = Message(
        ru="Книга слишком велика. Удалите лишние листы и ячейки за пределами таблицы.",
        kk="Кітап тым үлкен. Артық парақтар мен кестеден тыс ұяшықтарды жойыңыз.",
    )


class MalformedCsvError(ImportFileError):
    code = "import_csv_malformed"
    message = Message(
        ru="Строка {row_number}: кавычка не закрыта или стоит не на месте, либо ячейка слишком "
        "длинная. Исправьте строку или сохраните таблицу как XLSX.",
        kk="{row_number}-жол: тырнақша жабылмаған не орнында емес, немесе ұяшық тым ұзын. "
        "Жолды түзетіңіз немесе кестені XLSX пішімінде сақтаңыз.",
    )


class MissingHeaderError(ImportFileError):
    code = "import_header_missing"
    message = Message(
        ru="Не найдена строка заголовков. Нужны столбцы: {ru}.",
        kk="Тақырыптар жолы табылмады. Қажетті бағандар: {kk}.",
    )


class DuplicateColumnError(ImportFileError):
    code = "import_column_duplicated"
    message = Message(
        ru="Столбцы «{first}» и «{second}» означают одно и то же. Оставьте один из них.",
        kk="«{first}» және «{second}» бағандарының мағынасы бір. Біреуін ғана қалдырыңыз.",
    )


class EmptyTableError(ImportFileError):
    code = "import_table_empty"
    message = Message(
        ru="В таблице нет строк под заголовком.", kk="Кестеде тақырыптан кейін жолдар жоқ."
    )


class TooManyRowsError(ImportFileError):
    code = "import_too_many_rows"
    message = Message(
        ru="В файле больше {limit} строк. Разделите его на части.",
        kk="Файлда {limit} жолдан көп. Оны бөліктерге бөліңіз.",
    )


class UnfinishedDryRunError(ConflictError):
    code = "dry_run_unfinished"
    message = Message(
        ru="Загрузить можно только файл, проверка которого завершилась.",
        kk="Тексеруі аяқталған файлды ғана жүктеуге болады.",
    )
