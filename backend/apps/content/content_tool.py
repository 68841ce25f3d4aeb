"""Client of the Node script that bundles the app's rules engine and validator."""

import json
import subprocess
from datetime import date

from django.conf import settings

from apps.content.snapshots import JsonObject, encode_json

CONTENT_TOOL_TIMEOUT_SECONDS = 60


class ContentToolError(Exception):
    """The content tool produced no result."""


def run_content_tool(command: str, request: JsonObject) -> JsonObject:
    try:
        process = subprocess.run(
            ["node", settings.CONTENT_TOOL_PATH, command],
            input=encode_json(request),
            capture_output=True,
            timeout=CONTENT_TOOL_TIMEOUT_SECONDS,
            check=False,
        )
    except (OSError, subprocess.TimeoutExpired) as error:
        raise ContentToolError(f"content tool command {command} did not run: {error}") from error
    if process.returncode != 0:
        raise ContentToolError(
            f"content tool command {command} exited with status {process.returncode} "
            f"(`npm run build:content-tool` builds it): {process.stderr.decode()[-1000:]}"
        )
    result: JsonObject = json.loads(process.stdout)
    return result


def validate_release(snapshot: JsonObject, on_date: date) -> list[JsonObject]:
    request = {"release": snapshot, "date": on_date.isoformat()}
    return list(run_content_tool("validate", request)["errors"])


def compare_releases(before: JsonObject, after: JsonObject, on_date: date) -> list[JsonObject]:
    """Return the sample households, each with the results that differ between two releases."""
    request = {"before": before, "after": after, "date": on_date.isoformat()}
    return list(run_content_tool("compare", request)["households"])


def describe_names(snapshot: JsonObject) -> dict[str, str]:
    """Return the French label of every profile field, parameter and rule."""
    return dict(run_content_tool("describe", {"release": snapshot})["labels"])


def render_sheets(snapshot: JsonObject, on_date: date) -> dict[str, str]:
    """Return each sheet's Markdown with its `{name}` placeholders replaced."""
    request = {"release": snapshot, "date": on_date.isoformat()}
    return dict(run_content_tool("render-sheets", request)["bodies"])
