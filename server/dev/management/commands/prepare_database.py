from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import CommandError, call_command
from django.core.management.base import BaseCommand, CommandParser
from django.db import connection
from psycopg import sql

from dev.seed.accounts import TEST_LOGINS, TEST_PASSWORD
from dev.seed.practice import seed_database
from enquadre.accounts.models import Account


class Command(BaseCommand):
    help = "Create the database if it is missing, migrate it, and seed it if it is empty."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")
        parser.add_argument("--no-seed", action="store_true", help="Leave the database empty.")

    def handle(self, *args: Any, **options: Any) -> None:
        check_redis()
        create_database(drop_existing=options["reset"])
        call_command("migrate", verbosity=0)
        if options["no_seed"]:
            return
        if not Account.objects.exists():
            seed_database()
        self.stdout.write(f"Test logins (password: {TEST_PASSWORD})")
        for email, description in TEST_LOGINS.items():
            self.stdout.write(f"  {email:24}{description}")


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        raise CommandError(f"Cannot reach Redis at REDIS_URL: {error}") from error


def create_database(*, drop_existing: bool) -> None:
    name = connection.settings_dict["NAME"]
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "connect_timeout": 5}
    try:
        server = psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        raise CommandError(
            f"Cannot reach PostgreSQL at DATABASE_URL: {str(error).splitlines()[0]}"
        ) from error
    with server:
        if drop_existing:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
