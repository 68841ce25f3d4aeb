"""Start the API and a Celery worker for the browser tests, on a fresh `<name>_e2e` database."""

import os
import shutil
import signal
import subprocess
import sys

from config.settings.base import BASE_DIRECTORY, DATABASE_URL, env
from dev.processes import WORKER_ARGUMENTS, ChildProcess, build_api_command, build_python_command


def run_e2e_server() -> int:
    port = env.int("PECULE_E2E_API_PORT", 8001)
    data_directory = BASE_DIRECTORY / "var" / "e2e"
    shutil.rmtree(data_directory, ignore_errors=True)

    location, separator, query = DATABASE_URL.partition("?")
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "dev.e2e_settings",
        "DATABASE_URL": f"{location}_e2e{separator}{query}",
        "DATA_DIRECTORY": str(data_directory),
        # CI containers run as root, which Celery warns about.
        "PYTHONWARNINGS": "ignore:You're running the worker with superuser privileges",
    }
    for arguments in ("manage.py check_redis", "manage.py prepare_database --reset"):
        command = build_python_command(arguments)
        if exit_code := subprocess.call(command, cwd=BASE_DIRECTORY, env=environment):
            return exit_code

    with (
        ChildProcess(build_python_command(WORKER_ARGUMENTS), env=environment),
        ChildProcess(build_api_command(port), env=environment) as api,
    ):
        return api.process.wait()


if __name__ == "__main__":
    # Exiting through an exception stops the child processes.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    sys.exit(run_e2e_server())
