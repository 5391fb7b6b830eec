import pytest

from qalada.features.organizations.indexing import OrganizationRecord
from qalada.features.organizations.storage import write_organizations
from qalada.features.search.branches import MAX_POSITION_WALK_ROW_COUNT
from tests.support.organizations import (
    build_daily_hours,
    create_category,
    create_organization,
    post_review,
)
from tests.support.responses import get_all_items, get_json
from tests.support.search import search_names


async def search_text(client, q, **params):
    page = get_json(await client.get("/organizations", params={"q": q} | params))
    return [item["name"] for item in page["items"]], page["correctedQuery"]


@pytest.mark.parametrize(
    ("name", "q"),
    [
        ("Берёзка", "березка"),
        ("Берёзка", "  БЕРЁЗ "),
        ("Дәріхана «Шипа»", "дарихана"),
        ("Дәріхана «Шипа»", "шипа дәрі"),
        ("Дәріхана «Шипа»", '"шипа"'),
        ("Алма-Фарм", "алма фарм"),
        ("Алма-Фарм", "фарм"),
        ("Tom's", "toms"),
        ("Tom's", "tom’s"),
        ("Школа №5", "школа 5"),
        ("Дом", "дом"),
        ("Шипа", "шипа\0"),
    ],
)
async def test_name_is_found_without_correction(editor, guest, name, q):
    await create_organization(editor, name=name)

    assert await search_text(guest, q) == ([name], None)


@pytest.mark.parametrize("q", ["пр-т Абая д. 15a", "Абай даңғылы 15а", "ул. Абая"])
async def test_street_type_words_are_ignored(editor, guest, q):
    await create_organization(editor, name="Шипа", address="проспект Абая (Абай), 15а")

    assert await search_text(guest, q) == (["Шипа"], None)


async def test_middle_of_a_word_is_not_an_exact_match(editor, guest):
    await create_organization(editor, name="Алма-Фарм")

    assert await search_text(guest, "арм") == (["Алма-Фарм"], "фарм")


@pytest.mark.parametrize("q", ["аптека", "дәріхана", "здоровье", "доставки", "евро аптека достык"])
async def test_each_word_may_match_another_field(editor, guest, q):
    parent = await create_category(editor, nameRu="Здоровье", nameKk="Денсаулық")
    category = await create_category(editor, parentId=parent["id"])
    await create_organization(
        editor, name="Еврофарма", categoryIds=[category["id"]], tags=["доставка"]
    )

    assert await search_text(guest, q) == (["Еврофарма"], None)


@pytest.mark.parametrize(
    ("mode", "expected"),
    [
        ("name", {"Парк"}),
        ("address", {"По адресу"}),
        ("category", {"По категории"}),
        ("tags", {"По тегу"}),
        ("all", {"Парк", "По адресу", "По категории", "По тегу"}),
    ],
)
async def test_mode_limits_the_fields(editor, guest, mode, expected):
    category = await create_category(editor, nameRu="Парки")
    await create_organization(editor, name="Парк")
    await create_organization(editor, name="По адресу", address="Парковая, 1")
    await create_organization(editor, name="По категории", categoryIds=[category["id"]])
    await create_organization(editor, name="По тегу", tags=["парковка"])

    assert set(await search_names(guest, q="парк", mode=mode)) == expected


async def test_whole_house_number_precedes_a_better_rated_prefix(editor, user, guest):
    await post_review(user, await create_organization(editor, name="Б", address="Абая, 52"))
    await create_organization(editor, name="А", address="Абая, 5")

    assert await search_names(guest, q="абая 5") == ["А", "Б"]


@pytest.mark.parametrize("limit", [1, 2, 3, 20])
async def test_pages_follow_tiers_then_rating(editor, user, guest, limit):
    stars_by_name = {"Нур": 1, "Нур Маркет": 4, "Кафе Нур": 2, "Нурлы": 5, "Нурсая": 3}
    for name, stars in stars_by_name.items():
        await post_review(user, await create_organization(editor, name=name), stars)
    await create_organization(editor, name="Нуртау")

    items = await get_all_items(guest, "/organizations", q="нур", limit=limit)

    assert [item["name"] for item in items] == [*stars_by_name, "Нуртау"]


@pytest.mark.parametrize(
    ("name", "q", "expected_correction"),
    [
        ("Аптека", "fgntrf", "аптека"),
        ("Аптека", "apteka", "аптека"),
        ("Аптека", "аптнка", "аптека"),
        ("Аптека", "аптка", "аптека"),
        ("Аптека", "аптеека", "аптека"),
        ("Аптека", "атпека", "аптека"),
        ("Аптека Шипа", "шипа аптнка", "шипа аптека"),
        ("Хлеб", "[kt,", "хлеб"),
        ("Magnum", "ьфптгь", "magnum"),
        ("Magnum", "магнум", "magnum"),
        ("Magnum", "mangum", "magnum"),
        ("Чайхана", "chaykhana", "чайхана"),
    ],
)
async def test_query_without_matches_is_corrected(editor, guest, name, q, expected_correction):
    await create_organization(editor, name=name)

    assert await search_text(guest, q) == ([name], expected_correction)


async def test_typo_is_corrected_to_another_inflection_of_a_category(editor, guest):
    category = await create_category(editor)
    await create_organization(editor, name="Еврофарма", categoryIds=[category["id"]])

    assert await search_text(guest, "аптнка") == (["Еврофарма"], "аптека")


async def test_correction_is_a_word_rather_than_a_stem(editor, guest):
    await create_organization(editor, name="Арман", tags=["ресторан"])

    assert await search_text(guest, "ресторн") == (["Арман"], "ресторан")


@pytest.mark.parametrize(
    ("q", "expected"),
    [("аптека кофе", ([], None)), ("аптека кошн", (["Аптека"], "аптека коше"))],
)
async def test_only_an_unknown_word_is_corrected_to_a_street_type(editor, guest, q, expected):
    await create_organization(editor, name="Аптека")
    await create_organization(editor, name="Кофе", address="Абай көше, 1")

    assert await search_text(guest, q) == expected


async def test_later_pages_keep_the_correction(editor, guest):
    for number in range(3):
        await create_organization(editor, name=f"Аптека {number}")

    assert len(await get_all_items(guest, "/organizations", q="аптнка", limit=2)) == 3


async def test_word_whose_matches_are_closed_is_not_corrected(editor, guest):
    await create_organization(editor, name="Банк", hours=build_daily_hours("20:00", "21:00"))
    await create_organization(editor, name="Бант", hours=build_daily_hours("09:00", "21:00"))

    assert await search_text(guest, "банк", openNow=True) == ([], None)


async def test_tag_search_is_not_corrected(editor, guest):
    await create_organization(editor, tags=["парковка"])

    assert await search_text(guest, "парквка", mode="tags") == ([], None)


@pytest.mark.parametrize("q", ["%", "_", "'", ":*", "&", "\0", "!(|", "\\", "я" * 200])
async def test_special_characters_are_never_a_wildcard(editor, guest, q):
    await create_organization(editor, name="Юбилейный бутик")

    assert await search_text(guest, q) == ([], None)


@pytest.mark.parametrize(
    ("params", "expected_limit"),
    [
        ({"q": "я" * 201}, "200"),
        ({"q": "я " * 13}, "12"),
        ({"tags": [str(number) for number in range(21)]}, "20"),
        ({"limit": 101}, "100"),
    ],
)
async def test_exceeded_limit_is_named(guest, params, expected_limit):
    response = await guest.get("/organizations", params=params)

    assert response.status_code == 422
    assert expected_limit in response.json()["message"]


@pytest.mark.parametrize("params", [{}, {"tags": "wi-fi", "lat": 51.1, "lng": 71.4}])
async def test_pages_continue_past_the_top_rated(runtime, guest, params):
    records = [
        OrganizationRecord(
            name=["Нур", "Нур Маркет", "Нурлы", *["Арман"] * 7][index % 10],
            address="Абая, 1",
            lat=51.1,
            lng=71.4,
            tags=["wi-fi"],
        )
        for index in range(MAX_POSITION_WALK_ROW_COUNT + 500)
    ]
    async with runtime.database.begin() as connection:
        await write_organizations(connection, records, runtime.now)

    items = await get_all_items(guest, "/organizations", q="нур", limit=100, **params)

    assert [item["name"] for item in items] == ["Нур"] * 250 + ["Нур Маркет"] * 250 + [
        "Нурлы"
    ] * 250
    assert len({item["id"] for item in items}) == 750


async def test_words_that_differ_after_the_length_of_an_index_key_are_distinct(editor, guest):
    await create_organization(editor, name="Электрооборудование")
    await create_organization(editor, name="Электрооборудованный")

    assert await search_names(guest, q="электрооборудовани") == ["Электрооборудование"]
