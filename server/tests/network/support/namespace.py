"""One test host: a network namespace and a mount namespace with private system directories.

The namespaces are anonymous and have no link to the machine's own network. Since /etc, /var and
/run are private, the shipped configuration files run unchanged at their production paths.
"""

import ctypes
import os
import signal
import subprocess
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from tests.network.support.polling import wait_until

SERVER_DIRECTORY = Path(__file__).resolve().parents[3]
OVERLAY_DIRECTORIES = ("etc", "var", "usr/share/dns")
CLONE_NEWNET = 0x40000000

# At expiry the command and its children are killed, and `run` raises with their output.
COMMAND_TIMEOUT_S = 120.0
# At expiry a process that ignored its stop signal gets SIGKILL.
STOP_TIMEOUT_S = 15.0

Argument = str | Path


@dataclass
class Process:
    """A background process whose standard output and error are appended to `log_path`."""

    popen: subprocess.Popen[bytes]
    log_path: Path
    stop_signal: signal.Signals

    @property
    def pid(self) -> int:
        return self.popen.pid

    @property
    def is_running(self) -> bool:
        return self.popen.poll() is None

    def stop(self) -> None:
        self._signal_group(self.stop_signal)
        try:
            self.popen.wait(STOP_TIMEOUT_S)
        except subprocess.TimeoutExpired:
            self.kill()

    def kill(self) -> None:
        self._signal_group(signal.SIGKILL)
        self.popen.wait()

    @contextmanager
    def suspend(self) -> Iterator[None]:
        self._signal_group(signal.SIGSTOP)
        try:
            yield
        finally:
            self._signal_group(signal.SIGCONT)

    def _signal_group(self, signal_number: signal.Signals) -> None:
        """Signal the process and its children, which form a process group of their own."""
        if self.is_running:
            os.killpg(self.pid, signal_number)


class Namespace:
    """A host. Its logs and every file that it writes are under `directory`."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self._processes: list[Process] = []
        # `cat` holds the namespaces open, and exits when this process closes the pipe or dies.
        self._holder = subprocess.Popen(
            ["unshare", "--net", "--mount", "sh", "-c", "echo ready && exec cat"],
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
        )
        if self._holder.stdout is None or self._holder.stdout.readline() != b"ready\n":
            raise RuntimeError("cannot create a network namespace: run as root on Linux")
        self._mount_private_directories()
        self.write_file("/etc/resolv.conf", "nameserver 127.0.0.1\n")
        self.run("ip", "link", "set", "lo", "up")
        self.run("sysctl", "net.ipv6.conf.default.accept_dad=0")

    @property
    def pid(self) -> int:
        """A process that is a member of the namespaces, by which tools can name them."""
        return self._holder.pid

    def _mount_private_directories(self) -> None:
        for name in OVERLAY_DIRECTORIES:
            upper_directory = self.directory / "root" / name
            work_directory = self.directory / "overlay" / name
            upper_directory.mkdir(parents=True)
            work_directory.mkdir(parents=True)
            options = f"lowerdir=/{name},upperdir={upper_directory},workdir={work_directory}"
            self.run("mount", "-n", "-t", "overlay", "-o", options, "overlay", f"/{name}")
        run_directory = self.directory / "root" / "run"
        run_directory.mkdir()
        self.run("mount", "-n", "--bind", run_directory, "/run")

    def wrap_command(self, *command: Argument) -> list[str]:
        """Return an argv that runs `command` on this host, without forking.

        The command gets SIGTERM when the thread that started it exits.
        """
        return [
            *("setpriv", "--pdeathsig", "TERM"),
            *("nsenter", f"--target={self.pid}", "--net", "--mount"),
            *("env", f"--chdir={SERVER_DIRECTORY}"),
            *map(str, command),
        ]

    def run(
        self,
        *command: Argument,
        input_text: str = "",
        environment: Mapping[str, str] | None = None,
        timeout_s: float = COMMAND_TIMEOUT_S,
    ) -> str:
        """Run `command` to its end and return its standard output."""
        result = subprocess.run(
            self.wrap_command("timeout", "--verbose", "--signal=KILL", str(timeout_s), *command),
            input=input_text,
            env=_build_environment(environment),
            capture_output=True,
            text=True,
            check=False,
        )
        if result.returncode != 0:
            raise RuntimeError(
                f"{command} exited with status {result.returncode}:\n{result.stdout}{result.stderr}"
            )
        return result.stdout

    def start(
        self,
        name: str,
        *command: Argument,
        environment: Mapping[str, str] | None = None,
        stop_signal: signal.Signals = signal.SIGTERM,
    ) -> Process:
        """Start `command` in the background, logging to `<directory>/<name>.log`."""
        log_path = self.directory / f"{name}.log"
        with log_path.open("ab") as log_file:
            popen = subprocess.Popen(
                self.wrap_command(*command),
                env=_build_environment(environment),
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        process = Process(popen, log_path, stop_signal)
        self._processes.append(process)
        return process

    def wait_for_port(self, process: Process, port: int) -> None:
        """Wait until this host listens on TCP or UDP `port`; fail early if `process` exits."""

        def is_listening() -> bool:
            if not process.is_running:
                raise RuntimeError(
                    f"{process.popen.args!r} exited:\n{process.log_path.read_text()}"
                )
            return bool(self.run("ss", "-Hlntu", f"sport = {port}"))

        wait_until(is_listening, f"{process.log_path.stem} listens on port {port}")

    def get_path(self, path: str) -> Path:
        """Return the path through which the calling process sees this host's absolute `path`."""
        return Path(f"/proc/{self.pid}/root{path}")

    def write_file(self, path: str, content: str) -> None:
        target = self.get_path(path)
        target.parent.mkdir(parents=True, exist_ok=True)
        # Writing through a symbolic link could reach a file of the real machine.
        target.unlink(missing_ok=True)
        target.write_text(content)

    @contextmanager
    def enter(self) -> Iterator[None]:
        """Move the calling thread to this host's network. Sockets created there stay there."""
        with (
            Path("/proc/thread-self/ns/net").open() as previous,
            Path(f"/proc/{self.pid}/ns/net").open() as target,
        ):
            _set_network_namespace(target.fileno())
            try:
                yield
            finally:
                _set_network_namespace(previous.fileno())

    def close(self) -> None:
        for process in reversed(self._processes):
            process.stop()
        if self._holder.poll() is None:
            self._holder.communicate()


def _build_environment(variables: Mapping[str, str] | None) -> dict[str, str]:
    """Inherit no proxy or service address from the caller's environment."""
    return {
        "PATH": os.environ["PATH"],
        "HOME": str(Path.home()),
        "LANG": "C.UTF-8",
        "PYTHONUNBUFFERED": "1",
        **(variables or {}),
    }


def _set_network_namespace(descriptor: int) -> None:
    # os.setns needs Python 3.12.
    if ctypes.CDLL(None, use_errno=True).setns(descriptor, CLONE_NEWNET) != 0:
        raise OSError(ctypes.get_errno(), "setns failed")
