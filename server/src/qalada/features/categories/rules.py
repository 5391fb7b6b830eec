import re

from qalada.core.text import normalize_text
from qalada.models.category import CategoryIcon

# Patterns over a normalized name, anchored at the start of a word. The first match wins.
ICON_PATTERNS = {
    CategoryIcon.PHARMACY: r"аптек|дарихана|pharmac",
    CategoryIcon.DENTIST: r"стоматолог|dent",
    CategoryIcon.CLINIC: r"здоров|больниц|клиник|поликлиник|медиц|денсаулык|емхана|clinic|health",
    CategoryIcon.EXCHANGE: r"обмен|валют|айырбас|exchange",
    CategoryIcon.BANK: r"банк(?!ет)|финанс|каржы|bank",
    CategoryIcon.CAFE: r"кафе\b|кофе|кондитер|пекарн|дамхана|cafe|coffee",
    CategoryIcon.BAR: r"бары?\b|пабы?\b|bars?\b",
    CategoryIcon.FOOD: r"еда\b|ресторан|питани|столов|тамак|мейрамхана|food|restaurant",
    CategoryIcon.GROCERY: r"продукт|супермаркет|азык|grocer",
    CategoryIcon.CLOTHES: r"одежд|обув|киим|cloth",
    CategoryIcon.ELECTRONICS: r"электроник|electronic",
    CategoryIcon.FLOWERS: r"цветы|подарк|гулдер|flower",
    CategoryIcon.HOME: r"для дома|мебел|жихаз|furniture",
    CategoryIcon.FUEL: r"заправк|азс\b|fuel",
    CategoryIcon.TRANSPORT: r"транспорт|вокзал|автобус|такси|transport",
    CategoryIcon.CAR: r"авто|шиномонтаж|cars?\b",
    CategoryIcon.BEAUTY: r"красот|парикмахер|барбер|сулулык|beauty",
    CategoryIcon.SPORT: r"спорт|фитнес|бассейн|sport|fitness",
    CategoryIcon.EDUCATION: r"образован|школ|вузы?\b|университет|билим|мектеп|education|school",
    CategoryIcon.HOTEL: r"гостиниц|отел[ьи]|хостел|конак уй|hotel",
    CategoryIcon.CULTURE: r"культур|театр|кино|музе|библиотек|мадениет|museum",
    CategoryIcon.LEISURE: r"досуг|развлечен|отдых|парки?\b|демалыс|leisure",
    CategoryIcon.GOVERNMENT: r"учрежден|госуслуг|государств|акимат|мекеме|government",
    CategoryIcon.SHOP: r"магазин|торгов|дукен|shop",
    CategoryIcon.SERVICE: r"услуг|ремонт|кызмет|service",
}


def guess_icon(name: str) -> CategoryIcon | None:
    normalized_name = normalize_text(name)
    for icon, pattern in ICON_PATTERNS.items():
        if re.search(rf"\b(?:{pattern})", normalized_name):
            return icon
    return None
