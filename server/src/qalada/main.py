"""The HTTP application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import structlog
from fastapi import APIRouter, Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from qalada.core.body_limit import BodyLimitMiddleware
from qalada.core.clock import Clock, get_system_time
from qalada.core.database import Database
from qalada.core.error_handlers import ErrorResponse, register_error_handlers
from qalada.core.logging import RequestLogMiddleware, configure_logging
from qalada.core.settings import Settings
from qalada.features.accounts import router as accounts
from qalada.features.alerts import router as alerts
from qalada.features.auth import router as auth
from qalada.features.auth.access import EDITOR_PREFIX, check_route_access
from qalada.features.auth.dependencies import require_editor
from qalada.features.blocks import router as blocks
from qalada.features.categories import router as categories
from qalada.features.covers import router as covers
from qalada.features.editor_home import router as editor_home
from qalada.features.events import router as events
from qalada.features.favorites import router as favorites
from qalada.features.geocoding import router as geocoding
from qalada.features.imports import router as imports
from qalada.features.live import router as live
from qalada.features.live.service import Broadcaster
from qalada.features.media import router as media
from qalada.features.news import router as news
from qalada.features.office_rates import router as office_rates
from qalada.features.official_rates import router as official_rates
from qalada.features.organizations import router as organizations
from qalada.features.pages import router as pages
from qalada.features.quotes import router as quotes
from qalada.features.reviews import router as reviews
from qalada.features.search import router as search
from qalada.features.suspensions import router as suspensions
from qalada.features.system import router as system
from qalada.features.tags import router as tags
from qalada.runtime import Integrations, Runtime, create_integrations

ROUTERS: list[APIRouter] = [
    system.router,
    # Before organizations, whose `/{id}` would match `/pins`.
    search.router,
    accounts.router,
    alerts.router,
    auth.router,
    blocks.router,
    categories.router,
    covers.router,
    events.router,
    favorites.router,
    live.router,
    media.router,
    news.router,
    office_rates.router,
    official_rates.router,
    organizations.router,
    pages.router,
    quotes.router,
    reviews.router,
    tags.router,
]
# Mounted under /editor, behind the role check.
EDITOR_ROUTERS: list[APIRouter] = [
    categories.editor_router,
    covers.editor_router,
    editor_home.editor_router,
    events.editor_router,
    geocoding.editor_router,
    imports.editor_router,
    media.editor_router,
    news.editor_router,
    office_rates.editor_router,
    organizations.editor_router,
    reviews.editor_router,
    suspensions.editor_router,
    tags.editor_router,
]

logger = structlog.get_logger()


def create_app(
    settings: Settings, integrations: Integrations, clock: Clock = get_system_time
) -> FastAPI:
    database = Database(settings.database_url, settings.database_pool_size)
    runtime = Runtime(settings, integrations, database, clock)
    broadcaster = Broadcaster(runtime.database)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with broadcaster.run_listener():
            logger.info("api_started")
            yield
        await database.aclose()
        logger.info("api_stopped")

    app = FastAPI(
        title="Qalada",
        version=version("qalada"),
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive documentation loads scripts from a CDN.
        docs=None,
    )
    app.state.runtime = runtime
    app.state.broadcaster = broadcaster
    register_error_handlers(app, check_route_access)
    add_middleware(app, settings)
    for router in ROUTERS:
        app.include_router(router)
    for router in EDITOR_ROUTERS:
        app.include_router(router, prefix=EDITOR_PREFIX, dependencies=[Depends(require_editor)])
    return app


def add_middleware(app: FastAPI, settings: Settings) -> None:
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1000, compresslevel=1)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=[origin.strip() for origin in settings.cors_origins.split(",")],
            allow_methods=["*"],
            allow_headers=["*"],
        )
    if settings.trusted_proxies:
        app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    app.add_middleware(RequestLogMiddleware)


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    app = create_app(settings, create_integrations(settings))
    # A response of thousands of rows triggers full collections, which then skip these objects.
    gc.freeze()
    return app
