import secrets
import uuid
from datetime import date, timedelta

import factory
from django.utils import timezone

from enquadre.account_data.account_models import get_account_models
from enquadre.account_data.models import AccountExport, ExportState
from enquadre.core.encrypted_files import store_encrypted_file
from enquadre.core.models import EncryptedFile
from enquadre.patients.models import Patient

# By internal field type. Any other type is numeric.
VALUE_BUILDERS = {
    "BooleanField": bool,
    "DateField": lambda: date(2027, 1, 4),
    "DateTimeField": timezone.now,
    "JSONField": list,
    "UUIDField": uuid.uuid4,
}


class ReadyExportFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AccountExport

    state = ExportState.READY
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=48))
    file = factory.LazyFunction(lambda: store_encrypted_file([b"archive"]))


def create_row_of_each_model():
    """Fill every tenant table of the active account, and return the rows by model.

    All foreign keys are set, so the rows share one patient. Each text column has its own random value.
    """
    rows = {}

    def get_row(model):
        if model is EncryptedFile:
            rows[model] = store_encrypted_file([b"content"])
        elif model not in rows:
            fields = [field for field in model._meta.fields if not field.has_default()]
            rows[model] = model.objects.create(**{field.name: build_value(field) for field in fields})
        return rows[model]

    def build_value(field):
        if field.is_relation:
            return get_row(field.related_model)
        if field.name == "patient_id":
            return get_row(Patient).id
        if field.choices:
            return field.choices[0][0]
        if field.get_internal_type() in {"CharField", "TextField"}:
            return secrets.token_hex()[: field.max_length]
        return VALUE_BUILDERS.get(field.get_internal_type(), lambda: 1)()

    return {model: get_row(model) for model in get_account_models()}
