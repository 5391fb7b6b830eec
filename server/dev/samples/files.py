"""Reads the files in data/."""

import csv
import tomllib
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).with_name("data")


def read_toml_items(name: str) -> list[dict[str, Any]]:
    with (DATA_DIRECTORY / f"{name}.toml").open("rb") as file:
        return list(tomllib.load(file)["items"])


def read_csv_rows(name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / f"{name}.csv").open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def split_cell(cell: str) -> list[str]:
    return cell.split(";") if cell else []
