import os
from pathlib import Path

from pydantic import SecretStr

from qalada.core.settings import Settings

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/qalada_dev")
EDITOR_EMAIL = "editor@example.com"
USER_EMAIL = "user@example.com"


def create_dev_settings(database_url: str, public_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        public_url=public_url,
        media_directory=media_directory,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        contact_email="support@example.com",
        smtp_host="localhost",
        smtp_from="Qalada <no-reply@example.com>",
    )
