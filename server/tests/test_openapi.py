import hypothesis
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.write_openapi import OPENAPI_PATH, serialize_openapi
from salejot.rate_limits import limiter
from tests.api_client import create_auth_headers

RESPONSE_CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))


def test_openapi_file_matches_the_routes(app):
    assert OPENAPI_PATH.read_text() == serialize_openapi(app)


@schema.parametrize()
@hypothesis.settings(
    max_examples=40,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_a_documented_response(app, api, token, case):
    # Fixtures run once for all examples, which would exhaust the limits or end the session.
    limiter.reset()
    headers = create_auth_headers(api.log_in().json["token"])

    case.call_and_validate(app=app, headers=headers, checks=RESPONSE_CHECKS)
