from django.db import connection

CONTENT_LOCK_KEY = 1


def lock_content() -> None:
    """Serialize changes to items and releases until the current transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [CONTENT_LOCK_KEY])
