from typing import Any

from django.db import models

from enquadre.core.encryption import EncryptedTextField
from enquadre.core.mail import DeliveryOutcome
from enquadre.core.models import AccountOwnedModel
from enquadre.finances.choices import (
    SETTLED_STATUSES,
    Category,
    EntryStatus,
    EntryType,
    PaymentMethod,
    PixKeyType,
)
from enquadre.patients.models import Patient
from enquadre.scheduling.models import Session

OPEN_PACKAGE_CONDITION = models.Q(closed_date__isnull=True, used_session_count__lt=models.F("session_count"))
MISSING_NFSE_CONDITION = models.Q(has_nfse=False, type=EntryType.INCOME)
# A receipt names a patient, and only income has one.
MISSING_RECEIPT_CONDITION = models.Q(has_health_receipt=False, patient__isnull=False)


class FinanceSettings(AccountOwnedModel):
    pix_key_type = models.CharField(max_length=10, choices=PixKeyType, default=PixKeyType.CPF)
    pix_key = EncryptedTextField(blank=True, max_length=77)
    pix_city = models.CharField(max_length=60, blank=True)
    accountant_email = models.EmailField(blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account"], name="one_finance_settings_per_account")]


class Package(AccountOwnedModel):
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE)
    session_count = models.PositiveSmallIntegerField()
    # Includes the sessions used before the package was entered, which have no PackageUse.
    used_session_count = models.PositiveSmallIntegerField(default=0)
    total_amount = models.DecimalField(max_digits=10, decimal_places=2)
    installment_count = models.PositiveSmallIntegerField()
    first_due_date = models.DateField()
    method = models.CharField(max_length=10, choices=PaymentMethod, default=PaymentMethod.PIX)
    # Set only when the package is closed early.
    closed_date = models.DateField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(used_session_count__lte=models.F("session_count")),
                name="package_use_within_session_count",
            )
        ]
        indexes = [
            models.Index(
                fields=["account", "patient"], condition=OPEN_PACKAGE_CONDITION, name="package_open"
            ),
            models.Index(fields=["account", "created_at"], name="package_history"),
        ]

    @property
    def remaining_session_count(self) -> int:
        return self.session_count - self.used_session_count


class PackageUse(AccountOwnedModel):
    package = models.ForeignKey(Package, on_delete=models.CASCADE, related_name="uses")
    session = models.OneToOneField(Session, on_delete=models.CASCADE, related_name="package_use")


class Payment(AccountOwnedModel):
    """One transfer of money. Its entries have its type and its patient, and their sum is its amount."""

    type = models.CharField(max_length=10, choices=EntryType)
    patient = models.ForeignKey(Patient, on_delete=models.SET_NULL, null=True, db_index=False)
    date = models.DateField()
    method = models.CharField(max_length=10, choices=PaymentMethod)
    # True while the payment has an active fiscal document of that kind. Set under the payment's row lock.
    has_nfse = models.BooleanField(default=False)
    has_health_receipt = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["account", "date"], name="payment_month"),
            models.Index(fields=["patient", "date"], name="payment_patient"),
            models.Index(
                fields=["account", "-date"], condition=MISSING_NFSE_CONDITION, name="payment_without_nfse"
            ),
            models.Index(
                fields=["account", "-date"],
                condition=MISSING_RECEIPT_CONDITION,
                name="payment_without_receipt",
            ),
        ]

    @property
    def is_locked(self) -> bool:
        return self.has_nfse or self.has_health_receipt


class EntryTerms(AccountOwnedModel):
    """The fields that the user can edit in any pending entry."""

    amount = models.DecimalField(max_digits=10, decimal_places=2)
    due_date = models.DateField()
    description = EncryptedTextField(blank=True, max_length=120)
    # The expected method. Once the entry is settled, the payment's method applies.
    method = models.CharField(max_length=10, choices=PaymentMethod, default=PaymentMethod.PIX)

    class Meta:
        abstract = True

    def get_terms(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in ["amount", "due_date", "description", "method"]}


class FinanceEntry(EntryTerms):
    """Income or an expense. Erasing its patient keeps a settled entry, since that is a tax record."""

    type = models.CharField(max_length=10, choices=EntryType)
    category = models.CharField(max_length=20, choices=Category)
    patient = models.ForeignKey(Patient, on_delete=models.SET_NULL, null=True, blank=True)
    session = models.OneToOneField(
        Session, on_delete=models.SET_NULL, null=True, related_name="finance_entry"
    )
    # True when the session was charged while still open, so reopening it keeps the entry.
    is_advance_charge = models.BooleanField(default=False)
    package = models.ForeignKey(Package, on_delete=models.SET_NULL, null=True, related_name="entries")
    # Null for the balance of a package that was closed early.
    installment_number = models.PositiveSmallIntegerField(null=True)
    # Null while the entry is pending.
    payment = models.ForeignKey(Payment, on_delete=models.RESTRICT, null=True, related_name="entries")

    class Meta:
        constraints = [models.CheckConstraint(condition=models.Q(amount__gt=0), name="entry_amount_positive")]
        indexes = [
            models.Index(
                fields=["account", "due_date"], condition=models.Q(payment__isnull=True), name="entry_pending"
            )
        ]

    @property
    def status(self) -> EntryStatus:
        return EntryStatus.PENDING if self.payment_id is None else SETTLED_STATUSES[self.type]


class SuspendedCharge(EntryTerms):
    """An advance charge that was deleted because its session was not held. Reopening restores it."""

    session = models.OneToOneField(Session, on_delete=models.CASCADE, related_name="+")


class ReportDelivery(AccountOwnedModel):
    """One attempt to e-mail a monthly report to the accountant."""

    # The first day of the reported month.
    month = models.DateField()
    recipient = models.EmailField()
    outcome = models.CharField(max_length=20, choices=DeliveryOutcome)
