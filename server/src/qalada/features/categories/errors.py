from qalada.core.errors import ConflictError
from qalada.core.language import Message

UNKNOWN_PARENT = Message(
    ru="Родительской категории больше нет. Выберите другую.",
    kk="Негізгі санат енді жоқ. Басқасын таңдаңыз.",
)
CYCLIC_PARENT = Message(
    ru="Категорию нельзя вложить в неё саму или в её подкатегорию.",
    kk="Санатты өзіне немесе өз ішкі санатына салуға болмайды.",
)
AMBIGUOUS_NAME = Message(
    ru="В справочнике несколько категорий «{name}». Переименуйте одну из них.",
    kk="Анықтамалықта «{name}» атты бірнеше санат бар. Біреуінің атауын өзгертіңіз.",
)


class CategoryInUseError(ConflictError):
    code = "category_in_use"
    message = Message(
        ru="В категории есть подкатегории или организации, возможно архивные. "
        "Сначала перенесите их.",
        kk="Санатта ішкі санаттар немесе ұйымдар (мұрағаттағылары да) бар. "
        "Алдымен оларды көшіріңіз.",
    )
