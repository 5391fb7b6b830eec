"""Runs `qalada` commands as child processes."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import asynccontextmanager, suppress
from pathlib import Path

QALADA = Path(sys.executable).with_name("qalada")
WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


async def wait_until(condition: Callable[[], object]) -> None:
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if condition():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


class ServerProcess:
    """`qalada serve` or `qalada worker`, with its output appended to `log_path`."""

    def __init__(
        self, arguments: list[str], environment: Mapping[str, str], log_path: Path
    ) -> None:
        self.arguments = arguments
        self.environment = environment
        self.log_path = log_path
        self.process = self.spawn_process()
        self.start_count = 1

    def spawn_process(self) -> subprocess.Popen[bytes]:
        with self.log_path.open("ab") as log:
            return subprocess.Popen(
                [QALADA, *self.arguments],
                env=self.environment,
                stdout=log,
                stderr=log,
                process_group=0,
            )

    def read_log(self) -> str:
        return self.log_path.read_text("utf-8")

    async def wait_until_started(self) -> None:
        await wait_until(
            lambda: (
                self.read_log().count('_started"') >= self.start_count
                or self.process.poll() is not None
            )
        )
        if self.process.returncode is not None:
            raise RuntimeError(f"qalada {self.arguments[0]} exited:\n{self.read_log()}")

    async def wait_for_exit(self) -> int:
        return await asyncio.to_thread(self.process.wait, WAIT_TIMEOUT_SECONDS)

    async def kill(self) -> None:
        """Send SIGKILL to the process and to its children."""
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            await self.wait_for_exit()

    async def restart(self) -> None:
        await self.kill()
        self.process = self.spawn_process()
        self.start_count += 1
        await self.wait_until_started()


class ApiProcess(ServerProcess):
    def __init__(self, environment: Mapping[str, str], log_path: Path, workers: int = 1) -> None:
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        arguments = ["serve", f"--port={self.port}", f"--workers={workers}"]
        super().__init__(arguments, environment, log_path)

    def is_listening(self) -> bool:
        with suppress(ConnectionError), socket.create_connection(("127.0.0.1", self.port)):
            return True
        return False

    async def wait_until_started(self) -> None:
        await super().wait_until_started()
        await wait_until(self.is_listening)


@asynccontextmanager
async def supervise_processes(*processes: ServerProcess) -> AsyncIterator[None]:
    """Wait until `processes` have started, and kill them on exit."""
    try:
        for process in processes:
            await process.wait_until_started()
        yield
    finally:
        for process in processes:
            await process.kill()
