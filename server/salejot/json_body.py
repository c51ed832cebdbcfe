"""JSON parsing for request bodies."""

from typing import Any

from flask import Request
from flask.json.provider import DefaultJSONProvider


class JsonProvider(DefaultJSONProvider):
    """Reports excessive nesting as a ValueError, which Flask answers with 400."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON is nested too deeply") from error


class JsonRequest(Request):
    """Answers an oversized chunked body with 413. Werkzeug truncates it, so parsing fails."""

    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        self.stream.read(1)  # Raises RequestEntityTooLarge at the size limit.
        return super().on_json_loading_failed(e)
