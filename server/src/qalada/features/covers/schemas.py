from qalada.core.schemas import ResponseModel


class CoverImage(ResponseModel):
    """Send `url` as the `coverUrl` of a news item or an event."""

    url: str
    thumb_url: str
