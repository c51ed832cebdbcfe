"""Runs the production entry point's processes on loopback, for tests and the benchmark."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import requests

from dev.databases import create_temporary_database
from dev.ports import LOOPBACK_HOST, find_free_port, is_port_open
from dev.waiting import TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).parents[1]
# Appears only in links and the Origin header, as if a reverse proxy served it.
PUBLIC_URL = "https://accounts.example.com"
STOP_TIMEOUT_SECONDS = 10


class LocalDeployment:
    """Every process that it starts writes to one log, and stops when `exit_stack` closes."""

    def __init__(self, exit_stack: ExitStack) -> None:
        self._exit_stack = exit_stack
        self._directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        self._log_path = self._directory / "processes.log"
        self._redis_port = find_free_port()
        self.smtp_port = find_free_port()
        self.database_url = exit_stack.enter_context(create_temporary_database())
        self.environment = {
            **os.environ,
            "DATABASE_URL": self.database_url.render_as_string(hide_password=False),
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{self._redis_port}/0",
            "PUBLIC_URL": PUBLIC_URL,
            "TRUSTED_PROXY_COUNT": "1",
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(self.smtp_port),
            "SMTP_SECURITY": "none",
            "SENDER_EMAIL": "no-reply@example.com",
            "SUPPORT_EMAIL": "support@example.com",
        }

    def migrate_database(self) -> None:
        process = self._start_module("flask", "--app=salejot.production", "db", "upgrade")
        if process.wait(TIMEOUT_SECONDS) != 0:
            raise RuntimeError(f"flask db upgrade failed:\n{self.read_log()}")

    def start_redis(self) -> None:
        self._redis_process = self._start_process(
            "redis-server",
            *("--bind", LOOPBACK_HOST),
            *("--port", str(self._redis_port)),
            *("--dir", str(self._directory)),
        )
        wait_until(lambda: is_port_open(self._redis_port), "Redis to listen")

    def stop_redis(self) -> None:
        _stop_process(self._redis_process)

    def start_gunicorn(self, worker_count: int) -> str:
        """Return the base URL once a worker answers."""
        port = find_free_port()
        self._start_module(
            "gunicorn",
            f"--bind={LOOPBACK_HOST}:{port}",
            f"--workers={worker_count}",
            "--graceful-timeout=1",
        )
        wait_until(lambda: is_port_open(port), "gunicorn to listen")
        base_url = f"http://{LOOPBACK_HOST}:{port}"
        requests.get(f"{base_url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        return base_url

    def start_celery_worker(self) -> None:
        self._start_module(
            "celery",
            "--app=salejot.production:celery_app",
            "worker",
            "--concurrency=1",
            "--loglevel=INFO",
        )

    def read_log(self) -> str:
        return self._log_path.read_text()

    def _start_module(self, *arguments: str) -> subprocess.Popen[bytes]:
        return self._start_process(sys.executable, "-m", *arguments)

    def _start_process(self, *command: str) -> subprocess.Popen[bytes]:
        with self._log_path.open("a") as log_file:
            process = subprocess.Popen(
                command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        self._exit_stack.callback(_stop_process, process)
        return process


@contextmanager
def create_local_deployment() -> Iterator[LocalDeployment]:
    """Yield a deployment with its own migrated database and its own running Redis."""
    with ExitStack() as exit_stack:
        deployment = LocalDeployment(exit_stack)
        deployment.start_redis()
        deployment.migrate_database()
        yield deployment


def _stop_process(process: subprocess.Popen[bytes]) -> None:
    process.terminate()
    try:
        process.wait(STOP_TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired:
        process.kill()
        process.wait()
