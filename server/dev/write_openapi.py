"""Writes openapi.json from the routes. It opens no database connection."""

import json
from pathlib import Path

from apiflask import APIFlask

from dev.config import create_dev_config, get_database_url
from salejot.app import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def serialize_openapi(app: APIFlask) -> str:
    return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(serialize_openapi(create_app(create_dev_config(get_database_url()))))
