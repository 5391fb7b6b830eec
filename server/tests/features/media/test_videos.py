import asyncio
import errno
from io import BytesIO

import av
import pytest
from av.video.reformatter import ColorPrimaries, Colorspace, ColorTrc
from hypothesis import given
from hypothesis import strategies as st

from qalada.core.uploads import StorageFullError
from qalada.features.media import conversion_queue
from qalada.features.media.jobs import clean_up_media_files, convert_next_video
from qalada.features.media.rules import fit_video_size
from tests.support.media import (
    build_video,
    create_media,
    download_image,
    find_red_corner,
    list_stored_files,
    moderate_media,
)
from tests.support.responses import get_item_values, get_json


async def get_only_item(user):
    [item] = get_json(await user.get("/me/media"))["items"]
    return item


@pytest.fixture
def convert(user, runtime):
    async def upload_and_convert(content):
        await create_media(user, content)
        await convert_next_video(runtime)
        return await get_only_item(user)

    return upload_and_convert


async def download_video(user, item):
    return av.open(BytesIO((await user.get(item["fileUrl"])).content), "r")


async def interrupt_conversions(runtime, monkeypatch, count, error, expected_error):
    def write_partial_file(_source_path, video_path, _thumb_path):
        video_path.write_bytes(b"partial")
        raise error

    with monkeypatch.context() as patch:
        patch.setattr(conversion_queue, "convert_video", write_partial_file)
        for _ in range(count):
            with pytest.raises(expected_error):
                await convert_next_video(runtime)


async def test_video_has_no_file_until_it_is_converted(user):
    item = await create_media(user, build_video(seconds=2))

    assert (item["fileUrl"], item["isConverting"], item["durationSec"]) == (None, True, 2)


async def test_unconverted_video_cannot_be_approved(user, editor):
    item = await create_media(user, build_video())

    assert (await moderate_media(editor, item, "approved")).status_code == 409


async def test_video_becomes_h264_and_aac(user, convert):
    with await download_video(user, await convert(build_video(has_audio=True))) as video:
        assert [stream.cctx.name for stream in video.streams] == ["h264", "aac"]


@pytest.mark.parametrize(
    ("rotation", "red_corner"),
    [(0, "top left"), (90, "bottom left"), (180, "bottom right"), (-90, "top right")],
)
async def test_rotation_is_applied_to_the_pixels(user, convert, rotation, red_corner):
    with await download_video(user, await convert(build_video(rotation=rotation))) as video:
        frame = next(video.decode(video=0))

    assert (frame.rotation, find_red_corner(frame.to_image())) == (0, red_corner)


@pytest.mark.parametrize(
    ("rotation", "red_corner"),
    [(0, "top right"), (90, "bottom right"), (180, "bottom left"), (-90, "top left")],
)
async def test_mirroring_is_applied_to_the_pixels(user, convert, rotation, red_corner):
    item = await convert(build_video(rotation=rotation, is_mirrored=True))

    assert find_red_corner(await download_image(user, item["thumbUrl"])) == red_corner


async def test_hdr_video_becomes_8_bit_sdr(user, convert):
    content = build_video(
        pix_fmt="yuv420p10le",
        color_trc=ColorTrc.ARIB_STD_B67,
        color_primaries=ColorPrimaries.BT2020,
        colorspace=Colorspace.BT2020,
    )

    with await download_video(user, await convert(content)) as video:
        frame = next(video.decode(video=0))

    assert (frame.format.name, frame.color_trc) == ("yuv420p", ColorTrc.BT709)


async def test_location_is_removed(user, convert):
    item = await convert(build_video(metadata={"location": "+51.1282+071.4304/"}))

    with await download_video(user, item) as video:
        assert "location" not in video.metadata


async def test_large_video_gets_720p_and_a_thumbnail(user, convert):
    item = await convert(build_video(size=(1920, 1080), rotation=90))

    thumb = await download_image(user, item["thumbUrl"])

    assert (item["width"], item["height"], thumb.size) == (720, 1280, (360, 640))


@given(st.integers(1, 4096), st.integers(1, 4096))
def test_output_size_is_even_and_within_720p(width, height):
    short_side, long_side = sorted(fit_video_size(width, height))

    assert short_side % 2 == long_side % 2 == 0
    assert 0 < short_side <= 720
    assert long_side <= 1280


async def test_original_is_deleted_after_conversion(convert, settings):
    await convert(build_video())

    assert sorted(path.suffix for path in list_stored_files(settings)) == [".jpg", ".mp4"]


async def test_undecodable_video_is_rejected_with_a_reason(convert, settings):
    content = build_video()
    start, end = content.index(b"mdat") + 4, content.index(b"moov") - 4

    item = await convert(content[:start] + b"\xff" * (end - start) + content[end:])

    assert (item["status"], item["isConverting"]) == ("rejected", False)
    assert "Не удалось обработать" in item["rejectReason"]
    assert list_stored_files(settings) == []


@pytest.mark.parametrize(("crash_count", "status"), [(4, "pending"), (5, "rejected")])
async def test_crashed_conversion_is_tried_five_times(
    user, runtime, monkeypatch, crash_count, status
):
    await create_media(user, build_video())
    await interrupt_conversions(runtime, monkeypatch, crash_count, MemoryError(), MemoryError)

    await convert_next_video(runtime)

    item = await get_only_item(user)
    assert (item["status"], item["isConverting"]) == (status, False)


async def test_full_disk_keeps_the_video_queued(user, runtime, monkeypatch):
    await create_media(user, build_video())
    error = OSError(errno.ENOSPC, "No space left on device")
    await interrupt_conversions(runtime, monkeypatch, 6, error, StorageFullError)

    await convert_next_video(runtime)

    assert (await get_only_item(user))["fileUrl"] is not None


async def test_parallel_workers_and_cleanup_leave_one_playable_result(user, runtime):
    await create_media(user, build_video())

    await asyncio.gather(
        convert_next_video(runtime),
        convert_next_video(runtime),
        clean_up_media_files(runtime),
    )

    assert len(list_stored_files(runtime.settings)) == 2
    assert (await user.get((await get_only_item(user))["fileUrl"])).status_code == 200


@pytest.fixture
def run_during_conversion(runtime, monkeypatch):
    """Return a function that converts a video and awaits `operation` before that commits."""
    write_converted_files = conversion_queue.write_converted_files

    async def run_during(operation):
        loop = asyncio.get_running_loop()

        def write_and_wait(*arguments):
            monkeypatch.setattr(conversion_queue, "write_converted_files", write_converted_files)
            values = write_converted_files(*arguments)
            asyncio.run_coroutine_threadsafe(operation, loop).result()
            return values

        monkeypatch.setattr(conversion_queue, "write_converted_files", write_and_wait)
        await convert_next_video(runtime)

    return run_during


async def test_second_video_does_not_wait_for_the_first(user, runtime, run_during_conversion):
    await create_media(user, build_video())
    await create_media(user, build_video())

    await run_during_conversion(convert_next_video(runtime))

    assert get_item_values(await user.get("/me/media"), "isConverting") == [False, False]


async def test_deletion_during_conversion_leaves_no_file(user, settings, run_during_conversion):
    item = await create_media(user, build_video())

    await run_during_conversion(user.delete(f"/media/{item['id']}"))

    assert list_stored_files(settings) == []


async def test_deletion_as_a_conversion_starts_is_not_a_failure(user, runtime, monkeypatch):
    item = await create_media(user, build_video())
    add_attempts = conversion_queue.add_attempts

    async def add_attempts_and_delete(*arguments):
        attempt = await add_attempts(*arguments)
        await user.delete(f"/media/{item['id']}")
        return attempt

    monkeypatch.setattr(conversion_queue, "add_attempts", add_attempts_and_delete)

    await convert_next_video(runtime)

    assert list_stored_files(runtime.settings) == []
