from decimal import Decimal

from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models

from enquadre.core.encryption import EncryptedTextField
from enquadre.core.models import AccountOwnedModel
from enquadre.finances.models import Payment
from enquadre.invoices.choices import CancellationReason, ErrorReason, InvoiceKind, InvoiceState, TaxRegime
from enquadre.patients.models import Patient

MAX_DPS_SERIES = 49999


def build_code_field(digit_count: int, *, default: str, blank: bool = False) -> "models.CharField[str, str]":
    validator = RegexValidator(f"^[0-9]{{{digit_count}}}$")
    return models.CharField(max_length=digit_count, default=default, blank=blank, validators=[validator])


def build_percent_field(*, default: str) -> "models.DecimalField[Decimal, Decimal]":
    return models.DecimalField(
        max_digits=4, decimal_places=2, default=Decimal(default), validators=[MinValueValidator(Decimal(0))]
    )


class TaxSettings(AccountOwnedModel):
    """What an NFS-e declares about its issuer. The defaults are psychology's; comments name the DPS tag."""

    city_code = models.CharField(max_length=7)  # cLocEmi
    regime = models.CharField(max_length=20, choices=TaxRegime, default=TaxRegime.INDIVIDUAL)
    cnpj = models.CharField(max_length=14, blank=True)
    municipal_registration = models.CharField(max_length=15, blank=True)  # IM
    national_service_code = build_code_field(6, default="041601")  # cTribNac
    municipal_service_code = build_code_field(3, default="", blank=True)  # cTribMun
    nbs_code = build_code_field(9, default="123019800")  # cNBS
    # cClassTrib. Without it, the DPS has no IBSCBS group.
    ibs_cbs_code = build_code_field(6, default="200029", blank=True)
    # The approximate tax burden that the invoice prints. It does not change what is owed.
    federal_tax_percent = build_percent_field(default="0.00")
    municipal_tax_percent = build_percent_field(default="0.00")
    simples_tax_percent = build_percent_field(default="6.00")
    # The default avoids series 1, which the issuer's other software is likely to have used.
    dps_series = models.PositiveIntegerField(
        default=416, validators=[MinValueValidator(1), MaxValueValidator(MAX_DPS_SERIES)]
    )
    last_dps_number = models.PositiveBigIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account"], name="one_tax_settings_per_account")]

    @property
    def is_simples(self) -> bool:
        return self.regime == TaxRegime.SIMPLES


class ReceiptFile(AccountOwnedModel):
    """One Receita Saúde import. Its receipts were all paid in `year`."""

    year = models.PositiveSmallIntegerField()
    # The first time that the file was shared or e-mailed.
    exported_at = models.DateTimeField(null=True)
    # The device's id for the latest e-mail, so that a replayed request sends no second copy.
    last_email_id = models.UUIDField(null=True)


class Invoice(AccountOwnedModel):
    """An NFS-e or a health receipt. It copies its values from the records; erasing the patient keeps it."""

    kind = models.CharField(max_length=20, choices=InvoiceKind)
    state = models.CharField(max_length=20, choices=InvoiceState, default=InvoiceState.QUEUED)
    # Issued outside Enquadre; the row only records that its payments are covered.
    is_external = models.BooleanField(default=False)
    payments = models.ManyToManyField(Payment, through="InvoicePayment", related_name="invoices")
    amount = models.DecimalField(max_digits=14, decimal_places=2)
    # The date of the latest payment.
    date = models.DateField()
    description = EncryptedTextField()
    # Empty for income without a patient.
    payer_name = models.CharField(max_length=120, blank=True)
    payer_cpf = EncryptedTextField(blank=True)
    # Empty unless the document is for exactly one patient.
    patient = models.ForeignKey(Patient, on_delete=models.SET_NULL, null=True)
    patient_name = models.CharField(max_length=120, blank=True)
    patient_cpf = EncryptedTextField(blank=True)

    # Why the document was rejected, its cancellation was refused, or its latest attempt got no answer.
    error_reason = models.CharField(max_length=30, choices=ErrorReason, blank=True)
    # The government's own codes and descriptions.
    error_detail = EncryptedTextField(blank=True)

    receipt_file = models.ForeignKey(
        ReceiptFile, on_delete=models.SET_NULL, null=True, related_name="receipts"
    )

    number = models.CharField(max_length=20, blank=True)
    access_key = models.CharField(max_length=50, blank=True)
    nfse_xml = EncryptedTextField(blank=True)
    cancellation_reason = models.CharField(max_length=30, choices=CancellationReason, blank=True)
    cancellation_note = EncryptedTextField(blank=True)
    cancellation_xml = EncryptedTextField(blank=True)
    # The signed DPS or cancellation whose outcome is unknown. It is stored before it is first sent.
    request_xml = EncryptedTextField(blank=True)
    attempt_count = models.PositiveIntegerField(default=0)
    # Null unless there is a request to send. During an attempt, the time at which its claim expires.
    next_attempt_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["account", "-created_at"], name="invoice_newest_first"),
            models.Index(
                fields=["account", "receipt_file"],
                condition=models.Q(state=InvoiceState.QUEUED),
                name="invoice_queued",
            ),
            models.Index(
                fields=["next_attempt_at"],
                condition=models.Q(next_attempt_at__isnull=False),
                name="invoice_in_progress",
            ),
        ]

    @property
    def uses_gateway(self) -> bool:
        return self.kind == InvoiceKind.NFSE and not self.is_external


class InvoicePayment(AccountOwnedModel):
    invoice = models.ForeignKey(Invoice, on_delete=models.CASCADE)
    payment = models.ForeignKey(Payment, on_delete=models.CASCADE)
