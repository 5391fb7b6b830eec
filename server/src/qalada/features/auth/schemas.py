from typing import Annotated

from pydantic import AfterValidator, Field

from qalada.core.schemas import RequestModel, ResponseModel
from qalada.features.accounts.schemas import Account
from qalada.features.auth.rules import normalize_email

EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]


class CodeRequest(RequestModel):
    email: EmailAddress


class CodeDelivery(ResponseModel):
    resend_after_seconds: int


class SignInRequest(RequestModel):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class Session(ResponseModel):
    token: str
    user: Account
