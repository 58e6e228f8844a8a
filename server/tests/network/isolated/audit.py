"""Collects everything that the backend and a gateway have stored, and searches it."""

import re
from datetime import UTC, datetime
from pathlib import Path

import redis

from tests.network.support.backend import DATABASE_URL, Backend
from tests.network.support.gateway import Gateway

BACKEND_LOG_NAMES = ("api", "worker", "scheduler", "nginx", "postgresql", "redis")
GATEWAY_LOG_NAMES = ("agent", "resolver", "wireguard")
READ_COMMANDS_BY_REDIS_TYPE = {
    b"string": ("GET",),
    b"hash": ("HGETALL",),
    b"set": ("SMEMBERS",),
    b"list": ("LRANGE", 0, -1),
    b"zset": ("ZRANGE", 0, -1, "WITHSCORES"),
    # The key expired during the scan.
    b"none": ("GET",),
}


class Audit:
    def __init__(self, backend: Backend, gateway: Gateway) -> None:
        self._backend = backend
        self._gateway = gateway
        self.log_paths = [
            *(backend.namespace.directory / f"{name}.log" for name in BACKEND_LOG_NAMES),
            *(gateway.namespace.directory / f"{name}.log" for name in GATEWAY_LOG_NAMES),
        ]

    def find_values(self, *values: str) -> dict[str, list[str]]:
        """Return, by store, each line that contains one of `values` in any letter case."""
        return _search_stores(self._read_stores(), values)

    def find_kernel_values(self, *values: str) -> dict[str, list[str]]:
        """Like `find_values`, in the tables that a gateway needs while a client is connected."""
        run = self._gateway.namespace.run
        tables = {"wg show": run("wg", "show"), "conntrack": run("conntrack", "--dump")}
        return _search_stores(tables, values)

    def read_logs(self) -> dict[str, str]:
        return {path.name: path.read_text() for path in self.log_paths}

    def _read_stores(self) -> dict[str, str]:
        return {
            "database": self._backend.namespace.run("pg_dump", DATABASE_URL),
            "redis": self._dump_redis(),
            "gateway files": _read_files(self._gateway.namespace.directory / "root"),
            **self.read_logs(),
        }

    def _dump_redis(self) -> str:
        lines = []
        with self._backend.namespace.enter(), redis.Redis("127.0.0.1") as connection:
            for key in connection.scan_iter():
                command, *arguments = READ_COMMANDS_BY_REDIS_TYPE[connection.type(key)]
                lines.append(f"{key!r} {connection.execute_command(command, key, *arguments)!r}")
        return "\n".join(lines)


def format_times(start_time: float, end_time: float) -> list[str]:
    """Return each second of the interval, both as Unix time and as a time of day."""
    seconds = range(int(start_time), int(end_time) + 1)
    times_of_day = {
        f"{datetime.fromtimestamp(second, UTC).astimezone(zone):%H:%M:%S}"
        for second in seconds
        for zone in (UTC, None)
    }
    return [*map(str, seconds), *times_of_day]


def _search_stores(stores: dict[str, str], values: tuple[str, ...]) -> dict[str, list[str]]:
    pattern = re.compile("|".join(map(re.escape, values)), re.IGNORECASE)
    return {
        store: lines
        for store, content in stores.items()
        if (lines := [line for line in content.splitlines() if pattern.search(line)])
    }


def _read_files(directory: Path) -> str:
    paths = filter(Path.is_file, directory.rglob("*"))
    return "\n".join(f"{path.name}\n{path.read_text('latin-1')}" for path in paths)
