from qalada.runtime import Runtime


async def convert_pending_videos(runtime: Runtime) -> None:
    pass


async def delete_unreferenced_files(runtime: Runtime) -> None:
    pass
