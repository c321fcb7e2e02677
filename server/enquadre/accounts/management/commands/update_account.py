from typing import Any

from django.core.management import CommandError
from django.core.management.base import BaseCommand, CommandParser

from enquadre.accounts.models import Account
from enquadre.accounts.subscriptions import save_subscription
from enquadre.core.invalidation import wait_for_publications


class Command(BaseCommand):
    help = "Change an account's plan or subscription, and print both."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--plan", choices=Account.Plan.values)
        parser.add_argument("--subscription", choices=["active", "inactive"])

    def handle(self, *args: Any, **options: Any) -> None:
        account = Account.objects.filter(owner_email=options["email"].strip().lower()).first()
        if account is None:
            raise CommandError(f"No account has email={options['email']}")
        if options["plan"]:
            account.plan = options["plan"]
        if options["subscription"]:
            account.subscription_active = options["subscription"] == "active"
        save_subscription(account)
        wait_for_publications()
        self.stdout.write(
            f"{account.owner_email}: plan={account.plan}, subscription_active={account.subscription_active}"
        )
