"""A throwaway PostgreSQL cluster, so that a script can crash a database that nobody shares."""

import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil

from scripts.processes import find_free_port

# PostgreSQL refuses to run as root.
CLUSTER_OWNER = "postgres" if os.geteuid() == 0 else None


def find_program(name: str) -> str:
    """Debian keeps PostgreSQL's server programs out of PATH."""
    debian_directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    search_path = os.pathsep.join([*os.get_exec_path(), *map(str, debian_directories)])
    if program := shutil.which(name, path=search_path):
        return program
    raise SystemExit(f"{name} is not in PATH. Install PostgreSQL's server package.")


@dataclass(frozen=True)
class Cluster:
    directory: Path
    port: int

    @property
    def url(self) -> str:
        return f"postgresql://qalada@127.0.0.1:{self.port}/postgres"

    def run_program(self, name: str, *arguments: str) -> None:
        subprocess.run(
            [find_program(name), f"--pgdata={self.directory / 'data'}", *arguments],
            user=CLUSTER_OWNER,
            cwd=self.directory,
            stdout=subprocess.DEVNULL,
            check=True,
        )

    def start(self) -> None:
        options = f"-h 127.0.0.1 -p {self.port} -k {self.directory}"
        self.run_program("pg_ctl", "start", "--log=postgresql.log", f"--options={options}")

    def stop(self, mode: str) -> None:
        """`mode` is `fast` for a clean shutdown, or `immediate` for a crash."""
        self.run_program("pg_ctl", "stop", f"--mode={mode}")

    @contextmanager
    def suspend_processes(self) -> Iterator[None]:
        """Freeze the server until the block exits. Its sockets stay open."""
        pid_file = self.directory / "data" / "postmaster.pid"
        postmaster = psutil.Process(int(pid_file.read_text().splitlines()[0]))
        postmaster.suspend()
        children = postmaster.children()
        try:
            for child in children:
                with suppress(psutil.NoSuchProcess):
                    child.suspend()
            yield
        finally:
            for process in (*children, postmaster):
                with suppress(psutil.NoSuchProcess):
                    process.resume()


@contextmanager
def run_cluster() -> Iterator[Cluster]:
    with TemporaryDirectory(prefix="qalada-cluster-") as directory:
        if CLUSTER_OWNER:
            shutil.chown(directory, CLUSTER_OWNER)
        cluster = Cluster(Path(directory), find_free_port())
        cluster.run_program(
            "initdb", "--username=qalada", "--auth=trust", "--encoding=UTF8", "--locale=C"
        )
        cluster.start()
        try:
            yield cluster
        finally:
            if (cluster.directory / "data" / "postmaster.pid").exists():
                cluster.stop("immediate")
