"""A backend host that runs the shipped configuration files, with this class in systemd's role.

It has its own PostgreSQL and Redis, so a test can stop either. The only differences from
production are the development entry points, which hand in the stand-ins for outside services.
"""

import configparser
import json
import shlex
import signal
import sys
from collections.abc import Callable, Mapping
from functools import partial
from pathlib import Path
from typing import Any, Literal

import requests
import trustme

from dev.environment import create_environment
from tests.network.support.client import REQUEST_TIMEOUT_S
from tests.network.support.gateway import Gateway
from tests.network.support.internet import Internet
from tests.network.support.namespace import SERVER_DIRECTORY, Namespace, Process
from tests.network.support.polling import wait_until

BACKEND_IPV4 = "192.0.2.10"
API_URL = f"https://{BACKEND_IPV4}"
DATABASE_URL = "postgresql://postgres@127.0.0.1/postgres"

DEPLOY_DIRECTORY = SERVER_DIRECTORY / "deploy" / "backend"
POSTGRESQL_DIRECTORY = "/var/lib/stateside-postgresql"
SCHEDULER_DIRECTORY = "/var/lib/stateside-scheduler"
AS_POSTGRES = (
    "setpriv",
    "--reuid=postgres",
    "--regid=postgres",
    "--init-groups",
    "--pdeathsig=INT",
)

Service = Literal["postgresql", "redis", "worker", "scheduler", "api"]


class Backend:
    """Starts with every service running. `settings` override the environment variables."""

    def __init__(self, internet: Internet, settings: Mapping[str, str] | None = None) -> None:
        self.namespace = internet.create_server("backend", BACKEND_IPV4, None)
        self.ca_path = internet.directory / "ca.pem"
        self.services: dict[Service, Process] = {}
        settings_path = self.namespace.directory / "settings.json"
        self.stand_ins = self.namespace.start(
            "stand-ins", sys.executable, "-m", "tests.network.support.stand_ins", settings_path
        )
        self._start_proxy()
        self._create_postgresql_cluster()
        self._start_postgresql()
        self._start_redis()
        self.environment = {**_read_environment(settings_path), **(settings or {})}
        self.run_flask("db", "upgrade")
        self.namespace.run("mkdir", SCHEDULER_DIRECTORY)
        self.start_stopped_services()

    def start_stopped_services(self) -> None:
        starters: dict[Service, Callable[[], None]] = {
            "postgresql": self._start_postgresql,
            "redis": self._start_redis,
            "worker": partial(self._start_unit, "worker"),
            "scheduler": partial(self._start_unit, "scheduler"),
            "api": partial(self._start_unit, "api", "dev.wsgi:app"),
        }
        for service, start_service in starters.items():
            if service not in self.services:
                start_service()
        self.namespace.wait_for_port(self.services["api"], 8000)
        wait_until(self.is_healthy, "the API is healthy")

    def stop_service(self, service: Service) -> None:
        """Kill the API, the worker or the scheduler, or shut PostgreSQL or Redis down."""
        self.services.pop(service).stop()

    def is_healthy(self) -> bool:
        try:
            return self.send_request(self.namespace, "GET", "/health").ok
        except requests.Timeout:
            return False

    def wait_for_scheduler(self) -> None:
        directory = self.namespace.get_path(SCHEDULER_DIRECTORY)
        wait_until(lambda: any(directory.iterdir()), "the scheduler has started")

    def wait_for_mail(self, recipient: str) -> bool:
        return wait_until(
            lambda: f"Mail to {recipient}" in self.stand_ins.log_path.read_text(),
            f"the SMTP server has a message for {recipient}",
        )

    def run_flask(self, *arguments: str) -> str:
        command = (sys.executable, "-m", "flask", "--app", "dev.wsgi", *arguments)
        return self.namespace.run(*command, environment=self.environment)

    def run_sql(self, statement: str) -> str:
        return self.namespace.run("psql", "-XAt", DATABASE_URL, "-c", statement).strip()

    def send_request(
        self, sender: Namespace, method: str, path: str, **options: Any
    ) -> requests.Response:
        """Call the API over HTTPS from the host `sender`."""
        with sender.enter(), requests.Session() as session:
            session.trust_env = False
            session.verify = str(self.ca_path)
            return session.request(method, API_URL + path, timeout=REQUEST_TIMEOUT_S, **options)

    def register_gateway(self, gateway: Gateway, city: str) -> None:
        """Add the server as an operator does, and start its agent with the printed token."""
        output = self.run_flask(
            *("servers", "add", "--city", city, "--host", gateway.ipv4),
            *("--public-key", gateway.public_key),
        )
        gateway.configure_agent(API_URL, output.splitlines()[-1], self.ca_path)
        gateway.start_agent()

    def read_heartbeat_time(self, gateway: Gateway) -> str:
        """Return the time of the gateway's latest heartbeat, or "" if it has sent none."""
        return self.run_sql(
            f"SELECT last_heartbeat_at FROM servers WHERE public_key = '{gateway.public_key}'"
        )

    def wait_until_online(self, gateway: Gateway) -> None:
        wait_until(lambda: self.read_heartbeat_time(gateway), f"{gateway.ipv4} is online")

    def _create_postgresql_cluster(self) -> None:
        self.namespace.run("install", "--directory", "--owner=postgres", POSTGRESQL_DIRECTORY)
        self.namespace.run(
            *(*AS_POSTGRES, _find_postgresql_tool("initdb"), "--no-sync", "--auth=trust"),
            POSTGRESQL_DIRECTORY,
        )
        with self.namespace.get_path(f"{POSTGRESQL_DIRECTORY}/postgresql.conf").open("a") as file:
            file.write((DEPLOY_DIRECTORY / "postgresql.conf").read_text())

    def _start_postgresql(self) -> None:
        self.services["postgresql"] = self.namespace.start(
            "postgresql",
            *(*AS_POSTGRES, _find_postgresql_tool("postgres"), "-D", POSTGRESQL_DIRECTORY),
            # Durability is not under test, and fsync would wait for the whole machine's disk.
            *("-c", "unix_socket_directories=", "-c", "fsync=off"),
            stop_signal=signal.SIGINT,
        )
        wait_until(self._is_postgresql_ready, "PostgreSQL accepts connections")

    def _is_postgresql_ready(self) -> bool:
        pid_path = self.namespace.get_path(f"{POSTGRESQL_DIRECTORY}/postmaster.pid")
        return pid_path.exists() and "ready" in pid_path.read_text()

    def _start_redis(self) -> None:
        self.services["redis"] = self.namespace.start(
            "redis", "redis-server", DEPLOY_DIRECTORY / "redis.conf", "--dir", "/run"
        )
        self.namespace.wait_for_port(self.services["redis"], 6379)

    def _start_proxy(self) -> None:
        authority = trustme.CA()
        authority.cert_pem.write_to_path(self.ca_path)
        certificate = authority.issue_cert(BACKEND_IPV4)
        tls_directory = self.namespace.get_path("/etc/stateside/tls")
        tls_directory.mkdir(parents=True, exist_ok=True)
        certificate.cert_chain_pems[0].write_to_path(tls_directory / "fullchain.pem")
        certificate.private_key_pem.write_to_path(tls_directory / "privkey.pem")
        proxy = self.namespace.start(
            "nginx", "nginx", "-c", DEPLOY_DIRECTORY / "nginx.conf", "-g", "daemon off;"
        )
        self.namespace.wait_for_port(proxy, 443)

    def _start_unit(self, service: Service, *extra_arguments: str) -> None:
        unit = configparser.ConfigParser(interpolation=None, strict=False)
        unit.read(DEPLOY_DIRECTORY / f"stateside-{service}.service")
        command = [
            argument.replace("/opt/stateside/server/.venv", sys.prefix)
            .replace("stateside.worker:", "dev.worker:")
            .replace("${STATE_DIRECTORY}", SCHEDULER_DIRECTORY)
            for argument in shlex.split(unit["Service"]["ExecStart"])
        ]
        self.services[service] = self.namespace.start(
            service,
            *command,
            *extra_arguments,
            environment=self.environment,
            stop_signal=signal.SIGKILL,
        )


def _read_environment(stand_in_settings_path: Path) -> dict[str, str]:
    stand_in_settings = wait_until(
        lambda: stand_in_settings_path.exists() and stand_in_settings_path.read_text(),
        "the stand-ins listen",
    )
    environment = create_environment(
        database_url=DATABASE_URL,
        redis_url="redis://127.0.0.1:6379/0",
        redis_key_prefix="stateside",
        public_url=API_URL,
    )
    return {**environment, **json.loads(stand_in_settings)}


def _find_postgresql_tool(name: str) -> Path:
    """Debian keeps PostgreSQL's server programs off the PATH."""
    return max(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))
