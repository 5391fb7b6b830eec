import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

Result = TypeVar("Result")

# The largest photo decodes to about 400 MB, so further uploads wait for a free thread.
DECODER_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="decoder")


async def run_decoder(decode: Callable[[], Result]) -> Result:
    return await asyncio.get_running_loop().run_in_executor(DECODER_POOL, decode)
