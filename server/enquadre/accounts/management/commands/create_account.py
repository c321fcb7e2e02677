from typing import Any

from django.core.exceptions import ValidationError
from django.core.management import CommandError
from django.core.management.base import BaseCommand, CommandParser
from django.db import transaction

from enquadre.accounts.models import Account
from enquadre.accounts.passwords.links import build_password_url, send_invitation
from enquadre.core.mail import DeliveryOutcome, is_mail_available


class Command(BaseCommand):
    help = "Create an account with an active subscription, and e-mail its owner a link to set the password."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--name", required=True)
        parser.add_argument("--plan", choices=Account.Plan.values, default=Account.Plan.BASIC)
        parser.add_argument(
            "--language", choices=Account.Language.values, default=Account.Language.PORTUGUESE
        )

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        account = Account(
            owner_email=options["email"].strip().lower(),
            name=options["name"].strip(),
            plan=options["plan"],
            language=options["language"],
        )
        account.set_unusable_password()
        try:
            account.full_clean()
        except ValidationError as error:
            causes = "; ".join(f"{name}: {messages[0]}" for name, messages in error.message_dict.items())
            raise CommandError(f"No account was created for email={account.owner_email}. {causes}") from error
        account.save()

        if not is_mail_available():
            self.stdout.write(
                f"EMAIL_HOST is not set. Give the owner this link: {build_password_url(account)}"
            )
            return
        outcome = send_invitation(account)
        if outcome != DeliveryOutcome.SENT:
            raise CommandError(f"No account was created: EMAIL_HOST answered with outcome={outcome}")
        self.stdout.write(f"Created {account.owner_email} and sent the link to set the password.")
