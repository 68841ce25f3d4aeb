from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(function, arguments):
    """Call `function` on each argument at once, one thread and one database connection each."""
    arguments = list(arguments)
    barrier = Barrier(len(arguments))

    def run_in_thread(argument):
        barrier.wait()
        try:
            return function(argument)
        finally:
            connection.close()

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(run_in_thread, arguments))
