"""Writes server/openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.fakes import Fakes
from dev.settings import DATABASE_URL, create_dev_settings
from qalada.main import create_app

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    settings = create_dev_settings(DATABASE_URL, "http://localhost", Path())
    schema = create_app(settings, Fakes().create_integrations(settings)).openapi()
    OUTPUT_PATH.write_text(json.dumps(schema, ensure_ascii=False, indent=2) + "\n", "utf-8")
