from tests.support.responses import get_item_values


async def search_names(client, **params):
    return get_item_values(await client.get("/organizations", params=params), "name")
