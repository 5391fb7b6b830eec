"""The error hierarchy. A feature subclasses these in its own `errors.py`."""

from collections.abc import Mapping

from starlette.exceptions import HTTPException

from qalada.core.language import Message


class ApiError(HTTPException):
    """An error with a stable `code`. Keyword arguments fill the placeholders of `message`."""

    status_code = 500
    code = "internal_error"
    message = Message(
        ru="Что-то пошло не так. Попробуйте ещё раз.",
        kk="Қате орын алды. Қайталап көріңіз.",
    )

    def __init__(self, *, fields: Mapping[str, Message] | None = None, **values: object) -> None:
        super().__init__(self.status_code, detail=self.code)
        self.message = self.message.format(**values)
        self.fields = fields


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = Message(ru="Войдите, чтобы продолжить.", kk="Жалғастыру үшін кіріңіз.")

    def __init__(self) -> None:
        super().__init__()
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = Message(ru="У вас нет прав на это действие.", kk="Бұл әрекетке құқығыңыз жоқ.")


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = Message(
        ru="Ничего не найдено. Возможно, запись удалили.",
        kk="Ештеңе табылмады. Жазба жойылған болуы мүмкін.",
    )


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = Message(ru="Это действие не поддерживается.", kk="Бұл әрекетке қолдау көрсетілмейді.")


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class VersionConflictError(ConflictError):
    code = "version_conflict"
    message = Message(
        ru="Эту запись уже изменил другой редактор. Откройте новую версию.",
        kk="Бұл жазбаны басқа редактор өзгертіп қойды. Жаңа нұсқасын ашыңыз.",
    )


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = Message(
        ru="Слишком большой размер. Максимум — {megabytes} МБ.",
        kk="Көлемі тым үлкен. Ең көбі — {megabytes} МБ.",
    )


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = Message(ru="Проверьте введённые данные.", kk="Енгізілген деректерді тексеріңіз.")


class InvalidFieldsError(InvalidInputError):
    """Maps camelCase field paths to their errors. The first error is also the summary."""

    def __init__(self, fields: Mapping[str, Message]) -> None:
        super().__init__(fields=fields)
        self.message = next(iter(fields.values()))


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: Message, retry_after_seconds: int) -> None:
        super().__init__()
        self.message = message
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = Message(
        ru="Сервис временно недоступен. Попробуйте через минуту.",
        kk="Қызмет уақытша қолжетімсіз. Бір минуттан кейін қайталаңыз.",
    )


class FieldValueError(ValueError):
    """Raised by a Pydantic validator to give its field a user-facing `message`."""

    def __init__(self, message: Message) -> None:
        super().__init__(message.ru)
        self.message = message
