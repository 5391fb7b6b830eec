"""Valid and invalid requests generated from the OpenAPI file, sent in every role.

CONTRACT_EXAMPLE_COUNT sets the number of requests per operation and role.
"""

import os
import re

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.openapi import OPENAPI, OPERATIONS

EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", 8))
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# These take no input and would end the sessions.
SIGN_OUT_ROUTES = {("DELETE", "/me"), ("DELETE", "/auth/sessions/current")}
# Deletions come last, so that the other operations find the stored objects.
ROUTES = sorted(
    OPERATIONS.keys() - SIGN_OUT_ROUTES, key=lambda route: (route[0] == "DELETE", route)
)
EDITABLE_PATH = re.compile(r"/editor/(news|events|organizations|categories|tags)(/\{id\})?")


def get_valid_body(path, server, stored_ids):
    office_id = stored_ids["organizations"]
    if match := EDITABLE_PATH.fullmatch(path):
        url = f"{server.url}/editor/{match[1]}/{stored_ids[match[1]]}"
        return requests.get(url, headers=server.headers_by_role["editor"], timeout=30).json()
    return {"organizationId": office_id, "stars": 5} if path == "/reviews" else None


def use_stored_objects(case, server, stored_ids, field_index):
    """Random IDs and bodies rarely pass validation, so keep only one generated body field."""
    for segment, name in re.findall(r"([\w-]+)/\{(id|\w+Id)\}", case.path):
        case.path_parameters[name] = stored_ids[segment]
    if isinstance(case.body, dict) and case.body:
        name = list(case.body)[field_index % len(case.body)]
        if valid_body := get_valid_body(case.path, server, stored_ids):
            case.body = valid_body | {name: case.body[name]}


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_responses_match_the_schema_and_none_is_a_server_error(server, stored_ids, method, path):
    cases = st.one_of(SCHEMA[path][method].as_strategy(mode) for mode in GenerationMode)

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(case=cases, field_index=st.integers(0, 30), is_fully_random=st.booleans())
    def send_case(case, field_index, is_fully_random):
        if not is_fully_random:
            use_stored_objects(case, server, stored_ids, field_index)
        for headers in server.headers_by_role.values():
            response = case.call(base_url=server.url, headers=headers, timeout=30)
            case.validate_response(response, checks=CHECKS)

    send_case()
