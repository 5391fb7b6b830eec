from qalada.core.errors import ForbiddenError, InvalidInputError
from qalada.core.language import Message


class WrongCodeError(InvalidInputError):
    code = "wrong_code"
    message = Message(
        ru="Неверный код. Проверьте цифры в письме.",
        kk="Код қате. Хаттағы сандарды тексеріңіз.",
    )


class ExpiredCodeError(InvalidInputError):
    code = "expired_code"
    message = Message(
        ru="Код больше не действует: на него даётся 10 минут и 5 попыток. Запросите новый.",
        kk="Код енді жарамсыз: оған 10 минут және 5 әрекет беріледі. Жаңасын сұраңыз.",
    )


class SuspendedUserError(ForbiddenError):
    code = "user_suspended"
    message = Message(
        ru="Редакция ограничила публикации для вашего аккаунта.",
        kk="Редакция аккаунтыңыздан жариялауды шектеді.",
    )
