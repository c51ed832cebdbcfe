"""The application factory."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from apiflask import APIFlask, HTTPError
from flask import Response
from werkzeug.middleware.proxy_fix import ProxyFix

from salejot.celery_app import create_celery_app
from salejot.config import BaseConfig
from salejot.errors import create_error_response
from salejot.extensions import bcrypt, db, login_manager, mail, migrate, socketio
from salejot.json_body import JsonProvider, JsonRequest
from salejot.openapi import init_openapi
from salejot.rate_limits import add_retry_after_header, limiter
from salejot.routes import account, auth, feedback, health, reset_page
from salejot.routes.socket_connection import authenticate_socket, restart_authentication_timer
from salejot.sessions import authenticate_request
from salejot.socket_limits import limit_websockets

MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def create_app(config: Mapping[str, Any]) -> APIFlask:
    """Create the application from `BaseConfig` and the entry point's `config`."""
    app = APIFlask(
        "salejot",
        title="Salejot accounts API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
        json_errors=False,
    )
    app.config.from_object(BaseConfig)
    app.config.update(config)
    app.json = JsonProvider(app)
    app.request_class = JsonRequest

    _init_extensions(app)
    for routes in (auth, reset_page, account, feedback, health):
        app.register_blueprint(routes.blueprint)
    # APIFlask registers its own handler for HTTPError, which would take precedence.
    app.register_error_handler(HTTPError, create_error_response)
    app.register_error_handler(Exception, create_error_response)
    app.after_request(add_retry_after_header)
    app.after_request(_add_security_headers)
    init_openapi(app)

    wsgi_app = ProxyFix(app.wsgi_app, x_for=app.config["TRUSTED_PROXY_COUNT"], x_proto=0)
    app.wsgi_app = limit_websockets(wsgi_app)  # type: ignore[method-assign, assignment]
    return app


def _init_extensions(app: APIFlask) -> None:
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    bcrypt.init_app(app)
    mail.init_app(app)
    limiter.init_app(app)
    app.extensions["celery"] = create_celery_app(app)

    login_manager.init_app(app, add_context_processor=False)
    login_manager.request_loader(authenticate_request)

    # Without HTTP polling, a load balancer needs no sticky sessions.
    socket_options = {"transports": ["websocket"], **app.config["SOCKETIO"]}
    socketio.init_app(app, **socket_options)
    socketio.on_event("connect", authenticate_socket)
    socketio.on_event("disconnect", restart_authentication_timer)


def _add_security_headers(response: Response) -> Response:
    for name, value in SECURITY_HEADERS.items():
        response.headers.setdefault(name, value)
    return response
