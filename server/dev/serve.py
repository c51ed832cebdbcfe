"""Serves the API on API_PORT, with a Celery worker and an SMTP server in the same process."""

import os
import signal
import threading

from celery import Celery
from flask import Flask
from flask_cors import CORS
from gunicorn.app.base import BaseApplication

from dev.config import (
    LOCAL_ORIGIN_PATTERN,
    RAISED_CLIENT_LIMITS,
    create_dev_config,
    get_api_port,
    get_database_url,
)
from dev.mail_output import output_message
from dev.ports import LOOPBACK_HOST, find_free_port
from dev.smtp_server import CallbackHandler, start_smtp_server
from salejot.app import create_app


def start_celery_worker(celery_app: Celery) -> None:
    worker = celery_app.WorkController(pool_cls="solo", concurrency=1, prefetch_multiplier=0)
    threading.Thread(target=worker.start, name="celery-worker", daemon=True).start()


def install_exit_handlers(_worker: object) -> None:
    """Exit at once on a stop signal. A graceful exit would wait for every open WebSocket."""
    for stop_signal in (signal.SIGINT, signal.SIGQUIT, signal.SIGTERM):
        signal.signal(stop_signal, lambda *_: os._exit(0))


class DevServer(BaseApplication):
    """gunicorn, because Werkzeug's server logs an error whenever a WebSocket closes."""

    def load_config(self) -> None:
        settings = {
            "bind": f"{LOOPBACK_HOST}:{get_api_port()}",
            "workers": 1,
            "worker_class": "gthread",
            # Each open WebSocket occupies a thread.
            "threads": 200,
            "post_worker_init": install_exit_handlers,
            # Its default path is shared, and several servers may run at once.
            "control_socket_disable": True,
        }
        for name, value in settings.items():
            self.cfg.set(name, value)

    def load(self) -> Flask:  # type: ignore[override]  # The stubs reject a WSGI application.
        """Create the application. This runs in the worker, since threads do not survive a fork."""
        smtp_server = start_smtp_server(CallbackHandler(output_message), find_free_port())
        config = create_dev_config(get_database_url(), smtp_server.port)
        app = create_app(config | RAISED_CLIENT_LIMITS)
        CORS(app, origins=[LOCAL_ORIGIN_PATTERN], expose_headers=["Retry-After"])
        start_celery_worker(app.extensions["celery"])
        return app


if __name__ == "__main__":
    DevServer().run()
