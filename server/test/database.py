from django.db import connection
from django.test.utils import CaptureQueriesContext


def read_raw_row(row):
    """Return the stored columns of `row` as one string, without decryption."""
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT stored::text FROM {row._meta.db_table} stored WHERE id = %s", [row.pk])
        return cursor.fetchone()[0]


def capture_queries():
    """Return a context manager whose length is the number of queries made in its block."""
    return CaptureQueriesContext(connection)
