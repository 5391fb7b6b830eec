"""Cover addresses.

An uploaded cover is stored as a path, so a change of PUBLIC_URL breaks no link.
An external cover is stored as its full URL and is its own thumbnail.
"""

from typing import Any

from sqlalchemy import RowMapping

COVER_PATH_PREFIX = "/covers/"


def get_stored_cover_url(cover_url: str | None, public_url: str) -> str | None:
    if cover_url and cover_url.startswith(public_url + COVER_PATH_PREFIX):
        return cover_url.removeprefix(public_url)
    return cover_url


def get_thumb_url(cover_url: str) -> str:
    return cover_url.removesuffix(".jpg") + "-thumb.jpg"


def resolve_cover_urls(row: RowMapping, public_url: str) -> dict[str, Any]:
    """Return the columns of `row` with an absolute `cover_url` and `cover_thumb_url`."""
    cover_url = thumb_url = row["cover_url"]
    if cover_url and cover_url.startswith(COVER_PATH_PREFIX):
        cover_url = public_url + cover_url
        thumb_url = get_thumb_url(cover_url)
    return {**row, "cover_url": cover_url, "cover_thumb_url": thumb_url}
