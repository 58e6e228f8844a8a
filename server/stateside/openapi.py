"""Completes the OpenAPI document that APIFlask generates from the schemas."""

import json
import re
from typing import Any

from apiflask import APIFlask

from stateside.errors import ErrorResponse

SCHEMA_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(_complete_document)


def _complete_document(document: Any) -> Any:
    document = _flatten_schema_names(document)
    error_schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_PREFIX + "{model}")
    document["components"]["schemas"].update(error_schema.pop("$defs"), ErrorResponse=error_schema)
    for operations in document["paths"].values():
        for operation in operations.values():
            _complete_operation(operation)
    return document


def _complete_operation(operation: dict[str, Any]) -> None:
    operation["responses"].update({"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE})
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    # APIFlask describes the `uuid` converter as a plain string.
    for parameter in operation["parameters"]:
        if parameter["in"] == "path" and parameter["name"].endswith("_id"):
            parameter["schema"]["format"] = "uuid"


def _flatten_schema_names(document: Any) -> Any:
    """Rename `Parent.Child` to `Child`: APIFlask repeats a nested model under each parent."""
    document = json.loads(re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, json.dumps(document)))
    schemas: dict[str, Any] = {}
    for qualified_name, schema in document["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different schemas have name={name!r}")
    document["components"]["schemas"] = schemas
    return document
