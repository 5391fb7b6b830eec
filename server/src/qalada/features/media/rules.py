"""Upload limits and the signatures of private files."""

import hmac
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr

from qalada.core.signing import compute_signature

MAX_PHOTO_MEGABYTES = 10
MAX_PHOTO_MEGAPIXELS = 100
MAX_VIDEO_MEGABYTES = 100
MAX_VIDEO_SECONDS = 60
VIDEO_TOLERANCE_SECONDS = 1
# The long and the short side of 4K.
MAX_VIDEO_SIDES = (4096, 2160)

PHOTO_BOUNDS = (2560, 2560)
THUMB_BOUNDS = (640, 640)
VIDEO_OUTPUT_SIDES = (1280, 720)

SIGNATURE_PERIOD_SECONDS = 1800


def fit_video_size(width: int, height: int) -> tuple[int, int]:
    """Shrink to 720p in either orientation. H.264 needs even dimensions."""
    long_side, short_side = VIDEO_OUTPUT_SIDES
    scale = min(1, long_side / max(width, height), short_side / min(width, height))
    return max(2, round(width * scale / 2) * 2), max(2, round(height * scale / 2) * 2)


def create_file_token(secret_key: SecretStr, media_id: UUID, now: datetime) -> str:
    """Return the token of the current period, so that a cache keyed by URL can hit."""
    period_index = int(now.timestamp()) // SIGNATURE_PERIOD_SECONDS
    return compute_signature(secret_key, "media_file", f"{media_id}:{period_index}")


def is_valid_file_token(secret_key: SecretStr, media_id: UUID, now: datetime, token: str) -> bool:
    """Accept a token until the end of the period after the one that issued it."""
    previous_period = now - timedelta(seconds=SIGNATURE_PERIOD_SECONDS)
    return any(
        hmac.compare_digest(token.encode(), create_file_token(secret_key, media_id, at).encode())
        for at in (now, previous_period)
    )
