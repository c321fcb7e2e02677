from django.db import connection


def read_raw_row(row):
    """Return the stored columns of `row` as one string, without decryption."""
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT stored::text FROM {row._meta.db_table} stored WHERE id = %s", [row.pk])
        return cursor.fetchone()[0]
