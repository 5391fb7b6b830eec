import json
import re
from uuid import UUID

from dev.export_openapi import OUTPUT_PATH

OPENAPI = json.loads(OUTPUT_PATH.read_text("utf-8"))
OPERATIONS = {
    (method.upper(), path): operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def fill_path(path):
    return re.sub(r"\{\w+\}", str(UUID(int=1)), path)
