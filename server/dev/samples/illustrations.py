"""Turns the SVG files in covers/ into uploads."""

import hashlib
from io import BytesIO
from pathlib import Path
from uuid import uuid4

import av
from PIL import Image
from resvg_py import svg_to_bytes
from starlette.datastructures import FormData

from qalada.core.uploads import Upload

COVER_DIRECTORY = Path(__file__).with_name("covers")
CACHE_DIRECTORY = Path(__file__).with_name(".cache")
VIDEO_SIZE = (640, 400)
VIDEO_SECONDS = 4
FRAMES_PER_SECOND = 15
FINAL_VIDEO_ZOOM = 1.2


def list_illustrations() -> list[str]:
    return sorted(path.stem for path in COVER_DIRECTORY.glob("*.svg"))


def render_illustration(name: str) -> Image.Image:
    """Rasterizing dominates the load time, so the result is cached by the hash of the SVG."""
    svg = (COVER_DIRECTORY / f"{name}.svg").read_text(encoding="utf-8")
    cached_path = CACHE_DIRECTORY / f"{hashlib.sha256(svg.encode()).hexdigest()}.png"
    if not cached_path.exists():
        CACHE_DIRECTORY.mkdir(exist_ok=True)
        # The rename is atomic, so a concurrent process never reads a partial file.
        temporary_path = CACHE_DIRECTORY / f"{uuid4()}.tmp"
        temporary_path.write_bytes(svg_to_bytes(svg_string=svg, skip_system_fonts=True))
        temporary_path.replace(cached_path)
    with Image.open(cached_path) as image:
        return image.convert("RGB")


def get_zoom_box(image: Image.Image, zoom: float) -> tuple[float, float, float, float]:
    """Return the central region of `image` that is visible at the magnification `zoom`."""
    margin = (1 - 1 / zoom) / 2
    left, top = image.width * margin, image.height * margin
    return left, top, image.width - left, image.height - top


def encode_photo(name: str, zoom: float = 1) -> bytes:
    image = render_illustration(name)
    output = BytesIO()
    image.crop(get_zoom_box(image, zoom)).save(output, "JPEG", quality=95, subsampling=0)
    return output.getvalue()


def encode_video(name: str) -> bytes:
    """Return an MP4 that zooms into the illustration."""
    image = render_illustration(name).resize(VIDEO_SIZE)
    frame_count = VIDEO_SECONDS * FRAMES_PER_SECOND
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream("h264", FRAMES_PER_SECOND, {"preset": "ultrafast"})
        stream.cctx.width, stream.cctx.height = VIDEO_SIZE
        for index in range(frame_count):
            box = get_zoom_box(image, FINAL_VIDEO_ZOOM ** (index / frame_count))
            frame = image.resize(VIDEO_SIZE, Image.Resampling.BILINEAR, box)
            container.mux(
                stream.encode(
                    av.VideoFrame.from_bytes(frame.convert("RGBA").tobytes(), *VIDEO_SIZE)
                )
            )
        container.mux(stream.encode())
    return output.getvalue()


def create_upload(content: bytes, **fields: str) -> Upload:
    return Upload(BytesIO(content), "sample", len(content), FormData(fields))
