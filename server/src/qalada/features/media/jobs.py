from qalada.features.covers.service import delete_unreferenced_covers
from qalada.features.media.files import delete_all_surplus_files
from qalada.runtime import Runtime

# A stopping worker waits for the current run, so a run is short.
CONVERSION_BATCH_SIZE = 8


async def convert_pending_videos(runtime: Runtime) -> None:
    # `qalada serve` imports this module too, and must not load FFmpeg.
    from qalada.features.media.conversion_queue import list_unconverted_videos, process_video

    for media_id in await list_unconverted_videos(runtime, CONVERSION_BATCH_SIZE):
        await process_video(runtime, media_id)


async def delete_unreferenced_files(runtime: Runtime) -> None:
    await delete_all_surplus_files(runtime)
    await delete_unreferenced_covers(runtime)
