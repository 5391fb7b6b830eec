"""Files under MEDIA_DIRECTORY, in one directory for each cover or media item.

Every method but `get_directory` blocks, so coroutines call them in a thread.
"""

import os
import shutil
from collections.abc import Collection, Mapping
from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

# Valid both as a glob and as a regular expression.
UUID_PATTERN = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))


class FileGroup(StrEnum):
    COVERS = "covers"
    MEDIA = "media"


@dataclass(frozen=True)
class FileStorage:
    directory: Path

    def get_directory(self, group: FileGroup, object_id: UUID) -> Path:
        return self.directory / group / str(object_id)

    def save_files(self, group: FileGroup, object_id: UUID, files: Mapping[str, BinaryIO]) -> None:
        """Write the `files` of a new object durably. On an error, none of them remains."""
        directory = self.get_directory(group, object_id)
        directory.mkdir(parents=True)
        try:
            for name, source in files.items():
                source.seek(0)
                with (directory / name).open("wb") as destination:
                    shutil.copyfileobj(source, destination)
            self.sync_files(group, object_id)
        except OSError:
            self.delete_files(group, object_id)
            raise

    def sync_files(self, group: FileGroup, object_id: UUID) -> None:
        """Flush the files of `object_id` and their directory entries to the disk."""
        directory = self.get_directory(group, object_id)
        for path in (*directory.iterdir(), directory, directory.parent):
            descriptor = os.open(path, os.O_RDONLY)
            try:
                os.fsync(descriptor)
            finally:
                os.close(descriptor)

    def list_file_names(self, group: FileGroup, object_id: UUID) -> set[str]:
        return {path.name for path in self.get_directory(group, object_id).glob("*")}

    def list_files(self, group: FileGroup) -> dict[UUID, set[str]]:
        object_ids = (UUID(path.name) for path in (self.directory / group).glob(UUID_PATTERN))
        return {object_id: self.list_file_names(group, object_id) for object_id in object_ids}

    def delete_files(
        self, group: FileGroup, object_id: UUID, retained_names: Collection[str] = ()
    ) -> None:
        """Delete the files of `object_id` except `retained_names`."""
        directory = self.get_directory(group, object_id)
        for path in directory.glob("*"):
            if path.name not in retained_names:
                path.unlink(missing_ok=True)
        if not retained_names:
            # Another process may have removed the directory or may still be writing to it.
            with suppress(OSError):
                directory.rmdir()
