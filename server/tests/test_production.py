"""The production entry point: two gunicorn workers, a Celery worker, Redis and SMTP.

Each gunicorn worker has its own port, so that a test chooses which one serves a request.
"""

import json
import subprocess
import sys
import uuid
from contextlib import closing, contextmanager

import pytest
import requests
import socketio
import websocket
from sqlalchemy import NullPool, create_engine, select
from websocket import ABNF

from dev.local_deployment import PUBLIC_URL, SERVER_DIRECTORY, create_local_deployment
from dev.ports import LOOPBACK_HOST
from dev.prepare_database import TEST_LOGIN_EMAIL, TEST_LOGIN_PASSWORD
from dev.smtp_server import start_smtp_server
from dev.waiting import TIMEOUT_SECONDS, wait_until
from salejot.models import User
from salejot.socket_limits import MAX_BYTES_PER_CONNECTION
from tests.api_client import PASSWORD, PRO_EXPIRES_AT, create_auth_headers
from tests.mailbox import Mailbox

pytestmark = pytest.mark.production

CONNECT_PACKET_PREFIX = "40"


@pytest.fixture(scope="module")
def deployment():
    with create_local_deployment() as deployment:
        deployment.start_celery_worker()
        yield deployment


@pytest.fixture(autouse=True)
def print_process_log(deployment):
    """pytest shows the output only when the test fails."""
    yield
    print(deployment.read_log())


@pytest.fixture(scope="module")
def first_url(deployment):
    return deployment.start_gunicorn(worker_count=1)


@pytest.fixture(scope="module")
def second_url(deployment):
    return deployment.start_gunicorn(worker_count=1)


@pytest.fixture(scope="module")
def url_without_redis():
    with create_local_deployment() as deployment:
        base_url = deployment.start_gunicorn(worker_count=1)
        deployment.stop_redis()
        yield base_url


@pytest.fixture
def credentials():
    return {"email": f"{uuid.uuid4().hex}@example.com", "password": PASSWORD}


@pytest.fixture
def token(first_url, credentials):
    return requests.post(f"{first_url}/auth/signup", json=credentials).json()["token"]


@pytest.fixture
def second_token(first_url, credentials, token):
    return requests.post(f"{first_url}/auth/login", json=credentials).json()["token"]


@contextmanager
def connect_socket(base_url, token):
    """Yield the client and the list that collects its events."""
    events = []
    client = socketio.Client(reconnection=False, websocket_extra_options={"origin": PUBLIC_URL})
    client.on("*", lambda *event: events.append(event))
    client.connect(
        base_url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
    )
    try:
        yield client, events
    finally:
        client.disconnect()


def open_websocket(base_url, origin=PUBLIC_URL):
    url = f"{base_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    # The timeout is shorter than the 45 seconds after which a missed heartbeat closes the socket.
    return closing(websocket.create_connection(url, origin=origin, timeout=20))


def authenticate_websocket(connection, token):
    connection.recv()  # The Engine.IO handshake.
    connection.send(CONNECT_PACKET_PREFIX + json.dumps({"token": token}))
    assert connection.recv().startswith(CONNECT_PACKET_PREFIX)


def assert_closed_by_server(connection):
    with pytest.raises((websocket.WebSocketConnectionClosedException, ConnectionResetError)):
        connection.recv()


def update_plan(base_url, token):
    body = {"plan": "pro", "proExpiresAt": PRO_EXPIRES_AT}
    requests.put(f"{base_url}/account/plan", json=body, headers=create_auth_headers(token))


def request_reset(base_url, credentials):
    return requests.post(f"{base_url}/auth/reset", json={"email": credentials["email"]})


def receive_reset_token(deployment):
    """Run the SMTP server, which is otherwise down, until a message arrives."""
    mailbox = Mailbox()
    smtp_server = start_smtp_server(mailbox, deployment.smtp_port)
    try:
        wait_until(lambda: mailbox.messages, "the reset mail")
    finally:
        smtp_server.stop()
    return mailbox.get_reset_token()


def test_socket_event_crosses_workers(first_url, second_url, token, second_token):
    with connect_socket(first_url, second_token) as (_, events):
        update_plan(second_url, token)
        wait_until(lambda: events, "an event")

    assert events == [("plan_changed",)]


def test_revocation_closes_a_socket_on_another_worker(first_url, second_url, credentials, token):
    with connect_socket(first_url, token) as (client, events):
        headers = create_auth_headers(token)
        requests.delete(f"{second_url}/account", json=credentials, headers=headers)
        wait_until(lambda: events and not client.connected, "an event and the disconnection")

    assert events == [("session_revoked", {"reason": "account_deleted"})]


def test_mail_queued_while_smtp_is_down_arrives_later(deployment, first_url, credentials, token):
    log_offset = len(deployment.read_log())
    request_reset(first_url, credentials)
    wait_until(lambda: "ConnectionRefusedError" in deployment.read_log()[log_offset:], "a retry")

    reset_token = receive_reset_token(deployment)

    assert requests.get(f"{first_url}/auth/reset/confirm?token={reset_token}").status_code == 200


def test_logs_contain_no_credentials(deployment, first_url, credentials, token):
    request_reset(first_url, credentials)
    reset_token = receive_reset_token(deployment)
    log_offset = len(deployment.read_log())

    requests.get(f"{first_url}/account", headers=create_auth_headers(token))
    requests.get(f"{first_url}/auth/reset/confirm?token={reset_token}")
    wait_until(lambda: "GET /auth/reset" in deployment.read_log()[log_offset:], "the log line")

    log = deployment.read_log()
    assert [value for value in (token, reset_token, *credentials.values()) if value in log] == []


def test_workers_share_rate_limits(first_url, second_url, credentials):
    statuses = [request_reset(url, credentials).status_code for url in [first_url, second_url] * 3]

    assert statuses == [202] * 5 + [429]


def test_client_address_comes_from_the_trusted_proxy_only(first_url):
    def submit_form(forwarded_for):
        headers = {"X-Forwarded-For": forwarded_for}
        return requests.post(f"{first_url}/auth/reset/confirm", headers=headers).status_code

    for _ in range(30):
        submit_form("192.0.2.1")

    assert submit_form("192.0.2.2, 192.0.2.1") == 429
    assert submit_form("192.0.2.1, 192.0.2.2") == 410


def test_bcrypt_cost_is_12(deployment, credentials, token):
    query = select(User.password_hash).where(User.email == credentials["email"])

    with create_engine(deployment.database_url, poolclass=NullPool).connect() as connection:
        assert connection.scalar(query).startswith("$2b$12$")


def test_development_login_does_not_exist(first_url):
    body = {"email": TEST_LOGIN_EMAIL, "password": TEST_LOGIN_PASSWORD}

    assert requests.post(f"{first_url}/auth/login", json=body).status_code == 401


def test_cors_is_closed(first_url):
    response = requests.get(f"{first_url}/health", headers={"Origin": "http://localhost:5173"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_websocket_from_another_origin_is_refused(first_url):
    with pytest.raises(websocket.WebSocketBadStatusException, match="400"):
        open_websocket(first_url, origin="http://localhost:5173")


def test_websocket_is_closed_before_an_oversized_message_ends(first_url, token):
    with open_websocket(first_url) as connection:
        authenticate_websocket(connection, token)
        fragment = "a" * MAX_BYTES_PER_CONNECTION
        connection.send_frame(ABNF.create_frame(fragment, ABNF.OPCODE_TEXT, fin=0))

        assert_closed_by_server(connection)


def test_only_an_unauthenticated_websocket_times_out(first_url, token, second_token):
    with open_websocket(first_url) as authenticated, open_websocket(first_url) as unauthenticated:
        authenticate_websocket(authenticated, token)
        unauthenticated.recv()  # The Engine.IO handshake.

        assert_closed_by_server(unauthenticated)

        update_plan(first_url, second_token)
        assert "plan_changed" in authenticated.recv()


def test_websocket_of_a_revoked_session_times_out(first_url, second_url, token):
    with open_websocket(first_url) as connection:
        authenticate_websocket(connection, token)
        requests.post(f"{second_url}/auth/logout", headers=create_auth_headers(token))
        connection.recv()  # The Socket.IO DISCONNECT packet.

        assert_closed_by_server(connection)


def test_oversized_chunked_body_is_refused(first_url):
    chunks = iter([b'{"email": "', b"a" * 16 * 1024, b'"}'])

    assert requests.post(f"{first_url}/auth/login", data=chunks).status_code == 413


def test_login_works_without_redis(url_without_redis, credentials):
    requests.post(f"{url_without_redis}/auth/signup", json=credentials)

    assert requests.post(f"{url_without_redis}/auth/login", json=credentials).status_code == 200


def test_reset_is_unavailable_without_redis(url_without_redis, credentials):
    assert request_reset(url_without_redis, credentials).status_code == 503


def test_gunicorn_exits_and_names_a_missing_setting(deployment):
    result = subprocess.run(
        [sys.executable, "-m", "gunicorn", f"--bind={LOOPBACK_HOST}:0"],
        cwd=SERVER_DIRECTORY,
        env={**deployment.environment, "REDIS_URL": ""},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode != 0
    assert "REDIS_URL: Field required" in result.stderr
