from tests.support.responses import get_json


def build_event(**fields):
    return {
        "title": "Концерт",
        "descriptionMd": "Описание",
        "category": "theatre",
        "startsAt": "2027-01-13T19:00:00+05:00",
        "venueText": "Филармония",
        "status": "published",
    } | fields


async def create_event(editor, **fields):
    return get_json(await editor.post("/editor/events", json=build_event(**fields)))
