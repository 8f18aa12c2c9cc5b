"""Private PostgreSQL, Redis and worker processes, which tests may stop and kill."""

import asyncio
import os
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
from contextlib import contextmanager
from pathlib import Path

import asyncpg
from redis.asyncio import Redis
from redis.exceptions import RedisError

from dev.environment import BACKEND_DIRECTORY

WAIT_TIMEOUT_SECONDS = 60
POSTGRES_OS_USER = "nobody" if os.geteuid() == 0 else None
"""PostgreSQL refuses to run as root."""


async def wait_until(get_result):
    """Return the first truthy result of the coroutine function `get_result`."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not (result := await get_result()):  # noqa: ASYNC110
            await asyncio.sleep(0.05)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ManagedProcess:
    """Subclasses provide `is_ready`."""

    stop_signal = signal.SIGKILL

    def __init__(self, arguments, **process_options):
        self._arguments = arguments
        self._process_options = process_options
        self._process = None

    @property
    def is_running(self):
        return self._process is not None and self._process.returncode is None

    async def start(self):
        """Does nothing if the process is running."""
        if self.is_running:
            return
        self._process = await asyncio.create_subprocess_exec(
            *self._arguments, **self._process_options
        )

        async def is_ready_or_exited():
            return not self.is_running or await self.is_ready()

        await wait_until(is_ready_or_exited)
        assert self.is_running, f"{self._arguments[0]} exited during startup"

    async def stop(self, signal_number=None):
        """Return the exit code."""
        if self.is_running:
            self._process.send_signal(signal_number or self.stop_signal)
        return await asyncio.wait_for(self._process.wait(), WAIT_TIMEOUT_SECONDS)

    @contextmanager
    def suspend(self):
        self._process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self._process.send_signal(signal.SIGCONT)


class RedisServer(ManagedProcess):
    """It persists nothing, so each start begins empty."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        options = ["--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(["redis-server", *options], cwd=directory)

    async def is_ready(self):
        try:
            async with Redis.from_url(self.url) as redis:
                return await redis.ping()
        except RedisError:
            return False


class PostgresServer(ManagedProcess):
    stop_signal = signal.SIGQUIT
    """An immediate shutdown: the next start runs crash recovery."""

    def __init__(self):
        # pytest's temporary directories are closed to other users.
        self.directory = Path(tempfile.mkdtemp(prefix="forkful-postgres-"))
        if POSTGRES_OS_USER:
            shutil.chown(self.directory, POSTGRES_OS_USER)
        options = {"user": POSTGRES_OS_USER, "cwd": self.directory}
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        subprocess.run(
            [f"{binary_directory}/initdb", *initdb_options, "--no-sync", "data"],
            check=True,
            **options,
        )
        port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{port}/postgres"
        server_options = ["-D", "data", "-h", "127.0.0.1", "-p", str(port), "-k", "", "-F"]
        super().__init__([f"{binary_directory}/postgres", *server_options], **options)

    async def is_ready(self):
        try:
            await (await asyncpg.connect(self.url)).close()
        except (OSError, asyncpg.PostgresError):
            return False
        return True


class WorkerProcess(ManagedProcess):
    def __init__(self, name_suffix, environment_variables):
        super().__init__(
            [sys.executable, "-m", "dev", "worker", "--suffix", name_suffix],
            cwd=BACKEND_DIRECTORY,
            env=os.environ | environment_variables,
        )
        self._redis_url = environment_variables["REDIS_URL"]

    async def is_ready(self):
        async with Redis.from_url(self._redis_url) as redis:
            return any(client["cmd"] == "zrangebyscore" for client in await redis.client_list())
