from tests.support.responses import get_json

ROUND_THE_CLOCK = [{"day": day, "open": "00:00", "close": "24:00"} for day in range(7)]


def build_daily_hours(opening_time, closing_time):
    return [{"day": day, "open": opening_time, "close": closing_time} for day in range(7)]


def build_organization(**fields):
    return {"name": "Организация", "address": "Достык, 1", "lat": 51.128, "lng": 71.43} | fields


async def create_organization(editor, **fields):
    return get_json(await editor.post("/editor/organizations", json=build_organization(**fields)))


async def update_organization(editor, organization, **changes):
    path = f"/editor/organizations/{organization['id']}"
    return get_json(await editor.put(path, json=organization | changes))


async def create_category(editor, **fields):
    category = {"nameRu": "Аптеки", "nameKk": "Дәріханалар"} | fields
    return get_json(await editor.post("/editor/categories", json=category))


async def post_review(author, organization, stars=5, text=""):
    review = {"organizationId": organization["id"], "stars": stars, "text": text}
    return get_json(await author.post("/reviews", json=review))
