"""Completes the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.json_schema import models_json_schema

from salejot.errors import ERROR_DEFINITIONS, ErrorCode, ErrorResponse
from salejot.socket_events import SessionRevokedEvent

JsonObject = dict[str, Any]

SESSION_SECURITY = "sessionToken"
SCHEMA_PREFIX = "#/components/schemas/"
BODY_ERROR_CODES = (ErrorCode.BAD_REQUEST, ErrorCode.PAYLOAD_TOO_LARGE, ErrorCode.VALIDATION_FAILED)
RETRY_AFTER_HEADER = {
    "description": "Seconds until the limit admits another request.",
    "required": True,
    "schema": {"type": "integer"},
}


def describe_errors(*codes: ErrorCode) -> dict[Any, Any]:
    """Return the OpenAPI response objects for `codes`, keyed by status code."""
    responses: JsonObject = {}
    for code in codes:
        status_code, message = ERROR_DEFINITIONS[code]
        response: JsonObject = {
            "description": f"`{code}`: {message}",
            "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}}},
        }
        if code is ErrorCode.RATE_LIMITED:
            response["headers"] = {"Retry-After": RETRY_AFTER_HEADER}
        responses[str(status_code)] = response
    return responses


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        SECURITY_SCHEMES={SESSION_SECURITY: {"type": "http", "scheme": "bearer"}},
        # These two would describe APIFlask's error body instead of ErrorResponse.
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(_complete_document)


def _complete_document(document: Any) -> JsonObject:
    _add_standalone_schemas(document)
    for path_item in document["paths"].values():
        for operation in path_item.values():
            _complete_operation(operation)
    return _name_schemas_by_title(document)


def _add_standalone_schemas(document: JsonObject) -> None:
    """Add the models that no `input` or `output` decorator names."""
    _, schema = models_json_schema(
        [(ErrorResponse, "validation"), (SessionRevokedEvent, "validation")],
        ref_template=SCHEMA_PREFIX + "{model}",
    )
    document["components"]["schemas"].update(schema["$defs"])


def _complete_operation(operation: JsonObject) -> None:
    responses = operation["responses"]
    responses.update(describe_errors(ErrorCode.SERVICE_UNAVAILABLE))
    if "security" in operation:
        responses.update(describe_errors(ErrorCode.UNAUTHORIZED))
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
        responses.update(describe_errors(*BODY_ERROR_CODES))
    if "202" in responses:
        # APIFlask documents a JSON body for every status except 204.
        del responses["202"]["content"]


def _name_schemas_by_title(document: JsonObject) -> JsonObject:
    """Merge the `Parent.Child` copies that APIFlask makes of each nested model."""
    schemas = document["components"]["schemas"]
    document["components"]["schemas"] = {schema["title"]: schema for schema in schemas.values()}
    serialized_document = re.sub(
        rf"(?<={SCHEMA_PREFIX})[\w.]+",
        lambda match: schemas[match[0]]["title"],
        json.dumps(document),
    )
    return dict(json.loads(serialized_document))
