import pytest
from PIL import ExifTags, Image

from tests.support.media import (
    build_photo,
    create_media,
    download_image,
    encode_image,
    find_red_corner,
    post_media,
)


async def convert_photo(user, content, field="fileUrl"):
    return await download_image(user, (await create_media(user, content))[field])


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
async def test_photo_becomes_jpeg(user, image_format):
    assert (await convert_photo(user, build_photo(image_format=image_format))).format == "JPEG"


@pytest.mark.parametrize(
    ("orientation", "size", "red_corner"),
    [(3, (64, 32), "bottom right"), (6, (32, 64), "top right"), (8, (32, 64), "bottom left")],
)
async def test_exif_orientation_is_applied(user, orientation, size, red_corner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    image = await convert_photo(user, build_photo(exif=exif))

    assert (image.size, find_red_corner(image)) == (size, red_corner)


@pytest.mark.parametrize("field", ["fileUrl", "thumbUrl"])
async def test_metadata_is_removed(user, field):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"private"}
    item = await create_media(user, build_photo(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in (await user.get(item[field])).raise_for_status().content


@pytest.mark.parametrize(("field", "size"), [("fileUrl", (2560, 1280)), ("thumbUrl", (640, 320))])
async def test_large_photo_is_resized(user, field, size):
    assert (await convert_photo(user, build_photo((4000, 2000)), field)).size == size


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_level"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("LA", (0, 0), "PNG", 255),
        ("I;16", 128 * 257, "PNG", 128),
        ("P", (128, 128, 128), "PNG", 128),
        ("CMYK", (0, 0, 0, 127), "JPEG", 128),
    ],
)
async def test_color_mode_keeps_its_appearance(user, mode, color, image_format, expected_level):
    image = await convert_photo(user, encode_image(Image.new(mode, (8, 8), color), image_format))

    assert image.getpixel((4, 4)) == pytest.approx((expected_level,) * 3, abs=2)


async def test_damaged_exif_is_refused_as_corrupt(user):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "phone"
    # Renames the text tag Make to ImageWidth, which must be an integer.
    damaged_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x00")

    response = await post_media(user, build_photo(exif=damaged_exif))

    assert (response.status_code, response.json()["code"]) == (422, "corrupt_file")


async def test_heic_without_its_last_tile_is_refused_as_corrupt(user):
    content = build_photo((256, 256), "HEIF", tile_size=128)

    response = await post_media(user, content[:-10])

    assert (response.status_code, response.json().get("code")) == (422, "corrupt_file")
