"""Runs the Procfile's processes with production settings, for the fault tests and the load benchmark."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from pathlib import Path
from urllib.parse import urlsplit

import httpx
from celery import Celery
from django.conf import settings
from django.db import connection

from enquadre.accounts.models import Account
from enquadre.accounts.services import issue_device_token
from enquadre.core.jobs import run_scan

HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def wait_until(condition: Callable[[], object], *, timeout_seconds: float = 90) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after timeout_seconds={timeout_seconds}")
        time.sleep(0.05)


def build_production_variables() -> dict[str, str]:
    """Return the required variables for this process's database and keys. No credential is inherited."""
    url = urlsplit(os.environ["DATABASE_URL"])
    return {
        "PATH": os.pathsep.join([str(Path(sys.executable).parent), os.environ["PATH"]]),
        "DATABASE_URL": f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}",
        "ENCRYPTION_KEYS": ",".join(settings.ENCRYPTION_KEYS),
        "MEDIA_ROOT": str(settings.MEDIA_ROOT),
        "PROXY_COUNT": "1",
        "PUBLIC_URL": f"https://{HOST}",
        "REDIS_URL": settings.REDIS_URL,
        "SECRET_KEY": settings.ENCRYPTION_KEYS[0] * 2,
    }


class LocalDeployment:
    """It has its own Redis, as the process `redis`, so that stopping or flushing it affects nothing else."""

    def __init__(self, *, log_path: Path, variables: dict[str, str]) -> None:
        self.log_path = log_path
        self.ports = {name: find_free_port() for name in ("redis", "web", "live")}
        self.redis_url = f"redis://{HOST}:{self.ports['redis']}"
        self.variables = build_production_variables() | {
            "REDIS_URL": self.redis_url,
            "WEB_PORT": str(self.ports["web"]),
            "WEB_CONCURRENCY": "1",
            "LIVE_PORT": str(self.ports["live"]),
            **variables,
        }
        procfile_lines = (settings.BASE_DIR / "Procfile").read_text().splitlines()
        self._commands = dict(line.split(": ", 1) for line in procfile_lines)
        self._commands["redis"] = f"redis-server --bind {HOST} --port {self.ports['redis']} --save ''"
        self._processes: dict[str, list[subprocess.Popen[bytes]]] = {}

    def start_processes(self, *names: str) -> None:
        with self.log_path.open("a") as log_file:
            for name in names:
                process = subprocess.Popen(
                    ["/bin/sh", "-c", f"exec {self._commands[name]}"],
                    cwd=settings.BASE_DIR,
                    env=self.variables,
                    stdout=log_file,
                    stderr=log_file,
                    start_new_session=True,
                )
                self._processes.setdefault(name, []).append(process)
        wait_until(lambda: all(is_port_open(self.ports[name]) for name in names if name in self.ports))

    def kill_processes(self, *names: str) -> None:
        """Send SIGKILL to the named processes and their children, or to all of them."""
        for name in names or list(self._processes):
            for process in self._processes.pop(name):
                os.killpg(process.pid, signal.SIGKILL)
                process.wait()

    def enqueue_scans(self, *scan_names: str) -> None:
        """Enqueue the scans as beat would, without waiting for their interval."""
        options = {"global_keyprefix": f"{connection.settings_dict['NAME']}:"}
        with Celery(set_as_current=False, fixups=[], broker=self.redis_url) as app:
            app.conf.broker_transport_options = options
            for scan_name in scan_names:
                app.send_task(run_scan.name, (scan_name,), queue=settings.CELERY_TASK_DEFAULT_QUEUE)

    def create_client(self, account: Account) -> httpx.Client:
        headers = {"Authorization": f"Token {issue_device_token(account)}", "X-Forwarded-Proto": "https"}
        return httpx.Client(
            base_url=f"http://{HOST}:{self.ports['web']}", headers=headers, timeout=60, trust_env=False
        )
