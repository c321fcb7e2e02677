from typing import Any

from django.apps import apps
from django.core.management.base import BaseCommand
from django.db import models, transaction

from enquadre.core.encryption import EncryptedField


class Command(BaseCommand):
    help = "Re-encrypt every encrypted column with the first key of ENCRYPTION_KEYS."

    def handle(self, *args: Any, **options: Any) -> None:
        for model in apps.get_models():
            field_names = [field.name for field in model._meta.fields if isinstance(field, EncryptedField)]
            if field_names:
                row_count = reencrypt_rows(model, field_names)
                self.stdout.write(f"{model._meta.label}: {row_count} rows")


def reencrypt_rows(model: type[models.Model], field_names: list[str]) -> int:
    row_count = 0
    for primary_key in model._base_manager.values_list("pk", flat=True).iterator():
        row = model._base_manager.filter(pk=primary_key)
        with transaction.atomic():
            for values in row.select_for_update().values(*field_names):
                row_count += row.update(**values)
    return row_count
