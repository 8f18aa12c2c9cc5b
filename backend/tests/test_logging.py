"""Logging is configured once per process, so each test runs its statements in a subprocess."""

import json
import subprocess
import sys

import pytest

from dev.environment import BACKEND_DIRECTORY

SCRIPT_TEMPLATE = """
import logging, sys, structlog, uvicorn
from app.core.logging import configure_logging

uvicorn.Config("app")
configure_logging()
try:
    raise ValueError(sys.argv[1])
except ValueError as error:
    {statement}
"""
MEAL_TEXT = "soup at Zyxcorp"


def capture_log(statement):
    result = subprocess.run(
        [sys.executable, "-c", SCRIPT_TEMPLATE.format(statement=statement), MEAL_TEXT],
        cwd=BACKEND_DIRECTORY,
        capture_output=True,
        text=True,
        check=True,
    )
    return result.stdout + result.stderr


@pytest.mark.parametrize(
    "statement",
    [
        "structlog.get_logger().exception('estimator_failed')",
        "logging.getLogger('arq.worker').exception('%s failed: %s', 'job', error)",
        "logging.getLogger('uvicorn.error').exception('Exception in ASGI application')",
    ],
    ids=["application", "arq", "uvicorn"],
)
def test_exception_is_logged_as_json_without_its_message(statement):
    output = capture_log(statement)

    assert MEAL_TEXT not in output
    assert "ValueError" in json.loads(output)["exception"]


def test_address_of_a_websocket_client_is_not_logged():
    statement = "logging.getLogger('uvicorn.error').info('%s - WebSocket [accepted]', '192.0.2.1')"

    assert capture_log(statement) == ""
