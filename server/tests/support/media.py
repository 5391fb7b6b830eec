from io import BytesIO

import av
from PIL import Image

from tests.support.responses import get_json


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def draw_image(size=(64, 32)):
    """Return a blue image whose top left quarter is red."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1] // 2))
    return image


def find_red_corner(image):
    right, bottom = image.width - 3, image.height - 3
    corners = {
        "top left": (2, 2),
        "top right": (right, 2),
        "bottom left": (2, bottom),
        "bottom right": (right, bottom),
    }
    return max(corners, key=lambda corner: image.getpixel(corners[corner])[0])


def build_photo(size=(64, 32), image_format="JPEG", **options):
    return encode_image(draw_image(size), image_format, **options)


def build_video(
    seconds=1, size=(64, 32), rotation=0, is_mirrored=False, metadata=(), has_audio=False, **context
):
    """Return an MP4 of `draw_image` at two frames a second. `context` configures its encoder."""
    output = BytesIO()
    with av.open(output, "w", "mp4") as container:
        container.metadata.update(metadata)
        video = container.add_stream("libx264", 2, {"preset": "ultrafast"})
        for name, value in ({"width": size[0], "height": size[1]} | context).items():
            setattr(video.cctx, name, value)
        video.set_display_rotation(rotation, hflip=is_mirrored)
        if has_audio:
            add_silence(container)
        frame = av.VideoFrame.from_image(draw_image(size))
        for index in range(int(seconds * 2)):
            frame.pts = index
            container.mux(video.encode(frame))
        container.mux(video.encode(None))
    return output.getvalue()


def add_silence(container):
    audio = container.add_stream("aac", 44_100)
    frame = av.AudioFrame("fltp", "stereo", 22_050)
    frame.sample_rate, frame.pts = 44_100, 0
    for plane in frame.planes:
        plane.update(bytes(plane.buffer_size))
    container.mux(audio.encode(frame) + audio.encode(None))


async def post_media(client, content=None, key=None, **fields):
    return await client.post(
        "/media",
        files={"file": ("upload", build_photo() if content is None else content)},
        data=fields,
        headers={"Idempotency-Key": key} if key else {},
    )


async def create_media(client, content=None, **fields):
    return get_json(await post_media(client, content, **fields))


async def moderate_media(editor, item, status, **fields):
    body = {"status": status} | fields
    return await editor.put(f"/editor/moderation/media/{item['id']}", json=body)


async def create_approved_media(client, editor, **fields):
    return get_json(await moderate_media(editor, await create_media(client, **fields), "approved"))


async def download_image(client, url):
    response = await client.get(url)
    return Image.open(BytesIO(response.raise_for_status().content))


def list_stored_files(settings):
    return sorted(path for path in settings.media_directory.rglob("*") if path.is_file())
