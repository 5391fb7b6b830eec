from fastapi import APIRouter

from qalada.core.pagination import Page
from qalada.features.quotes import service
from qalada.features.quotes.schemas import HistoryRange, Quote, QuoteHistory
from qalada.models.quote import QuoteSymbol
from qalada.runtime import CurrentRuntime

router = APIRouter(prefix="/quotes", tags=["quotes"])


@router.get("")
async def list_quotes(runtime: CurrentRuntime) -> Page[Quote]:
    async with runtime.database.connect() as connection:
        return await service.list_quotes(connection)


@router.get("/{symbol}/history")
async def get_quote_history(
    symbol: QuoteSymbol, runtime: CurrentRuntime, range: HistoryRange = HistoryRange.WEEK
) -> QuoteHistory:
    async with runtime.database.connect() as connection:
        return await service.get_history(connection, symbol, range)
