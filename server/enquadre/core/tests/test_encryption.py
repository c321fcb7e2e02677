import pytest
from cryptography.fernet import Fernet, InvalidToken
from django.core.exceptions import FieldError
from django.core.management import call_command

from enquadre.core.encryption import EncryptedJSONField
from enquadre.patients.models import Patient
from test.database import read_raw_row
from test.factories.patients import PatientFactory

pytestmark = pytest.mark.usefixtures("account")


def test_encrypted_text_is_absent_from_stored_row():
    patient = PatientFactory(notes="Prefere sessões de manhã")

    assert "Prefere" not in read_raw_row(patient)


def test_encrypted_json_keeps_value_types():
    field = EncryptedJSONField()
    value = {"score": 3, "answers": [True, None, "não"]}

    assert field.from_db_value(field.get_prep_value(value)) == value


def test_reading_with_wrong_key_raises(settings):
    PatientFactory(notes="text")
    settings.ENCRYPTION_KEYS = [Fernet.generate_key().decode()]

    with pytest.raises(InvalidToken):
        Patient.objects.get()


def test_filtering_on_encrypted_field_raises():
    with pytest.raises(FieldError):
        Patient.objects.filter(cpf="52998224725")


def test_rotation_makes_rows_readable_without_old_key(settings):
    PatientFactory(notes="text")
    new_key = Fernet.generate_key().decode()
    settings.ENCRYPTION_KEYS = [new_key, *settings.ENCRYPTION_KEYS]

    call_command("rotate_encryption_keys")

    settings.ENCRYPTION_KEYS = [new_key]
    assert Patient.objects.get().notes == "text"
