from django.db import models


class InvoiceKind(models.TextChoices):
    NFSE = "nfse"
    HEALTH_RECEIPT = "health_receipt"


class InvoiceState(models.TextChoices):
    # An NFS-e waits for the gateway; a receipt waits for its file to be imported.
    QUEUED = "queued"
    ISSUED = "issued"
    REJECTED = "rejected"
    CANCELLING = "cancelling"
    CANCELLED = "cancelled"


# A document in one of these states no longer covers its payments.
INACTIVE_STATES = {InvoiceState.REJECTED, InvoiceState.CANCELLED}


class ErrorReason(models.TextChoices):
    CANCELLATION_NOT_ALLOWED = "cancellation_not_allowed"
    CERTIFICATE = "certificate"
    CITY_NOT_SUPPORTED = "city_not_supported"
    CUSTOMER_CPF = "customer_cpf"
    IMPORT_FAILED = "import_failed"
    ISSUER_NOT_REGISTERED = "issuer_not_registered"
    MUNICIPAL_REGISTRATION = "municipal_registration"
    SERIES_IN_USE = "series_in_use"
    SERVICE_UNAVAILABLE = "service_unavailable"
    TAX_CODES = "tax_codes"
    TAX_REGIME = "tax_regime"
    OTHER = "other"


class CancellationReason(models.TextChoices):
    ISSUING_ERROR = "issuing_error"
    SERVICE_NOT_PROVIDED = "service_not_provided"
    OTHER = "other"


class TaxRegime(models.TextChoices):
    INDIVIDUAL = "individual"
    # An individual whom the city lists as a profissional autônomo.
    SELF_EMPLOYED = "self_employed"
    SIMPLES = "simples"
