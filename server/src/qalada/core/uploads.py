"""Multipart file uploads.

FastAPI reads a declared body before it runs dependencies, so a guest could fill the disk.
An upload route therefore declares no body and calls `receive_upload` once it has its user.
"""

import errno
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from typing import Any, BinaryIO, TypeVar

import structlog
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect, Request

from qalada.core.body_limit import BodyLimit, set_body_limit
from qalada.core.errors import InvalidFieldsError, InvalidInputError, ServiceUnavailableError
from qalada.core.language import Message
from qalada.core.schemas import RequestModel

MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_FIELD_COUNT = 10
FULL_DISK_ERROR_NUMBERS = (errno.ENOSPC, errno.EDQUOT)

FILE_REQUIRED = Message(ru="Выберите файл.", kk="Файлды таңдаңыз.")

Fields = TypeVar("Fields", bound=RequestModel)

logger = structlog.get_logger()


class StorageFullError(ServiceUnavailableError):
    code = "storage_full"
    message = Message(
        ru="На сервере закончилось место. Попробуйте позже.",
        kk="Серверде орын таусылды. Кейінірек қайталаңыз.",
    )


@dataclass(frozen=True)
class Upload:
    """`file` is a seekable temporary file, deleted when `receive_upload` exits."""

    file: BinaryIO
    filename: str
    byte_count: int
    form: FormData

    def parse_fields(self, model: type[Fields]) -> Fields:
        """Validate the text fields that came with the file."""
        try:
            return model.model_validate(dict(self.form))
        except ValidationError as error:
            details = [{**detail, "loc": ("body", *detail["loc"])} for detail in error.errors()]
            raise RequestValidationError(details) from error


@contextmanager
def translate_full_disk_error() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno not in FULL_DISK_ERROR_NUMBERS:
            raise
        logger.error("disk_full", reason=repr(error))
        raise StorageFullError from error


@asynccontextmanager
async def receive_upload(request: Request, megabytes: int) -> AsyncIterator[Upload]:
    """Stream the multipart field `file`, of at most `megabytes`, to a temporary file.

    A full disk, here or inside the `async with` block, becomes `StorageFullError`.
    """
    set_body_limit(request, BodyLimit(megabytes, MULTIPART_OVERHEAD_BYTES))
    try:
        with translate_full_disk_error():
            async with request.form(max_files=1, max_fields=MAX_FIELD_COUNT) as form:
                part = form.get("file")
                if not isinstance(part, UploadFile) or not part.size:
                    raise InvalidFieldsError({"file": FILE_REQUIRED})
                BodyLimit(megabytes).check_size(part.size)
                yield Upload(part.file, part.filename or "", part.size, form)
    except ClientDisconnect as error:
        raise InvalidInputError from error


def describe_upload_body(fields: type[RequestModel] = RequestModel) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that receives `file` and the text `fields`."""
    fields_schema = fields.model_json_schema()
    schema = {
        "type": "object",
        "properties": {"file": {"type": "string", "format": "binary"}}
        | fields_schema["properties"],
        "required": ["file", *fields_schema.get("required", [])],
    }
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}
