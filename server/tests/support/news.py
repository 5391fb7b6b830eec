from tests.support.responses import get_json


def build_article(**fields):
    return {"title": "Новость", "bodyMd": "Текст", "scope": "city", "status": "published"} | fields


async def create_article(editor, **fields):
    return get_json(await editor.post("/editor/news", json=build_article(**fields)))
