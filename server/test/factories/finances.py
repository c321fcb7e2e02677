from decimal import Decimal

import factory

from enquadre.core.account_scope import get_active_account
from enquadre.core.mail import DeliveryOutcome
from enquadre.finances.choices import Category, EntryType, PaymentMethod, PixKeyType
from enquadre.finances.models import (
    FinanceEntry,
    FinanceSettings,
    Package,
    Payment,
    ReportDelivery,
    SuspendedCharge,
)
from test.factories.patients import PatientFactory
from test.factories.scheduling import SessionFactory


def get_current_date():
    return get_active_account().get_current_date()


class FinanceSettingsFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FinanceSettings

    pix_key_type = PixKeyType.EMAIL
    pix_key = "helena@example.com"
    pix_city = "São Paulo"
    accountant_email = "contador@example.com"


class PackageFactory(factory.django.DjangoModelFactory):
    """Creates the package without its installments."""

    class Meta:
        model = Package

    patient = factory.SubFactory(PatientFactory)
    session_count = 10
    total_amount = Decimal("1800.00")
    installment_count = 3
    first_due_date = factory.LazyFunction(get_current_date)


class PaymentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Payment

    type = EntryType.INCOME
    patient = factory.SubFactory(PatientFactory)
    date = factory.LazyFunction(get_current_date)
    method = PaymentMethod.PIX


class FinanceEntryFactory(factory.django.DjangoModelFactory):
    """Creates pending income."""

    class Meta:
        model = FinanceEntry

    class Params:
        has_session = factory.Trait(
            session=factory.SubFactory(SessionFactory, patient=factory.SelfAttribute("..patient")),
            id=factory.SelfAttribute("session.id"),
        )
        is_expense = factory.Trait(type=EntryType.EXPENSE, category=Category.RENT, patient=None)

    type = EntryType.INCOME
    amount = Decimal("200.00")
    due_date = factory.LazyFunction(get_current_date)
    category = Category.SESSION
    patient = factory.SubFactory(PatientFactory)


class SettledEntryFactory(FinanceEntryFactory):
    payment = factory.SubFactory(
        PaymentFactory, type=factory.SelfAttribute("..type"), patient=factory.SelfAttribute("..patient")
    )


class SuspendedChargeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SuspendedCharge

    session = factory.SubFactory(SessionFactory, status="cancelled")
    amount = Decimal("200.00")
    due_date = factory.LazyFunction(get_current_date)


class ReportDeliveryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ReportDelivery

    month = factory.LazyFunction(lambda: get_current_date().replace(day=1))
    recipient = "contador@example.com"
    outcome = DeliveryOutcome.SENT
