from django.db import models

from enquadre.core.encryption import EncryptedTextField
from enquadre.core.models import AccountOwnedModel


class Patient(AccountOwnedModel):
    name = models.CharField(max_length=120)
    # Null only for a patient imported without one.
    birth_date = models.DateField(null=True)
    phone = models.CharField(max_length=16)
    email = models.EmailField(blank=True)
    cpf = EncryptedTextField(blank=True)
    notes = EncryptedTextField(blank=True, max_length=5000)
    archived = models.BooleanField(default=False)
    default_price = models.DecimalField(max_digits=10, decimal_places=2, null=True, blank=True)
    reminders_enabled = models.BooleanField(default=True)
    recording_consent_date = models.DateField(null=True, blank=True)

    # A guardian receives the messages and signs for the patient.
    guardian_name = models.CharField(max_length=120, blank=True)
    guardian_phone = models.CharField(max_length=16, blank=True)
    guardian_cpf = EncryptedTextField(blank=True)

    # A payer appears on receipts and receives nothing clinical.
    payer_name = models.CharField(max_length=120, blank=True)
    payer_cpf = EncryptedTextField(blank=True)

    @property
    def first_name(self) -> str:
        return self.name.split()[0]

    @property
    def contact_name(self) -> str:
        return self.guardian_name or self.name

    @property
    def contact_phone(self) -> str:
        return self.guardian_phone or self.phone

    @property
    def billing_name(self) -> str:
        """Name on receipts: the payer, else the guardian, else the patient."""
        return self.payer_name or self.guardian_name or self.name

    @property
    def billing_cpf(self) -> str:
        """CPF of the person in `billing_name`; empty when that person has none."""
        if self.payer_name:
            return str(self.payer_cpf)
        return str(self.guardian_cpf if self.guardian_name else self.cpf)
