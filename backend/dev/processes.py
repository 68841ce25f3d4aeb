import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager

from config.settings.base import BASE_DIRECTORY

STOP_TIMEOUT_SECONDS = 15
WORKER_ARGUMENTS = "-m celery --app config --quiet worker --pool solo --without-mingle"


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` from backend/ until the block ends."""
    process = subprocess.Popen(command, cwd=BASE_DIRECTORY, env=environment)
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def build_python_command(arguments: str) -> list[str]:
    return [sys.executable, *arguments.split()]
