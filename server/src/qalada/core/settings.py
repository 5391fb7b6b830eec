"""Configuration, read from environment variables and validated at start."""

from datetime import timedelta, timezone
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


def normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


BaseUrl = Annotated[str, AfterValidator(normalize_base_url)]


class DatabaseSettings(BaseSettings):
    """The settings that the migration, role and import commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True, frozen=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)

    city_name_ru: str = "Астана"
    city_name_kk: str = "Астана"
    city_center_lat: float = 51.1282
    city_center_lng: float = 71.4304
    city_south: float = Field(default=50.85, ge=-90)
    city_north: float = Field(default=51.40, le=90)
    city_west: float = Field(default=71.10, ge=-180)
    city_east: float = Field(default=71.85, le=180)
    city_utc_offset_minutes: int = Field(default=300, ge=-720, le=840)

    @property
    def city_timezone(self) -> timezone:
        return timezone(timedelta(minutes=self.city_utc_offset_minutes))

    def is_inside_city(self, lat: float, lng: float) -> bool:
        return self.city_south <= lat <= self.city_north and self.city_west <= lng <= self.city_east

    @model_validator(mode="after")
    def check_city_center(self) -> Self:
        if not self.is_inside_city(self.city_center_lat, self.city_center_lng):
            raise ValueError(
                "CITY_CENTER_LAT and CITY_CENTER_LNG must lie within "
                "CITY_SOUTH, CITY_NORTH, CITY_WEST and CITY_EAST"
            )
        return self


class Settings(DatabaseSettings):
    """The settings of the API and the worker."""

    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    media_directory: Path
    contact_email: str

    # Comma-separated lists.
    trusted_proxies: str | None = None
    cors_origins: str | None = None

    smtp_host: str
    smtp_port: int = 587
    smtp_from: str
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"

    quote_feed_url: BaseUrl = "https://api.twelvedata.com"
    quote_feed_api_key: SecretStr | None = None
    quote_poll_seconds: int = Field(default=600, ge=1)
    national_bank_url: BaseUrl = "https://nationalbank.kz"
    expo_push_url: BaseUrl = "https://exp.host"
    expo_access_token: SecretStr | None = None
