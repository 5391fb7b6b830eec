"""Renders every failure as `{code, message, fields?}` in the request's language."""

from collections.abc import Awaitable, Callable

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from qalada.core.errors import (
    ApiError,
    BodyTooLargeError,
    InvalidFieldsError,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
)
from qalada.core.language import parse_accept_language
from qalada.core.schemas import ResponseModel
from qalada.core.validation_messages import describe_validation_error

# The statuses that the router raises by itself.
FRAMEWORK_ERRORS: dict[int, type[ApiError]] = {
    404: NotFoundError,
    405: MethodNotAllowedError,
}


class ErrorResponse(ResponseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def create_error_response(request: Request, error: ApiError) -> JSONResponse:
    language = parse_accept_language(request.headers.get("accept-language"))
    body = ErrorResponse(code=error.code, message=error.message.translate(language))
    if error.fields:
        body.fields = {path: message.translate(language) for path, message in error.fields.items()}
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def register_error_handlers(
    app: FastAPI, check_access: Callable[[Request], Awaitable[None]]
) -> None:
    """`check_access` raises the error that takes precedence over an unreadable body."""

    async def reject_body(request: Request, error: ApiError) -> JSONResponse:
        try:
            await check_access(request)
        except ApiError as access_error:
            return create_error_response(request, access_error)
        return create_error_response(request, error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error, BodyTooLargeError):
            return await reject_body(request, error)
        if error.status_code == 400:
            return await reject_body(request, InvalidInputError())
        if isinstance(error, ApiError):
            return create_error_response(request, error)
        api_error = FRAMEWORK_ERRORS.get(error.status_code, ApiError)()
        api_error.headers = error.headers
        return create_error_response(request, api_error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = {}
        for detail in error.errors():
            source, *path = detail["loc"]
            if source == "path" and request.method == "GET":
                # A link with a malformed ID refers to nothing.
                return create_error_response(request, NotFoundError())
            fields[".".join(map(str, path)) or source] = describe_validation_error(detail)
        if error.errors()[0]["type"] == "json_invalid":
            return await reject_body(request, InvalidFieldsError(fields))
        return create_error_response(request, InvalidFieldsError(fields))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(request, ApiError())
