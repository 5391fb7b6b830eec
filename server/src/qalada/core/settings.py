"""Configuration, read from environment variables and validated at start."""

import re
from datetime import timedelta, timezone
from email.policy import default as email_policy
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

DEFAULT_POOL_SIZE = 10
EMAIL_PATTERN = r"[\w.+-]+@[\w.-]+"


def normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


def validate_sender(sender: str) -> str:
    # The header parser raises assorted errors on malformed input, so the shape is checked first.
    is_valid = re.fullmatch(rf"{EMAIL_PATTERN}|[^<>@\r\n]*<{EMAIL_PATTERN}>", sender)
    if not is_valid or email_policy.header_factory("From", sender).defects:
        raise ValueError("expected ADDRESS or NAME <ADDRESS>")
    return sender


def validate_networks(networks: str) -> str:
    for network in networks.split(","):
        ip_network(network.strip())
    return networks


BaseUrl = Annotated[str, AfterValidator(normalize_base_url)]


class DatabaseSettings(BaseSettings):
    """The settings that the migration, role and import commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True, frozen=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    # A worker's import and three conversions each hold one connection and briefly need a second.
    database_pool_size: int = Field(default=DEFAULT_POOL_SIZE, ge=5)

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
    contact_email: str = Field(pattern=f"^{EMAIL_PATTERN}$")

    # Comma-separated lists.
    trusted_proxies: Annotated[str, AfterValidator(validate_networks)] | None = None
    cors_origins: str | None = None

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_from: Annotated[str, AfterValidator(validate_sender)]
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"

    quote_feed_url: BaseUrl = "https://api.twelvedata.com"
    quote_feed_api_key: SecretStr | None = None
    quote_poll_seconds: int = Field(default=600, ge=1)
    national_bank_url: BaseUrl = "https://nationalbank.kz"
    expo_push_url: BaseUrl = "https://exp.host"
    expo_access_token: SecretStr | None = None

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self
