from django.db import models


class EntryType(models.TextChoices):
    INCOME = "income"
    EXPENSE = "expense"


class EntryStatus(models.TextChoices):
    PENDING = "pending"
    RECEIVED = "received"
    PAID = "paid"


SETTLED_STATUSES: dict[str, EntryStatus] = {
    EntryType.INCOME: EntryStatus.RECEIVED,
    EntryType.EXPENSE: EntryStatus.PAID,
}


class PaymentMethod(models.TextChoices):
    PIX = "pix"
    CARD = "card"
    CASH = "cash"
    TRANSFER = "transfer"


class Category(models.TextChoices):
    SESSION = "session"
    PACKAGE = "package"
    ASSESSMENT = "assessment"
    SUPERVISION = "supervision"
    TEACHING = "teaching"
    RENT = "rent"
    UTILITIES = "utilities"
    COUNCIL_DUES = "council_dues"
    TRAINING = "training"
    SUPPLIES = "supplies"
    SOFTWARE = "software"
    ACCOUNTING = "accounting"
    TAXES = "taxes"
    OTHER = "other"


CATEGORIES_BY_TYPE: dict[str, set[Category]] = {
    EntryType.INCOME: {
        Category.SESSION,
        Category.PACKAGE,
        Category.ASSESSMENT,
        Category.SUPERVISION,
        Category.TEACHING,
        Category.OTHER,
    },
    EntryType.EXPENSE: {
        Category.RENT,
        Category.UTILITIES,
        Category.COUNCIL_DUES,
        Category.SUPERVISION,
        Category.TRAINING,
        Category.SUPPLIES,
        Category.SOFTWARE,
        Category.ACCOUNTING,
        Category.TAXES,
        Category.OTHER,
    },
}


class PixKeyType(models.TextChoices):
    CPF = "cpf"
    CNPJ = "cnpj"
    PHONE = "phone"
    EMAIL = "email"
    RANDOM = "random"
