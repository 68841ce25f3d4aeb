from typing import Any

import psycopg
from django.contrib.auth.hashers import make_password
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg.sql import SQL, Identifier

from apps.accounts.models import User
from config.settings.base import env

TEST_PASSWORD = "pecule-dev"
# A second editor is needed because nobody reviews their own change.
TEST_LOGINS = {
    "redaction@pecule.test": {"is_staff": True},
    "relecture@pecule.test": {"is_staff": True},
    "admin@pecule.test": {"is_staff": True, "is_superuser": True},
}


class Command(BaseCommand):
    help = "Create and migrate the database, import the content once and add the test logins."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        try:
            create_database(reset=reset)
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise CommandError(f"PostgreSQL is unavailable (DATABASE_URL): {cause}") from error

        call_command("migrate", verbosity=0)
        password = make_password(TEST_PASSWORD)
        for email, roles in TEST_LOGINS.items():
            User.objects.get_or_create(email=email, defaults={**roles, "password": password})
        call_command("import_content", if_empty=True)
        if form_template_directory := env.str("FORM_TEMPLATE_DIRECTORY", ""):
            try:
                call_command("import_form_templates", f"--directory={form_template_directory}")
            except CommandError as error:
                # The server is usable without every form.
                self.stderr.write(str(error))


def create_database(*, reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    with psycopg.connect(**parameters, autocommit=True) as server:
        if reset:
            server.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(name)))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
