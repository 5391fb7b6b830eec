from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field, field_validator

from qalada.core.errors import FieldValueError
from qalada.core.language import Message
from qalada.core.schemas import RequestModel, ResponseModel
from qalada.models.alert import AlertWindow
from qalada.models.quote import QuoteSymbol

TOO_MANY_DECIMALS = Message(
    ru="Не больше двух знаков после запятой.", kk="Үтірден кейін ең көбі екі таңба болуы керек."
)


class AlertInput(RequestModel):
    symbol: QuoteSymbol
    threshold_pct: float = Field(ge=0.5, le=20, strict=True)
    window: AlertWindow
    enabled: bool = True

    @field_validator("threshold_pct")
    @classmethod
    def check_decimal_places(cls, threshold_pct: float) -> float:
        if round(threshold_pct, 2) != threshold_pct:
            raise FieldValueError(TOO_MANY_DECIMALS)
        return threshold_pct

    @property
    def exact_threshold_pct(self) -> Decimal:
        return Decimal(str(self.threshold_pct))


class Alert(ResponseModel):
    id: UUID
    symbol: QuoteSymbol
    threshold_pct: float
    window: AlertWindow
    enabled: bool
    last_fired_at: datetime | None
