from fastapi import APIRouter
from sqlalchemy import select

from qalada.features.system.schemas import AppConfig, Bounds, City, Health, Position
from qalada.runtime import CurrentRuntime

router = APIRouter(tags=["system"])


@router.get("/health/live")
async def check_liveness() -> Health:
    return Health(status="ok")


@router.get("/health/ready")
async def check_readiness(runtime: CurrentRuntime) -> Health:
    async with runtime.database.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")


@router.get("/config")
async def get_config(runtime: CurrentRuntime) -> AppConfig:
    settings = runtime.settings
    city = City(
        name_ru=settings.city_name_ru,
        name_kk=settings.city_name_kk,
        center=Position(lat=settings.city_center_lat, lng=settings.city_center_lng),
        bounds=Bounds(
            south=settings.city_south,
            north=settings.city_north,
            west=settings.city_west,
            east=settings.city_east,
        ),
        utc_offset_minutes=settings.city_utc_offset_minutes,
    )
    return AppConfig(
        city=city, public_url=settings.public_url, contact_email=settings.contact_email
    )
