from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(function, *, thread_count=2):
    """Call `function` from several threads at once. The test needs `django_db(transaction=True)`."""
    barrier = Barrier(thread_count)

    def run_thread(_):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_thread, range(thread_count)))
