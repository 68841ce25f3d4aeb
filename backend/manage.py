#!/usr/bin/env python
import os
import sys
from pathlib import Path

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    # A deployment does not contain dev/.
    is_development = (Path(__file__).parent / "dev").is_dir()
    default_settings = "dev.settings" if is_development else "config.settings.production"
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", default_settings)
    execute_from_command_line(sys.argv)
