"""Converts an uploaded image to upright JPEG without metadata."""

import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from qalada.core.body_limit import MEGABYTE
from qalada.core.uploads import Upload
from qalada.features.media.errors import CorruptFileError, PhotoResolutionError, PhotoTooLargeError
from qalada.features.media.rules import MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS

INPUT_FORMATS = ("JPEG", "PNG", "HEIF")
JPEG_QUALITY = 82
# What Pillow and libheif raise for damaged pixel data; the last three are for damaged EXIF.
DECODING_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    IndexError,
    TypeError,
    struct.error,
)

register_heif_opener()
# `check_limits` enforces the pixel limit, with a message that names it.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class Photo:
    image: BytesIO
    thumb: BytesIO
    width: int
    height: int


def convert_photo(
    upload: Upload, bounds: tuple[int, int], thumb_bounds: tuple[int, int]
) -> Photo | None:
    """Return None if the content of `upload` is in none of `INPUT_FORMATS`."""
    try:
        with Image.open(upload.file, formats=INPUT_FORMATS) as source:
            check_limits(source, upload.byte_count)
            if source.format == "HEIF":
                check_heif_length(upload)
            # A colour profile describes the pixels, and no longer fits after CMYK or grey.
            icc_profile = source.info.get("icc_profile") if source.mode.startswith("RGB") else None
            image = decode_upright(source, bounds)
        return Photo(
            image=encode_jpeg(image, bounds, icc_profile),
            thumb=encode_jpeg(image, thumb_bounds, icc_profile),
            width=image.width,
            height=image.height,
        )
    except UnidentifiedImageError:
        return None
    except DECODING_ERRORS as error:
        raise CorruptFileError from error


def check_limits(image: Image.Image, byte_count: int) -> None:
    if byte_count > MAX_PHOTO_MEGABYTES * MEGABYTE:
        raise PhotoTooLargeError(megabytes=MAX_PHOTO_MEGABYTES)
    if image.width * image.height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
        raise PhotoResolutionError(megapixels=MAX_PHOTO_MEGAPIXELS)


def check_heif_length(upload: Upload) -> None:
    """Refuse a file that ends inside its image data: libheif paints the missing tiles green."""
    box_end, box_type = 0, b""
    while box_type != b"mdat" and box_end < upload.byte_count:
        upload.file.seek(box_end)
        box_size, box_type = struct.unpack(">I4s", upload.file.read(8))
        # Size 1 precedes a 64-bit size, and size 0 means the rest of the file.
        if box_size == 1:
            (box_size,) = struct.unpack(">Q", upload.file.read(8))
        box_end = box_end + box_size if box_size else upload.byte_count
    if box_end > upload.byte_count:
        raise CorruptFileError


def decode_upright(image: Image.Image, bounds: tuple[int, int]) -> Image.Image:
    """Return the pixels on a new white RGB canvas, which inherits no metadata."""
    if image.mode == "I;16":
        # `convert` would clip 16-bit grey to white.
        image = image.point(lambda value: value / 257).convert("L")
    elif image.mode in ("1", "P"):
        # These modes resize without interpolation.
        image = image.convert("RGBA")
    image.thumbnail(bounds)
    upright = ImageOps.exif_transpose(image).convert("RGBA")
    canvas = Image.new("RGB", upright.size, "white")
    canvas.paste(upright, mask=upright)
    return canvas


def encode_jpeg(
    image: Image.Image, bounds: tuple[int, int], icc_profile: bytes | None = None
) -> BytesIO:
    resized = image.copy()
    resized.thumbnail(bounds, Image.Resampling.LANCZOS)
    output = BytesIO()
    resized.save(output, "JPEG", quality=JPEG_QUALITY, progressive=True, icc_profile=icc_profile)
    return output
