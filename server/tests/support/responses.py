def get_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json()


def get_item_values(response, field):
    return [item[field] for item in get_json(response)["items"]]


async def get_all_items(client, path, **params):
    """Follow `nextCursor` through every page of `path`."""
    page = get_json(await client.get(path, params=params))
    items = page["items"]
    while page["nextCursor"]:
        page = get_json(await client.get(path, params=params | {"cursor": page["nextCursor"]}))
        items += page["items"]
    return items
