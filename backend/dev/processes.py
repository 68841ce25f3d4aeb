import subprocess
import sys
from collections.abc import Sequence
from signal import Signals
from typing import Any, Self

from config.settings.base import BASE_DIRECTORY

STOP_TIMEOUT_SECONDS = 15
WORKER_ARGUMENTS = "-m celery --app config --quiet worker --pool solo --without-mingle"


class ChildProcess:
    """A process that runs for the duration of a `with` block. `options` go to Popen."""

    def __init__(
        self, command: Sequence[str], *, stop_signal: Signals = Signals.SIGTERM, **options: Any
    ) -> None:
        self.command = command
        self.stop_signal = stop_signal
        self.options = {"cwd": BASE_DIRECTORY, **options}

    def start(self) -> None:
        self.process = subprocess.Popen(self.command, **self.options)

    def stop(self) -> None:
        self.process.send_signal(self.stop_signal)
        try:
            self.process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            self.process.kill()
            self.process.wait()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception: object) -> None:
        self.stop()


def build_python_command(arguments: str) -> list[str]:
    return [sys.executable, *arguments.split()]


def build_api_command(port: int) -> list[str]:
    return build_python_command(
        f"-m uvicorn config.asgi:application --port {port} --log-level warning"
    )
