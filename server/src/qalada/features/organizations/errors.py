from qalada.core.errors import ConflictError
from qalada.core.language import Message


class OrganizationInUseError(ConflictError):
    code = "organization_in_use"
    message = Message(
        ru="У организации есть отзывы, курсы, события или она в чьём-то избранном. "
        "Перенесите её в архив.",
        kk="Ұйымның пікірлері, бағамдары, іс-шаралары бар немесе ол біреудің таңдаулысында. "
        "Оны мұрағатқа жіберіңіз.",
    )


class OrganizationArchivedError(ConflictError):
    code = "organization_archived"
    message = Message(
        ru="Этой организации больше нет в справочнике.", kk="Бұл ұйым енді анықтамалықта жоқ."
    )
